import { insertRating } from '../../test/builders/mistakes';
import {
  createSyncedPair,
  deleteMistake,
  dumpTables,
  editMistake,
  listStoredKinds,
  readAllText,
  selectValues,
  syncInOrder,
  writeImageFiles,
} from '../../test/builders/syncDevices';
import { saveAnalysis } from '../database/analyses/analyses';
import { saveWeakSummary } from '../database/analyses/weakSummaries';
import { getMistake } from '../database/mistakes/mistakeDetails';
import { applyRetention } from './applyRetention';
import { runSync } from './runSync';

/** The first device deleted a mistake with every kind of dependent `days` ago. */
async function createPairWithDeletion(days) {
  const pair = await createSyncedPair({
    problemText: 'private problem',
    notes: 'private note',
    imageContent: 'private photo',
  });
  const { first, id } = pair;
  const analysis = {
    cause: 'private cause',
    solutionSteps: [],
    knowledgePoints: ['private point'],
    suggestion: '',
    model: '',
  };
  await first.database.runTransaction((transaction) => saveAnalysis(transaction, id, analysis));
  await insertRating(first.database, id, 'good');
  await deleteMistake(first, id);
  pair.advanceClocks({ seconds: 5 });
  await runSync(first);
  first.clock.advanceTime({ days });
  return pair;
}

test('commits nothing 29 days after a deletion', async () => {
  const { first } = await createPairWithDeletion(29);
  const listener = jest.fn();
  first.database.subscribeToCommits(listener);

  await applyRetention(first);

  expect(listener).not.toHaveBeenCalled();
});

test('leaves only a content-free tombstone 31 days after a deletion', async () => {
  const { first, id } = await createPairWithDeletion(31);

  await applyRetention(first);

  const tables = await dumpTables(first);
  expect(JSON.stringify(tables)).not.toContain('private');
  expect(tables).toMatchObject({ review_logs: [], images: [] });
  expect(await selectValues(first, 'select id from mistakes where deleted')).toEqual([id]);
});

test('removes the image files of an expired mistake', async () => {
  const { first } = await createPairWithDeletion(31);

  await applyRetention(first);

  expect(first.documentStore.files.size).toBe(0);
});

test('the next run removes the purged dependents from the store without reading them', async () => {
  const { first, cloudStore } = await createPairWithDeletion(31);
  await applyRetention(first);
  cloudStore.setFailure('unavailable', 'read');

  await runSync(first);

  expect(listStoredKinds(cloudStore)).toEqual(['subject']);
});

test('a device that purged a mistake before learning of its restoration downloads it again', async () => {
  const { first, second, id } = await createPairWithDeletion(60);
  await editMistake(second, id, { problemText: 'Restored' });
  await runSync(second);
  await applyRetention(first);

  await runSync(first);

  expect(await getMistake(first.database, id)).toMatchObject({
    notes: 'private note',
    image: { size: { width: 800, height: 600 } },
    schedule: { repetitions: 1 },
  });
});

test.each([
  [29, true],
  [31, false],
])('%i days after its replacement, the presence of an image is %s', async (days, expected) => {
  const { first, cloudStore, advanceClocks, id } = await createSyncedPair({
    imageContent: 'old photo',
  });
  await editMistake(first, id, { image: await writeImageFiles(first, 'new photo') });
  advanceClocks({ days });

  await applyRetention(first);
  await runSync(first);

  expect(readAllText(first.documentStore).includes('old photo')).toBe(expected);
  expect(readAllText(cloudStore).includes('old photo')).toBe(expected);
});

test('keeps the problem image and the answer image of a mistake', async () => {
  const { first, advanceClocks, id } = await createSyncedPair({ imageContent: 'problem' });
  await editMistake(first, id, { answerImage: await writeImageFiles(first, 'answer') });
  advanceClocks({ years: 1 });

  await applyRetention(first);

  expect(first.documentStore.files.size).toBe(4);
});

test('removes a superseded summary from every device', async () => {
  const { first, second } = await createSyncedPair();
  for (const text of ['Old', 'New']) {
    await first.database.runTransaction((transaction) =>
      saveWeakSummary(transaction, { text, topPoints: [] }),
    );
  }
  await syncInOrder(first, second);

  await applyRetention(first);
  await syncInOrder(first, second);

  expect(await selectValues(second, 'select text from weak_summaries order by text')).toEqual([
    '',
    'New',
  ]);
});
