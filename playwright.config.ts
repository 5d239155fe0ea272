import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const serverOptions = {
  env: { API_PORT, PREVIEW_PORT },
  reuseExistingServer: !process.env.CI,
  timeout: 600_000,
  // The dev server drops its temporary database on SIGINT.
  gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  // The tests share one server, whose jobs act on all of its data.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    colorScheme: 'dark',
    // A page that was launched offline needs this permission to reach the API on loopback.
    permissions: ['local-network-access'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm run -s dev:server -- --temporary-database',
      url: `${API_URL}/readyz`,
    },
    // Waiting for the bundle keeps Metro's first build out of the first test's timeout.
    {
      ...serverOptions,
      command: 'npm run -s dev:preview',
      url: `${PREVIEW_URL}/dev/index.preview.bundle?platform=web`,
    },
  ],
});
