import {
  applyMorningReading,
  type DailyMetrics,
  EMPTY_METRICS,
} from '@cycling/core/recovery/dailyMetrics';
import type { Night } from '@cycling/core/recovery/sleep';
import type { DaySummary } from '@cycling/core/recovery/summarizeDays';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import { runTransaction, splitIntoBatches, type Store } from '../store';
import { listManualSleep, listMorningReadings } from './manualEntryRepository';

const METRIC_COLUMNS = Object.keys(EMPTY_METRICS) as (keyof typeof EMPTY_METRICS)[];

/** The dates that have any value, ascending: health data, morning readings and sleep entered by hand. */
export async function listDailyMetrics(store: Store, range: DateRange): Promise<DailyMetrics[]> {
  const rows = await store.db
    .selectFrom('dailyMetrics')
    .select(['localDate', ...METRIC_COLUMNS])
    .where('userId', '=', store.userId)
    .where('localDate', '>=', range.fromDate)
    .where('localDate', '<=', range.toDate)
    .execute();
  const days = new Map<LocalDate, DailyMetrics>(rows.map((row) => [row.localDate, row]));
  const getDay = (localDate: LocalDate): DailyMetrics =>
    days.get(localDate) ?? { ...EMPTY_METRICS, localDate };
  for (const reading of await listMorningReadings(store, range))
    days.set(reading.localDate, applyMorningReading(getDay(reading.localDate), reading));
  for (const { localDate, sleepMin } of await listManualSleep(store, range))
    days.set(localDate, { ...getDay(localDate), sleepMin });
  return [...days.keys()].sort().map(getDay);
}

/** Replaces everything that was derived from health data within `range`. */
export function replaceDaySummaries(
  store: Store,
  range: DateRange,
  summaries: readonly DaySummary[],
): Promise<void> {
  return runTransaction(store, async ({ db, userId }) => {
    await db
      .deleteFrom('dailyMetrics')
      .where('userId', '=', userId)
      .where('localDate', '>=', range.fromDate)
      .where('localDate', '<=', range.toDate)
      .execute();
    const rows = summaries.map(({ metrics, night }) => ({
      ...metrics,
      userId,
      nightJson: night && JSON.stringify(night),
    }));
    for (const batch of splitIntoBatches(rows))
      await db.insertInto('dailyMetrics').values(batch).execute();
  });
}

export async function findTrackedNight(
  { db, userId }: Store,
  localDate: LocalDate,
): Promise<Night | null> {
  const row = await db
    .selectFrom('dailyMetrics')
    .select('nightJson')
    .where('userId', '=', userId)
    .where('localDate', '=', localDate)
    .executeTakeFirst();
  return row?.nightJson ? (JSON.parse(row.nightJson) as Night) : null;
}
