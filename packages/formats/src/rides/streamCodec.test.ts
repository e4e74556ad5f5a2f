import { createStreamsArbitrary } from '@cycling/test/support/rideArbitrary';
import { createVariedStreams } from '@cycling/test/support/rideStreams';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeRideStreams, encodeRideStreams } from './streamCodec';

test.each([true, false])('round-trips any streams with hasRoute %s', (hasRoute) => {
  fc.assert(
    fc.property(createStreamsArbitrary(hasRoute), (streams) => {
      expect(decodeRideStreams(encodeRideStreams(streams))).toEqual(streams);
    }),
    { numRuns: 40 },
  );
});

test('one hour with every channel takes at most 35 kB', () => {
  expect(encodeRideStreams(createVariedStreams(3600)).length).toBeLessThanOrEqual(35_000);
});

test('refuses truncated bytes and an unknown version', () => {
  const bytes = encodeRideStreams(createVariedStreams(60));
  expect(() => decodeRideStreams(bytes.subarray(0, 100))).toThrow('unexpected EOF');
  expect(() => decodeRideStreams(bytes.with(0, 2))).toThrow('version must be 1, received 2');
});
