import type { Unsubscribe } from '@cycling/core/observable';

export interface HrMeasurement {
  readonly hr: number;
  readonly atMs: number;
}

export interface EarbudSessionOptions {
  readonly isIndoor: boolean;
  readonly onMeasurement: (measurement: HrMeasurement) => void;
  readonly onFailure: (error: unknown) => void;
}

/** Earbuds that report heart rate only to a workout session on the phone. */
export interface EarbudHrSource {
  /** Resolves to whether the app may run a workout session. */
  requestAccess(): Promise<boolean>;
  startSession(options: EarbudSessionOptions): Unsubscribe;
}
