import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './test/e2e/support/chromium';
import { previewUrl, webServers } from './test/e2e/support/servers';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    launchOptions: createLaunchOptions(),
  },
  webServer: webServers,
});
