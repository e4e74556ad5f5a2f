import { expect, test } from './fixtures';
import { updateControls } from './liveRide';

const DAY_SEC = 86_400;

const syncHealth = (page) =>
  page.evaluate(async () => (await simulator.runtime.getSession()).healthSync.syncNow());
const getVisible = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test('acceptance 01: a new account is prompted to ride, and readiness needs 7 nights', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.signInThroughForm();
  await app.onboardThroughForm();
  await expect(app.getText('Record your first ride')).toBeVisible();
  await expect(page.getByTestId('score-readiness')).toContainText('needs 7 nights');
  await app.checkScreen('today-empty');
  await page.getByTestId('score-readiness').click();
  await expect(page.getByRole('dialog')).toContainText('Training readiness');
});

test('6 nights give no score; the 7th gives one, with a workout to start', async ({
  app,
  page,
}) => {
  await app.start({ isPaid: true });
  await app.runUseCase('addHealthNights', 6);
  await app.press('Connect health data');
  const readiness = page.getByTestId('score-readiness');
  await expect(readiness).toContainText('needs 7 nights. You have 6.');

  await app.advanceClock(DAY_SEC);
  await app.runUseCase('addHealthNights', 1);
  await syncHealth(page);
  await expect(readiness).toHaveText(/^Readiness\d+Out of 100$/);
  await readiness.click();
  await expect(page.getByRole('region', { name: 'What moved it' })).toContainText(
    /of 40.*of 30.*of 30/,
  );
  await app.press('Back');

  const startButton = page.getByRole('button', { name: /^Start suggested workout/ });
  const [, workoutName] = (await startButton.getAttribute('aria-label')).match(/: (.+), /);
  await startButton.click();
  await expect(page).toHaveURL(/workoutId=/);
  await expect(app.getText(workoutName).first()).toBeVisible();
});

test('empty reads keep offering to connect; allowed reads bring nights, a ride and the FTP', async ({
  app,
  page,
}) => {
  await app.start();
  await app.runUseCase('addHealthNights', 10);
  await app.runUseCase('addHealthRide');
  await page.evaluate(() => simulator.healthSource.updateState({ isReadDenied: true }));
  await app.press('Connect health data');
  await expect(app.getText('has sent nothing yet')).toBeVisible();
  await expect(page.getByTestId('metric-sleepMin')).toHaveCount(0);
  await app.press('Connect health data');
  await expect(app.getText('No data has arrived')).toBeVisible();

  await app.press(/^Change access/);
  // waitForFunction polls each frame; a locator assertion could miss a short sync.
  await Promise.all([
    page.waitForFunction(() => document.querySelector('[aria-label="Health data sync"]')),
    app.press(/^Sync now/),
  ]);
  await syncHealth(page);
  await app.checkScreen('health-data');
  await app.press('Back');
  await expect(page.getByTestId('suggestion')).toContainText('You have ridden a load of 81 today');
  await expect(page.getByTestId('score-readiness')).not.toContainText(/\d/);
  await app.checkScreen('today-free');

  await app.press('Settings');
  await app.press(/^Connected platforms/);
  await expect(page.getByRole('region', { name: 'Nutrition' })).toContainText(
    'CronometerLast meal: Today',
  );
  await app.press('Back');
  await app.press(/^Thresholds and zones/);
  await app.press('Add FTP');
  await app.press('Read FTP from health');
  await expect(page.getByRole('textbox', { name: 'FTP' })).toHaveValue('244');
  await app.press('Save');
  await expect(app.getText('From health data')).toBeVisible();
});

test('a rider without a wearable enters sleep and takes a morning reading', async ({
  app,
  page,
}) => {
  await app.start();
  await app.press('Enter sleep');
  await app.fill('Awake in between', '25');
  await app.checkScreen('sleep-form');
  await app.press('Save');
  await expect(page.getByTestId('metric-sleepMin')).toContainText('7:35');

  await updateControls(page, { isStopped: true, hr: 55 });
  await app.runUseCase('pairSimulatedSensors', ['strap']);
  await app.press('Morning reading');
  await app.press('Start reading');
  await app.advanceClock(30);
  await app.checkScreen('reading-running');
  await updateControls(page, { offSensorIds: ['strap'] });
  await app.advanceClock(31);
  await expect(app.getText('The signal was too poor')).toBeVisible();

  await updateControls(page, { offSensorIds: [] });
  await app.advanceClock(40);
  await app.press('Start reading');
  await app.advanceClock(61);
  await expect(app.getStat('Resting heart rate')).toContainText('55');
  await app.checkScreen('reading-saved');
  await app.press('Done');
  await expect(page.getByTestId('metric-hrvMs')).toContainText(/\d+ ms/);

  await app.advanceClock(DAY_SEC);
  await expect(page.getByTestId('metric-hrvMs')).toContainText('Not measured');
  await expect(page.getByRole('button', { name: 'Connect health data' })).toBeVisible();
});

test("each of the demo rider's scores and vitals opens its details", async ({ app, page }) => {
  await app.start({ isPaid: true });
  await app.runUseCase('loadDemoRider', { dayCount: 60 });
  await expect(page.getByTestId('suggestion')).toContainText('How hard should I ride today?');
  await expect(page.getByTestId('score-readiness')).toContainText('Normal');
  await app.checkScreen('today-full');
  const expectedTexts = {
    'score-readiness': 'Training fatigue',
    'score-recovery': 'Load against recovery',
    'metric-sleepMin': 'Breathing rate',
    'metric-strain': 'working set',
    'metric-stress': 'measured days',
    fuel: 'Last 14 days',
    'metric-hrvMs': 'Watch, as SDNN',
  };
  for (const [testId, expectedText] of Object.entries(expectedTexts)) {
    await getVisible(page, testId).click();
    await expect(app.getText(expectedText)).toBeVisible();
    await app.checkScreen(testId);
    await app.press('Back');
  }
  await getVisible(page, 'metric-restingHr').click();
  for (const [dayCount, label] of Object.entries({ 7: '1 wk', 90: '3 mo' })) {
    await app.choose(label);
    await expect(
      page.getByRole('img', { name: `Resting heart rate over ${dayCount} days` }),
    ).toBeVisible();
  }
});

test('the health privacy link opens before sign-in', async ({ app, page }) => {
  await page.goto('/health-privacy');
  await expect(page.getByRole('dialog')).toContainText('What the app reads, and why');
  await app.press('Close');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
