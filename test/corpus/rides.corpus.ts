import { readdirSync } from 'node:fs';

import { calculateRideMetrics } from '@cycling/core/rides/metrics';
import { decodeRideFile } from '@cycling/formats/rides/decodeRideFile';
import { encodeRideFile } from '@cycling/formats/rides/encodeRideFile';
import { getExportRestriction } from '@cycling/formats/rides/exportFormats';
import { decodeRideStreams, encodeRideStreams } from '@cycling/formats/rides/streamCodec';
import { describe, expect, test } from 'vitest';
import { memoryPages, validateXML } from 'xmllint-wasm';

import { TEST_THRESHOLDS } from '../support/rideStreams';
import { getCorpusPath, readCorpusBytes, readCorpusJson, readCorpusText } from './corpusFiles';

// These totals disagree with the records of their own files.
const DISTANCE_EXEMPT_FILE = 'stages-m200-power-spike.fit';
const MOVING_TIME_EXEMPT_FILE = 'bryton-1803-compressed-timestamps.fit';

const expectations = readCorpusJson('rides', 'expected.json');
const isCycling = ({ sport }) => sport === 'cycling' || sport === 'multisport';
const decodeCorpusFile = (file) => decodeRideFile(readCorpusBytes('rides', file));
const exportRide = (ride, format) =>
  encodeRideFile({ ...ride, title: '<b>"Col" & 🚴</b>', utcOffsetMin: 60 }, format).content;

function expectWithinPercent(name, actual, expected, tolerancePercent) {
  const errorPercent = Math.abs(100 * (actual / expected - 1));
  expect(errorPercent, `${name} is ${actual}, expected ${expected}`).toBeLessThanOrEqual(
    tolerancePercent,
  );
}

describe.each(expectations.filter(isCycling))('$file', (expected) => {
  const rides = decodeCorpusFile(expected.file);
  const [ride] = rides;
  const calculateMetrics = (streams) =>
    calculateRideMetrics(streams, { ...TEST_THRESHOLDS, ftpW: expected.ftpW || null });
  const metrics = calculateMetrics(ride.streams);

  test('agrees with the totals of its device', () => {
    expect(rides).toHaveLength(1);
    expect(metrics.movingSec).toBeGreaterThan(600);
    if (expected.startAt)
      expect(Math.abs(ride.streams.startAtMs - Date.parse(expected.startAt))).toBeLessThanOrEqual(
        2000,
      );
    if (expected.npW) expectWithinPercent('npW', metrics.npW, expected.npW, 3);
    if (expected.ftpW && expected.tss) expectWithinPercent('tss', metrics.tss, expected.tss, 5);
    if (expected.distanceM && expected.file !== DISTANCE_EXEMPT_FILE) {
      expectWithinPercent('distanceM', metrics.distanceM, expected.distanceM, 2);
    }
    if (expected.file.includes('.fit') && expected.file !== MOVING_TIME_EXEMPT_FILE) {
      expectWithinPercent(
        'movingSec',
        metrics.movingSec,
        expected.timerSec ?? expected.distinctTimestampCount,
        5,
      );
    }
  });

  test('keeps its metrics through the storage codec', () => {
    expect(calculateMetrics(decodeRideStreams(encodeRideStreams(ride.streams)))).toEqual(metrics);
  });

  const formats = ['gpx', 'tcx', 'fit'].filter(
    (format) => !getExportRestriction(format, ride.streams),
  );
  test.each(formats)('keeps its metrics through a %s export', (format) => {
    const reimportedMetrics = calculateMetrics(decodeRideFile(exportRide(ride, format))[0].streams);
    const { ascentM, laps, routeThumbnail, ...exactMetrics } = metrics;
    expect(reimportedMetrics).toMatchObject(exactMetrics);
    expect(reimportedMetrics.laps.map(({ startIndex }) => startIndex)).toEqual(
      laps.map(({ startIndex }) => startIndex),
    );
    expect(reimportedMetrics.routeThumbnail === null).toBe(routeThumbnail === null);
    // FIT stores altitude in steps of 0.2 m.
    if (ascentM) expectWithinPercent('ascentM', reimportedMetrics.ascentM, ascentM, 1);
  });
});

test.each(expectations.filter((expected) => !isCycling(expected)))(
  'refuses $file as $sport',
  ({ file, sport }) => {
    expect(() => decodeCorpusFile(file)).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining(sport) }),
    );
  },
);

describe.each(['gpx', 'tcx'])('%s schema', (format) => {
  const readSchema = (fileName) => ({ fileName, contents: readCorpusText('schemas', fileName) });
  const schemaName = `${format}-with-extensions.xsd`;
  const validateDocuments = (xml) =>
    validateXML({
      xml,
      schema: readSchema(schemaName),
      preload: readdirSync(getCorpusPath('schemas'))
        .filter((name) => name.endsWith('.xsd') && name !== schemaName)
        .map(readSchema),
      maxMemoryPages: memoryPages.GiB,
    });

  test('accepts the export of every ride', async () => {
    const documents = expectations.filter(isCycling).flatMap(({ file }) => {
      const [ride] = decodeCorpusFile(file);
      return getExportRestriction(format, ride.streams)
        ? []
        : [{ fileName: `${file}.xml`, contents: exportRide(ride, format) }];
    });
    const { valid, errors } = await validateDocuments(documents);
    expect({ valid, errors: errors.slice(0, 3) }).toEqual({ valid: true, errors: [] });
  });

  test('rejects an export whose power extension is made invalid', async () => {
    const xml = new TextDecoder().decode(
      exportRide(decodeCorpusFile('zwift-power.fit')[0], format),
    );
    const contents = xml.replace(/Watts>\d+/, 'Watts>-1.5');
    expect((await validateDocuments([{ fileName: 'ride.xml', contents }])).valid).toBe(false);
  });
});
