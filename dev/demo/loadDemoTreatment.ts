import { roundToDigits } from '@cycling/core/decimal';
import { clamp, WEIGHT_RANGE_KG } from '@cycling/core/limits';
import { INJECTION_SITES } from '@cycling/core/medication/injectionSites';
import type { Dose, Prescription } from '@cycling/core/medication/medication';
import { findPreset } from '@cycling/core/medication/presets';
import { listScheduledDoses } from '@cycling/core/medication/schedule';
import { type CheckIn, mapSymptoms, type Severities } from '@cycling/core/medication/symptoms';
import { resolveWallClockTime } from '@cycling/core/time/instant';
import {
  addDays,
  countDaysBetween,
  getWeekStart,
  type LocalDate,
} from '@cycling/core/time/localDate';
import { saveCheckIns } from '@cycling/mobile/src/storage/medication/checkInRepository';
import { saveDoses } from '@cycling/mobile/src/storage/medication/doseRepository';
import { listMedications } from '@cycling/mobile/src/storage/medication/medicationRepository';
import { runTransaction } from '@cycling/mobile/src/storage/store';
import { loadCurrentWeightKg } from '@cycling/mobile/src/use-cases/account/profile';
import { addMedication } from '@cycling/mobile/src/use-cases/medication/medications';
import type { RiderContext } from '@cycling/mobile/src/use-cases/riderContext';
import { importWeights } from '@cycling/mobile/src/use-cases/weight/weightFiles';
import { saveWeightGoal } from '@cycling/mobile/src/use-cases/weight/weightTrend';
import type { DemoPlan } from './demoPlan';
import { createRandom, drawBetween, type Random } from './random';

const TREATMENT_DAY_COUNT = 182;
/** A longer history also gets an earlier medication, so that doses and check-ins span all of it. */
const MAX_SINGLE_TREATMENT_DAY_COUNT = 730;
const DOSE_WEEKDAY_INDEX = 3;
const STEP_DOSES_MG = [0.25, 0.5, 1, 1.7];
const STEP_START_WEEKS = [0, 4, 10, 18];
const SKIPPED_DOSE_INDEX = 13;
const DAILY_LOSS_FRACTION = 0.0007;
const DEFAULT_WEIGHT_KG = 80;
/** By day after the dose. */
const SYMPTOM_INTENSITIES = [0.15, 0.6, 1.5, 0.5, 0.15, 0.05, 0.05];
const SYMPTOM_FACTORS: Severities = {
  nausea: 1,
  fatigue: 0.6,
  lowAppetite: 0.8,
  heartburn: 0.1,
  constipation: 0.15,
  diarrhoea: 0,
  vomiting: 0,
};

function listDatesBefore(fromDate: LocalDate, endDate: LocalDate): LocalDate[] {
  return Array.from({ length: countDaysBetween(fromDate, endDate) }, (_, index) =>
    addDays(fromDate, index),
  );
}

function createPrescription(name: string, steps: Prescription['steps']): Prescription {
  const { form, intervalDays, halfLifeH } = findPreset(name)!;
  return {
    name,
    form,
    intervalDays,
    halfLifeH,
    steps,
    weekdayIndex: DOSE_WEEKDAY_INDEX,
    minuteOfDay: 20 * 60,
  };
}

/** Flat until `startDate`, then falling to the weight that the rider entered. */
async function saveDemoWeights(
  context: RiderContext,
  { range }: DemoPlan,
  startDate: LocalDate,
  random: Random,
): Promise<void> {
  const currentKg = (await loadCurrentWeightKg(context)) ?? DEFAULT_WEIGHT_KG;
  const toValidKg = (weightKg: number): number =>
    clamp(roundToDigits(weightKg, 1), WEIGHT_RANGE_KG.min, WEIGHT_RANGE_KG.max);
  const getExpectedKg = (localDate: LocalDate): number =>
    currentKg *
    (1 +
      DAILY_LOSS_FRACTION *
        countDaysBetween(localDate > startDate ? localDate : startDate, range.toDate));
  const readings = listDatesBefore(range.fromDate, range.toDate)
    .filter(() => random() < 0.8)
    .map((localDate) => ({
      ...resolveWallClockTime(
        { localDate, minuteOfDay: Math.floor(drawBetween(random, 400, 460)) },
        context.services.clock,
      ),
      weightKg: toValidKg(
        getExpectedKg(localDate) +
          0.35 * Math.sin(countDaysBetween(localDate, range.toDate) / 8) +
          drawBetween(random, -0.7, 0.7),
      ),
    }));
  await importWeights(context, readings);
  await saveWeightGoal(context, {
    startKg: toValidKg(getExpectedKg(startDate)),
    targetKg: toValidKg(Math.floor(0.96 * currentKg)),
  });
}

function createCheckIn(localDate: LocalDate, { steps }: Prescription, random: Random): CheckIn {
  const step = steps.findLast(({ fromDate }) => fromDate <= localDate)!;
  const stepDayIndex = countDaysBetween(step.fromDate, localDate);
  const intensity = SYMPTOM_INTENSITIES[stepDayIndex % 7]! * (stepDayIndex < 14 ? 1.4 : 0.8);
  return {
    ...mapSymptoms((symptom) => Math.floor(intensity * SYMPTOM_FACTORS[symptom] + random())),
    localDate,
    note: stepDayIndex === 2 ? 'Could not face breakfast before the ride.' : '',
  };
}

async function saveTreatment(
  context: RiderContext,
  prescription: Prescription,
  endDate: LocalDate,
  random: Random,
  replacedId?: string,
): Promise<string> {
  const { store, services } = context;
  const { fromDate } = prescription.steps[0]!;
  const medicationId = await addMedication(context, prescription, { replacedId });
  const doses = listScheduledDoses(
    { ...prescription, interruptions: [] },
    { fromDate, toDate: addDays(endDate, -1) },
  ).map((dose, index): Dose => ({
    ...dose,
    ...resolveWallClockTime(
      {
        localDate: dose.scheduledDate,
        minuteOfDay: prescription.minuteOfDay + Math.floor(drawBetween(random, 0, 50)),
      },
      services.clock,
    ),
    id: services.generateId(),
    medicationId,
    ...(index === SKIPPED_DOSE_INDEX
      ? { status: 'skipped', site: null }
      : { status: 'taken', site: INJECTION_SITES[index % INJECTION_SITES.length]! }),
  }));
  await saveDoses(store, doses);
  await saveCheckIns(
    store,
    listDatesBefore(fromDate, endDate)
      .filter(() => random() < 0.9)
      .map((localDate) => createCheckIn(localDate, prescription, random)),
  );
  return medicationId;
}

/** Weights for the whole plan, and six months of weekly injections with check-ins. */
export async function loadDemoTreatment(session: RiderContext, plan: DemoPlan): Promise<void> {
  if ((await listMedications(session.store)).length > 0) return;
  const { seed, dayCount, range } = plan;
  const random = createRandom(seed);
  const getDoseDate = (localDate: LocalDate): LocalDate =>
    addDays(getWeekStart(localDate), DOSE_WEEKDAY_INDEX);
  const startDate = getDoseDate(addDays(range.toDate, -Math.min(dayCount, TREATMENT_DAY_COUNT)));
  const steps = STEP_DOSES_MG.map((doseMg, index) => ({
    doseMg,
    fromDate: addDays(startDate, 7 * STEP_START_WEEKS[index]!),
  }));
  await runTransaction(session.store, async (store) => {
    const context = { ...session, store };
    await saveDemoWeights(context, plan, startDate, random);
    const earlierPrescription = createPrescription('Trulicity', [
      { fromDate: getDoseDate(range.fromDate), doseMg: 1.5 },
    ]);
    const replacedId =
      dayCount > MAX_SINGLE_TREATMENT_DAY_COUNT
        ? await saveTreatment(context, earlierPrescription, startDate, random)
        : undefined;
    await saveTreatment(
      context,
      createPrescription('Wegovy', steps),
      range.toDate,
      random,
      replacedId,
    );
  });
}
