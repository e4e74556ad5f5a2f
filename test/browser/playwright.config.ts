import { defineConfig } from '@playwright/test';
import { DEV_WEB_DIRECTORY, WEB_DIRECTORY } from '../../scripts/exportApp';
import { getChromiumOptions } from '../support/chromium';
import { TEST_TIME_ZONE } from '../support/testRider';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'dev-export', testMatch: 'devExport.setup.ts' },
    { name: 'production-export', testMatch: 'productionExport.setup.ts' },
    {
      name: 'dev',
      testMatch: '*.spec.ts',
      testIgnore: 'production/**',
      dependencies: ['dev-export'],
      use: { webDirectory: DEV_WEB_DIRECTORY },
    },
    {
      name: 'production',
      testMatch: 'production/*.spec.ts',
      dependencies: ['production-export'],
      use: { webDirectory: WEB_DIRECTORY },
    },
  ],
});
