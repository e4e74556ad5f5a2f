import type { HealthSampleType } from '@cycling/core/recovery/healthSample';
import type { TimeInterval } from '@cycling/core/time/intervals';
import type { DateRange } from '@cycling/core/time/localDate';
import { sql } from 'kysely';
import { selectRides } from '../rides/rideRepository';
import type { RideSummary } from '../rides/schema';
import { splitIntoBatches, type Store } from '../store';
import type { PendingHealthDay, StoreChannel } from './schema';

/** Summaries of the oldest synced day need the samples of the days before it. */
const RETENTION_MARGIN_DAY_COUNT = 4;

export async function listChangeTokens(
  { db, userId }: Store,
  installationId: string,
): Promise<Map<HealthSampleType, string>> {
  const rows = await db
    .selectFrom('healthChangeToken')
    .select(['type', 'token'])
    .where('userId', '=', userId)
    .where('installationId', '=', installationId)
    .execute();
  return new Map(rows.map(({ type, token }) => [type, token]));
}

export async function saveChangeToken(
  { db, userId }: Store,
  row: { installationId: string; type: HealthSampleType; token: string },
): Promise<void> {
  await db
    .replaceInto('healthChangeToken')
    .values({ ...row, userId })
    .execute();
}

export async function deleteChangeTokens({ db, userId }: Store): Promise<void> {
  await db.deleteFrom('healthChangeToken').where('userId', '=', userId).execute();
}

export async function addPendingDays(
  { db, userId }: Store,
  days: readonly PendingHealthDay[],
): Promise<void> {
  // Without a where clause, SQLite would parse "on conflict" as a join condition.
  await sql`insert into pendingHealthDay (userId, type, epochDay, cause)
    select ${userId}, value ->> 'type', value ->> 'epochDay', value ->> 'cause'
    from json_each(${JSON.stringify(days)}) where true
    on conflict do update set cause = max(cause, excluded.cause)`.execute(db);
}

/** Newest first. */
export function listPendingDays({ db, userId }: Store): Promise<PendingHealthDay[]> {
  return db
    .selectFrom('pendingHealthDay')
    .select(['type', 'epochDay', 'cause'])
    .where('userId', '=', userId)
    .orderBy('epochDay', 'desc')
    .execute();
}

export async function deletePendingDaysFrom(
  { db, userId }: Store,
  epochDay: number,
): Promise<void> {
  await db
    .deleteFrom('pendingHealthDay')
    .where('userId', '=', userId)
    .where('epochDay', '>=', epochDay)
    .execute();
}

/** The daily metrics of those days stay. */
export async function pruneDaysBefore({ db, userId }: Store, epochDay: number): Promise<void> {
  const limits = { pendingHealthDay: epochDay, healthDay: epochDay - RETENTION_MARGIN_DAY_COUNT };
  for (const table of ['pendingHealthDay', 'healthDay'] as const)
    await db
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('epochDay', '<', limits[table])
      .execute();
}

export async function saveReadWeightIds(
  { db, userId }: Store,
  ids: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids))
    await db
      .replaceInto('healthWeight')
      .values(batch.map((id) => ({ userId, id })))
      .execute();
}

/** Those of `ids` that came from this device's store, and not from a backup of another. */
export async function filterReadWeightIds(
  { db, userId }: Store,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('healthWeight')
    .select('id')
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return rows.map(({ id }) => id);
}

/** `unseen`: no sync has handled the ride. `unwritten`: it was recorded here and is not in the store. */
export function listOutstandingRides(
  store: Store,
  range: DateRange,
  state: 'unseen' | 'unwritten',
): Promise<RideSummary[]> {
  const query = selectRides(store, range)
    .leftJoin('healthRide', (join) =>
      join.onRef('healthRide.userId', '=', 'ride.userId').onRef('rideId', '=', 'id'),
    )
    .selectAll('ride');
  return (
    state === 'unseen'
      ? query.where('isWritten', 'is', null)
      : query.where('source', '=', 'recorded').where('isWritten', 'is not', 1)
  ).execute();
}

export async function markRideSynced(
  { db, userId }: Store,
  rideId: string,
  isWritten: 0 | 1,
): Promise<void> {
  // Selecting from the ride table skips a ride that was deleted in the meantime.
  await sql`insert into healthRide (userId, rideId, isWritten)
    select userId, id, ${isWritten} from ride where userId = ${userId} and id = ${rideId}
    on conflict do update set isWritten = max(isWritten, excluded.isWritten)`.execute(db);
}

export function listStoreChannels({ db, userId }: Store, rideId: string): Promise<StoreChannel[]> {
  return db
    .selectFrom('healthRideChannel')
    .select(['channel', 'valueCount'])
    .where('userId', '=', userId)
    .where('rideId', '=', rideId)
    .execute();
}

export async function saveStoreChannel(
  { db, userId }: Store,
  rideId: string,
  storeChannel: StoreChannel,
): Promise<void> {
  await db
    .replaceInto('healthRideChannel')
    .values({ ...storeChannel, userId, rideId })
    .execute();
}

/** The rides and strength workouts that start within `range`. */
export function listExerciseIntervals(store: Store, range: DateRange): Promise<TimeInterval[]> {
  // A ride file can hold a pause of weeks, which is no exercise.
  const rideEndAtMs = sql<number>`min(endAtMs, atMs + 3000 * movingSec)`;
  return selectRides(store, range)
    .select(['atMs as startAtMs', rideEndAtMs.as('endAtMs')])
    .unionAll(
      store.db
        .selectFrom('strengthWorkout')
        .select(['atMs as startAtMs', sql<number>`atMs + 1000 * durationSec`.as('endAtMs')])
        .where('userId', '=', store.userId)
        .where((column) => column.between('localDate', range.fromDate, range.toDate)),
    )
    .execute();
}
