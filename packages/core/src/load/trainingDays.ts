import { type DateRange, fromEpochDay, type LocalDate, toEpochDay } from '../time/localDate';

const CTL_DAY_COUNT = 42;
const ATL_DAY_COUNT = 7;
const SEED_LOAD_PER_HOUR = 50;

/** Older load keeps under 0.001 % of its weight in CTL, so no calculation reads further back. */
export const LOAD_LOOKBACK_DAY_COUNT = 12 * CTL_DAY_COUNT;

export interface DailyLoad {
  readonly localDate: LocalDate;
  readonly load: number;
}

/** The values at the end of `localDate`. */
export interface TrainingDay extends DailyLoad {
  readonly ctl: number;
  readonly atl: number;
  readonly tsb: number;
}

/** Sets CTL and ATL at the end of `localDate`. */
interface LoadSeed {
  readonly localDate: LocalDate;
  readonly weeklyHours: number;
}

/** One element per day of `range`. `dailyLoads` is ascending, and includes the days before `range`. */
export function calculateTrainingDays(
  dailyLoads: readonly DailyLoad[],
  range: DateRange,
  seed: LoadSeed | null,
): TrainingDay[] {
  const loadsByDay = new Map(dailyLoads.map((day) => [toEpochDay(day.localDate), day.load]));
  const fromDay = toEpochDay(range.fromDate);
  const toDay = toEpochDay(range.toDate);
  const seedDay = seed ? toEpochDay(seed.localDate) : Infinity;
  const firstLoadDay = dailyLoads[0] ? toEpochDay(dailyLoads[0].localDate) : Infinity;
  const trainingDays: TrainingDay[] = [];
  let ctl = 0;
  let atl = 0;
  for (let day = Math.min(fromDay, seedDay, firstLoadDay); day <= toDay; day++) {
    const load = loadsByDay.get(day) ?? 0;
    ctl += (load - ctl) / CTL_DAY_COUNT;
    atl += (load - atl) / ATL_DAY_COUNT;
    if (seed && day === seedDay) ctl = atl = (seed.weeklyHours * SEED_LOAD_PER_HOUR) / 7;
    if (day >= fromDay) {
      trainingDays.push({ localDate: fromEpochDay(day), load, ctl, atl, tsb: ctl - atl });
    }
  }
  return trainingDays;
}
