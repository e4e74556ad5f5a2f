import { createTestStreams, TEST_RIDE_START_MS } from '@cycling/test/support/rideStreams';
import { expect, test } from 'vitest';

import { isSameRide, mergeRideChannels } from './duplicates';
import { getRecordedIntervals } from './segments';

const createRide = (startSec, ...blocks) =>
  createTestStreams(blocks, { startAtMs: TEST_RIDE_START_MS + startSec * 1000 });
const areDuplicates = (first, second) =>
  isSameRide(getRecordedIntervals(first), getRecordedIntervals(second));

test('isSameRide matches a watch file inside a phone ride, but not the next ride', () => {
  const phoneRide = createRide(0, { durationSec: 3600 });
  expect(areDuplicates(phoneRide, createRide(60, { durationSec: 3480 }))).toBe(true);
  expect(areDuplicates(phoneRide, createRide(3900, { durationSec: 1800 }))).toBe(false);
});

test('isSameRide needs more than half of the shorter ride', () => {
  const ride = createRide(0, { durationSec: 1000 });
  expect(areDuplicates(ride, createRide(950, { durationSec: 100 }))).toBe(false);
  expect(areDuplicates(ride, createRide(949, { durationSec: 100 }))).toBe(true);
});

test('isSameRide does not count a 31-day pause as overlap', () => {
  const pausedRide = createRide(
    0,
    { durationSec: 600 },
    { durationSec: 600, pauseBeforeSec: 31 * 86_400 },
  );
  expect(areDuplicates(pausedRide, createRide(86_400, { durationSec: 600 }))).toBe(false);
});

test('mergeRideChannels adds only absent channels, aligned by time', () => {
  const target = createRide(0, { durationSec: 4, powerW: 200 });
  const source = createRide(1, { durationSec: 2, powerW: 215, hr: (second) => 140 + second });
  const mergedStreams = mergeRideChannels(target, source);
  expect([...mergedStreams.channels.powerW]).toEqual([200, 200, 200, 200]);
  expect([...mergedStreams.channels.hr]).toEqual([NaN, 140, 141, NaN]);
  expect(mergeRideChannels(mergedStreams, source)).toBe(mergedStreams);
});

test('mergeRideChannels omits the distance that source covered before target started', () => {
  const mergedStreams = mergeRideChannels(
    createRide(100, { durationSec: 3 }),
    createRide(0, { durationSec: 200, speedMs: 8 }),
  );
  expect([...mergedStreams.channels.distanceM]).toEqual([0, 8, 16]);
});
