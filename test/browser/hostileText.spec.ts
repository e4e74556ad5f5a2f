import { HOSTILE_TEXT } from '../support/hostileText';
import { expect, test } from './fixtures';
import { holdFinishButton } from './liveRide';

/** Runs in the page. Sets every title, name, note, description and cue to `text`, and returns ids for routes. */
async function replaceStoredTexts(text) {
  const { db, userId } = (await simulator.runtime.getSession()).store;
  await db
    .insertInto('strengthExercise')
    .values({
      userId,
      key: 'custom',
      name: '',
      kind: 'weighted',
      muscleGroup: 'core',
      equipment: 'barbell',
    })
    .execute();
  const step = {
    durationSec: 600,
    target: { type: 'free' },
    messages: [{ offsetSec: 2, text: `Cue ${text}` }],
  };
  await db
    .updateTable('workout')
    .set('blocksJson', JSON.stringify([{ repeatCount: 1, steps: [step] }]))
    .execute();
  const tables = await db
    .selectFrom('sqlite_master')
    .selectAll()
    .where('type', '=', 'table')
    .execute();
  const rows = {};
  for (const { name, sql } of tables) {
    for (const [column] of sql.matchAll(/\b(title|name|note|description)(?= text)/g)) {
      await db.updateTable(name).set(column, text).execute();
      rows[name] = await db.selectFrom(name).selectAll().executeTakeFirst();
    }
  }
  return rows;
}

function openPath(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

test('every screen shows a hostile title, name or note as text', async ({ app, page }) => {
  await app.start({ isPaid: true });
  await app.runUseCase('loadDemoRider', { dayCount: 8, rideCount: 2 });
  await app.runUseCase('pairSimulatedSensors', ['strap']);
  const rows = await page.evaluate(replaceStoredTexts, HOSTILE_TEXT);
  await expect(app.getText(HOSTILE_TEXT).first(), 'Today').toBeVisible();
  const strengthWorkoutPath = `/gym-workouts/${rows.strengthWorkout.id}`;

  for (const path of [
    '/history',
    `/rides/${rows.ride.id}`,
    '/workouts',
    `/workouts/${rows.workout.id}`,
    strengthWorkoutPath,
    `${strengthWorkoutPath}/edit`,
    '/exercise?exerciseKey=custom',
    '/body',
    `/medications/${rows.medication.id}`,
    '/report',
    '/sensors',
    `/ride-setup?type=indoor&workoutId=${rows.workout.id}`,
  ]) {
    await page.evaluate(openPath, '/zones');
    await expect(app.getText(HOSTILE_TEXT)).toHaveCount(0);
    await page.evaluate(openPath, path);
    await expect.soft(app.getText(HOSTILE_TEXT).first(), path).toBeVisible();
    await expect(page.locator('q')).toHaveCount(0);
  }

  await app.press('Start');
  await expect(page.getByRole('timer', { name: 'Time left in step' })).toBeVisible();
  await app.advanceClock(3);
  await expect(app.getText(`Cue ${HOSTILE_TEXT}`), 'Live Ride').toBeVisible();
  await expect(page.locator('q')).toHaveCount(0);
  await app.advanceClock(70);
  await holdFinishButton(page);
  await expect(page.getByRole('region', { name: 'Planned and actual' })).toContainText(
    HOSTILE_TEXT,
  );

  await page.evaluate(openPath, strengthWorkoutPath);
  await app.press('Repeat workout');
  await expect(page.getByRole('checkbox', { name: 'Set 1 done' }).first()).toBeVisible();
  for (const level of [1, 2])
    await expect(page.getByRole('heading', { level }).first(), 'gym log').toHaveText(HOSTILE_TEXT);
  await expect(page.locator('q')).toHaveCount(0);
});
