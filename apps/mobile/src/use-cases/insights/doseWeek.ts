import { calculateMeanValue } from '@cycling/core/collections';
import {
  countCompletedCycles,
  type CyclePattern,
  type CycleSeries,
  findCyclePatterns,
  MIN_CYCLE_COUNT,
} from '@cycling/core/insights/cyclePatterns';
import { calculateRelativeEfforts } from '@cycling/core/insights/hardEfforts';
import type { Medication } from '@cycling/core/medication/medication';
import { type Symptom, SYMPTOMS } from '@cycling/core/medication/symptoms';
import { type DateRange, getTrailingRange, toEpochDay } from '@cycling/core/time/localDate';
import { listCheckIns } from '../../storage/medication/checkInRepository';
import { listDoses } from '../../storage/medication/doseRepository';
import { listDailyMetrics } from '../../storage/recovery/dailyMetricsRepository';
import { getToday, type RiderContext } from '../riderContext';
import { loadVisibleMedications } from '../medication/visibility';
import { readRideSamples } from './rideSamples';
import { listComparableValues } from './vitalValues';

const WINDOW_DAY_COUNT = 112;
const MAX_INTERVAL_DAYS = 14;
const MIN_SEVERITY_DIFFERENCE = 0.3;

export type DoseWeekMetric = 'symptoms' | 'hrvMs' | 'restingHr' | 'wattsPerBeat' | 'hardRides';

export interface DosePatterns<Key> {
  readonly medication: Medication;
  readonly completedCycleCount: number;
  /** Empty before the fourth cycle is complete. */
  readonly patterns: readonly CyclePattern<Key>[];
}

/** For the latest medication with days between its doses and a dose in the window. Null without one. */
async function loadDosePatterns<Key>(
  context: RiderContext,
  readSeries: (range: DateRange) => Promise<CycleSeries<Key>[]>,
): Promise<DosePatterns<Key> | null> {
  const range = getTrailingRange(getToday(context), WINDOW_DAY_COUNT);
  for (const medication of await loadVisibleMedications(context)) {
    const { intervalDays } = medication;
    if (intervalDays === 1 || intervalDays > MAX_INTERVAL_DAYS) continue;
    const doses = (await listDoses(context.store, medication.id, range)).filter(
      ({ status }) => status === 'taken',
    );
    if (doses.length === 0) continue;
    const cycles = {
      intervalDays,
      doseDays: [...new Set(doses.map(({ localDate }) => toEpochDay(localDate)))].reverse(),
    };
    const completedCycleCount = countCompletedCycles(cycles, toEpochDay(range.toDate));
    const patterns =
      completedCycleCount < MIN_CYCLE_COUNT
        ? []
        : findCyclePatterns(await readSeries(range), cycles);
    return { medication, completedCycleCount, patterns };
  }
  return null;
}

export function loadSymptomPatterns(context: RiderContext): Promise<DosePatterns<Symptom> | null> {
  return loadDosePatterns(context, async (range) => {
    const checkIns = await listCheckIns(context.store, range);
    return SYMPTOMS.map((key) => ({
      key,
      values: checkIns.map((checkIn) => ({
        epochDay: toEpochDay(checkIn.localDate),
        value: checkIn[key],
      })),
      minDifference: MIN_SEVERITY_DIFFERENCE,
    }));
  });
}

export function loadDoseWeek(context: RiderContext): Promise<DosePatterns<DoseWeekMetric> | null> {
  const { store } = context;
  return loadDosePatterns<DoseWeekMetric>(context, async (range) => {
    const worstSeverities = (await listCheckIns(store, range)).map((checkIn) => ({
      epochDay: toEpochDay(checkIn.localDate),
      value: Math.max(...SYMPTOMS.map((symptom) => checkIn[symptom])),
    }));
    const days = await listDailyMetrics(store, range);
    const hrvValues = listComparableValues(days, 'hrvMs');
    const { hardEfforts, wattsPerBeat } = await readRideSamples(store, range);
    return [
      { key: 'symptoms', values: worstSeverities, minDifference: MIN_SEVERITY_DIFFERENCE },
      {
        key: 'hrvMs',
        values: hrvValues,
        minDifference: 0.03 * (calculateMeanValue(hrvValues) ?? 0),
      },
      { key: 'restingHr', values: listComparableValues(days, 'restingHr'), minDifference: 1 },
      {
        key: 'wattsPerBeat',
        values: wattsPerBeat,
        minDifference: 0.03 * (calculateMeanValue(wattsPerBeat) ?? 0),
      },
      { key: 'hardRides', values: calculateRelativeEfforts(hardEfforts), minDifference: 2 },
    ];
  });
}
