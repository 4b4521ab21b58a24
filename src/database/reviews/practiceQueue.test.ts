import { openTestDatabase } from '../../../test/builders/database';
import { insertMistake } from '../../../test/builders/mistakes';
import { listWeakestMistakeIds } from './practiceQueue';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

test('orders mistakes by weakness, highest first', async () => {
  const strongId = await insertMistake(database, { schedule: { repetitions: 9, lapses: 2 } });
  const weakId = await insertMistake(database, { schedule: { repetitions: 2, lapses: 1 } });

  expect(await listWeakestMistakeIds(database, {}, 10)).toEqual([weakId, strongId]);
});

test('ranks a mistake that was always forgotten before one that was never reviewed', async () => {
  const newId = await insertMistake(database);
  const forgottenId = await insertMistake(database, { schedule: { repetitions: 2, lapses: 2 } });

  expect(await listWeakestMistakeIds(database, {}, 10)).toEqual([forgottenId, newId]);
});

test('keeps the weakest mistakes when more match than the limit', async () => {
  await insertMistake(database, { schedule: { repetitions: 3 } });
  const weakId = await insertMistake(database);

  expect(await listWeakestMistakeIds(database, {}, 1)).toEqual([weakId]);
});
