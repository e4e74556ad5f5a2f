import type { LocalDate } from '../time/localDate';

export type HrvMethod = 'sdnn' | 'rmssd';

/** What was measured on one date. Overnight values belong to the wake date. Null: not measured. */
export interface DailyMetrics {
  readonly localDate: LocalDate;
  readonly sleepMin: number | null;
  readonly hrvMs: number | null;
  readonly hrvMethod: HrvMethod | null;
  readonly hrvSource: string | null;
  readonly restingHr: number | null;
  readonly restingHrSource: string | null;
  readonly sleepingHr: number | null;
  /** The mean outside sleep and exercise. */
  readonly awakeHr: number | null;
  /** Breaths per minute. */
  readonly respiratoryRate: number | null;
  readonly spo2Percent: number | null;
  readonly temperatureC: number | null;
  readonly temperatureDeltaC: number | null;
  readonly dietaryEnergyKcal: number | null;
  readonly proteinG: number | null;
}

export const EMPTY_METRICS: Omit<DailyMetrics, 'localDate'> = {
  sleepMin: null,
  hrvMs: null,
  hrvMethod: null,
  hrvSource: null,
  restingHr: null,
  restingHrSource: null,
  sleepingHr: null,
  awakeHr: null,
  respiratoryRate: null,
  spo2Percent: null,
  temperatureC: null,
  temperatureDeltaC: null,
  dietaryEnergyKcal: null,
  proteinG: null,
};

const MORNING_READING_SOURCE = 'Morning reading';

export interface MorningReading {
  readonly rmssdMs: number;
  readonly restingHr: number;
}

/**
 * A wearable that tracked the night keeps its values, so that an occasional reading does not switch
 * the score to a baseline that has too few values.
 */
export function applyMorningReading(metrics: DailyMetrics, reading: MorningReading): DailyMetrics {
  const hasTrackedNight = metrics.sleepMin !== null;
  return {
    ...metrics,
    ...(!(hasTrackedNight && metrics.hrvMs !== null) && {
      hrvMs: reading.rmssdMs,
      hrvMethod: 'rmssd',
      hrvSource: MORNING_READING_SOURCE,
    }),
    ...(!(hasTrackedNight && metrics.restingHr !== null) && {
      restingHr: reading.restingHr,
      restingHrSource: MORNING_READING_SOURCE,
    }),
  };
}
