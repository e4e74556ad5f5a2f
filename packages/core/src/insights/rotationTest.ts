import { mean } from 'simple-statistics';
import { createRandom } from '../random';

export interface CycleSample {
  /** Days since the dose. */
  readonly dayOffset: number;
  readonly value: number;
}

const RESAMPLE_COUNT = 1999;
/** Fixed, so that the same data always gives the same result. */
const RESAMPLE_SEED = 1;
/** A rotation that equals the observed statistic up to rounding counts against the effect. */
const TIE_TOLERANCE = 1e-9;

export interface ExtremeDay {
  readonly dayOffset: number;
  /** The day's summed deviation from its cycles' means, over the root of its sample count. */
  readonly score: number;
  readonly isSignificant: (alpha: number) => boolean;
}

/**
 * The day that deviates most from the means of its own cycles. Its test rotates each cycle by a random
 * amount, which keeps differences between cycles and runs of similar days. It compares the largest
 * score of any day, so picking the day after seeing the data needs no further correction.
 */
export function findExtremeDay(
  cycles: readonly (readonly CycleSample[])[],
  dayCount: number,
): ExtremeDay {
  const sampleCounts = new Array<number>(dayCount).fill(0);
  const residualCycles = cycles.map((samples) => {
    const cycleMean = mean(samples.map(({ value }) => value));
    for (const { dayOffset } of samples) sampleCounts[dayOffset]!++;
    return samples.map(({ dayOffset, value }) => ({ dayOffset, value: value - cycleMean }));
  });

  function findMaxScore(
    getShift: (sampleCount: number) => number,
  ): Omit<ExtremeDay, 'isSignificant'> {
    const sums = new Array<number>(dayCount).fill(0);
    for (const samples of residualCycles) {
      const shift = getShift(samples.length);
      for (let index = 0; index < samples.length; index++) {
        sums[samples[index]!.dayOffset]! += samples[(index + shift) % samples.length]!.value;
      }
    }
    return sums
      .map((sum, dayOffset) => ({
        dayOffset,
        score: sum / Math.sqrt(sampleCounts[dayOffset] || 1),
      }))
      .reduce((best, day) => (Math.abs(day.score) > Math.abs(best.score) ? day : best));
  }

  const observedMaximum = findMaxScore(() => 0);
  return {
    ...observedMaximum,
    isSignificant(alpha) {
      const getRandom = createRandom(RESAMPLE_SEED);
      const maxExtremeCount = alpha * (RESAMPLE_COUNT + 1);
      let extremeCount = 1;
      for (let index = 0; index < RESAMPLE_COUNT && extremeCount <= maxExtremeCount; index++) {
        const { score } = findMaxScore((sampleCount) => Math.floor(getRandom() * sampleCount));
        if (Math.abs(score) >= Math.abs(observedMaximum.score) - TIE_TOLERANCE) extremeCount++;
      }
      return extremeCount <= maxExtremeCount;
    },
  };
}
