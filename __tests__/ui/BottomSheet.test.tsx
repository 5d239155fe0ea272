import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BottomSheet, SheetRow } from '../../src/components/ui';

async function finishAnimations() {
  await act(() => jest.runAllTimersAsync());
}

async function renderSheet() {
  const handlers = { onClose: jest.fn(), onShare: jest.fn() };
  render(
    <BottomSheet isVisible onClose={handlers.onClose}>
      <SheetRow label="Share" onPress={handlers.onShare} />
    </BottomSheet>,
  );
  await finishAnimations();
  return { ...handlers, shareRow: screen.getByRole('button', { name: 'Share' }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('BottomSheet', () => {
  it("defers a row's action while the sheet is closing", async () => {
    const { shareRow, onShare } = await renderSheet();

    fireEvent.press(shareRow);

    expect(onShare).not.toHaveBeenCalled();
  });

  it("runs a row's action once after a double tap", async () => {
    const { shareRow, onShare } = await renderSheet();

    fireEvent.press(shareRow);
    fireEvent.press(shareRow);
    await finishAnimations();

    expect(onShare).toHaveBeenCalledTimes(1);
  });

  it("closes on Android's back button", async () => {
    const { onClose } = await renderSheet();

    fireEvent(screen.root, 'requestClose');
    await finishAnimations();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
