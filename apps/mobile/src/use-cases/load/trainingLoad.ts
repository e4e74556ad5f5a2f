import {
  calculateTrainingDays,
  LOAD_LOOKBACK_DAY_COUNT,
  type TrainingDay,
} from '@cycling/core/load/trainingDays';
import {
  assessTrainingStatus,
  STATUS_WINDOW_DAY_COUNT,
  type StatusAssessment,
} from '@cycling/core/load/trainingStatus';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getTrailingRange,
} from '@cycling/core/time/localDate';
import { readSetting, type Setting } from '../../storage/account/settingRepository';
import { findFirstRideDate } from '../../storage/rides/rideRepository';
import { listDailyLoads } from '../../storage/rides/rideTotalsRepository';
import { getToday, type RiderContext } from '../riderContext';

/** The hours a week that the rider trained before the first stored ride. */
export const USUAL_WEEKLY_HOURS: Setting<number | null> = {
  key: 'usualWeeklyHours',
  defaultValue: null,
};

export interface CurrentForm extends StatusAssessment {
  /** The last 90 days. */
  readonly days: readonly TrainingDay[];
}

/** Load, CTL, ATL and TSB for every day of `range`; all 0 before the first ride. */
export async function loadTrainingDays(
  { store }: RiderContext,
  range: DateRange,
): Promise<TrainingDay[]> {
  const weeklyHours = await readSetting(store, USUAL_WEEKLY_HOURS);
  const firstRideDate = weeklyHours && (await findFirstRideDate(store));
  const seed =
    weeklyHours && firstRideDate ? { localDate: addDays(firstRideDate, -1), weeklyHours } : null;
  const fromDate = addDays(range.fromDate, -LOAD_LOOKBACK_DAY_COUNT);
  return calculateTrainingDays(await listDailyLoads(store, { ...range, fromDate }), range, seed);
}

/** Null before the first ride. */
export async function loadCurrentForm(context: RiderContext): Promise<CurrentForm | null> {
  const firstRideDate = await findFirstRideDate(context.store);
  if (firstRideDate === null) return null;
  const today = getToday(context);
  const days = await loadTrainingDays(context, getTrailingRange(today, STATUS_WINDOW_DAY_COUNT));
  const assessment = assessTrainingStatus(days, {
    historyDayCount: Math.max(0, countDaysBetween(firstRideDate, today) + 1),
    isSeeded: (await readSetting(context.store, USUAL_WEEKLY_HOURS)) !== null,
  });
  return { ...assessment, days };
}
