import { calculateMeanValue } from '@cycling/core/insights/cyclePatterns';
import { listScheduledDoses } from '@cycling/core/medication/schedule';
import { addDays, countDaysBetween, type LocalDate } from '@cycling/core/time/localDate';
import { listDoses } from '../../storage/medication/doseRepository';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { listDailyTotals } from '../../storage/rides/rideTotalsRepository';
import type { Store } from '../../storage/store';
import { sumStrengthDurationSec } from '../../storage/strength/durationRepository';
import { listMetricValues } from '../insights/vitalValues';
import { getToday, type RiderContext } from '../riderContext';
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
  readonly weeklyTrainingH: number;
}

export interface Report extends Omit<WeightByStep, 'steps'> {
  readonly today: LocalDate;
  readonly steps: readonly ReportStep[];
  readonly omittedStepCount: number;
}

/** A late or early dose counts in the step for which it was scheduled. */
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
    .map((dose) => ({
      ...dose,
      countedDate:
        dose.scheduledDate && dose.scheduledDate <= today ? dose.scheduledDate : dose.localDate,
    }))
    .filter(({ countedDate }) => countedDate >= fromDate && countedDate <= toDate);
  const takenMg = doses.filter(({ status }) => status === 'taken').map((dose) => dose.doseMg);
  const pastDueCount = listScheduledDoses(medication, { fromDate, toDate }).filter(
    ({ scheduledDate }) => scheduledDate < today,
  ).length;
  return {
    takenCount: takenMg.length,
    skippedCount: doses.length - takenMg.length,
    unloggedCount: Math.max(
      0,
      pastDueCount - doses.filter(({ countedDate }) => countedDate < today).length,
    ),
    otherDosesMg: [...new Set(takenMg)].filter((amountMg) => amountMg !== doseMg),
  };
}

export async function loadReport(context: RiderContext): Promise<Report> {
  const { store } = context;
  const today = getToday(context);
  const { steps, omittedStepCount } = await loadSymptomsByStep(context);
  const weights = await readWeightByStep(store, steps);
  const reportSteps = steps.map(async (step, stepIndex): Promise<ReportStep> => {
    const restingHrs = listMetricValues(await listDailyMetrics(store, step), 'restingHr');
    const ridingSec = (await listDailyTotals(store, step)).reduce(
      (total, { movingSec }) => total + movingSec,
      0,
    );
    const weekCount = (countDaysBetween(step.fromDate, step.toDate) + 1) / 7;
    return {
      ...step,
      ...(await countDoses(store, step, today)),
      weight: weights.steps[stepIndex]!.weight,
      meanRestingHr: calculateMeanValue(restingHrs),
      restingHrDayCount: restingHrs.length,
      weeklyTrainingH: (ridingSec + (await sumStrengthDurationSec(store, step))) / 3600 / weekCount,
    };
  });
  return { ...weights, today, omittedStepCount, steps: await Promise.all(reportSteps) };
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
