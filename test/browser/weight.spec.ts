import { readFile } from 'node:fs/promises';
import { chooseFiles } from './chooseFiles';
import { expect, test } from './fixtures';

test('weights are added, edited, imported, exported and deleted, and the profile follows', async ({
  app,
  page,
}) => {
  await app.start({ rider: { weightKg: 90 } });
  await app.openTab('Body');
  await app.checkScreen('body-empty');
  await app.advanceClock(86_400);
  await app.press('Add weight');
  await app.fill('Weight', '935');
  await app.press('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a weight between 30 and 300 kg.');
  await app.fill('Weight', '93,5');
  await app.press('Save');
  await expect(app.getStat('Latest')).toContainText('93.5 kg');
  await app.press('Set a goal');
  await app.fill('Starting weight', '90');
  await app.fill('Goal weight', '85');
  await app.press('Save');

  await app.press('Entries and import');
  const entries = page.getByTestId('weight-entry');
  await entries.first().click();
  await app.fill('Weight', '80');
  await app.checkScreen('weight-sheet');
  await app.press('Save');
  await app.press('Back');
  await expect(app.getStat('Trend')).toContainText('89 kg');
  await expect(page.getByTestId('weight-goal')).toContainText('20%');

  await app.press('Entries and import');
  await chooseFiles({ app, page }, 'Import CSV', {
    'scale.csv': 'When;Fat;Reading\n01/06/2026;31;200,5\n02/06/2026;31;200\n03/06/2026;30;oops',
  });
  await page.getByRole('radiogroup', { name: 'Date column' }).getByText('when').click();
  await app.choose('reading');
  await app.choose('lb');
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await app.choose('1 Jun 2026');
  await expect(app.getText('Row 4: “oops” is not a number.')).toBeVisible();
  await app.checkScreen('weight-import');
  await app.press('Import');
  await expect(entries).toContainText(['80 kg', '90 kg', '90.7 kg', '90.9 kg']);
  await entries.last().click();
  await app.press('Delete this weight');
  await app.press('Delete');
  await expect(entries).toHaveCount(3);
  await app.checkScreen('weight-log');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Date,Weight (kg)\r\n2026-06-02T12:00:00+02:00,90.72\r\n',
  );

  await app.press('Back');
  await app.press(/Losing weight or losing power/);
  await expect(page.getByRole('dialog')).toContainText('Weight and dose insights');
  await app.press('Close');
  await app.press('I take no medication');
  await expect(page.getByRole('region', { name: 'Medication' })).toHaveCount(0);
  await app.openTab('Today');
  await app.press('Settings');
  await expect(app.getText('FTP is 2.50 W/kg')).toBeVisible();
  await expect(page.getByRole('switch', { name: /Show medication/ })).not.toBeChecked();
});

test('a typed date in the future blocks the save until it is corrected', async ({ app, page }) => {
  await app.start();
  await page.goto('/weight-log');
  await app.press('Add weight');
  await app.fill('Date', '2026-06-20');
  await app.press('Save');
  await expect(app.getText('Enter 15 Jun 2026 or earlier.')).toBeVisible();
  await expect(app.getText('Correct the marked field first.')).toBeVisible();
  await app.fill('Date', '2026-06-10');
  await app.press('Save');
  await expect(page.getByTestId('weight-entry')).toHaveText([/Today/, /Wed 10 Jun/]);
});
