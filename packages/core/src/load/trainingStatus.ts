import type { TrainingDay } from './trainingDays';

export const BASELINE_DAY_COUNT = 49;
export const STATUS_WINDOW_DAY_COUNT = 90;
const DETRAINING_DAY_COUNT = 28;

export type TrainingStatus = 'baseline' | 'overreaching' | 'detraining' | 'peaking' | 'productive';

export interface StatusAssessment {
  readonly status: TrainingStatus;
  readonly today: TrainingDay;
  /** The CTL 28 days ago, or the seed where the history is shorter. */
  readonly earlierCtl: number;
  readonly maxCtl: number;
  /** From the first ride through today. */
  readonly historyDayCount: number;
}

function selectStatus(
  { today, earlierCtl, maxCtl, historyDayCount }: Omit<StatusAssessment, 'status'>,
  isSeeded: boolean,
): TrainingStatus {
  const { ctl, atl, tsb } = today;
  if (!isSeeded && historyDayCount < BASELINE_DAY_COUNT) return 'baseline';
  if (atl > 1.5 * ctl) return 'overreaching';
  // ctl is 0 when no load lies within LOAD_LOOKBACK_DAY_COUNT.
  if (10 * ctl < 9 * earlierCtl || ctl === 0) return 'detraining';
  return tsb >= 5 && tsb <= 25 && 10 * ctl >= 9 * maxCtl ? 'peaking' : 'productive';
}

/** `days` are the last `STATUS_WINDOW_DAY_COUNT` days, ending today. */
export function assessTrainingStatus(
  days: readonly TrainingDay[],
  { historyDayCount, isSeeded }: { historyDayCount: number; isSeeded: boolean },
): StatusAssessment {
  const figures = {
    today: days.at(-1)!,
    earlierCtl: days.at(-1 - Math.min(DETRAINING_DAY_COUNT, historyDayCount))!.ctl,
    maxCtl: Math.max(...days.map(({ ctl }) => ctl)),
    historyDayCount,
  };
  return { ...figures, status: selectStatus(figures, isSeeded) };
}
