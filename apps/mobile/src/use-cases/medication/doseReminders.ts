import { resolveWallClockTime } from '@cycling/core/time/instant';
import { addDays } from '@cycling/core/time/localDate';
import { MAX_REMINDER_COUNTS } from '../../services/reminders';
import { type BackgroundJob, startBackgroundJob } from '../backgroundJob';
import { getToday, type RiderContext } from '../riderContext';
import { listOpenDoses } from './openDoses';
import { loadVisibleMedications } from './visibility';

/** Shown on the lock screen, so it names neither a drug nor a dose. */
const REMINDER_TEXT = {
  title: 'Reminder',
  body: 'You have something scheduled today. Open the app to log it.',
};

/** The delivery time of each reminder, keyed by medication id, date and minute of the day. */
type ReminderPlan = Record<string, number>;

async function planReminders(
  context: RiderContext,
  previousPlan: ReminderPlan,
): Promise<ReminderPlan> {
  const { clock } = context.services;
  const today = getToday(context);
  const nowMs = clock.getNowMs();
  const plan: ReminderPlan = {};
  for (const medication of await loadVisibleMedications(context)) {
    const { id, intervalDays, minuteOfDay } = medication;
    const toDate = addDays(today, (MAX_REMINDER_COUNTS.dose + 1) * intervalDays);
    for (const { scheduledDate } of await listOpenDoses(context.store, medication, toDate)) {
      if (scheduledDate < addDays(today, -1)) continue;
      const key = `${id}/${scheduledDate}/${minuteOfDay}`;
      const { atMs } = resolveWallClockTime({ localDate: scheduledDate, minuteOfDay }, clock);
      const previousMs = previousPlan[key] ?? atMs;
      // A change of time zone moves a reminder only between two future times. Otherwise a flight
      // west would repeat a delivered one, and a flight east would drop a pending one.
      plan[key] = previousMs > nowMs && atMs > nowMs ? atMs : previousMs;
    }
  }
  return plan;
}

/** Keeps a rolling window of reminders scheduled. Stopping it, as sign-out does, cancels them. */
export function startDoseReminders(context: RiderContext): BackgroundJob {
  const { preferences, reminderScheduler } = context.services;
  const planKey = `doseReminders.${context.store.userId}`;

  const job = startBackgroundJob(
    context,
    { tables: ['medication', 'dose'], onForeground: true },
    async () => {
      const plan = await planReminders(
        context,
        JSON.parse((await preferences.getItem(planKey)) ?? '{}'),
      );
      const reminders = [...new Set(Object.values(plan))].map((atMs) => ({
        ...REMINDER_TEXT,
        atMs,
      }));
      await reminderScheduler?.replaceReminders('dose', reminders);
      await preferences.setItem(planKey, JSON.stringify(plan));
    },
  );

  return {
    run: job.run,
    async stop() {
      await job.stop();
      await reminderScheduler?.replaceReminders('dose', []);
      await preferences.removeItem(planKey);
    },
  };
}
