import { isShortRide } from '@cycling/core/recording/shortRide';
import { encodeRideFile } from '@cycling/formats/rides/encodeRideFile';
import { createFix } from '@cycling/test/support/locationFixes';
import { startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { writeSetting } from '../../storage/account/settingRepository';
import { AUTO_PAUSE_SETTING } from '../../storage/recording/recordingRepository';

async function startOutdoorRide(prepareSession = async () => {}) {
  const session = await createTestSession();
  await prepareSession(session);
  return { ...session, ...session.services, ...(await startTestRide(session)) };
}

test('a ferry during a manual pause neither resumes the ride nor adds distance or ascent', async () => {
  const { recorder, rideNorth, finishRide } = await startOutdoorRide();
  await rideNorth(125, 8);
  recorder.pauseRide();
  await rideNorth(625, 8);
  expect(recorder.getState().status).toBe('paused');
  recorder.resumeRide();
  await rideNorth(125, 8, { altitudeM: 900 });
  expect(recorder.getState().progress.ascentM).toBe(0);

  const { ride, streams } = await finishRide();
  expect(ride).toMatchObject({ movingSec: 250, distanceM: expect.closeTo(2000, 0), ascentM: 0 });
  const gpx = new TextDecoder().decode(encodeRideFile({ ...ride, streams }, 'gpx').content);
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
});

test('auto-pause starts after 5 s below 1 m/s and ends above 1.5 m/s', async () => {
  const { recorder, rideNorth } = await startOutdoorRide();
  const eventTypes = [];
  recorder.onEvent(({ type }) => type !== 'sample' && eventTypes.push(type));
  await rideNorth(10, 8);
  await rideNorth(4, 0.9);
  expect(recorder.getState().status).toBe('recording');
  await rideNorth(1, 0.9);
  await rideNorth(30, 1.5);
  expect(recorder.getState()).toMatchObject({ status: 'autoPaused', progress: { movingSec: 15 } });
  await rideNorth(1, 1.6);
  expect(recorder.getState()).toMatchObject({
    status: 'recording',
    progress: { movingSec: 16, distanceM: expect.closeTo(80 + 4.5 + 1.6, 1) },
  });
  expect(eventTypes).toEqual(['paused', 'resumed']);
});

test.each([{ powerW: 200 }, { cadenceRpm: 85 }])(
  'without usable fixes, %o ends an auto-pause and standing still does not',
  async (values) => {
    const { clock, sensors, recorder, rideNorth, finishRide } = await startOutdoorRide();
    await rideNorth(10, 8);
    await rideNorth(10, 0);
    await rideNorth(30, 0, { accuracyM: 100 });
    expect(recorder.getState().status).toBe('autoPaused');
    for (let second = 0; second < 100; second++) {
      sensors.addReadings([{ sourceId: 'crank', priority: 0, atMs: clock.getNowMs(), ...values }]);
      await rideNorth(1, 8, { accuracyM: 100 });
    }
    await rideNorth(10, 8);
    expect((await finishRide()).ride).toMatchObject({
      movingSec: 125,
      distanceM: expect.closeTo(960, 0),
    });
  },
);

test('with auto-pause off, a stop is recorded and its jitter adds no distance', async () => {
  const { recorder, rideNorth } = await startOutdoorRide(({ store }) =>
    writeSetting(store, AUTO_PAUSE_SETTING, false),
  );
  await rideNorth(10, 8);
  for (let second = 0; second < 20; second++)
    await rideNorth(1, second % 2 ? 2 : -2, { speedMs: 0.1 });
  expect(recorder.getState()).toMatchObject({
    status: 'recording',
    progress: { movingSec: 30, distanceM: expect.closeTo(80, 1) },
  });
});

test.each([{ speedMs: -1 }, { speedMs: 0 }, { accuracyM: 50, speedMs: 0 }])(
  '20 s of advancing fixes with %o keep recording, and speed is never negative',
  async (overrides) => {
    const { recorder, rideNorth, finishRide } = await startOutdoorRide();
    await rideNorth(10, 8);
    await rideNorth(20, 8, overrides);
    expect(recorder.getState().status).toBe('recording');
    await rideNorth(10, 8);
    const { ride, streams } = await finishRide();
    expect(ride).toMatchObject({ movingSec: 40, distanceM: expect.closeTo(320, 0) });
    expect(streams.channels.speedMs.some((speedMs) => speedMs < 0)).toBe(false);
  },
);

test.each([-1, null])('6 s of stationary fixes with speedMs %s pause the ride', async (speedMs) => {
  const { recorder, rideNorth } = await startOutdoorRide();
  await rideNorth(6, 0, { speedMs });
  expect(recorder.getState().status).toBe('autoPaused');
});

test('a cached first fix and a 500 m outlier add no distance', async () => {
  const { clock, locationSource, rideNorth, finishRide } = await startOutdoorRide();
  locationSource.emitFixes([createFix(clock.getNowMs() - 600_000, -2000)]);
  await rideNorth(30, 8);
  await rideNorth(1, 8, { speedMs: null, latitudeDeg: createFix(0, 748).latitudeDeg });
  await rideNorth(29, 8, { speedMs: null });
  const { ride, streams } = await finishRide();
  expect(ride.distanceM).toBeCloseTo(480, 0);
  expect(ride.maxSpeedMs * 3.6).toBeCloseTo(28.8, 1);
  expect(Math.max(...streams.channels.latitudeDeg)).toBeCloseTo(createFix(0, 480).latitudeDeg, 6);
});

test('first fixes that are current but 2 km away leave no trace in the route or the ascent', async () => {
  const { rideNorth, finishRide } = await startOutdoorRide();
  await rideNorth(2, 0, { latitudeDeg: createFix(0, -2000).latitudeDeg, altitudeM: 300 });
  await rideNorth(60, 8);
  const { ride, streams } = await finishRide();
  const latitudesDeg = streams.channels.latitudeDeg.filter(Number.isFinite);
  expect(latitudesDeg).toHaveLength(58);
  expect(Math.min(...latitudesDeg)).toBeCloseTo(createFix(0, 24).latitudeDeg, 6);
  expect(ride).toMatchObject({ movingSec: 62, ascentM: 0 });
});

test('600 fixes in one batch after 600 s of suspended timers give 600 s and 4.8 km', async () => {
  const { clock, locationSource, finishRide } = await startOutdoorRide();
  const startAtMs = clock.getNowMs();
  clock.jump(600_000);
  locationSource.emitFixes(
    Array.from({ length: 600 }, (_, index) => createFix(startAtMs + (index + 1) * 1000, index * 8)),
  );
  expect((await finishRide()).ride).toMatchObject({
    movingSec: 600,
    distanceM: expect.closeTo(4800, 0),
  });
});

test('a wheel sensor precedes the fixes, yields to them at 0, and no stretch counts twice', async () => {
  const { clock, sensors, recorder, rideNorth } = await startOutdoorRide();
  async function rideWithWheel(durationSec, speedMs, overrides) {
    for (let second = 0; second < durationSec; second++) {
      sensors.addReadings([{ sourceId: 'wheel', priority: 0, atMs: clock.getNowMs(), speedMs }]);
      await rideNorth(1, 8, overrides);
    }
    return recorder.getState().progress.distanceM;
  }
  expect(await rideWithWheel(10, 9)).toBeCloseTo(90, 1);
  expect(await rideWithWheel(20, 8, { accuracyM: 100 })).toBeCloseTo(250, 1);
  expect(await rideWithWheel(10, 0)).toBeCloseTo(330, 1);
});

test('a ride without the location permission records, and gains a route once it is granted', async () => {
  const { recorder, lifecycle, locationSource, rideNorth } = await startOutdoorRide(
    async ({ services }) => services.locationSource.permission.setValue('denied'),
  );
  await rideNorth(70, 8);
  const { progress, ...state } = recorder.getState();
  expect(state).toMatchObject({ status: 'recording', locationProblem: 'denied' });
  expect(progress).toMatchObject({ movingSec: 70, distanceM: null });
  expect(isShortRide('outdoor', progress)).toBe(false);

  locationSource.permission.setValue('granted');
  lifecycle.emitForeground();
  await rideNorth(10, 8);
  expect(recorder.getState()).toMatchObject({
    locationProblem: null,
    progress: { distanceM: expect.closeTo(80, 1) },
  });
  expect(isShortRide('outdoor', recorder.getState().progress)).toBe(true);
});
