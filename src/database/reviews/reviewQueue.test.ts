import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake } from '../../../test/builders/mistakes';
import { listLabels } from '../labels/labelQueries';
import { getDueForecast, getEarliestDueDate, getQueueHead } from './reviewQueue';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
  await insertMistake(database, { problemText: 'Due today', schedule: { dueAt: '2026-03-09' } });
  await insertMistake(database, {
    problemText: 'Overdue',
    subjectName: 'Physics',
    schedule: { dueAt: '2026-03-02' },
  });
  await insertMistake(database, { problemText: 'Upcoming', schedule: { dueAt: '2026-03-11' } });
  await insertMistake(database, { schedule: { dueAt: '2026-01-01', isMarkedMastered: true } });
});

test('the queue starts with the mistake that has been due the longest', async () => {
  expect(await getQueueHead(database, { dueOn: '2026-03-09' })).toMatchObject({
    mistake: { problemText: 'Overdue' },
    dueCount: 2,
  });
});

test('the queue can be narrowed to a subject', async () => {
  const [math] = await listLabels(database, 'subject');

  expect(await getQueueHead(database, { dueOn: '2026-03-09', subjectId: math.id })).toMatchObject({
    mistake: { problemText: 'Due today' },
    dueCount: 1,
  });
});

test('a mistake that is mastered by its interval returns on its due date', async () => {
  await insertMistake(database, { schedule: { dueAt: '2026-03-09', intervalDays: 60 } });

  expect((await getQueueHead(database, { dueOn: '2026-03-09' })).dueCount).toBe(3);
});

test('the forecast counts overdue mistakes as due today', async () => {
  expect(await getDueForecast(database, '2026-03-09', 3)).toEqual([
    { date: '2026-03-09', dueCount: 2 },
    { date: '2026-03-10', dueCount: 0 },
    { date: '2026-03-11', dueCount: 1 },
  ]);
});

test('the earliest due date ignores mistakes that are marked mastered', async () => {
  expect(await getEarliestDueDate(database)).toBe('2026-03-02');
});

test('a preferred mistake that is due comes before older ones', async () => {
  const id = await insertMistake(database, {
    problemText: 'Preferred',
    schedule: { dueAt: '2026-03-09' },
  });

  const { mistake } = await getQueueHead(database, { dueOn: '2026-03-09' }, id);

  expect(mistake?.problemText).toBe('Preferred');
});

test('a preferred mistake that is not due is ignored', async () => {
  const id = await insertMistake(database);

  const { mistake } = await getQueueHead(database, { dueOn: '2026-03-09' }, id);

  expect(mistake?.problemText).toBe('Overdue');
});
