import { createObservable } from '@cycling/core/observable';
import { FTMS_CONTROL_POINT } from '@cycling/formats/gatt/characteristics';
import { createFakeSensorSource } from '@cycling/test/fakes/sensorSource';
import { attachTrainerControlPoint } from '@cycling/test/fakes/trainerControlPoint';
import { createTestServices } from '@cycling/test/support/testServices';
import { FLAT_ROAD_HEX } from '@cycling/test/support/testWorkout';
import { expect, test } from 'vitest';
import { startTrainerController } from './trainerController';

async function createFixture(behavior = 'normal') {
  const { clock } = createTestServices();
  const peripheral = createFakeSensorSource().addPeripheral({
    id: 'trainer',
    name: null,
    serviceUuids: [0x1826],
  });
  const ergTargetW = createObservable(null);
  const controlPoint = attachTrainerControlPoint(peripheral, ergTargetW.setValue);
  controlPoint.behavior.setValue(behavior);
  const trainer = createObservable(null);
  const controller = startTrainerController(trainer, clock, false);
  function connectTrainer() {
    const { signal } = new AbortController();
    trainer.setValue(
      peripheral.acceptConnection({ signal, onDisconnect: () => trainer.setValue(null) }),
    );
  }
  async function takeCommands(durationMs = 0) {
    await clock.advance(durationMs);
    await clock.advance(0);
    return controlPoint.writtenCommands.splice(0);
  }
  function sendTarget(powerW) {
    controller.setTarget(powerW);
    return takeCommands();
  }
  connectTrainer();
  return {
    ...controlPoint,
    peripheral,
    ergTargetW,
    controller,
    connectTrainer,
    takeCommands,
    sendTarget,
  };
}

test('requests control only for the first target, and sends each target once', async () => {
  const { sendTarget } = await createFixture();
  expect(await sendTarget(null)).toEqual([]);
  expect(await sendTarget(300)).toEqual(['00', '07', '052c01']);
  expect(await sendTarget(300)).toEqual([]);
  expect(await sendTarget(100)).toEqual(['056400']);
  expect(await sendTarget(null)).toEqual([FLAT_ROAD_HEX]);
});

test('waits for the matching indication or the timeout, then sends only the latest target', async () => {
  const { sendTarget, takeCommands, peripheral, behavior, controller } =
    await createFixture('silent');
  expect(await sendTarget(300)).toEqual(['00']);
  peripheral.notify(FTMS_CONTROL_POINT, Uint8Array.of(0x80, 0x05, 1));
  expect([
    ...(await sendTarget(200)),
    ...(await sendTarget(100)),
    ...(await takeCommands(2999)),
  ]).toEqual([]);
  expect(await takeCommands(3001)).toEqual(['00']);
  expect(controller.failureMessage.getSnapshot()).toContain('not answering');
  behavior.setValue('normal');
  expect(await takeCommands(5000)).toEqual(['00', '07', '056400']);
  expect(controller.failureMessage.getSnapshot()).toBeNull();
});

test.each([
  [200, '05c800'],
  [null, FLAT_ROAD_HEX],
])(
  'regains control after a reconnection and applies target %s',
  async (powerW, expectedCommand) => {
    const { sendTarget, takeCommands, peripheral, connectTrainer } = await createFixture();
    await sendTarget(200);
    peripheral.setPowered(false);
    await sendTarget(powerW);
    connectTrainer();
    expect(await takeCommands()).toEqual(['00', '07', expectedCommand]);
  },
);

test('reports lost control, and regains it when the other app lets go', async () => {
  const { sendTarget, takeCommands, behavior, controller, ergTargetW } = await createFixture();
  await sendTarget(200);
  behavior.setValue('occupied');
  expect(await sendTarget(100)).toEqual(['056400', '00']);
  expect(controller.failureMessage.getSnapshot()).toContain('refused control');
  behavior.setValue('normal');
  await takeCommands(5000);
  expect(ergTargetW.getSnapshot()).toBe(100);
});

test('releases the previous target when the next one is out of range', async () => {
  const { sendTarget, controller, ergTargetW } = await createFixture();
  await sendTarget(400);
  await sendTarget(2000);
  expect(ergTargetW.getSnapshot()).toBeNull();
  expect(controller.failureMessage.getSnapshot()).toContain('cannot hold');
});

test('releases with 0 W where the trainer simulates no road', async () => {
  const { sendTarget } = await createFixture('ergOnly');
  await sendTarget(200);
  expect(await sendTarget(null)).toEqual([FLAT_ROAD_HEX, '050000']);
});

test.each(['noErg', 'occupied'])(
  'stops writing to a %s trainer once no target is requested',
  async (behavior) => {
    const { sendTarget, takeCommands, controller } = await createFixture(behavior);
    await sendTarget(200);
    expect(controller.failureMessage.getSnapshot()).toMatch(/not support ERG|refused control/);
    await sendTarget(null);
    expect(await takeCommands(60_000)).toEqual([]);
  },
);
