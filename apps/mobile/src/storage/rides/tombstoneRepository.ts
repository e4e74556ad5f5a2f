import type { TimeInterval } from '@cycling/core/time/intervals';
import type { Store } from '../store';
import type { RideSummary } from './schema';

export async function saveRideTombstone(
  { db, userId }: Store,
  { id, atMs, endAtMs }: RideSummary,
  recordedIntervals: readonly TimeInterval[],
): Promise<void> {
  const recordedIntervalsJson = JSON.stringify(recordedIntervals);
  await db
    .replaceInto('rideTombstone')
    .values({ userId, rideId: id, atMs, endAtMs, recordedIntervalsJson })
    .execute();
}

/** The recorded intervals of each deleted ride whose span intersects `interval`. */
export async function listDeletedIntervals(
  { db, userId }: Store,
  interval: TimeInterval,
): Promise<TimeInterval[][]> {
  const rows = await db
    .selectFrom('rideTombstone')
    .select('recordedIntervalsJson')
    .where('userId', '=', userId)
    .where('endAtMs', '>', interval.startAtMs)
    .where('atMs', '<', interval.endAtMs)
    .execute();
  return rows.map((row) => JSON.parse(row.recordedIntervalsJson) as TimeInterval[]);
}

/** True once a ride was saved with `externalId`, even if the rider has deleted it since. */
export async function hasExternalId({ db, userId }: Store, externalId: string): Promise<boolean> {
  const row = await db
    .selectFrom('rideExternalId')
    .select('externalId')
    .where('userId', '=', userId)
    .where('externalId', '=', externalId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function saveExternalId({ db, userId }: Store, externalId: string): Promise<void> {
  await db.insertInto('rideExternalId').orIgnore().values({ userId, externalId }).execute();
}
