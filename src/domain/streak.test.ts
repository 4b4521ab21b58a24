import { calculateStreak } from './streak';

test.each([
  ['no reviews', [], 0],
  ['a run that includes today', ['2026-02-28', '2026-03-01', '2026-03-02'], 3],
  ['a run that ended yesterday', ['2026-02-28', '2026-03-01'], 2],
  ['a run that ended two days ago', ['2026-02-27', '2026-02-28'], 0],
])('currentDays after %s', (_description, dates, expected) => {
  expect(calculateStreak(dates, '2026-03-02').currentDays).toBe(expected);
});

test('bestDays is the length of the longest run', () => {
  const dates = ['2026-01-01', '2026-01-02', '2026-01-03', '2026-03-02'];

  expect(calculateStreak(dates, '2026-03-02').bestDays).toBe(3);
});
