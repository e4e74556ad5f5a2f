import { signInAccount } from '../support/serverClient';
import { expect, test } from './fixtures';
import { answerConsentPage, openPlatforms } from './platforms';

async function startTrainerRide(page, app) {
  await app.runUseCase('pairSimulatedSensors', ['trainer']);
  await page.goto('/');
  await app.press('Start a ride');
  await app.choose('Trainer');
  await app.press('Start');
  await expect(page.getByRole('button', { name: 'Hold to finish' })).toBeVisible();
  await app.advanceClock(65);
}

async function finishRide(page) {
  await page.evaluate(async () => (await simulator.runtime.getSession()).recorder.finishRide());
  await expect(page.getByRole('region', { name: 'Uploads' })).toBeVisible();
}

/** The queue polls the server on the dev clock, which stands still. */
function waitForUploadText(app, text) {
  return expect(async () => {
    await app.advanceClock(300);
    await expect(app.getText(text)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
}

test('the queue asks to reconnect, names a refusal and retries', async ({ app, page, request }) => {
  await app.start();
  await openPlatforms(app);
  await answerConsentPage(page, app, 'Connect Strava', 'Decline the upload permission');
  await expect(app.getText('permission to upload activities')).toBeVisible();
  const athleteUrl = await answerConsentPage(page, app, 'Connect Strava');
  await request.put(`${athleteUrl}/results`, {
    data: [{ type: 'rejected', reason: 'Time information is missing.' }, { type: 'unauthorized' }],
  });
  await expect(app.getText('Demo athlete')).toBeVisible();
  await startTrainerRide(page, app);
  await finishRide(page);

  await page.goto('/platforms');
  await waitForUploadText(app, 'Not uploaded to Strava. Time information is missing.');
  await app.checkScreen('platforms-failed');
  await app.press(/^Retry the upload/);
  await waitForUploadText(app, 'Waiting for you to reconnect Strava');
  await app.checkScreen('platforms-revoked');
  const newAthleteUrl = await answerConsentPage(page, app, 'Reconnect Strava');
  await expect
    .poll(async () => (await (await request.get(newAthleteUrl)).json()).uploads)
    .toHaveLength(1);
});

test('music controls work on Live Ride, and a failure leaves the ride running', async ({
  app,
  page,
}) => {
  await app.start();
  await openPlatforms(app);
  await app.press('Connect Spotify');
  await expect(app.getText('Disconnect Spotify')).toBeVisible();
  await startTrainerRide(page, app);
  await app.press('Pause music');
  await expect(page.getByRole('button', { name: 'Play music' })).toBeVisible();
  await app.press('Next track');
  await expect(page.getByRole('button', { name: 'Pause music' })).toBeVisible();
  await app.advanceClock(1);
  await expect(app.getText('Demo track 2')).toBeVisible();

  await page.evaluate(() => simulator.spotify.setCondition('noPremium'));
  await app.press('Next track');
  await expect(app.getText('The controls need Spotify Premium.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
  await app.checkScreen('live-ride-music');
});

test("a purchase that the rider's phone has reported unlocks Pro", async ({
  app,
  page,
  server,
}) => {
  const phone = await signInAccount(server.url, app.email);
  await phone.sendRequest('PUT', '/v1/account/purchase', {
    store: 'apple',
    reference: phone.userId,
  });
  await app.start();
  await app.press('Settings');
  await app.press('Subscription');
  await expect(page.getByTestId('stat-Your plan')).toContainText('Pro');
});

test('a refused API key is explained and stays in its field', async ({ app, page }) => {
  const connection = {
    platform: 'intervals',
    authMethod: 'apiKey',
    status: 'disconnected',
    athleteName: null,
    autoUpload: false,
  };
  await page.route('**/v1/connections', (route) =>
    route.fulfill({ json: { connections: [connection] } }),
  );
  await page.route('**/api-key', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_credentials' } }),
  );
  await app.start();
  await openPlatforms(app);
  await app.press('Connect intervals.icu');
  await app.fill('API key', 'unknown');
  await app.press('Connect');
  await expect(app.getText('intervals.icu does not know this key.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'API key' })).toHaveValue('unknown');
  await expect(page.getByRole('region', { name: 'Strava', includeHidden: true })).toHaveCount(0);
  await app.checkScreen('platforms-api-key');
});
