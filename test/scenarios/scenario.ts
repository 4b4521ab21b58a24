import { expect, type Locator, type Page } from '@playwright/test';

import { getVisibleText, openApp } from '../e2e/support/app';

/** Waits until `marker`, a text or a locator, is visible, then reports the screen as `stateName`. */
type ReportState = (stateName: string, marker: string | RegExp | Locator) => Promise<void>;

/** A path through the app, from a fresh install, that reports each state on the way. */
export type Scenario = {
  name: string;
  /** Matches the console messages of the failures that the scenario causes on purpose. */
  expectedWarnings?: RegExp;
  run(page: Page, reportState: ReportState): Promise<void>;
};

/** Caused by software rendering and by the emulated Reduce Motion setting. */
const ENVIRONMENT_WARNINGS = /GPU stall due to ReadPixels|Reduced motion setting is enabled/;

const STABLE_FRAME_COUNT = 3;

/** Calls `onState` in each state, and fails on any unexpected console warning or error. */
export async function runScenario(
  page: Page,
  { run, expectedWarnings }: Scenario,
  onState: (stateName: string) => Promise<void>,
) {
  const warnings: string[] = [];
  page.on('pageerror', (error) => warnings.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
  });
  // Against `npm run dev`, Fast Refresh would otherwise reload the page after an edit.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);

  await run(page, async (stateName, marker) => {
    const isText = typeof marker === 'string' || marker instanceof RegExp;
    await expect((isText ? getVisibleText(page, marker) : marker).first()).toBeVisible();
    await waitForStableScreen(page);
    await onState(stateName);
  });

  expect(
    warnings.filter((text) => !ENVIRONMENT_WARNINGS.test(text) && !expectedWarnings?.test(text)),
  ).toEqual([]);
}

/** Resolves once the document has stopped changing. */
export function waitForStableScreen(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      // The browser is idle only when React has no render pending.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 300 }));
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
