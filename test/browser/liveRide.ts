import { expect } from './fixtures';

export function getRideStatus(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export async function startRide({ app, page }, typeLabel = 'Outdoor') {
  await app.press('Start a ride');
  await app.choose(typeLabel);
  await app.press('Start');
  await expect(getRideStatus(page, 'Recording')).toBeVisible();
}

/** Holds the finish button until `outcome` is visible. */
export async function holdFinishButton(
  page,
  outcome = page.getByRole('button', { name: 'Edit ride' }),
) {
  await page.getByRole('button', { name: 'Hold to finish' }).hover();
  await page.mouse.down();
  await expect(outcome).toBeVisible();
  await page.mouse.up();
}

export function updateControls(page, changes) {
  return page.evaluate((values) => simulator.rideSimulator.updateControls(values), changes);
}
