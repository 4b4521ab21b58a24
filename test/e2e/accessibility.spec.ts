import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { SCENARIOS } from '../scenarios';
import { runScenario } from '../scenarios/scenario';
import { createCameraOptions } from './support/capture';

async function listSeriousViolations(page: Page) {
  // The default mode opens a second page for each analysis, which only frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.describe.configure({ mode: 'parallel' });
test.use(createCameraOptions('marked-page.jpg'));

for (const scenario of SCENARIOS) {
  test(`the ${scenario.name} screens have no serious or critical axe violation`, ({ page }) =>
    runScenario(page, scenario, async (stateName) => {
      expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
    }));
}
