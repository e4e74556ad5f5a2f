import { HOSTILE_TEXT } from '../support/hostileText';
import { expect, test } from './fixtures';

/** Runs in the page. Sets every title, name, note and description to `text`, and returns ids for routes. */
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
  const strengthWorkoutQuery = `workoutId=${rows.strengthWorkout.id}`;

  for (const path of [
    '/history',
    `/rides/${rows.ride.id}`,
    '/workouts',
    `/workout-detail?workoutId=${rows.workout.id}`,
    `/strength-workout?${strengthWorkoutQuery}`,
    `/edit-strength-workout?${strengthWorkoutQuery}`,
    '/exercise?exerciseKey=custom',
    '/body',
    `/medication?medicationId=${rows.medication.id}`,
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
});
