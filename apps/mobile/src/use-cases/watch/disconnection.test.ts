import { createRideDriver } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { createWatchTest, listWrongSampleIndexes } from '@cycling/test/support/testWatch';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectHealthStore } from '../health/healthConnection';
import { deleteRide, trimRide } from '../rides/editRide';

/** Rides for 10 s with both devices, then takes the watch out of range. */
async function startDisconnectedRide(type = 'indoor') {
  const session = await createWatchTest();
  await session.recorder.startRide({ type });
  await session.advanceSeconds(10);
  session.watch.updateControls({ isInRange: false });
  return session;
}

async function reconnectWatch({ watch, advanceSeconds }) {
  watch.updateControls({ isInRange: true });
  await advanceSeconds(3);
}

async function expectOneCompleteRide({ listRides, watch }, expectedRide) {
  const rides = await listRides();
  expect(rides.map(({ ride }) => ride)).toMatchObject([expectedRide]);
  expect(listWrongSampleIndexes(rides[0])).toEqual([]);
  expect(watch.display.getSnapshot()).toMatchObject({ ride: null, unsentRideCount: 0 });
}

test('any disconnections and delayed copies of requests leave every sample in its second', async () => {
  const stepArbitrary = fc.record({
    isInRange: fc.boolean(),
    durationSec: fc.integer({ min: 1, max: 20 }),
    copyIndex: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2, maxLength: 6 }), async (steps) => {
      const session = await createWatchTest();
      const { watch, advanceSeconds } = session;
      const requests = [];
      watch.onRequestSent((json) => requests.push(json));
      watch.startRide('indoor');
      for (const { isInRange, durationSec, copyIndex } of steps) {
        watch.updateControls({ isInRange });
        await advanceSeconds(durationSec);
        await watch.deliverRequest(requests[copyIndex % requests.length]);
      }
      watch.addCommand('finish');
      await reconnectWatch(session);
      await watch.deliverRequest(requests[0]);
      expect(session.recorder.getState().status).toBe('idle');
      await expectOneCompleteRide(session, {
        movingSec: steps.reduce((sumSec, { durationSec }) => sumSec + durationSec, 0),
      });
      await session.stop();
    }),
    { numRuns: 10 },
  );
});

test('samples that arrive after the finish fill the saved ride, also after a relaunch', async () => {
  const session = await startDisconnectedRide();
  await session.advanceSeconds(20);
  session.recorder.startLap();
  await session.advanceSeconds(40);
  await session.recorder.finishRide();
  await session.stop();
  await createTestSession(session.options);
  await session.advanceSeconds(30);
  await reconnectWatch(session);

  const [stored, ...otherRides] = await session.listRides();
  expect(otherRides).toEqual([]);
  expect(stored.ride.movingSec).toBe(70);
  expect(stored.streams.lapStartIndexes).toEqual([0, 30]);
  // These were saved with the last reading before the disconnection, which holds for 5 s.
  expect(listWrongSampleIndexes(stored)).toEqual([10, 11, 12, 13]);
});

test('a ride of several batches that the phone never saw is saved with its pause and distance', async () => {
  const session = await createWatchTest();
  const { watch, advanceSeconds } = session;
  watch.updateControls({ isInRange: false });
  watch.startRide('outdoor');
  await advanceSeconds(401, 8);
  watch.addCommand('pause');
  await advanceSeconds(50, 1);
  watch.addCommand('resume');
  await advanceSeconds(200, 8);
  watch.addCommand('finish');
  await advanceSeconds(100);
  await reconnectWatch(session);
  await expectOneCompleteRide(session, {
    source: 'recorded',
    movingSec: 601,
    elapsedSec: 651,
    distanceM: 4800,
  });
});

test('a phone that joins late saves the ride from its start on the watch', async () => {
  const session = await createWatchTest();
  const { watch, recorder, advanceSeconds } = session;
  await connectHealthStore(session);
  watch.updateControls({ isInRange: false });
  watch.startRide('indoor');
  await advanceSeconds(100);
  await reconnectWatch(session);
  expect(watch.display.getSnapshot().ride.movingSec).toBe(103);
  await recorder.finishRide();
  await advanceSeconds(3);
  await expectOneCompleteRide(session, { movingSec: 103 });
  const writtenRides = session.services.healthSource.writtenRides.getSnapshot();
  expect(writtenRides.map(({ startAtMs, endAtMs }) => endAtMs - startAtMs)).toEqual([103_000]);
});

test('a pause and a finish that arrive late take effect at their own times', async () => {
  const session = await startDisconnectedRide();
  for (const action of ['pause', 'resume', 'finish']) {
    await session.advanceSeconds(30);
    session.watch.addCommand(action);
  }
  await session.advanceSeconds(45);
  await reconnectWatch(session);
  await expectOneCompleteRide(session, { movingSec: 70, elapsedSec: 100 });
});

test('a later command on the phone overrides a finish that arrives late', async () => {
  const session = await startDisconnectedRide();
  session.watch.addCommand('finish');
  await session.advanceSeconds(5);
  session.recorder.pauseRide();
  session.recorder.resumeRide();
  await reconnectWatch(session);
  expect(session.recorder.getState().status).toBe('recording');
  expect(session.watch.display.getSnapshot().ride).toMatchObject({ isPaused: false });
});

test('a phone that was left behind, auto-paused, gains the ride from the watch', async () => {
  const session = await startDisconnectedRide('outdoor');
  await createRideDriver(session).rideNorth(10, 0);
  await session.advanceSeconds(100, 8);
  expect(session.recorder.getState().status).toBe('autoPaused');
  session.watch.addCommand('finish');
  await reconnectWatch(session);
  await expectOneCompleteRide(session, { movingSec: 120, distanceM: 800 });
});

test.each([
  [1, 85],
  [8, 150],
])(
  'an auto-pause in which the watch moves at %d m/s gives movingSec %d',
  async (watchSpeedMs, movingSec) => {
    const session = await startDisconnectedRide('outdoor');
    const { rideNorth } = createRideDriver(session);
    await rideNorth(70, 8);
    await rideNorth(10, 0);
    await session.advanceSeconds(60, watchSpeedMs);
    session.watch.addCommand('finish');
    await reconnectWatch(session);
    await expectOneCompleteRide(session, { movingSec });
  },
);

test('after a crash of the phone app, the watch resumes the ride and supplies the downtime', async () => {
  const session = await startDisconnectedRide();
  session.recorder.actor.stop();
  await session.advanceSeconds(60);
  const { recorder } = await createTestSession(session.options);
  await reconnectWatch(session);
  expect(recorder.getState().status).toBe('recording');
  session.watch.addCommand('finish');
  await session.advanceSeconds(1);
  await expectOneCompleteRide(session, { movingSec: 73 });
});

test('rides started separately on both devices become one', async () => {
  const session = await createWatchTest();
  session.watch.updateControls({ installation: 'unpaired' });
  session.watch.startRide('indoor');
  await session.advanceSeconds(5);
  await session.recorder.startRide({ type: 'indoor' });
  await session.advanceSeconds(40);
  session.watch.updateControls({ installation: 'installed' });
  await session.advanceSeconds(60);
  await session.recorder.finishRide();
  await session.advanceSeconds(4);
  await expectOneCompleteRide(session, { movingSec: 105 });
});

test('a ride that was saved on the watch survives a later discard on the phone', async () => {
  const session = await startDisconnectedRide();
  await session.advanceSeconds(60);
  session.watch.addCommand('finish');
  await session.advanceSeconds(5);
  await session.recorder.discardRide();
  await reconnectWatch(session);
  await expectOneCompleteRide(session, { movingSec: 70 });
});

test('a ride that was trimmed before the samples arrived is filled but not lengthened', async () => {
  const session = await startDisconnectedRide();
  await session.advanceSeconds(90);
  await trimRide(session, await session.recorder.finishRide(), { startIndex: 20, endIndex: 90 });
  await reconnectWatch(session);
  await expectOneCompleteRide(session, { movingSec: 70 });
});

test.each([
  ['discarded on the phone', ({ recorder }) => recorder.discardRide()],
  ['discarded on the watch', ({ watch }) => watch.addCommand('discard')],
  ['deleted', async (session) => deleteRide(session, await session.recorder.finishRide())],
])('a ride that was %s is not re-created', async (_, removeRide) => {
  const session = await startDisconnectedRide();
  await removeRide(session);
  await session.advanceSeconds(70);
  session.watch.addCommand('finish');
  await reconnectWatch(session);
  expect(await session.listRides()).toEqual([]);
  expect(session.recorder.getState().status).toBe('idle');
  expect(session.watch.display.getSnapshot().unsentRideCount).toBe(0);
});
