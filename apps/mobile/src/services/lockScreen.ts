import type { Units } from '@cycling/core/units';

export interface RideActivity {
  readonly status: 'recording' | 'autoPaused' | 'paused';
  /** When the figures were current. */
  readonly atMs: number;
  readonly movingSec: number;
  readonly distanceM: number | null;
  readonly hr: number | null;
  readonly powerW: number | null;
  readonly units: Units;
}

/** Work that must continue while the screen is off. */
export type OngoingActivity = RideActivity | { readonly status: 'hrRecovery' | 'broadcast' };

/** A Live Activity on iOS. On Android, a foreground service that also keeps timers running. */
export interface LockScreen {
  /** A change of status is shown sooner. */
  readonly updateIntervalMs: number;
  /** Starts or updates. Both platforms refuse to start while the app is in the background. */
  showActivity(activity: OngoingActivity): Promise<void>;
  /** Also ends what a killed process left behind. */
  endActivity(): Promise<void>;
  /** Call at module scope. Null where no task is needed. */
  readonly registerBackgroundTask: (() => void) | null;
}
