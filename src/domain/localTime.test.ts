import { formatLocalTime } from './localTime';

test.each([
  ['18:30', true, '18:30'],
  ['18:30', false, '6:30 PM'],
  ['00:05', false, '12:05 AM'],
])('formats %s with is24Hour %s as %s', (time, is24Hour, expected) => {
  expect(formatLocalTime(time, is24Hour)).toBe(expected);
});
