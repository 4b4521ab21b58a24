import { listTitles } from '../../test/builders/mistakes';
import {
  createSyncedPair,
  deleteMistake,
  editMistake,
  listStoredKinds,
  readAllText,
  syncInOrder,
} from '../../test/builders/syncDevices';
import { listLabels } from '../database/labels/labelQueries';
import { deleteSubject } from '../database/labels/labelWrites';
import { getMistake } from '../database/mistakes/mistakeDetails';
import { runSync } from './runSync';

/** The first device has deleted the mistake and uploaded its tombstone. */
async function createPairWithTombstone() {
  const pair = await createSyncedPair({ problemText: 'Private problem' });
  await deleteMistake(pair.first, pair.id);
  pair.advanceClocks({ seconds: 5 });
  await runSync(pair.first);
  return pair;
}

test('a deletion reaches the other device', async () => {
  const { second } = await createPairWithTombstone();

  await runSync(second);

  expect(await listTitles(second.database)).toEqual([]);
});

test('a tombstone file has no content', async () => {
  const { cloudStore } = await createPairWithTombstone();

  expect(readAllText(cloudStore)).not.toContain('Private problem');
});

test('defers a deletion that is within its undo period', async () => {
  const { first, cloudStore, advanceClocks, id } = await createSyncedPair();
  await deleteMistake(first, id);
  advanceClocks({ seconds: 4 });

  const result = await runSync(first);

  expect(result.hasDeferredDeletion).toBe(true);
  expect(cloudStore.calls).toEqual([{ method: 'list' }]);
});

test('the undo period ends after 5 s although updatedAt is ahead of the clock', async () => {
  const { first, second, advanceClocks, id } = await createSyncedPair();
  second.clock.advanceTime({ days: -7 });
  await deleteMistake(second, id);
  advanceClocks({ seconds: 5 });

  await syncInOrder(second, first);

  expect(await listTitles(first.database)).toEqual([]);
});

test('saving a mistake after its tombstone has arrived restores it with its content', async () => {
  const { first, second, id } = await createPairWithTombstone();
  await runSync(second);

  await editMistake(second, id, { notes: 'Still needed' });
  await syncInOrder(second, first);

  expect(await getMistake(first.database, id)).toMatchObject({
    problemText: 'Private problem',
    notes: 'Still needed',
  });
});

test('a newer offline edit restores a deleted mistake', async () => {
  const { first, second, id } = await createPairWithTombstone();
  await editMistake(second, id, { problemText: 'Edited offline' });

  await syncInOrder(second, first);

  expect(await listTitles(first.database)).toEqual(['Edited offline']);
});

test.each([
  [29, ['mistake', 'subject']],
  [31, ['subject']],
])('%i days after the upload of a tombstone the store holds %j', async (days, expected) => {
  const { first, cloudStore, advanceClocks } = await createPairWithTombstone();
  advanceClocks({ days });

  await runSync(first);

  expect(listStoredKinds(cloudStore)).toEqual(expected);
});

test('does not upload an expired tombstone again', async () => {
  const { first, cloudStore, advanceClocks } = await createPairWithTombstone();
  advanceClocks({ days: 31 });

  await syncInOrder(first, first);

  expect(listStoredKinds(cloudStore)).toEqual(['subject']);
});

test('a device that returns after the tombstone expired does not restore the mistake', async () => {
  const { first, second, advanceClocks } = await createPairWithTombstone();
  advanceClocks({ days: 60 });

  await syncInOrder(first, second, first, second);

  expect(await listTitles(first.database)).toEqual([]);
  expect(await listTitles(second.database)).toEqual([]);
});

test('the tombstone of a subject does not expire', async () => {
  const { first, cloudStore, advanceClocks } = await createSyncedPair();
  const [{ id }] = await listLabels(first.database, 'subject');
  await first.database.runTransaction((transaction) =>
    deleteSubject(transaction, { id, targetSubjectId: null }),
  );
  await runSync(first);
  advanceClocks({ years: 1 });

  await runSync(first);

  expect(listStoredKinds(cloudStore)).toEqual(['mistake', 'subject']);
});
