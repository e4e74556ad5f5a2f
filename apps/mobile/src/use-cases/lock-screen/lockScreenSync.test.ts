import { createFakeHrPeripheral } from '@cycling/test/fakes/hrPeripheral';
import { startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { registerBackgroundTasks } from '../../shell/registerBackgroundTasks';

async function createSession(options = {}) {
  /** Null stands for an end. */
  const activities = [];
  const lockScreen = {
    updateIntervalMs: 15_000,
    showActivity: vi.fn(async (activity) => void activities.push(activity)),
    endActivity: async () => void activities.push(null),
  };
  const session = await createTestSession({
    lockScreen,
    hrPeripheral: createFakeHrPeripheral(),
    ...options,
  });
  const { clock } = session.services;
  await clock.advance(0);
  const listStatuses = () =>
    activities
      .map((activity) => activity?.status ?? null)
      .filter((status, index, all) => status !== all[index - 1]);
  return { ...session, clock, activities, listStatuses };
}

test('figures are throttled, and a pause is shown at once', async () => {
  const session = await createSession({ rider: { distanceUnit: 'mi' } });
  const ride = await startTestRide(session);
  await ride.rideNorth(40, 10);
  session.recorder.pauseRide();
  await session.clock.advance(0);
  expect(session.activities.slice(1).map(({ status, movingSec }) => [status, movingSec])).toEqual([
    ['recording', 0],
    ['recording', 15],
    ['recording', 30],
    ['paused', 40],
  ]);
  expect(session.activities.at(-1)).toMatchObject({
    distanceM: expect.closeTo(390, -2),
    units: { distanceUnit: 'mi' },
  });
});

test.each(['outdoor', 'indoor', 'spin'])(
  'the activity of type %s lasts without a gap until HR recovery ends',
  async (type) => {
    const session = await createSession();
    const { clock, sensors, listStatuses } = session;
    session.services.locationSource.permission.setValue('denied');
    const ride = await startTestRide(session, type);
    await clock.advance(70_000);
    sensors.addReadings([{ hr: 160, sourceId: 'strap', priority: 0, atMs: clock.getNowMs() }]);
    await clock.advance(1000);
    await ride.finishRide();
    await clock.advance(59_000);
    expect(listStatuses()).toEqual([null, 'recording', 'paused', 'hrRecovery']);
    await clock.advance(2000);
    expect(listStatuses().at(-1)).toBeNull();
  },
);

test('a broadcast keeps an activity before and after a discarded ride', async () => {
  const session = await createSession();
  const { clock, hrBroadcast, recorder } = session;
  hrBroadcast.start();
  await clock.advance(0);
  await startTestRide(session, 'spin');
  await recorder.discardRide();
  await clock.advance(0);
  hrBroadcast.stop();
  await clock.advance(0);
  expect(session.listStatuses()).toEqual([
    null,
    'broadcast',
    'recording',
    'paused',
    'broadcast',
    null,
  ]);
});

test('a refused start is tried again in the foreground', async () => {
  const session = await createSession();
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  session.services.lockScreen.showActivity.mockRejectedValueOnce(
    new Error('Not allowed in the background'),
  );
  await startTestRide(session, 'spin');
  expect(session.listStatuses()).toEqual([null]);
  session.services.lifecycle.emitForeground();
  await session.clock.advance(0);
  expect(session.listStatuses()).toEqual([null, 'recording']);
});

test('a launch ends the activity of a crash, and Bluetooth restoration resumes the ride', async () => {
  const crashedSession = await createSession();
  await startTestRide(crashedSession, 'indoor');
  await crashedSession.clock.advance(30_000);
  const now = new Date(crashedSession.clock.getNowMs() + 60_000).toISOString();
  const session = await createSession({ openDatabase: crashedSession.services.openDatabase, now });
  expect(session.activities).toEqual([null]);

  const registerBackgroundTask = (session.services.sensorSource.registerBackgroundTask = vi.fn());
  registerBackgroundTasks(session.runtime);
  const [onRelaunch] = registerBackgroundTask.mock.lastCall;
  expect(await onRelaunch()).toBe(true);
  await session.clock.advance(0);
  await session.runtime.signOut();
  expect(session.listStatuses()).toEqual([null, 'recording', null]);
  expect(await onRelaunch()).toBe(false);
});
