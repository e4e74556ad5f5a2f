import { createFix } from '../../support/locationFixes';
import { expect, test } from '../fixtures';
import { holdFinishButton, startRide } from '../liveRide';

test("the production export records a ride from the browser's geolocation", async ({
  app,
  page,
  context,
}) => {
  function moveTo(northM) {
    const { latitudeDeg, longitudeDeg, accuracyM } = createFix(0, northM);
    return context.setGeolocation({
      latitude: latitudeDeg,
      longitude: longitudeDeg,
      accuracy: accuracyM,
    });
  }
  await context.grantPermissions(['geolocation']);
  await page.goto('/');
  await app.signInThroughForm();
  await app.onboardThroughForm();
  await moveTo(0);
  await startRide({ app, page });

  // The production entry has the real clock, so the rider covers 100 m at 25 m/s in real time.
  for (let northM = 25; northM <= 125; northM += 25) {
    await moveTo(northM);
    await page.waitForTimeout(1000);
  }
  await expect(app.getStat('Distance')).toContainText('0.1');
  await expect(page.locator('.route-marker')).toBeVisible();
  await holdFinishButton(page, app.getText(/covered 0\.1\d km/));
  await app.press('Keep');
  await expect(page.getByRole('heading', { name: 'Outdoor ride', exact: true })).toBeVisible();

  await page.reload();
  await expect(app.getStat('Distance')).toContainText('0.1');
  await expect(page.getByRole('group', { name: 'Route map' })).toBeVisible();
});
