import {
  createHealthSample,
  SLEEP_STAGES,
  WORKOUT_ACTIVITIES,
} from '@cycling/core/recovery/healthSample';
import { createRideStreams } from '@cycling/core/rides/samples';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@cycling/core/time/localDate';
import { createTestSession } from '@cycling/test/support/testSession';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { listRides } from '../../storage/rides/rideRepository';
import { listWeightEntries, saveWeightEntry } from '../../storage/weight/weightRepository';
import { loadFuelDays, loadNutritionApps } from '../recovery/nutrition';
import { deleteRide } from '../rides/editRide';
import { saveRide } from '../rides/saveRide';
import {
  connectHealthStore,
  disconnectHealthStore,
  loadHealthConnection,
} from './healthConnection';
import { createHealthWeight } from './readSamples';

const RANGE = { fromDate: '2025-01-01', toDate: '2028-01-01' };
const NOON_MS = Date.parse('2026-06-14T12:00+02:00');

let session;
let source;

beforeEach(async () => {
  session = await createTestSession();
  source = session.services.healthSource;
});
afterEach(() => session.stop());

function createSample(type, value, startAtMs, durationMs = 0, sourceName = 'Watch') {
  const id = `${type} ${startAtMs} ${sourceName}`;
  return createHealthSample(type, {
    id,
    value,
    startAtMs,
    endAtMs: startAtMs + durationMs,
    source: sourceName,
    utcOffsetMin: 120,
  });
}

const createSeries = (type, value, count, stepMs, startAtMs = NOON_MS) =>
  Array.from({ length: count }, (_, index) =>
    createSample(type, value, startAtMs + index * stepMs),
  );

const createNights = (count) =>
  Array.from({ length: count }, (_, index) =>
    createSample(
      'sleep',
      SLEEP_STAGES.asleep,
      NOON_MS - 13 * MS_PER_HOUR - index * MS_PER_DAY,
      7 * MS_PER_HOUR,
    ),
  );

const createWorkout = () =>
  createSample('workout', WORKOUT_ACTIVITIES.outdoorRide, NOON_MS, 10 * MS_PER_MINUTE);

async function connectAndSync(target = session) {
  await connectHealthStore(target);
  await target.healthSync.syncNow();
}

async function switchPhone() {
  await session.stop();
  session = await createTestSession({ openDatabase: session.services.openDatabase });
  source = session.services.healthSource;
}

function recordHrRide() {
  const streams = createRideStreams(
    Array.from({ length: 600 }, (_, index) => ({ atMs: NOON_MS + 1000 * index, hr: 169 })),
  );
  return saveRide(session, { source: 'recorded', type: 'outdoor', streams });
}

const listMetrics = () => listDailyMetrics(session.store, RANGE);

test('a first sync reports progress, and resumes after the phone locks halfway', async () => {
  source.addSamples(createNights(360));
  const fractions = [];
  const unsubscribe = session.healthSync.subscribe(({ progress }) => {
    if (progress !== null) fractions.push(progress);
    if (progress > 0.5) source.updateState({ isLocked: true });
  });
  await connectAndSync();
  unsubscribe();
  expect(session.healthSync.getSnapshot().status).toBe('locked');
  expect(fractions.length).toBeGreaterThan(10);
  const partialMetrics = await listMetrics();
  expect(partialMetrics.at(-1).localDate).toBe('2026-06-14');
  expect(partialMetrics.length).toBeLessThan(250);

  source.updateState({ isLocked: false });
  await session.healthSync.syncNow();
  expect((await listMetrics()).map(({ sleepMin }) => sleepMin)).toEqual(Array(360).fill(420));
});

test('a repeat sync with nothing new writes nothing', async () => {
  source.addSamples([...createNights(3), createWorkout()]);
  await connectAndSync();
  const handleChange = vi.fn();
  session.onTablesChanged(handleChange);
  await session.healthSync.syncNow();
  expect(handleChange).not.toHaveBeenCalled();
});

test('a record that moves to another day leaves its earlier day', async () => {
  const meal = createSample('dietaryEnergy', 700, NOON_MS);
  source.addSamples([meal]);
  await connectAndSync();
  source.addSamples([
    { ...createSample('dietaryEnergy', 700, NOON_MS - 40 * MS_PER_DAY), id: meal.id },
  ]);
  await session.healthSync.syncNow();
  expect(await listMetrics()).toMatchObject([{ localDate: '2026-05-05', dietaryEnergyKcal: 700 }]);
});

test('reads that are allowed later bring the history', async () => {
  source.addSamples(createNights(10));
  source.updateState({ isReadDenied: true });
  await connectAndSync();
  expect(await loadHealthConnection(session)).toBe('empty');
  source.updateState({ isReadDenied: false });
  await session.healthSync.syncNow();
  expect(await listMetrics()).toHaveLength(10);
});

test('empty reads after an expired token, or on a new phone, erase nothing', async () => {
  source.addSamples(createNights(10));
  await connectAndSync();
  const expectedMetrics = await listMetrics();
  source.updateState({ isReadDenied: true });
  source.expireChangeTokens();
  await session.healthSync.syncNow();

  await switchPhone();
  expect(await loadHealthConnection(session)).toBe('disconnected');
  await connectAndSync();
  expect(await listMetrics()).toEqual(expectedMetrics);
});

test("a new phone's first night leaves the night that ended on the same UTC day", async () => {
  const createSleep = (startHour, hourCount) =>
    createSample(
      'sleep',
      SLEEP_STAGES.asleep,
      NOON_MS + startHour * MS_PER_HOUR,
      hourCount * MS_PER_HOUR,
    );
  source.addSamples([createSleep(-13, 4), createSleep(-9, 3)]);
  await connectAndSync();
  await switchPhone();
  source.addSamples([createSleep(11, 8)]);
  await connectAndSync();
  expect((await listMetrics()).map(({ sleepMin }) => sleepMin)).toEqual([420, 480]);
});

test('after an expired token, only the weights that the store provably lacks are removed', async () => {
  const [hidden, kept, deleted, copied] = [84, 83, 82, 81].map((weightKg) =>
    createSample('weight', weightKg, NOON_MS - (weightKg - 80) * 30 * MS_PER_DAY),
  );
  source.addSamples([hidden, kept, deleted, copied]);
  await connectAndSync();
  for (const { id } of [hidden, deleted, copied]) source.deleteRecord('weight', id);
  source.addSamples([{ ...copied, id: 'copy' }]);
  const restoredEntry = createHealthWeight(createSample('weight', 80, NOON_MS));
  await saveWeightEntry(session.store, { ...restoredEntry, source: 'health' });
  source.expireChangeTokens();
  await session.healthSync.syncNow();
  const entries = await listWeightEntries(session.store);
  expect(entries.map(({ weightKg }) => weightKg)).toEqual([75, 80, 81, 83, 84]);
});

test('daily metrics outlive the samples that leave the synced year', async () => {
  source.addSamples(createNights(30));
  await connectAndSync();
  const expectedMetrics = await listMetrics();
  for (const dayCount of [345, 7, 30]) {
    session.services.clock.jump(dayCount * MS_PER_DAY);
    source.expireChangeTokens();
    await session.healthSync.syncNow();
    expect(await listMetrics()).toEqual(expectedMetrics);
  }
  expect(await loadHealthConnection(session)).toBe('empty');
});

test('nothing is read before the rider connects or after a disconnect', async () => {
  const [firstNight, secondNight] = createNights(2);
  await source.requestPermission();
  source.addSamples([firstNight]);
  await session.healthSync.syncNow();
  expect(await listMetrics()).toEqual([]);
  await connectAndSync();
  await disconnectHealthStore(session);
  source.addSamples([secondNight]);
  await session.healthSync.syncNow();
  expect(await listMetrics()).toHaveLength(1);
});

test.each(['before', 'after'])(
  'power that arrives %s the ride is saved gives it power zones',
  async (order) => {
    await connectAndSync();
    const steps = [() => source.addSamples(createSeries('power', 200, 600, 1000)), recordHrRide];
    for (const runStep of order === 'before' ? steps : steps.reverse()) {
      await runStep();
      await session.healthSync.syncNow();
    }
    const rides = await listRides(session.store, RANGE);
    expect(rides).toMatchObject([{ avgHr: 169, avgPowerW: 200 }]);
    expect(JSON.parse(rides[0].powerZoneSecondsJson)[3]).toBe(600);
  },
);

test('a workout gains heart rate that arrives later, and is not re-created once deleted', async () => {
  source.addSamples([createWorkout()]);
  await connectAndSync();
  source.addSamples(createSeries('heartRate', 150, 120, 5000));
  await session.healthSync.syncNow();
  const rides = await listRides(session.store, RANGE);
  expect(rides).toMatchObject([{ source: 'health', avgHr: 150 }]);
  await deleteRide(session, rides[0].id);
  source.expireChangeTokens();
  await session.healthSync.syncNow();
  expect(await listRides(session.store, RANGE)).toEqual([]);
});

test.each([
  ['a recorded ride', recordHrRide, 169],
  ['a workout', () => source.addSamples([createWorkout()]), 140],
])('%s gains the samples that arrive in later batches', async (_, addRide, expectedHr) => {
  await connectAndSync();
  await addRide();
  for (const batchIndex of [0, 1, 2]) {
    const startAtMs = NOON_MS + batchIndex * 200_000;
    source.addSamples([
      ...createSeries('power', 100 * (batchIndex + 1), 200, 1000, startAtMs),
      ...createSeries('heartRate', 130 + 10 * batchIndex, 200, 1000, startAtMs),
    ]);
    await session.healthSync.syncNow();
  }
  const rides = await listRides(session.store, RANGE);
  expect(rides).toMatchObject([{ avgPowerW: 200, workKj: 120, avgHr: expectedHr }]);

  for (const { id } of createSeries('power', 0, 200, 1000)) source.deleteRecord('power', id);
  source.expireChangeTokens();
  await session.healthSync.syncNow();
  expect(await listRides(session.store, RANGE)).toEqual(rides);
});

test.each([5, 60, 120])('600 s at LTHR have one load when sampled every %i s', async (stepSec) => {
  source.addSamples([
    createWorkout(),
    ...createSeries('heartRate', 169, 600 / stepSec, stepSec * 1000),
  ]);
  await connectAndSync();
  expect((await listRides(session.store, RANGE))[0].load).toBeCloseTo(100 / 6);
});

test("a ride that the rider's watch also saved counts once and is not written", async () => {
  source.addSamples([createWorkout()]);
  await recordHrRide();
  await connectAndSync();
  expect(await listRides(session.store, RANGE)).toHaveLength(1);
  expect(source.writtenRides.getSnapshot()).toEqual([]);
});

test('a ride with a pause of days is written with its moving time, beside a workout in that pause', async () => {
  source.addSamples([createWorkout()]);
  const startAtMs = NOON_MS - 5 * MS_PER_DAY;
  const streams = createRideStreams(
    Array.from({ length: 600 }, (_, index) => ({
      atMs: (index < 300 ? startAtMs : NOON_MS + MS_PER_HOUR) + 1000 * index,
      hr: 169,
    })),
  );
  await saveRide(session, { source: 'recorded', type: 'outdoor', streams });
  await connectAndSync();
  expect(source.writtenRides.getSnapshot()).toMatchObject([
    { startAtMs, endAtMs: startAtMs + 600_000 },
  ]);
});

test('awakeHr omits a ride that is saved after its heart rate was synced', async () => {
  source.addSamples([
    ...createSeries('heartRate', 70, 12, 10 * MS_PER_MINUTE, NOON_MS - 3 * MS_PER_HOUR),
    ...createSeries('heartRate', 160, 120, 5000),
  ]);
  await connectAndSync();
  expect((await listMetrics())[0].awakeHr).toBeCloseTo((12 * 70 + 2 * 160) / 14);
  await recordHrRide();
  await session.healthSync.syncNow();
  expect((await listMetrics())[0].awakeHr).toBe(70);
});

test('intake takes one of two mirrored diaries, and stands beside the energy that is written back', async () => {
  source.addSamples(
    ['Cronometer', 'MyFitnessPal'].map((name) =>
      createSample('dietaryEnergy', 900, NOON_MS, 0, name),
    ),
  );
  await recordHrRide();
  await connectAndSync();
  // 600 s at LTHR has the load of 600 s at the FTP of 200 W.
  const expectedKcal = expect.closeTo(120);
  expect((await loadFuelDays(session, 2))[0]).toMatchObject({
    dietaryEnergyKcal: 900,
    rideEnergyKcal: expectedKcal,
  });
  expect(source.writtenRides.getSnapshot()).toMatchObject([{ energyKcal: expectedKcal }]);
  expect(await loadNutritionApps(session)).toEqual([
    { name: 'Cronometer', lastDate: '2026-06-14' },
    { name: 'MyFitnessPal', lastDate: '2026-06-14' },
  ]);
});
