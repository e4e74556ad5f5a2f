import type { Unsubscribe } from '@cycling/core/observable';
import { applyReading, createSample } from '@cycling/core/recording/sample';
import { saveHrRecovery } from '../rides/editRide';
import type { RecorderDependencies } from './rideInputs';

const RECOVERY_DURATION_MS = 60_000;

interface RideFinish {
  readonly rideId: string;
  readonly finishedAtMs: number;
  readonly finishHr: number;
}

/** Adds the fall in heart rate to the saved ride, if a sensor still reports 60 s after the finish. */
export function startHrRecoveryMeasurement(
  dependencies: RecorderDependencies,
  { rideId, finishedAtMs, finishHr }: RideFinish,
  onEnd: () => void,
): Unsubscribe {
  const { sensors } = dependencies;
  const { clock } = dependencies.services;
  const endAtMs = finishedAtMs + RECOVERY_DURATION_MS;
  // Readings are matched by timestamp, because the timer fires late in a suspended app.
  const lastSecond = createSample(endAtMs - 1000);
  const subscriptions = [
    sensors.acquireSensors(),
    sensors.onReadings((readings) => {
      for (const reading of readings) applyReading(lastSecond, reading);
      if (clock.getNowMs() > endAtMs) completeMeasurement();
    }),
    clock.startTimer(completeMeasurement, endAtMs - clock.getNowMs()),
    onEnd,
  ];

  function stopMeasurement(): void {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  function completeMeasurement(): void {
    stopMeasurement();
    if (lastSecond.hr === null) return;
    saveHrRecovery(dependencies, rideId, Math.round(finishHr - lastSecond.hr)).catch(console.error);
  }

  return stopMeasurement;
}
