import type { PermissionSource } from './permission';

export type ReminderGroup = 'dose' | 'rest';

/** iOS keeps at most 64 pending notifications for an app; the groups share them. */
export const MAX_REMINDER_COUNTS: Record<ReminderGroup, number> = { dose: 63, rest: 1 };

/** `title` and `body` appear on the lock screen. */
export interface Reminder {
  readonly atMs: number;
  readonly title: string;
  readonly body: string;
}

export interface ReminderScheduler extends PermissionSource {
  /** False in a browser, which notifies only while the app's tab is open. */
  readonly deliversWhenClosed: boolean;
  /** Android 14 and later may delay reminders until the rider allows exact alarms. Null elsewhere. */
  readonly openExactAlarmSettings: (() => Promise<void>) | null;
  /**
   * Replaces the pending reminders of `group`; an empty list cancels them. Calls apply in order.
   * Without permission nothing is scheduled, so call it again after a grant.
   */
  replaceReminders(group: ReminderGroup, reminders: readonly Reminder[]): Promise<void>;
}

/** The earliest reminders after `nowMs` that fit the limit of `group`. */
export function selectPendingReminders(
  group: ReminderGroup,
  reminders: readonly Reminder[],
  nowMs: number,
): Reminder[] {
  return reminders
    .filter(({ atMs }) => atMs > nowMs)
    .sort((first, second) => first.atMs - second.atMs)
    .slice(0, MAX_REMINDER_COUNTS[group]);
}
