import { createStreamsArbitrary } from '@cycling/test/support/rideArbitrary';
import { createTestStreams, createVariedStreams } from '@cycling/test/support/rideStreams';
import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { expect, test } from 'vitest';

import { decodeText } from '../text';
import { decodeRideFile } from './decodeRideFile';
import { encodeRideFile } from './encodeRideFile';

const HOSTILE_TITLE = `=1+1 </name><b>"a" & 'b' ../..\\c 🚴`;

const createRide = (streams, overrides = {}) => ({
  title: 'Ride',
  type: 'outdoor',
  utcOffsetMin: -600,
  streams,
  ...overrides,
});
const reimportRide = (ride, format) => decodeRideFile(encodeRideFile(ride, format).content)[0];
const exportText = (ride, format) => decodeText(encodeRideFile(ride, format).content);

test.each([
  ['gpx', true],
  ['tcx', true],
  ['tcx', false],
  ['fit', true],
  ['fit', false],
])('%s round-trips any streams with hasRoute %s', (format, hasRoute) => {
  fc.assert(
    fc.property(createStreamsArbitrary(hasRoute), (streams) => {
      expect(reimportRide(createRide(streams), format).streams).toEqual(streams);
    }),
    { numRuns: 30 },
  );
});

test.each(['gpx', 'tcx'])('%s keeps a title with markup as text, and out of the path', (format) => {
  const ride = createRide(createVariedStreams(5), { title: HOSTILE_TITLE });
  expect(reimportRide(ride, format).title).toBe(HOSTILE_TITLE);
  expect(encodeRideFile(ride, format).name).toBe(`2026-01-09-1-1-name-b-a-b-c-🚴.${format}`);
});

test('gpx has one segment per run between pauses', () => {
  const block = { durationSec: 125, speedMs: 8 };
  const streams = createTestStreams([block, { ...block, pauseBeforeSec: 625 }], { hasRoute: true });
  expect(exportText(createRide(streams), 'gpx').match(/<trkseg>/g)).toHaveLength(2);
});

test('gpx keeps the sensor values of samples without a position', () => {
  const streams = createVariedStreams(20);
  streams.channels.latitudeDeg.fill(NaN, 0, 5);
  streams.channels.longitudeDeg.fill(NaN, 0, 5);
  expect(reimportRide(createRide(streams), 'gpx').streams.channels.powerW).toEqual(
    streams.channels.powerW,
  );
});

test('an indoor ride of 600 samples gives 600 tcx points without positions, and no gpx', () => {
  const ride = createRide(createTestStreams([{ durationSec: 600, powerW: 200 }]), {
    type: 'indoor',
  });
  const tcx = exportText(ride, 'tcx');
  expect(tcx.match(/<Trackpoint>/g)).toHaveLength(600);
  expect(tcx).not.toContain('Position');
  expect(() => encodeRideFile(ride, 'gpx')).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining('no GPS positions') }),
  );
});

test('csv has one row per sample and empty cells for gaps', () => {
  const streams = createTestStreams([
    { durationSec: 1, powerW: 0, altitudeM: -2.5 },
    { durationSec: 1, hr: 140, pauseBeforeSec: 9, startsLap: true },
  ]);
  expect(exportText(createRide(streams), 'csv').split('\r\n')).toEqual([
    'time,elapsed_s,lap,latitude_deg,longitude_deg,altitude_m,distance_m,speed_m_per_s,heart_rate_bpm,power_w,cadence_rpm',
    '2026-01-10T09:00:00Z,0,1,,,-2.5,,,,0,',
    '2026-01-10T09:00:10Z,10,2,,,,,,140,,',
    '',
  ]);
});

test.each(['outdoor', 'indoor', 'spin'])('fit keeps the type %s and the UTC offset', (type) => {
  const ride = createRide(createTestStreams([{ durationSec: 5, hr: 120 }]), { type });
  expect(reimportRide(ride, 'fit')).toMatchObject({ type, utcOffsetMin: -600 });
});

test('an independent parser reads the fit summaries in strict mode', async () => {
  const block = {
    durationSec: 100,
    speedMs: 8,
    powerW: 200,
    hr: 140,
    cadenceRpm: 90,
    altitudeM: (second) => second,
  };
  const { content } = encodeRideFile(
    createRide(createTestStreams([block], { hasRoute: true })),
    'fit',
  );
  const { sessions, laps, records } = await new FitParser({ force: false }).parseAsync(
    content.buffer,
  );
  const totals = {
    total_timer_time: 100,
    total_distance: 800,
    total_ascent: 99,
    avg_speed: 8,
    max_speed: 8,
    avg_power: 200,
    max_power: 200,
    normalized_power: 200,
    avg_heart_rate: 140,
    max_heart_rate: 140,
    avg_cadence: 90,
  };
  expect(sessions).toMatchObject([{ ...totals, sport: 'cycling', num_laps: 1 }]);
  expect(laps).toMatchObject([totals]);
  expect(records[99]).toMatchObject({
    distance: 800,
    altitude: 99,
    position_lat: expect.closeTo(47.007, 3),
  });
});
