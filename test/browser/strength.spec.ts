import { readFile } from 'node:fs/promises';
import { chooseFiles } from './chooseFiles';
import { expect, test } from './fixtures';

const BENCH_PRESS = 'Bench press (barbell)';

async function addExercise(app, page, name) {
  await app.press('Add exercises');
  await app.fill('Search exercises', name.toUpperCase());
  await page.getByRole('checkbox', { name, exact: true }).click();
  await app.press('Add 1 exercise');
}

async function startBenchPress(app, page) {
  await app.press('Start gym workout');
  await app.press('Empty workout');
  await addExercise(app, page, BENCH_PRESS);
}

async function openGym(app) {
  await app.openTab('Workouts');
  await app.choose('Gym');
}

const getCheckbox = (scope, setNumber) =>
  scope.getByRole('checkbox', { name: `Set ${setNumber} done` });

test('acceptance 07: bench 100 kg × 5 after a best of 100 × 3 shows the PR banner', async ({
  app,
  page,
}) => {
  await app.start();
  await startBenchPress(app, page);
  await getCheckbox(page, 1).click();
  await expect(page.getByRole('alert')).toHaveText('Enter a weight between 0 and 1500 kg.');
  await app.fill('Set 1 weight', '100');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Set 1 reps')).toBeFocused();
  await app.fill('Set 1 reps', '3');
  await getCheckbox(page, 1).click();
  await expect(app.getStat('Volume')).toContainText('300 kg');
  await expect(app.getText('New personal record')).toHaveCount(0);
  await app.advanceClock(60);
  await app.press('Finish');
  await app.checkScreen('strength-finish');
  await app.press('Save workout');
  await expect(app.getText('Repeat workout')).toBeVisible();
  await app.press('Back');

  await startBenchPress(app, page);
  await expect(page.getByLabel('Set 1 weight')).toHaveValue('100');
  await app.fill('Set 1 reps', '5');
  await getCheckbox(page, 1).click();
  await expect(app.getText('New personal record')).toBeVisible();
  await expect(app.getText('Estimated 1RM 116.7 kg, up from 110 kg')).toBeVisible();
  await app.fill('Set 1 reps', '3');
  await expect(app.getText('New personal record')).toHaveCount(0);
  await app.press('Discard workout');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard workout' }).click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a template workout is prefilled, rests by the clock and resumes at launch', async ({
  app,
  page,
}) => {
  await app.start();
  await app.runUseCase('loadDemoRider', { dayCount: 70, rideCount: 1 });
  await openGym(app);
  await app.checkScreen('strength-home');
  await app.press(/^Off-season strength/);
  await app.press('Start workout');
  const squat = page.getByRole('region', { name: 'Squat (barbell)' });
  await squat.getByRole('button', { name: 'Set 4 options' }).click();
  await app.press('Remove set');
  await squat.getByLabel('Set 1 weight').fill('102,5');
  await getCheckbox(squat, 1).click();
  await expect(squat.getByLabel('Set 3 weight')).toHaveValue('102.5');
  await squat.getByRole('button', { name: 'Set 1 options' }).click();
  await app.choose('8.5');
  await app.advanceClock(10);
  await expect(page.getByRole('timer')).toContainText('2:50');
  await app.checkScreen('strength-log');
  await app.press('Notify me when the rest is over');
  await expect
    .poll(() => page.evaluate(() => simulator.reminderScheduler.getPendingReminders('rest')))
    .toHaveLength(1);
  await app.press('Try 87.5 kg');
  await app.press('Squat (barbell) options');
  await app.press('Move down');
  await app.press('Plank options');
  await app.checkScreen('strength-options');

  await page.goto('/');
  await expect(getCheckbox(squat, 1)).toBeChecked();
  await expect(page.getByLabel('Set 1 weight').first()).toHaveValue('87.5');
  await page.evaluate(() => simulator.clock.jump(170_000));
  await expect(app.getText('Time for your next set')).toBeVisible();
  await getCheckbox(squat, 2).click();
  await app.press('Finish');
  await app.press('Save workout');
  await expect(page.getByRole('row', { name: '1 102.5 kg × 6 8.5' })).toBeVisible();
  await app.checkScreen('strength-workout');
  await app.press('Records of Squat (barbell)');
  await expect(app.getStat('Estimated 1RM')).toContainText('123 kg');
  await app.checkScreen('strength-exercise');
});

test('an import asks for its unit, and the workout is edited, exported and deleted', async ({
  app,
  page,
}) => {
  await app.start({ rider: { weightUnit: 'lb' } });
  await openGym(app);
  await app.press('Import from Strong or Hevy');
  const csvText = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps
2026-06-10 18:00:00,=Push <b>,45m,Bench Press (Barbell),1,225,5
2026-06-10 18:00:00,=Push <b>,45m,Bench Press (Barbell),2,heavy,5`;
  await chooseFiles({ app, page }, 'Choose CSV file', { 'strong.csv': csvText });
  await app.choose('Pounds');
  await expect(app.getText('Row 3: “heavy” is not a weight')).toBeVisible();
  await app.checkScreen('strength-import');
  await app.press('Import 1 workout');
  const download = page.waitForEvent('download');
  await app.press('Export as CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain("'=Push <b>");

  await app.openTab('History');
  await app.choose('Gym');
  await page.getByTestId('strength-row').click();
  await app.press('Edit workout');
  await expect(page.getByLabel('Set 1 weight')).toHaveValue('225');
  await page.getByLabel('Date', { exact: true }).fill('2026-06-01');
  await app.press(`Add set of ${BENCH_PRESS}`);
  await app.checkScreen('strength-edit');
  await app.press('Save workout');
  await expect(app.getText(/Monday,? 1 June 2026|Monday, June 1, 2026/)).toBeVisible();
  await expect(app.getStat('Volume')).toContainText('2250 lb');
  await app.press('Save as template');
  await app.press('Save');
  await app.press('Delete workout');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete workout' }).click();
  await expect(app.getText('No gym workouts yet')).toBeVisible();
  await app.press('Start gym workout');
  await expect(page.getByRole('dialog')).toContainText('=Push <b>');
  await app.checkScreen('strength-start');
});

test("the gym builder is paid, and the rider's own exercise is planned, logged and renamed", async ({
  app,
  page,
}) => {
  await app.start();
  await openGym(app);
  await app.press(/^Build a gym workout/);
  await expect(page.getByRole('dialog')).toContainText('Gym workout builder');
  await app.press('Close');
  await page.evaluate(() => simulator.entitlementSource.purchaseSubscription());
  await app.press('Build a gym workout');
  await app.fill('Name', 'Sprint legs');
  await app.press('Add exercises');
  await page.getByRole('checkbox', { name: 'Ab wheel' }).click();
  await app.checkScreen('strength-picker');
  await app.fill('Search exercises', 'Sled push');
  await app.press('Create “Sled push”');
  await app.choose('Timed');
  await app.press('Save');
  await app.press('Add 2 exercises');
  await app.fill('Max (s)', '20');
  await app.press('Save template');
  await expect(page.getByRole('alert')).toHaveText('Enter 30 or more.');
  await app.checkScreen('strength-builder');
  await app.fill('Max (s)', '40');
  await app.press('Save template');
  await app.press(/^Sprint legs/);
  await expect(app.getText('3 × 30–40 s · 1:30 rest')).toBeVisible();
  await app.checkScreen('strength-template');
  await app.press('Close');

  await app.press('Log a past workout');
  await addExercise(app, page, 'Sled push');
  await app.fill('Set 1 seconds', '45');
  await app.fill('Set 2 weight', '20');
  await app.press('Save workout');
  await expect(page.getByRole('alert')).toContainText('A set of Sled push is missing a value');
  await app.fill('Set 2 seconds', '30');
  await app.press('Save workout');
  await app.press('Records of Sled push');
  await app.press('Edit exercise');
  await app.fill('Name', 'Sled 50% / ?');
  await app.press('Save');
  await expect(page.getByRole('heading', { name: 'Sled 50% / ?' })).toBeVisible();
  await page.reload();
  await expect(app.getStat('Longest set')).toContainText('0:45');
  await app.checkScreen('strength-timed-exercise');
});
