import { calculateRideTotals } from '@cycling/core/rides/totals';
import { decodeRideFile } from '@cycling/formats/rides/decodeRideFile';
import { expect, test } from 'vitest';

import { createRideSimulator } from '../../dev/simulator/rideSimulator';
import { pairSimulatedSensors } from '../../dev/simulator/simulatedSensors';
import { startTestRide } from '../support/testRide';
import { createTestSession } from '../support/testSession';
import { readCorpusBytes } from './corpusFiles';

test('edge-810-power.fit replayed as a trainer ride gives the npW of its import within 1 %', async () => {
  const [{ streams }] = decodeRideFile(readCorpusBytes('rides', 'edge-810-power.fit'));
  const importedTotals = calculateRideTotals(streams);
  const session = await createTestSession();
  createRideSimulator(session.services).replayRide(streams);
  await pairSimulatedSensors(session, ['trainer']);
  const { finishRide } = await startTestRide(session, 'indoor');
  await session.services.clock.advance(importedTotals.movingSec * 1000);

  const { ride } = await finishRide();
  expect(ride.movingSec).toBe(importedTotals.movingSec);
  expect(Math.abs(ride.npW / importedTotals.npW - 1)).toBeLessThan(0.01);
});
