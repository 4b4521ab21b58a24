import type { Page } from '@playwright/test';

import { openTab, pressButton, runDevAction } from '../e2e/support/app';
import type { Scenario } from './scenario';

async function answerCard(page: Page, answer: RegExp) {
  await pressButton(page, 'Show answer');
  await pressButton(page, answer);
}

export const REVIEW_SCENARIOS: Scenario[] = [
  {
    name: 'review',
    async run(page, reportState) {
      await runDevAction(page, 'Load sample notebook');
      await openTab(page, 'Review');
      await reportState('tab', 'Today’s queue');
      await pressButton(page, 'Start review');
      await reportState('question', 'Work it out');
      await pressButton(page, 'Show answer');
      await reportState('answer', 'My answer');
      await pressButton(page, 'Close');
      await pressButton(page, 'Practice');
      await reportState('practice-setup', 'Practice 10 mistakes');
      await pressButton(page, 'Practice 10 mistakes');
      await pressButton(page, 'Show answer');
      await reportState('practice-answer', 'My answer');
    },
  },
  {
    name: 'review-finished',
    async run(page, reportState) {
      await runDevAction(page, 'Load long text');
      await openTab(page, 'Review');
      await pressButton(page, 'Start review');
      await answerCard(page, /^Forgot/);
      await answerCard(page, /^Good/);
      await reportState('summary', 'All done for today');
      await pressButton(page, /you forgot again$/);
      await answerCard(page, /^Got it/);
      await reportState('practice-summary', 'Practice finished');
      await pressButton(page, 'Done');
      await reportState('nothing-due', /next review on/);
    },
  },
];
