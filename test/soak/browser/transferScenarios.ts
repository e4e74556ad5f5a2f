import assert from 'node:assert/strict';
import { createRideFileBytes, createZipBytes } from '../../support/rideFiles';
import { onboardRider, pressButton } from './rider';
import { listRowDigests } from './storedRows';

const IMPORTED_RIDE_COUNT = 6;

async function chooseArchive(page, buffer, openPicker) {
  await Promise.all([
    page
      .waitForEvent('filechooser')
      .then((chooser) =>
        chooser.setFiles({ name: 'archive.zip', mimeType: 'application/zip', buffer }),
      ),
    openPicker(),
  ]);
}

export async function createImportScenario() {
  const archiveBytes = await createZipBytes(
    Object.fromEntries(
      Array.from({ length: IMPORTED_RIDE_COUNT }, (_, dayIndex) => [
        `${dayIndex}.fit`,
        createRideFileBytes('fit', dayIndex, 3600),
      ]),
    ),
  );
  const importArchive = (page) =>
    chooseArchive(page, archiveBytes, () =>
      page.evaluate(async () =>
        (await simulator.runtime.getSession()).rideImporter.pickAndImportFiles(),
      ),
    );
  return {
    name: 'import',
    prepare: onboardRider,
    run: importArchive,
    async verify(page, { kill, completeRows }) {
      const isRideRow = ({ rideAtMs }) => rideAtMs !== null;
      const rows = (await listRowDigests(page)).filter(isRideRow);
      const rideStarts = new Set(rows.map(({ rideAtMs }) => rideAtMs));
      assert.deepEqual(
        rows,
        completeRows.filter(({ rideAtMs }) => rideStarts.has(rideAtMs)),
      );
      if (!kill.isComplete) await importArchive(page);
      assert.deepEqual(
        (await listRowDigests(page)).filter(isRideRow),
        completeRows.filter(isRideRow),
      );
      assert.equal(
        completeRows.filter(({ tableName }) => tableName === 'ride').length,
        IMPORTED_RIDE_COUNT,
      );
      return `${rideStarts.size} of ${IMPORTED_RIDE_COUNT} rides`;
    },
  };
}

export function createRestoreScenario(backupBytes) {
  return {
    name: 'restore',
    prepare: (page) =>
      chooseArchive(page, backupBytes, () => pressButton(page, /^Restore a backup/)),
    async run(page) {
      await pressButton(page, 'Restore');
      await page.getByText(/^Restored [1-9]\d* rides/).waitFor();
    },
    async verify(page, { kill, completeRows }) {
      const rows = await listRowDigests(page);
      const isRestored = kill.isComplete || rows.length > 0;
      assert.deepEqual(rows, isRestored ? completeRows : []);
      return `${rows.length} of ${completeRows.length} rows`;
    },
  };
}
