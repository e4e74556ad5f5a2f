import type { DateRange } from '@cycling/core/time/localDate';
import { sql } from 'kysely';
import type { Store } from '../store';

export async function sumStrengthDurationSec(
  { db, userId }: Store,
  { fromDate, toDate }: DateRange,
): Promise<number> {
  const { totalSec } = await db
    .selectFrom('strengthWorkout')
    .select(sql<number>`total(durationSec)`.as('totalSec'))
    .where('userId', '=', userId)
    .where((where) => where.between('localDate', fromDate, toDate))
    .executeTakeFirstOrThrow();
  return totalSec;
}
