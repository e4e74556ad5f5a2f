import { createObservable, type Observable } from '@cycling/core/observable';
import { HealthStoreLockedError } from '../../services/health';
import { findRider } from '../../storage/account/profileRepository';
import { readSetting, type Setting } from '../../storage/account/settingRepository';
import { startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';
import { syncHealthData } from './syncHealthData';

/** The system's permission covers the whole app; this keeps the data from other accounts on the phone. */
export const IS_HEALTH_CONNECTED: Setting<boolean> = {
  key: 'isHealthConnected',
  defaultValue: false,
};

export interface HealthSyncState {
  readonly status: 'idle' | 'syncing' | 'locked' | 'failed';
  /** From 0 to 1, during a long sync only. */
  readonly progress: number | null;
  /** The last complete sync since launch. */
  readonly syncedAtMs: number | null;
}

export interface HealthSync extends Observable<HealthSyncState> {
  /** Resolves when the sync has ended. A failure becomes the state. */
  syncNow(): Promise<void>;
  /** Ends the running sync after its current batch. */
  cancelSync(): void;
  stop(): Promise<void>;
}

export function startHealthSync(context: RiderContext): HealthSync {
  const { store, services } = context;
  const state = createObservable<HealthSyncState>({
    status: 'idle',
    progress: null,
    syncedAtMs: null,
  });
  const updateState = (changes: Partial<HealthSyncState>): void =>
    state.setValue({ ...state.getSnapshot(), ...changes });
  let needsChanges = true;
  let abortController = new AbortController();

  const job = startBackgroundJob(context, { tables: ['ride', 'profile'] }, async () => {
    const source = services.healthSource;
    const { signal } = (abortController = new AbortController());
    if (!source || !(await readSetting(store, IS_HEALTH_CONNECTED)) || !(await findRider(store)))
      return;
    const readsChanges = needsChanges;
    needsChanges = false;
    updateState({ status: 'syncing' });
    try {
      await syncHealthData(
        { ...context, source, readableTypes: await source.listReadableTypes() },
        { readsChanges, signal, onProgress: (progress) => updateState({ progress }) },
      );
      updateState({
        status: 'idle',
        progress: null,
        ...(readsChanges && { syncedAtMs: services.clock.getNowMs() }),
      });
    } catch (error) {
      needsChanges ||= readsChanges;
      const isLocked = error instanceof HealthStoreLockedError;
      updateState({ status: isLocked ? 'locked' : 'failed', progress: null });
      if (!isLocked) throw error;
    }
  });

  function syncNow(): Promise<void> {
    needsChanges = true;
    return job.run();
  }

  const unsubscribe = services.lifecycle.onForeground(syncNow);
  return {
    getSnapshot: state.getSnapshot,
    subscribe: state.subscribe,
    syncNow,
    cancelSync: () => abortController.abort(),
    stop() {
      unsubscribe();
      abortController.abort();
      return job.stop();
    },
  };
}
