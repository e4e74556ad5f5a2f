import { expect, test } from '../fixtures';
import { answerConsentPage, openPlatforms } from '../platforms';
import { recordShortRide, saveShortRide } from './geolocationRide';

test('a ride that is finished offline is uploaded once after an offline reload', async ({
  app,
  page,
  context,
  request,
}) => {
  await page.goto('/');
  await app.signInThroughForm();
  await app.onboardThroughForm();
  await openPlatforms(app);
  await app.checkScreen('platforms-empty');
  const athleteUrl = await answerConsentPage(page, app, 'Connect Strava');
  const getAthlete = async () => (await request.get(athleteUrl)).json();
  await expect(page.getByRole('switch', { name: 'Upload automatically' })).toBeChecked();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await page.goto('/');
  await recordShortRide({ app, page, context });
  await saveShortRide({ app, page });
  await expect(app.getText('Goes to Strava when you are online')).toBeVisible();
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  await expect(app.getText('Goes to Strava when you are online')).toBeVisible();
  expect((await getAthlete()).uploads).toEqual([]);

  await context.setOffline(false);
  await expect(app.getText('View on Strava')).toBeVisible();
  await app.getText('View on Strava').scrollIntoViewIfNeeded();
  await app.checkScreen('ride-uploaded');

  await page.goto('/platforms');
  await app.press(/Disconnect Strava/);
  await app.press('Disconnect');
  await expect.poll(getAthlete).toMatchObject({ isRevoked: true, uploads: [{ isIndoor: false }] });
});
