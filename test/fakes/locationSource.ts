import { createObservable, type Observable } from '@cycling/core/observable';
import type { LocationFix } from '@cycling/core/recording/gpsFilter';
import type { LocationListener, LocationSource } from '@cycling/mobile/src/services/location';
import { createFakePermissionSource, type FakePermissionSource } from './permission';

export interface FakeLocationSource extends LocationSource, FakePermissionSource {
  readonly isUpdating: Observable<boolean>;
  emitFixes(fixes: readonly LocationFix[]): void;
  /** Runs the background task, as the system does after it has restarted a killed process. */
  emitRelaunch(): Promise<void>;
}

export function createFakeLocationSource(
  permission?: FakePermissionSource['permission'],
): FakeLocationSource {
  const permissionSource = createFakePermissionSource(permission);
  const isUpdating = createObservable(false);
  let listener: LocationListener | null = null;
  let onRelaunch: (() => Promise<void>) | undefined;

  function setListener(value: LocationListener | null): void {
    listener = value;
    isUpdating.setValue(value !== null);
  }

  permissionSource.permission.subscribe((status) => {
    if (status === 'granted') return;
    listener?.onDenied();
    setListener(null);
  });

  return {
    ...permissionSource,
    isUpdating,
    async startUpdates(value) {
      const status = permissionSource.permission.getSnapshot();
      if (status !== 'granted') throw new Error(`permission must be granted, received ${status}`);
      setListener(value);
    },
    stopUpdates: async () => setListener(null),
    registerBackgroundTask: (task) => void (onRelaunch = task),
    emitFixes: (fixes) => listener?.onFixes(fixes),
    emitRelaunch: async () => onRelaunch?.(),
  };
}
