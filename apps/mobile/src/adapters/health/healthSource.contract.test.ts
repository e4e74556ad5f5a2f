import { createRideStreams } from '@cycling/core/rides/samples';
import { healthConnectStore } from '@cycling/test/fakes/healthConnectLibrary';
import { healthKitStore } from '@cycling/test/fakes/healthKitLibrary';
import {
  createFakeDriver,
  createHealthConnectDriver,
  createHealthKitDriver,
  DATE,
  toIso,
  toMs,
} from '@cycling/test/native/healthDrivers';
import { TEST_NOW } from '@cycling/test/support/testRider';
import { createTestSession } from '@cycling/test/support/testSession';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { listRides } from '../../storage/rides/rideRepository';
import { findWeightKg } from '../../storage/weight/weightRepository';
import {
  connectHealthStore,
  disconnectHealthStore,
  loadHealthConnection,
  readHealthFtp,
} from '../../use-cases/health/healthConnection';
import { loadNight } from '../../use-cases/recovery/sleep';
import { deleteRide } from '../../use-cases/rides/editRide';
import { saveRide } from '../../use-cases/rides/saveRide';

vi.mock('react-native', async () => ({
  Linking: {},
  AppState: (await import('@cycling/test/fakes/healthConnectLibrary')).healthConnectStore.appState,
}));
vi.mock(
  '@kingstinct/react-native-healthkit',
  async () => (await import('@cycling/test/fakes/healthKitLibrary')).healthKitLibrary,
);
vi.mock(
  'react-native-health-connect',
  async () => (await import('@cycling/test/fakes/healthConnectLibrary')).healthConnectLibrary,
);

const RANGE = { fromDate: '2026-06-01', toDate: '2026-06-15' };

let driver;
let session;

async function syncStore(expectedStatus = 'idle') {
  await session.healthSync.syncNow();
  expect(session.healthSync.getSnapshot().status).toBe(expectedStatus);
}

const getMetrics = async () =>
  (await listDailyMetrics(session.store, { fromDate: DATE, toDate: DATE }))[0];

function connectBeforeEach(createDriver) {
  beforeEach(async () => {
    vi.setSystemTime(TEST_NOW);
    driver = createDriver();
    session = await createTestSession({ healthSource: driver.source });
    expect(await loadHealthConnection(session)).toBe('disconnected');
    await connectHealthStore(session);
    await syncStore();
  });
  afterEach(() => session.stop());
}

describe.each([
  ['fake', createFakeDriver],
  ['HealthKit', createHealthKitDriver],
  ['Health Connect', createHealthConnectDriver],
])('HealthSource contract: %s', (_, createDriver) => {
  connectBeforeEach(createDriver);

  test('a granted request with empty reads gives the empty state and no metrics', async () => {
    expect(await loadHealthConnection(session)).toBe('empty');
    expect(await listDailyMetrics(session.store, RANGE)).toEqual([]);
  });

  test("quantities arrive in the app's units", async () => {
    const values = {
      [driver.hrvType]: 62,
      [driver.temperatureType]: 0.5,
      restingHr: 48,
      respiratoryRate: 14.5,
      oxygenSaturation: 96,
      dietaryEnergy: 650,
      dietaryProtein: 32,
      weight: 81.2,
    };
    for (const [type, value] of Object.entries(values)) driver.addQuantity(type, value, 300, type);
    await syncStore();
    expect(await getMetrics()).toMatchObject({
      hrvMs: 62,
      hrvMethod: driver.hrvType === 'hrvSdnn' ? 'sdnn' : 'rmssd',
      hrvSource: 'Oura',
      [driver.temperatureType === 'wristTemperature' ? 'temperatureC' : 'temperatureDeltaC']: 0.5,
      restingHr: 48,
      respiratoryRate: 14.5,
      spo2Percent: 96,
      dietaryEnergyKcal: 650,
      proteinG: 32,
    });
    expect(await findWeightKg(session.store, DATE)).toBe(81.2);
    driver.deleteRecord('weight', 'weight');
    await syncStore();
    expect(await findWeightKg(session.store, DATE)).toBe(75);
  });

  test('sleep codes map to stages, and time in bed or awake is not sleep', async () => {
    driver.addSleep([
      ['inBed', -90, -60],
      ['light', -60, 60],
      ['deep', 60, 150],
      ['awake', 150, 180],
      ['rem', 180, 300],
      ['asleep', 300, 360],
    ]);
    await syncStore();
    const night = await loadNight(session, DATE);
    expect(night.sleepMin).toBe(390);
    expect(night.stages.map(({ stage }) => stage)).toEqual([
      'light',
      'deep',
      'awake',
      'rem',
      'asleep',
    ]);
  });

  test('2,500 records in three pages are all read, and a deleted one is removed', async () => {
    for (let index = 0; index < 2500; index++)
      driver.addQuantity('dietaryEnergy', 1, 300 + index / 10, `meal-${index}`);
    await syncStore();
    await syncStore();
    expect((await getMetrics()).dietaryEnergyKcal).toBe(2500);
    driver.deleteRecord('dietaryEnergy', 'meal-1700');
    await syncStore();
    expect((await getMetrics()).dietaryEnergyKcal).toBe(2499);
  });

  test('a cycling workout becomes a ride with zones and load, which its deletion leaves', async () => {
    driver.addWorkout('other', [400, 410, 420, 430]);
    driver.addWorkout('indoorRide', [600, 630, 640, 670]);
    driver.addQuantity('distance', 30_000, 600, 'distance');
    for (let minute = 600; minute < 670; minute += 0.25) {
      driver.addQuantity('power', 200, minute, `power-${minute}`);
      driver.addQuantity('heartRate', 160, minute, `hr-${minute}`);
    }
    await syncStore();
    const rides = await listRides(session.store, RANGE);
    expect(rides).toMatchObject([
      { type: 'indoor', movingSec: 3600, distanceM: 30_000, avgHr: 160, load: expect.closeTo(100) },
    ]);
    expect(JSON.parse(rides[0].powerZoneSecondsJson)[3]).toBe(3600);
    driver.deleteRecord('workout', 'indoorRide');
    await syncStore();
    expect(await listRides(session.store, RANGE)).toEqual(rides);
  });

  test('a recorded ride is written once, never re-imported, and stays deleted', async () => {
    const streams = createRideStreams(
      Array.from({ length: 600 }, (_, index) => ({ atMs: toMs(600) + 1000 * index, powerW: 200 })),
    );
    const { rideId } = await saveRide(session, { source: 'recorded', type: 'indoor', streams });
    await syncStore();
    await syncStore();
    expect(driver.listWrittenKcal()).toEqual([120]);
    expect(await listRides(session.store, RANGE)).toHaveLength(1);

    const interval = { startAtMs: toMs(600), endAtMs: toMs(610) };
    await driver.source.writeRide({
      ...interval,
      id: rideId,
      title: 'Ride',
      isIndoor: true,
      distanceM: null,
      energyKcal: 120,
    });
    expect(driver.listWrittenKcal()).toEqual([120]);
    expect((await driver.source.readSamples('workout', interval, null)).samples).toEqual([]);

    await deleteRide(session, rideId);
    await syncStore();
    expect(await listRides(session.store, RANGE)).toEqual([]);
  });
});

describe('HealthKit', () => {
  connectBeforeEach(createHealthKitDriver);

  test('a locked phone postpones the sync to the next foreground', async () => {
    driver.addQuantity('restingHr', 48, 300, 'resting');
    healthKitStore.isLocked = true;
    await syncStore('locked');
    healthKitStore.isLocked = false;
    session.services.lifecycle.emitForeground();
    await expect.poll(getMetrics).toMatchObject({ restingHr: 48 });
  });

  test('a query that fails while the store reopens after an unlock is retried', async () => {
    driver.addQuantity('restingHr', 48, 300, 'resting');
    healthKitStore.isReopening = true;
    await syncStore();
    expect(await getMetrics()).toMatchObject({ restingHr: 48 });
  });

  test('readHealthFtp returns the newest value within FTP_RANGE_W', async () => {
    await expect(readHealthFtp(session)).rejects.toThrow('FTP_RANGE_W');
    [251.4, 230, 900].forEach((ftpW, index) =>
      driver.addQuantity('ftp', ftpW, [200, 100, 300][index], `ftp-${index}`),
    );
    expect(await readHealthFtp(session)).toBe(251);
  });

  test('a condensed power series is expanded before zones are counted', async () => {
    driver.addWorkout('outdoorRide', [600, 604, 604, 604]);
    driver.addSample('HKQuantityTypeIdentifierCyclingPower', 'series', 600, 604, {
      unit: 'W',
      quantity: 150,
      series: [100, 200, 100, 200],
    });
    await syncStore();
    const [ride] = await listRides(session.store, RANGE);
    expect(JSON.parse(ride.powerZoneSecondsJson)).toEqual([120, 0, 0, 120, 0, 0, 0]);
  });

  test('a workout without distance samples gives its totalDistance', async () => {
    driver.addSample('HKWorkoutTypeIdentifier', 'ride', 600, 660, {
      workoutActivityType: 13,
      totalDistance: { quantity: 28_500, unit: 'meters' },
    });
    await syncStore();
    expect(await listRides(session.store, RANGE)).toMatchObject([{ distanceM: 28_500 }]);
  });

  test("a night keeps the sample's time zone", async () => {
    driver.addSample('HKCategoryTypeIdentifierSleepAnalysis', 'night', 900, 1380, {
      value: 1,
      metadata: { HKTimeZone: 'Asia/Tokyo' },
    });
    await syncStore();
    expect(await loadNight(session, '2026-06-15')).toMatchObject({
      sleepMin: 480,
      utcOffsetMin: 540,
    });
  });
});

describe('Health Connect', () => {
  connectBeforeEach(createHealthConnectDriver);

  test('an expired token causes a full read that finds additions and deletions', async () => {
    driver.addQuantity('restingHr', 47, 300 - 1440, 'kept');
    driver.addQuantity('restingHr', 48, 300, 'deleted');
    await syncStore();
    driver.deleteRecord('restingHr', 'deleted');
    driver.addQuantity('restingHr', 49, 300 + 1440, 'added');
    healthConnectStore.tokenEpoch++;
    await syncStore();
    expect(
      (await listDailyMetrics(session.store, RANGE)).map(({ restingHr }) => restingHr),
    ).toEqual([47, 49]);
  });

  test('a sync that moves to the background keeps its remaining days pending', async () => {
    driver.addQuantity('restingHr', 47, 300 + 1440, 'synced');
    await syncStore();
    await disconnectHealthStore(session);
    driver.addQuantity('restingHr', 48, 300, 'resting');
    const unsubscribe = session.healthSync.subscribe(({ progress }) => {
      if (progress !== null) healthConnectStore.appState.currentState = 'background';
    });
    await connectHealthStore(session);
    await session.healthSync.syncNow();
    unsubscribe();
    healthConnectStore.appState.currentState = 'active';
    await session.healthSync.syncNow();
    expect(await getMetrics()).toMatchObject({ restingHr: 48 });
  });

  test('with sleep alone granted, a session without stages counts whole', async () => {
    healthConnectStore.permissions = [{ accessType: 'read', recordType: 'SleepSession' }];
    driver.addQuantity('restingHr', 48, 300, 'resting');
    driver.addRecord('night', 'SleepSession', {
      startTime: toIso(-60),
      endTime: toIso(360),
      stages: [],
    });
    await syncStore();
    expect(await getMetrics()).toMatchObject({ sleepMin: 420, restingHr: null });
  });
});
