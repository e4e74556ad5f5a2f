import { readFile } from 'node:fs/promises';
import { createRideFileBytes, createStravaEntries, createZipBytes } from '../support/rideFiles';
import { chooseFiles } from './chooseFiles';
import { expect, test } from './fixtures';

/** One query per ride, unlike the pages that a backup reads. */
function readStoredStreams(page) {
  return page.evaluate(async () => {
    const { db } = (await simulator.runtime.getSession()).store;
    const query = db.selectFrom('rideStreams').select('data').orderBy('rideId').limit(1);
    const rows = await Promise.all(
      [0, 1, 2].map((offset) => query.offset(offset).executeTakeFirstOrThrow()),
    );
    return rows.map(({ data }) => data.join());
  });
}

async function openImportScreen(app) {
  await app.start();
  await app.press('Settings');
  await app.press(/^Import rides/);
}

test('imports a Strava archive with loose files and reports what it skipped', async ({
  app,
  page,
}) => {
  await openImportScreen(app);
  await app.checkScreen('import-empty');
  const runBytes = createRideFileBytes('tcx', 5).toString().replace('Biking', 'Running');
  await chooseFiles({ app, page }, 'Choose files', {
    'export.zip': await createZipBytes(createStravaEntries()),
    'duplicate.tcx': createRideFileBytes('tcx', 1),
    [`${'a-very-long-file-name'.repeat(8)}.fit`]: 'garbled',
    ...Object.fromEntries([1, 2, 3, 4].map((number) => [`run-${number}.tcx`, runBytes])),
  });
  await expect(app.getText('3 rides added to your history.')).toBeVisible();
  await expect(app.getStat('Already here')).toContainText('1');
  await expect(app.getText('Its file, “#error#”, is not in the archive.')).toBeVisible();
  await expect(app.getText('This is not a ride: its sport is running.')).toBeVisible();
  await app.checkScreen('import-report');
  await app.press('Show 1 more');
  await expect(app.getText('run-4.tcx')).toBeVisible();

  await app.press('Show history');
  await expect(app.getText('Col <b>du</b> "Galibier", 🚴')).toBeVisible();
});

test('shows progress, cancels, and continues in a second import', async ({ app, page }) => {
  await openImportScreen(app);
  // Holds the content of the second file until the test releases it.
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const release = new Promise((resolve) => (globalThis.releaseFileRead = resolve));
    let readCount = 0;
    Blob.prototype.arrayBuffer = async function readBlob() {
      if (this.size > 100 && ++readCount === 2) await release;
      return arrayBuffer.call(this);
    };
  });
  const files = Object.fromEntries(
    [1, 2, 3, 4, 5].map((dayIndex) => [`${dayIndex}.fit`, createRideFileBytes('fit', dayIndex)]),
  );
  await chooseFiles({ app, page }, 'Choose files', files);
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).toHaveAttribute(
    'aria-valuenow',
    '20',
  );
  await app.checkScreen('import-progress');
  await app.press('Cancel import');
  await page.evaluate(() => globalThis.releaseFileRead());
  await expect(app.getText('It stopped after 2 of 5 files.')).toBeVisible();

  await chooseFiles({ app, page }, 'Choose files', files);
  await expect(app.getText('3 rides added to your history.')).toBeVisible();
});

test('backs up, deletes all data, and restores from onboarding', async ({ app, page }) => {
  await openImportScreen(app);
  await chooseFiles({ app, page }, 'Choose files', {
    'export.zip': await createZipBytes(createStravaEntries()),
  });
  await expect(app.getText('Import finished')).toBeVisible();
  const expectedStreams = await readStoredStreams(page);
  await app.press('Back');
  await expect(app.getText('Your records live only on this device.')).toBeVisible();
  await app.press(/No backup yet/);
  await app.checkScreen('backup');
  await app.press('Back up now');
  await app.checkScreen('backup-sheet');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Save backup')]);
  expect(download.suggestedFilename()).toBe('cycling-backup-2026-06-15.zip');
  const bytes = await readFile(await download.path());
  await app.press('Back');
  await expect(app.getText('Last backup: Today')).toBeVisible();

  await app.press('Delete all data');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).click();
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  await chooseFiles({ app, page }, /^Restore a backup/, { 'backup.zip': bytes.subarray(0, -30) });
  await expect(app.getText('This backup is damaged or incomplete')).toBeVisible();
  await app.checkScreen('restore-refused');
  await app.press('OK');
  await chooseFiles({ app, page }, /^Restore a backup/, { 'backup.zip': bytes });
  await expect(app.getStat('Rides')).toContainText('3');
  await app.checkScreen('restore-sheet');
  await app.press('Restore');
  await expect(app.getText(/^Restored 3 rides/)).toBeVisible();
  await app.openTab('History');
  await expect(app.getText('Sweet spot')).toBeVisible();
  expect(await readStoredStreams(page)).toEqual(expectedStreams);
});
