import { createObservable, type Observable, type Unsubscribe } from '@cycling/core/observable';
import { encodeHeartRateMeasurement } from '@cycling/formats/gatt/heartRate';
import type { HrPeripheral, PeripheralProblem, PeripheralState } from '../../services/broadcast';
import { startTicker } from '../recording/rideInputs';
import type { RiderContext } from '../riderContext';
import type { SensorManager } from '../sensors/sensorManager';

const ADVERTISED_NAME = 'Cycling HR';

export interface BroadcastState extends Omit<PeripheralState, 'status'> {
  readonly isOn: boolean;
  readonly isAdvertising: boolean;
  readonly hr: number | null;
  /** Why the last broadcast ended by itself. */
  readonly problem: PeripheralProblem | null;
}

export interface HrBroadcast {
  readonly state: Observable<BroadcastState>;
  start(): void;
  stop(): void;
}

const OFF_STATE: BroadcastState = {
  isOn: false,
  isAdvertising: false,
  name: null,
  subscriberCount: 0,
  hr: null,
  problem: null,
};

/** Relays the preferred source of heart rate, with or without a ride. */
export function createHrBroadcast({ services }: RiderContext, sensors: SensorManager): HrBroadcast {
  const state = createObservable(OFF_STATE);
  let subscriptions: Unsubscribe[] | null = null;

  function endBroadcast(problem: PeripheralProblem | null): void {
    subscriptions?.forEach((unsubscribe) => unsubscribe());
    subscriptions = null;
    state.setValue({ ...OFF_STATE, problem });
  }

  function sendMeasurement(peripheral: HrPeripheral): void {
    const currentHr = sensors.getCurrentValue('hr');
    const hr = currentHr === null ? null : Math.round(currentHr);
    const previousState = state.getSnapshot();
    if (hr !== previousState.hr) state.setValue({ ...previousState, hr });
    if (previousState.subscriberCount === 0) return;
    // A receiver may keep showing the last value of a silent sensor, so an expired reading is sent as lost contact.
    const bytes = encodeHeartRateMeasurement({
      heartRateBpm: hr ?? 0,
      contactDetected: hr !== null,
    });
    peripheral.notifySubscribers(bytes).catch(console.warn);
  }

  function startBroadcast(): void {
    const peripheral = services.hrPeripheral;
    if (!peripheral) return endBroadcast('unsupported');
    if (subscriptions) return;
    const ownSubscriptions = (subscriptions = [
      // Trainers and power meters stay free for the receiving app.
      sensors.acquireSensors(['hr']),
      // In the background, iOS hides the advertisement from all but Apple devices.
      services.keepScreenAwake(),
      startTicker(services.clock, () => sendMeasurement(peripheral)),
      () => void peripheral.stopAdvertising().catch(console.warn),
    ]);
    state.setValue({ ...OFF_STATE, isOn: true });

    function handleState({ status, name, subscriberCount }: PeripheralState): void {
      if (subscriptions !== ownSubscriptions) return;
      if (status !== 'advertising') return endBroadcast(status);
      state.setValue({ ...state.getSnapshot(), isAdvertising: true, name, subscriberCount });
    }

    peripheral.startAdvertising(ADVERTISED_NAME, handleState).catch((error: unknown) => {
      console.warn(error);
      handleState({ status: 'failed', name: null, subscriberCount: 0 });
    });
  }

  return { state, start: startBroadcast, stop: () => endBroadcast(null) };
}
