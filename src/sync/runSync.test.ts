import { insertMistake, insertRating, listTitles } from '../../test/builders/mistakes';
import {
  createDevicePair,
  createSyncedPair,
  editMistake,
  listStoredKinds,
  syncInOrder,
} from '../../test/builders/syncDevices';
import { getAnalysis, saveAnalysis } from '../database/analyses/analyses';
import { getLatestWeakSummary, saveWeakSummary } from '../database/analyses/weakSummaries';
import { getMistake } from '../database/mistakes/mistakeDetails';
import { setMistakeMastered } from '../database/reviews/reviewWrites';
import { runSync } from './runSync';
import { SyncAbortedError } from './syncErrors';

test('delivers every field of a mistake', async () => {
  const { first, second, id } = await createSyncedPair({
    tagNames: ['Algebra', 'Signs'],
    ocrRawText: 'Solve 3x + 7 = 2Z',
    wrongAnswer: 'x = 4',
    correctAnswer: 'x = 5',
    notes: 'Subtract first',
    errorType: 'careless',
    imageContent: 'photo',
    imageMasks: [{ left: 0.1, top: 0.2, width: 0.3, height: 0.4 }],
  });

  expect(await getMistake(second.database, id)).toEqual(await getMistake(first.database, id));
});

test('delivers label names that contain an apostrophe or a slash', async () => {
  const { second, id } = await createSyncedPair({
    subjectName: 'Math/Stats',
    tagNames: ["Hooke's law"],
  });

  expect(await getMistake(second.database, id)).toMatchObject({
    subject: { name: 'Math/Stats' },
    tags: [{ name: "Hooke's law" }],
  });
});

test.each([
  ['line breaks and control characters', ' a\n\r\n\t\u0007\u2028"b"\\ '],
  ['CJK and emoji', '解方程 이차방정식 👩‍🏫'],
  ['more characters than the editor accepts', 'x'.repeat(20_000)],
])('delivers notes with %s unchanged', async (_description, notes) => {
  const { second, id } = await createSyncedPair({ notes });

  expect(await getMistake(second.database, id)).toMatchObject({ notes });
});

test('makes a downloaded note searchable', async () => {
  const { first, second, id } = await createSyncedPair();
  await editMistake(first, id, { notes: 'Théorème' });

  await syncInOrder(first, second);

  expect(await listTitles(second.database, { searchQuery: 'theoreme' })).toEqual([
    'Solve 3x + 7 = 22',
  ]);
});

test('delivers an analysis', async () => {
  const { first, second, id } = await createSyncedPair();
  const analysis = {
    cause: 'Sign',
    solutionSteps: ['Subtract 7'],
    knowledgePoints: ['signs'],
    suggestion: 'Practice',
    model: 'test',
  };
  await first.database.runTransaction((transaction) => saveAnalysis(transaction, id, analysis));

  await syncInOrder(first, second);

  expect(await getAnalysis(second.database, id)).toMatchObject(analysis);
  expect(await listTitles(second.database, { knowledgePoint: 'signs' })).toHaveLength(1);
});

test('delivers a summary', async () => {
  const { first, second } = await createDevicePair();
  const summary = { text: 'Practice signs', topPoints: ['signs'] };
  await first.database.runTransaction((transaction) => saveWeakSummary(transaction, summary));

  await syncInOrder(first, second);

  expect(await getLatestWeakSummary(second.database)).toMatchObject(summary);
});

test('delivers a mark as mastered', async () => {
  const { first, second, id } = await createSyncedPair();
  await first.database.runTransaction((transaction) =>
    setMistakeMastered(transaction, { mistakeId: id, isMastered: true }),
  );

  await syncInOrder(first, second);

  expect(await getMistake(second.database, id)).toMatchObject({ schedule: { status: 'mastered' } });
});

test('an idle run calls list once and nothing else', async () => {
  const { second, cloudStore } = await createSyncedPair({ notes: 'Note', imageContent: 'photo' });

  await runSync(second);

  expect(cloudStore.calls).toEqual([{ method: 'list' }]);
});

test('an idle run commits no transaction', async () => {
  const { second } = await createSyncedPair();
  const listener = jest.fn();
  second.database.subscribeToCommits(listener);

  await runSync(second);

  expect(listener).not.toHaveBeenCalled();
});

test('a run is idle when the synced records fill more than one page of versions', async () => {
  const { first, cloudStore, id } = await createSyncedPair();
  await first.database.connection.executeScript(`
    with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 1001)
    insert into review_logs (id, updatedAt, writeId, mistakeId, type, reviewedAt, reviewedOn)
    select 'review-' || n, n, 'write', '${id}', 'good', n, '2026-03-09' from numbers
  `);
  await runSync(first);
  cloudStore.calls.length = 0;

  await runSync(first);

  expect(cloudStore.files.size).toBe(1003);
  expect(cloudStore.calls).toEqual([{ method: 'list' }]);
});

test('an edited note writes one file and then removes the one that it supersedes', async () => {
  const { first, cloudStore, id } = await createSyncedPair({ notes: 'Old' });
  await editMistake(first, id, { notes: 'New' });

  await runSync(first);

  const name = expect.stringMatching(/^v1\.note\./);
  expect(cloudStore.calls).toEqual([
    { method: 'list' },
    { method: 'write', name },
    { method: 'remove', name },
  ]);
});

test('keeps the superseded file when the write fails', async () => {
  const { first, cloudStore, id } = await createSyncedPair({ notes: 'Old' });
  await editMistake(first, id, { notes: 'New' });
  cloudStore.setFailure('storageFull', 'write');

  await expect(runSync(first)).rejects.toMatchObject({ code: 'storageFull' });

  expect(listStoredKinds(cloudStore)).toEqual(['mistake', 'note', 'subject']);
});

test('uploads everything again when the listing is empty', async () => {
  const { second, cloudStore } = await createSyncedPair({ notes: 'Note' });
  cloudStore.files.clear();

  await runSync(second);

  expect(listStoredKinds(cloudStore)).toEqual(['mistake', 'note', 'subject']);
});

test('applies a review that arrived before its mistake', async () => {
  const { first, second, cloudStore } = await createDevicePair();
  const id = await insertMistake(first.database);
  await insertRating(first.database, id, 'good');
  cloudStore.setListingFilter((name) => name.includes('.review.'));
  await syncInOrder(first, second);
  cloudStore.setListingFilter(() => true);

  await runSync(second);

  expect(await getMistake(second.database, id)).toMatchObject({ schedule: { intervalDays: 3 } });
});

test('rejects when the store goes offline during the downloads', async () => {
  const { first, second, cloudStore } = await createDevicePair();
  await insertMistake(first.database);
  await runSync(first);
  cloudStore.setFailure('offline', 'read');

  await expect(runSync(second)).rejects.toMatchObject({ code: 'offline' });
});

test('reports progress after each batch', async () => {
  const { first } = await createDevicePair();
  await insertMistake(first.database);
  const onProgress = jest.fn();

  await runSync(first, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { phase: 'upload', completedCount: 0, totalCount: 2 },
    { phase: 'upload', completedCount: 1, totalCount: 2 },
    { phase: 'upload', completedCount: 2, totalCount: 2 },
  ]);
});

test('starts no transfer after the signal is aborted', async () => {
  const { first, cloudStore } = await createDevicePair();
  await insertMistake(first.database);
  const controller = new AbortController();

  const result = runSync(first, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow(SyncAbortedError);
  expect(cloudStore.files.size).toBe(0);
});
