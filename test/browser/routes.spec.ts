import { expect, test } from './fixtures';

test('a link to a deleted record or a locked feature explains itself and leads back', async ({
  app,
  page,
}) => {
  await app.start();
  const expectedHeadings = {
    '/rides/deleted/trim': 'Ride not found',
    '/workouts/deleted': 'Workout not found',
    '/gym-workouts/deleted/edit': 'Workout not found',
    '/exercise': 'Exercise not found',
    '/medications/deleted': 'Medication not found',
    '/insights': 'Part of Pro',
  };
  for (const [path, name] of Object.entries(expectedHeadings)) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await app.press('Back');
    await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  }
});

test('Permissions, Exercises and Past workout pass axe on a phone in landscape', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 740, height: 360 });
  await app.start();
  const lastTab = page.getByRole('tab', { name: 'Body' });
  await expect(lastTab).toBeInViewport({ ratio: 1 });
  expect((await lastTab.boundingBox()).x).toBe(0);

  await app.openTab('Workouts');
  await app.choose('Gym');
  for (const [label, name] of [
    ['Exercises and records', 'exercises'],
    ['Log a past workout', 'strength-past'],
  ]) {
    await app.press(label);
    await app.checkScreen(name);
    await app.press('Back');
  }
  await app.openTab('Today');
  await app.press('Settings');
  await app.press('Permissions');
  await app.checkScreen('permissions');
});
