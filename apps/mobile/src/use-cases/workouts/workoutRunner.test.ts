import {
  createPowerStep,
  findBuiltInWorkout,
  RAMP_TEST_ID,
} from '@cycling/core/workouts/builtInWorkouts';
import { createRideSimulator } from '@cycling/dev/simulator/rideSimulator';
import { pairSimulatedSensors } from '@cycling/dev/simulator/simulatedSensors';
import { createRideDriver, startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import {
  createTestWorkout,
  FLAT_ROAD_HEX,
  startTestWorkout,
} from '@cycling/test/support/testWorkout';
import { expect, test } from 'vitest';
import { findRideRun, listRecordingRuns } from '../../storage/workouts/runRepository';
import { deleteRide } from '../rides/editRide';
import { loadRideWorkout } from './rideWorkout';

const INTERVALS = createTestWorkout(3, createPowerStep(0.5, 120), createPowerStep(0.25, 50));

async function createFixture(options) {
  const session = await createTestSession(options);
  const simulator = createRideSimulator(session.services);
  await pairSimulatedSensors(session, ['strap', 'trainer']);
  const { writtenCommands } = simulator.trainerControlPoint;
  return {
    session,
    simulator,
    ...createRideDriver(session),
    /** Resolves to the targets written meanwhile: watts, or null for a release. */
    async rideSeconds(durationSec) {
      await session.services.clock.advance(durationSec * 1000);
      return writtenCommands
        .splice(0)
        .filter((hex) => hex.length > 2)
        .map((hex) => (hex === FLAT_ROAD_HEX ? null : Buffer.from(hex, 'hex').readInt16LE(1)));
    },
    relaunchApp() {
      const { clock, openDatabase } = session.services;
      return createFixture({
        openDatabase,
        now: new Date(clock.getNowMs() + 120_000).toISOString(),
      });
    },
  };
}

test('intensity 95 % turns a 120 % step into 228 W in every later repeat, and leaves the FTP', async () => {
  const { session, rideSeconds, finishRide } = await createFixture();
  await startTestWorkout(session, INTERVALS);
  expect(await rideSeconds(10)).toEqual([240]);
  session.workoutRunner.changeIntensity(-5);
  expect(await rideSeconds(130)).toEqual([228, 95, 228, 95, 228, 95, null]);

  const { ride, streams } = await finishRide();
  expect(ride).toMatchObject({ ftpW: 200, title: 'Test workout' });
  expect(streams.lapStartIndexes).toEqual([0, 30, 45, 75, 90, 120, 135]);
  const { results } = await loadRideWorkout(session, ride.id);
  expect(results[4]).toMatchObject({
    target: { value: 228 },
    // The simulated trainer reaches a new target after one second.
    actualValue: (95 + 29 * 228) / 30,
    compliance: 'within',
  });
  await deleteRide(session, ride.id);
  expect(await findRideRun(session.store, ride.id)).toBeNull();
});

test.each([
  [
    'a pause',
    ({ session }) => session.recorder.pauseRide(),
    ({ session }) => session.recorder.resumeRide(),
  ],
  [
    'a cadence of 39 rpm',
    ({ simulator }) => simulator.updateControls({ cadenceRpm: 39 }),
    ({ simulator }) => simulator.updateControls({ cadenceRpm: 40 }),
  ],
  [
    'ERG off',
    ({ session }) => session.workoutRunner.setErgEnabled(false),
    ({ session }) => session.workoutRunner.setErgEnabled(true),
  ],
])('resistance is released during %s', async (_title, beginCondition, endCondition) => {
  const fixture = await createFixture();
  await startTestWorkout(fixture.session, INTERVALS);
  await fixture.rideSeconds(5);
  beginCondition(fixture);
  expect(await fixture.rideSeconds(5)).toEqual([null]);
  endCondition(fixture);
  expect(await fixture.rideSeconds(5)).toEqual([240]);
  await fixture.finishRide();
  expect(await fixture.rideSeconds(1)).toEqual([null]);
});

test('a trainer that reports power with a constant cadence of 0 is controlled', async () => {
  const { session, simulator, rideSeconds } = await createFixture();
  simulator.updateControls({ cadenceRpm: 0 });
  await startTestWorkout(session, INTERVALS);
  expect(await rideSeconds(35)).toEqual([240, 100]);
});

test('a discarded workout leaves no run, and the next free ride sends no command', async () => {
  const { session, rideSeconds } = await createFixture();
  await startTestWorkout(session, INTERVALS);
  await session.recorder.discardRide();
  await rideSeconds(10);
  expect(await listRecordingRuns(session.store)).toEqual([]);
  await startTestRide(session, 'indoor');
  expect(await rideSeconds(40)).toEqual([]);
  expect(session.workoutRunner.liveWorkout.getSnapshot()).toBeNull();
});

test('skips, extensions and intensity survive a crash', async () => {
  const first = await createFixture();
  await startTestWorkout(first.session, INTERVALS);
  await first.rideSeconds(20);
  first.session.workoutRunner.skipStep();
  first.session.workoutRunner.extendStep(60);
  first.session.workoutRunner.changeIntensity(10);
  await first.rideSeconds(25);

  const { session, rideSeconds, finishRide } = await first.relaunchApp();
  expect(session.workoutRunner.liveWorkout.getSnapshot()).toMatchObject({
    stepIndex: 1,
    stepElapsedSec: 25,
    isRunning: false,
  });
  session.recorder.resumeRide();
  expect(await rideSeconds(55)).toEqual([110, 264]);
  expect((await finishRide()).streams.lapStartIndexes).toEqual([0, 20, 95]);
});

test('a crash between saving the ride and archiving its run is repaired at launch', async () => {
  const first = await createFixture();
  await startTestWorkout(first.session, INTERVALS);
  await first.rideSeconds(40);
  await first.session.workoutRunner.stop();
  const { ride } = await first.finishRide();
  const { session } = await first.relaunchApp();
  expect((await loadRideWorkout(session, ride.id)).results.map(({ endIndex }) => endIndex)).toEqual(
    [30, 40],
  );
});

test('an outdoor workout stops with auto-pause, even across a step boundary', async () => {
  const { session, rideNorth, finishRide } = await createTestSession().then((testSession) => ({
    session: testSession,
    ...createRideDriver(testSession),
  }));
  await startTestWorkout(session, INTERVALS, 'outdoor');
  await rideNorth(28, 8);
  await rideNorth(60, 0);
  expect(session.workoutRunner.liveWorkout.getSnapshot().isRunning).toBe(false);
  await rideNorth(25, 8);
  const { ride, streams } = await finishRide();
  expect(streams.lapStartIndexes).toEqual([0, 30, 45]);
  expect(
    (await loadRideWorkout(session, ride.id)).results.map(({ startIndex }) => startIndex),
  ).toEqual([0, 30, 45]);
});

test('the ramp test cools down when the rider fails, and proposes 75 % of the best minute', async () => {
  const { session, simulator, rideSeconds, finishRide } = await createFixture();
  await startTestWorkout(session, findBuiltInWorkout(RAMP_TEST_ID));
  await rideSeconds(300 + 7 * 60);
  simulator.updateControls({ isStopped: true });
  await rideSeconds(20);
  simulator.updateControls({ isStopped: false });
  expect(await rideSeconds(5)).toEqual([80]);
  const { ride } = await finishRide();
  // The seventh step is 88 % of 200 W.
  expect((await loadRideWorkout(session, ride.id)).proposedFtpW).toBe(132);
  expect(ride.ftpW).toBe(200);
});

test('a double tap on Skip or End test skips one phase of the ramp test', async () => {
  const { session, rideSeconds } = await createFixture();
  const { skipStep, liveWorkout } = session.workoutRunner;
  await startTestWorkout(session, findBuiltInWorkout(RAMP_TEST_ID));
  for (const expectedStepIndex of [1, 27]) {
    await rideSeconds(5);
    skipStep();
    skipStep();
    expect(liveWorkout.getSnapshot().stepIndex).toBe(expectedStepIndex);
  }
});

test('without an FTP, a power workout does not start and a heart rate workout runs', async () => {
  const { session, rideSeconds } = await createFixture({ rider: { ftpW: null } });
  expect(await session.workoutRunner.startWorkout(INTERVALS, 'indoor')).toBeNull();
  await startTestWorkout(session, findBuiltInWorkout('threshold-hr'));
  expect(await rideSeconds(5)).toEqual([]);
  expect(session.workoutRunner.liveWorkout.getSnapshot().target.range).toEqual({
    min: 114,
    max: 132,
  });
});
