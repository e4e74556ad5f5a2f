import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WEB_DIRECTORY } from '../../../scripts/exportApp';
import { finishWebExport } from '../../../scripts/finishWebExport';
import { expect, test } from '../fixtures';
import { recordShortRide, saveShortRide } from './geolocationRide';

// A copy, into which a test can deploy another version.
test.use({
  webDirectory: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(join(tmpdir(), `cycling-${browserName}-`));
      await cp(WEB_DIRECTORY, directory, { recursive: true });
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

async function signUp({ app, page }) {
  await page.goto('/');
  await app.signInThroughForm();
  await app.onboardThroughForm();
}

const waitForOfflineCache = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

test('the app is installable', async ({ playwright, launchOptions, baseURL }) => {
  // Chromium installs nothing from the private window of an ordinary context.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  const [page] = context.pages();
  const cdpSession = await context.newCDPSession(page);
  const listErrors = async () =>
    (await cdpSession.send('Page.getInstallabilityErrors')).installabilityErrors;
  await page.goto(`${baseURL}/health`);
  expect(await listErrors()).not.toEqual([]);
  await page.goto(baseURL);
  expect(await listErrors()).toEqual([]);
  await context.close();
});

test('after one visit the app launches, records and exports offline', async ({
  app,
  page,
  context,
}) => {
  await signUp({ app, page });
  await waitForOfflineCache(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await context.route(/127\.0\.0\.1/, (route) => route.abort());
  await page.goto('/history');
  await app.openTab('Today');
  await recordShortRide({ app, page, context });
  await expect(page.locator('.route-marker')).toBeVisible();
  await saveShortRide({ app, page });
  await expect(
    page
      .getByTestId(/^chart-Speed/)
      .locator('svg path')
      .first(),
  ).toBeAttached();
  await app.press('Export ride');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('GPX')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('<trkpt');
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).not.toContain(
    'error',
  );
});

test('a deployment leaves an open page on its version, and the next launch keeps its records', async ({
  app,
  page,
  context,
  webDirectory,
}) => {
  await signUp({ app, page });
  await waitForOfflineCache(page);
  try {
    const chunkNames = (await readdir(webDirectory, { recursive: true })).filter((name) =>
      /TileMap-.*\.js/.test(name),
    );
    expect(chunkNames).not.toEqual([]);
    for (const name of chunkNames) await rm(join(webDirectory, name));
    await writeFile(join(webDirectory, 'index.html'), '<meta name="next-version">', { flag: 'a' });
    await finishWebExport(webDirectory);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');

    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await recordShortRide({ app, page, context });
    await expect(page.locator('.route-marker')).toBeVisible();

    await expect(async () => {
      await page.goto('about:blank');
      await page.goto('/');
      expect(await page.locator('meta[name="next-version"]').count()).toBe(1);
    }).toPass();
    await expect(page.getByRole('button', { name: /^Continue/ })).toBeVisible();
  } finally {
    await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
  }
});

test.describe('before the offline cache is ready', () => {
  test.use({ serviceWorkers: 'block' });

  test('a failed chunk leaves Live Ride usable, and loads on a retry', async ({
    app,
    page,
    context,
  }) => {
    await page.route(/TileMap-.*\.js/, (route) => route.abort());
    await signUp({ app, page });
    await recordShortRide({ app, page, context });
    await expect(app.getText('could not be downloaded')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Hold to finish' })).toBeVisible();
    await app.checkScreen('live-ride-chunk-failure');
    await page.unrouteAll();
    await app.press('Try again');
    await expect(page.locator('.leaflet-container')).toBeVisible();
  });
});
