import { expect, test } from './fixtures';

const advanceDays = (page, dayCount) =>
  page.evaluate((durationMs) => simulator.clock.jump(durationMs), dayCount * 86_400_000);

async function openMedicationEditor(app) {
  await app.start();
  await app.openTab('Body');
  await app.press('Add medication');
}

async function logDose(page, card) {
  await card.getByRole('button', { name: 'Log dose' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Log dose' }).click();
  await expect(card).toHaveCount(0);
}

test('acceptance 08: 1 mg of semaglutide 168 h ago gives an estimated level of 0.5 mg', async ({
  app,
  page,
}) => {
  await openMedicationEditor(app);
  await app.fill('Name', 'Semaglutide');
  await app.fill('Half-life', '168');
  await app.fill('Step 1 dose', '1');
  await app.press('Save');
  await app.press('Log a dose');
  await page.getByLabel('Date', { exact: true }).fill('2026-06-08');
  await app.checkScreen('dose-sheet');
  await app.press('Log dose');
  await expect(app.getStat('Estimate now')).toHaveText('Estimate now0.5 mg');
  await expect(app.getText('not medical advice')).toBeVisible();

  await app.press('Log a dose');
  await app.fill('Dose', '2,5');
  await app.press('Log dose');
  await expect(app.getText('2.5 mg is more than the 1 mg in your schedule.')).toBeVisible();
  await app.press('Record it anyway');
  await expect(app.getStat('Estimate now')).toHaveText('Estimate now3 mg');

  await app.press('Switch');
  await app.choose('Rybelsus');
  await app.fill('Step 1 dose', '7');
  await app.press('Save');
  await logDose(page, page.getByTestId('due-dose').filter({ visible: true }));
  await expect(app.getStat('Of steady state at 7 mg')).toContainText('9 %');
  await expect(app.getStat('Dose-equivalent')).toContainText('7 mg');
  await advanceDays(page, 4);
  await app.press('Answer all 3 at once');
  await app.press('I took them as scheduled');
  await expect(page.getByTestId('dose')).toHaveCount(4);
  await app.press('Edit medication');
  await app.fill('Step 1 dose', '14');
  await app.press('Save');
  await expect(app.getStat('Of steady state at 14 mg')).toBeVisible();
  await app.press('Pause');
  await page.getByRole('dialog').getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByRole('listitem').last()).toContainText('PausedNow');
  await app.checkScreen('medication-tablet');
  await app.press('Resume');
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await app.press('Delete this medication');
  await app.press('Delete');
  await expect(page.getByRole('button', { name: /Semaglutide/ })).toContainText('Stopped');
  await expect(page.getByRole('button', { name: /Rybelsus/ })).toHaveCount(0);

  await app.press(/Semaglutide/);
  await expect(page).toHaveURL(/\/medications\//);
  const medicationUrl = page.url();
  await app.press('Back');
  await app.openTab('Today');
  await app.press('Settings');
  await page.getByRole('switch', { name: /Show medication/ }).click();
  await expect(page.getByRole('switch', { name: /Show medication/ })).not.toBeChecked();
  await page.goto(medicationUrl);
  await expect(app.getText('Medication is hidden')).toBeVisible();
  await expect(page.getByText('Semaglutide')).toHaveCount(0);
});

test('twelve weeks with a titration step, a missed dose and a skipped one', async ({
  app,
  page,
}) => {
  await openMedicationEditor(app);
  await app.choose('Wegovy');
  await app.fill('Step 1 dose', '0,25');
  await app.press('Add a step');
  await app.fill('Step 2 dose', '0.5');
  await app.checkScreen('medication-editor');
  await app.press('Save');
  await expect(page.getByRole('listitem')).toContainText([/0.25 mgNow/, /0.5 mgPlanned/]);
  await app.press('Back');
  await app.press('Log symptoms');
  await page.getByRole('radiogroup', { name: 'Nausea' }).getByText('2').click();
  await app.checkScreen('check-in');
  await app.press('Save');
  await expect(app.getText('Moderate nausea')).toBeVisible();
  await app.openTab('Today');
  await expect(page).toHaveURL('/');
  await page.reload();

  const dueCard = page.getByTestId('due-dose').filter({ visible: true });
  const missedCard = page.getByTestId('missed-dose').filter({ visible: true });
  for (let week = 1; week <= 12; week++) {
    await expect(dueCard).toContainText(week <= 4 ? '0.25 mg' : '0.5 mg');
    await expect(missedCard).toHaveCount(week === 7 || week === 8 ? 1 : 0);
    if (week === 8) {
      await expect(missedCard).toContainText('Did you take the dose of Mon 20 Jul?');
      await app.checkScreen('today-missed-dose');
      await logDose(page, missedCard);
    }
    if (week === 10) {
      await app.press('Skipped it');
      await expect(dueCard).toHaveCount(0);
    } else if (week !== 6) await logDose(page, dueCard);
    await advanceDays(page, week < 12 ? 7 : 6);
  }

  const [nextReminder] = await page.evaluate(() =>
    simulator.reminderScheduler.getPendingReminders('dose'),
  );
  expect(nextReminder.atMs).toBe(Date.parse('2026-09-07T06:00Z'));
  await app.openTab('Body');
  await app.press(/^Wegovy/);
  // The sum of doseMg × 0.5^(weeks since the dose) without week 10 is 0.482.
  await expect(app.getStat('Estimate now')).toContainText('0.48 mg');
  await expect(page.getByTestId('dose').nth(2)).toContainText('Skipped');
  await app.press('Back');
  await app.press(/Report for your prescriber/);
  await expect(page.getByRole('region', { name: 'Wegovy 0.25 mg' })).toContainText(
    /4 taken.*Up to moderate: nausea 1\sd/,
  );
  await expect(page.getByRole('region', { name: 'Wegovy 0.5 mg' })).toContainText(
    'Doses1 skipped7 taken',
  );
});

test('the demo rider shows the insights and prints the report', async ({ app, page }) => {
  await app.start({ isPaid: true });
  await app.runUseCase('loadDemoRider', { dayCount: 210 });
  await app.openTab('Body');
  await expect(page.getByTestId('weight-goal')).toContainText('you arrive around');
  await app.checkScreen('body');
  await app.press(/^Wegovy/);
  await expect(
    page.getByRole('table', { name: 'Weight trend by dose step' }).getByRole('row'),
  ).toHaveCount(5);
  await app.checkScreen('medication');
  await app.press('Back');
  await app.press('Patterns');
  await expect(page.getByTestId('cycle-Nausea')).toContainText('Higher on day 2');
  await app.checkScreen('side-effects');
  await app.press('Back');
  await app.press(/Losing weight or losing power/);
  await expect(app.getText(/^Weight down, power/)).toBeVisible();
  await expect(page.getByTestId('cycle-Worst symptom')).toContainText('Higher on day 2');
  await app.checkScreen('insights');
  await app.press('Back');
  await app.press(/Report for your prescriber/);
  await app.checkScreen('report');

  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target.srcdoc)
          target.contentWindow.print = () => (globalThis.printedHtml = target.srcdoc);
      },
      true,
    ),
  );
  await app.press('Print or save as PDF');
  await expect
    .poll(() => page.evaluate(() => globalThis.printedHtml))
    .toContain('<b>Wegovy 0.5 mg</b>');
});
