import type { BestEffort } from '@cycling/core/rides/power';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import type { SelectQueryBuilder } from 'kysely';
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
