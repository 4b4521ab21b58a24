import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { createCameraOptions } from '../e2e/support/capture';
import { SCENARIOS } from '../scenarios';
import { runScenario, waitForStableScreen } from '../scenarios/scenario';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

// Each list ends with the default, in which the scenario continues.
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

async function saveScreenshots(page: Page, fileName: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableScreen(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${viewport.width}-${colorScheme}`, fileName),
        style: '[aria-label="Toggle dev panel"] { display: none }',
      });
    }
  }
}

test.use(createCameraOptions('marked-page.jpg'));

for (const scenario of SCENARIOS) {
  test(scenario.name, ({ page }) =>
    runScenario(page, scenario, (stateName) =>
      saveScreenshots(page, `${scenario.name}-${stateName}.png`),
    ),
  );
}
