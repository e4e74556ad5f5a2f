import { findLeastRecentSite, INJECTION_SITES } from '@cycling/core/medication/injectionSites';
import { buildTimeline, formatSegment } from '@cycling/core/medication/timeline';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { createTestPrescription } from '@cycling/test/support/testPrescription';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { getToday } from '../riderContext';
import { loadDoseMarkers } from './doseMarkers';
import {
  checkDose,
  deleteDoses,
  loadDoses,
  loadSiteUses,
  recordScheduledDoses,
  saveDose,
} from './doses';
import { loadMedicationLevel } from './level';
import {
  addMedication,
  interruptMedication,
  loadMedication,
  resumeMedication,
  updatePrescription,
} from './medications';
import { loadDoseAgendas } from './openDoses';
import { setMedicationVisibility } from './reminderSettings';

async function startTreatment(overrides, options) {
  const session = await createTestSession();
  const medicationId = await addMedication(session, createTestPrescription(overrides), options);
  return {
    session,
    medicationId,
    advanceDays: (dayCount) => session.services.clock.jump(dayCount * MS_PER_DAY),
    createInput: (changes) => ({
      medicationId,
      status: 'taken',
      doseMg: 1,
      site: null,
      scheduledDate: null,
      localDate: getToday(session),
      minuteOfDay: 540,
      ...changes,
    }),
    async getOpenDates() {
      const { missedDoses, nextDose } = (await loadDoseAgendas(session)).find(
        ({ medication }) => medication.id === medicationId,
      );
      return {
        missed: missedDoses.map(({ scheduledDate }) => scheduledDate),
        next: nextDose?.scheduledDate,
      };
    },
  };
}

test.each([
  [false, 0],
  [true, 23],
])(
  'a schedule from January flags nothing; recordsPastDoses %s logs %d doses',
  async (recordsPastDoses, expectedCount) => {
    const { session, medicationId, getOpenDates } = await startTreatment(
      { steps: [{ fromDate: '2026-01-01', doseMg: 1 }] },
      { recordsPastDoses },
    );
    expect(await getOpenDates()).toEqual({ missed: [], next: '2026-06-15' });
    expect(await loadDoses(session, medicationId, 100)).toHaveLength(expectedCount);
  },
);

test('a missed dose stays flagged through later doses, a new weekday and a stop, until it is skipped', async () => {
  const { session, medicationId, advanceDays, createInput, getOpenDates } = await startTreatment();
  advanceDays(7);
  await saveDose(session, createInput());
  advanceDays(1);
  await updatePrescription(session, medicationId, createTestPrescription({ weekdayIndex: 2 }));
  expect(await getOpenDates()).toEqual({ missed: ['2026-06-15'], next: '2026-07-01' });
  await interruptMedication(session, medicationId, 'stopped', '2026-06-23');
  advanceDays(400);
  const [{ medication, missedDoses }] = await loadDoseAgendas(session);
  const doseIds = await recordScheduledDoses(session, medication, missedDoses, 'skipped');
  expect(await getOpenDates()).toEqual({ missed: [] });
  await deleteDoses(session, doseIds);
  expect(await getOpenDates()).toEqual({ missed: ['2026-06-15'] });
});

test('a late dose answers the missed one, and an early dose the next one', async () => {
  const { session, advanceDays, createInput, getOpenDates } = await startTreatment();
  advanceDays(4);
  await saveDose(session, createInput());
  expect(await getOpenDates()).toEqual({ missed: [], next: '2026-06-22' });
  advanceDays(2);
  await saveDose(session, createInput());
  expect(await getOpenDates()).toEqual({ missed: [], next: '2026-06-29' });
});

test("a dose on the next scheduled date answers that date, also from the missed dose's card", async () => {
  const { session, advanceDays, createInput, getOpenDates } = await startTreatment();
  advanceDays(7);
  await saveDose(session, createInput({ scheduledDate: '2026-06-15' }));
  expect(await getOpenDates()).toEqual({ missed: ['2026-06-15'], next: '2026-06-29' });
  await saveDose(session, createInput({ scheduledDate: '2026-06-15' }));
  expect(await getOpenDates()).toEqual({ missed: [], next: '2026-06-29' });
});

test("a daily 22:00 dose taken at 00:30 leaves the next evening's dose open", async () => {
  const { session, advanceDays, createInput, getOpenDates } = await startTreatment({
    intervalDays: 1,
    weekdayIndex: null,
    minuteOfDay: 1320,
  });
  advanceDays(1);
  await saveDose(session, createInput({ minuteOfDay: 30 }));
  expect(await getOpenDates()).toEqual({ missed: [], next: '2026-06-16' });
});

test("moving today's tablet to yesterday reopens today's dose", async () => {
  const { session, medicationId, advanceDays, createInput, getOpenDates } = await startTreatment({
    form: 'oral',
    intervalDays: 1,
    weekdayIndex: null,
  });
  advanceDays(1);
  await saveDose(session, createInput({ site: 'armLeft' }));
  expect(await getOpenDates()).toEqual({ missed: ['2026-06-15'], next: '2026-06-17' });
  const [dose] = await loadDoses(session, medicationId, 5);
  expect(dose.site).toBeNull();
  await saveDose(
    session,
    createInput({ localDate: '2026-06-15', scheduledDate: dose.scheduledDate }),
    dose,
  );
  expect(await getOpenDates()).toEqual({ missed: [], next: '2026-06-16' });
});

test('checkDose warns of a large or closely spaced dose, but not of the edited dose itself', async () => {
  const { session, medicationId, advanceDays, createInput } = await startTreatment();
  await saveDose(session, createInput());
  const [dose] = await loadDoses(session, medicationId, 1);
  expect(await checkDose(session, createInput(), dose)).toEqual([]);
  advanceDays(3);
  expect(await checkDose(session, createInput({ doseMg: 10 }))).toEqual([
    { kind: 'aboveSchedule', referenceMg: 1 },
    { kind: 'closelySpaced', gapH: 72 },
  ]);
  advanceDays(1);
  await updatePrescription(
    session,
    medicationId,
    createTestPrescription({ steps: [{ fromDate: '2026-06-15', doseMg: 25 }] }),
  );
  expect(await checkDose(session, createInput({ doseMg: 25 }))).toEqual([
    { kind: 'aboveLabel', referenceMg: 7.2 },
  ]);
});

test('the least recently used site rotates through all six', async () => {
  const { session, advanceDays, createInput } = await startTreatment();
  for (const expectedSite of [...INJECTION_SITES, ...INJECTION_SITES.slice(0, 2)]) {
    expect(findLeastRecentSite(await loadSiteUses(session))).toBe(expectedSite);
    await saveDose(session, createInput({ site: expectedSite }));
    advanceDays(7);
  }
});

test('a pause and a switch keep the history, flag nothing and never sum levels', async () => {
  const { session, medicationId, advanceDays, createInput, getOpenDates } = await startTreatment();
  await saveDose(session, createInput());
  await interruptMedication(session, medicationId, 'paused', '2026-06-15');
  advanceDays(21);
  await resumeMedication(session, medicationId);
  expect(await getOpenDates()).toEqual({ missed: [], next: '2026-07-06' });
  await saveDose(session, createInput());
  advanceDays(7);
  const nextId = await addMedication(
    session,
    createTestPrescription({ name: 'Mounjaro', steps: [{ fromDate: '2026-07-13', doseMg: 5 }] }),
    { replacedId: medicationId },
  );
  await saveDose(session, createInput({ medicationId: nextId, doseMg: 5 }));

  expect(await getOpenDates()).toEqual({ missed: [] });
  expect(
    buildTimeline(await loadMedication(session, medicationId)).map(
      (segment) => `${segment.fromDate} ${formatSegment(segment)}`,
    ),
  ).toEqual(['2026-06-15 1 mg', '2026-06-16 Paused', '2026-07-06 1 mg', '2026-07-13 Stopped']);
  expect((await loadMedicationLevel(session, medicationId)).levelMg).toBe(0.5625);
  expect((await loadMedicationLevel(session, nextId)).levelMg).toBe(5);
  expect((await loadDoseMarkers(session)).map(({ label }) => label)).toEqual([
    '1 mg',
    'Paused',
    '1 mg',
    '5 mg',
  ]);
  await setMedicationVisibility(session, false);
  expect([await loadDoseMarkers(session), await loadDoseAgendas(session)]).toEqual([[], []]);
});

test.each([
  ['2026-07-13', '2026-06-29', '2026-06-29'],
  ['2026-07-13', '2026-07-27', '2026-07-13'],
  ['2026-06-08', '2026-06-01', '2026-06-01'],
])(
  'moving a switch from %s to %s stops the replaced medication on %s',
  async (oldDate, newDate, expectedDate) => {
    const createSchedule = (fromDate) => ({ steps: [{ fromDate, doseMg: 1 }] });
    const { session, medicationId } = await startTreatment(createSchedule('2026-05-04'));
    const nextId = await addMedication(session, createTestPrescription(createSchedule(oldDate)), {
      replacedId: medicationId,
    });
    await updatePrescription(session, nextId, createTestPrescription(createSchedule(newDate)));
    expect((await loadMedication(session, medicationId)).interruptions).toEqual([
      { kind: 'stopped', fromDate: expectedDate, resumeDate: null },
    ]);
  },
);
