import { FTMS_CONTROL_POINT, INDOOR_BIKE_DATA } from '@cycling/formats/gatt/characteristics';
import { expect, test, vi } from 'vitest';
import { createSensorSource } from './sensorSource.web';

function stubWebBluetooth() {
  let isBusy = false;
  async function runGattOperation() {
    if (isBusy) throw new DOMException('GATT operation already in progress.', 'NetworkError');
    isBusy = true;
    await new Promise(setImmediate);
    isBusy = false;
  }
  const characteristic = Object.assign(new EventTarget(), {
    value: new DataView(Uint8Array.of(9, 0, 0, 184, 11).buffer, 1),
    startNotifications: runGattOperation,
    writeValueWithResponse: vi.fn(runGattOperation),
  });
  const service = {
    uuid: '00001826-0000-1000-8000-00805f9b34fb',
    getCharacteristic: async () => characteristic,
  };
  const gatt = {
    connect: async () => {},
    disconnect: vi.fn(),
    getPrimaryServices: async () => [service],
    getPrimaryService: async () => service,
  };
  const device = Object.assign(new EventTarget(), { id: 'trainer', name: 'Trainer', gatt });
  const requestDevice = vi.fn(async () => device);
  vi.stubGlobal('navigator', { bluetooth: { getAvailability: async () => true, requestDevice } });
  return { characteristic, device, requestDevice };
}

test('createSensorSource returns null without Web Bluetooth', () => {
  vi.stubGlobal('navigator', {});
  expect(createSensorSource()).toBeNull();
});

test('a cancelled chooser reports nothing, and an unchosen sensor cannot connect', async () => {
  stubWebBluetooth().requestDevice.mockRejectedValue(
    new DOMException('Cancelled', 'NotFoundError'),
  );
  const source = createSensorSource();
  const onSensor = vi.fn();
  await source.startScan(onSensor);
  expect(onSensor).not.toHaveBeenCalled();
  await expect(source.connectSensor('trainer', {})).rejects.toThrow('has not been chosen');
});

test('a chosen sensor runs one operation at a time, and its listeners end with the connection', async () => {
  const { characteristic, device } = stubWebBluetooth();
  const source = createSensorSource();
  const controller = new AbortController();
  const [onValue, onDisconnect] = [vi.fn(), vi.fn(() => controller.abort())];
  await source.startScan(vi.fn());
  const connection = await source.connectSensor('trainer', {
    signal: controller.signal,
    onDisconnect,
  });
  expect(connection.serviceUuids).toEqual([0x1826]);
  await Promise.all([
    connection.subscribe(INDOOR_BIKE_DATA, onValue),
    connection.write(FTMS_CONTROL_POINT, Uint8Array.of(0)),
  ]);
  expect(characteristic.writeValueWithResponse).toHaveBeenCalledWith(Uint8Array.of(0));

  for (let repetition = 0; repetition < 2; repetition++) {
    characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
    device.dispatchEvent(new Event('gattserverdisconnected'));
  }
  expect(onValue).toHaveBeenCalledExactlyOnceWith(Uint8Array.of(0, 0, 184, 11));
  expect(onDisconnect).toHaveBeenCalledOnce();
  expect(device.gatt.disconnect).toHaveBeenCalledOnce();
});
