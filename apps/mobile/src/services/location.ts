import type { LocationFix } from '@cycling/core/recording/gpsFilter';
import type { PermissionSource } from './permission';

export interface LocationListener {
  /** A suspended app receives its fixes late and in batches. */
  readonly onFixes: (fixes: readonly LocationFix[]) => void;
  /** The permission was withdrawn while updates ran. */
  readonly onDenied: () => void;
}

export interface LocationSource extends PermissionSource {
  /** On phones, updates continue in the background. Rejects while location services are off. */
  startUpdates(listener: LocationListener): Promise<void>;
  stopUpdates(): Promise<void>;
  /**
   * Call at module scope. Updates outlive a killed process: `onRelaunch` runs when the system delivers
   * fixes to a process that has not called `startUpdates`. Null where nothing runs in the background.
   */
  readonly registerBackgroundTask: ((onRelaunch: () => Promise<void>) => void) | null;
}
