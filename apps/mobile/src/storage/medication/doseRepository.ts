import { INJECTION_SITES, type InjectionSite } from '@cycling/core/medication/injectionSites';
import type { Dose } from '@cycling/core/medication/medication';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import { splitIntoBatches, type Store } from '../store';

export async function saveDoses({ db, userId }: Store, doses: readonly Dose[]): Promise<void> {
  for (const batch of splitIntoBatches(doses)) {
    await db
      .replaceInto('dose')
      .values(batch.map((dose) => ({ ...dose, userId })))
      .execute();
  }
}

export async function deleteDoseRows(
  { db, userId }: Store,
  doseIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(doseIds)) {
    await db.deleteFrom('dose').where('userId', '=', userId).where('id', 'in', batch).execute();
  }
}

/** Newest first. */
export function listDoses(
  { db, userId }: Store,
  medicationId: string,
  selection: DateRange | { readonly limit: number },
): Promise<Dose[]> {
  const query = db
    .selectFrom('dose')
    .select(['id', 'medicationId', 'atMs', 'utcOffsetMin', 'localDate'])
    .select(['status', 'doseMg', 'site', 'scheduledDate'])
    .where('userId', '=', userId)
    .where('medicationId', '=', medicationId)
    .orderBy('localDate', 'desc')
    .orderBy('atMs', 'desc');
  return 'limit' in selection
    ? query.limit(selection.limit).execute()
    : query
        .where((where) => where.between('localDate', selection.fromDate, selection.toDate))
        .execute();
}

/** The scheduled dates from `fromDate` on that have a taken or skipped dose. */
export async function listAnsweredDates(
  { db, userId }: Store,
  medicationId: string,
  fromDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await db
    .selectFrom('dose')
    .select('scheduledDate')
    .where('userId', '=', userId)
    .where('medicationId', '=', medicationId)
    .where('scheduledDate', '>=', fromDate)
    .execute();
  return rows.map(({ scheduledDate }) => scheduledDate!);
}

export async function saveMissedDoses(
  { db, userId }: Store,
  medicationId: string,
  scheduledDates: readonly LocalDate[],
): Promise<void> {
  for (const batch of splitIntoBatches(scheduledDates)) {
    await db
      .replaceInto('missedDose')
      .values(batch.map((scheduledDate) => ({ scheduledDate, medicationId, userId })))
      .execute();
  }
}

/** The stored missed doses that are still unanswered, oldest first. */
export function listMissedDoses(
  { db, userId }: Store,
  medicationId: string,
): Promise<{ scheduledDate: LocalDate }[]> {
  return db
    .selectFrom('missedDose')
    .leftJoin('dose', (join) =>
      join
        .onRef('dose.userId', '=', 'missedDose.userId')
        .onRef('dose.medicationId', '=', 'missedDose.medicationId')
        .onRef('dose.scheduledDate', '=', 'missedDose.scheduledDate'),
    )
    .select('missedDose.scheduledDate')
    .where('missedDose.userId', '=', userId)
    .where('missedDose.medicationId', '=', medicationId)
    .where('dose.id', 'is', null)
    .orderBy('missedDose.scheduledDate')
    .execute();
}

export interface SiteUse extends Pick<Dose, 'atMs' | 'localDate'> {
  readonly site: InjectionSite;
}

/** The last injection at each site that has one, of any medication. */
export async function listLastSiteUses({ db, userId }: Store): Promise<SiteUse[]> {
  const uses: SiteUse[] = [];
  for (const site of INJECTION_SITES) {
    const use = await db
      .selectFrom('dose')
      .select(['atMs', 'localDate'])
      .where('userId', '=', userId)
      .where('site', '=', site)
      .orderBy('atMs', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (use) uses.push({ ...use, site });
  }
  return uses;
}
