import { UserFacingError } from '@cycling/core/errors';
import {
  type GattCharacteristic,
  SENSOR_SERVICE_UUIDS,
} from '@cycling/formats/gatt/characteristics';
import { type EventSubscription, Platform } from 'react-native';
import BleManager, { BleScanMode, BleState, type Peripheral } from 'react-native-ble-manager';
import type { KeyValueStore } from '../services/keyValueStore';
import type {
  ConnectionOptions,
  DiscoveredSensor,
  GattConnection,
  SensorSource,
} from '../services/sensors';
import { createBluetoothCentral } from './bluetoothCentral';
import { parseBluetoothUuids } from './bluetoothUuid';

function formatUuid(uuid: number): string {
  return uuid.toString(16);
}

function toDiscoveredSensor({ id, name, advertising }: Peripheral): DiscoveredSensor {
  return {
    id,
    name: name ?? advertising?.localName ?? null,
    serviceUuids: parseBluetoothUuids(advertising?.serviceUUIDs ?? []),
  };
}

async function openConnection(
  sensorId: string,
  { signal, onDisconnect }: ConnectionOptions,
): Promise<GattConnection> {
  const subscriptions: EventSubscription[] = [];

  function assertNotAborted(): void {
    if (signal.aborted) throw new Error(`The connection to sensorId ${sensorId} was aborted`);
  }

  function getAddress({ serviceUuid, uuid }: GattCharacteristic): [string, string, string] {
    assertNotAborted();
    return [sensorId, formatUuid(serviceUuid), formatUuid(uuid)];
  }

  assertNotAborted();
  signal.addEventListener('abort', () => {
    subscriptions.forEach((subscription) => subscription.remove());
    // Also cancels a pending attempt, which never times out on iOS. It rejects for an unknown peripheral.
    BleManager.disconnect(sensorId).catch(() => {});
  });
  await BleManager.connect(sensorId);
  assertNotAborted();
  subscriptions.push(
    BleManager.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === sensorId) onDisconnect();
    }),
  );
  const { services = [] } = await BleManager.retrieveServices(sensorId);

  return {
    serviceUuids: parseBluetoothUuids(services.map(({ uuid }) => uuid)),
    async subscribe(characteristic, onValue) {
      const address = getAddress(characteristic);
      subscriptions.push(
        BleManager.onDidUpdateValueForCharacteristic((event) => {
          if (
            event.peripheral === sensorId &&
            parseBluetoothUuids([event.characteristic])[0] === characteristic.uuid
          )
            onValue(Uint8Array.from(event.value));
        }),
      );
      await BleManager.startNotification(...address);
    },
    read: async (characteristic) =>
      Uint8Array.from(await BleManager.read(...getAddress(characteristic))),
    write: async (characteristic, bytes) =>
      BleManager.write(...getAddress(characteristic), Array.from(bytes)),
  };
}

export function createSensorSource(preferences: KeyValueStore): SensorSource | null {
  const { getRadioState, ...permissionSource } = createBluetoothCentral(preferences);

  async function assertRadioOn(): Promise<void> {
    const state = await getRadioState();
    if (state !== BleState.On) {
      throw new UserFacingError(
        `The Bluetooth state must be on, received ${state}`,
        'Bluetooth is off. Turn it on, then search again.',
      );
    }
  }

  return {
    ...permissionSource,
    hasSystemChooser: false,
    async startScan(onSensor, signal) {
      await assertRadioOn();
      if (signal.aborted) return;
      const reportPeripheral = (peripheral: Peripheral): void =>
        onSensor(toDiscoveredSensor(peripheral));
      const subscription = BleManager.onDiscoverPeripheral(reportPeripheral);
      signal.addEventListener('abort', () => {
        subscription.remove();
        BleManager.stopScan().catch(console.warn);
      });
      const serviceUUIDs = SENSOR_SERVICE_UUIDS.map(formatUuid);
      await BleManager.scan({ serviceUUIDs, scanMode: BleScanMode.LowLatency });
      // A sensor that another app has connected does not advertise. Android ignores the service filter here.
      if (Platform.OS === 'ios')
        (await BleManager.getConnectedPeripherals(serviceUUIDs)).forEach(reportPeripheral);
    },
    async connectSensor(sensorId, options) {
      // Android throws a SecurityException in native code when the permission was withdrawn.
      if (Platform.OS === 'android' && (await permissionSource.getPermission()) !== 'granted')
        throw new Error('The Bluetooth permission is not granted');
      await assertRadioOn();
      return openConnection(sensorId, options);
    },
  };
}
