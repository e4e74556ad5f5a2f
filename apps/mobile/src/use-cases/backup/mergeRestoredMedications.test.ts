import { createBackupBytes, restoreBytes } from '@cycling/test/support/testBackup';
import { createTestPrescription } from '@cycling/test/support/testPrescription';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { listMedications } from '../../storage/medication/medicationRepository';
import { loadDoses, recordScheduledDoses } from '../medication/doses';
import { addMedication, interruptMedication } from '../medication/medications';
import { loadDoseAgendas } from '../medication/openDoses';

async function createDevice(prescription, options) {
  const session = await createTestSession();
  await addMedication(session, createTestPrescription(prescription), options);
  const [medication] = await listMedications(session.store);
  return { session, medication };
}

test('a medication that was entered on both devices becomes one, with each dose once', async () => {
  const source = await createDevice({
    steps: [
      { fromDate: '2026-05-25', doseMg: 0.5 },
      { fromDate: '2026-06-01', doseMg: 1 },
    ],
  });
  const recordDose = (scheduledDate, doseMg, status) =>
    recordScheduledDoses(source.session, source.medication, [{ scheduledDate, doseMg }], status);
  await recordDose('2026-05-25', 0.5, 'taken');
  await recordDose('2026-06-01', 1, 'skipped');
  const { session } = await createDevice(
    { name: 'wegovy', minuteOfDay: 1200, steps: [{ fromDate: '2026-06-01', doseMg: 1 }] },
    { recordsPastDoses: true },
  );

  const bytes = await createBackupBytes(source.session);
  await restoreBytes(session, bytes);
  expect(await restoreBytes(session, bytes)).toEqual({ rideCount: 0, otherRecordCount: 0 });

  const agendas = await loadDoseAgendas(session);
  expect(agendas).toMatchObject([
    { medication: { minuteOfDay: 1200, steps: source.medication.steps }, missedDoses: [] },
  ]);
  expect(await loadDoses(session, agendas[0].medication.id, 10)).toMatchObject([
    { localDate: '2026-06-08', status: 'taken' },
    { localDate: '2026-06-01', status: 'skipped' },
    { localDate: '2026-05-25', status: 'taken' },
  ]);
});

test("a merge keeps the device's next dose of a 5-day interval, and ends the backup's pause", async () => {
  const schedule = { intervalDays: 5, weekdayIndex: null };
  const source = await createDevice({
    ...schedule,
    steps: [{ fromDate: '2026-05-01', doseMg: 1 }],
  });
  await interruptMedication(source.session, source.medication.id, 'paused', '2026-06-01');
  const { session } = await createDevice({
    ...schedule,
    steps: [{ fromDate: '2026-06-13', doseMg: 1 }],
  });

  await restoreBytes(session, await createBackupBytes(source.session));

  expect(await loadDoseAgendas(session)).toMatchObject([
    {
      medication: { interruptions: [{ fromDate: '2026-06-01', resumeDate: '2026-06-13' }] },
      nextDose: { scheduledDate: '2026-06-18' },
    },
  ]);
});

test.each([
  ['another name', { name: 'Ozempic' }, null],
  ['another form', { form: 'oral' }, null],
  ['an earlier stop', {}, '2026-06-01'],
])('a medication with %s stays separate', async (_, prescription, stopDate) => {
  const source = await createDevice({
    ...prescription,
    steps: [{ fromDate: '2026-05-04', doseMg: 1 }],
  });
  if (stopDate)
    await interruptMedication(source.session, source.medication.id, 'stopped', stopDate);
  const { session } = await createDevice({});
  await restoreBytes(session, await createBackupBytes(source.session));
  expect(await listMedications(session.store)).toHaveLength(2);
});
