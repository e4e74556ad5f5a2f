import type { Unsubscribe } from '@cycling/core/observable';
import type { TimelineEvent } from '@cycling/core/recording/timeline';
import type { RideType } from '@cycling/core/rides/streams';
import type { Clock } from '../../services/clock';
import { SENSOR_KINDS, type SensorKind } from '../../storage/sensors/schema';
import type { RiderContext } from '../riderContext';
import type { SensorManager } from '../sensors/sensorManager';
import { type LocationProblem, startLocationUpdates } from './locationUpdates';

export interface RecorderDependencies extends RiderContext {
  readonly sensors: SensorManager;
}

export type RideInputEvent =
  TimelineEvent | { readonly type: 'locationProblem'; readonly problem: LocationProblem | null };

/** A trainer that is in range only at the start would be reported as lost for the whole outdoor ride. */
export const RIDE_SENSOR_KINDS: Record<RideType, readonly SensorKind[]> = {
  outdoor: SENSOR_KINDS.filter((kind) => kind !== 'trainer'),
  indoor: SENSOR_KINDS,
  spin: SENSOR_KINDS,
};

/** Calls `onTick` at each whole second of the clock. */
export function startTicker(clock: Clock, onTick: () => void): Unsubscribe {
  let cancelTimer: Unsubscribe;
  function scheduleTick(): void {
    cancelTimer = clock.startTimer(
      () => {
        scheduleTick();
        onTick();
      },
      1000 - (clock.getNowMs() % 1000),
    );
  }
  scheduleTick();
  return () => cancelTimer();
}

/** Acquires the device resources of a ride, and forwards their events to the recorder. */
export function startRideInputs(
  { services, sensors }: RecorderDependencies,
  rideType: RideType,
  sendEvent: (event: RideInputEvent) => void,
): Unsubscribe {
  const { clock } = services;
  const subscriptions = [
    services.keepScreenAwake(),
    startTicker(clock, () => sendEvent({ type: 'tick', nowMs: clock.getNowMs() })),
    sensors.onReadings((readings) =>
      sendEvent({ type: 'readings', readings, nowMs: clock.getNowMs() }),
    ),
    sensors.acquireSensors(RIDE_SENSOR_KINDS[rideType]),
  ];
  if (rideType === 'outdoor') {
    subscriptions.push(
      startLocationUpdates(
        services,
        (fixes) => sendEvent({ type: 'fixes', fixes, nowMs: clock.getNowMs() }),
        (problem) => sendEvent({ type: 'locationProblem', problem }),
      ),
    );
  }
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
