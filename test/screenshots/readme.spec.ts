import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/exportApp';
import { expect, test } from '../browser/fixtures';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'docs/screenshots');

test('save the screenshots of the README', async ({ app, page }) => {
  async function saveScreenshot(name, readyLocator) {
    await expect(readyLocator.first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
  }
  const chartLabels = page
    .getByTestId(/^chart-/)
    .locator('svg text')
    .filter({ visible: true });

  await app.start({ isPaid: true, rider: { ftpW: 260 } });
  await app.runUseCase('loadDemoRider');
  await page.reload();
  await saveScreenshot('today', page.getByTestId('score-readiness').getByText('Normal'));

  await app.press(/Sunday long ride/);
  await expect(page.locator('.leaflet-overlay-pane > *').first()).toBeVisible();
  await saveScreenshot('ride-detail', chartLabels);
  await app.press('Back');

  await app.openTab('Body');
  await app.press(/^Losing weight or losing power/);
  await saveScreenshot('insights', chartLabels);
  await app.press('Back');

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openTab('Trends');
  await saveScreenshot('trends', chartLabels);

  await app.runUseCase('pairSimulatedSensors', ['strap', 'trainer']);
  await app.openTab('Workouts');
  await app.press(/VO2 max 5 × 4/);
  await app.press('Ride this workout');
  await app.press('Start');
  await expect(page.getByRole('timer', { name: 'Time left in step' })).toBeVisible();
  await app.advanceClock(24 * 60 + 23);
  await saveScreenshot('live-ride', app.getText('On target'));
});
