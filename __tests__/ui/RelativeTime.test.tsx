import { act, render, screen } from '@testing-library/react-native';
import { AppText, RelativeTime } from '../../src/components/ui';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-20T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('RelativeTime', () => {
  it('updates as time passes', () => {
    render(
      <AppText>
        <RelativeTime time="2027-01-20T11:48:00Z" />
      </AppText>,
    );

    act(() => jest.advanceTimersByTime(2 * 60_000));

    expect(screen.getByText('14m')).toBeVisible();
  });
});
