import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { getRider } from '@cycling/mobile/src/storage/account/profileRepository';
import { listMedications } from '@cycling/mobile/src/storage/medication/medicationRepository';
import { listTemplates } from '@cycling/mobile/src/storage/strength/templateRepository';
import {
  listStrengthWorkouts,
  listWorkoutRows,
} from '@cycling/mobile/src/storage/strength/workoutRepository';
import { listWorkouts } from '@cycling/mobile/src/storage/workouts/workoutRepository';
import { loadCheckIns } from '@cycling/mobile/src/use-cases/medication/checkIns';
import { loadNight } from '@cycling/mobile/src/use-cases/recovery/sleep';
import { getStoredRide } from '@cycling/mobile/src/use-cases/rides/storedRide';
import { loadWeightEntries } from '@cycling/mobile/src/use-cases/weight/weightEntries';
import { loadRideWorkout } from '@cycling/mobile/src/use-cases/workouts/rideWorkout';
import { createSqliteConnection } from '../support/sqliteConnection';

export const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');
const MAX_RECORD_COUNT = 100;

export function getFixturePaths(versionName) {
  const directory = join(FIXTURE_DIRECTORY, versionName);
  return {
    directory,
    database: join(directory, 'cycling.db.gz'),
    backup: join(directory, 'backup.zip'),
    records: join(directory, 'records.json.gz'),
  };
}

export function openFixtureDatabase(versionName) {
  return createSqliteConnection(gunzipSync(readFileSync(getFixturePaths(versionName).database)));
}

async function loadRideRecord(session, ride) {
  const { startAtMs, offsetsSec, channels, lapStartIndexes } = (
    await getStoredRide(session.store, ride.id)
  ).streams;
  const digests = Object.entries({ offsetsSec, ...channels }).map(([name, values]) => [
    name,
    createHash('sha256').update(values.join()).digest('hex'),
  ]);
  const workout = await loadRideWorkout(session, ride.id);
  return { ...ride, startAtMs, lapStartIndexes, digests: Object.fromEntries(digests), workout };
}

/** The rider's records as the app decodes them, in JSON values. */
export async function loadRecords(session) {
  const { store } = session;
  const rides = await store.db
    .selectFrom('ride')
    .select(['id', 'title', 'type'])
    .orderBy('atMs')
    .execute();
  const records = {
    rider: await getRider(store),
    rides: await Promise.all(rides.map((ride) => loadRideRecord(session, ride))),
    workouts: await listWorkouts(store, '', MAX_RECORD_COUNT),
    nights: [await loadNight(session, '2026-06-01'), await loadNight(session, '2026-06-14')],
    strengthWorkouts: await listStrengthWorkouts(
      store,
      (await listWorkoutRows(store)).map(({ id }) => id),
    ),
    templates: await listTemplates(store),
    weights: await loadWeightEntries(session, MAX_RECORD_COUNT),
    medications: await listMedications(store),
    doses: await store.db.selectFrom('dose').selectAll().orderBy('atMs').execute(),
    checkIns: await loadCheckIns(session, MAX_RECORD_COUNT),
  };
  return JSON.parse(
    JSON.stringify(records, (key, value) => (key === 'userId' ? undefined : value)),
  );
}
