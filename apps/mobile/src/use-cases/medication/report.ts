import { calculateMeanValue, sumBy } from '@cycling/core/collections';
import type { Dose } from '@cycling/core/medication/medication';
import { findInterruption, listScheduledDoses } from '@cycling/core/medication/schedule';
import { summarizeSymptoms } from '@cycling/core/medication/symptoms';
import { addDays, type LocalDate, SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import { listCheckIns } from '../../storage/medication/checkInRepository';
import { listDoses } from '../../storage/medication/doseRepository';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { listDailyTotals } from '../../storage/rides/rideTotalsRepository';
import type { Store } from '../../storage/store';
import { sumStrengthDurationSec } from '../../storage/strength/durationRepository';
import { listMetricValues } from '../insights/vitalValues';
import { getToday, type RiderContext } from '../riderContext';
import { listOpenDoses } from './openDoses';
import {
  loadSymptomsByStep,
  readWeightByStep,
  type StepSymptoms,
  type WeightByStep,
  type WeightResult,
} from './stepSummaries';

interface DoseCounts {
  readonly takenCount: number;
  readonly skippedCount: number;
  /** Scheduled before today, and neither taken nor skipped. */
  readonly unloggedCount: number;
  /** The distinct amounts taken that differ from the step's. */
  readonly otherDosesMg: readonly number[];
}

export interface ReportStep extends StepSymptoms, DoseCounts {
  readonly weight: WeightResult | null;
  readonly meanRestingHr: number | null;
  readonly restingHrDayCount: number;
  readonly trainingH: number;
}

export interface Report extends Omit<WeightByStep, 'steps'> {
  readonly today: LocalDate;
  readonly steps: readonly ReportStep[];
  readonly omittedStepCount: number;
  /** What was logged during pauses and after a stop, which no step covers. */
  readonly interruptions: Pick<ReportStep, 'takenCount' | 'checkInCount' | 'symptoms'>;
}

/** A late or early dose counts in the step for which it was scheduled. */
function getCountedDate({ scheduledDate, localDate }: Dose, today: LocalDate): LocalDate {
  return scheduledDate && scheduledDate <= today ? scheduledDate : localDate;
}

async function countDoses(
  store: Store,
  { medication, fromDate, toDate, doseMg }: StepSymptoms,
  today: LocalDate,
): Promise<DoseCounts> {
  const { id, intervalDays } = medication;
  const doses = (
    await listDoses(store, id, {
      fromDate: addDays(fromDate, -intervalDays),
      toDate: addDays(toDate, intervalDays),
    })
  )
    .map((dose) => ({ ...dose, countedDate: getCountedDate(dose, today) }))
    .filter(({ countedDate }) => countedDate >= fromDate && countedDate <= toDate);
  const takenMg = doses.filter(({ status }) => status === 'taken').map((dose) => dose.doseMg);
  const pastDueCount = listScheduledDoses(medication, { fromDate, toDate }).filter(
    ({ scheduledDate }) => scheduledDate < today,
  ).length;
  // An extra dose offsets a missed one in the difference below, so the flags are its lower bound.
  const flaggedCount = (await listOpenDoses(store, medication, addDays(today, -1))).filter(
    ({ scheduledDate }) => scheduledDate >= fromDate && scheduledDate <= toDate,
  ).length;
  return {
    takenCount: takenMg.length,
    skippedCount: doses.length - takenMg.length,
    unloggedCount: Math.max(
      flaggedCount,
      pastDueCount - doses.filter(({ countedDate }) => countedDate < today).length,
    ),
    otherDosesMg: [...new Set(takenMg)].filter((amountMg) => amountMg !== doseMg),
  };
}

async function summarizeInterruptions(
  store: Store,
  steps: readonly StepSymptoms[],
  today: LocalDate,
): Promise<Report['interruptions']> {
  const range = { fromDate: steps[0]?.fromDate ?? today, toDate: today };
  const medications = [...new Set(steps.map(({ medication }) => medication))].filter(
    ({ interruptions }) => interruptions.length > 0,
  );
  let takenCount = 0;
  for (const medication of medications) {
    takenCount += (await listDoses(store, medication.id, range)).filter(
      (dose) =>
        dose.status === 'taken' && findInterruption(medication, getCountedDate(dose, today)),
    ).length;
  }
  const checkIns = (medications.length > 0 ? await listCheckIns(store, range) : []).filter(
    ({ localDate }) =>
      !steps.some(({ fromDate, toDate }) => localDate >= fromDate && localDate <= toDate),
  );
  return { takenCount, checkInCount: checkIns.length, symptoms: summarizeSymptoms(checkIns) };
}

export async function loadReport(context: RiderContext): Promise<Report> {
  const { store } = context;
  const today = getToday(context);
  const { steps, omittedStepCount } = await loadSymptomsByStep(context);
  const weights = await readWeightByStep(store, steps);
  const reportSteps = steps.map(async (step, stepIndex): Promise<ReportStep> => {
    const restingHrs = listMetricValues(await listDailyMetrics(store, step), 'restingHr');
    const ridingSec = sumBy(await listDailyTotals(store, step), ({ movingSec }) => movingSec);
    return {
      ...step,
      ...(await countDoses(store, step, today)),
      weight: weights.steps[stepIndex]!.weight,
      meanRestingHr: calculateMeanValue(restingHrs),
      restingHrDayCount: restingHrs.length,
      trainingH: (ridingSec + (await sumStrengthDurationSec(store, step))) / SECONDS_PER_HOUR,
    };
  });
  return {
    ...weights,
    today,
    omittedStepCount,
    steps: await Promise.all(reportSteps),
    interruptions: await summarizeInterruptions(store, steps, today),
  };
}

export function printReport({ services }: RiderContext, html: string): Promise<void> {
  return services.printer.printHtml(html);
}

/** Requires `printer.renderPdf`. */
export async function shareReportPdf(context: RiderContext, html: string): Promise<void> {
  const { fileSharer, printer } = context.services;
  await fileSharer.shareFile({
    name: `treatment-report-${getToday(context)}.pdf`,
    mimeType: 'application/pdf',
    content: await printer.renderPdf!(html),
  });
}
