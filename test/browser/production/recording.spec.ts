import { expect, test } from '../fixtures';
import { recordShortRide, saveShortRide } from './geolocationRide';

test("the production export records a ride from the browser's geolocation", async ({
  app,
  page,
  context,
}) => {
  await page.goto('/');
  await app.signInThroughForm();
  await app.onboardThroughForm();
  await recordShortRide({ app, page, context });
  await expect(app.getStat('Distance')).toContainText('0.1');
  await expect(page.locator('.route-marker')).toBeVisible();
  await saveShortRide({ app, page });
  await expect(page.getByRole('heading', { name: 'Outdoor ride', exact: true })).toBeVisible();

  await page.reload();
  await expect(app.getStat('Distance')).toContainText('0.1');
  await expect(page.getByRole('group', { name: 'Route map' })).toBeVisible();
});
