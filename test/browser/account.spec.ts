import { expect, test } from './fixtures';

test('sign-in survives a failed request, a cancel and a wrong code, then onboarding leads to Today', async ({
  app,
  page,
  context,
}) => {
  await page.goto('/');
  await app.fill('E-mail address', ` ${app.email.toUpperCase()}`);
  await app.checkScreen('sign-in');
  await context.setOffline(true);
  await app.press('Send code');
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await context.setOffline(false);
  await app.press('Send code');
  await app.press('Cancel');
  await app.press('Send code');
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  const code = await app.readSignInCode();
  await app.fill('Six-digit code', code === '000000' ? '000001' : '000000');
  await app.press('Sign in');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await app.checkScreen('sign-in-code');
  await app.fill('Six-digit code', code);
  await app.press('Sign in');

  await expect(page.getByRole('radio', { name: 'miles' })).toBeChecked();
  await app.fill('Birth year', String(new Date().getFullYear() - 40));
  await app.fill('Weight', '20');
  await app.press('Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter a weight between 30 and 300 kg.');
  await app.checkScreen('onboarding-personal');
  await app.fill('Weight', '93,5');
  await app.press('Continue');

  await expect(page.getByRole('textbox', { name: 'Max heart rate' })).toHaveValue('180');
  await app.fill('FTP', '215');
  await app.press('Back');
  await app.fill('Birth year', String(new Date().getFullYear() - 30));
  await app.press('Continue');
  await expect(page.getByRole('textbox', { name: 'Max heart rate' })).toHaveValue('187');
  await expect(page.getByRole('textbox', { name: 'FTP' })).toHaveValue('215');
  await app.fill('Max heart rate', '190');
  await expect(page.getByRole('row', { name: /Z5/ })).toContainText('171+');
  await app.choose('Reserve');
  await expect(page.getByRole('row', { name: /Z5/ })).toContainText('177+');
  await app.checkScreen('onboarding-zones');
  await app.fill('Threshold heart rate', '195');
  await app.press('Continue');
  await expect(page.getByRole('alert')).toContainText('between your resting and max');
  await app.fill('Threshold heart rate', '');
  await app.press('Continue');
  await app.checkScreen('onboarding-permissions');
  await app.press('Finish');
  await expect(app.getText('Record your first ride')).toBeVisible();
  await app.checkScreen('today-empty');
});

test('a dated FTP and the units persist through a reload and a sign-out, until the data is deleted', async ({
  app,
  page,
}) => {
  await app.start();
  await app.press('Settings');
  await app.choose('lb');
  await app.checkScreen('settings');
  await app.press(/Thresholds and zones/);
  await app.press('Add FTP');
  await app.fill('FTP', '900');
  await page.getByLabel('In effect from').fill('2026-01-10');
  await app.press('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter an FTP between 50 and 600 watts.');
  await app.checkScreen('threshold-sheet');
  await app.press('Close');
  await app.press('Keep editing');
  await app.fill('FTP', '180');
  await app.press('Save');
  await expect(app.getText('180 W')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /From 10 Jan 2026/ })).toContainText('180 W');
  await expect(page.getByRole('row', { name: /Z4.*181–210/ })).toBeVisible();
  await app.checkScreen('zones');
  await app.press('Back');
  await app.press('Settings');
  await app.press(/^Sign out/);
  await app.press('Sign out');
  await app.signInThroughForm();
  await app.press('Settings');
  await expect(page.getByRole('radio', { name: 'lb' })).toBeChecked();
  await app.press('Delete all data');
  await app.checkScreen('delete-data');
  await app.press('Delete all data');
  await app.onboardThroughForm();
});

test('a second tab is told that the app is already open, and opens after the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('already open in another tab')).toBeVisible();
  await page.close();
  await secondPage.getByRole('button', { name: 'Try again' }).click();
  await expect(secondPage.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('a purchase unlocks Pro, which stays unlocked while the store is unreachable', async ({
  app,
  page,
}) => {
  await app.start();
  await app.press('Settings');
  await app.press('Subscription');
  await expect(app.getStat('Your plan')).toContainText('Free');
  await app.checkScreen('subscription');
  await app.press('$39.99 a year');
  await expect(app.getStat('Your plan')).toContainText('Pro');
  await page.evaluate(() =>
    simulator.entitlementSource.updateState({ status: 'free', isReachable: false }),
  );
  await page.reload();
  await expect(app.getStat('Your plan')).toContainText('Pro');
  await page.evaluate(() => simulator.entitlementSource.updateState({ isReachable: true }));
  await expect(app.getStat('Your plan')).toContainText('Free');
});
