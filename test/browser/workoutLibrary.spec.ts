import { expect, test } from './fixtures';

const ZWO_NAME =
  '<b>Hill "repeats"</b> 🚴 with a name that is far too long for a single row of the list';
const ZWO = `<workout_file><name><![CDATA[${ZWO_NAME}]]></name><workout>
  <Warmup Duration="300" PowerLow="0.4" PowerHigh="1"/>
  <IntervalsT Repeat="4" OnDuration="60" OffDuration="60" OnPower="1.6" OffPower="0.5"/>
  <FreeRide Duration="120"/>
</workout></workout_file>`;

const createFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

test('acceptance 09: a free rider who opens the Interval Builder sees the upgrade sheet', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openTab('Workouts');
  await app.checkScreen('workouts');
  await app.press('Interval builder Pro');
  await expect(page.getByRole('heading', { name: 'Upgrade to Pro' })).toBeVisible();

  await page.goto('/interval-builder');
  await app.press('See plans');
  await expect(page.getByRole('heading', { name: 'Upgrade to Pro' })).toBeVisible();
  await expect(app.getText('Save workout')).toHaveCount(0);
});

test('a free rider imports a workout, is told why a file failed, and deletes the workout', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openTab('Workouts');
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Import ZWO, ERG or MRC files');
  await (
    await fileChooser
  ).setFiles([
    createFile('hills.zwo', ZWO),
    createFile('broken.zwo', ZWO.replace('"300"', '"long"')),
  ]);
  await expect(app.getText('Imported 1 of 2 files.')).toBeVisible();
  await expect(app.getText('Step 1 has Duration "long", which is not a number.')).toBeVisible();
  await app.checkScreen('workout-import');
  await app.press('Done');

  await app.getText(ZWO_NAME).click();
  await expect(app.getStat('Total time')).toContainText('15:00');
  await app.checkScreen('workout-detail');
  await app.press('Delete workout');
  await app.press('Delete');
  await expect(app.getText('Recovery spin')).toBeVisible();
  await expect(app.getText(ZWO_NAME)).toHaveCount(0);
});

test('the builder validates, reorders, duplicates, undoes, saves and edits', async ({
  app,
  page,
}) => {
  await app.start({ isPaid: true });
  await app.openTab('Workouts');
  await app.press('Interval builder');
  await app.fill('Name', 'Tuesday');
  await app.press('Save workout');
  await expect(app.getText('The workout has no steps.')).toBeVisible();

  await app.press('Add step');
  await app.fill('Power', '');
  await app.press('Done');
  await expect(app.getText(/Enter a target between/)).toBeVisible();
  await app.fill('Power', '100');
  await app.fill('Minutes', '30');
  await app.press('Done');
  await expect(app.getStat('TSS')).toContainText('50');

  await app.press('Add repeat');
  await app.press('Add step');
  await app.choose('HR zone');
  await app.fill('Cadence (optional)', '95');
  await app.checkScreen('workout-step');
  await app.press('Done');
  await app.press('Move step 3 up');
  await app.press('Duplicate step 2');
  await app.press('Delete step 1');
  await expect(app.getStat('Time')).toContainText('36:00');
  await app.press('Undo');
  await app.checkScreen('workout-builder');
  await app.press('Save workout');
  await expect(app.getStat('Total time')).toContainText('1:06:00');

  await app.press('Edit workout');
  await app.press(/^30:00/);
  await app.fill('Ramp to (optional)', '50');
  await app.press('Done');
  await app.press('Back');
  await app.press('Keep editing');
  await app.press('Save workout');
  await expect(app.getText('Repeat 4 ×')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Steps' }).getByText('·')).toHaveText([
    '100 to 50% · 200 to 100 W',
    'Z2 · 114–132 bpm · 95 rpm',
    'Z2 · 114–132 bpm · 95 rpm',
    '105% · 210 W',
    '50% · 100 W',
  ]);
  await app.press('Back');
  await expect(app.getText('Tuesday')).toHaveCount(1);
});
