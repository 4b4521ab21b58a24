import { strFromU8, unzipSync } from 'fflate';
import { marked } from 'marked';

import { createTestDevice } from '../../../../../test/builders/device';
import { insertAnalysis } from '../../../../../test/builders/insights';
import { insertMistake } from '../../../../../test/builders/mistakes';
import {
  ANSWER_PHOTO,
  extractText,
  PROBLEM_PHOTO,
  runExport,
  UNSYNCED_PHOTO,
} from '../../../../../test/helpers/export';

const DOCUMENT_PATH = 'Errata Math 2026-03-09.md';

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

async function exportBytes(includesImages) {
  const { uri } = await runExport(device, { format: 'markdown', includesImages });
  return device.services.temporaryFiles.files.get(uri);
}
const exportMarkdown = async () => strFromU8(await exportBytes(false));
const exportZip = async () => unzipSync(await exportBytes(true));

test('has every field and the analysis', async () => {
  const id = await insertMistake(device.database, {
    tagNames: ['Midterm'],
    errorType: 'careless',
    wrongAnswer: 'x = 9',
    correctAnswer: 'x = 5',
    notes: '移项要变号',
  });
  await insertAnalysis(device.database, id);

  expect((await exportMarkdown()).split('\n\n')).toEqual([
    '# Math',
    '1 mistake · Mar 9, 2026',
    '## 1. Math',
    'Error type: Careless · Tags: Midterm  \nAdded Mar 9, 2026 · New · Next review Mar 10, 2026',
    '### Problem',
    'Solve 3x + 7 = 22',
    '### My answer',
    'x = 9',
    '### Correct answer',
    'x = 5',
    '### Notes',
    '移项要变号',
    '### AI analysis',
    '#### Cause',
    'The sign of 7 was kept.',
    '#### Solution',
    '1. Subtract 7.\n2. Divide by 3.',
    '#### Topics',
    'linear equations',
    '#### Practice',
    'Substitute the result.\n',
  ]);
});

test('names are intact when rendered', async () => {
  await insertMistake(device.database, {
    subjectName: 'Math/Stats',
    tagNames: ['*C#*', "Hooke's law"],
  });

  expect(extractText(marked.parse(await exportMarkdown()))).toContain(
    "1. Math/Stats\nError type: Other · Tags: *C#*, Hooke's law",
  );
});

test('a problem that is only a photo has a placeholder when images are excluded', async () => {
  await insertMistake(device.database, { problemText: '', image: PROBLEM_PHOTO });

  expect(await exportMarkdown()).toContain('### Problem\n\n_Photo not included._');
});

test('a photo that has not synced has a placeholder', async () => {
  await insertMistake(device.database, { image: UNSYNCED_PHOTO });

  expect(strFromU8((await exportZip())[DOCUMENT_PATH])).toContain('This photo hasn’t synced yet.');
});

describe('with photos', () => {
  const problemBytes = Uint8Array.from({ length: 200_000 }, (_, index) => index % 251);
  const answerBytes = new Uint8Array([1, 2, 3]);

  beforeEach(async () => {
    await device.services.documentStore.writeFile('images/problem-photo.full.jpg', problemBytes);
    await device.services.documentStore.writeFile('images/answer-photo.full.jpg', answerBytes);
    await insertMistake(device.database, { image: PROBLEM_PHOTO, answerImage: ANSWER_PHOTO });
  });

  test('the zip file holds the document and an images directory', async () => {
    expect(await exportZip()).toEqual({
      [DOCUMENT_PATH]: expect.anything(),
      'images/1-problem.jpg': problemBytes,
      'images/1-answer.jpg': answerBytes,
    });
  });

  test('the document links to each photo', async () => {
    const markdown = strFromU8((await exportZip())[DOCUMENT_PATH]);

    expect(markdown.match(/^!.*/gm)).toEqual([
      '![Photo of the problem](images/1-problem.jpg)',
      '![Photo of the answer](images/1-answer.jpg)',
    ]);
  });
});
