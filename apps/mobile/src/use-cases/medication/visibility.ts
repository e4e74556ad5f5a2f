import type { Medication } from '@cycling/core/medication/medication';
import { readSetting, type Setting } from '../../storage/account/settingRepository';
import { listMedications } from '../../storage/medication/medicationRepository';
import type { RiderContext } from '../riderContext';

/** False hides medication on every screen and cancels its reminders. The records stay. */
export const SHOWS_MEDICATION: Setting<boolean> = { key: 'showsMedication', defaultValue: true };

export async function loadVisibleMedications({ store }: RiderContext): Promise<Medication[]> {
  return (await readSetting(store, SHOWS_MEDICATION)) ? listMedications(store) : [];
}
