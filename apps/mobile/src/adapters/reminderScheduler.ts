import { createTaskQueue } from '@cycling/core/taskQueue';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from '../services/permission';
import {
  type Reminder,
  type ReminderGroup,
  type ReminderScheduler,
  selectPendingReminders,
} from '../services/reminders';

const CHANNEL_NAMES: Record<ReminderGroup, string> = { dose: 'Reminders', rest: 'Rest timer' };
/** Android 14, which denies SCHEDULE_EXACT_ALARM by default. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function replaceNotifications(
  group: ReminderGroup,
  reminders: readonly Reminder[],
): Promise<void> {
  const isPermitted = reminders.length > 0 && (await getPermission()) === 'granted';
  const remindersById = new Map(
    selectPendingReminders(group, isPermitted ? reminders : [], Date.now()).map((reminder) => [
      `${group}-${reminder.atMs}`,
      reminder,
    ]),
  );
  // A reminder that stays is overwritten by its identifier, never cancelled, because the system can
  // suspend or end the app between any two calls.
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(`${group}-`) && !remindersById.has(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (remindersById.size === 0) return;
  await createChannels();
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  for (const [identifier, { atMs, title, body }] of remindersById) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: atMs,
        channelId: group,
      },
    });
  }
}

export function createReminderScheduler(): ReminderScheduler | null {
  const enqueueTask = createTaskQueue();
  return {
    deliversWhenClosed: true,
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
    getPermission,
    async requestPermission() {
      // Android 13 shows its permission prompt only once a channel exists.
      await createChannels();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    replaceReminders: (group, reminders) =>
      enqueueTask(() => replaceNotifications(group, reminders)),
  };
}
