import { type DateRange, type LocalDate, toEpochDay } from '@cycling/core/time/localDate';
import type { DailyWeight } from '@cycling/core/weight/trend';
import { splitIntoBatches, type Store } from '../store';
import type { WeightEntry } from './schema';

const ENTRY_COLUMNS = ['id', 'atMs', 'utcOffsetMin', 'localDate', 'weightKg', 'source'] as const;

export async function saveWeightEntries(
  { db, userId }: Store,
  entries: readonly WeightEntry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    await db
      .replaceInto('weightEntry')
      .values(batch.map((entry) => ({ ...entry, userId })))
      .execute();
  }
}

export function saveWeightEntry(store: Store, entry: WeightEntry): Promise<void> {
  return saveWeightEntries(store, [entry]);
}

export async function deleteWeightEntries(
  { db, userId }: Store,
  ids: readonly string[],
  source: WeightEntry['source'],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await db
      .deleteFrom('weightEntry')
      .where('userId', '=', userId)
      .where('id', 'in', batch)
      .where('source', '=', source)
      .execute();
  }
}

export async function saveWeightTombstones(
  { db, userId }: Store,
  ids: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await db
      .replaceInto('weightTombstone')
      .values(batch.map((id) => ({ userId, id })))
      .execute();
  }
}

/** Maps each known id to its entry, or to null where it has a tombstone. */
export async function findWeightsById(
  { db, userId }: Store,
  ids: readonly string[],
): Promise<Map<string, WeightEntry | null>> {
  const entriesById = new Map<string, WeightEntry | null>();
  for (const batch of splitIntoBatches(ids)) {
    const entries = await db
      .selectFrom('weightEntry')
      .select(ENTRY_COLUMNS)
      .where('userId', '=', userId)
      .where('id', 'in', batch)
      .execute();
    const tombstones = await db
      .selectFrom('weightTombstone')
      .select('id')
      .where('userId', '=', userId)
      .where('id', 'in', batch)
      .execute();
    for (const entry of entries) entriesById.set(entry.id, entry);
    for (const { id } of tombstones) entriesById.set(id, null);
  }
  return entriesById;
}

/** Newest first. */
export function listWeightEntries(
  { db, userId }: Store,
  { range, limit }: { readonly range?: DateRange; readonly limit?: number } = {},
): Promise<WeightEntry[]> {
  let query = db
    .selectFrom('weightEntry')
    .select(ENTRY_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('localDate', 'desc')
    .orderBy('atMs', 'desc');
  if (range)
    query = query.where((where) => where.between('localDate', range.fromDate, range.toDate));
  return (limit ? query.limit(limit) : query).execute();
}

export async function listDailyWeights(
  { db, userId }: Store,
  { fromDate, toDate }: DateRange,
): Promise<DailyWeight[]> {
  const rows = await db
    .selectFrom('weightEntry')
    .select(({ fn }) => ['localDate', fn.avg<number>('weightKg').as('meanKg')])
    .where('userId', '=', userId)
    .where((where) => where.between('localDate', fromDate, toDate))
    .groupBy('localDate')
    .execute();
  return rows.map(({ localDate, meanKg }) => ({ epochDay: toEpochDay(localDate), meanKg }));
}

export async function findFirstWeightDate({ db, userId }: Store): Promise<LocalDate | null> {
  const entry = await db
    .selectFrom('weightEntry')
    .select('localDate')
    .where('userId', '=', userId)
    .orderBy('localDate')
    .limit(1)
    .executeTakeFirst();
  return entry?.localDate ?? null;
}

/** The latest weight on or before `localDate`, else the earliest one. */
export async function findWeightKg(
  { db, userId }: Store,
  localDate: LocalDate,
): Promise<number | null> {
  const query = db
    .selectFrom('weightEntry')
    .select('weightKg')
    .where('userId', '=', userId)
    .limit(1);
  const entry =
    (await query
      .where('localDate', '<=', localDate)
      .orderBy('localDate', 'desc')
      .orderBy('atMs', 'desc')
      .executeTakeFirst()) ?? (await query.orderBy('localDate').orderBy('atMs').executeTakeFirst());
  return entry?.weightKg ?? null;
}
