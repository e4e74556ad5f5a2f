import type { MorningReading } from '@cycling/core/recovery/dailyMetrics';
import type { Instant } from '@cycling/core/time/instant';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import type { Store } from '../store';
import type { ManualSleep } from './schema';

export function listManualSleep({ db, userId }: Store, range: DateRange): Promise<ManualSleep[]> {
  return db
    .selectFrom('manualSleep')
    .select(['localDate', 'startAtMs', 'endAtMs', 'utcOffsetMin', 'sleepMin'])
    .where('userId', '=', userId)
    .where((column) => column.between('localDate', range.fromDate, range.toDate))
    .orderBy('localDate')
    .execute();
}

export async function upsertManualSleep({ db, userId }: Store, sleep: ManualSleep): Promise<void> {
  await db
    .replaceInto('manualSleep')
    .values({ ...sleep, userId })
    .execute();
}

export function listMorningReadings(
  { db, userId }: Store,
  range: DateRange,
): Promise<(MorningReading & Instant)[]> {
  return db
    .selectFrom('morningReading')
    .select(['localDate', 'atMs', 'utcOffsetMin', 'rmssdMs', 'restingHr'])
    .where('userId', '=', userId)
    .where((column) => column.between('localDate', range.fromDate, range.toDate))
    .execute();
}

export async function upsertMorningReading(
  { db, userId }: Store,
  reading: MorningReading & Instant,
): Promise<void> {
  await db
    .replaceInto('morningReading')
    .values({ ...reading, userId })
    .execute();
}

export async function deleteManualEntry(
  { db, userId }: Store,
  table: 'manualSleep' | 'morningReading',
  localDate: LocalDate,
): Promise<void> {
  await db
    .deleteFrom(table)
    .where('userId', '=', userId)
    .where('localDate', '=', localDate)
    .execute();
}
