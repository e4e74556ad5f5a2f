import { calculateRideMetrics } from '@cycling/core/rides/metrics';
import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import { createVariedStreams, TEST_THRESHOLDS } from '@cycling/test/support/rideStreams';
import { gzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { encodeText } from '../text';
import { decodeRideFile } from './decodeRideFile';
import { encodeRideFile } from './encodeRideFile';
import { decodeRideStreams, encodeRideStreams } from './streamCodec';

const createFile = (format, durationSec) =>
  encodeRideFile(
    { title: 'Ride', type: 'outdoor', utcOffsetMin: 60, streams: createVariedStreams(durationSec) },
    format,
  ).content;
const createPoint = (time) => `<trkpt lat="47" lon="8">${time && `<time>${time}</time>`}</trkpt>`;
const createTrack = (type, ...times) =>
  `<trk><type>${type}</type><trkseg>${times.map(createPoint).join('')}</trkseg></trk>`;
const createGpx = (body, creator = 'test') => encodeText(`<gpx creator="${creator}">${body}</gpx>`);
const expectRefusal = (bytes, cause) =>
  expect(() => decodeRideFile(bytes)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining(cause) }),
  );

const TIME = '2026-01-10T09:00:00Z';

describe.each(['fit', 'gpx', 'tcx'])('%s', (format) => {
  test('gives the same ride when gzipped', () => {
    const bytes = createFile(format, 60);
    expect(decodeRideFile(gzipSync(bytes))).toEqual(decodeRideFile(bytes));
  });

  test('yields the samples of a truncated file', () => {
    const bytes = createFile(format, 200);
    const { powerW } = decodeRideFile(bytes.subarray(0, bytes.length >> 1))[0].streams.channels;
    expect(powerW.length).toBeGreaterThan(90);
    expect(powerW).toEqual(createVariedStreams(powerW.length).channels.powerW);
  });

  test('gives storable streams or a UserFacingError when mutated', () => {
    const bytes = createFile(format, 12);
    // A CRC of 0 is not checked, so mutated values reach the decoder.
    if (format === 'fit') bytes.fill(0, -2);
    return assertSurvivesMutation(bytes, (mutatedBytes) => {
      for (const { streams } of decodeRideFile(mutatedBytes)) {
        const metrics = calculateRideMetrics(streams, TEST_THRESHOLDS);
        expect(JSON.parse(JSON.stringify(metrics))).toEqual(metrics);
        expect(decodeRideStreams(encodeRideStreams(streams))).toEqual(streams);
      }
    });
  });
});

test.each(
  [
    ['empty', new Uint8Array()],
    ['larger than the limit of 100 MB', new Uint8Array(100_000_001)],
    ['not a FIT, GPX or TCX file', encodeText('<html></html>')],
    ['its XML cannot be read', createGpx('<trk></trkseg>')],
    ['checksum', createFile('fit', 10).fill(7, -4, -2)],
    ['no recorded ride data', createGpx('')],
    ['planned route', createGpx(createTrack('cycling', ''))],
    ['planned route', createGpx(createTrack('', '1970-01-01T00:00:05Z'))],
    ['planned route', createGpx('<rte><rtept lat="47" lon="8"/></rte>')],
    [
      'planned route',
      encodeText(
        `<TrainingCenterDatabase><Courses><Course><Track><Trackpoint><Time>${TIME}</Time></Trackpoint>`,
      ),
    ],
    ['its sport is trail running', createGpx(createTrack('trail_running', TIME))],
    ['its sport is motorcycling', createGpx(createTrack('motorcycling', TIME))],
    ['its sport is running', createGpx(createTrack('9', TIME), 'StravaGPX')],
    ['limit of 500,000 samples', createGpx(`<trk>${'<trkpt/>'.repeat(500_001)}</trk>`)],
    ['limit of 2,000 activities', createGpx('<trk/>'.repeat(2001))],
  ].map(([cause, bytes]) => [cause, () => bytes]),
)('refuses a file with the cause "%s"', (cause, getBytes) => expectRefusal(getBytes(), cause));

test.each([
  ['', 'outdoor'],
  ['9', 'outdoor'],
  ['Road Biking', 'outdoor'],
  ['VirtualRide', 'indoor'],
])('the GPX type "%s" is an %s ride', (sportName, expectedType) => {
  expect(decodeRideFile(createGpx(createTrack(sportName, TIME)))[0].type).toBe(expectedType);
});

test.each([
  ['2026-01-10T09:00:00', null],
  ['2026-01-10 09:00:00.1234567Z', null],
  ['2026-01-10T01:00:00-08:00', -480],
])('reads the time %s', (time, utcOffsetMin) => {
  expect(decodeRideFile(createGpx(createTrack('', time)))).toMatchObject([
    { utcOffsetMin, streams: { startAtMs: Date.parse(TIME) } },
  ]);
});

test('joins tracks of one outing with a pause, and separates those of different days', () => {
  const times = [TIME, '2026-01-10T09:00:10Z', '2026-01-11T09:00:00Z'];
  const rides = decodeRideFile(
    createGpx(times.map((time) => createTrack('cycling', time)).join('')),
  );
  expect(rides.map(({ streams }) => [...streams.offsetsSec])).toEqual([[0, 10], [0]]);
});

test('labels take precedence over the title and sport of the file', () => {
  const labels = { title: ' Commute\n home ', sport: { isCycling: true, rideType: 'indoor' } };
  expect(decodeRideFile(createGpx(createTrack('running', TIME)), labels)).toMatchObject([
    { title: 'Commute home', type: 'indoor' },
  ]);
});
