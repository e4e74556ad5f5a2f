import { mapSymptoms } from '@cycling/core/medication/symptoms';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { createTestPrescription } from '@cycling/test/support/testPrescription';
import { saveTestRide } from '@cycling/test/support/testRides';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { formatDate } from '../../ui/format/dates';
import { createUnitFormatters } from '../../ui/format/units';
import { saveCheckIn } from '../../use-cases/medication/checkIns';
import { saveDose } from '../../use-cases/medication/doses';
import { addMedication, interruptMedication } from '../../use-cases/medication/medications';
import { loadReport } from '../../use-cases/medication/report';
import { saveWeight } from '../../use-cases/weight/weightEntries';
import { createReportContent } from './reportContent';

const { weight } = createUnitFormatters({ distanceUnit: 'km', weightUnit: 'kg' });

async function startTreatment() {
  const session = await createTestSession();
  const medicationId = await addMedication(session, createTestPrescription());
  return {
    session,
    medicationId,
    advanceDays: (dayCount) => session.services.clock.jump(dayCount * MS_PER_DAY),
    loadContent: async () => createReportContent(await loadReport(session), weight),
    logDose: (localDate) =>
      saveDose(session, {
        medicationId,
        localDate,
        minuteOfDay: 480,
        status: 'taken',
        doseMg: 1,
        site: null,
        scheduledDate: null,
      }),
  };
}

test('the summary holds the doses and side effects of a pause', async () => {
  const { session, medicationId, advanceDays, loadContent, logDose } = await startTreatment();
  await logDose('2026-06-15');
  advanceDays(10);
  await interruptMedication(session, medicationId, 'paused', '2026-06-16');
  expect((await loadContent()).summary).not.toContain('paused');
  for (const localDate of ['2026-06-15', '2026-06-16', '2026-06-17'])
    await saveCheckIn(session, { ...mapSymptoms(() => 0), vomiting: 3, note: '', localDate });
  await logDose('2026-06-24');
  expect((await loadContent()).summary).toContain(
    'While paused or stopped: 1 dose taken, 2 check-ins. Up to severe: vomiting 2\u00A0d.',
  );
});

test('an extra dose does not offset a missed one', async () => {
  const { advanceDays, loadContent, logDose } = await startTreatment();
  advanceDays(10);
  await logDose('2026-06-15');
  await logDose('2026-06-16');
  expect((await loadContent()).rows[0].cells[0]).toEqual({
    figure: '2 taken',
    detail: '1 not logged',
  });
});

test('training is a weekly rate only from seven days on', async () => {
  const { session, advanceDays, loadContent } = await startTreatment();
  const loadTrainingCell = async () => (await loadContent()).rows[0].cells.at(-1);
  expect((await loadTrainingCell()).detail).toBe('None logged');
  await saveTestRide(session, '2026-06-15T04:00Z', [{ durationSec: 3600, powerW: 150 }]);
  expect(await loadTrainingCell()).toEqual({ figure: '1.0 h', detail: 'in 1 day' });
  advanceDays(13);
  expect(await loadTrainingCell()).toEqual({ figure: '0.5 h', detail: 'a week' });
});

test('the summary dates the last weight', async () => {
  const { session, advanceDays, loadContent } = await startTreatment();
  advanceDays(100);
  await saveWeight(session, { weightKg: 70, localDate: '2026-07-08', minuteOfDay: 480 });
  expect((await loadContent()).summary).toContain(`kg by ${formatDate('2026-07-08')}`);
});
