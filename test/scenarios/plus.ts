import type { Page, Route } from '@playwright/test';

import { completeSignIn, createUniqueEmail } from '../e2e/support/account';
import { openTab, pressButton, runDevAction, selectChoice } from '../e2e/support/app';
import { saveTypedMistake } from '../e2e/support/capture';
import type { Scenario } from './scenario';

/** Resolves with the next analysis request, which stays pending until the caller answers it. */
function interceptAnalysis(page: Page) {
  return new Promise<Route>((resolve) => void page.route('**/analysis', resolve, { times: 1 }));
}

export const PLUS_SCENARIOS: Scenario[] = [
  {
    name: 'paywall',
    async run(page, reportState) {
      await runDevAction(page, 'Store unreachable');
      await openTab(page, 'Settings');
      await pressButton(page, 'Buy');
      await reportState('store-error', 'The App Store isn’t available');
      await runDevAction(page, 'Prices wait');
      await pressButton(page, 'Try again');
      await reportState('loading', 'Loading prices');
      await runDevAction(page, 'Grant purchases');
      await reportState('plans', /^Buy yearly/);
      await runDevAction(page, 'Fail purchases');
      await pressButton(page, /^Buy yearly/);
      await reportState('purchase-error', /didn’t go through/);
      await pressButton(page, 'Privacy');
      await reportState('privacy', page.getByRole('heading', { name: /^Privacy/ }));
      await pressButton(page, 'Back');
      await runDevAction(page, 'Subscribe');
      await reportState('subscribed', 'You’re subscribed');
      await runDevAction(page, 'Expire subscription');
      await runDevAction(page, 'No store (Android)');
      await openTab(page, 'Settings');
      await pressButton(page, /^Errata Plus/);
      await reportState('android', 'Plus comes with your account');
    },
  },
  {
    name: 'analysis',
    expectedWarnings: /Failed to load resource|WebSocket connection/,
    async run(page, reportState) {
      await runDevAction(page, 'Subscribe');
      await saveTypedMistake(page, 'Solve 3x + 7 = 22');
      await openTab(page, 'Insights');
      await reportState('insights-no-topics', /No topics yet/);
      await pressButton(page, /^Knowledge graph/);
      await reportState('graph-empty', /build your graph/);
      await pressButton(page, 'Back');
      await openTab(page, 'Mistakes');
      await pressButton(page, /Solve 3x/);
      await reportState('offer', 'Analyze with AI');

      const firstRequest = interceptAnalysis(page);
      await pressButton(page, 'Analyze with AI');
      await completeSignIn(page, createUniqueEmail());
      await reportState('loading', 'Analyzing…');
      await (await firstRequest).fulfill({ status: 500 });
      await reportState('failed', 'Analysis failed');

      await page.context().setOffline(true);
      await pressButton(page, 'Retry');
      await reportState('offline', 'Connect to analyze');
      await page.context().setOffline(false);

      const secondRequest = interceptAnalysis(page);
      await pressButton(page, 'Retry');
      await (await secondRequest).fulfill({ status: 429, json: { code: 'daily_limit_reached' } });
      await reportState('daily-limit', 'Daily limit reached');
    },
  },
  {
    name: 'plus',
    // A request that follows sign-in can precede the upload of the store transaction, and is repeated.
    expectedWarnings: /status of 402/,
    async run(page, reportState) {
      await runDevAction(page, 'Subscribe');
      await runDevAction(page, 'Load sample notebook');
      await pressButton(page, 'Export');
      await selectChoice(page, 'Subject');
      await reportState('export', /^Export \d+ mistakes/);
      await runDevAction(page, 'Queries wait');
      await pressButton(page, /^Export \d+ mistakes/);
      await reportState('export-progress', 'Preparing your export');
      await pressButton(page, 'Cancel');
      await runDevAction(page, 'Queries succeed');
      await pressButton(page, 'Back');

      await openTab(page, 'Insights');
      await reportState('insights', 'Generate summary');
      await pressButton(page, 'Generate summary');
      await completeSignIn(page, createUniqueEmail());
      await reportState('insights-summary', /^Generated/);
      await page.getByRole('button', { name: /^Biology, / }).scrollIntoViewIfNeeded();
      await reportState('insights-charts', 'By subject');
      await pressButton(page, /^Biology, /);
      await reportState('filtered-mistakes', 'Practice these');
      await pressButton(page, 'Back');

      await pressButton(page, /^Knowledge graph/);
      await reportState('graph', page.getByLabel('Fit to screen'));
      await pressButton(page, /^factoring, /);
      await reportState('graph-topic', /by factoring/);
      await pressButton(page, 'Show as list');
      await reportState('graph-list', /weakest first/);
      await pressButton(page, 'Back');
      await runDevAction(page, 'Expire subscription');
      await page.getByRole('button', { name: 'Renew' }).scrollIntoViewIfNeeded();
      await reportState('insights-lapsed', 'Errata Plus has ended');
    },
  },
];
