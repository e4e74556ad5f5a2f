import {
  areHrThresholdsOrdered,
  resolveThresholds,
  type ThresholdEntry,
} from '@cycling/core/rider/thresholds';
import type { LocalDate } from '@cycling/core/time/localDate';
import type { BackupArchive } from '@cycling/formats/backup/backupArchive';
import {
  deleteThreshold,
  findRider,
  getRider,
  type Rider,
  updateProfile,
} from '../../storage/account/profileRepository';
import type { Profile } from '../../storage/account/schema';
import type { TableDescription } from '../../storage/backup/tableCatalog';
import { insertMissingRows } from '../../storage/backup/tableRows';
import type { Store } from '../../storage/store';
import { readAllRows } from './readAllRows';

function includesEntry(entries: readonly ThresholdEntry[], entry: ThresholdEntry): boolean {
  return entries.some(
    ({ kind, effectiveDate, value }) =>
      kind === entry.kind && effectiveDate === entry.effectiveDate && value === entry.value,
  );
}

/** The entries of the onboarding date that still hold the value which onboarding suggested. */
function listSuggestedEntries(rider: Rider, onboardingDate: LocalDate): ThresholdEntry[] {
  const suggestions = resolveThresholds({ ...rider, entries: [] }, onboardingDate);
  return rider.entries.filter(
    ({ kind, effectiveDate, value }) =>
      effectiveDate === onboardingDate && value === suggestions[kind],
  );
}

/**
 * After a separate onboarding on this device, the values that were left at their defaults are replaced
 * by the backup's. Call it before any insert.
 */
export async function discardOnboardingDefaults(
  store: Store,
  archive: BackupArchive,
): Promise<void> {
  const rider = await findRider(store);
  const onboardingDate = rider?.entries[0]?.effectiveDate;
  const [profile] = await readAllRows<Profile>(archive, 'profile');
  if (!onboardingDate || !profile) return;
  const missingEntries = (await readAllRows<ThresholdEntry>(archive, 'threshold')).filter(
    (entry) => entry.effectiveDate <= onboardingDate && !includesEntry(rider.entries, entry),
  );
  if (missingEntries.length === 0) return;

  for (const entry of listSuggestedEntries(rider, onboardingDate))
    if (missingEntries.some(({ kind }) => kind === entry.kind)) await deleteThreshold(store, entry);
  await updateProfile(store, {
    sex: rider.sex === 'unspecified' ? profile.sex : rider.sex,
    hrZoneMethod: rider.hrZoneMethod === 'max' ? profile.hrZoneMethod : rider.hrZoneMethod,
  });
}

/** Where the two histories together break resting < LTHR < max, the backup's heart rates replace the device's. */
export async function reconcileHrThresholds(
  store: Store,
  archive: BackupArchive,
  tables: readonly TableDescription[],
): Promise<void> {
  const rider = await getRider(store);
  if (
    rider.entries.every(({ effectiveDate }) =>
      areHrThresholdsOrdered(resolveThresholds(rider, effectiveDate)),
    )
  )
    return;
  for (const entry of rider.entries) if (entry.kind !== 'ftpW') await deleteThreshold(store, entry);
  const table = tables.find(({ name }) => name === 'threshold')!;
  await insertMissingRows(store, table, await readAllRows(archive, 'threshold'));
}
