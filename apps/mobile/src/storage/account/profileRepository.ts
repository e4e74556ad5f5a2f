import type { ThresholdEntry } from '@cycling/core/rider/thresholds';
import type { Store } from '../store';
import type { Profile } from './schema';

/** The profile with its dated thresholds. `resolveThresholds` accepts it as the history. */
export interface Rider extends Profile {
  readonly entries: readonly ThresholdEntry[];
}

/** Null until onboarding is complete. */
export async function findRider({ db, userId }: Store): Promise<Rider | null> {
  const profile = await db
    .selectFrom('profile')
    .select(['birthYear', 'sex', 'hrZoneMethod', 'distanceUnit', 'weightUnit'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!profile) return null;
  const entries = await db
    .selectFrom('threshold')
    .select(['kind', 'effectiveDate', 'value', 'source'])
    .where('userId', '=', userId)
    .orderBy('effectiveDate')
    .execute();
  return { ...profile, entries };
}

export async function getRider(store: Store): Promise<Rider> {
  const rider = await findRider(store);
  if (!rider) throw new Error(`userId ${store.userId} has no profile`);
  return rider;
}

export async function saveProfile({ db, userId }: Store, profile: Profile): Promise<void> {
  await db
    .insertInto('profile')
    .values({ ...profile, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(profile))
    .execute();
}

export async function updateProfile(
  { db, userId }: Store,
  changes: Partial<Profile>,
): Promise<void> {
  await db.updateTable('profile').set(changes).where('userId', '=', userId).execute();
}

export async function upsertThreshold({ db, userId }: Store, entry: ThresholdEntry): Promise<void> {
  await db
    .replaceInto('threshold')
    .values({ ...entry, userId })
    .execute();
}

export async function deleteThreshold({ db, userId }: Store, entry: ThresholdEntry): Promise<void> {
  await db
    .deleteFrom('threshold')
    .where('userId', '=', userId)
    .where('kind', '=', entry.kind)
    .where('effectiveDate', '=', entry.effectiveDate)
    .execute();
}
