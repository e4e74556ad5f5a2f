import {
  BATTERY_LEVEL,
  FTMS_CONTROL_POINT,
  HEART_RATE_MEASUREMENT,
} from '@cycling/formats/gatt/characteristics';
import { createMemoryKeyValueStore } from '@cycling/test/fakes/deviceServices';
import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { nativeEvents } from 'react-native-ble-manager';
import { beforeEach, expect, test, vi } from 'vitest';
import { createSensorSource } from './sensorSource';

vi.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: {
    PERMISSIONS: {
      BLUETOOTH_SCAN: 'scan',
      BLUETOOTH_CONNECT: 'connect',
      ACCESS_FINE_LOCATION: 'location',
    },
    RESULTS: { NEVER_ASK_AGAIN: 'never_ask_again' },
    check: async () => false,
    requestMultiple: vi.fn(),
  },
}));

vi.mock('react-native-ble-manager', async () => {
  const { EventEmitter } = await import('node:events');
  const emitter = new EventEmitter();
  const createSubscriber = (eventName) => (listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };
  const voidMethodNames = [
    'start',
    'scan',
    'stopScan',
    'connect',
    'disconnect',
    'startNotification',
    'write',
  ];
  return {
    nativeEvents: emitter,
    BleScanMode: { LowLatency: 2 },
    BleState: { Unknown: 'unknown', Unauthorized: 'unauthorized', On: 'on' },
    default: {
      ...Object.fromEntries(voidMethodNames.map((name) => [name, vi.fn(async () => {})])),
      checkState: vi.fn(async () => 'on'),
      getConnectedPeripherals: async () => [{ id: 'shared', name: 'Shared strap' }],
      retrieveServices: async () => ({
        services: [
          { uuid: '180d' },
          { uuid: '180F' },
          { uuid: 'a026ee01-0a7d-4ab3-97fa-f1500f9feb8b' },
        ],
      }),
      read: async () => [85],
      onDidUpdateState: createSubscriber('state'),
      onDiscoverPeripheral: createSubscriber('discover'),
      onDisconnectPeripheral: createSubscriber('disconnect'),
      onDidUpdateValueForCharacteristic: createSubscriber('value'),
    },
  };
});

let source;
let controller;

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = 'ios';
  source = createSensorSource(createMemoryKeyValueStore());
  controller = new AbortController();
});

test('a scan filters by service, includes sensors that another app holds, and ends on abort', async () => {
  const onSensor = vi.fn();
  await source.startScan(onSensor, controller.signal);
  nativeEvents.emit('discover', {
    id: 'strap',
    advertising: { localName: 'Strap', serviceUUIDs: ['180D'] },
  });
  controller.abort();
  expect(BleManager.scan.mock.lastCall[0].serviceUUIDs.sort()).toEqual([
    '180d',
    '1816',
    '1818',
    '1826',
  ]);
  expect(onSensor.mock.calls.flat()).toEqual([
    { id: 'shared', name: 'Shared strap', serviceUuids: [] },
    { id: 'strap', name: 'Strap', serviceUuids: [0x180d] },
  ]);
  expect(BleManager.stopScan).toHaveBeenCalledOnce();
  expect(nativeEvents.eventNames()).toEqual([]);
});

test("a connection gets only its own events, in either platform's UUID spelling, and leaves no listener", async () => {
  const [onValue, onDisconnect] = [vi.fn(), vi.fn()];
  const connection = await source.connectSensor('strap', {
    signal: controller.signal,
    onDisconnect,
  });
  expect(connection.serviceUuids).toEqual([0x180d, 0x180f]);
  await connection.subscribe(HEART_RATE_MEASUREMENT, onValue);
  expect(BleManager.startNotification).toHaveBeenCalledWith('strap', '180d', '2a37');
  for (const peripheral of ['strap', 'other']) {
    for (const characteristic of ['2A37', '00002a37-0000-1000-8000-00805f9b34fb', '2a19'])
      nativeEvents.emit('value', { peripheral, characteristic, value: [0, 140] });
    nativeEvents.emit('disconnect', { peripheral });
  }
  expect(onValue.mock.calls).toEqual(Array(2).fill([Uint8Array.of(0, 140)]));
  expect(onDisconnect).toHaveBeenCalledOnce();

  expect(await connection.read(BATTERY_LEVEL)).toEqual(Uint8Array.of(85));
  await connection.write(FTMS_CONTROL_POINT, Uint8Array.of(5, 44, 1));
  expect(BleManager.write).toHaveBeenCalledWith('strap', '1826', '2ad9', [5, 44, 1]);
  controller.abort();
  await expect(connection.subscribe(HEART_RATE_MEASUREMENT, onValue)).rejects.toThrow('aborted');
  expect(nativeEvents.eventNames()).toEqual([]);
});

test('an abort cancels a pending connection', async () => {
  BleManager.connect.mockImplementation(async () => controller.abort());
  await expect(source.connectSensor('strap', { signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
  expect(BleManager.disconnect).toHaveBeenCalledWith('strap');
});

test('a scan with the radio off says so', async () => {
  BleManager.checkState.mockResolvedValue('off');
  await expect(source.startScan(vi.fn(), controller.signal)).rejects.toMatchObject({
    userMessage: expect.stringContaining('Bluetooth is off'),
  });
});

test('on iOS only a request shows the prompt, and it waits for the answer', async () => {
  expect(await source.getPermission()).toBe('undetermined');
  expect(BleManager.start).not.toHaveBeenCalled();
  BleManager.checkState.mockResolvedValue('unknown');
  const request = source.requestPermission();
  await new Promise(setImmediate);
  nativeEvents.emit('state', { state: 'unauthorized' });
  expect(await request).toBe('denied');
});

test.each([
  { Version: 30, permissions: ['location'], result: 'denied', expectedStatus: 'undetermined' },
  {
    Version: 31,
    permissions: ['scan', 'connect'],
    result: 'never_ask_again',
    expectedStatus: 'denied',
  },
])(
  'Android API $Version requests $permissions, and never connects without them',
  async ({ Version, permissions, result, expectedStatus }) => {
    Object.assign(Platform, { OS: 'android', Version });
    PermissionsAndroid.requestMultiple.mockResolvedValue({ [permissions[0]]: result });
    expect(await source.requestPermission()).toBe(expectedStatus);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(permissions);
    await expect(source.connectSensor('strap', { signal: controller.signal })).rejects.toThrow(
      'permission',
    );
  },
);
