import { expect, test } from '../fixtures';

test('a browser explains that only the phone app can broadcast', async ({ app, page }) => {
  await page.goto('/');
  await app.signInThroughForm();
  await app.onboardThroughForm();
  await app.press('Settings');
  await app.press(/Broadcast HR/);
  await expect(app.getText("A browser can't act as a Bluetooth sensor")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start broadcasting' })).toHaveCount(0);
  await app.checkScreen('broadcast-unavailable');
});
