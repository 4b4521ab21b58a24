import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { webServers } from '../e2e/support/servers';

const rootDirectory = path.join(__dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  timeout: 600_000,
  fullyParallel: true,
  webServer: webServers.map((server) => ({ ...server, cwd: rootDirectory })),
});
