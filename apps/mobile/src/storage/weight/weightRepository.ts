import type { LocalDate } from '@cycling/core/time/localDate';
import type { Store } from '../store';
import type { WeightEntry } from './schema';

export async function saveWeightEntry({ db, userId }: Store, entry: WeightEntry): Promise<void> {
  await db
    .replaceInto('weightEntry')
    .values({ ...entry, userId })
    .execute();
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
