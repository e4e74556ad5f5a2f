import { FLAT_ROAD_HEX } from '../support/testWorkout';
import { expect, test } from './fixtures';
import { holdFinishButton, updateControls } from './liveRide';

const TAKE_CONTROL = ['00', '07'];
const TARGET_220_W = '05dc00';
const TARGET_100_W = '056400';
const HARD_CUE = '3 minutes at 220 watts.';
const EASY_CUE = '3 minutes at 100 watts.';

const repeatItems = (count, ...items) => Array(count).fill(items).flat();
const readCommands = (page) =>
  page.evaluate(() => simulator.rideSimulator.trainerControlPoint.writtenCommands);
const readCues = (page) => page.evaluate(() => simulator.speech.spokenTexts);
const readIntervalCues = async (page) =>
  (await readCues(page)).filter((text) => !text.includes('kilometre'));

test('a built workout is ridden on the trainer through a disconnection and a reload', async ({
  app,
  page,
}) => {
  test.slow();
  await app.start({ isPaid: true });
  await app.runUseCase('pairSimulatedSensors', ['strap', 'trainer']);
  await app.openTab('Workouts');
  await app.press('Interval builder');
  await app.fill('Name', 'Five by three');
  await app.press('Add repeat');
  await app.press('More rounds of repeat 1');
  for (const [stepName, percent] of [
    [/105%/, '110'],
    [/50%/, '50'],
  ]) {
    await app.press(stepName);
    await app.fill('Minutes', '3');
    await app.fill('Power', percent);
    await app.press('Done');
  }
  await app.press('Save workout');
  await app.press('Ride this workout');
  await app.checkScreen('workout-setup');
  await app.press('Start');

  const countdown = page.getByRole('timer', { name: 'Time left in step' });
  await expect(countdown).toHaveText('3:00');
  await app.advanceClock(400);
  await expect(app.getText('Target 3 of 10')).toBeVisible();
  await expect(app.getText('On target')).toBeVisible();
  await app.checkScreen('workout-live');
  await updateControls(page, { offSensorIds: ['trainer'] });
  await app.advanceClock(15);
  await updateControls(page, { offSensorIds: [] });
  await app.advanceClock(185);
  expect(await readCommands(page)).toEqual([
    ...[...TAKE_CONTROL, TARGET_220_W, TARGET_100_W, TARGET_220_W],
    ...[...TAKE_CONTROL, TARGET_220_W, TARGET_100_W],
  ]);
  expect(await readIntervalCues(page)).toEqual(repeatItems(2, HARD_CUE, EASY_CUE));
  expect(await readCues(page)).toContainEqual(expect.stringMatching(/^1 kilometre in /));

  // Simulated seconds pass faster than commits, so let the backlog reach the database.
  await page.evaluate(async () => {
    const { recorder } = await simulator.runtime.getSession();
    await recorder.actor.getSnapshot().context.recording.writer.flushChanges();
  });
  await page.reload();
  await app.press('Continue');
  await expect(countdown).toHaveText('2:00');
  await expect.poll(() => readCommands(page)).toContain(TARGET_100_W);
  await app.advanceClock(1200);
  await expect(app.getText(/^Workout complete/)).toBeVisible();
  expect(await readCommands(page)).toEqual([
    ...TAKE_CONTROL,
    TARGET_100_W,
    ...repeatItems(3, TARGET_220_W, TARGET_100_W),
    FLAT_ROAD_HEX,
  ]);
  expect(await readIntervalCues(page)).toEqual([
    '2 minutes at 100 watts.',
    ...repeatItems(3, HARD_CUE, EASY_CUE),
    'Workout complete.',
  ]);

  await holdFinishButton(page);
  await expect(app.getText('You rode 10 of 10 steps, 10 on target.')).toBeVisible();
  const lapRows = page.getByRole('table', { name: 'Lap averages' }).getByRole('row');
  await expect(lapRows).toHaveCount(11);
  await expect(lapRows.filter({ hasText: '3:00' })).toHaveCount(10);
  await page.getByRole('region', { name: 'Planned and actual' }).scrollIntoViewIfNeeded();
  await app.checkScreen('workout-result');
});

test('a power workout asks for an FTP, and continues when the trainer refuses control', async ({
  app,
  page,
}) => {
  await app.start({ rider: { ftpW: null } });
  await app.runUseCase('pairSimulatedSensors', ['strap', 'trainer']);
  await app.press('Settings');
  await app.press('Voice and alerts');
  await app.choose('Z2');
  await app.checkScreen('coaching');

  await page.goto('/ride-setup?type=indoor');
  await app.press(/^Choose a workout/);
  await app.press(/^Tempo with cadence changes/);
  await app.checkScreen('workout-needs-ftp');
  await page.evaluate(() =>
    simulator.rideSimulator.trainerControlPoint.behavior.setValue('occupied'),
  );
  await updateControls(page, { effortW: 120, isSteady: true, hr: 150 });
  await app.press('Start');
  await app.fill('FTP', '250');
  await app.press('Save');
  await app.press('Start');

  await expect(app.getText(/The trainer refused control/)).toBeVisible();
  await app.advanceClock(10);
  await app.press('Skip');
  await app.press('Easier');
  await app.press('+1 min');
  await app.advanceClock(30);
  await expect(page.getByTestId('step-target')).toHaveText('195 W');
  await expect(page.getByRole('timer', { name: 'Time left in step' })).toHaveText('5:30');
  await expect(app.getText('Below')).toBeVisible();
  await expect(app.getText('Your heart rate is above Z2.')).toBeVisible();
  await page.setViewportSize({ width: 360, height: 640 });
  await app.checkScreen('workout-refused');
  await page.setViewportSize({ width: 640, height: 360 });
  await expect(page.getByRole('button', { name: 'Hold to finish' })).toBeInViewport({ ratio: 1 });
  const lapTime = app.getText('Lap 2 · 0:30');
  expect(await lapTime.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await app.checkScreen('workout-landscape');
  await page.getByRole('switch', { name: 'ERG', exact: true }).click();
  await expect(app.getText(/The trainer refused control/)).toHaveCount(0);
});

test('the ramp test proposes an FTP, which the rider adopts', async ({ app, page }) => {
  await app.start();
  await app.runUseCase('pairSimulatedSensors', ['trainer']);
  await app.openTab('Workouts');
  await app.press(/^Ramp test/);
  await expect(app.getStat('Total time')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Duplicate workout' })).toHaveCount(0);
  await app.press('Ride this workout');
  await app.press('Start');
  await app.press('Skip');
  await app.advanceClock(361);
  await app.press('End test');
  await expect(app.getText('Last step')).toBeVisible();
  await holdFinishButton(page);
  // The sixth minute is 82 % of 200 W.
  await expect(app.getStat('Ramp test FTP')).toContainText('123 W');
  await app.checkScreen('ramp-test-result');
  await app.press('Use 123 W as my FTP');
  await expect(app.getText('Your FTP from this day')).toBeVisible();
});
