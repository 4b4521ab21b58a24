import { describeDueStatus } from './dueStatus';

test.each([
  [{ dueAt: '2026-03-07' }, '2 days late'],
  [{ dueAt: '2026-03-08' }, '1 day late'],
  [{ dueAt: '2026-03-09' }, 'Due today'],
  [{ dueAt: '2026-03-10' }, 'Tomorrow'],
  [{ dueAt: '2026-03-17' }, 'In 8 days'],
  [{ dueAt: '2026-04-20', status: 'mastered' }, 'Mastered'],
  [{ dueAt: '2026-03-09', status: 'mastered' }, 'Due today'],
  [{ dueAt: '2026-03-01', status: 'mastered', isMarkedMastered: true }, 'Mastered'],
])('describes %j on 2026-03-09 as %j', (overrides, expected) => {
  const schedule = { status: 'learning', isMarkedMastered: false, ...overrides };

  expect(describeDueStatus(schedule, '2026-03-09').label).toBe(expected);
});
