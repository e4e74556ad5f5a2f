import { SYMPTOMS } from '@cycling/core/medication/symptoms';
import { addDays, toEpochDay } from '@cycling/core/time/localDate';
import { renderReportHtml } from '@cycling/mobile/src/features/report/reportHtml';
import { createUnitFormatters } from '@cycling/mobile/src/ui/format/units';
import { expect, test } from '@playwright/test';
import { createTestPrescription } from '../support/testPrescription';

const NAME = '<img src=x> "Compounded" semaglutide & B12 from the clinic 💉';
const START_DATE = '2026-01-01';

test('the fullest report fits one page and keeps markup in a name as text', async ({ page }) => {
  const weight = { startKg: 110.4, endKg: 99.1, changeKg: -11.3 };
  const symptoms = SYMPTOMS.map((symptom, symptomIndex) => ({
    symptom,
    dayCount: 28,
    maxSeverity: 1 + (symptomIndex % 3),
  }));
  const report = {
    today: addDays(START_DATE, 223),
    total: weight,
    omittedStepCount: 3,
    interruptions: { takenCount: 2, checkInCount: 28, symptoms },
    trend: Array.from({ length: 224 }, (_, index) => ({
      epochDay: toEpochDay(START_DATE) + index,
      trendKg: 110 - index / 20,
    })),
    steps: Array.from({ length: 8 }, (_, index) => ({
      medication: createTestPrescription({ name: NAME }),
      fromDate: addDays(START_DATE, 28 * index),
      toDate: addDays(START_DATE, 28 * index + 27),
      doseMg: 0.25 * (index + 1),
      takenCount: 2,
      skippedCount: 1,
      unloggedCount: 1,
      otherDosesMg: [0.125, 0.375],
      checkInCount: 28,
      symptoms,
      weight,
      meanRestingHr: 55,
      restingHrDayCount: 28,
      trainingH: 42,
    })),
  };
  await page.setContent(
    renderReportHtml(report, createUnitFormatters({ distanceUnit: 'mi', weightUnit: 'lb' }).weight),
  );
  await expect(page.getByRole('cell').first()).toContainText(NAME);
  for (const format of ['A4', 'Letter']) {
    expect(
      (await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g),
      format,
    ).toHaveLength(1);
  }
});
