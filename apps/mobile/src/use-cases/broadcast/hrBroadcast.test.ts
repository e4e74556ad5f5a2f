import { SOURCE_PRIORITIES } from '@cycling/core/recording/readings';
import { createFakeHrPeripheral } from '@cycling/test/fakes/hrPeripheral';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';

async function startBroadcast() {
  const peripheral = createFakeHrPeripheral();
  const releaseScreen = vi.fn();
  const session = await createTestSession({
    hrPeripheral: peripheral,
    keepScreenAwake: () => releaseScreen,
  });
  const { clock } = session.services;
  session.hrBroadcast.start();
  peripheral.subscriberCount.setValue(1);
  const addHr = (hr, ageMs = 0) =>
    session.sensors.addReadings([
      { hr, sourceId: 'watch', priority: SOURCE_PRIORITIES.watch, atMs: clock.getNowMs() - ageMs },
    ]);
  return { ...session, peripheral, releaseScreen, clock, addHr };
}

test('a reading is sent each second until it expires, then lost contact is', async () => {
  const { peripheral, clock, addHr } = await startBroadcast();
  addHr(139.6);
  await clock.advance(6000);
  expect(peripheral.packets).toEqual([...Array(4).fill([0x06, 140]), [0x04, 0], [0x04, 0]]);
});

test('a reading that arrives late is never sent', async () => {
  const { peripheral, clock, addHr } = await startBroadcast();
  addHr(170, 30_000);
  await clock.advance(1000);
  expect(peripheral.packets).toEqual([[0x04, 0]]);
});

test('a second start does not double the packets', async () => {
  const { peripheral, clock, hrBroadcast } = await startBroadcast();
  hrBroadcast.start();
  await clock.advance(3000);
  expect(peripheral.packets).toHaveLength(3);
});

test('a radio problem ends the broadcast and releases the screen', async () => {
  const { peripheral, clock, hrBroadcast, releaseScreen } = await startBroadcast();
  peripheral.status.setValue('poweredOff');
  await clock.advance(3000);
  expect(hrBroadcast.state.getSnapshot()).toMatchObject({ isOn: false, problem: 'poweredOff' });
  expect(peripheral.isAdvertising()).toBe(false);
  expect(peripheral.packets).toEqual([]);
  expect(releaseScreen).toHaveBeenCalledOnce();
});

test('a state that arrives after the stop is ignored', async () => {
  const { peripheral, hrBroadcast } = await startBroadcast();
  peripheral.stopAdvertising = async () => {};
  hrBroadcast.stop();
  peripheral.subscriberCount.setValue(2);
  expect(hrBroadcast.state.getSnapshot()).toMatchObject({
    isAdvertising: false,
    subscriberCount: 0,
  });
});

test('sign-out stops advertising', async () => {
  const { peripheral, runtime } = await startBroadcast();
  await runtime.signOut();
  expect(peripheral.isAdvertising()).toBe(false);
});
