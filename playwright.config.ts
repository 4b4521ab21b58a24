import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './test/e2e/support/chromium';

const PREVIEW_PORT = 8091;
/** Set to the address of `npm run dev` to test against it instead of a fresh export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    launchOptions: createLaunchOptions(),
  },
  webServer: runningPreviewUrl
    ? []
    : [
        {
          command: `npm run preview --workspace dev -- --port ${PREVIEW_PORT}`,
          port: PREVIEW_PORT,
          timeout: 600_000,
        },
      ],
});
