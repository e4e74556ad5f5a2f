import { type RawBuilder, sql } from 'kysely';

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

/** PostgreSQL's clock plus `offsetSec`. All replicas agree on it, whatever their own clocks say. */
export function offsetNow(offsetSec: number): RawBuilder<Date> {
  return sql<Date>`(statement_timestamp() + make_interval(secs => ${offsetSec}))`;
}
