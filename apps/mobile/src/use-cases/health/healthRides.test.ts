import { createRideStreams } from '@cycling/core/rides/samples';
import { MS_PER_DAY, MS_PER_HOUR } from '@cycling/core/time/localDate';
import {
  ALL_DATES,
  connectAndSync,
  createSeries,
  createWorkout,
  NOON_MS,
  recordHrRide,
} from '@cycling/test/support/healthSamples';
import { createTestSession } from '@cycling/test/support/testSession';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { listRides } from '../../storage/rides/rideRepository';
import { deleteRide } from '../rides/editRide';
import { saveRide } from '../rides/saveRide';

let session;
let source;

beforeEach(async () => {
  session = await createTestSession();
  source = session.services.healthSource;
});
afterEach(() => session.stop());

test.each(['before', 'after'])(
  'power that arrives %s the ride is saved gives it power zones',
  async (order) => {
    await connectAndSync(session);
    const steps = [
      () => source.addSamples(createSeries('power', 200, 600, 1000)),
      () => recordHrRide(session),
    ];
    for (const runStep of order === 'before' ? steps : steps.reverse()) {
      await runStep();
      await session.healthSync.syncNow();
    }
    const rides = await listRides(session.store, ALL_DATES);
    expect(rides).toMatchObject([{ avgHr: 169, avgPowerW: 200 }]);
    expect(JSON.parse(rides[0].powerZoneSecondsJson)[3]).toBe(600);
  },
);

test('a workout gains heart rate that arrives later, and is not re-created once deleted', async () => {
  source.addSamples([createWorkout()]);
  await connectAndSync(session);
  source.addSamples(createSeries('heartRate', 150, 120, 5000));
  await session.healthSync.syncNow();
  const rides = await listRides(session.store, ALL_DATES);
  expect(rides).toMatchObject([{ source: 'health', avgHr: 150 }]);
  await deleteRide(session, rides[0].id);
  source.expireChangeTokens();
  await session.healthSync.syncNow();
  expect(await listRides(session.store, ALL_DATES)).toEqual([]);
});

test.each([
  ['a recorded ride', () => recordHrRide(session), 169],
  ['a workout', () => source.addSamples([createWorkout()]), 140],
])('%s gains the samples that arrive in later batches', async (_, addRide, expectedHr) => {
  await connectAndSync(session);
  await addRide();
  for (const batchIndex of [0, 1, 2]) {
    const startAtMs = NOON_MS + batchIndex * 200_000;
    source.addSamples([
      ...createSeries('power', 100 * (batchIndex + 1), 200, 1000, startAtMs),
      ...createSeries('heartRate', 130 + 10 * batchIndex, 200, 1000, startAtMs),
    ]);
    await session.healthSync.syncNow();
  }
  const rides = await listRides(session.store, ALL_DATES);
  expect(rides).toMatchObject([{ avgPowerW: 200, workKj: 120, avgHr: expectedHr }]);

  for (const { id } of createSeries('power', 0, 200, 1000)) source.deleteRecord('power', id);
  source.expireChangeTokens();
  await session.healthSync.syncNow();
  expect(await listRides(session.store, ALL_DATES)).toEqual(rides);
});

test.each([5, 60, 120])('600 s at LTHR have one load when sampled every %i s', async (stepSec) => {
  source.addSamples([
    createWorkout(),
    ...createSeries('heartRate', 169, 600 / stepSec, stepSec * 1000),
  ]);
  await connectAndSync(session);
  expect((await listRides(session.store, ALL_DATES))[0].load).toBeCloseTo(100 / 6);
});

test("a ride that the rider's watch also saved counts once and is not written", async () => {
  source.addSamples([createWorkout()]);
  await recordHrRide(session);
  await connectAndSync(session);
  expect(await listRides(session.store, ALL_DATES)).toHaveLength(1);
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
  await connectAndSync(session);
  expect(source.writtenRides.getSnapshot()).toMatchObject([
    { startAtMs, endAtMs: startAtMs + 600_000 },
  ]);
});
