import { calculateMeanValue, groupBy, sumBy } from '../collections';
import { getWallClockMs } from '../time/instant';
import { isInInterval, type TimeInterval } from '../time/intervals';
import {
  type DateRange,
  fromEpochDay,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toEpochDay,
} from '../time/localDate';
import type { DailyMetrics } from './dailyMetrics';
import type { HealthSampleType, Measurement } from './healthSample';
import { type Night, selectNights } from './sleep';

/** Wearables stamp a night's summary value at, or shortly after, waking. */
const WAKE_MARGIN_MS = 30 * MS_PER_MINUTE;
/** Heart rate stays raised this long after exercise. */
const EXERCISE_MARGIN_MS = 30 * MS_PER_MINUTE;
/** Fallbacks for the wake time, as times of day, where the night holds no sample or was not tracked. */
const MORNING_END_MS = 10 * MS_PER_HOUR;
const DEFAULT_WAKE_TIME_MS = 7 * MS_PER_HOUR;
const MIN_AWAKE_HR_COUNT = 6;

export type MeasurementsByType = Partial<Record<HealthSampleType, readonly Measurement[]>>;

interface DayInput {
  readonly epochDay: number;
  readonly night: Night | undefined;
  /** The sleep and exercise that touch the day. */
  readonly exclusions: readonly TimeInterval[];
  readonly getSamples: (type: HealthSampleType, epochDay: number) => readonly Measurement[];
}

function getLocalStartMs({ startAtMs, utcOffsetMin }: Measurement): number {
  return getWallClockMs(startAtMs, utcOffsetMin);
}

function sumMeasurements(samples: readonly Measurement[]): number {
  return sumBy(samples, ({ value }) => value);
}

/** The samples of the source with the highest rank. Names break a tie, so that the choice is stable. */
function selectSource(
  samples: readonly Measurement[],
  getRank: (sourceSamples: readonly Measurement[]) => number,
): readonly Measurement[] {
  const groups = [...groupBy(samples, ({ source }) => source)].sort(
    ([firstName, first], [secondName, second]) =>
      getRank(second) - getRank(first) || (firstName < secondName ? -1 : 1),
  );
  return groups[0]?.[1] ?? [];
}

function selectWearable(
  samples: readonly Measurement[],
  { night }: DayInput,
): readonly Measurement[] {
  return selectSource(samples, (group) =>
    group[0]!.source === night?.source ? Number.MAX_SAFE_INTEGER : group.length,
  );
}

function selectOvernightSamples(type: HealthSampleType, day: DayInput): readonly Measurement[] {
  const { epochDay, night, getSamples } = day;
  const asleepSamples = night
    ? [...getSamples(type, epochDay - 1), ...getSamples(type, epochDay)].filter(
        ({ startAtMs, endAtMs }) =>
          endAtMs >= night.startAtMs && startAtMs <= night.endAtMs + WAKE_MARGIN_MS,
      )
    : [];
  return selectWearable(
    asleepSamples.length > 0
      ? asleepSamples
      : getSamples(type, epochDay).filter(
          (sample) => getLocalStartMs(sample) % MS_PER_DAY < MORNING_END_MS,
        ),
    day,
  );
}

function summarizeHeartRate(day: DayInput): Pick<DailyMetrics, 'sleepingHr' | 'awakeHr'> {
  const { epochDay, night, exclusions, getSamples } = day;
  const samples = getSamples('heartRate', epochDay);
  const awakeSamples = samples.filter(
    (sample) =>
      (night || getLocalStartMs(sample) % MS_PER_DAY >= DEFAULT_WAKE_TIME_MS) &&
      !exclusions.some(
        ({ startAtMs, endAtMs }) => sample.endAtMs >= startAtMs && sample.startAtMs < endAtMs,
      ),
  );
  const asleepSamples = [...getSamples('heartRate', epochDay - 1), ...samples].filter(
    ({ startAtMs }) => night && isInInterval(startAtMs, night),
  );
  return {
    sleepingHr: calculateMeanValue(asleepSamples),
    awakeHr: awakeSamples.length >= MIN_AWAKE_HR_COUNT ? calculateMeanValue(awakeSamples) : null,
  };
}

function summarizeDay(day: DayInput): Omit<DailyMetrics, 'localDate'> {
  const { epochDay, night, getSamples } = day;
  const rmssdSamples = selectOvernightSamples('hrvRmssd', day);
  const hrvSamples = rmssdSamples[0] ? rmssdSamples : selectOvernightSamples('hrvSdnn', day);
  const restingHrSamples = selectWearable(getSamples('restingHr', epochDay), day);
  const getOvernightMean = (type: HealthSampleType): number | null =>
    calculateMeanValue(selectOvernightSamples(type, day));
  // Two nutrition apps often mirror one diary, so their totals are never added.
  const getIntake = (type: HealthSampleType): number | null =>
    sumMeasurements(selectSource(getSamples(type, epochDay), sumMeasurements)) || null;
  return {
    ...summarizeHeartRate(day),
    sleepMin: night?.sleepMin ?? null,
    hrvMs: calculateMeanValue(hrvSamples),
    hrvMethod: rmssdSamples[0] ? 'rmssd' : hrvSamples[0] ? 'sdnn' : null,
    hrvSource: hrvSamples[0]?.source ?? null,
    restingHr: calculateMeanValue(restingHrSamples),
    restingHrSource: restingHrSamples[0]?.source ?? null,
    respiratoryRate: getOvernightMean('respiratoryRate'),
    spo2Percent: getOvernightMean('oxygenSaturation'),
    temperatureC: getOvernightMean('wristTemperature'),
    temperatureDeltaC: getOvernightMean('wristTemperatureDelta'),
    dietaryEnergyKcal: getIntake('dietaryEnergy'),
    proteinG: getIntake('dietaryProtein'),
  };
}

export interface DaySummary {
  readonly metrics: DailyMetrics;
  readonly night: Night | null;
}

/** Omits dates without any value. `measurements` must reach two days beyond each end of `range`. */
export function summarizeDays(
  range: DateRange,
  measurements: MeasurementsByType,
  exerciseIntervals: readonly TimeInterval[],
): DaySummary[] {
  const nights = selectNights(measurements.sleep ?? []);
  const samplesByTypeAndDay = new Map(
    Object.entries(measurements).map(([type, samples]) => [
      type,
      groupBy(samples, (sample) => Math.floor(getLocalStartMs(sample) / MS_PER_DAY)),
    ]),
  );
  const exclusions = [
    ...nights.values(),
    ...[...exerciseIntervals, ...(measurements.workout ?? [])].map(({ startAtMs, endAtMs }) => ({
      startAtMs,
      endAtMs: endAtMs + EXERCISE_MARGIN_MS,
    })),
  ];
  const summaries: DaySummary[] = [];
  for (
    let epochDay = toEpochDay(range.fromDate);
    epochDay <= toEpochDay(range.toDate);
    epochDay++
  ) {
    const localDate = fromEpochDay(epochDay);
    const night = nights.get(localDate);
    const values = summarizeDay({
      epochDay,
      night,
      exclusions: exclusions.filter(
        ({ startAtMs, endAtMs }) =>
          endAtMs > (epochDay - 1) * MS_PER_DAY && startAtMs < (epochDay + 2) * MS_PER_DAY,
      ),
      getSamples: (type, day) => samplesByTypeAndDay.get(type)?.get(day) ?? [],
    });
    if (Object.values(values).some((value) => value !== null))
      summaries.push({ metrics: { ...values, localDate }, night: night ?? null });
  }
  return summaries;
}
