import { createTestStreams, createVariedStreams } from '@cycling/test/support/rideStreams';
import { expect, test } from 'vitest';
import { createRouteSections, downsampleChannel, getPosition } from './timeline';

test('a 6 h ride yields about as many points as a 30-minute ride, from start to finish', () => {
  for (const durationSec of [1800, 21_600]) {
    const streams = createVariedStreams(durationSec);
    const positions = createRouteSections(streams).flatMap((section) => section.positions);
    expect(positions.length).toSatisfy((count) => count > 1800 && count < 2500);
    expect(positions[0]).toEqual(getPosition(streams, 0));
    expect(positions.at(-1)).toEqual(getPosition(streams, durationSec - 1));
    expect(downsampleChannel(streams, 'hr').length).toSatisfy(
      (count) => count > 200 && count <= 240,
    );
  }
});

test('downsampleChannel keeps gaps and omits power spikes', () => {
  const powersW = [100, 200, null, null, 9000, 300];
  const streams = createTestStreams([
    { durationSec: 480, powerW: (second) => powersW[second % 6] },
  ]);
  expect(downsampleChannel(streams, 'powerW').slice(0, 3)).toEqual([
    [0, 150],
    [2, null],
    [4, 300],
  ]);
});

test('createRouteSections does not connect across a pause', () => {
  const block = { durationSec: 605, speedMs: 8 };
  const streams = createTestStreams([block, { ...block, pauseBeforeSec: 600 }], { hasRoute: true });
  const starts = createRouteSections(streams).filter((section) => !section.continuesPrevious);
  expect(starts.map(({ positions }) => positions[0])).toEqual([
    getPosition(streams, 0),
    getPosition(streams, 605),
  ]);
});
