import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BottomSheet, SheetRow } from '../../src/components/ui';

function finishAnimations() {
  act(() => jest.runAllTimers());
}

function renderSheet() {
  const handlers = { onClose: jest.fn(), onShare: jest.fn() };
  render(
    <BottomSheet isVisible onClose={handlers.onClose}>
      <SheetRow label="Share" onPress={handlers.onShare} />
    </BottomSheet>,
  );
  finishAnimations();
  return { ...handlers, shareRow: screen.getByRole('button', { name: 'Share' }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('BottomSheet', () => {
  it("defers a row's action while the sheet is closing", () => {
    const { shareRow, onShare } = renderSheet();

    fireEvent.press(shareRow);

    expect(onShare).not.toHaveBeenCalled();
  });

  it("runs a row's action once after a double tap", () => {
    const { shareRow, onShare } = renderSheet();

    fireEvent.press(shareRow);
    fireEvent.press(shareRow);
    finishAnimations();

    expect(onShare).toHaveBeenCalledTimes(1);
  });

  it("closes on Android's back button", () => {
    const { shareRow, onClose } = renderSheet();

    fireEvent(shareRow, 'requestClose');
    finishAnimations();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
