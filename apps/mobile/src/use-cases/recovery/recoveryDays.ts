import type { TrainingDay } from '@cycling/core/load/trainingDays';
import { BASELINE_DAY_COUNT } from '@cycling/core/recovery/baseline';
import { type DailyMetrics, EMPTY_METRICS } from '@cycling/core/recovery/dailyMetrics';
import {
  calculateReadiness,
  calculateRecovery,
  calculateStrain,
  calculateStress,
  type Recovery,
} from '@cycling/core/recovery/scores';
import { addDays, getTrailingRange, type LocalDate } from '@cycling/core/time/localDate';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { findFirstRideDate } from '../../storage/rides/rideRepository';
import { listDailyWorkingSetCounts } from '../../storage/strength/summaryRepository';
import { loadTrainingDays } from '../load/trainingLoad';
import type { RiderContext } from '../riderContext';

interface MeasuredDay extends DailyMetrics {
  /** The 30 days before this one, ascending. */
  readonly previousDays: readonly DailyMetrics[];
}

export interface RecoveryDay extends MeasuredDay {
  readonly recovery: Recovery;
  readonly readiness: number | null;
  readonly stress: number | null;
  readonly strain: number;
  readonly workingSetCount: number;
  readonly training: TrainingDay;
  /** At the end of the day before. Null until the day after the first ride. */
  readonly previousTraining: TrainingDay | null;
  /** Whether the rider has a ride on or before this date. */
  readonly hasRidden: boolean;
}

/** One element for each of the `dayCount` days that end on `toDate`. */
export async function loadMeasuredDays(
  { store }: RiderContext,
  toDate: LocalDate,
  dayCount: number,
): Promise<MeasuredDay[]> {
  const length = dayCount + BASELINE_DAY_COUNT;
  const range = getTrailingRange(toDate, length);
  const storedDays = new Map(
    (await listDailyMetrics(store, range)).map((day) => [day.localDate, day]),
  );
  const days = Array.from({ length }, (_, index) => {
    const localDate = addDays(range.fromDate, index);
    return storedDays.get(localDate) ?? { ...EMPTY_METRICS, localDate };
  });
  return days
    .slice(BASELINE_DAY_COUNT)
    .map((day, index) => ({ ...day, previousDays: days.slice(index, index + BASELINE_DAY_COUNT) }));
}

/** Scores are derived on each read, so that an edited ride or a late sample corrects them. */
export async function loadRecoveryDays(
  context: RiderContext,
  toDate: LocalDate,
  dayCount: number,
): Promise<RecoveryDay[]> {
  const [days, trainingDays, setCounts, firstRideDate] = await Promise.all([
    loadMeasuredDays(context, toDate, dayCount),
    loadTrainingDays(context, getTrailingRange(toDate, dayCount + 1)),
    listDailyWorkingSetCounts(context.store, getTrailingRange(toDate, dayCount)),
    findFirstRideDate(context.store),
  ]);
  const setCountsByDate = new Map(setCounts.map((day) => [day.localDate, day.workingSetCount]));
  return days.map((day, index) => {
    const training = trainingDays[index + 1]!;
    const previousTraining =
      firstRideDate && firstRideDate < day.localDate ? trainingDays[index]! : null;
    const workingSetCount = setCountsByDate.get(day.localDate) ?? 0;
    const recovery = calculateRecovery(day, day.previousDays);
    return {
      ...day,
      recovery,
      readiness: calculateReadiness(recovery.score, previousTraining?.tsb ?? null),
      stress: calculateStress(day, day.previousDays),
      strain: calculateStrain(training.load, workingSetCount),
      workingSetCount,
      training,
      previousTraining,
      hasRidden: firstRideDate !== null && firstRideDate <= day.localDate,
    };
  });
}
