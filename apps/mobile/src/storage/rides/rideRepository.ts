import type { RideType } from '@cycling/core/rides/streams';
import type { TimeInterval } from '@cycling/core/time/intervals';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import type { SelectQueryBuilder } from 'kysely';
import { type PageCursor, selectPage } from '../paging';
import type { DeviceDatabase } from '../schema';
import type { Store } from '../store';
import type { RideSummary } from './schema';

export function selectRides(
  { db, userId }: Store,
  range?: DateRange,
): SelectQueryBuilder<DeviceDatabase, 'ride', object> {
  const query = db.selectFrom('ride').where('ride.userId', '=', userId);
  return range
    ? query.where('localDate', '>=', range.fromDate).where('localDate', '<=', range.toDate)
    : query;
}

export async function findRide(store: Store, rideId: string): Promise<RideSummary | null> {
  return (await selectRides(store).selectAll().where('id', '=', rideId).executeTakeFirst()) ?? null;
}

/** The rides that start on a date of `range`, oldest first. */
export function listRides(store: Store, range: DateRange): Promise<RideSummary[]> {
  return selectRides(store, range).selectAll().orderBy('localDate').orderBy('atMs').execute();
}

export function listRidePage(
  store: Store,
  type: RideType | null,
  cursor: PageCursor | null,
): Promise<RideSummary[]> {
  const query = selectRides(store).selectAll();
  return selectPage(type ? query.where('type', '=', type) : query, cursor).execute();
}

export async function findLatestRide(store: Store): Promise<RideSummary | null> {
  const query = selectPage(selectRides(store).selectAll(), null).limit(1);
  return (await query.executeTakeFirst()) ?? null;
}

/** The rides whose span, pauses included, intersects `interval`. */
export function listOverlappingRides(store: Store, interval: TimeInterval): Promise<RideSummary[]> {
  return selectRides(store)
    .selectAll()
    .where('endAtMs', '>', interval.startAtMs)
    .where('atMs', '<', interval.endAtMs)
    .orderBy('endAtMs')
    .execute();
}

export async function findFirstRideDate(store: Store): Promise<LocalDate | null> {
  const ride = await selectRides(store)
    .select('localDate')
    .orderBy('localDate')
    .limit(1)
    .executeTakeFirst();
  return ride?.localDate ?? null;
}

export async function insertRide({ db, userId }: Store, ride: RideSummary): Promise<void> {
  await db
    .insertInto('ride')
    .values({ ...ride, userId })
    .execute();
}

export async function updateRide(
  { db, userId }: Store,
  { id, ...changes }: Pick<RideSummary, 'id'> & Partial<RideSummary>,
): Promise<void> {
  await db
    .updateTable('ride')
    .set(changes)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

/** Cascades to every row that references the ride. */
export async function deleteRideRow({ db, userId }: Store, rideId: string): Promise<void> {
  await db.deleteFrom('ride').where('userId', '=', userId).where('id', '=', rideId).execute();
}
