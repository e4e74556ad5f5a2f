import type { Medication, ScheduledDose } from '@cycling/core/medication/medication';
import {
  findInterruption,
  getStepDoseMg,
  listScheduledDoses,
  omitAnsweredDoses,
} from '@cycling/core/medication/schedule';
import { addDays, type LocalDate } from '@cycling/core/time/localDate';
import {
  listAnsweredDates,
  listMissedDoses,
  saveMissedDoses,
} from '../../storage/medication/doseRepository';
import { upsertMedication } from '../../storage/medication/medicationRepository';
import type { Store } from '../../storage/store';
import { getToday, type RiderContext } from '../riderContext';
import { loadVisibleMedications } from './visibility';

/** The scheduled doses through `toDate` that are neither taken nor skipped, oldest first. */
export async function listOpenDoses(
  store: Store,
  medication: Medication,
  toDate: LocalDate,
): Promise<ScheduledDose[]> {
  const { id, trackedFromDate, intervalDays, steps } = medication;
  const storedDoses = (await listMissedDoses(store, id))
    .filter(
      ({ scheduledDate }) =>
        scheduledDate >= steps[0]!.fromDate && !findInterruption(medication, scheduledDate),
    )
    .map(({ scheduledDate }) => ({
      scheduledDate,
      doseMg: getStepDoseMg(medication, scheduledDate),
    }));
  const answeredDates = await listAnsweredDates(store, id, addDays(trackedFromDate, -intervalDays));
  const scheduledDoses = listScheduledDoses(medication, { fromDate: trackedFromDate, toDate });
  return [...storedDoses, ...omitAnsweredDoses(scheduledDoses, answeredDates, intervalDays)];
}

/**
 * Stores the doses missed before `today`, then applies `changes`. A new weekday or interval thus
 * neither adds nor drops a flag in the past, and `listOpenDoses` never walks a long history.
 */
export async function checkpointMedication(
  store: Store,
  medication: Medication,
  today: LocalDate,
  changes: Partial<Medication> = {},
): Promise<void> {
  const trackedFromDate = today > medication.trackedFromDate ? today : medication.trackedFromDate;
  const missedDoses = await listOpenDoses(store, medication, addDays(trackedFromDate, -1));
  await saveMissedDoses(
    store,
    medication.id,
    missedDoses.map(({ scheduledDate }) => scheduledDate),
  );
  await upsertMedication(store, { ...medication, ...changes, trackedFromDate });
}

export interface DoseAgenda {
  readonly medication: Medication;
  /** Scheduled before today, oldest first. */
  readonly missedDoses: readonly ScheduledDose[];
  /** The first open dose from today on. */
  readonly nextDose: ScheduledDose | null;
}

async function readDoseAgenda(
  store: Store,
  medication: Medication,
  today: LocalDate,
): Promise<DoseAgenda> {
  const startDate = medication.steps[0]!.fromDate;
  const toDate = addDays(startDate > today ? startDate : today, 2 * medication.intervalDays);
  const openDoses = await listOpenDoses(store, medication, toDate);
  return {
    medication,
    missedDoses: openDoses.filter(({ scheduledDate }) => scheduledDate < today),
    nextDose: openDoses.find(({ scheduledDate }) => scheduledDate >= today) ?? null,
  };
}

export async function loadDoseAgendas(context: RiderContext): Promise<DoseAgenda[]> {
  const medications = await loadVisibleMedications(context);
  return Promise.all(
    medications.map((medication) => readDoseAgenda(context.store, medication, getToday(context))),
  );
}
