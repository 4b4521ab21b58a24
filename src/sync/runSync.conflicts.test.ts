import { getSchedule, insertMistake, insertRating } from '../../test/builders/mistakes';
import {
  createDevicePair,
  createSyncedPair,
  editMistake,
  syncInOrder,
} from '../../test/builders/syncDevices';
import { listCountedLabels, listLabels } from '../database/labels/labelQueries';
import { deleteSubject, findOrCreateLabel, updateLabel } from '../database/labels/labelWrites';
import { getMistake } from '../database/mistakes/mistakeDetails';
import { undoRating } from '../database/reviews/reviewWrites';
import { runSync } from './runSync';

async function createPairWithDuplicateTags() {
  const { first, second } = await createDevicePair();
  await insertMistake(first.database, { tagNames: ['Équations'] });
  await insertMistake(second.database, { tagNames: [' équations '] });
  await syncInOrder(first, second, first);
  return { first, second };
}

test('keeps both a review and a concurrent edit of the notes', async () => {
  const { first, second, id } = await createSyncedPair();
  await insertRating(first.database, id, 'good');
  await editMistake(second, id, { notes: 'Offline note' });

  await syncInOrder(first, second, first);

  const expected = { notes: 'Offline note', schedule: { repetitions: 1, intervalDays: 3 } };
  expect(await getMistake(first.database, id)).toMatchObject(expected);
  expect(await getMistake(second.database, id)).toMatchObject(expected);
});

test('keeps both an edit of the problem and a concurrent edit of the notes', async () => {
  const { first, second, id } = await createSyncedPair();
  await editMistake(first, id, { problemText: 'New problem' });
  await editMistake(second, id, { notes: 'New note' });

  await syncInOrder(first, second, first);

  expect(await getMistake(first.database, id)).toMatchObject({
    problemText: 'New problem',
    notes: 'New note',
  });
});

test('the newer of two concurrent edits wins although it is uploaded first', async () => {
  const { first, second, advanceClocks, id } = await createSyncedPair();
  await editMistake(second, id, { notes: 'Older' });
  advanceClocks({ minutes: 1 });
  await editMistake(first, id, { notes: 'Newer' });

  await syncInOrder(first, second);

  expect(await getMistake(second.database, id)).toMatchObject({ notes: 'Newer' });
});

test('a save during the download wins over the downloaded version', async () => {
  const { first, second, cloudStore, advanceClocks, id } = await createSyncedPair();
  await editMistake(first, id, { notes: 'Downloaded' });
  await runSync(first);
  advanceClocks({ minutes: 1 });
  async function saveAndRead(name) {
    await editMistake(second, id, { notes: 'Saved meanwhile' });
    return cloudStore.read(name);
  }

  await runSync({ ...second, cloudStore: { ...cloudStore, read: saveAndRead } });

  expect(await getMistake(second.database, id)).toMatchObject({ notes: 'Saved meanwhile' });
});

test('an edit on a slow clock wins over the version that it changed', async () => {
  const { first, second, id } = await createSyncedPair({ notes: 'Original' });
  second.clock.advanceTime({ years: -1 });
  await editMistake(second, id, { notes: 'Edited' });

  await syncInOrder(second, first);

  expect(await getMistake(first.database, id)).toMatchObject({ notes: 'Edited' });
});

test('the greater writeId wins between edits of the same millisecond', async () => {
  const { first, second, id } = await createSyncedPair();
  await editMistake(first, id, { notes: 'Smaller writeId' });
  await editMistake(second, id, { notes: 'Greater writeId' });

  await syncInOrder(first, second, first);

  expect(await getMistake(first.database, id)).toMatchObject({ notes: 'Greater writeId' });
});

test('replays concurrent reviews in the order of reviewedAt', async () => {
  const { first, second, advanceClocks, id } = await createSyncedPair();
  await insertRating(second.database, id, 'forgot');
  advanceClocks({ days: 1 });
  await insertRating(first.database, id, 'good');

  await syncInOrder(second, first);

  expect(await getSchedule(first.database, id)).toMatchObject({
    repetitions: 2,
    intervalDays: 3,
    dueAt: '2026-03-13',
  });
});

test('an undone rating is undone on the other device', async () => {
  const { first, second, id } = await createSyncedPair();
  const rating = await insertRating(first.database, id, 'good');
  await syncInOrder(first, second);
  await first.database.runTransaction((transaction) => undoRating(transaction, rating));

  await syncInOrder(first, second);

  expect(await getSchedule(second.database, id)).toMatchObject({ repetitions: 0, status: 'new' });
});

test('tags of the same normalized name act as the one with the smallest id', async () => {
  const { second } = await createPairWithDuplicateTags();

  expect(await listCountedLabels(second.database, 'tag')).toMatchObject([
    { name: 'Équations', mistakeCount: 2 },
  ]);
});

test('renaming merged tags renames all of them on the other device', async () => {
  const { first, second } = await createPairWithDuplicateTags();
  const [tag] = await listLabels(first.database, 'tag');
  await first.database.runTransaction((transaction) =>
    updateLabel(transaction, 'tag', { ...tag, name: 'Algebra' }),
  );

  await syncInOrder(first, second);

  expect(await listCountedLabels(second.database, 'tag')).toMatchObject([
    { name: 'Algebra', mistakeCount: 2 },
  ]);
});

test('a mistake saved under a concurrently deleted subject moves to its target', async () => {
  const { first, second } = await createSyncedPair({ subjectName: 'Math' });
  await first.database.runTransaction(async (transaction) =>
    deleteSubject(transaction, {
      id: await findOrCreateLabel(transaction, 'subject', 'Math'),
      targetSubjectId: await findOrCreateLabel(transaction, 'subject', 'Algebra'),
    }),
  );
  const id = await insertMistake(second.database, { subjectName: 'Math' });

  await syncInOrder(first, second);

  expect(await getMistake(second.database, id)).toMatchObject({ subject: { name: 'Algebra' } });
});

test('a mistake that arrives before its subject shows Unsorted', async () => {
  const { first, second, cloudStore } = await createDevicePair();
  const id = await insertMistake(first.database);
  cloudStore.setListingFilter((name) => !name.includes('.subject.'));

  await syncInOrder(first, second);

  expect(await getMistake(second.database, id)).toMatchObject({ subject: { name: 'Unsorted' } });
});
