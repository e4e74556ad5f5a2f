import type { TimeInterval } from '../time/intervals';

/** The unit of each sample type. Adapters convert their store's own units to these. */
export const HEALTH_UNITS = {
  sleep: 'stage',
  hrvSdnn: 'ms',
  hrvRmssd: 'ms',
  restingHr: 'bpm',
  heartRate: 'bpm',
  respiratoryRate: 'breaths/min',
  oxygenSaturation: '%',
  wristTemperature: '°C',
  /** The difference from the wearable's own baseline. */
  wristTemperatureDelta: '°C',
  weight: 'kg',
  dietaryEnergy: 'kcal',
  dietaryProtein: 'g',
  ftp: 'W',
  workout: 'activity',
  power: 'W',
  /** The distance covered during the sample's interval. */
  distance: 'm',
} as const;

export type HealthSampleType = keyof typeof HEALTH_UNITS;

/** The values of `sleep` samples. They are stored, so never renumber them. */
export const SLEEP_STAGES = { inBed: 0, awake: 1, asleep: 2, light: 3, deep: 4, rem: 5 } as const;
export type SleepStage = keyof typeof SLEEP_STAGES;

/** The values of `workout` samples. */
export const WORKOUT_ACTIVITIES = { other: 0, outdoorRide: 1, indoorRide: 2 } as const;

export interface Measurement extends TimeInterval {
  readonly value: number;
  /** The name of the app or device that recorded it. */
  readonly source: string;
  readonly utcOffsetMin: number;
}

export interface HealthSample extends Omit<Measurement, 'utcOffsetMin'> {
  /** Shared by the parts of one record: a series, sleep stages, a workout's unpaused intervals. */
  readonly id: string;
  readonly type: HealthSampleType;
  readonly unit: (typeof HEALTH_UNITS)[HealthSampleType];
  /** Null where the store did not record it. */
  readonly utcOffsetMin: number | null;
  /** A whole workout's distance, where the workout itself holds it. */
  readonly totalDistanceM?: number;
}

export function createHealthSample(
  type: HealthSampleType,
  fields: Omit<HealthSample, 'type' | 'unit'>,
): HealthSample {
  return { ...fields, type, unit: HEALTH_UNITS[type] };
}
