import { decodeHeartRateMeasurement } from '@cycling/formats/gatt/heartRate';
import { expect, test } from './fixtures';
import { startRide, updateControls } from './liveRide';

async function decodeLastPacket(page) {
  const bytes = await page.evaluate(() => simulator.hrPeripheral.packets.at(-1));
  return decodeHeartRateMeasurement(Uint8Array.from(bytes));
}

async function startBroadcast({ app, page }, status) {
  await page.evaluate((value) => simulator.hrPeripheral.status.setValue(value), status);
  await app.press('Start broadcasting');
}

test('a broadcast explains refusals, and sends current heart rate with and without a ride', async ({
  app,
  page,
}) => {
  await app.start();
  await app.runUseCase('pairSimulatedSensors', ['strap']);
  await updateControls(page, { hr: 140 });
  await app.press('Start a ride');
  await app.choose('Spin');
  await app.press(/Broadcast HR/);

  await startBroadcast({ app, page }, 'unsupported');
  await expect(page.getByRole('alert')).toContainText("can't act as a sensor");
  await startBroadcast({ app, page }, 'unauthorized');
  await expect(page.getByRole('alert')).toContainText('not allowed to use Bluetooth');
  await app.checkScreen('broadcast-denied');

  await startBroadcast({ app, page }, 'advertising');
  await expect(app.getText('Waiting for a device')).toBeVisible();
  await expect(app.getText('Cycling HR')).toBeVisible();
  await page.evaluate(() => simulator.hrPeripheral.subscriberCount.setValue(1));
  await app.advanceClock(3);
  await expect(app.getText('Connected to 1 device')).toBeVisible();
  await expect(app.getStat('Broadcast heart rate')).toContainText('140');
  expect(await decodeLastPacket(page)).toEqual({ heartRateBpm: 140, contactDetected: true });
  await app.checkScreen('broadcast');

  await updateControls(page, { offSensorIds: ['strap'] });
  await app.advanceClock(6);
  await expect(app.getStat('Broadcast heart rate')).toContainText('No heart rate');
  expect(await decodeLastPacket(page)).toEqual({ heartRateBpm: 0, contactDetected: false });

  await updateControls(page, { offSensorIds: [], hr: 165 });
  await app.press('Back');
  await app.press('Back');
  await startRide({ app, page }, 'Spin');
  await app.advanceClock(25);
  expect(await decodeLastPacket(page)).toEqual({ heartRateBpm: 165, contactDetected: true });

  await app.press('Minimise ride');
  await app.press('Settings');
  await app.press(/Broadcast HR/);
  await app.press('Stop broadcasting');
  expect(await page.evaluate(() => simulator.hrPeripheral.isAdvertising())).toBe(false);
});

test('the links of the lock screen open their screens', async ({ app, page }) => {
  await app.start();
  await page.goto('/broadcast');
  await expect(page.getByRole('heading', { name: 'Broadcast HR' })).toBeVisible();
  await app.press('Back');
  await startRide({ app, page }, 'Spin');
  await expect(page).toHaveURL('/live-ride');
});
