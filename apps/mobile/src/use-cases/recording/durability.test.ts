import { createSqliteConnection } from '@cycling/test/support/sqliteConnection';
import { createRideDriver, startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { registerBackgroundTasks } from '../../shell/registerBackgroundTasks';
import { listRecordingSamples } from '../../storage/recording/recordingRepository';

/** One database for successive processes. A killed process's statements never return. */
function createDevice() {
  const connection = createSqliteConnection();
  let currentProcess;
  const device = {
    isDiskFull: false,
    launchApp(options) {
      const process = (currentProcess = {
        executeScript: (sql) =>
          process === currentProcess ? connection.executeScript(sql) : new Promise(() => {}),
        async execute(sql, parameters) {
          if (device.isDiskFull && sql.startsWith('insert'))
            throw new Error('database or disk is full');
          return process === currentProcess
            ? connection.execute(sql, parameters)
            : new Promise(() => {});
        },
      });
      return createTestSession({ ...options, openDatabase: async () => process });
    },
    async killAndRelaunch({ services }, downtimeSec) {
      currentProcess = null;
      await connection.executeScript('savepoint kill; rollback');
      return device.launchApp({
        now: new Date(services.clock.getNowMs() + downtimeSec * 1000).toISOString(),
      });
    },
  };
  return device;
}

test('a process killed in hour six loses at most 2 s, and the downtime is a pause', async () => {
  const device = createDevice();
  const session = await device.launchApp();
  const { rideNorth } = await startTestRide(session);
  await rideNorth(60, 8);
  await rideNorth(60, 8, { altitudeM: 600 });
  session.recorder.startLap();
  session.services.clock.jump(5.5 * 3600_000);
  await listRecordingSamples(session.store);
  for (let second = 0; second < 10; second++) {
    await new Promise(setImmediate);
    await rideNorth(1, 8);
  }
  const progressBeforeKill = session.recorder.getState().progress;

  const relaunchedSession = await device.killAndRelaunch(session, 300);
  const { status, progress } = relaunchedSession.recorder.getState();
  expect(status).toBe('interrupted');
  expect(progressBeforeKill.movingSec - progress.movingSec).toBeLessThanOrEqual(2);
  expect(progressBeforeKill.distanceM - progress.distanceM).toBeLessThan(17);
  expect(progress).toMatchObject({ lapNumber: 2, ascentM: expect.closeTo(100, 0) });

  relaunchedSession.recorder.resumeRide();
  const driver = createRideDriver(relaunchedSession);
  await driver.rideNorth(10, 8);
  expect((await driver.finishRide()).ride).toMatchObject({
    id: session.recorder.getState().ride.id,
    movingSec: progress.movingSec + 10,
    elapsedSec: progressBeforeKill.movingSec + 310,
    distanceM: expect.closeTo(progress.distanceM + 80, 1),
  });
});

test('an interrupted ride can be saved without continuing', async () => {
  const device = createDevice();
  const session = await device.launchApp();
  await (await startTestRide(session)).rideNorth(90, 8);
  await session.stop();
  const relaunchedSession = await device.killAndRelaunch(session, 86_400);
  const { ride } = await createRideDriver(relaunchedSession).finishRide();
  expect(ride).toMatchObject({ movingSec: 90, elapsedSec: 90, distanceM: expect.closeTo(720, 0) });
});

test.each([
  { isPaused: false, downtimeSec: 60, expectedStatus: 'recording' },
  { isPaused: true, downtimeSec: 60, expectedStatus: 'interrupted' },
  { isPaused: false, downtimeSec: 3600, expectedStatus: 'interrupted' },
])(
  'a background relaunch after $downtimeSec s with isPaused $isPaused is $expectedStatus',
  async ({ isPaused, downtimeSec, expectedStatus }) => {
    const device = createDevice();
    const session = await device.launchApp();
    await (await startTestRide(session)).rideNorth(10, 8);
    if (isPaused) session.recorder.pauseRide();
    await new Promise(setImmediate);

    const { runtime, recorder, services } = await device.killAndRelaunch(session, downtimeSec);
    const stopUpdates = vi.spyOn(services.locationSource, 'stopUpdates');
    registerBackgroundTasks(runtime);
    await services.locationSource.emitRelaunch();
    expect(recorder.getState().status).toBe(expectedStatus);
    expect(stopUpdates).toHaveBeenCalledTimes(expectedStatus === 'interrupted' ? 1 : 0);
  },
);

test('samples are buffered while storage fails, through a failed finish, and written when it recovers', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const device = createDevice();
  const session = await device.launchApp();
  const { recorder, store } = session;
  const { rideNorth, finishRide } = await startTestRide(session);
  async function rideAndCountStoredSamples(durationSec) {
    await rideNorth(durationSec, 8);
    await new Promise(setImmediate);
    return (await listRecordingSamples(store)).length;
  }
  await rideAndCountStoredSamples(10);

  device.isDiskFull = true;
  expect(await rideAndCountStoredSamples(20)).toBe(10);
  expect(recorder.getState()).toMatchObject({ status: 'recording', hasStorageFailure: true });
  await expect(finishRide()).rejects.toThrow('disk is full');
  expect(recorder.getState().status).toBe('paused');

  device.isDiskFull = false;
  expect(await rideAndCountStoredSamples(1)).toBe(30);
  await rideNorth(1, 8);
  expect(recorder.getState().hasStorageFailure).toBe(false);
  expect((await finishRide()).ride.movingSec).toBe(30);
});
