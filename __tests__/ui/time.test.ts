import { formatRelativeDay, formatRelativeTime, formatTimeAgo } from '../../src/utils/time';

// Timestamps without an offset are local, so the expected values hold in every time zone.
const NOW = '2027-01-20T12:00:00';

describe('formatRelativeTime', () => {
  it.each([
    ['2027-01-20T12:05:00', 'now'],
    ['2027-01-20T11:59:01', 'now'],
    ['2027-01-20T11:59:00', '1m'],
    ['2027-01-20T11:00:01', '59m'],
    ['2027-01-20T11:00:00', '1h'],
    ['2027-01-19T12:00:00', '1d'],
    ['2027-01-13T12:00:01', '6d'],
    ['2027-01-13T12:00:00', '13 Jan'],
    ['2026-12-19T12:00:00', '19 Dec'],
    ['2026-07-01T12:00:00', '1 Jul 2026'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatRelativeTime(time, NOW)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    ['2027-01-20T11:59:30', 'just now'],
    ['2027-01-20T11:48:00', '12m ago'],
    ['2027-01-02T12:00:00', 'on 2 Jan'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatTimeAgo(time, NOW)).toBe(expected);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-20T00:00:00', 'Today'],
    ['2027-01-19T23:59:00', 'Yesterday'],
    ['2027-01-14T08:00:00', 'Thursday'],
    ['2027-01-13T23:00:00', '13 Jan'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatRelativeDay(time, NOW)).toBe(expected);
  });
});
