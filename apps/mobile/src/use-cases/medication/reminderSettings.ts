import type { PermissionStatus } from '../../services/permission';
import { writeSetting } from '../../storage/account/settingRepository';
import type { RiderSession } from '../riderSession';
import { SHOWS_MEDICATION } from './visibility';

export async function setMedicationVisibility(
  session: RiderSession,
  isVisible: boolean,
): Promise<void> {
  await writeSetting(session.store, SHOWS_MEDICATION, isVisible);
  await session.doseReminders.run();
}

export async function loadReminderPermission({
  services,
}: RiderSession): Promise<PermissionStatus | 'unavailable'> {
  return services.reminderScheduler?.getPermission() ?? 'unavailable';
}

/** Nothing is scheduled without permission, so a grant is followed by a rebuild. */
export async function requestReminderPermission(session: RiderSession): Promise<void> {
  await session.services.reminderScheduler?.requestPermission();
  await session.doseReminders.run();
}
