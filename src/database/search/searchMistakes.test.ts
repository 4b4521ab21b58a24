import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake, listTitles } from '../../../test/builders/mistakes';
import { updateMistake } from '../mistakes/mistakeWrites';
import { searchMistakes } from './searchMistakes';
import { correctSearchQuery } from './typoCorrection';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

test.each([
  ['theoreme', 'Théorème de Thalès', 'Theory of sets'],
  ['방정식', '이차방정식의 근', '함수의 극한'],
  ['方程', '解方程', '求函数'],
  ['3*(y-4)', 'Expand 3*(y-4)', 'Expand 3y-4'],
  ['50%', 'Take 50% of 80', 'Take 500 of 80'],
  ['a_1', 'Find a_1', 'Find ab1'],
  ['"', 'Define "mole"', 'Define mole'],
  ['\\', 'A \\ B', 'A % B'],
  ['x^2', 'Factor x² − 9', 'Factor x2 − 9'],
  ['  BLOCK   incline ', 'A block on an incline', 'A block at rest'],
])('the query %j finds %j and not %j', async (searchQuery, matchingText, otherText) => {
  await insertMistake(database, { problemText: matchingText });
  await insertMistake(database, { problemText: otherText });

  expect(await listTitles(database, { searchQuery })).toEqual([matchingText]);
});

test.each([
  ['at character 4,900 of the notes', { notes: `${'a '.repeat(2450)}photosynthesis` }],
  ['in a tag', { tagNames: ['Photosynthesis'] }],
  ['in an answer', { correctAnswer: 'By photosynthesis' }],
])('finds a word %s', async (_location, fields) => {
  await insertMistake(database, { problemText: 'Match', ...fields });
  await insertMistake(database, { problemText: 'Other' });

  expect(await listTitles(database, { searchQuery: 'photosynthesis' })).toEqual(['Match']);
});

test('finds a formula by the way it reads', async () => {
  await insertMistake(database, { problemText: 'Match', notes: 'Use $\\frac{1}{2}$' });

  expect(await listTitles(database, { searchQuery: '1/2' })).toEqual(['Match']);
});

test('does not find text that an edit removed', async () => {
  const id = await insertMistake(database, { notes: 'friction' });

  await database.runTransaction((transaction) => updateMistake(transaction, id, { notes: '' }));

  expect(await listTitles(database, { searchQuery: 'friction' })).toEqual([]);
});

test('returns the results of the corrected query when nothing matches', async () => {
  await insertMistake(database, { problemText: 'A quadratic equation' });

  const page = await searchMistakes(database, {
    filter: { searchQuery: 'quadartic' },
    sort: 'newest',
  });

  expect(page).toMatchObject({
    request: { filter: { searchQuery: 'quadratic' } },
    rows: [{ title: 'A quadratic equation' }],
  });
});

test.each([
  ['quadrat equaton', 'quadrat equation'],
  ['midtrem', 'midterm'],
  ['zebra', null],
  ['2y', null],
])('corrects the query %j to %j', async (query, expected) => {
  await insertMistake(database, {
    problemText: 'A quadratic equation in 2x',
    tagNames: ['Midterm'],
  });

  expect(await correctSearchQuery(database, query)).toBe(expected);
});

test('does not correct to a word that an edit removed', async () => {
  const id = await insertMistake(database, { notes: 'friction' });

  await database.runTransaction((transaction) => updateMistake(transaction, id, { notes: '' }));

  expect(await correctSearchQuery(database, 'fricton')).toBeNull();
});
