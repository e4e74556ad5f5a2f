import { createFix } from '../../support/locationFixes';
import { holdFinishButton, startRide } from '../liveRide';

/** The production entry has the real clock, so the rider covers 100 m at 25 m/s in real time. */
export async function recordShortRide({ app, page, context }) {
  function setPosition(northM) {
    const { latitudeDeg, longitudeDeg, accuracyM } = createFix(0, northM);
    return context.setGeolocation({
      latitude: latitudeDeg,
      longitude: longitudeDeg,
      accuracy: accuracyM,
    });
  }
  await context.grantPermissions(['geolocation']);
  await setPosition(0);
  await startRide({ app, page });
  for (let northM = 25; northM <= 125; northM += 25) {
    await setPosition(northM);
    await page.waitForTimeout(1000);
  }
}

export async function saveShortRide({ app, page }) {
  await holdFinishButton(page, app.getText(/covered 0\.1\d km/));
  await app.press('Keep');
}
