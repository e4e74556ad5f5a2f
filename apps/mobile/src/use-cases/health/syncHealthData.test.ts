import { SLEEP_STAGES } from '@cycling/core/recovery/healthSample';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@cycling/core/time/localDate';
import {
  ALL_DATES,
  connectAndSync,
  createSample,
  createSeries,
  createWorkout,
  NOON_MS,
  recordHrRide,
} from '@cycling/test/support/healthSamples';
import { createTestSession } from '@cycling/test/support/testSession';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { listWeightEntries, saveWeightEntry } from '../../storage/weight/weightRepository';
import { loadFuelDays, loadNutritionApps } from '../recovery/nutrition';
import { disconnectHealthStore, loadHealthConnection } from './healthConnection';
import { createHealthWeight } from './readSamples';

let session;
let source;

beforeEach(async () => {
  session = await createTestSession();
  source = session.services.healthSource;
});
afterEach(() => session.stop());

const createNights = (count) =>
  Array.from({ length: count }, (_, index) =>
    createSample(
      'sleep',
      SLEEP_STAGES.asleep,
      NOON_MS - 13 * MS_PER_HOUR - index * MS_PER_DAY,
      7 * MS_PER_HOUR,
    ),
  );

async function switchPhone() {
  await session.stop();
  session = await createTestSession({ openDatabase: session.services.openDatabase });
  source = session.services.healthSource;
}

const listMetrics = () => listDailyMetrics(session.store, ALL_DATES);

test('a first sync reports progress, and resumes after the phone locks halfway', async () => {
  source.addSamples(createNights(360));
  const fractions = [];
  const unsubscribe = session.healthSync.subscribe(({ progress }) => {
    if (progress !== null) fractions.push(progress);
    if (progress > 0.5) source.updateState({ isLocked: true });
  });
  await connectAndSync(session);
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
  await connectAndSync(session);
  const handleChange = vi.fn();
  session.onTablesChanged(handleChange);
  await session.healthSync.syncNow();
  expect(handleChange).not.toHaveBeenCalled();
});

test('a record that moves to another day leaves its earlier day', async () => {
  const meal = createSample('dietaryEnergy', 700, NOON_MS);
  source.addSamples([meal]);
  await connectAndSync(session);
  source.addSamples([
    { ...createSample('dietaryEnergy', 700, NOON_MS - 40 * MS_PER_DAY), id: meal.id },
  ]);
  await session.healthSync.syncNow();
  expect(await listMetrics()).toMatchObject([{ localDate: '2026-05-05', dietaryEnergyKcal: 700 }]);
});

test('reads that are allowed later bring the history', async () => {
  source.addSamples(createNights(10));
  source.updateState({ isReadDenied: true });
  await connectAndSync(session);
  expect(await loadHealthConnection(session)).toBe('empty');
  source.updateState({ isReadDenied: false });
  await session.healthSync.syncNow();
  expect(await listMetrics()).toHaveLength(10);
});

test('empty reads after an expired token, or on a new phone, erase nothing', async () => {
  source.addSamples(createNights(10));
  await connectAndSync(session);
  const expectedMetrics = await listMetrics();
  source.updateState({ isReadDenied: true });
  source.expireChangeTokens();
  await session.healthSync.syncNow();

  await switchPhone();
  expect(await loadHealthConnection(session)).toBe('disconnected');
  await connectAndSync(session);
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
  await connectAndSync(session);
  await switchPhone();
  source.addSamples([createSleep(11, 8)]);
  await connectAndSync(session);
  expect((await listMetrics()).map(({ sleepMin }) => sleepMin)).toEqual([420, 480]);
});

test('after an expired token, only the weights that the store provably lacks are removed', async () => {
  const [hidden, kept, deleted, copied] = [84, 83, 82, 81].map((weightKg) =>
    createSample('weight', weightKg, NOON_MS - (weightKg - 80) * 30 * MS_PER_DAY),
  );
  source.addSamples([hidden, kept, deleted, copied]);
  await connectAndSync(session);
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
  await connectAndSync(session);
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
  await connectAndSync(session);
  await disconnectHealthStore(session);
  source.addSamples([secondNight]);
  await session.healthSync.syncNow();
  expect(await listMetrics()).toHaveLength(1);
});

test('awakeHr omits a ride that is saved after its heart rate was synced', async () => {
  source.addSamples([
    ...createSeries('heartRate', 70, 12, 10 * MS_PER_MINUTE, NOON_MS - 3 * MS_PER_HOUR),
    ...createSeries('heartRate', 160, 120, 5000),
  ]);
  await connectAndSync(session);
  expect((await listMetrics())[0].awakeHr).toBeCloseTo((12 * 70 + 2 * 160) / 14);
  await recordHrRide(session);
  await session.healthSync.syncNow();
  expect((await listMetrics())[0].awakeHr).toBe(70);
});

test('intake takes one of two mirrored diaries, and stands beside the energy that is written back', async () => {
  source.addSamples(
    ['Cronometer', 'MyFitnessPal'].map((name) =>
      createSample('dietaryEnergy', 900, NOON_MS, 0, name),
    ),
  );
  await recordHrRide(session);
  await connectAndSync(session);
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
