import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';
import { UserFacingError } from '@cycling/core/errors';
import { createBlobFile } from '@cycling/formats/inputFile';
import { pickBackup, restoreBackup } from '@cycling/mobile/src/use-cases/backup/restoreBackup';
import { importRides } from '@cycling/mobile/src/use-cases/import/importRides';
import {
  importStrengthWorkouts,
  pickStrengthFile,
  previewStrengthImport,
} from '@cycling/mobile/src/use-cases/strength/csvTransfer';
import { importWeights, pickWeightFile } from '@cycling/mobile/src/use-cases/weight/weightFiles';
import { importWorkouts } from '@cycling/mobile/src/use-cases/workouts/library';
import { createTestSession } from '../../support/testSession';

/** Each resolves to the count of stored records, or to the cause of a skipped file. */
const IMPORTERS = {
  async rides(session, file) {
    const { rideCounts, skippedItems } = await importRides(session, [file]);
    return skippedItems[0]?.cause ?? rideCounts.created;
  },
  async workouts(session, file) {
    const { importedCount, skippedFiles } = await importWorkouts(session, [file]);
    return skippedFiles[0]?.cause ?? importedCount;
  },
  async strength(session) {
    const { csvText } = await pickStrengthFile(session);
    const { newWorkouts } = await previewStrengthImport(session, csvText, { weightUnit: 'kg' });
    return importStrengthWorkouts(session, newWorkouts);
  },
  weight: async (session) =>
    importWeights(session, (await pickWeightFile(session)).decodeRows({}).readings),
  backup: async (session) => (await restoreBackup(session, await pickBackup(session))).rideCount,
};

/** The entry of the child process. Any error but a `UserFacingError` ends it with exit code 1. */
async function importFile(importerName, filePath) {
  const session = await createTestSession();
  const file = createBlobFile(basename(filePath), await openAsBlob(filePath));
  session.services.filePicker.selectedFiles.push(file);
  session.services.clock.setSpeed(1);
  const startUsage = process.cpuUsage();
  const outcome = await IMPORTERS[importerName](session, file).catch((error) => {
    if (error instanceof UserFacingError) return error.userMessage;
    throw error;
  });
  const cpuSec = process.cpuUsage(startUsage).user / 1e6;
  process.stdout.write(JSON.stringify({ outcome, cpuSec }), () => process.exit());
}

importFile(...process.argv.slice(2));
