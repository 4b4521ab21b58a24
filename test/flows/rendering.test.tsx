import { screen } from '@testing-library/react-native';

import * as textModule from '../../src/components/Text';
import * as insightsModule from '../../src/database/insights/insights';
import * as overviewModule from '../../src/database/reviews/reviewOverview';
import * as searchModule from '../../src/database/search/searchMistakes';
import { insertMistake } from '../builders/mistakes';
import { createSubscriberDevice } from '../builders/subscriber';
import { advanceTimers, enterText, launchApp, openTab } from '../helpers/app';
import { startCapture } from '../helpers/capture';
import { pressFooterButton, revealAnswer, startReview } from '../helpers/review';

// Jest calls a factory when its module is first required.
const mockLoadedModules: string[] = [];
jest.mock('d3-force', () => mockLoadedModules.push('d3-force'));
jest.mock('fflate', () => mockLoadedModules.push('fflate'));
jest.mock('mathjax-full/js/mathjax', () => mockLoadedModules.push('mathjax'));
jest.mock('../../src/screens/export/logic/createExportFile', () =>
  mockLoadedModules.push('createExportFile'),
);

/** Every label is a `Text`, so its calls show which components have rendered. */
const renderText = jest.spyOn(textModule, 'default');
const tabQueries = [
  jest.spyOn(searchModule, 'searchMistakes'),
  jest.spyOn(overviewModule, 'getReviewOverview'),
  jest.spyOn(insightsModule, 'getInsights'),
];

/** Runs `action` between two idle states, so that the spies hold only the calls that it caused. */
async function recordCalls(action: () => Promise<unknown>) {
  await advanceTimers(3000);
  jest.clearAllMocks();
  await action();
  await advanceTimers(3000);
}

function listRenderedTexts() {
  return [...new Set(renderText.mock.calls.map(([{ children }]) => children))];
}

beforeEach(async () => {
  const device = await createSubscriberDevice();
  for (const [index, problemText] of ['Solve for x', 'Solve for y', 'Solve for z'].entries()) {
    await insertMistake(device.database, {
      problemText,
      schedule: { dueAt: `2026-03-0${index + 1}` },
    });
  }
  await launchApp(device);
  await screen.findByText('Solve for x');
});

test('a launch executes neither MathJax, d3-force nor the export code', () => {
  expect(mockLoadedModules).toEqual([]);
});

test('a keystroke in search renders the results header, and no row that still matches', async () => {
  await enterText('Search', 'sol');

  await recordCalls(() => enterText('Search', 'solv'));

  expect(listRenderedTexts()).toEqual(['3 mistakes', 'Newest']);
});

test('a keystroke in the editor renders only its field', async () => {
  await startCapture('Type it');
  await enterText('Problem', 'S');

  await recordCalls(() => enterText('Problem', 'So'));

  expect(listRenderedTexts()).toEqual(['Problem']);
});

describe('a rating with all four tabs mounted', () => {
  beforeEach(async () => {
    await openTab('Insights');
    await openTab('Settings');
    await startReview();
    await revealAnswer();
    await recordCalls(() => pressFooterButton(/^Good/));
  });

  test('renders only the next card', () => {
    expect(listRenderedTexts()).toEqual([
      '2 / 3',
      'Math',
      'Solve for y',
      'Work it out',
      'Clear',
      'Show answer',
    ]);
  });

  test('runs no query of a hidden tab', () => {
    expect(tabQueries.map((query) => query.mock.calls.length)).toEqual([0, 0, 0]);
  });
});
