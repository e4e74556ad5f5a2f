import type { PermissionStatus } from '../services/permission';
import {
  type Reminder,
  type ReminderGroup,
  type ReminderScheduler,
  selectPendingReminders,
} from '../services/reminders';
import { MAX_TIMEOUT_MS } from './clock';

function toPermissionStatus(permission: NotificationPermission): PermissionStatus {
  return permission === 'default' ? 'undetermined' : permission;
}

async function showNotification({ title, body }: Reminder): Promise<void> {
  // Mobile browsers notify only through a service worker.
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) await registration.showNotification(title, { body });
  else new Notification(title, { body });
}

export function createReminderScheduler(): ReminderScheduler | null {
  if (typeof Notification === 'undefined') return null;
  const timeoutIds = new Map<ReminderGroup, ReturnType<typeof setTimeout>[]>();
  return {
    deliversWhenClosed: false,
    openExactAlarmSettings: null,
    getPermission: async () => toPermissionStatus(Notification.permission),
    requestPermission: async () => toPermissionStatus(await Notification.requestPermission()),
    async replaceReminders(group, reminders) {
      timeoutIds.get(group)?.forEach((timeoutId) => clearTimeout(timeoutId));
      if (Notification.permission !== 'granted') return;
      const nowMs = Date.now();
      timeoutIds.set(
        group,
        selectPendingReminders(group, reminders, nowMs)
          .filter(({ atMs }) => atMs - nowMs <= MAX_TIMEOUT_MS)
          .map((reminder) =>
            setTimeout(() => showNotification(reminder).catch(console.warn), reminder.atMs - nowMs),
          ),
      );
    },
  };
}
