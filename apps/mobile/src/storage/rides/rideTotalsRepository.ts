import type { DailyLoad } from '@cycling/core/load/trainingDays';
import { ZONE_COUNTS, type ZoneKind } from '@cycling/core/rider/zones';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import { type RawBuilder, sql } from 'kysely';
import type { Store } from '../store';
import { selectRides } from './rideRepository';

const SUMMED_COLUMNS = ['load', 'movingSec', 'distanceM', 'workKj'] as const;

/** An absent figure counts as 0. */
export interface PeriodTotals extends Record<(typeof SUMMED_COLUMNS)[number], number> {
  /** The first day of the period. */
  readonly localDate: LocalDate;
  readonly rideCount: number;
}

const TOTALS = [
  sql<number>`count(*)`.as('rideCount'),
  ...SUMMED_COLUMNS.map((column) => sql<number>`total(${sql.ref(column)})`.as(column)),
];

/** The days of `range` that have a ride, ascending. */
export function listDailyTotals(store: Store, range: DateRange): Promise<PeriodTotals[]> {
  return selectRides(store, range)
    .select(['localDate', ...TOTALS])
    .groupBy('localDate')
    .orderBy('localDate')
    .execute();
}

/** The load of `listDailyTotals` alone, which the date index covers. */
export function listDailyLoads(store: Store, range: DateRange): Promise<DailyLoad[]> {
  return selectRides(store, range)
    .select(['localDate', sql<number>`total(load)`.as('load')])
    .groupBy('localDate')
    .orderBy('localDate')
    .execute();
}

export type ZoneSeconds = Record<ZoneKind, number[]>;

function sumZoneColumn(kind: ZoneKind): RawBuilder<string> {
  const column = sql.ref(`${kind}ZoneSecondsJson`);
  const sums = Array.from(
    { length: ZONE_COUNTS[kind] },
    (_, zoneIndex) => sql`total(${column} ->> ${sql.lit(zoneIndex)})`,
  );
  return sql`json_array(${sql.join(sums)})`;
}

/** Over the rides of `range` that start before `beforeAtMs`. */
export async function sumZoneSeconds(
  store: Store,
  range: DateRange,
  beforeAtMs = Number.MAX_SAFE_INTEGER,
): Promise<ZoneSeconds> {
  const { power, hr } = await selectRides(store, range)
    .select([sumZoneColumn('power').as('power'), sumZoneColumn('hr').as('hr')])
    .where('atMs', '<', beforeAtMs)
    .executeTakeFirstOrThrow();
  return { power: JSON.parse(power) as number[], hr: JSON.parse(hr) as number[] };
}
