import { expect, test } from './fixtures';
import { getRideStatus, holdFinishButton, startRide, updateControls } from './liveRide';

/** Checks that every tile and control is inside the window, and no number is cut short. */
async function checkLiveLayouts({ app, page }, name) {
  for (const [width, height] of [
    [844, 390],
    [1280, 800],
    [360, 640],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(page.getByRole('button', { name: 'Hold to finish' })).toBeInViewport({
      ratio: 0.99,
    });
    await expect(app.getStat('Cadence')).toBeInViewport({ ratio: 0.99 });
    const findClippedTexts = () =>
      page
        .locator('[data-testid^="stat-"] [dir]')
        .evaluateAll((elements) =>
          elements
            .filter((element) => element.scrollWidth > element.clientWidth)
            .map(({ textContent }) => textContent),
        );
    await expect.configure({ soft: true, timeout: 5000 }).poll(findClippedTexts).toEqual([]);
    if (width === 390 || process.env.SCREENSHOT_DIRECTORY)
      await app.checkScreen(`${name}-${width}`);
  }
}

test('acceptance 03: 6 s at speed 0 pauses an outdoor ride and stops moving time', async ({
  app,
  page,
}) => {
  await app.start();
  await app.runUseCase('pairSimulatedSensors', ['strap', 'powerMeter']);
  await startRide({ app, page });
  await expect(app.getText('Waiting for a GPS signal')).toBeVisible();
  await app.advanceClock(200);
  await app.press('Lap');
  await app.advanceClock(100);
  await expect(app.getText('Lap 2 · 1:40')).toBeVisible();
  await expect(page.locator('.route-marker')).toBeVisible();
  await checkLiveLayouts({ app, page }, 'live-outdoor');

  await updateControls(page, { isStopped: true });
  await app.advanceClock(6);
  await expect(getRideStatus(page, 'Auto-paused')).toBeVisible();
  await app.advanceClock(30);
  await expect(app.getStat('Duration')).toContainText('5:05');
  await app.checkScreen('live-paused');

  await updateControls(page, { isStopped: false });
  await app.advanceClock(10);
  await expect(app.getStat('Duration')).toContainText('5:15');
  await app.press('Hold to finish');
  await expect(getRideStatus(page, 'Recording')).toBeVisible();
  await holdFinishButton(page);
  await expect(app.getText('5:15').first()).toBeVisible();
  await expect(app.getText('Keep your heart rate sensor on')).toBeVisible();
});

test('acceptance 04: 175 bpm with a max of 190 is shown as Z5', async ({ app, page }) => {
  await app.start({ rider: { maxHr: 190, hrZoneMethod: 'max', ftpW: 200 } });
  await updateControls(page, { hr: 175, effortW: 200, isSteady: true });
  await app.press('Start a ride');
  await app.checkScreen('ride-setup-empty');
  await app.choose('Trainer');
  await app.press('Search for sensors');
  await app.press('Add Simulated strap');
  await app.press('Add Simulated trainer');
  await expect(page.getByRole('switch', { name: /Simulated trainer/ })).toContainText('Connected');
  await app.advanceClock(2);
  await expect(page.getByRole('switch', { name: /Simulated strap/ })).toContainText(
    '175 bpm · Battery 85%',
  );
  await app.checkScreen('ride-setup');

  await page.getByRole('button', { name: 'Start', exact: true }).dblclick();
  await expect(getRideStatus(page, 'Recording')).toBeVisible();
  await app.advanceClock(10);
  await expect(app.getStat('Heart rate')).toContainText(/175.*Z5/);
  expect(await app.getText('Something went wrong').count()).toBe(0);
  await expect(app.getStat('3 s power')).toContainText(/200.*Z4/);
  await checkLiveLayouts({ app, page }, 'live-trainer');

  await holdFinishButton(page, app.getText('Keep this short ride?'));
  await app.checkScreen('short-ride');
  await app.press('Discard');
  await expect(app.getText('Record your first ride')).toBeVisible();
});

test('acceptance 05: with location denied, an outdoor ride records without a map and shows a notice', async ({
  app,
  page,
}) => {
  await app.presetStandIn('locationPermission', 'denied');
  await app.start();
  await startRide({ app, page });
  await app.advanceClock(90);
  await expect(page.getByRole('alert')).toContainText('recorded without a map');
  await expect(page.getByRole('group', { name: 'Route map' })).toHaveCount(0);
  await expect(app.getStat('Duration')).toContainText('1:30');
  await app.checkScreen('live-location-denied');
  await page.getByRole('button', { name: 'Hold to finish' }).press('Enter');
  await app.press('Finish');
  await expect(page.getByRole('button', { name: 'Edit ride' })).toBeVisible();
  await expect(app.getText('1:30').first()).toBeVisible();
});

test('acceptance 06: a strap that is switched off gives a banner within 10 s and samples with null HR', async ({
  app,
  page,
}) => {
  await app.start();
  await app.runUseCase('pairSimulatedSensors', ['strap']);
  await updateControls(page, { hr: 150 });
  await startRide({ app, page }, 'Spin');
  await app.advanceClock(10);
  await updateControls(page, { offSensorIds: ['strap'] });
  await app.advanceClock(10);
  await expect(page.getByRole('alert')).toContainText('No signal from Simulated strap');
  await app.checkScreen('live-sensor-lost');
  const readStoredHeartRates = () =>
    page.evaluate(async () => {
      const { store } = await simulator.runtime.getSession();
      const rows = await store.db
        .selectFrom('recordingSample')
        .select('hr')
        .orderBy('sampleIndex')
        .execute();
      return rows.map(({ hr }) => hr);
    });
  await expect.poll(readStoredHeartRates).toEqual([...Array(14).fill(150), ...Array(6).fill(null)]);

  await updateControls(page, { offSensorIds: [] });
  await app.advanceClock(10);
  await expect(app.getStat('Heart rate')).toContainText('150');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a ride continues behind other screens, blocks sign-out, and is recovered after a reload', async ({
  app,
  page,
}) => {
  await app.start();
  await app.runUseCase('pairSimulatedSensors', ['strap', 'speedSensor']);
  await startRide({ app, page });
  await app.press('Minimise ride');
  await app.advanceClock(40);
  await app.checkScreen('ride-bar');
  await app.press('Settings');
  await expect(app.getText('Finish your ride before you sign out')).toBeVisible();
  await app.press(/^Sensors/);
  await app.choose('700 × 28');
  await expect(app.getText('2136 mm')).toBeVisible();
  await app.checkScreen('sensors');
  await app.press('Forget Simulated speed sensor');
  await app.press('Forget');
  await expect(app.getText('Simulated speed sensor')).toHaveCount(0);
  await app.press('Recording. Back to the ride');
  await expect(app.getStat('Duration')).toContainText('0:40');

  await page.goto('/');
  await expect(getRideStatus(page, 'Recovered')).toBeVisible();
  await app.advanceClock(300);
  await app.checkScreen('live-recovered');
  // The second tap lands on Pause.
  await page.getByRole('button', { name: 'Continue' }).dblclick();
  await app.advanceClock(10);
  await holdFinishButton(page, app.getText('It lasted 50 s'));
  await app.press('Keep');
  await expect(page.getByRole('button', { name: 'Edit ride' })).toBeVisible();
  await expect(app.getText('0:50').first()).toBeVisible();
});
