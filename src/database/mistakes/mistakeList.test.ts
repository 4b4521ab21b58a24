import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake, listTitles } from '../../../test/builders/mistakes';
import { listLabels } from '../labels/labelQueries';
import { countMistakes, countMistakesBySubject, listMistakes } from './mistakeList';
import { setMistakeDeleted } from './mistakeWrites';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
  await insertMistake(database, {
    problemText: 'A',
    errorType: 'concept',
    schedule: { dueAt: '2026-03-20' },
  });
  await insertMistake(database, {
    problemText: 'B',
    subjectName: 'Physics',
    schedule: { dueAt: '2026-03-01', repetitions: 1 },
  });
  await insertMistake(database, {
    problemText: 'C',
    tagNames: ['Midterm'],
    schedule: { dueAt: '2026-02-01', isMarkedMastered: true },
  });
  const id = await insertMistake(database, { problemText: 'Deleted' });
  await database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );
});

const SORT_ORDERS = [
  ['newest', ['C', 'B', 'A']],
  ['nextReview', ['B', 'A', 'C']],
];

test.each(SORT_ORDERS)('the sort %s gives %j', async (sort, expected) => {
  expect(await listTitles(database, {}, sort)).toEqual(expected);
});

test.each(SORT_ORDERS)(
  'the second page of the sort %s continues the first',
  async (sort, expected) => {
    const [first] = await listMistakes(database, { filter: {}, sort, limit: 1 });

    const secondPage = await listMistakes(database, { filter: {}, sort, after: first });

    expect([first, ...secondPage].map((row) => row.title)).toEqual(expected);
  },
);

test.each([
  [{ status: 'new' }, ['A']],
  [{ status: 'learning' }, ['B']],
  [{ status: 'mastered' }, ['C']],
  [{ excludesMastered: true }, ['B', 'A']],
  [{ errorType: 'concept' }, ['A']],
  [{ dueOn: '2026-03-09' }, ['B']],
])('the filter %j gives %j', async (filter, expected) => {
  expect(await listTitles(database, filter)).toEqual(expected);
});

test('filters by subject', async () => {
  const [math] = await listLabels(database, 'subject');

  expect(await listTitles(database, { subjectId: math.id })).toEqual(['C', 'A']);
});

test('filters by tag', async () => {
  const [midterm] = await listLabels(database, 'tag');

  expect(await listTitles(database, { tagId: midterm.id })).toEqual(['C']);
});

test.each([
  [{}, 3],
  [{ status: 'mastered' }, 1],
])('the count for the filter %j is %d', async (filter, expected) => {
  expect(await countMistakes(database, filter)).toBe(expected);
});

test('counts by subject, largest first', async () => {
  expect(await countMistakesBySubject(database, {})).toMatchObject([
    { name: 'Math', mistakeCount: 2 },
    { name: 'Physics', mistakeCount: 1 },
  ]);
});

test('a title is the first line of the problem, without TeX', async () => {
  const id = await insertMistake(database, { problemText: '\nFactor $x^2$\r\nShow your work.' });

  expect(await listTitles(database, { ids: [id] })).toEqual(['Factor x²']);
});

test('a page holds at most 50 rows', async () => {
  for (let index = 0; index < 50; index++) await insertMistake(database);

  expect(await listTitles(database)).toHaveLength(50);
});
