// The app imports these on demand as one chunk: Expo loads whatever two chunks share before sign-in.
export { gzipInChunks } from './archive/gzipInChunks';
export { openBackupArchive, writeBackupArchive } from './backup/backupArchive';
export { encodeRideFile } from './rides/encodeRideFile';
export { listImportItems } from './rides/importItems';
export { readStrengthCsv } from './strength/readStrengthCsv';
export { writeStrengthCsv } from './strength/writeStrengthCsv';
export { decodeWeightTable, encodeWeightCsv } from './weight/weightCsv';
export { readWeightTable } from './weight/weightTable';
export { decodeWorkoutFile } from './workouts/decodeWorkoutFile';
