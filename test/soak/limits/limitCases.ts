import { gzipSync } from 'node:zlib';
import { createRideFileBytes, createZipBytes } from '../../support/rideFiles';

const START_MS = Date.UTC(2015, 0, 13);
const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes\n';

const formatTime = (offsetSec) => new Date(START_MS + offsetSec * 1000).toISOString();
const joinItems = (count, formatItem) =>
  Array.from({ length: count }, (_, index) => formatItem(index)).join('');
const createPadding = (byteCount) => Buffer.alloc(byteCount, ' ');

/** 199 bytes a point. The emoji makes the decoded string take two bytes a character. */
function createGpx(pointCount, intervalSec = 1) {
  const points = joinItems(pointCount, (index) =>
    `<trkpt lat="${(10 + index * 6e-5).toFixed(6)}" lon="8"><ele>${index % 90}</ele><time>${formatTime(index * intervalSec)}</time><extensions><power>${index % 400}</power><hr>140</hr><cad>90</cad></extensions></trkpt>`.padEnd(
      199,
    ),
  );
  return `<gpx><trk><name>A long ride 🚴</name><trkseg>${points}</trkseg></trk></gpx>`;
}

function createTcx(pointCount) {
  const points = joinItems(
    pointCount,
    (index) =>
      `<Trackpoint><Time>${formatTime(index)}</Time><DistanceMeters>${index * 8}</DistanceMeters></Trackpoint>`,
  );
  return `<TrainingCenterDatabase><Activities><Activity Sport="Biking"><Lap><Track>${points}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

/** 10 GB in members of 10 MB, so the trailer declares a size within the limit. */
const createGzipBomb = () => Buffer.concat(Array(1000).fill(gzipSync(createPadding(1e7))));

async function createUndeclaredZipBomb() {
  const bytes = await createZipBytes({ 'ride.gpx': createPadding(100_000_001) });
  bytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

const createArchive = (entryCount) =>
  createZipBytes({
    ...Object.fromEntries(
      Array.from({ length: entryCount - 1 }, (_, index) => [`${index}.jpg`, 'x']),
    ),
    'ride.fit': createRideFileBytes('fit', 0),
  });

const createZwo = (steps) => `<workout_file><workout>${steps}</workout></workout_file>`;
const createSteadyZwo = (stepCount) =>
  createZwo(
    joinItems(stepCount, (index) => `<SteadyState Duration="10" Power="${0.5 + index / 4000}"/>`),
  );

function createMrc(stepCount) {
  const points = joinItems(
    stepCount,
    (index) => `${index / 2} ${50 + (index % 47)}\n${(index + 1) / 2} ${50 + (index % 47)}\n`,
  );
  return `[COURSE HEADER]\nMINUTES PERCENT\n[END COURSE HEADER]\n[COURSE DATA]\n${points}[END COURSE DATA]`;
}

/** 50 sets a workout. */
const createStrongCsv = (rowCount, note = '') =>
  STRONG_HEADER +
  joinItems(
    rowCount,
    (index) =>
      `${formatTime(Math.floor(index / 50) * 21_600)},Legs,45m,Squat ${index % 5},1,100,5,0,0,${note}\n`,
  );

const createWeightCsv = (rowCount) =>
  `Date,Weight (kg)\n${joinItems(rowCount, (index) => `${formatTime(index * 3600)},${70 + (index % 29)}\n`)}`;

const createManifest = (rowCount) =>
  JSON.stringify({
    formatVersion: 1,
    schemaVersion: 1,
    createdAtMs: 0,
    pages: [{ tableName: 'ride', rowCount }],
  });
/** 3 bytes an element. */
const createJsonArray = (elementCount) => `[${'{},'.repeat(elementCount - 1)}{}]`;
const createBackup = (rowCount) =>
  createZipBytes({
    'cycling-backup.json': createManifest(rowCount),
    'ride/00000.json': createJsonArray(rowCount),
  });

/** The importer, the file's name and content, and the expected record count or refusal. */
export const LIMIT_CASES = [
  ['rides', 'oversized.gpx', () => createPadding(100_000_001), /limit of 100 MB/],
  ['rides', 'bomb.gpx.gz', createGzipBomb, /limit of 100 MB/],
  [
    'rides',
    'declared-bomb.zip',
    () => createZipBytes({ 'ride.gpx': createPadding(100_000_001) }),
    /limit of 100 MB/,
  ],
  ['rides', 'undeclared-bomb.zip', createUndeclaredZipBomb, /damaged/],
  [
    'rides',
    'nested-bomb.zip',
    () => createZipBytes({ 'ride.gpx.gz': createGzipBomb() }),
    /limit of 100 MB/,
  ],
  ['rides', '20001-entries.zip', () => createArchive(20_001), /20,000/],
  ['rides', '20000-entries.zip', () => createArchive(20_000), 1],
  ['rides', '500001-samples.gpx', () => createGpx(500_001), /500,000/],
  ['rides', '500000-samples.gpx', () => createGpx(500_000), 1],
  ['rides', '1500000-held-samples.gpx', () => createGpx(50_000, 30), /500,000/],
  ['rides', '500001-samples.tcx', () => createTcx(500_001), /500,000/],
  ['rides', '500000-samples.tcx.gz', () => gzipSync(createTcx(500_000)), 1],
  [
    'rides',
    '500001-samples.fit',
    () =>
      Buffer.concat([createRideFileBytes('fit', -30, 499_999), createRideFileBytes('fit', 0, 2)]),
    /500,000/,
  ],
  ['rides', '500000-samples.fit', () => createRideFileBytes('fit', -30, 500_000), 1],
  ['workouts', '2001-steps.zwo', () => createSteadyZwo(2001), /2,000/],
  ['workouts', '2000-steps.zwo', () => createSteadyZwo(2000), 1],
  [
    'workouts',
    'repeat-bomb.zwo',
    () =>
      createZwo(
        '<IntervalsT Repeat="1000000000" OnDuration="1" OffDuration="1" OnPower="1" OffPower="0.5"/>',
      ),
    /2,000/,
  ],
  ['workouts', '2001-steps.mrc', () => createMrc(2001), /2,000/],
  ['workouts', '2000-steps.mrc', () => createMrc(2000), 1],
  ['strength', '200001-sets.csv', () => createStrongCsv(200_001), /too large/],
  ['strength', '199999-sets.csv', () => createStrongCsv(199_999, `🏋${',xx'.repeat(15)}`), 4000],
  [
    'strength',
    '99-megabytes.csv',
    () => createStrongCsv(199_999, `🏋${'x'.repeat(435)}`),
    /too large/,
  ],
  ['strength', 'quotes.csv', () => createStrongCsv(1, ` "${'""'.repeat(4.9e6)}"`), 1],
  ['weight', '50001-weights.csv', () => createWeightCsv(50_001), /50,000/],
  ['weight', '50000-weights.csv', () => createWeightCsv(50_000), 50_000],
  [
    'backup',
    'manifest-bomb.zip',
    () => createZipBytes({ 'cycling-backup.json': createJsonArray(33e6) }),
    /damaged/,
  ],
  ['backup', 'page-bomb.zip', () => createBackup(33e6), /damaged/],
  ['backup', 'largest-page.zip', () => createBackup(3.3e6), /damaged/],
];
