import { createObservable, type WritableObservable } from '@cycling/core/observable';
import type { Clock } from '@cycling/mobile/src/services/clock';
import type { PermissionStatus } from '@cycling/mobile/src/services/permission';
import {
  type Reminder,
  type ReminderGroup,
  type ReminderScheduler,
  selectPendingReminders,
} from '@cycling/mobile/src/services/reminders';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** A request grants it unless it is `denied`. */
  readonly permission: WritableObservable<PermissionStatus>;
  getPendingReminders(group: ReminderGroup): Reminder[];
}

export function createFakeReminderScheduler(
  clock: Clock,
  permission = createObservable<PermissionStatus>('granted'),
): FakeReminderScheduler {
  const remindersByGroup: Record<ReminderGroup, Reminder[]> = { dose: [], rest: [] };
  return {
    permission,
    deliversWhenClosed: true,
    openExactAlarmSettings: null,
    getPermission: async () => permission.getSnapshot(),
    async requestPermission() {
      if (permission.getSnapshot() === 'undetermined') permission.setValue('granted');
      return permission.getSnapshot();
    },
    async replaceReminders(group, reminders) {
      remindersByGroup[group] =
        permission.getSnapshot() === 'granted'
          ? selectPendingReminders(group, reminders, clock.getNowMs())
          : [];
    },
    getPendingReminders: (group) =>
      selectPendingReminders(group, remindersByGroup[group], clock.getNowMs()),
  };
}
