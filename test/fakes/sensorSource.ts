import { createObservable, type Observable } from '@cycling/core/observable';
import { BATTERY_LEVEL, type GattCharacteristic } from '@cycling/formats/gatt/characteristics';
import type {
  ConnectionOptions,
  DiscoveredSensor,
  GattConnection,
  SensorSource,
} from '@cycling/mobile/src/services/sensors';
import { createFakePermissionSource, type FakePermissionSource } from './permission';

type ValueHandler = (bytes: Uint8Array) => void;

interface PeripheralOptions extends DiscoveredSensor {
  readonly batteryPercent?: number;
}

export interface FakePeripheral extends DiscoveredSensor {
  readonly isConnected: Observable<boolean>;
  isPowered(): boolean;
  /** Switching off drops the connection. */
  setPowered(isPowered: boolean): void;
  /** Sends a notification or indication to the central, if it has subscribed. */
  notify(characteristic: GattCharacteristic, bytes: Uint8Array): void;
  /** Makes `characteristic` writable. If `handler` throws, the write rejects. */
  setWriteHandler(characteristic: GattCharacteristic, handler: ValueHandler): void;
  acceptConnection(options: ConnectionOptions): GattConnection;
}

export interface FakeSensorSource extends SensorSource, FakePermissionSource {
  addPeripheral(options: PeripheralOptions): FakePeripheral;
}

function createFakePeripheral({ batteryPercent, ...sensor }: PeripheralOptions): FakePeripheral {
  const serviceUuids = [
    ...sensor.serviceUuids,
    ...(batteryPercent === undefined ? [] : [BATTERY_LEVEL.serviceUuid]),
  ];
  const isConnected = createObservable(false);
  const writeHandlers = new Map<number, ValueHandler>();
  let subscriptions: { uuid: number; onValue: ValueHandler }[] = [];
  let central: ConnectionOptions | null = null;
  let isPowered = true;

  function setCentral(options: ConnectionOptions | null): void {
    central = options;
    subscriptions = [];
    isConnected.setValue(options !== null);
  }

  return {
    ...sensor,
    isConnected,
    isPowered: () => isPowered,
    setPowered(value) {
      isPowered = value;
      if (isPowered || !central) return;
      const { onDisconnect } = central;
      setCentral(null);
      onDisconnect();
    },
    notify(characteristic, bytes) {
      for (const { uuid, onValue } of subscriptions)
        if (uuid === characteristic.uuid) onValue(bytes);
    },
    setWriteHandler: ({ uuid }, handler) => void writeHandlers.set(uuid, handler),
    acceptConnection(options) {
      function assertAvailable(
        { serviceUuid, uuid }: GattCharacteristic,
        isSupported = true,
      ): void {
        if (central !== options) throw new Error(`sensorId ${sensor.id} is disconnected`);
        if (!isSupported || !serviceUuids.includes(serviceUuid))
          throw new Error(
            `sensorId ${sensor.id} does not support this operation on 0x${uuid.toString(16)}`,
          );
      }
      setCentral(options);
      options.signal.addEventListener('abort', () => central === options && setCentral(null));
      return {
        serviceUuids,
        async subscribe(characteristic, onValue) {
          assertAvailable(characteristic);
          subscriptions.push({ uuid: characteristic.uuid, onValue });
        },
        async read(characteristic) {
          assertAvailable(characteristic, characteristic.uuid === BATTERY_LEVEL.uuid);
          return Uint8Array.of(batteryPercent!);
        },
        async write(characteristic, bytes) {
          assertAvailable(characteristic, writeHandlers.has(characteristic.uuid));
          writeHandlers.get(characteristic.uuid)!(bytes);
        },
      };
    },
  };
}

export function createFakeSensorSource(
  permission?: FakePermissionSource['permission'],
): FakeSensorSource {
  const permissionSource = createFakePermissionSource(permission);
  const peripherals: FakePeripheral[] = [];
  const getReachablePeripherals = (): FakePeripheral[] =>
    permissionSource.permission.getSnapshot() === 'denied'
      ? []
      : peripherals.filter((peripheral) => peripheral.isPowered());
  return {
    ...permissionSource,
    hasSystemChooser: false,
    addPeripheral(options) {
      const peripheral = createFakePeripheral(options);
      peripherals.push(peripheral);
      return peripheral;
    },
    async startScan(onSensor) {
      for (const { id, name, serviceUuids } of getReachablePeripherals())
        onSensor({ id, name, serviceUuids });
    },
    async connectSensor(sensorId, options) {
      const peripheral = getReachablePeripherals().find(({ id }) => id === sensorId);
      if (!peripheral) throw new Error(`sensorId ${sensorId} is unreachable`);
      return peripheral.acceptConnection(options);
    },
  };
}
