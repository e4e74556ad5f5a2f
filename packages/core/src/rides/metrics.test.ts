import {
  createTestStreams,
  createVariedStreams,
  TEST_THRESHOLDS,
} from '@cycling/test/support/rideStreams';
import { describe, expect, test } from 'vitest';

import { resolveThresholds } from '../rider/thresholds';
import { calculateRideMetrics } from './metrics';
import { sliceRideStreams } from './slice';
import { scaleTrimp } from './trimp';

const calculateMetrics = (blocks, thresholds = {}) =>
  calculateRideMetrics(createTestStreams(blocks), { ...TEST_THRESHOLDS, ...thresholds });

const findEffort = (metrics, durationSec) =>
  metrics.bestEfforts.find((effort) => effort.durationSec === durationSec);

describe('power', () => {
  test('3600 s at 200 W uses the ftpW of the ride date', () => {
    const entries = [
      { kind: 'ftpW', effectiveDate: '2026-01-01', value: 200 },
      { kind: 'ftpW', effectiveDate: '2026-03-01', value: 250 },
    ];
    const history = { birthYear: 1990, sex: 'male', hrZoneMethod: 'max', entries };
    const blocks = [{ durationSec: 3600, powerW: 200 }];
    expect(calculateMetrics(blocks, resolveThresholds(history, '2026-01-10'))).toMatchObject({
      npW: 200,
      intensityFactor: 1,
      tss: 100,
      workKj: 720,
      measuredLoad: { load: 100, source: 'power' },
      powerZoneSeconds: [0, 0, 0, 3600, 0, 0, 0],
    });
    expect(calculateMetrics(blocks, resolveThresholds(history, '2026-03-10'))).toMatchObject({
      tss: 64,
      powerZoneSeconds: [0, 0, 3600, 0, 0, 0, 0],
    });
  });

  test('omits gaps and values above 2500 W, and keeps zeros', () => {
    const metrics = calculateMetrics([
      { durationSec: 60, powerW: 300 },
      { durationSec: 60 },
      { durationSec: 1, powerW: 2501 },
      { durationSec: 60, powerW: 0 },
    ]);
    expect(metrics).toMatchObject({ avgPowerW: 150, maxPowerW: 300, movingSec: 181 });
    expect(metrics.powerZoneSeconds).toEqual([60, 0, 0, 0, 0, 60, 0]);
    expect(metrics.tss).toBeCloseTo((120 / 36) * metrics.intensityFactor ** 2);
  });

  test('npW uses complete 30 s windows only', () => {
    expect(calculateMetrics([{ durationSec: 29, powerW: 200 }])).toMatchObject({
      npW: null,
      tss: null,
    });
    const { npW } = calculateMetrics([
      { durationSec: 30, powerW: 100 },
      { durationSec: 1, powerW: 1600 },
    ]);
    expect(npW).toBeCloseTo(((100 ** 4 + 150 ** 4) / 2) ** 0.25);
  });

  test('bestEfforts locates each maximum and omits durations longer than the ride', () => {
    const metrics = calculateMetrics([
      { durationSec: 100, powerW: 100 },
      { durationSec: 60, powerW: 400 },
      { durationSec: 60, powerW: 200 },
    ]);
    expect(findEffort(metrics, 60)).toEqual({ durationSec: 60, powerW: 400, startIndex: 100 });
    expect(findEffort(metrics, 120).powerW).toBe(300);
    expect(metrics.bestEfforts.at(-1).durationSec).toBe(180);
  });

  test.each([
    [5, 300],
    [300, 225],
  ])('a pause of %i s gives a 1200 s effort of %i W', (pauseBeforeSec, expectedW) => {
    const block = { durationSec: 600, powerW: 300 };
    expect(findEffort(calculateMetrics([block, { ...block, pauseBeforeSec }]), 1200).powerW).toBe(
      expectedW,
    );
  });
});

describe('heart rate', () => {
  test('3600 s at lthr gives trimp 166.9 and load 100', () => {
    const metrics = calculateMetrics([{ durationSec: 3600, hr: 169 }]);
    expect(metrics.trimp).toBeCloseTo(166.9, 1);
    expect(metrics.measuredLoad).toEqual({ load: expect.closeTo(100), source: 'hr' });
    expect(metrics.hrZoneSeconds).toEqual([0, 0, 0, 3600, 0]);
  });

  test('trimp is summed per second', () => {
    const { trimp } = calculateMetrics([
      { durationSec: 1800, hr: 120 },
      { durationSec: 1800, hr: 180 },
    ]);
    expect(trimp).toBeCloseTo(131.1, 1);
  });

  test('trimp and scaleTrimp match published examples', () => {
    const rider = { sex: 'male', restingHr: 60, maxHr: 185, lthr: 163 };
    expect(calculateMetrics([{ durationSec: 3600, hr: 163 }], rider).trimp).toBeCloseTo(153.94, 2);
    expect(scaleTrimp(333, rider)).toBeCloseTo(216.32, 2);
    expect(Math.floor(scaleTrimp(333, { ...rider, maxHr: 190 }))).toBe(239);
    expect(Math.floor(scaleTrimp(333, { ...rider, maxHr: 190, lthr: null }))).toBe(199);
  });

  test.each([
    ['female', 1.67],
    ['unspecified', 1.795],
  ])('clamps the reserve fraction and uses the exponent of sex %s', (sex, exponent) => {
    const { trimp } = calculateMetrics(
      [
        { durationSec: 60, hr: 220 },
        { durationSec: 60, hr: 40 },
      ],
      { sex },
    );
    expect(trimp).toBeCloseTo(0.64 * Math.exp(exponent));
  });
});

describe('measuredLoad', () => {
  const blocks = [
    { durationSec: 1800, powerW: 100, hr: 169 },
    { durationSec: 1800, hr: 169 },
  ];

  test('adds scaled trimp for the seconds without power', () => {
    expect(calculateMetrics(blocks).measuredLoad).toEqual({
      load: expect.closeTo(62.5),
      source: 'mixed',
    });
  });

  test('uses heart rate for every second when ftpW is null', () => {
    expect(calculateMetrics(blocks, { ftpW: null })).toMatchObject({
      npW: 100,
      powerZoneSeconds: null,
      measuredLoad: { load: expect.closeTo(100), source: 'hr' },
    });
  });

  test('is null without power and heart rate', () => {
    expect(calculateMetrics([{ durationSec: 60, speedMs: 8 }]).measuredLoad).toBeNull();
  });
});

describe('totals', () => {
  test('ascentM ignores reversals under 4 m and altitude gained in a pause', () => {
    const altitudesM = [100, 103, 100, 110, 107, 120, 110, 115];
    const { ascentM } = calculateMetrics([
      { durationSec: altitudesM.length, altitudeM: (second) => altitudesM[second] },
      { durationSec: 3, pauseBeforeSec: 600, altitudeM: (second) => 900 + second },
    ]);
    expect(ascentM).toBe(20 + 5 + 2);
  });

  test('laps partition the time and distance', () => {
    const metrics = calculateMetrics([
      { durationSec: 100, speedMs: 10, powerW: 150, cadenceRpm: 90 },
      { durationSec: 50, speedMs: 6, cadenceRpm: 0, startsLap: true, pauseBeforeSec: 20 },
    ]);
    expect(metrics).toMatchObject({
      movingSec: 150,
      elapsedSec: 170,
      distanceM: 1300,
      avgCadenceRpm: 90,
    });
    expect(metrics.laps).toMatchObject([
      { startIndex: 0, movingSec: 100, distanceM: 1000, avgPowerW: 150 },
      { startIndex: 100, movingSec: 50, distanceM: 300, avgPowerW: null, avgSpeedMs: 6 },
    ]);
  });

  test('slicing off a 15 km drive leaves 30 km and recalculates efforts and load', () => {
    const streams = createTestStreams([
      { durationSec: 3600, speedMs: 30_000 / 3600, powerW: 200 },
      { durationSec: 600, speedMs: 25, powerW: 900 },
    ]);
    const metrics = calculateRideMetrics(
      sliceRideStreams(streams, { startIndex: 0, endIndex: 3600 }),
      TEST_THRESHOLDS,
    );
    expect(metrics).toMatchObject({ distanceM: 30_000, measuredLoad: { load: 100 } });
    expect(findEffort(metrics, 60).powerW).toBe(200);
  });

  test('routeThumbnail fills its square with few points, and the metrics survive JSON', () => {
    const metrics = calculateRideMetrics(createVariedStreams(3000), TEST_THRESHOLDS);
    const coordinates = metrics.routeThumbnail.flat();
    expect([Math.min(...coordinates), Math.max(...coordinates)]).toEqual([0, 100]);
    expect(metrics.routeThumbnail.length).toBeLessThan(60);
    expect(JSON.parse(JSON.stringify(metrics))).toEqual(metrics);
  });
});
