import type { BestEffort } from '@cycling/core/rides/power';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { DeviceDatabase } from '../schema';
import type { Store } from '../store';
import { selectRides } from './rideRepository';

export interface RideEffort {
  readonly rideId: string;
  readonly localDate: LocalDate;
  readonly durationSec: number;
  readonly powerW: number;
}

export async function insertBestEfforts(
  { db, userId }: Store,
  rideId: string,
  efforts: readonly BestEffort[],
): Promise<void> {
  if (efforts.length === 0) return;
  await db
    .insertInto('rideBestEffort')
    .values(efforts.map(({ durationSec, powerW }) => ({ userId, rideId, durationSec, powerW })))
    .execute();
}

export async function deleteBestEfforts({ db, userId }: Store, rideId: string): Promise<void> {
  await db
    .deleteFrom('rideBestEffort')
    .where('userId', '=', userId)
    .where('rideId', '=', rideId)
    .execute();
}

/** SQLite never reorders a cross join, so the date index bounds the rows that are read. */
function selectEfforts(
  store: Store,
  range: DateRange,
): SelectQueryBuilder<DeviceDatabase, 'ride' | 'rideBestEffort', Omit<RideEffort, 'powerW'>> {
  return selectRides(store, range)
    .crossJoin('rideBestEffort')
    .whereRef('rideBestEffort.userId', '=', 'ride.userId')
    .whereRef('rideId', '=', 'ride.id')
    .select(['rideId', 'localDate', 'durationSec']);
}

/** Each ride's best effort of `durationSec`, one of `BEST_EFFORT_DURATIONS_SEC`, oldest first. */
export function listBestEfforts(
  store: Store,
  durationSec: number,
  range: DateRange,
): Promise<RideEffort[]> {
  return selectEfforts(store, range)
    .select('powerW')
    .where('durationSec', '=', durationSec)
    .orderBy('localDate')
    .orderBy('atMs')
    .execute();
}

/** The best effort of each duration among the rides of `range` that start before `beforeAtMs`. */
export function listPowerCurve(
  store: Store,
  range: DateRange,
  beforeAtMs = Number.MAX_SAFE_INTEGER,
): Promise<RideEffort[]> {
  // SQLite takes the other columns from the row that holds the maximum.
  return selectEfforts(store, range)
    .select(({ fn }) => fn.max('powerW').as('powerW'))
    .where('atMs', '<', beforeAtMs)
    .groupBy('durationSec')
    .orderBy('durationSec')
    .execute();
}

/** `listPowerCurve` over all time. It descends the power index, and stops at the first match. */
export async function listAllTimePowerCurve(
  { db, userId }: Store,
  durationsSec: readonly number[],
  beforeAtMs = Number.MAX_SAFE_INTEGER,
): Promise<RideEffort[]> {
  const { rows } = await sql<RideEffort>`
    select effort.rideId, ride.localDate, effort.durationSec, effort.powerW
    from json_each(${JSON.stringify(durationsSec)}) as duration
    cross join rideBestEffort as effort
      on effort.userId = ${userId} and effort.durationSec = duration.value and effort.rideId = (
        select best.rideId from rideBestEffort as best
        cross join ride as candidate on candidate.userId = best.userId and candidate.id = best.rideId
        where best.userId = ${userId} and best.durationSec = duration.value
          and candidate.atMs < ${beforeAtMs}
        order by best.powerW desc limit 1
      )
    cross join ride on ride.userId = effort.userId and ride.id = effort.rideId
    order by effort.durationSec
  `.execute(db);
  return rows;
}

export function listRideEfforts(
  { db, userId }: Store,
  rideId: string,
  durationsSec: readonly number[],
): Promise<Pick<RideEffort, 'durationSec' | 'powerW'>[]> {
  return db
    .selectFrom('rideBestEffort')
    .select(['durationSec', 'powerW'])
    .where('userId', '=', userId)
    .where('rideId', '=', rideId)
    .where('durationSec', 'in', durationsSec)
    .orderBy('durationSec')
    .execute();
}
