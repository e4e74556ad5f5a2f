import { UserFacingError } from '@cycling/core/errors';
import { isInRange } from '@cycling/core/limits';
import { type DoseWarning, findDoseWarnings } from '@cycling/core/medication/doseWarnings';
import {
  type Dose,
  DOSE_RANGE_MG,
  type Medication,
  type ScheduledDose,
} from '@cycling/core/medication/medication';
import { matchScheduledDate } from '@cycling/core/medication/schedule';
import { resolveWallClockTime, type WallClockTime } from '@cycling/core/time/instant';
import { addDays } from '@cycling/core/time/localDate';
import {
  deleteDoseRows,
  listDoses,
  listLastSiteUses,
  saveDoses,
  type SiteUse,
} from '../../storage/medication/doseRepository';
import { getMedication } from '../../storage/medication/medicationRepository';
import { runTransaction } from '../../storage/store';
import { resolveEntryTime } from '../entryTime';
import { getToday, type RiderContext } from '../riderContext';
import { checkpointMedication, listOpenDoses } from './openDoses';

/** `scheduledDate` is the open dose that the rider chose to answer, if any. */
export type DoseInput = WallClockTime &
  Pick<Dose, 'medicationId' | 'status' | 'doseMg' | 'site' | 'scheduledDate'>;

export async function checkDose(
  context: RiderContext,
  input: DoseInput,
  editedDose?: Dose,
): Promise<DoseWarning[]> {
  if (input.status === 'skipped') return [];
  const medication = await getMedication(context.store, input.medicationId);
  const nearbyDoses = await listDoses(context.store, medication.id, {
    fromDate: addDays(input.localDate, -medication.intervalDays),
    toDate: addDays(input.localDate, medication.intervalDays),
  });
  return findDoseWarnings(
    medication,
    { ...resolveEntryTime(context, input, editedDose), doseMg: input.doseMg },
    nearbyDoses.filter(({ id, status }) => status === 'taken' && id !== editedDose?.id),
  );
}

/** Logs a dose, or replaces `editedDose`. A dose that `checkDose` warns of is recorded like any other. */
export async function saveDose(
  context: RiderContext,
  input: DoseInput,
  editedDose?: Dose,
): Promise<void> {
  const { medicationId, status, doseMg } = input;
  const { min, max } = DOSE_RANGE_MG;
  if (!isInRange(doseMg, DOSE_RANGE_MG)) {
    throw new UserFacingError(
      `doseMg must be between ${min} and ${max}, received ${doseMg}`,
      `Enter a dose between ${min} and ${max} mg.`,
    );
  }
  const instant = resolveEntryTime(
    context,
    input,
    editedDose?.status === status ? editedDose : undefined,
  );
  const id = editedDose?.id ?? context.services.generateId();
  await runTransaction(context.store, async (store) => {
    const medication = await getMedication(store, medicationId);
    const { intervalDays, form } = medication;
    await deleteDoseRows(store, [id]);
    const openDoses = await listOpenDoses(
      store,
      medication,
      addDays(instant.localDate, intervalDays),
    );
    const scheduledDate = matchScheduledDate(openDoses, medication, input, input.scheduledDate);
    const site = status === 'taken' && form === 'injection' ? input.site : null;
    await checkpointMedication(store, medication, getToday(context));
    await saveDoses(store, [{ ...instant, id, medicationId, status, doseMg, site, scheduledDate }]);
  });
}

/** Records each of `scheduledDoses` at its scheduled time. Resolves to the new ids. */
export async function recordScheduledDoses(
  { store, services }: RiderContext,
  medication: Medication,
  scheduledDoses: readonly ScheduledDose[],
  status: Dose['status'],
): Promise<string[]> {
  const { id: medicationId, minuteOfDay } = medication;
  const doses = scheduledDoses.map(({ scheduledDate, doseMg }): Dose => ({
    ...resolveWallClockTime({ localDate: scheduledDate, minuteOfDay }, services.clock),
    id: services.generateId(),
    medicationId,
    status,
    doseMg,
    site: null,
    scheduledDate,
  }));
  await runTransaction(store, (transaction) => saveDoses(transaction, doses));
  return doses.map(({ id }) => id);
}

export function deleteDoses({ store }: RiderContext, doseIds: readonly string[]): Promise<void> {
  return deleteDoseRows(store, doseIds);
}

/** Newest first. */
export function loadDoses(
  { store }: RiderContext,
  medicationId: string,
  limit: number,
): Promise<Dose[]> {
  return listDoses(store, medicationId, { limit });
}

export function loadSiteUses({ store }: RiderContext): Promise<SiteUse[]> {
  return listLastSiteUses(store);
}
