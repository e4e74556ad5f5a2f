import type { Medication } from '@cycling/core/medication/medication';
import { summarizeSymptoms, type SymptomSummary } from '@cycling/core/medication/symptoms';
import { type DosePeriod, listDosePeriods } from '@cycling/core/medication/timeline';
import { type DateRange, toEpochDay } from '@cycling/core/time/localDate';
import { calculateGoalShare } from '@cycling/core/weight/goal';
import {
  calculateTrendChange,
  type TrendChange,
  type TrendPoint,
} from '@cycling/core/weight/trend';
import { listCheckIns } from '../../storage/medication/checkInRepository';
import { getMedication } from '../../storage/medication/medicationRepository';
import type { Store } from '../../storage/store';
import { getToday, type RiderContext } from '../riderContext';
import { readWeightGoal, readWeightTrend } from '../weight/weightTrend';
import { loadVisibleMedications } from './visibility';

/** As many as fit the one-page report. */
const MAX_STEP_COUNT = 8;

export interface WeightResult extends TrendChange {
  /** The share of the weight goal that the change covers. Null without a goal. */
  readonly goalShare: number | null;
}

export interface WeightByStep {
  readonly trend: readonly TrendPoint[];
  readonly total: WeightResult | null;
  readonly steps: readonly (DosePeriod & { readonly weight: WeightResult | null })[];
}

export async function readWeightByStep(
  store: Store,
  periods: readonly DosePeriod[],
): Promise<WeightByStep> {
  if (periods.length === 0) return { trend: [], total: null, steps: [] };
  const range = {
    fromDate: periods[0]!.fromDate,
    toDate: periods
      .map(({ toDate }) => toDate)
      .sort()
      .at(-1)!,
  };
  const trend = await readWeightTrend(store, range);
  const goal = await readWeightGoal(store);

  /** Ends at the next day's trend, so that consecutive steps add up to the total. */
  function calculateResult({ fromDate, toDate }: DateRange): WeightResult | null {
    const change = calculateTrendChange(trend, toEpochDay(fromDate), toEpochDay(toDate) + 1);
    return change && { ...change, goalShare: goal && calculateGoalShare(goal, change.changeKg) };
  }

  const firstDay = toEpochDay(range.fromDate);
  return {
    trend: trend.filter(({ epochDay }) => epochDay >= firstDay),
    total: calculateResult(range),
    steps: periods.map((period) => ({ ...period, weight: calculateResult(period) })),
  };
}

export async function loadWeightByStep(
  context: RiderContext,
  medicationId: string,
): Promise<WeightByStep> {
  const medication = await getMedication(context.store, medicationId);
  return readWeightByStep(context.store, listDosePeriods([medication], getToday(context)));
}

export interface StepSymptoms extends DosePeriod {
  readonly medication: Medication;
  readonly checkInCount: number;
  readonly symptoms: readonly SymptomSummary[];
}

/** The latest steps of all medications, oldest first, and the number of earlier ones. */
export async function loadSymptomsByStep(
  context: RiderContext,
): Promise<{ steps: StepSymptoms[]; omittedStepCount: number }> {
  const medications = await loadVisibleMedications(context);
  const periods = listDosePeriods(medications, getToday(context));
  const steps = await Promise.all(
    periods.slice(-MAX_STEP_COUNT).map(async (period) => {
      const checkIns = await listCheckIns(context.store, period);
      return {
        ...period,
        medication: medications.find(({ id }) => id === period.medicationId)!,
        checkInCount: checkIns.length,
        symptoms: summarizeSymptoms(checkIns),
      };
    }),
  );
  return { steps, omittedStepCount: periods.length - steps.length };
}
