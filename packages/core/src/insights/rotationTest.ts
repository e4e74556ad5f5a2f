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
  // By cycle, rotation and day. Calculated once, because each resample only picks one rotation per cycle.
  const rotatedResiduals = cycles.map((samples) => {
    const cycleMean = mean(samples.map(({ value }) => value));
    for (const { dayOffset } of samples) sampleCounts[dayOffset]!++;
    return samples.map((_, shift) => {
      const residuals = new Array<number>(dayCount).fill(0);
      samples.forEach(({ dayOffset }, index) => {
        residuals[dayOffset]! += samples[(index + shift) % samples.length]!.value - cycleMean;
      });
      return residuals;
    });
  });

  function findMaxScore(
    getShift: (sampleCount: number) => number,
  ): Omit<ExtremeDay, 'isSignificant'> {
    const residuals = rotatedResiduals.map((rotations) => rotations[getShift(rotations.length)]!);
    let best = { dayOffset: 0, score: 0 };
    for (let dayOffset = 0; dayOffset < dayCount; dayOffset++) {
      let sum = 0;
      for (let index = 0; index < residuals.length; index++) sum += residuals[index]![dayOffset]!;
      const score = sum / Math.sqrt(sampleCounts[dayOffset] || 1);
      if (Math.abs(score) > Math.abs(best.score)) best = { dayOffset, score };
    }
    return best;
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
