import type { RideStreams } from '@cycling/core/rides/streams';
import fc from 'fast-check';

import { createTestStreams } from './rideStreams';

function createValueArbitrary(min: number, max: number): fc.Arbitrary<number | undefined> {
  return fc.option(fc.integer({ min, max }), { nil: undefined });
}

const blockArbitrary = fc.record({
  durationSec: fc.integer({ min: 1, max: 40 }),
  pauseBeforeSec: fc.constantFrom(0, 0, 1, 3, 45, 31 * 86_400),
  startsLap: fc.boolean(),
  speedMs: fc.integer({ min: 10, max: 25_000 }).map((speedMms) => speedMms / 1000),
  powerW: createValueArbitrary(1, 3000),
  hr: createValueArbitrary(40, 220),
  cadenceRpm: createValueArbitrary(1, 200),
  altitudeM: createValueArbitrary(-400, 5000),
});

/** Short rides with pauses, laps and gaps in any combination. */
export function createStreamsArbitrary(hasRoute: boolean): fc.Arbitrary<RideStreams> {
  return fc
    .array(blockArbitrary, { minLength: 1, maxLength: 6 })
    .map((blocks) => createTestStreams(blocks, { hasRoute }));
}
