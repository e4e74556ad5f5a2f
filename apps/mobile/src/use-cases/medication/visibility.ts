import type { Medication } from '@cycling/core/medication/medication';
import { readSetting, type Setting } from '../../storage/account/settingRepository';
import { listMedications } from '../../storage/medication/medicationRepository';
import type { RiderContext } from '../riderContext';

/** False hides medication on every screen and cancels its reminders. The records stay. */
export const SHOWS_MEDICATION: Setting<boolean> = { key: 'showsMedication', defaultValue: true };

export function loadMedicationVisibility({ store }: RiderContext): Promise<boolean> {
  return readSetting(store, SHOWS_MEDICATION);
}

export async function loadVisibleMedications(context: RiderContext): Promise<Medication[]> {
  return (await loadMedicationVisibility(context)) ? listMedications(context.store) : [];
}
