import { EXERCISE_CATALOGUE } from '@cycling/core/strength/catalogue';
import { createDraftEntry, reopenEntry, updateSet } from '@cycling/core/strength/draft';
import { DEFAULT_TARGET } from '@cycling/core/strength/workout';
import { getWallClockTime } from '@cycling/core/time/instant';
import { convertFromKg, convertToKg } from '@cycling/core/units';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import {
  listDailyOneRepMaxes,
  listDailyWorkingSetCounts,
  listStrengthPage,
} from '../../storage/strength/summaryRepository';
import { saveWeightEntry } from '../../storage/weight/weightRepository';
import { loadRecoveryDays } from '../recovery/recoveryDays';
import { getCurrentInstant } from '../riderContext';
import { loadExercises, removeExercise, saveExercise } from './exercises';
import {
  changeDraftEntries,
  endRest,
  extendRest,
  finishStrengthWorkout,
  logSet,
  startStrengthWorkout,
} from './liveWorkout';
import { loadExerciseProgress, loadWeeklyVolume } from './progress';
import { loadTemplates, saveTemplate } from './templates';
import { loadStrengthWorkout, removeStrengthWorkout, saveStrengthWorkout } from './workouts';

const BENCH_PRESS = EXERCISE_CATALOGUE.get('benchpress(barbell)');
const PULL_UP = EXERCISE_CATALOGUE.get('pullup');
const JUNE = { fromDate: '2026-06-01', toDate: '2026-06-30' };
const getDraft = (session) => session.strengthLog.getSnapshot().draft;
const getRestTimes = ({ services }) =>
  services.reminderScheduler.getPendingReminders('rest').map(({ atMs }) => atMs);

async function startWithSet(session, weightKg, repCount, exercise = BENCH_PRESS) {
  await startStrengthWorkout(session, {
    name: 'Push',
    items: [{ exercise, target: DEFAULT_TARGET }],
  });
  await changeDraftEntries(session, ([entry]) => [updateSet(entry, 0, { weightKg, repCount })]);
  await logSet(session, getDraft(session).entries[0], 0);
}

async function finishWorkout(session) {
  session.services.clock.jump(600_000);
  return loadStrengthWorkout(
    session,
    await finishStrengthWorkout(session, { title: 'Push', note: '' }),
  );
}

async function logWorkout(session, ...setValues) {
  await startWithSet(session, ...setValues);
  return finishWorkout(session);
}

function editWorkout(session, workout, changes, setChanges = {}) {
  const entries = [updateSet(reopenEntry(workout.entries[0]), 0, setChanges)];
  return saveStrengthWorkout(session, {
    ...workout,
    ...getWallClockTime(workout),
    entries,
    ...changes,
  });
}

test('8 pull-ups with 22 lb by a 180 lb rider give a 1RM of 256 lb', async () => {
  const session = await createTestSession({ rider: { weightKg: convertToKg(180, 'lb') } });
  await logWorkout(session, convertToKg(22, 'lb'), 8, PULL_UP);
  const { entries } = await loadExerciseProgress(session, PULL_UP.key);
  expect(convertFromKg(entries[0].bestScore, 'lb')).toBeCloseTo(256, 0);
});

test('225 lb stays exact, and is no record when retyped as 102.06 kg', async () => {
  const session = await createTestSession();
  const { entries } = await logWorkout(session, convertToKg(225, 'lb'), 5);
  expect(convertFromKg(entries[0].sets[0].weightKg, 'lb')).toBeCloseTo(225, 10);
  expect((await logWorkout(session, 102.06, 5)).records).toEqual([null]);
});

test('correcting 1,000 kg to 100 removes the false record and reveals the true one', async () => {
  const session = await createTestSession();
  await logWorkout(session, 100, 5);
  const mistypedWorkout = await logWorkout(session, 1000, 5);
  const laterWorkout = await logWorkout(session, 105, 5);
  expect([mistypedWorkout, laterWorkout].map(({ records }) => records[0]?.set.weightKg)).toEqual([
    1000,
    undefined,
  ]);
  await editWorkout(session, mistypedWorkout, {}, { weightKg: 100 });
  expect((await loadStrengthWorkout(session, mistypedWorkout.id)).records).toEqual([null]);
  expect((await loadStrengthWorkout(session, laterWorkout.id)).records[0].score).toBeCloseTo(122.5);
  expect((await loadExerciseProgress(session, BENCH_PRESS.key)).repRecords).toMatchObject([
    { weightKg: 105 },
  ]);
});

test('backdating and deleting a workout update every summary', async () => {
  const session = await createTestSession();
  const workout = await logWorkout(session, 90, 10);
  await editWorkout(session, workout, { localDate: '2026-06-14' });
  expect(await listDailyWorkingSetCounts(session.store, JUNE)).toEqual([
    { localDate: '2026-06-14', workingSetCount: 1 },
  ]);
  expect(await listDailyOneRepMaxes(session.store, JUNE)).toMatchObject([{ oneRepMaxKg: 120 }]);
  expect(await listStrengthPage(session.store, null)).toMatchObject([
    { durationSec: 600, volumeKg: 900, workingSetCount: 1 },
  ]);
  expect(
    (await loadWeeklyVolume(session)).slice(-2).map(({ muscleGroups }) => muscleGroups),
  ).toEqual([[{ muscleGroup: 'chest', workingSetCount: 1, volumeKg: 900 }], []]);
  await removeStrengthWorkout(session, workout.id);
  expect(await listDailyWorkingSetCounts(session.store, JUNE)).toEqual([]);
});

test('saveStrengthWorkout drops blank new rows and rejects an incomplete one', async () => {
  const session = await createTestSession();
  const workout = await logWorkout(session, 90, 10);
  const entry = updateSet(createDraftEntry(BENCH_PRESS, null), 0, { weightKg: 60, repCount: 8 });
  await editWorkout(session, workout, { entries: [entry] });
  expect((await loadStrengthWorkout(session, workout.id)).entries[0].sets).toMatchObject([
    { weightKg: 60 },
  ]);
  await expect(
    editWorkout(session, workout, { entries: [updateSet(entry, 1, { weightKg: 60 })] }),
  ).rejects.toThrow('null value');
});

test('a working set adds a load of 2 to the strain of its day', async () => {
  const session = await createTestSession();
  await logWorkout(session, 90, 10);
  const days = await loadRecoveryDays(session, '2026-06-15', 1);
  expect(days.at(-1).strain).toBeCloseTo(100 * (1 - Math.exp(-0.02)), 1);
});

test('a changed body weight recalculates body-weight exercises', async () => {
  const session = await createTestSession();
  await logWorkout(session, 0, 10, PULL_UP);
  await saveWeightEntry(session.store, {
    ...getCurrentInstant(session),
    id: 'later',
    weightKg: 80,
    source: 'manual',
  });
  await expect.poll(() => listStrengthPage(session.store, null)).toMatchObject([{ volumeKg: 800 }]);
});

test('a relaunch resumes the draft and its rest for the same account only', async () => {
  const session = await createTestSession();
  await startWithSet(session, 100, 5);
  const { openDatabase } = session.services;
  const relaunchedSession = await createTestSession({ openDatabase });
  expect(getDraft(relaunchedSession)).toEqual(getDraft(session));
  expect(getRestTimes(relaunchedSession)).toEqual([getDraft(session).rest.endAtMs]);
  await expect(startStrengthWorkout(relaunchedSession)).rejects.toThrow('draft must be null');
  expect(
    getDraft(await createTestSession({ openDatabase, email: 'other@example.com' })),
  ).toBeNull();
});

test.each([
  ['endRest', endRest],
  [
    'reopening its set',
    (session) =>
      changeDraftEntries(session, ([entry]) => [updateSet(entry, 0, { isCompleted: false })]),
  ],
  ['finishing', finishWorkout],
  ['sign-out', (session) => session.runtime.signOut()],
])('the rest reminder follows extendRest and is cancelled by %s', async (_, cancelRest) => {
  const session = await createTestSession();
  await startWithSet(session, 100, 5);
  await extendRest(session, 900);
  await changeDraftEntries(session, ([entry]) => [updateSet(entry, 0, { rpe: 8 })]);
  expect(getRestTimes(session)).toEqual([session.services.clock.getNowMs() + 990_000]);
  await cancelRest(session);
  expect(getRestTimes(session)).toEqual([]);
});

test('a workout finished a day later ends with its last set', async () => {
  const session = await createTestSession();
  await startWithSet(session, 100, 5);
  session.services.clock.jump(180_000);
  await logSet(session, getDraft(session).entries[0], 1);
  session.services.clock.jump(86_400_000);
  expect(await finishWorkout(session)).toMatchObject({ durationSec: 180, localDate: '2026-06-15' });
});

test('a workout opened two days before its first set starts with that set', async () => {
  const session = await createTestSession();
  const { entries } = await logWorkout(session, 100, 5);
  await startStrengthWorkout(session, { name: 'Push', items: entries });
  session.services.clock.jump(2 * 86_400_000);
  await logSet(session, getDraft(session).entries[0], 0);
  expect(await finishWorkout(session)).toMatchObject({ durationSec: 600, localDate: '2026-06-17' });
});

test('a set completed a day late adds no idle time to durationSec', async () => {
  const session = await createTestSession();
  await startWithSet(session, 100, 5);
  session.services.clock.jump(86_400_000);
  await logSet(session, getDraft(session).entries[0], 1);
  expect(await finishWorkout(session)).toMatchObject({ durationSec: 600, localDate: '2026-06-15' });
});

test('a failed write is reported and loses no set', async () => {
  const warning = vi.spyOn(console, 'warn').mockImplementation(() => {});
  const session = await createTestSession();
  const connection = await session.services.openDatabase();
  const tables = ['strengthDraft', 'strengthEntry'];
  for (const table of tables)
    await connection.executeScript(
      `create trigger ${table}Fault before insert on ${table} begin select raise(abort, 'disk full'); end`,
    );
  await startWithSet(session, 100, 5);
  expect(session.strengthLog.getSnapshot().hasSaveFailed).toBe(true);
  await expect(finishWorkout(session)).rejects.toThrow('disk full');
  expect(await listStrengthPage(session.store, null)).toEqual([]);
  for (const table of tables) await connection.executeScript(`drop trigger ${table}Fault`);
  await logSet(session, getDraft(session).entries[0], 1);
  expect(session.strengthLog.getSnapshot().hasSaveFailed).toBe(false);
  expect((await finishWorkout(session)).entries[0].sets).toHaveLength(2);
  warning.mockRestore();
});

test('saveExercise rejects a duplicate name, and renames in workouts and templates', async () => {
  const session = await createTestSession();
  await expect(saveExercise(session, { ...PULL_UP, name: ' PULL UP' })).rejects.toThrow(
    'already exists',
  );
  const exercise = await saveExercise(session, { ...BENCH_PRESS, name: 'Ring dpi' });
  await logWorkout(session, 5, 10, exercise);
  await saveTemplate(session, { name: 'Rings', items: [{ exercise, target: DEFAULT_TARGET }] });
  const renamedExercise = await saveExercise(
    session,
    { ...PULL_UP, name: 'Ring dip' },
    exercise.key,
  );
  expect((await loadExerciseProgress(session, renamedExercise.key)).entries).toMatchObject([
    { volumeKg: 800 },
  ]);
  expect((await loadTemplates(session))[0].items[0].exercise).toEqual(renamedExercise);
  expect(
    (await loadExercises(session)).filter(({ name }) => name.startsWith('Ring')),
  ).toMatchObject([renamedExercise]);
  await expect(removeExercise(session, renamedExercise.key)).rejects.toThrow('is referenced');
});
