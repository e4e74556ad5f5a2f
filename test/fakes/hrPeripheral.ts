import { createObservable, type WritableObservable } from '@cycling/core/observable';
import type { HrPeripheral, PeripheralState } from '@cycling/mobile/src/services/broadcast';

export interface FakeHrPeripheral extends HrPeripheral {
  /** What the radio answers to a start, or reports during a broadcast. */
  readonly status: WritableObservable<PeripheralState['status']>;
  readonly subscriberCount: WritableObservable<number>;
  /** The packets that subscribers received, oldest first. */
  readonly packets: number[][];
  isAdvertising(): boolean;
}

export function createFakeHrPeripheral(): FakeHrPeripheral {
  const status = createObservable<PeripheralState['status']>('advertising');
  const subscriberCount = createObservable(0);
  const packets: number[][] = [];
  let reportState: (() => void) | null = null;
  status.subscribe(() => reportState?.());
  subscriberCount.subscribe(() => reportState?.());
  return {
    status,
    subscriberCount,
    packets,
    isAdvertising: () => reportState !== null,
    async startAdvertising(name, onState) {
      reportState = () =>
        onState({
          name,
          status: status.getSnapshot(),
          subscriberCount: subscriberCount.getSnapshot(),
        });
      reportState();
    },
    notifySubscribers: async (bytes) => void packets.push([...bytes]),
    stopAdvertising: async () => void (reportState = null),
  };
}
