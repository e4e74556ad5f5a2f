import { expect, test } from './fixtures';

async function addRideWithLoad(app, title, load) {
  await app.fill('Title', title);
  await app.fill('Your own load', String(load));
  await app.press('Save');
  await expect(app.getStat('Load')).toHaveText(`Load${load}`);
}

async function expectLoad(page, ctl, atl) {
  for (const name of [`Fitness ${ctl}`, `Fatigue ${atl}`]) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
}

test('acceptance 11: with ATL 90 and CTL 50, Trends reads overreaching', async ({ app, page }) => {
  await app.start({ isPaid: true });
  await app.openTab('Trends');
  await app.checkScreen('trends-empty');
  await app.press('Add a ride by hand');
  await app.checkScreen('ride-add');
  await addRideWithLoad(app, 'Marathon', 378);
  await app.press('Back');
  const status = page.getByTestId('training-status');
  await expect(status).toContainText('Building baseline');
  await app.checkScreen('trends-baseline');

  // The seed is 5.88 × 50 / 7 = 42, so CTL = 42 + 336 / 42 and ATL = 42 + 336 / 7.
  await app.press('Enter hours');
  await app.fill('Hours a week', '5,88');
  await app.press('Save');
  await expectLoad(page, 50, 90);
  await expect(status).toContainText('Overreaching');
});

test('acceptance 12: deleting a ride recomputes CTL and ATL without it', async ({ app, page }) => {
  await app.start();
  await app.runUseCase('addManualRide', {
    type: 'spin',
    localDate: '2026-06-14',
    minuteOfDay: 600,
    durationSec: 3600,
    loadOverride: 294,
  });
  await app.openTab('History');
  await app.press('Add a ride by hand');
  await addRideWithLoad(app, 'Entered twice', 210);
  await app.press('Back');
  await app.openTab('Trends');
  await expectLoad(page, 12, 66);
  await expect(page.getByTestId('training-status')).toHaveCount(0);

  await app.openTab('History');
  await app.press(/Entered twice/);
  await app.checkScreen('ride-manual');
  await app.press('Delete ride');
  await app.press('Delete');
  await expect(page.getByRole('button', { name: /Load \d+/ })).toHaveText([/Morning spin class/]);
  await app.openTab('Trends');
  await expectLoad(page, 7, 36);
});

test('a point of the power curve opens its ride', async ({ app, page }) => {
  await app.start({ isPaid: true, now: '2026-06-19T07:00:00Z' });
  await app.runUseCase('loadDemoRider', { dayCount: 30 });
  await expect(page.getByRole('region', { name: 'This week' })).toBeVisible();
  await app.checkScreen('today-load');
  await app.openTab('Trends');
  await app.choose('All');
  await app.choose('W/kg');
  await page
    .getByRole('img', { name: 'Best power by duration' })
    .click({ position: { x: 38, y: 80 } });
  const bestRow = page.getByRole('button', { name: /All time: best 5 s/ });
  await expect(bestRow).toContainText('W/kg');
  await app.choose('Watts');
  const [, expectedPowerW] = /(\d+) W$/.exec(await bestRow.innerText());
  await app.checkScreen('trends');
  await bestRow.click();
  const sprintRow = page
    .getByRole('table', { name: 'Best power by duration' })
    .getByRole('row')
    .nth(1);
  await expect(sprintRow.getByRole('cell', { name: expectedPowerW, exact: true })).toBeVisible();
});
