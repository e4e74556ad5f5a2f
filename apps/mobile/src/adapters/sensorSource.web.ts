import { UserFacingError } from '@cycling/core/errors';
import { createTaskQueue } from '@cycling/core/taskQueue';
import {
  BATTERY_LEVEL,
  type GattCharacteristic,
  SENSOR_SERVICE_UUIDS,
} from '@cycling/formats/gatt/characteristics';
import type { ConnectionOptions, GattConnection, SensorSource } from '../services/sensors';
import { parseBluetoothUuids } from './bluetoothUuid';

function toBytes({ buffer, byteOffset, byteLength }: DataView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

async function openConnection(
  device: BluetoothDevice,
  { signal, onDisconnect }: ConnectionOptions,
): Promise<GattConnection> {
  const server = device.gatt!;
  signal.throwIfAborted();
  signal.addEventListener('abort', () => server.disconnect());
  await server.connect();
  (device as EventTarget).addEventListener('gattserverdisconnected', onDisconnect, { signal });
  const services = await server.getPrimaryServices();
  // A browser rejects a GATT operation while another one is in progress.
  const enqueueTask = createTaskQueue();

  function runOperation<T>(
    { serviceUuid, uuid }: GattCharacteristic,
    operation: (remote: BluetoothRemoteGATTCharacteristic) => Promise<T>,
  ): Promise<T> {
    return enqueueTask(async () => {
      signal.throwIfAborted();
      const service = await server.getPrimaryService(serviceUuid);
      return operation(await service.getCharacteristic(uuid));
    });
  }

  return {
    serviceUuids: parseBluetoothUuids(services.map(({ uuid }) => uuid)),
    subscribe: (characteristic, onValue) =>
      runOperation(characteristic, async (remote) => {
        (remote as EventTarget).addEventListener(
          'characteristicvaluechanged',
          () => onValue(toBytes(remote.value!)),
          { signal },
        );
        await remote.startNotifications();
      }),
    read: (characteristic) =>
      runOperation(characteristic, (remote) => remote.readValue().then(toBytes)),
    write: (characteristic, bytes) =>
      runOperation(characteristic, (remote) => remote.writeValueWithResponse(bytes.slice())),
  };
}

/** Null in a browser without Web Bluetooth. */
export function createSensorSource(): SensorSource | null {
  const bluetooth: Bluetooth | undefined = navigator.bluetooth;
  if (!bluetooth) return null;
  const chosenDevices = new Map<string, BluetoothDevice>();

  return {
    hasSystemChooser: true,
    // The browser asks for each sensor, in its chooser.
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    async startScan(onSensor) {
      if (!(await bluetooth.getAvailability())) {
        throw new UserFacingError(
          'No Bluetooth adapter is available',
          'This device has no Bluetooth, or the browser blocks it.',
        );
      }
      try {
        const device = await bluetooth.requestDevice({
          filters: SENSOR_SERVICE_UUIDS.map((serviceUuid) => ({ services: [serviceUuid] })),
          optionalServices: [BATTERY_LEVEL.serviceUuid],
        });
        chosenDevices.set(device.id, device);
        onSensor({ id: device.id, name: device.name ?? null, serviceUuids: [] });
      } catch (error) {
        const isCancelled = error instanceof DOMException && error.name === 'NotFoundError';
        if (!isCancelled) throw error;
      }
    },
    async connectSensor(sensorId, options) {
      // Without `getDevices`, the rider must choose the sensor again after each page load.
      const device =
        chosenDevices.get(sensorId) ??
        (await bluetooth.getDevices?.())?.find(({ id }) => id === sensorId);
      if (!device) throw new Error(`sensorId ${sensorId} has not been chosen in this page`);
      return openConnection(device, options);
    },
  };
}
