import { expect, test } from 'vitest';
import { createRandom } from '../random';
import { countCompletedCycles, findCyclePatterns } from './cyclePatterns';

const SEEDS = Array.from({ length: 200 }, (_, seed) => seed);
const drawSeverity = (random) => Math.floor(3.5 * random() ** 3);

/** Each returns the generator of one series. */
const NOISE_MODELS = {
  independent: (random) => () => drawSeverity(random),
  sparse: (random) => () => (random() < 0.4 ? null : drawSeverity(random)),
  autocorrelated: (random) => {
    let level = 0;
    return () => 60 + (level = 0.7 * level + 20 * (random() - 0.5));
  },
  fading: (random) => (day) => Math.floor(2 * Math.exp(-day / 40) + 1.5 * random()),
};

function findEffects(cycleCount, generators) {
  const days = Array.from({ length: 7 * cycleCount }, (_, day) => day);
  const allSeries = generators.map((getValue, key) => ({
    key,
    minDifference: 0.3,
    values: days
      .map((epochDay) => ({ epochDay, value: getValue(epochDay) }))
      .filter(({ value }) => value !== null),
  }));
  return findCyclePatterns(allSeries, {
    doseDays: days.filter((day) => day % 7 === 0),
    intervalDays: 7,
  }).map(({ effect }) => effect);
}

test.each(
  Object.keys(NOISE_MODELS).flatMap((model) => [
    [model, 4, 1],
    [model, 16, 1],
    [model, 12, 7],
  ]),
)(
  'findCyclePatterns reports at most 10 of 200 %s noise sets of %d cycles and %d series',
  (model, cycleCount, seriesCount) => {
    const reportingSeeds = SEEDS.filter((seed) => {
      const random = createRandom(seed);
      return findEffects(
        cycleCount,
        Array.from({ length: seriesCount }, () => NOISE_MODELS[model](random)),
      ).some(Boolean);
    });
    expect(reportingSeeds.length).toBeLessThanOrEqual(10);
  },
);

test('findCyclePatterns detects a day-2 effect of two points among six noise series', () => {
  const dayOffsets = SEEDS.slice(0, 20).map((seed) => {
    const random = createRandom(seed);
    const getNausea = (day) => Math.min(3, drawSeverity(random) + (day % 7 === 2 ? 2 : 0));
    return findEffects(12, [getNausea, ...Array(6).fill(() => drawSeverity(random))])[0]?.dayOffset;
  });
  expect(dayOffsets).toEqual(Array(20).fill(2));
});

test('findCyclePatterns reports a noiseless effect after four cycles, not three', () => {
  const getValue = (day) => (day % 7 === 2 ? 2 : 0);
  expect(findEffects(3, [getValue])).toEqual([null]);
  expect(findEffects(4, [getValue])).toEqual([{ dayOffset: 2, mean: 2, otherMean: 0 }]);
});

test('findCyclePatterns reports neither a slow drift nor a single outlier', () => {
  expect(findEffects(12, [(day) => 50 + day / 28, (day) => (day === 16 ? 30 : 0)])).toEqual([
    null,
    null,
  ]);
});

test('findCyclePatterns counts days from each taken dose and omits a skipped week', () => {
  const values = [2, 9, 16, 17].map((epochDay) => ({ epochDay, value: epochDay }));
  const [{ days, sampleCount }] = findCyclePatterns([{ key: 0, values, minDifference: 1 }], {
    doseDays: [0, 15],
    intervalDays: 7,
  });
  expect(days.map(({ mean }) => mean)).toEqual([null, 16, 9.5, null, null, null, null]);
  expect(sampleCount).toBe(3);
});

test('countCompletedCycles counts the last cycle from its seventh day', () => {
  const cycles = { doseDays: [0, 7, 14, 21], intervalDays: 7 };
  expect([26, 27].map((today) => countCompletedCycles(cycles, today))).toEqual([3, 4]);
});
