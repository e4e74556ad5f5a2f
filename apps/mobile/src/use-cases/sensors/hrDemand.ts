import type { Observable } from '@cycling/core/observable';
import type { HrBroadcast } from '../broadcast/hrBroadcast';
import type { Recorder } from '../recording/recorder';

/** The kind of workout session that a watch or earbuds must run. Null while nothing needs heart rate. */
export type HrDemand = 'indoor' | 'outdoor' | null;

export interface HrConsumers {
  readonly recorder: Recorder;
  readonly hrBroadcast: HrBroadcast;
}

/** A ride, its HR recovery and a broadcast need heart rate. Listeners may be called with an unchanged value. */
export function observeHrDemand({ recorder, hrBroadcast }: HrConsumers): Observable<HrDemand> {
  let demand: HrDemand = null;

  function getSnapshot(): HrDemand {
    const { ride, status } = recorder.getState();
    if (ride && status !== 'interrupted') demand = ride.type === 'outdoor' ? 'outdoor' : 'indoor';
    // Keeping the ride's kind avoids restarting the session during HR recovery.
    else if (recorder.hrRecoveryRideId.getSnapshot() || hrBroadcast.state.getSnapshot().isOn)
      demand ??= 'indoor';
    else demand = null;
    return demand;
  }

  return {
    getSnapshot,
    subscribe(listener) {
      const notifyListener = (): void => listener(getSnapshot());
      const subscriptions = [
        recorder.actor.subscribe(notifyListener).unsubscribe,
        recorder.hrRecoveryRideId.subscribe(notifyListener),
        hrBroadcast.state.subscribe(notifyListener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
