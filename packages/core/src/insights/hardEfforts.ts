import { calculateMeanValue, type CycleDay } from './cyclePatterns';
import type { DatedValue } from './datedValue';

export const EFFORT_DURATION_SEC = 1200;
const MIN_FTP_FRACTION = 0.9;
const MIN_RPE = 8;
const MIN_HIGH_HR_SEC = 1200;
/** Heart rate alone also rises in heat and in short intervals, neither of which tests 20 minutes. */
const MIN_FTP_FRACTION_AT_HIGH_HR = 0.8;
const NEIGHBOUR_DAY_COUNT = 21;
export const MIN_RIDES_PER_DAY = 3;
const BEST_DAY_TOLERANCE_PERCENT = 1;

interface EffortEvidence {
  /** The ride's best 20 minutes. */
  readonly powerW: number;
  readonly ftpW: number | null;
  readonly rpe: number | null;
  /** Time in heart rate zones 4 and 5. */
  readonly highHrSec: number;
}

/** Power alone would leave out exactly the efforts of a rider who has lost power. */
export function isHardEffort({ powerW, ftpW, rpe, highHrSec }: EffortEvidence): boolean {
  if (rpe !== null && rpe >= MIN_RPE) return true;
  const hasHighHr = highHrSec >= MIN_HIGH_HR_SEC;
  if (ftpW === null) return hasHighHr;
  return powerW >= ftpW * (hasHighHr ? MIN_FTP_FRACTION_AT_HIGH_HR : MIN_FTP_FRACTION);
}

/** Each effort as a percentage of the mean within three weeks of it, which removes changes in fitness. */
export function calculateRelativeEfforts(efforts: readonly DatedValue[]): DatedValue[] {
  return efforts.map(({ epochDay, value }) => {
    const neighbours = efforts.filter(
      (other) => Math.abs(other.epochDay - epochDay) <= NEIGHBOUR_DAY_COUNT,
    );
    return { epochDay, value: (100 * value) / calculateMeanValue(neighbours)! };
  });
}

/** The days within one point of the best. Empty where all are; null until two days have three rides. */
export function findBestDayOffsets(days: readonly CycleDay[]): number[] | null {
  const rankedDays = days.filter(({ sampleCount }) => sampleCount >= MIN_RIDES_PER_DAY);
  if (rankedDays.length < 2) return null;
  const bestMean = Math.max(...rankedDays.map(({ mean }) => mean!));
  const bestDays = rankedDays.filter(({ mean }) => mean! >= bestMean - BEST_DAY_TOLERANCE_PERCENT);
  return bestDays.length === rankedDays.length ? [] : bestDays.map(({ dayOffset }) => dayOffset);
}
