import {
  addDays,
  type DateRange,
  getTrailingRange,
  toEpochDay,
} from '@cycling/core/time/localDate';
import {
  calculateGoalProgress,
  type GoalProgress,
  type WeightGoal,
} from '@cycling/core/weight/goal';
import {
  calculateWeeklyRate,
  calculateWeightTrend,
  MAX_TREND_AGE_DAY_COUNT,
  TREND_WARM_UP_DAY_COUNT,
  type TrendPoint,
  type WeeklyRate,
} from '@cycling/core/weight/trend';
import { readSetting, type Setting, writeSetting } from '../../storage/account/settingRepository';
import type { Store } from '../../storage/store';
import type { WeightEntry } from '../../storage/weight/schema';
import {
  findFirstWeightDate,
  listDailyWeights,
  listWeightEntries,
} from '../../storage/weight/weightRepository';
import { getToday, type RiderContext } from '../riderContext';

const WEIGHT_GOAL: Setting<WeightGoal | null> = { key: 'weightGoal', defaultValue: null };

export function saveWeightGoal({ store }: RiderContext, goal: WeightGoal | null): Promise<void> {
  return writeSetting(store, WEIGHT_GOAL, goal);
}

export function readWeightGoal(store: Store): Promise<WeightGoal | null> {
  return readSetting(store, WEIGHT_GOAL);
}

/** The trend in `range`, and in the 14 days before it, whose points still stand for its first days. */
export async function readWeightTrend(
  store: Store,
  { fromDate, toDate }: DateRange,
): Promise<TrendPoint[]> {
  const firstDay = toEpochDay(fromDate) - MAX_TREND_AGE_DAY_COUNT;
  const dailyWeights = await listDailyWeights(store, {
    fromDate: addDays(fromDate, -TREND_WARM_UP_DAY_COUNT),
    toDate,
  });
  return calculateWeightTrend(dailyWeights).filter(({ epochDay }) => epochDay >= firstDay);
}

export interface WeightSummary {
  readonly latestEntry: WeightEntry;
  readonly trendKg: number;
  readonly rate: WeeklyRate | null;
  readonly goal: (WeightGoal & GoalProgress) | null;
}

/** Null without any weight. */
export async function loadWeightSummary(context: RiderContext): Promise<WeightSummary | null> {
  const { store } = context;
  const today = getToday(context);
  const [latestEntry] = await listWeightEntries(store, { limit: 1 });
  if (!latestEntry) return null;
  const trend = await readWeightTrend(store, getTrailingRange(latestEntry.localDate, 28));
  const { trendKg } = trend.at(-1)!;
  const rate = calculateWeeklyRate(trend, toEpochDay(today));
  const goal = await readWeightGoal(store);
  return {
    latestEntry,
    trendKg,
    rate,
    goal: goal && {
      ...goal,
      ...calculateGoalProgress(goal, trendKg, rate?.kgPerWeek ?? null, today),
    },
  };
}

/** The trend of the last `dayCount` days, or of all of them. */
export async function loadWeightTrend(
  context: RiderContext,
  dayCount: number | 'all',
): Promise<TrendPoint[]> {
  const toDate = getToday(context);
  const range =
    dayCount === 'all'
      ? { fromDate: (await findFirstWeightDate(context.store)) ?? toDate, toDate }
      : getTrailingRange(toDate, dayCount);
  const firstDay = toEpochDay(range.fromDate);
  return (await readWeightTrend(context.store, range)).filter(
    ({ epochDay }) => epochDay >= firstDay,
  );
}
