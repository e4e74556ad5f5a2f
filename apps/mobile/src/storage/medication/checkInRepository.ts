import { type CheckIn, SYMPTOMS } from '@cycling/core/medication/symptoms';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import { splitIntoBatches, type Store } from '../store';

export async function saveCheckIns(
  { db, userId }: Store,
  checkIns: readonly CheckIn[],
): Promise<void> {
  for (const batch of splitIntoBatches(checkIns)) {
    await db
      .replaceInto('checkIn')
      .values(batch.map((checkIn) => ({ ...checkIn, userId })))
      .execute();
  }
}

export async function deleteCheckInRow({ db, userId }: Store, localDate: LocalDate): Promise<void> {
  await db
    .deleteFrom('checkIn')
    .where('userId', '=', userId)
    .where('localDate', '=', localDate)
    .execute();
}

/** Newest first. */
export function listCheckIns(
  { db, userId }: Store,
  selection: DateRange | { readonly limit: number },
): Promise<CheckIn[]> {
  const query = db
    .selectFrom('checkIn')
    .select(['localDate', 'note', ...SYMPTOMS])
    .where('userId', '=', userId)
    .orderBy('localDate', 'desc');
  return 'limit' in selection
    ? query.limit(selection.limit).execute()
    : query
        .where((where) => where.between('localDate', selection.fromDate, selection.toDate))
        .execute();
}
