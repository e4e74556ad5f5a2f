import { afterEach, expect, test, vi } from 'vitest';
import { createReminderScheduler } from './reminderScheduler.web';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('replaceReminders notifies at atMs, never for a replaced reminder or an overflowing delay', async () => {
  vi.useFakeTimers({ now: 0 });
  const createReminder = (delayMin) => ({
    atMs: delayMin * 60_000,
    title: `In ${delayMin} min`,
    body: '',
  });
  const Notification = Object.assign(vi.fn(), { permission: 'granted' });
  vi.stubGlobal('Notification', Notification);
  vi.stubGlobal('navigator', {});
  const scheduler = createReminderScheduler();
  await scheduler.replaceReminders('dose', [createReminder(1)]);
  await scheduler.replaceReminders('dose', [2, 30 * 24 * 60].map(createReminder));
  await vi.advanceTimersByTimeAsync(119_000);
  expect(Notification).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(Notification.mock.calls).toEqual([['In 2 min', { body: '' }]]);
});
