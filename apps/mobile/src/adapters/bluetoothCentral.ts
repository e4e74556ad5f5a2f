import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import type { KeyValueStore } from '../services/keyValueStore';
import type { PermissionSource, PermissionStatus } from '../services/permission';
import type { SensorSource } from '../services/sensors';

const PROMPT_ANSWERED_KEY = 'bluetooth.isPromptAnswered';
/** The identifier turns on state restoration on iOS. Android ignores it. */
const START_OPTIONS = { showAlert: false, restoreIdentifierKey: 'ride-sensors' };

interface BluetoothCentral extends PermissionSource, Pick<SensorSource, 'registerBackgroundTask'> {
  /** Starts the manager on first use, which on iOS shows the permission prompt. */
  getRadioState(): Promise<BleState>;
}

/** Before Android 12, a scan needs the location permission. */
function getAndroidPermissions(): Permission[] {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= 31
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** The state is unknown just after the start, and while iOS shows its prompt. */
function waitForKnownState(): Promise<BleState> {
  return new Promise((resolve) => {
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    function handleState(state: BleState): void {
      if (state === BleState.Unknown) return;
      subscription.remove();
      resolve(state);
    }
    void BleManager.checkState().then(handleState);
  });
}

/** Neither platform tells whether it would still prompt, so `preferences` remembers that. */
export function createBluetoothCentral(preferences: KeyValueStore): BluetoothCentral {
  let startup: Promise<void> | undefined;

  async function getRadioState(): Promise<BleState> {
    await (startup ??= BleManager.start(START_OPTIONS));
    return waitForKnownState();
  }

  async function getPermission(): Promise<PermissionStatus> {
    const isPromptAnswered = (await preferences.getItem(PROMPT_ANSWERED_KEY)) !== null;
    const isGranted =
      Platform.OS === 'android'
        ? (
            await Promise.all(getAndroidPermissions().map((name) => PermissionsAndroid.check(name)))
          ).every(Boolean)
        : isPromptAnswered && (await getRadioState()) !== BleState.Unauthorized;
    if (isGranted) return 'granted';
    return isPromptAnswered ? 'denied' : 'undetermined';
  }

  return {
    getRadioState,
    getPermission,
    async requestPermission() {
      const results =
        Platform.OS === 'android'
          ? await PermissionsAndroid.requestMultiple(getAndroidPermissions())
          : null;
      const isFinal =
        !results || Object.values(results).includes(PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN);
      if (isFinal) await preferences.setItem(PROMPT_ANSWERED_KEY, 'true');
      return getPermission();
    },
    registerBackgroundTask(onRelaunch) {
      if (Platform.OS !== 'ios') return;
      async function restoreConnections(sensorIds: readonly string[]): Promise<void> {
        if (await onRelaunch()) return;
        await getRadioState();
        await Promise.all(sensorIds.map((sensorId) => BleManager.disconnect(sensorId)));
      }
      BleManager.onCentralManagerWillRestoreState(({ peripherals }) => {
        restoreConnections(peripherals.map(({ id }) => id)).catch(console.warn);
      });
      // Starts the manager, to which iOS then hands the connections, unless that would show the prompt.
      getPermission().catch(console.warn);
    },
  };
}
