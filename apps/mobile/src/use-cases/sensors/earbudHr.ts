import { UserFacingError } from '@cycling/core/errors';
import { createObservable, type Observable, type Unsubscribe } from '@cycling/core/observable';
import { SOURCE_PRIORITIES } from '@cycling/core/recording/readings';
import type { EarbudHrSource, HrMeasurement } from '../../services/earbuds';
import { readSetting, type Setting, writeSetting } from '../../storage/account/settingRepository';
import { startBackgroundJob } from '../backgroundJob';
import { type RecorderDependencies, startTicker } from '../recording/rideInputs';
import type { RiderContext } from '../riderContext';
import { type HrConsumers, type HrDemand, observeHrDemand } from './hrDemand';

/** Measurements come about every 5 s, which a reading's own lifetime would not bridge. */
const MEASUREMENT_LIFETIME_MS = 10_000;
const READING_SOURCE = { sourceId: 'earbuds', priority: SOURCE_PRIORITIES.watch + 1 };

export const USES_EARBUD_HR: Setting<boolean> = { key: 'usesEarbudHr', defaultValue: false };

export interface EarbudHr {
  readonly hasFailed: Observable<boolean>;
  restartSession(): void;
  stop(): Promise<void>;
}

export async function setEarbudHrEnabled(
  { store, services }: RiderContext,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled && !(await services.earbudHrSource?.requestAccess())) {
    throw new UserFacingError(
      'requestAccess returned false',
      'Allow this app to write workouts and read heart rate in Apple Health.',
    );
  }
  await writeSetting(store, USES_EARBUD_HR, isEnabled);
}

export function startEarbudHr(
  dependencies: RecorderDependencies,
  consumers: HrConsumers,
): EarbudHr {
  const { store, sensors } = dependencies;
  const { clock, earbudHrSource } = dependencies.services;
  const hrDemand = observeHrDemand(consumers);
  const hasFailed = createObservable(false);
  let isEnabled = false;
  let sessionDemand: HrDemand = null;
  let subscriptions: Unsubscribe[] = [];

  function openSession(source: EarbudHrSource): void {
    let latestMeasurement: HrMeasurement | null = null;
    subscriptions = [
      source.startSession({
        isIndoor: sessionDemand === 'indoor',
        onMeasurement: (measurement) => void (latestMeasurement = measurement),
        onFailure(error) {
          console.warn(error);
          hasFailed.setValue(true);
        },
      }),
      startTicker(clock, () => {
        const atMs = clock.getNowMs();
        const hr =
          latestMeasurement && atMs - latestMeasurement.atMs < MEASUREMENT_LIFETIME_MS
            ? Math.round(latestMeasurement.hr)
            : null;
        sensors.addReadings([{ ...READING_SOURCE, atMs, hr: hr || null }]);
      }),
    ];
  }

  function closeSession(): void {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    sessionDemand = null;
    hasFailed.setValue(false);
  }

  function reconcileSession(): void {
    const demand = isEnabled ? hrDemand.getSnapshot() : null;
    if (demand === sessionDemand) return;
    closeSession();
    sessionDemand = demand;
    if (demand && earbudHrSource) openSession(earbudHrSource);
  }

  const unsubscribe = hrDemand.subscribe(reconcileSession);
  const settingJob = startBackgroundJob(dependencies, { tables: ['setting'] }, async () => {
    isEnabled = earbudHrSource !== null && (await readSetting(store, USES_EARBUD_HR));
    reconcileSession();
  });

  return {
    hasFailed,
    restartSession() {
      closeSession();
      reconcileSession();
    },
    async stop() {
      unsubscribe();
      await settingJob.stop();
      closeSession();
    },
  };
}
