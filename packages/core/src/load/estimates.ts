import { calculateMean } from '../collections';
import { resolveThresholds, type ThresholdHistory } from '../rider/thresholds';
import { addDays, type LocalDate } from '../time/localDate';

const RESTING_HR_DAY_COUNT = 7;

/** FTP as a fraction of the best power of each duration in seconds. */
const FTP_FRACTIONS: Readonly<Record<number, number>> = { 1200: 0.95, 3600: 1 };

/** Null for a duration that says too little about FTP. */
export function estimateFtpW(effort: { durationSec: number; powerW: number }): number | null {
  const fraction = FTP_FRACTIONS[effort.durationSec];
  return fraction ? Math.round(fraction * effort.powerW) : null;
}

export interface Vo2MaxEstimate {
  readonly localDate: LocalDate;
  /** In ml/kg/min. */
  readonly vo2Max: number;
  /** False where the profile's resting heart rate was the fallback. */
  readonly isMeasured: boolean;
}

/** Uth's formula, with the mean of the resting heart rates measured in the 7 days to `localDate`. */
export function estimateVo2Max(
  history: ThresholdHistory,
  restingHrByDate: ReadonlyMap<LocalDate, number | null>,
  localDate: LocalDate,
): Vo2MaxEstimate {
  const thresholds = resolveThresholds(history, localDate);
  const readings = Array.from({ length: RESTING_HR_DAY_COUNT }).flatMap(
    (_, dayIndex) => restingHrByDate.get(addDays(localDate, -dayIndex)) ?? [],
  );
  const isMeasured = readings.length > 0;
  const restingHr = calculateMean(readings) ?? thresholds.restingHr;
  return { localDate, vo2Max: (15.3 * thresholds.maxHr) / restingHr, isMeasured };
}
