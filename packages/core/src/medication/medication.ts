import type { ValueRange } from '../limits';
import type { Instant } from '../time/instant';
import type { LocalDate } from '../time/localDate';
import type { InjectionSite } from './injectionSites';

export const DOSE_RANGE_MG: ValueRange = { min: 0.001, max: 5000 };
export const HALF_LIFE_RANGE_H: ValueRange = { min: 1, max: 1000 };
export const INTERVAL_RANGE_DAYS: ValueRange = { min: 1, max: 31 };

export type MedicationForm = 'injection' | 'oral';

/** One line of the prescribed titration schedule. It holds until the next one. */
export interface TitrationStep {
  readonly fromDate: LocalDate;
  readonly doseMg: number;
}

/** Days without scheduled doses, from `fromDate` until the day before `resumeDate`. */
export interface Interruption {
  readonly kind: 'paused' | 'stopped';
  readonly fromDate: LocalDate;
  readonly resumeDate: LocalDate | null;
}

export interface Prescription {
  readonly name: string;
  readonly form: MedicationForm;
  readonly halfLifeH: number;
  readonly intervalDays: number;
  /** 0 is Monday. Null unless `intervalDays` is a whole number of weeks. */
  readonly weekdayIndex: number | null;
  readonly minuteOfDay: number;
  /** At least one, ascending by date. */
  readonly steps: readonly TitrationStep[];
}

export interface Medication extends Prescription {
  readonly id: string;
  /** Ascending by date. Only the last can lack a `resumeDate`. */
  readonly interruptions: readonly Interruption[];
  /** Missed doses derive from the schedule from this date on. Earlier ones are stored. */
  readonly trackedFromDate: LocalDate;
}

export interface ScheduledDose {
  readonly scheduledDate: LocalDate;
  readonly doseMg: number;
}

export interface Dose extends Instant {
  readonly id: string;
  readonly medicationId: string;
  readonly status: 'taken' | 'skipped';
  readonly doseMg: number;
  readonly site: InjectionSite | null;
  /** The scheduled dose that this one answers, if any. */
  readonly scheduledDate: LocalDate | null;
}
