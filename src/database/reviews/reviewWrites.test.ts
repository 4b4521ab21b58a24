import { openTestDatabase } from '../../../test/builders/database';
import {
  getSchedule,
  insertMistake,
  insertRating,
  listTitles,
} from '../../../test/builders/mistakes';
import { listReviewDates, listReviewLogs } from './reviewHistory';
import { rateMistake, setMistakeMastered, undoRating } from './reviewWrites';

let database;
let mistakeId;
beforeEach(async () => {
  database = await openTestDatabase();
  mistakeId = await insertMistake(database, { problemText: 'A' });
  database.clock.setTime('2026-03-10T09:00');
});

const setMastered = (isMastered) =>
  database.runTransaction((transaction) =>
    setMistakeMastered(transaction, { mistakeId, isMastered }),
  );

test('a second rating of the same showing is rejected', async () => {
  const rateCard = () =>
    database.runTransaction((transaction) =>
      rateMistake(transaction, { mistakeId, rating: 'good', expectedRepetitions: 0 }),
    );

  await Promise.all([rateCard(), rateCard()]);

  expect(await listReviewLogs(database, mistakeId)).toHaveLength(1);
});

test('undoing a rating restores the previous schedule', async () => {
  await insertRating(database, mistakeId, 'good');
  const previousSchedule = await getSchedule(database, mistakeId);
  const savedRating = await insertRating(database, mistakeId, 'forgot');

  await database.runTransaction((transaction) => undoRating(transaction, savedRating));

  expect(await getSchedule(database, mistakeId)).toEqual(previousSchedule);
});

test('the log keeps its order when the clock has been set back', async () => {
  await insertRating(database, mistakeId, 'good');
  database.clock.advanceTime({ hours: -2 });

  await insertRating(database, mistakeId, 'forgot');

  expect(await listReviewLogs(database, mistakeId)).toMatchObject([
    { type: 'good' },
    { type: 'forgot' },
  ]);
});

test('isNewlyMastered is true only for the rating that reaches 30 days', async () => {
  const results = [];
  for (const rating of ['easy', 'easy', 'good', 'good']) {
    results.push((await insertRating(database, mistakeId, rating)).isNewlyMastered);
  }

  expect(results).toEqual([false, false, true, false]);
});

test('a mistake that is marked mastered leaves the queue', async () => {
  await setMastered(true);

  expect(await listTitles(database, { dueOn: '2026-03-10' })).toEqual([]);
});

test('an unmastered mistake returns to the queue', async () => {
  await setMastered(true);

  await setMastered(false);

  expect(await listTitles(database, { dueOn: '2026-03-10' })).toEqual(['A']);
});

test('only ratings count as review dates', async () => {
  await insertRating(database, mistakeId, 'good');
  database.clock.advanceTime({ days: 1 });

  await setMastered(true);

  expect(await listReviewDates(database)).toEqual(['2026-03-10']);
});
