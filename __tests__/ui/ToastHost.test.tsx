import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../../src/components/ui';
import { showToast, showUndoToast } from '../../src/store/toastStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ToastHost', () => {
  it('dismisses a toast after its timeout', () => {
    showToast('Link copied');
    render(<ToastHost />);

    act(() => jest.advanceTimersByTime(3000));

    expect(screen.queryByText('Link copied')).toBeNull();
  });

  it('restarts the timeout for a new toast', () => {
    showToast('Link copied');
    render(<ToastHost />);
    act(() => jest.advanceTimersByTime(2000));

    act(() => showToast('Saved'));
    act(() => jest.advanceTimersByTime(2000));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('dismisses a toast when its action is pressed', () => {
    showUndoToast('Blocked Arsenal', jest.fn());
    render(<ToastHost />);

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Blocked Arsenal')).toBeNull();
  });
});
