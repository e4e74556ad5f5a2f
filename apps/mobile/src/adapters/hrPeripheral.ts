import { createTaskQueue } from '@cycling/core/taskQueue';
import { PermissionsAndroid, Platform } from 'react-native';
import type { HrPeripheral } from '../services/broadcast';
import { getNativeModule } from './nativeModules';

/** iOS prompts by itself, and reports a refusal as a state. Before Android 12, nothing is asked. */
async function requestPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 31) return true;
  const { BLUETOOTH_ADVERTISE, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    BLUETOOTH_ADVERTISE,
    BLUETOOTH_CONNECT,
  ]);
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

export function createHrPeripheral(): HrPeripheral | null {
  // A stop must not overtake a start that waits for the permission prompt.
  const enqueueTask = createTaskQueue();
  let subscription: { remove(): void } | undefined;
  return {
    startAdvertising: (name, onState) =>
      enqueueTask(async () => {
        if (!(await requestPermission()))
          return onState({ status: 'unauthorized', name: null, subscriberCount: 0 });
        const nativeModule = getNativeModule('HrPeripheral');
        subscription = nativeModule.addListener('onStateChange', onState);
        await nativeModule.startAdvertising(name);
      }),
    notifySubscribers: (bytes) => getNativeModule('HrPeripheral').notifySubscribers(bytes),
    stopAdvertising: () =>
      enqueueTask(() => {
        subscription?.remove();
        return getNativeModule('HrPeripheral').stopAdvertising();
      }),
  };
}
