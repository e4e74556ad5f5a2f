import { MS_PER_DAY, MS_PER_HOUR } from '@cycling/core/time/localDate';
import { createBackupBytes, restoreBytes } from '@cycling/test/support/testBackup';
import { createTestPrescription } from '@cycling/test/support/testPrescription';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { recordScheduledDoses } from './doses';
import { addMedication } from './medications';
import { loadDoseAgendas } from './openDoses';
import { requestReminderPermission, setMedicationVisibility } from './reminderSettings';

const listReminders = (session) => session.services.reminderScheduler.getPendingReminders('dose');
const listTimes = (session) =>
  listReminders(session)
    .slice(0, 2)
    .map(({ atMs }) => new Date(atMs).toISOString().slice(5, 16));
const expectTimes = (session, expected) =>
  expect.poll(() => listTimes(session), { interval: 5 }).toEqual(expected);

async function startThursdaySchedule(now, timeZone) {
  const session = await createTestSession({ now, timeZone });
  await addMedication(
    session,
    createTestPrescription({ weekdayIndex: 3, steps: [{ fromDate: '2026-03-01', doseMg: 1 }] }),
  );
  return session;
}

function travelTo({ services }, timeZone, durationH) {
  services.clock.jump(durationH * MS_PER_HOUR);
  services.clock.setTimeZone(timeZone);
  services.lifecycle.emitForeground();
}

test('Thursday 08:00 in New York is 13:00Z before 2026-03-08 and 12:00Z after it', async () => {
  const session = await startThursdaySchedule('2026-03-02T12:00Z', 'America/New_York');
  await expectTimes(session, ['03-05T13:00', '03-12T12:00']);
});

test.each([
  ['before', 8, '03-12T07:00'],
  ['after', 12, '03-12T12:00'],
])(
  'a flight east that lands %s 08:00 leaves one reminder that week and no missed dose',
  async (_, durationH, expectedTime) => {
    const session = await startThursdaySchedule('2026-03-11T22:00Z', 'America/New_York');
    await expectTimes(session, ['03-12T12:00', '03-19T12:00']);
    travelTo(session, 'Europe/Berlin', durationH);
    await expectTimes(session, [expectedTime, '03-19T07:00']);
    expect(await loadDoseAgendas(session)).toMatchObject([
      { missedDoses: [], nextDose: { scheduledDate: '2026-03-12' } },
    ]);
  },
);

test('a flight west does not repeat a delivered reminder', async () => {
  const session = await startThursdaySchedule('2026-03-12T03:00Z', 'Europe/Berlin');
  await expectTimes(session, ['03-12T07:00', '03-19T07:00']);
  travelTo(session, 'America/New_York', 8);
  await expectTimes(session, ['03-19T12:00', '03-26T12:00']);
});

test('logging a dose cancels its reminder', async () => {
  const session = await startThursdaySchedule('2026-03-12T03:00Z', 'Europe/Berlin');
  const [{ medication, nextDose }] = await loadDoseAgendas(session);
  await recordScheduledDoses(session, medication, [nextDose], 'skipped');
  await expectTimes(session, ['03-19T07:00', '03-26T07:00']);
});

test('the window holds 63 reminders, names no drug, rolls on foregrounding and ends at sign-out', async () => {
  const session = await createTestSession();
  await addMedication(session, createTestPrescription({ minuteOfDay: 1200 }));
  await addMedication(
    session,
    createTestPrescription({ name: 'Rybelsus', intervalDays: 1, weekdayIndex: null }),
  );
  await expectTimes(session, ['06-15T18:00', '06-16T06:00']);
  expect(JSON.stringify(listReminders(session))).not.toMatch(/wegovy|rybelsus|mg|inject|dose/i);
  session.services.clock.jump(30 * MS_PER_DAY);
  expect(listReminders(session)).toHaveLength(28);
  session.services.lifecycle.emitForeground();
  await expect.poll(() => listReminders(session)).toHaveLength(63);
  await session.runtime.signOut();
  expect(listReminders(session)).toEqual([]);
});

test('reminders start when permission is granted and end when medication is hidden', async () => {
  const session = await createTestSession();
  session.services.reminderScheduler.permission.setValue('undetermined');
  await addMedication(session, createTestPrescription());
  await session.doseReminders.run();
  await requestReminderPermission(session);
  expect(listReminders(session)).toHaveLength(63);
  await setMedicationVisibility(session, false);
  expect(listReminders(session)).toEqual([]);
});

test('a backup restored on a new phone schedules the reminders again', async () => {
  const oldPhone = await startThursdaySchedule('2026-03-02T12:00Z', 'America/New_York');
  const bytes = await createBackupBytes(oldPhone);
  const newPhone = await createTestSession({
    now: '2026-03-03T12:00Z',
    timeZone: 'America/New_York',
  });
  await restoreBytes(newPhone, bytes);
  await expectTimes(newPhone, ['03-05T13:00', '03-12T12:00']);
});
