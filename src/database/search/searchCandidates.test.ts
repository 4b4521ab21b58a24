import fc from 'fast-check';

import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake } from '../../../test/builders/mistakes';
import { countMistakes } from '../mistakes/mistakeList';
import { setMistakeDeleted } from '../mistakes/mistakeWrites';
import { addSearchCandidates } from './searchCandidates';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

test.each([
  ['synthes', { problemText: 'Define photosynthesis' }],
  ['合作', { problemText: '什么是光合作用' }],
  ['term', { tagNames: ['Midterm'] }],
])('the only candidate for %j is the mistake that contains it', async (searchQuery, fields) => {
  const id = await insertMistake(database, fields);
  await insertMistake(database, { problemText: 'Other' });

  expect(await addSearchCandidates(database, { searchQuery })).toEqual({ searchQuery, ids: [id] });
});

test.each(['2x', 'sin', '方'])(
  'adds no candidates for %j, which has no indexed word',
  async (searchQuery) => {
    expect(await addSearchCandidates(database, { searchQuery })).toEqual({ searchQuery });
  },
);

test('a deleted mistake is not a candidate for its text', async () => {
  const id = await insertMistake(database, { problemText: 'Friction' });

  await database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );

  expect((await addSearchCandidates(database, { searchQuery: 'friction' })).ids).toEqual([]);
});

test('does not count a deleted mistake whose tag matches', async () => {
  const id = await insertMistake(database, { tagNames: ['Midterm'] });

  await database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );

  expect(await countMistakes(database, { searchQuery: 'midterm' })).toBe(0);
});

test('counts every match of a word that exceeds the candidate limit', async () => {
  for (let index = 0; index < 260; index++)
    await insertMistake(database, { problemText: 'Friction' });

  expect(await countMistakes(database, { searchQuery: 'friction' })).toBe(260);
});

test('counts the same matches as a substring test', async () => {
  const unit = fc.constantFrom('aa', 'az', 'ԯa', '方', '程', '함', '1', ' ');
  const texts = fc.sample(fc.string({ unit, minLength: 20, maxLength: 40 }), {
    seed: 1,
    numRuns: 30,
  });
  for (const problemText of texts) await insertMistake(database, { problemText });

  const property = fc.asyncProperty(fc.string({ unit, maxLength: 4 }), async (searchQuery) => {
    const terms = searchQuery.split(' ');
    const matches = texts.filter((text) => terms.every((term) => text.includes(term)));

    expect(await countMistakes(database, { searchQuery })).toBe(matches.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
