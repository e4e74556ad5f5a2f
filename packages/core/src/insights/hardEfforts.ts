import { calculateMeanValue } from '../collections';
import { type CycleDay } from './cyclePatterns';
import type { DatedValue } from './datedValue';

export const EFFORT_DURATION_SEC = 1200;
/** Of FTP. An all-out 20 minutes is about 1.05. */
const MIN_FTP_FRACTIONS = { maximal: 0.95, hard: 0.9, corroborated: 0.85 };
const MIN_RPE = 8;
const MIN_ZONE_5_SEC = 600;
const COMPARISON_DAY_COUNT = 21;
export const MIN_RIDES_PER_DAY = 3;
const BEST_DAY_TOLERANCE_PERCENT = 1;

interface EffortEvidence {
  /** The ride's best 20 minutes. */
  readonly powerW: number;
  readonly ftpW: number | null;
  readonly rpe: number | null;
  readonly hrZone5Sec: number;
}

/**
 * Only a `maximal` effort shows what the rider can do. Heart rate or perceived effort lowers its threshold,
 * because power alone would leave out exactly the efforts of a rider who has lost power.
 */
export function classifyEffort({
  powerW,
  ftpW,
  rpe,
  hrZone5Sec,
}: EffortEvidence): 'easy' | 'hard' | 'maximal' {
  const isCorroborated = (rpe ?? 0) >= MIN_RPE || hrZone5Sec >= MIN_ZONE_5_SEC;
  if (ftpW === null) return isCorroborated ? 'maximal' : 'easy';
  if (powerW >= ftpW * MIN_FTP_FRACTIONS[isCorroborated ? 'corroborated' : 'maximal'])
    return 'maximal';
  return powerW >= ftpW * MIN_FTP_FRACTIONS.hard ? 'hard' : 'easy';
}

/** Each effort as a percentage of the mean within three weeks of it, which removes changes in fitness. */
export function calculateRelativeEfforts(efforts: readonly DatedValue[]): DatedValue[] {
  return efforts.map(({ epochDay, value }) => {
    const nearbyEfforts = efforts.filter(
      (other) => Math.abs(other.epochDay - epochDay) <= COMPARISON_DAY_COUNT,
    );
    return { epochDay, value: (100 * value) / calculateMeanValue(nearbyEfforts)! };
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
