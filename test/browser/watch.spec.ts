import { expect, test } from './fixtures';
import { getRideStatus, holdFinishButton } from './liveRide';

const PAIRED_WATCH = { installation: 'installed', isInRange: true, hasPowerMeter: true };

/** Rides one second for each effort. */
function rideEfforts(page, efforts) {
  return page.evaluate(async (values) => {
    for (const effort of values) {
      simulator.rideSimulator.updateControls({ ...effort, isSteady: true });
      await simulator.clock.advance(1000);
      await simulator.watchLink.waitForReply();
    }
  }, efforts);
}

function callWatch(page, method, argument) {
  return page.evaluate(
    ([name, value]) => {
      simulator.watchLink[name](value);
      return simulator.watchLink.waitForReply();
    },
    [method, argument],
  );
}

test('a ride with watch HR and power loses no sample in a 60 s disconnection', async ({
  app,
  page,
}) => {
  const efforts = Array.from({ length: 100 }, (_, index) => ({
    hr: 80 + index,
    effortW: 150 + index,
  }));
  await app.presetStandIn('watch', PAIRED_WATCH);
  await app.start();
  await app.press('Start a ride');
  await app.choose('Trainer');
  await page.getByRole('switch', { name: /Apple Watch/ }).click();
  await expect(app.getText('Starts with your ride')).toBeVisible();
  await app.press('Start');
  await expect(getRideStatus(page, 'Recording')).toBeVisible();
  await rideEfforts(page, efforts.slice(0, 20));
  await expect(app.getStat('Heart rate')).toContainText('99');
  await expect(app.getStat('3 s power')).toContainText('168');

  await callWatch(page, 'updateControls', { isInRange: false });
  await rideEfforts(page, efforts.slice(20, 80));
  await expect(app.getText('No signal from your watch')).toBeVisible();
  await expect(app.getStat('Heart rate')).not.toContainText(/\d/);
  await app.checkScreen('live-watch-lost');

  await callWatch(page, 'updateControls', { isInRange: true });
  await rideEfforts(page, efforts.slice(80));
  await expect(app.getText('No signal from your watch')).toBeHidden();
  await callWatch(page, 'addCommand', 'pause');
  await expect(getRideStatus(page, 'Paused')).toBeVisible();
  await callWatch(page, 'addCommand', 'finish');
  await expect(page.getByRole('button', { name: 'Edit ride' })).toBeVisible();

  const channels = await app.runUseCase('loadLatestRideChannels');
  expect(channels.hr).toEqual(efforts.map(({ hr }) => hr));
  expect(channels.powerW).toEqual(efforts.map(({ effortW }) => effortW));
});

test('the panel starts a ride on a watch that is out of range, and the phone joins it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.addInitScript(() => {
    if (location.protocol === 'http:') localStorage['simulator.isPanelHidden'] = 'false';
  });
  await app.start();
  await page.getByRole('switch', { name: 'Watch paired' }).click();
  await page.getByRole('switch', { name: 'Watch in range' }).click();
  await app.press('Start trainer on the watch');
  await app.advanceClock(120);
  await page.getByRole('switch', { name: 'Watch in range' }).click();
  await app.press('Recording. Back to the ride');
  await expect(app.getText('Your watch recorded 2 min more')).toBeVisible();
  await app.checkScreen('watch-panel');
  await rideEfforts(page, Array(5).fill({}));
  await holdFinishButton(page);
  await expect
    .poll(async () => (await app.runUseCase('loadLatestRideChannels')).hr.length)
    .toBe(125);
});

test('earbuds give heart rate once switched on, and the guide lists other sources', async ({
  app,
  page,
}) => {
  await app.presetStandIn('watch', PAIRED_WATCH);
  await app.start();
  await app.press('Start a ride');
  await app.choose('Spin');
  await page.getByRole('switch', { name: /Heart rate from earbuds/ }).click();
  await app.checkScreen('ride-setup-wearables');
  await app.press(/Watches, bands and rings/);
  await expect(page.getByRole('region', { name: 'Live, by Bluetooth' })).toContainText('WHOOP');
  await expect(page.getByRole('region', { name: 'Later, as health data' })).toContainText('Oura');
  await app.checkScreen('wearable-guide');
  await app.press('Back');
  await app.press('Start');
  await expect(getRideStatus(page, 'Recording')).toBeVisible();
  await rideEfforts(page, Array(7).fill({ hr: 147 }));
  await expect(app.getStat('Heart rate')).toContainText('147');
  expect(await page.evaluate(() => simulator.watchLink.display.getSnapshot().sample)).toBeNull();
});
