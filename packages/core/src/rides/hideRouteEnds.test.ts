import { createTestStreams } from '@cycling/test/support/rideStreams';
import { expect, test } from 'vitest';
import { hideRouteEnds } from './hideRouteEnds';

const createRoute = (durationSec) =>
  createTestStreams([{ durationSec, speedMs: 8, powerW: 200 }], { hasRoute: true });
const getVisibleRange = (values) => [
  values.findIndex(Number.isFinite),
  values.findLastIndex(Number.isFinite),
];

test('hideRouteEnds removes 500 m of positions at each end and nothing else', () => {
  const streams = createRoute(600);
  const { latitudeDeg, longitudeDeg, ...otherChannels } = hideRouteEnds(streams).channels;
  expect([latitudeDeg, longitudeDeg].map(getVisibleRange)).toEqual([
    [63, 536],
    [63, 536],
  ]);
  expect(streams.channels).toMatchObject(otherChannels);
  expect(streams).toEqual(createRoute(600));
});

test('hideRouteEnds measures from the first fix and ignores drift at a standstill', () => {
  const streams = createTestStreams(
    [
      { durationSec: 200, speedMs: 0 },
      { durationSec: 600, speedMs: 8 },
    ],
    { hasRoute: true },
  );
  const { latitudeDeg, longitudeDeg } = streams.channels;
  for (let index = 1; index < 200; index += 2) latitudeDeg[index] += 0.0001;
  for (const values of [latitudeDeg, longitudeDeg]) values.fill(NaN, 0, 20);
  expect(getVisibleRange(hideRouteEnds(streams).channels.latitudeDeg)[0]).toBe(262);
});

test.each([30, 110])(
  'hideRouteEnds removes the whole route of a ride of %d s at 8 m/s',
  (durationSec) => {
    expect(Object.keys(hideRouteEnds(createRoute(durationSec)).channels)).toEqual([
      'distanceM',
      'speedMs',
      'powerW',
    ]);
  },
);
