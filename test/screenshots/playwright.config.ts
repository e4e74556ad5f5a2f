import { defineConfig } from '@playwright/test';
import { DEV_WEB_DIRECTORY } from '../../scripts/exportApp';
import browserConfig from '../browser/playwright.config';

export default defineConfig({
  ...browserConfig,
  timeout: 300_000,
  projects: [
    { name: 'dev-export', testDir: '../browser', testMatch: 'devExport.setup.ts' },
    {
      name: 'screenshots',
      dependencies: ['dev-export'],
      use: { webDirectory: DEV_WEB_DIRECTORY, deviceScaleFactor: 1.5 },
    },
  ],
});
