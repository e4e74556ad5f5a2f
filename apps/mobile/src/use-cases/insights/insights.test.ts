import { EMPTY_METRICS } from '@cycling/core/recovery/dailyMetrics';
import { createInstant } from '@cycling/core/time/instant';
import { addDays } from '@cycling/core/time/localDate';
import { createTestPrescription } from '@cycling/test/support/testPrescription';
import { saveTestRide } from '@cycling/test/support/testRides';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { replaceDaySummaries } from '../../storage/recovery/dailyMetricsRepository';
import { deleteDoses, loadDoses } from '../medication/doses';
import { addMedication } from '../medication/medications';
import { loadReport } from '../medication/report';
import { importWeights } from '../weight/weightFiles';
import { saveWeightGoal } from '../weight/weightTrend';
import { loadDoseWeek } from './doseWeek';
import { loadFuelling } from './fuelling';
import { loadWeightAndPower } from './weightAndPower';

/** Day 0 is a Monday, and day 70 is today. */
const getDate = (dayIndex) => addDays('2026-04-06', dayIndex);
const DAY_INDEXES = Array.from({ length: 70 }, (_, dayIndex) => dayIndex);

async function createRiderLosing(kgPerDay) {
  const session = await createTestSession();
  await importWeights(
    session,
    DAY_INDEXES.map((dayIndex) => ({
      ...createInstant(Date.parse(getDate(dayIndex)), 0),
      weightKg: 75 + kgPerDay * (70 - dayIndex),
    })),
  );
  return session;
}

function saveSteadyRide(session, dayIndex, powerW, input) {
  return saveTestRide(
    session,
    `${getDate(dayIndex)}T10:00Z`,
    [{ durationSec: 1800, powerW }],
    input,
  );
}

function saveMetrics({ store }, getMetrics) {
  const summaries = DAY_INDEXES.map((dayIndex) => ({
    metrics: { ...EMPTY_METRICS, localDate: getDate(dayIndex), ...getMetrics(dayIndex) },
    night: null,
  }));
  return replaceDaySummaries(store, { fromDate: getDate(0), toDate: getDate(69) }, summaries);
}

test('without medication, sub-threshold rides leave power unknown until hard efforts follow', async () => {
  const session = await createRiderLosing(0.1);
  await saveSteadyRide(session, 0, 210);
  await saveSteadyRide(session, 60, 150);
  await saveSteadyRide(session, 62, 182);
  const { series, periods } = await loadWeightAndPower(session);
  expect(periods).toEqual([]);
  expect(series.power).toMatchObject({ status: 'stale', changeFraction: null, sampleCount: 1 });
  expect(series.weight.changeFraction).toBeCloseTo(75.9 / 82 - 1, 4);

  await saveSteadyRide(session, 69, 210);
  const { power, wattsPerKg } = (await loadWeightAndPower(session)).series;
  expect(power.changeFraction).toBe(0);
  expect(wattsPerKg.changeFraction).toBeCloseTo(82 / 76 - 1, 4);
});

test('loadDoseWeek waits for four cycles', async () => {
  const session = await createTestSession();
  await addMedication(
    session,
    createTestPrescription({ steps: [{ fromDate: getDate(49), doseMg: 1 }] }),
    { recordsPastDoses: true },
  );
  expect(await loadDoseWeek(session)).toMatchObject({ completedCycleCount: 3, patterns: [] });
});

test('loadDoseWeek finds a day-2 dip in the HRV of the latest method only', async () => {
  const session = await createTestSession();
  await addMedication(
    session,
    createTestPrescription({ steps: [{ fromDate: getDate(0), doseMg: 1 }] }),
    { recordsPastDoses: true },
  );
  await saveMetrics(session, (dayIndex) => ({
    restingHr: 50 + (dayIndex % 3),
    ...(dayIndex < 14
      ? { hrvMethod: 'sdnn', hrvMs: 90 }
      : { hrvMethod: 'rmssd', hrvMs: dayIndex % 7 === 2 ? 40 : 50 }),
  }));
  const { patterns } = await loadDoseWeek(session);
  expect(patterns.filter(({ effect }) => effect)).toMatchObject([
    { key: 'hrvMs', sampleCount: 56, effect: { dayOffset: 2, mean: 40, otherMean: 50 } },
  ]);
});

test.each([
  [0.13, 700, true],
  [0.13, 690, false],
  [0.1, 700, false],
])(
  'at %d kg a day and a 14-day load of %d, needsNotice is %s',
  async (kgPerDay, loadOverride, needsNotice) => {
    const session = await createRiderLosing(kgPerDay);
    await saveSteadyRide(session, 65, 150, { loadOverride });
    await saveMetrics(session, (dayIndex) => ({ dietaryEnergyKcal: dayIndex % 2 ? 1800 : null }));
    expect(await loadFuelling(session)).toMatchObject({
      needsNotice,
      energyKcal: { dailyMean: 1800, dayCount: 7 },
      proteinG: null,
    });
  },
);

test('loadReport splits doses, weight, resting heart rate and training by step', async () => {
  const session = await createRiderLosing(0.1);
  const steps = [
    { fromDate: getDate(0), doseMg: 0.25 },
    { fromDate: getDate(28), doseMg: 0.5 },
  ];
  const medicationId = await addMedication(session, createTestPrescription({ steps }), {
    recordsPastDoses: true,
  });
  const [lastDose] = await loadDoses(session, medicationId, 1);
  await deleteDoses(session, [lastDose.id]);
  await saveMetrics(session, (dayIndex) => ({ restingHr: dayIndex < 28 ? 50 : 54 }));
  await saveSteadyRide(session, 27, 150);
  await saveWeightGoal(session, { startKg: 82, targetKg: 72 });

  const {
    steps: [first, second],
    total,
  } = await loadReport(session);
  expect(first).toMatchObject({
    takenCount: 4,
    unloggedCount: 0,
    meanRestingHr: 50,
    trainingH: 0.5,
  });
  expect(second).toMatchObject({
    takenCount: 5,
    unloggedCount: 1,
    meanRestingHr: 54,
    trainingH: 0,
  });
  expect(total.goalShare).toBeCloseTo(0.61);
  expect(first.weight.changeKg + second.weight.changeKg).toBeCloseTo(total.changeKg, 9);
});
