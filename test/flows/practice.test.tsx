import { screen } from '@testing-library/react-native';

import { setMistakeDeleted } from '../../src/database/mistakes/mistakeWrites';
import { listReviewLogs } from '../../src/database/reviews/reviewHistory';
import { insertAnalysis, insertAnalyzedMistake } from '../builders/insights';
import { getSchedule, insertMistake } from '../builders/mistakes';
import { createSubscriberDevice } from '../builders/subscriber';
import { CANNED_ANALYSIS } from '../fakes/fakeServer';
import { launchApp, openTab, pressButton, pressControl, selectChoice } from '../helpers/app';
import {
  answerCard,
  launchWithDueMistakes,
  pressFooterButton,
  revealAnswer,
  startReview,
} from '../helpers/review';

async function openPracticeSetup() {
  await openTab('Review');
  await pressButton('Practice');
}

describe('the setup', () => {
  beforeEach(async () => {
    await launchWithDueMistakes([
      { problemText: 'Problem A', subjectName: 'Physics' },
      { problemText: 'Problem B', tagNames: ['Midterm'] },
      { problemText: 'Problem C', errorType: 'careless' },
      { problemText: 'Problem D', schedule: { isMarkedMastered: true } },
    ]);
    await openPracticeSetup();
  });

  test.each([
    ['Physics', 'Problem A'],
    ['Midterm', 'Problem B'],
    ['Careless', 'Problem C'],
  ])('choosing %s practices only %s', async (choice, expectedText) => {
    await selectChoice(choice);

    await pressButton('Practice 1 mistake');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('leaves out mastered mistakes by default', async () => {
    expect(await screen.findByText(/^3 matches/)).toBeOnTheScreen();
  });

  test('includes mastered mistakes on request', async () => {
    await pressControl('switch', 'Include mastered');

    expect(await screen.findByText(/^4 matches/)).toBeOnTheScreen();
  });

  test('offers Errata Plus to a free user instead of weak points', async () => {
    expect(await screen.findByRole('button', { name: 'Unlock with Errata Plus' })).toBeEnabled();
  });

  test('cannot start when no mistake matches', async () => {
    await selectChoice('Physics');
    await selectChoice('Midterm');

    expect(await screen.findByRole('button', { name: 'Nothing to practice' })).toBeDisabled();
  });
});

test.each([
  ['10', 10],
  ['20', 20],
  ['All', 21],
])('set size %s takes %i of 21 mistakes', async (choice, expectedCount) => {
  await launchWithDueMistakes(Array(21).fill({}));
  await openPracticeSetup();

  await selectChoice(choice);
  await pressButton(`Practice ${expectedCount} mistakes`);

  expect(await screen.findByText(`1 / ${expectedCount}`)).toBeOnTheScreen();
});

test('practice is offered when nothing is due', async () => {
  await launchWithDueMistakes([{ schedule: { dueAt: '2026-03-20' } }]);
  await openTab('Review');

  await pressButton('Practice anyway');

  expect(await screen.findByRole('button', { name: 'Practice 1 mistake' })).toBeEnabled();
});

test('"Practice these" takes the mistakes of a filtered list', async () => {
  await launchWithDueMistakes([
    { problemText: 'Problem A', schedule: { intervalDays: 20 } },
    { problemText: 'Problem B', schedule: { dueAt: '2026-03-20' } },
  ]);
  await startReview();
  await answerCard('Good');
  await pressButton('1 mistake mastered');

  await pressButton('Practice these');
  await pressButton('Practice 1 mistake');

  await screen.findByText('Work it out');
  expect(screen.getByText('Problem A')).toBeOnTheScreen();
});

test('offers a weak point with its formula as plain text', async () => {
  const device = await createSubscriberDevice();
  await insertAnalyzedMistake(device.database, ['multiples of $\\pi$']);
  await launchApp(device);

  await openPracticeSetup();

  expect(await screen.findByRole('radio', { name: 'multiples of π' })).toBeOnTheScreen();
});

describe('a subscriber with an analyzed mistake', () => {
  beforeEach(async () => {
    const device = await createSubscriberDevice();
    await insertMistake(device.database, { problemText: 'Problem A' });
    const analyzedId = await insertMistake(device.database, { problemText: 'Problem B' });
    const analysis = { ...CANNED_ANALYSIS, cause: 'Swapped signs', knowledgePoints: ['factoring'] };
    await insertAnalysis(device.database, analyzedId, analysis);
    await launchApp(device);
    await openPracticeSetup();
    await selectChoice('factoring');
    await pressButton('Practice 1 mistake');
  });

  test('can practice its weak point', async () => {
    expect(await screen.findByText('Problem B')).toBeOnTheScreen();
  });

  test('sees the analysis on the answer side', async () => {
    await revealAnswer();

    expect(await screen.findByText('Swapped signs')).toBeOnTheScreen();
  });
});

describe('a practice', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithDueMistakes([
      { problemText: 'Problem A' },
      { problemText: 'Problem B' },
    ]);
    await openPracticeSetup();
    await pressButton('Practice 2 mistakes');
    await screen.findByText('1 / 2');
  });

  test('changes no schedule and logs no review', async () => {
    await answerCard('Missed it');
    await answerCard('Got it');

    await screen.findByText('Practice finished');
    for (const id of device.ids) {
      expect(await listReviewLogs(device.database, id)).toEqual([]);
      expect(await getSchedule(device.database, id)).toMatchObject({
        dueAt: '2026-03-09',
        repetitions: 0,
        lapses: 0,
      });
    }
  });

  test('can be repeated with the missed cards', async () => {
    await answerCard('Got it');
    await answerCard('Missed it');

    await pressFooterButton('Try the 1 you missed again');

    expect(await screen.findByText('Problem B')).toBeOnTheScreen();
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  test('returns to the previous card on undo', async () => {
    await answerCard('Got it');

    await pressButton('Undo last answer');

    expect(await screen.findByText('Problem A')).toBeOnTheScreen();
  });

  test('skips a mistake that was deleted after the start', async () => {
    await device.database.runTransaction((transaction) =>
      setMistakeDeleted(transaction, { id: device.ids[1], deleted: true }),
    );
    await answerCard('Got it');

    await pressButton('Skip it');

    expect(await screen.findByLabelText('Got it: 1')).toBeOnTheScreen();
  });
});
