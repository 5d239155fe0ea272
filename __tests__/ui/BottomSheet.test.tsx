import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { BottomSheet, SheetRow } from '../../src/components/ui';
import { navigationRef } from '../../src/navigation/navigationRef';
import { renderScreen } from '../support/render';

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderSheet() {
  const handlers = { onClose: jest.fn(), onShare: jest.fn() };
  await renderScreen(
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

  it("defers a row's action until iOS has dismissed the modal", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    const dismissal = jest.spyOn(Modal.prototype, 'componentDidUpdate').mockReturnValue();
    const { shareRow, onShare } = await renderSheet();

    fireEvent.press(shareRow);
    await finishAnimations();
    dismissal.mockRestore();
    platform.restore();

    expect(shareRow).not.toBeOnTheScreen();
    expect(onShare).not.toHaveBeenCalled();
  });

  it('dismisses the keyboard, which would cover it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderSheet();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('hides while another screen covers its own', async () => {
    const { shareRow } = await renderSheet();

    await act(async () => navigationRef.navigate('Feedback'));
    await finishAnimations();

    expect(shareRow).not.toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    const { onClose } = await renderSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await finishAnimations();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
