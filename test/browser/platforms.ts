/** Returns the dev route of the stand-in athlete that the consent page offered. */
export async function answerConsentPage(page, app, buttonName, linkName = 'Authorize') {
  const [popup] = await Promise.all([page.waitForEvent('popup'), app.press(buttonName)]);
  const link = popup.getByRole('link', { name: linkName });
  const code = new URL(await link.getAttribute('href'), popup.url()).searchParams.get('code');
  const athleteUrl = new URL(`athletes/${code}`, popup.url()).href;
  await Promise.all([popup.waitForEvent('close'), link.click({ noWaitAfter: true })]);
  return athleteUrl;
}

export async function openPlatforms(app) {
  await app.press('Settings');
  await app.press(/Connected platforms/);
}
