import { createTestSession } from '@cycling/test/support/testSession';
import { createWatchTest, listWrongSampleIndexes } from '@cycling/test/support/testWatch';
import { expect, test, vi } from 'vitest';
import { writeSetting } from '../../storage/account/settingRepository';
import { connectHealthStore } from '../health/healthConnection';
import { USES_WATCH } from './watchContext';

test('the watch follows a ride that is controlled on the phone, and measures its HR recovery', async () => {
  const { recorder, watch, advanceSeconds, listRides } = await createWatchTest();
  await recorder.startRide({ type: 'indoor' });
  await advanceSeconds(20);
  recorder.pauseRide();
  await advanceSeconds(10);
  expect(watch.display.getSnapshot().ride).toEqual({ movingSec: 20, isPaused: true });
  recorder.resumeRide();
  await advanceSeconds(15);
  expect(watch.display.getSnapshot().ride).toEqual({ movingSec: 35, isPaused: false });
  await recorder.finishRide();
  await advanceSeconds(62);

  const [stored] = await listRides();
  expect(stored.ride).toMatchObject({ movingSec: 35, hrRecovery: expect.any(Number) });
  expect(listWrongSampleIndexes(stored)).toEqual([]);
  expect(watch.display.getSnapshot()).toEqual({ ride: null, sample: null, unsentRideCount: 0 });
});

test('a ride that is controlled on the watch gives one ride in the app and one in the health store', async () => {
  const session = await createWatchTest();
  const { recorder, watch, advanceSeconds, listRides } = session;
  await connectHealthStore(session);
  const writeRide = vi.spyOn(session.services.healthSource, 'writeRide');
  watch.startRide('spin');
  await advanceSeconds(40);
  watch.addCommand('pause');
  await advanceSeconds(10);
  expect(recorder.getState().status).toBe('paused');
  watch.addCommand('resume');
  await advanceSeconds(30);
  expect(recorder.getState().status).toBe('recording');
  watch.addCommand('finish');
  await advanceSeconds(2);
  await session.healthSync.syncNow();

  expect(await listRides()).toMatchObject([{ ride: { type: 'spin', movingSec: 70 } }]);
  expect(writeRide).toHaveBeenCalledOnce();
});

test('a strap is preferred to the watch', async () => {
  const { recorder, sensors, services, advanceSeconds } = await createWatchTest();
  await recorder.startRide({ type: 'indoor' });
  sensors.addReadings([
    { sourceId: 'strap', priority: 0, atMs: services.clock.getNowMs(), hr: 99 },
  ]);
  await advanceSeconds(3);
  expect(recorder.getState().progress).toMatchObject({ hr: 99, powerW: expect.any(Number) });
});

test('isLost is true from 8 s of silence until the next request', async () => {
  const { recorder, watch, runtime, advanceSeconds } = await createWatchTest();
  const { isLost } = (await runtime.getSession()).watch;
  await recorder.startRide({ type: 'indoor' });
  await advanceSeconds(2);
  watch.updateControls({ isInRange: false });
  await advanceSeconds(7);
  expect(isLost.getSnapshot()).toBe(false);
  await advanceSeconds(1);
  expect(isLost.getSnapshot()).toBe(true);
  watch.updateControls({ isInRange: true });
  await advanceSeconds(0);
  expect(isLost.getSnapshot()).toBe(false);
});

test('a broadcast runs the watch without a ride', async () => {
  const { hrBroadcast, recorder, watch, advanceSeconds } = await createWatchTest();
  hrBroadcast.start();
  await advanceSeconds(90);
  expect(hrBroadcast.state.getSnapshot().hr).toBeGreaterThanOrEqual(110);
  expect(recorder.getState().status).toBe('idle');
  hrBroadcast.stop();
  await advanceSeconds(1);
  expect(watch.display.getSnapshot().sample).toBeNull();
});

test('by default, a ride or broadcast on the phone starts no workout session on the watch', async () => {
  const { recorder, hrBroadcast, watch, advanceSeconds } = await createWatchTest({
    enablesWatch: false,
  });
  hrBroadcast.start();
  await recorder.startRide({ type: 'indoor' });
  watch.updateControls({ isInRange: true });
  await advanceSeconds(3);
  expect(watch.display.getSnapshot()).toMatchObject({ ride: null, sample: null });
});

test('by default, a start on the watch joins the ride of the phone and its HR recovery, but not the next ride', async () => {
  const { recorder, watch, advanceSeconds, listRides } = await createWatchTest({
    enablesWatch: false,
  });
  await recorder.startRide({ type: 'indoor' });
  await advanceSeconds(10);
  watch.startRide('indoor');
  await advanceSeconds(60);
  expect(watch.display.getSnapshot().ride).toEqual({ movingSec: 70, isPaused: false });
  await recorder.finishRide();
  await advanceSeconds(62);
  expect(await listRides()).toMatchObject([{ ride: { hrRecovery: expect.any(Number) } }]);

  await recorder.startRide({ type: 'indoor' });
  watch.updateControls({ isInRange: true });
  await advanceSeconds(3);
  expect(watch.display.getSnapshot()).toMatchObject({ ride: null, sample: null });
});

test('joining a paused ride from the watch leaves no ride of a few seconds', async () => {
  const { recorder, watch, advanceSeconds, listRides } = await createWatchTest({
    enablesWatch: false,
  });
  await recorder.startRide({ type: 'indoor' });
  await advanceSeconds(10);
  recorder.pauseRide();
  await advanceSeconds(30);
  watch.updateControls({ isInRange: false });
  watch.startRide('indoor');
  await advanceSeconds(2);
  watch.updateControls({ isInRange: true });
  await advanceSeconds(30);
  recorder.resumeRide();
  await advanceSeconds(60);
  await recorder.finishRide();
  await advanceSeconds(5);
  expect((await listRides()).map(({ ride }) => ride.movingSec)).toEqual([70]);
  expect(watch.display.getSnapshot().unsentRideCount).toBe(0);
});

test('turning usesWatch on during a broadcast opens the watch app', async () => {
  const { hrBroadcast, store, advanceSeconds } = await createWatchTest({ enablesWatch: false });
  hrBroadcast.start();
  await advanceSeconds(3);
  await writeSetting(store, USES_WATCH, true);
  await advanceSeconds(3);
  expect(hrBroadcast.state.getSnapshot().hr).toBeGreaterThanOrEqual(110);
});

test('the context holds the zones and the widget snapshot until sign-out', async () => {
  const { runtime, watch, widgets } = await createWatchTest();
  expect(watch.context.getSnapshot()).toMatchObject({
    rider: {
      hrZoneMinimums: [0, 114, 133, 152, 171],
      powerZoneMinimumsW: [0, 111, 151, 181, 211, 241, 301],
    },
    snapshot: { days: widgets.snapshot.getSnapshot().days },
  });
  await runtime.signOut();
  expect(watch.context.getSnapshot()).toEqual({ version: 1 });
});

test('an unsent ride waits for its own rider', async () => {
  const { runtime, watch, options, advanceSeconds, listRides } = await createWatchTest();
  watch.updateControls({ isInRange: false });
  watch.startRide('indoor');
  await advanceSeconds(70);
  watch.addCommand('finish');
  await runtime.signOut();
  watch.updateControls({ isInRange: true });
  const otherSession = await createTestSession({ ...options, email: 'other@example.com' });
  await advanceSeconds(3);
  expect(await listRides()).toEqual([]);

  await otherSession.runtime.signOut();
  await createTestSession(options);
  await advanceSeconds(3);
  expect(await listRides()).toMatchObject([{ ride: { movingSec: 70 } }]);
});

test('another version gets a reply without a receipt, and a malformed request blocks nothing', async () => {
  const { watch } = await createWatchTest();
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  void watch.deliverRequest('{');
  expect(JSON.parse(await watch.deliverRequest('{"version":2}'))).toEqual({
    version: 1,
    needsHr: false,
  });
  expect(warn).toHaveBeenCalledOnce();
  warn.mockRestore();
});
