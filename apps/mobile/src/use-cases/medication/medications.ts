import type { Interruption, Medication, Prescription } from '@cycling/core/medication/medication';
import { getStopDate, listScheduledDoses } from '@cycling/core/medication/schedule';
import { addDays, type LocalDate } from '@cycling/core/time/localDate';
import { listDoses } from '../../storage/medication/doseRepository';
import {
  deleteMedicationRow,
  findMedication,
  getMedication,
  listMedications,
  upsertMedication,
} from '../../storage/medication/medicationRepository';
import { runTransaction } from '../../storage/store';
import { getToday, type RiderContext } from '../riderContext';
import { recordScheduledDoses } from './doses';
import { checkpointMedication } from './openDoses';

function changeMedication(
  context: RiderContext,
  medicationId: string,
  getChanges: (medication: Medication) => Partial<Medication>,
): Promise<void> {
  return runTransaction(context.store, async (store) => {
    const medication = await getMedication(store, medicationId);
    await checkpointMedication(store, medication, getToday(context), getChanges(medication));
  });
}

/** Cuts `interruptions` off at `resumeDate`, and drops those that had not begun by then. */
function endInterruptions(
  interruptions: readonly Interruption[],
  resumeDate: LocalDate,
): Interruption[] {
  return interruptions
    .filter(({ fromDate }) => fromDate < resumeDate)
    .map((entry) =>
      entry.resumeDate && entry.resumeDate < resumeDate ? entry : { ...entry, resumeDate },
    );
}

/** Pauses or stops from `requestedDate`, or from the day after a dose taken since then. */
export async function interruptMedication(
  context: RiderContext,
  medicationId: string,
  kind: Interruption['kind'],
  requestedDate: LocalDate,
): Promise<void> {
  const laterDoses = await listDoses(context.store, medicationId, {
    fromDate: requestedDate,
    toDate: getToday(context),
  });
  const lastDose = laterDoses.find(({ status }) => status === 'taken');
  const fromDate = lastDose ? addDays(lastDose.localDate, 1) : requestedDate;
  await changeMedication(context, medicationId, ({ interruptions }) => ({
    interruptions: [
      ...endInterruptions(interruptions, fromDate),
      { kind, fromDate, resumeDate: null },
    ],
  }));
}

export function resumeMedication(context: RiderContext, medicationId: string): Promise<void> {
  return changeMedication(context, medicationId, ({ interruptions }) => ({
    interruptions: endInterruptions(interruptions, getToday(context)),
  }));
}

/** An earlier start also moves the stop of the medication that this one replaced, so the two never overlap. */
export function updatePrescription(
  context: RiderContext,
  medicationId: string,
  prescription: Prescription,
): Promise<void> {
  return runTransaction(context.store, async (store) => {
    const oldStartDate = (await getMedication(store, medicationId)).steps[0]!.fromDate;
    const startDate = prescription.steps[0]!.fromDate;
    await changeMedication({ ...context, store }, medicationId, () => prescription);
    if (startDate >= oldStartDate) return;
    for (const medication of await listMedications(store)) {
      if (medication.id !== medicationId && getStopDate(medication) === oldStartDate)
        await interruptMedication({ ...context, store }, medication.id, 'stopped', startDate);
    }
  });
}

interface AddMedicationOptions {
  /** Records the doses scheduled before today as taken. Either way they are never flagged. */
  readonly recordsPastDoses?: boolean;
  /** For a switch: this medication stops on the day that the new one starts. */
  readonly replacedId?: string;
}

/** Resolves to the new medication's id. */
export function addMedication(
  context: RiderContext,
  prescription: Prescription,
  { recordsPastDoses, replacedId }: AddMedicationOptions = {},
): Promise<string> {
  const today = getToday(context);
  const { fromDate } = prescription.steps[0]!;
  const medication = {
    ...prescription,
    id: context.services.generateId(),
    interruptions: [],
    trackedFromDate: today,
  };
  return runTransaction(context.store, async (store) => {
    await upsertMedication(store, medication);
    if (recordsPastDoses) {
      const pastDoses = listScheduledDoses(medication, { fromDate, toDate: addDays(today, -1) });
      await recordScheduledDoses({ ...context, store }, medication, pastDoses, 'taken');
    }
    if (replacedId)
      await interruptMedication({ ...context, store }, replacedId, 'stopped', fromDate);
    return medication.id;
  });
}

export function deleteMedication({ store }: RiderContext, medicationId: string): Promise<void> {
  return deleteMedicationRow(store, medicationId);
}

export function loadMedication(
  { store }: RiderContext,
  medicationId: string,
): Promise<Medication | null> {
  return findMedication(store, medicationId);
}
