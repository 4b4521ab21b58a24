import { strFromU8 } from 'fflate';

import { createTestDevice } from '../../../../test/builders/device';
import { insertMistake } from '../../../../test/builders/mistakes';
import { runExport } from '../../../../test/helpers/export';

const MARKDOWN = { format: 'markdown', includesImages: false };

let device;
let files;
beforeEach(async () => {
  device = await createTestDevice();
  files = device.services.temporaryFiles.files;
});

async function insertProblems(problemCount) {
  const problems = Array.from({ length: problemCount }, (_, index) => `Question ${index}`);
  for (const problemText of problems) await insertMistake(device.database, { problemText });
  return problems;
}

async function exportProblems() {
  const { uri } = await runExport(device, MARKDOWN);
  return strFromU8(files.get(uri)).match(/Question \w+/g);
}

test.each([
  [{ title: 'Math/Stats' }, 'Errata Math-Stats 2026-03-09.pdf'],
  [{ title: "Hooke's law" }, "Errata Hooke's law 2026-03-09.pdf"],
  [{ title: '../数学: 50%?' }, 'Errata ..-数学- 50- 2026-03-09.pdf'],
  [{ layout: 'practiceSheet' }, 'Errata Math practice sheet 2026-03-09.pdf'],
  [MARKDOWN, 'Errata Math 2026-03-09.md'],
  [{ format: 'markdown', layout: 'practiceSheet' }, 'Errata Math 2026-03-09.zip'],
])('the file of %j is named %j', async (request, expectedName) => {
  expect((await runExport(device, request)).name).toBe(expectedName);
});

test('exports each mistake once when there are several pages', async () => {
  const problems = await insertProblems(101);

  expect(await exportProblems()).toEqual(problems);
});

test('orders the entries by subject, then oldest first', async () => {
  await insertMistake(device.database, { subjectName: 'Physics', problemText: 'Question A' });
  await insertMistake(device.database, { subjectName: 'Math', problemText: 'Question B' });
  device.services.clock.setTime('2026-03-01T10:00');
  await insertMistake(device.database, { subjectName: 'Physics', problemText: 'Question C' });

  expect(await exportProblems()).toEqual(['Question B', 'Question C', 'Question A']);
});

test('reports progress after each mistake', async () => {
  await insertProblems(3);
  const onProgress = jest.fn();

  await runExport(device, MARKDOWN, { onProgress });

  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test('removes the file of the previous export', async () => {
  await runExport(device);

  const { uri } = await runExport(device, MARKDOWN);

  expect([...files.keys()]).toEqual([uri]);
});

test('stops at the mistake after an abort', async () => {
  await insertProblems(3);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(runExport(device, {}, { signal: controller.signal, onProgress })).rejects.toThrow();

  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('a failed export leaves no partial file', async () => {
  await insertMistake(device.database, { image: { id: 'missing', size: { width: 1, height: 1 } } });

  await expect(runExport(device, { format: 'markdown' })).rejects.toThrow('No file at path');

  expect(files.size).toBe(0);
});
