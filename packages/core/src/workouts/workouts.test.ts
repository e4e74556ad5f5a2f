import { TEST_THRESHOLDS } from '@cycling/test/support/rideStreams';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createRideStreams } from '../rides/samples';
import { sliceRideStreams } from '../rides/slice';
import { BUILT_IN_WORKOUTS, createPowerStep, getSuggestedWorkout } from './builtInWorkouts';
import { estimateTss } from './estimate';
import { calculateStepResults } from './results';
import {
  changeIntensity,
  createWorkoutRun,
  extendStep,
  findRunPosition,
  getRunTarget,
  finishRun,
  skipToStep,
} from './run';
import { resolveTarget } from './targets';
import { assertValidBlocks, requiresFtp } from './workout';

const WITHOUT_FTP = { ...TEST_THRESHOLDS, ftpW: null };

const createBlocks = (repeatCount, ...steps) => [{ repeatCount, steps }];
const createRun = (...block) =>
  createWorkoutRun({ id: 'a', name: 'A', blocks: createBlocks(...block) }, TEST_THRESHOLDS, true);

test('every built-in workout is valid and has its own id', () => {
  for (const { blocks } of BUILT_IN_WORKOUTS) expect(() => assertValidBlocks(blocks)).not.toThrow();
  expect(new Set(BUILT_IN_WORKOUTS.map(({ id }) => id)).size).toBe(BUILT_IN_WORKOUTS.length);
});

test.each([200, null])('suggested workouts rise in TSS and suit ftpW %s', (ftpW) => {
  const workouts = ['easy', 'moderate', 'hard'].map((effort) => getSuggestedWorkout(effort, ftpW));
  const [easyTss, moderateTss, hardTss] = workouts.map(({ blocks }) =>
    estimateTss(blocks, TEST_THRESHOLDS),
  );
  expect(moderateTss).toBeGreaterThan(easyTss);
  expect(hardTss).toBeGreaterThan(moderateTss);
  expect(workouts.map(requiresFtp)).toEqual(Array(3).fill(ftpW !== null));
});

describe('resolveTarget', () => {
  test.each([
    [
      { type: 'pctFtp', start: 55, end: 55 },
      { value: 110, zoneIndex: 0, range: { min: 100, max: 120 } },
    ],
    [
      { type: 'watts', start: 300, end: 500 },
      { value: 400, zoneIndex: 6, range: { min: 380, max: 420 } },
    ],
    [
      { type: 'powerZone', zoneIndex: 1 },
      { value: 130, zoneIndex: 1, range: { min: 111, max: 150 } },
    ],
    [
      { type: 'hrZone', zoneIndex: 4 },
      { kind: 'hr', range: { min: 171, max: Infinity } },
    ],
  ])('resolves %j', (target, expected) => {
    expect(resolveTarget(target, 0.5, TEST_THRESHOLDS)).toMatchObject(expected);
  });

  test('resolves only absolute watts without an FTP', () => {
    expect(resolveTarget({ type: 'powerZone', zoneIndex: 1 }, 0, WITHOUT_FTP)).toBeNull();
    expect(resolveTarget({ type: 'watts', start: 150, end: 150 }, 0, WITHOUT_FTP)).toMatchObject({
      value: 150,
      zoneIndex: null,
    });
  });
});

describe('estimateTss', () => {
  test('returns 100 for an hour at 100 % whether or not an FTP is set', () => {
    for (const thresholds of [TEST_THRESHOLDS, WITHOUT_FTP])
      expect(estimateTss(createBlocks(1, createPowerStep(60, 100)), thresholds)).toBeCloseTo(100);
  });

  test('returns 100 for an hour in the HR zone whose middle is LTHR', () => {
    const step = { durationSec: 3600, target: { type: 'hrZone', zoneIndex: 3 } };
    expect(estimateTss(createBlocks(1, step), { ...TEST_THRESHOLDS, lthr: 161 })).toBeCloseTo(100);
  });

  test('matches the integral of a ramp from 0 to 100 %', () => {
    expect(estimateTss(createBlocks(1, createPowerStep(60, 0, 100)), TEST_THRESHOLDS)).toBeCloseTo(
      100 / Math.sqrt(5),
      0,
    );
  });
});

test('an extended ramp holds its end value', () => {
  const run = extendStep(createRun(1, createPowerStep(1, 50, 100)), 10, 60);
  expect([0, 59, 119, 120].map((index) => getRunTarget(run, index)?.value)).toEqual([
    100,
    200,
    200,
    undefined,
  ]);
});

test('no adjustment changes the position or target of an earlier sample', () => {
  const adjustment = fc.constantFrom(
    (run, index) => extendStep(run, index, 7),
    (run, index) => changeIntensity(run, index, -5),
    (run, index) => skipToStep(run, index, findRunPosition(run, index).stepIndex + 1),
  );
  const describeSample = (run, index) => [
    findRunPosition(run, index),
    getRunTarget(run, index)?.value,
  ];
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(20), adjustment)), (events) => {
      let run = createRun(3, createPowerStep(0.25, 80, 120), createPowerStep(0.1, 50));
      const history = [];
      for (const [sampleCount, adjustRun] of events) {
        for (let count = 0; count < sampleCount; count++)
          history.push(describeSample(run, history.length));
        run = adjustRun(run, history.length);
      }
      expect(history.map((_, index) => describeSample(run, index))).toEqual(history);
    }),
  );
});

test('calculateStepResults follows a skipped step, a pause and a trim', () => {
  const run = skipToStep(createRun(2, createPowerStep(1, 100), createPowerStep(1, 50)), 60, 2);
  const samples = Array.from({ length: 200 }, (_, index) => ({
    atMs: 1e12 + 1000 * (index < 90 ? index : index + 500),
    powerW: [200, 170, 130, 400][Math.floor(index / 60)],
  }));
  const finishedRun = finishRun(
    run,
    samples.map(({ atMs }) => atMs),
  );
  const streams = sliceRideStreams(createRideStreams(samples), { startIndex: 20, endIndex: 200 });
  expect(
    calculateStepResults(finishedRun, streams).map((result) => [
      result.endIndex - result.startIndex,
      result.actualValue,
      result.compliance,
    ]),
  ).toEqual([
    [40, 200, 'within'],
    [0, null, null],
    [60, 170, 'below'],
    [60, 130, 'above'],
  ]);
});

describe('calculateStepResults for a rider who holds every target', () => {
  const createSamples = (run, sampleCount) =>
    Array.from({ length: sampleCount }, (_, index) => ({
      atMs: 1e12 + 1000 * index,
      powerW: getRunTarget(run, index).value,
    }));
  const listSampleTimes = (samples) => samples.map(({ atMs }) => atMs);
  const RAMP = createRun(1, createPowerStep(10, 50, 100));

  test.each([
    [
      'an intensity change',
      changeIntensity(createRun(1, createPowerStep(10, 100)), 240, -25),
      0,
      600,
      170,
    ],
    ['an extended ramp', extendStep(RAMP, 0, 600), 0, 1200, 175],
    ['a ramp with a trimmed start', RAMP, 480, 600, 190],
  ])('averages the target over %s', (_title, run, startIndex, endIndex, expectedW) => {
    const samples = createSamples(run, endIndex);
    const streams = sliceRideStreams(createRideStreams(samples), { startIndex, endIndex });
    expect(calculateStepResults(finishRun(run, listSampleTimes(samples)), streams)).toMatchObject([
      { target: { value: expectedW }, compliance: 'within' },
    ]);
  });

  test('ends an unfinished step with its recording after a merge with a longer one', () => {
    const samples = createSamples(RAMP, 600);
    const run = finishRun(RAMP, listSampleTimes(samples.slice(0, 300)));
    expect(calculateStepResults(run, createRideStreams(samples))).toMatchObject([
      { startIndex: 0, endIndex: 300 },
    ]);
  });
});
