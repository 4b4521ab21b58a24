import { formatCount, formatDate } from './format';

test.each([
  [0, '0 mistakes'],
  [1, '1 mistake'],
  [1200, '1,200 mistakes'],
])('formatCount formats %d as %j', (count, expected) => {
  expect(formatCount(count, 'mistake')).toBe(expected);
});

test.each([
  ['2026-03-09', 'Mar 9'],
  ['2027-01-02', 'Jan 2, 2027'],
])('formatDate formats %s in 2026 as %j', (date, expected) => {
  expect(formatDate(date, '2026-06-01')).toBe(expected);
});
