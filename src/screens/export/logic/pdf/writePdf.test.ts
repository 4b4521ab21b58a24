import { createTestDevice } from '../../../../../test/builders/device';
import { insertAnalysis } from '../../../../../test/builders/insights';
import { insertMistake } from '../../../../../test/builders/mistakes';
import {
  ANSWER_PHOTO,
  extractText,
  getPrintedHtml,
  PROBLEM_PHOTO,
  runExport,
  UNSYNCED_PHOTO,
} from '../../../../../test/helpers/export';
import { renderFormula } from '../../../../lib/formula/renderFormula';

const MASK = { left: 0.1, top: 0.5, width: 0.8, height: 0.25 };
const MASK_HTML = '<rect x="0.1" y="0.5" width="0.8" height="0.25"/>';

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

async function printMistake(mistake, request = {}) {
  const id = await insertMistake(device.database, mistake);
  await insertAnalysis(device.database, id);
  await runExport(device, request);
  return getPrintedHtml(device);
}

describe.each(['notebook', 'practiceSheet'])('the %s layout', (layout) => {
  test.each([
    'p<q and r>s & t',
    '# 2*3*4',
    '<img src=x> &lt;',
    '$\\frac{1}{$',
    '$a<b \\unknown>c$',
  ])('prints %j as typed', async (problemText) => {
    expect(extractText(await printMistake({ problemText }, { layout }))).toContain(problemText);
  });

  test('prints its title as typed', async () => {
    expect(await printMistake({}, { layout, title: '<b>Math' })).not.toContain('<b>');
  });

  test('typesets a formula', async () => {
    const html = await printMistake({ problemText: '$k \\neq \\frac{2}{7}$' }, { layout });

    expect(html).toContain((await renderFormula('k \\neq \\frac{2}{7}')).svg);
  });

  test('embeds the photos of the problem and of the answer', async () => {
    const html = await printMistake(
      { image: PROBLEM_PHOTO, answerImage: ANSWER_PHOTO },
      { layout },
    );

    expect([...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) => atob(base64))).toEqual([
      'file:///documents/images/problem-photo.full.jpg',
      'file:///documents/images/answer-photo.full.jpg',
    ]);
  });

  test('has no photo when images are excluded', async () => {
    const html = await printMistake({ image: PROBLEM_PHOTO }, { layout, includesImages: false });

    expect(html).not.toContain('<img');
  });

  test('has a placeholder for a photo that has not synced', async () => {
    expect(await printMistake({ image: UNSYNCED_PHOTO }, { layout })).toContain(
      'This photo hasn’t synced yet.',
    );
  });
});

describe('a notebook', () => {
  test.each([
    'Math/Stats',
    "Error type: Careless · Tags: <i>, Hooke's law",
    'Added Mar 9, 2026 · New · Next review Mar 10, 2026',
    'x = 9',
    'x = 5',
    'Check the sign',
    'The sign of 7 was kept.',
    'Divide by 3.',
    'linear equations',
    'Substitute the result.',
  ])('shows %j', async (expected) => {
    const html = await printMistake({
      subjectName: 'Math/Stats',
      tagNames: ["Hooke's law", '<i>'],
      errorType: 'careless',
      wrongAnswer: 'x = 9',
      correctAnswer: 'x = 5',
      notes: 'Check the sign',
    });

    expect(extractText(html)).toContain(expected);
  });

  test('leaves the photo unmasked', async () => {
    expect(await printMistake({ image: PROBLEM_PHOTO, imageMasks: [MASK] })).not.toContain(
      MASK_HTML,
    );
  });
});

describe('a practice sheet', () => {
  const request = { layout: 'practiceSheet' };

  test('masks the photo', async () => {
    expect(await printMistake({ image: PROBLEM_PHOTO, imageMasks: [MASK] }, request)).toContain(
      MASK_HTML,
    );
  });

  test('has the answer only after the Answers heading', async () => {
    const html = await printMistake({ correctAnswer: 'x = 5' }, request);

    const [problems, answers] = html.split('<h1>Answers</h1>');
    expect(problems).not.toContain('x = 5');
    expect(answers).toContain('x = 5');
  });

  test('says when a problem has no answer', async () => {
    await insertMistake(device.database);

    await runExport(device, request);

    expect(getPrintedHtml(device)).toContain('No answer saved.');
  });
});

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['KR', 595, 842],
  [null, 595, 842],
])('the paper of region %j is %d by %d points', async (regionCode, width, height) => {
  device.services.locale.getRegionCode = () => regionCode;

  await printMistake({});

  expect(device.services.printer.printToPdf).toHaveBeenCalledWith(
    expect.stringContaining(`size: ${width}pt ${height}pt`),
    { width, height, margin: 48 },
  );
});
