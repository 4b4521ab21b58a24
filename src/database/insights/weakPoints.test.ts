import { openTestDatabase, type TestDatabase } from '../../../test/builders/database';
import { insertAnalyzedMistake } from '../../../test/builders/insights';
import { insertMistake, insertRating } from '../../../test/builders/mistakes';
import { deleteTag, refreshLabels } from '../labels/labelWrites';
import { setMistakeDeleted } from '../mistakes/mistakeWrites';
import { tags } from '../schema/labels';
import { listKnowledgePoints, listWeakTags } from './weakPoints';

let database: TestDatabase;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function listPointNames() {
  return (await listKnowledgePoints(database)).map(({ name }) => name);
}

test('weakness is (lapses + unmastered mistakes) / (reviews + mistakes)', async () => {
  await insertAnalyzedMistake(database, ['limits'], { schedule: { repetitions: 4, lapses: 2 } });
  await insertAnalyzedMistake(database, ['limits'], {
    schedule: { repetitions: 4, lapses: 1, isMarkedMastered: true },
  });

  expect(await listKnowledgePoints(database)).toEqual([
    { name: 'limits', weakness: 0.4, mistakeCount: 2, lapseCount: 3 },
  ]);
});

test.each([
  ['good', 0.5],
  ['forgot', 1],
] as const)('a first rating of %s gives weakness %d', async (rating, weakness) => {
  await insertRating(database, await insertAnalyzedMistake(database, ['limits']), rating);

  expect(await listKnowledgePoints(database)).toMatchObject([{ weakness }]);
});

test('ranks a weaker point before a larger one', async () => {
  await insertAnalyzedMistake(database, ['algebra', 'vectors']);
  await insertAnalyzedMistake(database, ['algebra'], { schedule: { repetitions: 1 } });

  expect(await listPointNames()).toEqual(['vectors', 'algebra']);
});

test('ranks points of equal weakness by mistake count', async () => {
  await insertAnalyzedMistake(database, ['algebra', 'vectors']);
  await insertAnalyzedMistake(database, ['vectors']);

  expect(await listPointNames()).toEqual(['vectors', 'algebra']);
});

test('merges names that differ in case and spacing', async () => {
  await insertAnalyzedMistake(database, ['Chain Rule']);
  await insertAnalyzedMistake(database, [' chain  rule ']);

  expect(await listPointNames()).toEqual(['chain rule']);
});

test('omits the points of a deleted mistake', async () => {
  const id = await insertAnalyzedMistake(database, ['limits']);
  await database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );

  expect(await listPointNames()).toEqual([]);
});

test('ranks tags by weakness', async () => {
  await insertMistake(database, { tagNames: ['Homework'], schedule: { repetitions: 3 } });
  await insertMistake(database, { tagNames: ['Midterm'] });

  expect(await listWeakTags(database, 5)).toMatchObject([
    { name: 'Midterm', weakness: 1 },
    { name: 'Homework', weakness: 0.25 },
  ]);
});

test('omits a deleted tag', async () => {
  await insertMistake(database, { tagNames: ['Midterm'] });
  const [tag] = await listWeakTags(database, 5);
  await database.runTransaction((transaction) => deleteTag(transaction, tag!.id));

  expect(await listWeakTags(database, 5)).toEqual([]);
});

test('counts a mistake once when it has two synced tags of one name', async () => {
  await insertMistake(database, { tagNames: ['Midterm', 'Exam'] });
  await database.runTransaction(async (transaction) => {
    await transaction.orm.update(tags).set({ name: 'Exam' });
    await refreshLabels(transaction, 'tag');
  });

  expect(await listWeakTags(database, 5)).toMatchObject([{ name: 'Exam', mistakeCount: 1 }]);
});
