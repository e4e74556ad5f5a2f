import { createRideSimulator } from '@cycling/dev/simulator/rideSimulator';
import { pairSimulatedSensors } from '@cycling/dev/simulator/simulatedSensors';
import {
  CYCLING_POWER_MEASUREMENT,
  FTMS_CONTROL_POINT,
  HEART_RATE_MEASUREMENT,
  INDOOR_BIKE_DATA,
} from '@cycling/formats/gatt/characteristics';
import { startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { writeSetting } from '../../storage/account/settingRepository';
import { WHEEL_CIRCUMFERENCE_SETTING } from '../../storage/sensors/sensorRepository';
import { pairSensor, setSensorEnabled } from './savedSensors';

/** Pairs and connects one silent peripheral for each entry. */
async function connectPeripherals(characteristicsById) {
  const session = await createTestSession();
  const { clock, sensorSource } = session.services;
  const peripherals = {};
  for (const [id, characteristic] of Object.entries(characteristicsById)) {
    const peripheral = sensorSource.addPeripheral({
      id,
      name: id,
      serviceUuids: [characteristic.serviceUuid],
    });
    await pairSensor(session, peripheral);
    peripherals[id] = {
      ...peripheral,
      sendHex: (hex) => peripheral.notify(characteristic, Buffer.from(hex, 'hex')),
      getStatus: () =>
        session.sensors.savedSensors.getSnapshot().find((sensor) => sensor.id === id).status,
    };
  }
  const releaseSensors = session.sensors.acquireSensors();
  await clock.advance(0);
  return { session, sensors: session.sensors, clock, sensorSource, releaseSensors, ...peripherals };
}

async function connectSimulatedSensor(sensorId) {
  const session = await createTestSession();
  const simulator = createRideSimulator(session.services);
  await pairSimulatedSensors(session, [sensorId]);
  session.sensors.acquireSensors();
  async function sampleValues(metric, durationSec) {
    const values = [];
    while (values.length < durationSec) {
      await session.services.clock.advance(1000);
      values.push(session.sensors.getCurrentValue(metric));
    }
    return values;
  }
  return { session, simulator, sampleValues };
}

test('45 rpm sent with repeats is steady, then 0 after identical packets, then null without packets', async () => {
  const { simulator, sampleValues } = await connectSimulatedSensor('powerMeter');
  simulator.updateControls({ cadenceRpm: 45 });
  await sampleValues('cadenceRpm', 3);
  expect((await sampleValues('cadenceRpm', 12)).map(Math.round)).toEqual(Array(12).fill(45));
  simulator.updateControls({ isStopped: true });
  expect((await sampleValues('cadenceRpm', 4)).at(-1)).toBe(0);
  simulator.updateControls({ offSensorIds: ['powerMeter'] });
  expect((await sampleValues('cadenceRpm', 5)).at(-1)).toBeNull();
});

test('a new wheel circumference applies to a connected speed sensor', async () => {
  const { session, simulator, sampleValues } = await connectSimulatedSensor('speedSensor');
  simulator.replayRide({
    offsetsSec: new Uint32Array(20),
    channels: { speedMs: new Float64Array(20).fill(8.42) },
  });
  expect((await sampleValues('speedMs', 5)).at(-1)).toBeCloseTo(8.42, 1);
  await writeSetting(session.store, WHEEL_CIRCUMFERENCE_SETTING, 1.5);
  await session.sensors.reloadSensors();
  expect((await sampleValues('speedMs', 5)).at(-1)).toBeCloseTo(6, 1);
});

test('a strap that falls silent yields to the trainer within 5 s and is lost within 10 s', async () => {
  const { sensors, clock, strap, trainer } = await connectPeripherals({
    trainer: INDOOR_BIKE_DATA,
    strap: HEART_RATE_MEASUREMENT,
  });
  strap.sendHex('0096');
  await clock.advance(4000);
  trainer.sendHex('01028c');
  expect(sensors.getCurrentValue('hr')).toBe(150);
  await clock.advance(1000);
  expect([sensors.getCurrentValue('hr', 'strap'), sensors.getCurrentValue('hr')]).toEqual([
    null,
    140,
  ]);
  await clock.advance(5000);
  expect(strap.getStatus()).toBe('lost');
});

test('after three reconnections, one packet gives one reading and a malformed one none', async () => {
  const { sensors, clock, strap } = await connectPeripherals({ strap: HEART_RATE_MEASUREMENT });
  for (let reconnectionCount = 0; reconnectionCount < 3; reconnectionCount++) {
    strap.setPowered(false);
    strap.setPowered(true);
    await clock.advance(10_000);
  }
  const listener = vi.fn();
  sensors.onReadings(listener);
  strap.sendHex('018c');
  strap.sendHex('008c');
  expect(listener).toHaveBeenCalledExactlyOnceWith([
    expect.objectContaining({ sourceId: 'strap', hr: 140 }),
  ]);
  expect(strap.getStatus()).toBe('connected');
});

test('a connection attempt that hangs times out, never overlaps the next, and leaves other sensors alone', async () => {
  const { clock, sensorSource, strap, pedals } = await connectPeripherals({
    strap: HEART_RATE_MEASUREMENT,
    pedals: CYCLING_POWER_MEASUREMENT,
  });
  const connectSensor = vi
    .spyOn(sensorSource, 'connectSensor')
    .mockReturnValue(new Promise(() => {}));
  strap.setPowered(false);
  for (let second = 0; second < 45; second++) {
    pedals.sendHex('0000c800');
    await clock.advance(1000);
    expect(
      connectSensor.mock.calls.filter(([, { signal }]) => !signal.aborted).length,
    ).toBeLessThanOrEqual(1);
  }
  expect(connectSensor.mock.calls.map(([sensorId]) => sensorId)).toEqual(['strap', 'strap']);
  expect([strap.getStatus(), pedals.getStatus()]).toEqual(['lost', 'connected']);
});

test('a lost sensor is retried every 10 s until it is disabled', async () => {
  const { session, clock, sensorSource, strap } = await connectPeripherals({
    strap: HEART_RATE_MEASUREMENT,
  });
  const connectSensor = vi.spyOn(sensorSource, 'connectSensor');
  strap.setPowered(false);
  await clock.advance(30_000);
  await setSensorEnabled(session, 'strap', false);
  await session.sensors.reloadSensors();
  await clock.advance(30_000);
  expect(connectSensor).toHaveBeenCalledTimes(3);
  expect(strap.getStatus()).toBe('off');
});

test('Indoor Bike Data that is split across packets keeps the earlier fields', async () => {
  const { sensors, trainer } = await connectPeripherals({ trainer: INDOOR_BIKE_DATA });
  const getValues = () =>
    ['speedMs', 'cadenceRpm', 'powerW', 'hr'].map((metric) => sensors.getCurrentValue(metric));
  trainer.sendHex('4402aa052e00180046');
  expect(getValues()).toEqual([14.5 / 3.6, 23, 24, 70]);
  trainer.sendHex('0000b80b');
  expect(getValues()).toEqual([30 / 3.6, 23, 24, 70]);
});

test.each([
  ['FTMS', INDOOR_BIKE_DATA, '4100d700'],
  ['Cycling Power', CYCLING_POWER_MEASUREMENT, '1000d700010000000008'],
])(
  'pedals at 200 W are recorded in preference to a %s trainer at 215 W',
  async (_, characteristic, hex) => {
    const { session, clock, bike, pedals } = await connectPeripherals({
      bike: characteristic,
      pedals: CYCLING_POWER_MEASUREMENT,
    });
    const { finishRide } = await startTestRide(session, 'indoor');
    for (let second = 0; second < 5; second++) {
      pedals.sendHex('0000c800');
      bike.sendHex(hex);
      await clock.advance(1000);
    }
    expect([...(await finishRide()).streams.channels.powerW]).toEqual(Array(5).fill(200));
  },
);

test('the trainer connection takes a last command after its release, then closes', async () => {
  const { sensors, clock, trainer, releaseSensors } = await connectPeripherals({
    trainer: INDOOR_BIKE_DATA,
  });
  const writeHandler = vi.fn();
  trainer.setWriteHandler(FTMS_CONTROL_POINT, writeHandler);
  releaseSensors();
  await sensors.trainer.getSnapshot().write(FTMS_CONTROL_POINT, Uint8Array.of(1));
  expect(writeHandler).toHaveBeenCalledWith(Uint8Array.of(1));
  await clock.advance(5000);
  expect([sensors.trainer.getSnapshot(), trainer.isConnected.getSnapshot()]).toEqual([null, false]);
});
