import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';
import { FormScreen } from '../../src/components/ui';
import { renderScreen } from '../support/render';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Renders a form whose viewport is 300 points high, and opens the keyboard for `inputFrame`. */
async function openKeyboard(inputFrame: { top: number; height: number }, scrollOffset = 0) {
  await renderScreen(<FormScreen header={null}>{null}</FormScreen>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  const input: Partial<HostInstance> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, inputFrame.top, 358, inputFrame.height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  await act(async () => {
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } });
  });
}

beforeEach(() => scrollTo.mockClear());

describe('FormScreen', () => {
  it('scrolls a covered input above the keyboard', async () => {
    await openKeyboard({ top: 250, height: 150 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 136 });
  });

  it('keeps the first line of an input that is taller than the viewport', async () => {
    await openKeyboard({ top: 250, height: 400 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 250 });
  });

  it('does not scroll when the input is already visible', async () => {
    await openKeyboard({ top: 250, height: 150 }, 200);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
