import { scheduleNotificationAsync } from 'expo-notifications';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createReminderScheduler } from './reminderScheduler';

const native = vi.hoisted(() => ({
  requests: new Map(),
  channelIds: new Set(),
  permission: {},
  platform: {},
  sendIntent: vi.fn(),
}));

vi.mock('react-native', () => ({
  Platform: native.platform,
  Linking: { sendIntent: native.sendIntent },
}));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (channelId) => native.channelIds.add(channelId),
  getPermissionsAsync: async () => native.permission,
  requestPermissionsAsync: async () => ({
    granted: native.channelIds.size > 0,
    canAskAgain: false,
  }),
  getAllScheduledNotificationsAsync: async () => [...native.requests.values()],
  cancelScheduledNotificationAsync: async (identifier) => native.requests.delete(identifier),
  scheduleNotificationAsync: vi.fn(async (request) =>
    native.requests.set(request.identifier, request),
  ),
}));

const NOW_MS = Date.parse('2026-06-15T07:00:00Z');
const createReminder = (delayMin) => ({
  atMs: NOW_MS + delayMin * 60_000,
  title: `In ${delayMin} min`,
  body: '',
});
const getScheduledTitles = () => [...native.requests.values()].map(({ content }) => content.title);

beforeEach(() => {
  vi.useFakeTimers({ now: NOW_MS });
  native.requests.clear();
  native.channelIds.clear();
  native.permission = { granted: true, canAskAgain: true };
  Object.assign(native.platform, { OS: 'android', Version: 34 });
});

afterEach(() => {
  vi.useRealTimers();
});

test('replaceReminders applies concurrent calls in order and keeps other groups', async () => {
  const scheduler = createReminderScheduler();
  await Promise.all([
    scheduler.replaceReminders('rest', [createReminder(2)]),
    scheduler.replaceReminders('dose', [10, 20].map(createReminder)),
    scheduler.replaceReminders('dose', [createReminder(30)]),
  ]);
  expect([...native.requests.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'date', date: NOW_MS + 120_000, channelId: 'rest' },
    { type: 'date', date: NOW_MS + 1_800_000, channelId: 'dose' },
  ]);
  expect([...native.channelIds]).toEqual(['dose', 'rest']);
});

test('replaceReminders keeps the earliest future reminders within the limit of 64', async () => {
  const scheduler = createReminderScheduler();
  const reminders = Array.from({ length: 100 }, (_, index) => createReminder(95 - index));
  await scheduler.replaceReminders('rest', reminders);
  await scheduler.replaceReminders('dose', reminders);
  expect(getScheduledTitles()).toHaveLength(64);
  expect(getScheduledTitles().at(-1)).toBe('In 63 min');
});

test('an interrupted replaceReminders keeps the reminders that did not change', async () => {
  const scheduler = createReminderScheduler();
  await scheduler.replaceReminders('dose', [10, 20, 30].map(createReminder));
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('process ended'));
  await expect(
    scheduler.replaceReminders('dose', [20, 30, 40].map(createReminder)),
  ).rejects.toThrow('process ended');
  expect(getScheduledTitles()).toEqual(['In 20 min', 'In 30 min']);
});

test('replaceReminders only cancels while permission is denied', async () => {
  const scheduler = createReminderScheduler();
  await scheduler.replaceReminders('dose', [createReminder(1)]);
  native.permission = { granted: false, canAskAgain: false };
  await scheduler.replaceReminders('dose', [createReminder(2)]);
  expect(await scheduler.getPermission()).toBe('denied');
  expect(getScheduledTitles()).toEqual([]);
});

test('requestPermission creates the Android channels before it prompts', async () => {
  expect(await createReminderScheduler().requestPermission()).toBe('granted');
});

test('openExactAlarmSettings exists from Android 14 only', async () => {
  await createReminderScheduler().openExactAlarmSettings();
  expect(native.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  native.platform.Version = 33;
  expect(createReminderScheduler().openExactAlarmSettings).toBeNull();
});
