import { createObservable } from '@cycling/core/observable';
import type { Clock } from '@cycling/mobile/src/services/clock';
import type { PermissionStatus } from '@cycling/mobile/src/services/permission';
import {
  type Reminder,
  type ReminderGroup,
  type ReminderScheduler,
  selectPendingReminders,
} from '@cycling/mobile/src/services/reminders';
import { createFakePermissionSource, type FakePermissionSource } from './permission';

export interface FakeReminderScheduler extends ReminderScheduler, FakePermissionSource {
  getPendingReminders(group: ReminderGroup): Reminder[];
}

export function createFakeReminderScheduler(
  clock: Clock,
  permission = createObservable<PermissionStatus>('granted'),
): FakeReminderScheduler {
  const remindersByGroup: Record<ReminderGroup, Reminder[]> = { dose: [], rest: [] };
  return {
    ...createFakePermissionSource(permission),
    deliversWhenClosed: true,
    openExactAlarmSettings: null,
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
