import { createMutationArbitrary } from '@cycling/test/support/mutations';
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

test('mutated bytes decode to channels of equal length, or throw an error that names the cause', () => {
  const original = encodeRideStreams(createVariedStreams(60));
  fc.assert(
    fc.property(createMutationArbitrary(original), (bytes) => {
      let streams;
      try {
        streams = decodeRideStreams(bytes);
      } catch (error) {
        expect(error.message).toMatch(/must be|unexpected EOF|invalid (block|length|distance)/);
        return;
      }
      for (const values of Object.values(streams.channels))
        expect(values).toHaveLength(streams.offsetsSec.length);
    }),
    { numRuns: 1000, examples: [[original.subarray(0, 5)]] },
  );
});
