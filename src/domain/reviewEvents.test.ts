import { applyReviewEvent, createReviewState, getMistakeStatus } from './reviewEvents';

function buildState(overrides = {}) {
  return { ...createReviewState('2026-03-01'), ...overrides };
}

test.each([
  [{}, 'new'],
  [{ repetitions: 1 }, 'learning'],
  [{ repetitions: 4, intervalDays: 29 }, 'learning'],
  [{ repetitions: 4, intervalDays: 30 }, 'mastered'],
  [{ isMarkedMastered: true }, 'mastered'],
])('the status of %j is %s', (overrides, expected) => {
  expect(getMistakeStatus(buildState(overrides))).toBe(expected);
});

test('forgetting a mastered mistake returns it to learning', () => {
  const state = buildState({ repetitions: 4, intervalDays: 50 });

  const nextState = applyReviewEvent(state, { type: 'forgot', reviewedOn: '2026-06-01' });

  expect(getMistakeStatus(nextState)).toBe('learning');
});

test('unmaster keeps a schedule whose interval is under 30 days', () => {
  const state = buildState({ intervalDays: 8, dueAt: '2026-03-20', isMarkedMastered: true });

  expect(applyReviewEvent(state, { type: 'unmaster', reviewedOn: '2026-03-15' })).toEqual({
    ...state,
    isMarkedMastered: false,
  });
});

test('unmaster restarts an interval of 30 days at 1 day', () => {
  const state = buildState({ intervalDays: 30, dueAt: '2026-04-10' });

  expect(applyReviewEvent(state, { type: 'unmaster', reviewedOn: '2026-03-15' })).toMatchObject({
    intervalDays: 1,
    dueAt: '2026-03-16',
  });
});
