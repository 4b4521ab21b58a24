import { applyRating, createSchedule } from './scheduling';

function buildSchedule(overrides = {}) {
  return {
    intervalDays: 1,
    ease: 2.5,
    dueAt: '2026-03-10',
    repetitions: 0,
    lapses: 0,
    ...overrides,
  };
}

test('a new schedule is due one day after its creation date', () => {
  expect(createSchedule('2026-12-31')).toEqual(buildSchedule({ dueAt: '2027-01-01' }));
});

test.each([
  ['forgot', 10, 2.0, 1],
  ['hard', 1, 2.5, 2],
  ['hard', 10, 2.5, 12],
  ['good', 1, 2.5, 3],
  ['good', 25, 2.2, 55],
  ['easy', 1, 2.5, 4],
  ['easy', 20, 2.5, 65],
  ['good', 100, 2.5, 180],
])(
  '%s at intervalDays %d and ease %d gives intervalDays %d',
  (rating, intervalDays, ease, expected) => {
    expect(
      applyRating(buildSchedule({ intervalDays, ease }), rating, '2026-03-10').intervalDays,
    ).toBe(expected);
  },
);

test.each([
  ['forgot', 2.0, 1.8],
  ['forgot', 1.4, 1.3],
  ['hard', 2.5, 2.5],
  ['good', 2.5, 2.5],
  ['easy', 2.3, 2.45],
])('%s at ease %d gives ease %d', (rating, ease, expected) => {
  expect(applyRating(buildSchedule({ ease }), rating, '2026-03-10').ease).toBe(expected);
});

test.each([
  ['forgot', 1],
  ['hard', 0],
  ['good', 0],
  ['easy', 0],
])('%s adds %d to lapses', (rating, expected) => {
  expect(applyRating(buildSchedule(), rating, '2026-03-10').lapses).toBe(expected);
});

test('counts a forgotten review in repetitions', () => {
  expect(applyRating(buildSchedule({ repetitions: 3 }), 'forgot', '2026-03-10').repetitions).toBe(
    4,
  );
});

test('counts the interval of an overdue card from the review date', () => {
  expect(applyRating(buildSchedule(), 'good', '2026-03-30').dueAt).toBe('2026-04-02');
});

test('a rating history gives the expected intervals', () => {
  let schedule = createSchedule('2026-01-01');

  const intervals = ['good', 'good', 'forgot', 'hard', 'easy', 'good', 'good', 'easy', 'good'].map(
    (rating) => {
      schedule = applyRating(schedule, rating, schedule.dueAt);
      return schedule.intervalDays;
    },
  );

  expect(intervals).toEqual([3, 8, 1, 2, 6, 15, 37, 118, 180]);
});
