import { SECONDS_PER_HOUR } from '../time/localDate';

/** A higher reading is a sensor fault. `powerW <= MAX_VALID_POWER_W` is also false for a gap. */
export const MAX_VALID_POWER_W = 2500;

export const BEST_EFFORT_DURATIONS_SEC: readonly number[] = [
  5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 300, 480, 600, 900, 1200, 1800, 2700, 3600, 5400, 7200,
];

const NP_WINDOW_SEC = 30;
const MAX_EFFORT_INTERRUPTION_SEC = 5;

export interface BestEffort {
  readonly durationSec: number;
  readonly powerW: number;
  /** The index of the effort's first sample. */
  readonly startIndex: number;
}

/** The samples that have valid power. */
export interface PowerSeries {
  readonly sampleIndexes: Uint32Array;
  /** Element `n` is the work of the first `n` valid samples. */
  readonly cumulativeWorkJ: Float64Array;
}

export function createPowerSeries(powersW: Float64Array = new Float64Array()): PowerSeries {
  const sampleIndexes = new Uint32Array(powersW.length);
  const cumulativeWorkJ = new Float64Array(powersW.length + 1);
  let validCount = 0;
  let workJ = 0;
  for (let index = 0; index < powersW.length; index++) {
    const powerW = powersW[index]!;
    if (!(powerW <= MAX_VALID_POWER_W)) continue;
    workJ += powerW;
    sampleIndexes[validCount++] = index;
    cumulativeWorkJ[validCount] = workJ;
  }
  return {
    sampleIndexes: sampleIndexes.subarray(0, validCount),
    cumulativeWorkJ: cumulativeWorkJ.subarray(0, validCount + 1),
  };
}

/** Null without one complete 30 s window. */
export function calculateNormalizedPower({ cumulativeWorkJ }: PowerSeries): number | null {
  const windowCount = cumulativeWorkJ.length - NP_WINDOW_SEC;
  if (windowCount < 1) return null;
  let fourthPowerSum = 0;
  for (let index = 0; index < windowCount; index++) {
    const meanW =
      (cumulativeWorkJ[index + NP_WINDOW_SEC]! - cumulativeWorkJ[index]!) / NP_WINDOW_SEC;
    fourthPowerSum += meanW * meanW * meanW * meanW;
  }
  return Math.sqrt(Math.sqrt(fourthPowerSum / windowCount));
}

export function calculateTss(powerSec: number, npW: number, ftpW: number): number {
  return (100 * powerSec * npW * npW) / (SECONDS_PER_HOUR * ftpW * ftpW);
}

/** The second of each valid sample, on a clock that skips short interruptions. */
function getEffortTimesSec(sampleIndexes: Uint32Array, offsetsSec: Uint32Array): Uint32Array {
  const timesSec = new Uint32Array(sampleIndexes.length);
  for (let index = 1; index < timesSec.length; index++) {
    const stepSec = offsetsSec[sampleIndexes[index]!]! - offsetsSec[sampleIndexes[index - 1]!]!;
    timesSec[index] =
      timesSec[index - 1]! + (stepSec - 1 > MAX_EFFORT_INTERRUPTION_SEC ? stepSec : 1);
  }
  return timesSec;
}

/**
 * The highest mean power of each duration that the ride's power covers. A pause or dropout above
 * 5 s counts as 0 W: two intervals with a rest between them are not one effort.
 */
export function findBestEfforts(series: PowerSeries, offsetsSec: Uint32Array): BestEffort[] {
  const { sampleIndexes, cumulativeWorkJ } = series;
  const validCount = sampleIndexes.length;
  const timesSec = getEffortTimesSec(sampleIndexes, offsetsSec);
  return BEST_EFFORT_DURATIONS_SEC.filter((durationSec) => durationSec <= validCount).map(
    (durationSec) => {
      let bestWorkJ = -1;
      let bestIndex = 0;
      for (let index = 0, endIndex = 0; endIndex < validCount; index++) {
        const endSec = timesSec[index]! + durationSec;
        while (endIndex < validCount && timesSec[endIndex]! < endSec) endIndex++;
        const workJ = cumulativeWorkJ[endIndex]! - cumulativeWorkJ[index]!;
        if (workJ > bestWorkJ) {
          bestWorkJ = workJ;
          bestIndex = index;
        }
      }
      return {
        durationSec,
        powerW: bestWorkJ / durationSec,
        startIndex: sampleIndexes[bestIndex]!,
      };
    },
  );
}
