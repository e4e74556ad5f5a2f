import { SOURCE_PRIORITIES } from '@cycling/core/recording/readings';
import { createRideSimulator } from '@cycling/dev/simulator/rideSimulator';
import { pairSimulatedSensors } from '@cycling/dev/simulator/simulatedSensors';
import { createFakeLifecycle } from '@cycling/test/fakes/deviceServices';
import { startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';

/** A minute of riding on each side of the suspension. */
async function rideAcrossSuspension(platform, type, sensorIds, suspensionSec) {
  const session = await createTestSession({
    lifecycle: { ...createFakeLifecycle(), hasBackgroundDelivery: platform === 'phone' },
  });
  const { clock } = session.services;
  createRideSimulator(session.services);
  await pairSimulatedSensors(session, sensorIds);
  const { finishRide } = await startTestRide(session, type);
  await clock.advance(60_000);
  clock.jump(suspensionSec * 1000);
  await clock.advance(60_000);
  return { ...session, finishRide };
}

test.each([
  ['browser', 'indoor', ['trainer'], 7200, 120],
  ['browser', 'spin', ['strap'], 300, 120],
  ['browser', 'indoor', ['trainer'], 60, 180],
  ['browser', 'spin', [], 2700, 2820],
  ['browser', 'outdoor', ['strap'], 600, 720],
  ['phone', 'spin', [], 2700, 2820],
  ['phone', 'spin', ['strap'], 2700, 2820],
  ['phone', 'spin', [], 28_800, 120],
])(
  'a %s %s ride with sensors %j, suspended for %i s, has movingSec %i',
  async (platform, type, sensorIds, suspensionSec, movingSec) => {
    const { finishRide } = await rideAcrossSuspension(platform, type, sensorIds, suspensionSec);
    expect((await finishRide()).ride).toMatchObject({ movingSec, elapsedSec: suspensionSec + 120 });
  },
);

test("a watch's late batch fills the suspension of a trainer ride", async () => {
  const { sensors, services, finishRide } = await rideAcrossSuspension(
    'phone',
    'indoor',
    ['trainer'],
    600,
  );
  sensors.addReadings(
    Array.from({ length: 600 }, (_, index) => ({
      sourceId: 'watch',
      priority: SOURCE_PRIORITIES.watch,
      atMs: services.clock.getNowMs() - (659 - index) * 1000,
      hr: 151,
    })),
  );
  const { streams } = await finishRide();
  expect([...streams.channels.hr.slice(60, 660)]).toEqual(Array(600).fill(151));
});
