import { SOURCE_PRIORITIES } from '@cycling/core/recording/readings';
import { createRideSimulator } from '@cycling/dev/simulator/rideSimulator';
import { pairSimulatedSensors } from '@cycling/dev/simulator/simulatedSensors';
import { startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { findRecording, listRecordingSamples } from '../../storage/recording/recordingRepository';
import { findRide } from '../../storage/rides/rideRepository';

async function startSimulatedRide(type, sensorIds, sessionOptions) {
  const session = await createTestSession(sessionOptions);
  const simulator = createRideSimulator(session.services);
  await pairSimulatedSensors(session, sensorIds);
  return {
    ...session,
    clock: session.services.clock,
    simulator,
    ...(await startTestRide(session, type)),
  };
}

test('a simulated outdoor ride is recorded without rendering, and its live totals equal the saved ones', async () => {
  const releaseScreen = vi.fn();
  const { clock, recorder, store, simulator, finishRide } = await startSimulatedRide(
    'outdoor',
    ['strap', 'powerMeter', 'trainer'],
    {
      keepScreenAwake: () => releaseScreen,
    },
  );
  await clock.advance(400_000);
  recorder.startLap();
  await clock.advance(500_000);
  const { progress } = recorder.getState();
  expect(simulator.peripherals.trainer.isConnected.getSnapshot()).toBe(false);
  expect(releaseScreen).not.toHaveBeenCalled();

  const { ride, streams } = await finishRide();
  expect(progress.distanceM).toBeGreaterThan(4000);
  expect(progress.ascentM).toBeGreaterThan(30);
  expect(ride).toMatchObject({
    source: 'recorded',
    movingSec: 900,
    distanceM: expect.closeTo(progress.distanceM, 1),
    ascentM: expect.closeTo(progress.ascentM, 0),
    avgCadenceRpm: expect.closeTo(90, -1),
  });
  expect(streams.lapStartIndexes).toEqual([0, 400]);
  expect(progress.lapAvgPowerW).toBeCloseTo(
    streams.channels.powerW.slice(400).reduce((sum, powerW) => sum + powerW) / 500,
  );
  expect(await findRecording(store)).toBeNull();
  expect(releaseScreen).toHaveBeenCalledOnce();
  await clock.advance(70_000);
  expect(simulator.peripherals.strap.isConnected.getSnapshot()).toBe(false);
});

test('a trainer ride never auto-pauses, and announces each sample once', async () => {
  const { clock, recorder, simulator, finishRide } = await startSimulatedRide('indoor', [
    'trainer',
  ]);
  const events = [];
  recorder.onEvent((event) => {
    events.push(event.sampleIndex ?? event.type);
    if (event.sampleIndex === 11) recorder.startLap(12);
  });
  simulator.updateControls({ isStopped: true });
  await clock.advance(10_000);
  clock.jump(5000);
  const { streams } = await finishRide();
  expect(events).toEqual([...Array(15).keys(), 'finished']);
  expect(streams.lapStartIndexes).toEqual([0, 12]);
});

test('late, repeated and reordered watch readings fill the committed samples that the strap missed', async () => {
  const { clock, sensors, store, simulator } = await startSimulatedRide('spin', ['strap']);
  const startAtMs = clock.getNowMs();
  simulator.updateControls({ hr: 150 });
  await clock.advance(10_000);
  simulator.updateControls({ offSensorIds: ['strap'] });
  await clock.advance(1200_000);

  const readings = Array.from({ length: 60 }, (_, index) => ({
    sourceId: 'watch',
    priority: SOURCE_PRIORITIES.watch,
    atMs: startAtMs + index * 1000 + 300,
    hr: 60 + index,
    powerW: 200 + index,
  }));
  for (const batch of [readings.slice(30), readings.slice(0, 40).reverse(), readings.slice(20, 25)])
    sensors.addReadings(batch);
  await clock.advance(0);

  const samples = (await listRecordingSamples(store)).slice(0, 60);
  expect(samples.map(({ powerW }) => powerW)).toEqual(readings.map(({ powerW }) => powerW));
  expect(samples.map(({ hr }) => hr)).toEqual(
    readings.map(({ hr }, index) => (index < 14 ? 150 : hr)),
  );
});

test.each([
  { offSensorIds: [], expectedRecovery: 32 },
  { offSensorIds: ['strap'], expectedRecovery: null },
])(
  'hrRecovery is $expectedRecovery 60 s after the finish with $offSensorIds off',
  async ({ offSensorIds, expectedRecovery }) => {
    const { clock, store, recorder, simulator, finishRide } = await startSimulatedRide('spin', [
      'strap',
    ]);
    simulator.updateControls({ hr: 170 });
    await clock.advance(90_000);
    const { ride } = await finishRide();
    expect(ride.hrRecovery).toBeNull();
    simulator.updateControls({ hr: 138 });
    await clock.advance(30_000);
    expect(recorder.hrRecoveryRideId.getSnapshot()).toBe(ride.id);
    simulator.updateControls({ offSensorIds });
    await clock.advance(30_000);
    expect((await findRide(store, ride.id)).hrRecovery).toBe(expectedRecovery);
    expect(recorder.hrRecoveryRideId.getSnapshot()).toBeNull();
  },
);

test('a second ride cannot start until the first is discarded, which leaves nothing stored', async () => {
  const { clock, store, recorder } = await startSimulatedRide('spin', []);
  const { id } = recorder.getState().ride;
  await clock.advance(5000);
  await expect(recorder.startRide({ type: 'spin' })).rejects.toThrow('status must be idle');
  await recorder.discardRide();
  expect([await findRide(store, id), await listRecordingSamples(store)]).toEqual([null, []]);
  await expect(recorder.finishRide()).rejects.toThrow('status idle');
  await recorder.startRide({ type: 'spin' });
  expect(recorder.getState()).toMatchObject({ status: 'recording', progress: { movingSec: 0 } });
});
