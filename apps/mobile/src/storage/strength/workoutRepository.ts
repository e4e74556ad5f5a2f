import { summarizeEntry, usesBodyWeight } from '@cycling/core/strength/metrics';
import type { StrengthWorkout, WorkoutEntry } from '@cycling/core/strength/workout';
import { runTransaction, splitIntoBatches, type Store } from '../store';
import { findWeightKg } from '../weight/weightRepository';
import { parseEntryRow } from './entryRepository';
import { EXERCISE_COLUMNS, insertExercises } from './exerciseRepository';
import type { StrengthTables } from './schema';

type WorkoutInput = StrengthWorkout & { readonly importKey?: string | null };
export type StoredWorkout = StrengthWorkout & StrengthTables['strengthWorkout'];

/** Ascending by start. */
export async function listStrengthWorkouts(
  { db, userId }: Store,
  ids: readonly string[],
): Promise<StoredWorkout[]> {
  const workouts = new Map<string, StoredWorkout & { entries: WorkoutEntry[] }>();
  for (const batch of splitIntoBatches(ids)) {
    const workoutRows = await db
      .selectFrom('strengthWorkout')
      .selectAll()
      .where('userId', '=', userId)
      .where('id', 'in', batch)
      .execute();
    for (const row of workoutRows) workouts.set(row.id, { ...row, entries: [] });
    const entryRows = await db
      .selectFrom('strengthEntry')
      .crossJoin('strengthExercise')
      .select(['workoutId', 'note', 'targetJson', 'setsJson', ...EXERCISE_COLUMNS])
      .where('strengthEntry.userId', '=', userId)
      .where('workoutId', 'in', batch)
      .where('strengthExercise.userId', '=', userId)
      .whereRef('key', '=', 'exerciseKey')
      .orderBy('entryIndex')
      .execute();
    for (const { workoutId, note, targetJson, setsJson, ...exercise } of entryRows) {
      workouts
        .get(workoutId)
        ?.entries.push({ exercise, note, ...parseEntryRow({ targetJson, setsJson }) });
    }
  }
  return [...workouts.values()].sort((first, second) => first.atMs - second.atMs);
}

export async function findStrengthWorkout(store: Store, id: string): Promise<StoredWorkout | null> {
  return (await listStrengthWorkouts(store, [id]))[0] ?? null;
}

/** Every workout, without its entries. */
export function listWorkoutRows({
  db,
  userId,
}: Store): Promise<StrengthTables['strengthWorkout'][]> {
  return db.selectFrom('strengthWorkout').selectAll().where('userId', '=', userId).execute();
}

export async function deleteStrengthWorkouts(
  { db, userId }: Store,
  ids: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    await db
      .deleteFrom('strengthWorkout')
      .where('userId', '=', userId)
      .where('id', 'in', batch)
      .execute();
  }
}

/** Inserts or replaces `workouts`, with summaries from the rider's weight on each date. */
export function saveStrengthWorkouts(
  store: Store,
  workouts: readonly WorkoutInput[],
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const { db, userId } = transaction;
    const workoutRows: StrengthTables['strengthWorkout'][] = [];
    const entryRows: StrengthTables['strengthEntry'][] = [];
    for (const workout of workouts) {
      const { id, atMs, utcOffsetMin, localDate, title, note, durationSec, entries } = workout;
      const bodyWeightKg = entries.some(({ exercise }) => usesBodyWeight(exercise.kind))
        ? ((await findWeightKg(transaction, localDate)) ?? 0)
        : null;
      workoutRows.push({
        userId,
        id,
        atMs,
        utcOffsetMin,
        localDate,
        title,
        note,
        durationSec,
        bodyWeightKg,
        importKey: workout.importKey ?? null,
      });
      entryRows.push(
        ...entries.map((entry, entryIndex) => ({
          userId,
          workoutId: id,
          exerciseKey: entry.exercise.key,
          entryIndex,
          atMs,
          note: entry.note,
          targetJson: JSON.stringify(entry.target),
          setsJson: JSON.stringify(entry.sets),
          ...summarizeEntry(entry, bodyWeightKg ?? 0),
        })),
      );
    }
    await deleteStrengthWorkouts(
      transaction,
      workouts.map(({ id }) => id),
    );
    await insertExercises(
      transaction,
      workouts.flatMap(({ entries }) => entries.map(({ exercise }) => exercise)),
    );
    for (const batch of splitIntoBatches(workoutRows))
      await db.insertInto('strengthWorkout').values(batch).execute();
    for (const batch of splitIntoBatches(entryRows))
      await db.insertInto('strengthEntry').values(batch).execute();
  });
}

/** The workouts whose `bodyWeightKg` is no longer what `findWeightKg` returns for their date. */
export async function listOutdatedWorkoutIds({ db, userId }: Store): Promise<string[]> {
  const rows = await db
    .selectFrom('strengthWorkout')
    .select('id')
    .where('userId', '=', userId)
    .where('bodyWeightKg', 'is not', null)
    .where('bodyWeightKg', '!=', ({ fn, lit, selectFrom }) => {
      const weights = selectFrom('weightEntry')
        .select('weightKg')
        .where('weightEntry.userId', '=', userId)
        .limit(1);
      return fn.coalesce(
        weights
          .whereRef('weightEntry.localDate', '<=', 'strengthWorkout.localDate')
          .orderBy('weightEntry.localDate', 'desc')
          .orderBy('weightEntry.atMs', 'desc'),
        weights.orderBy('weightEntry.localDate').orderBy('weightEntry.atMs'),
        lit(0),
      );
    })
    .execute();
  return rows.map(({ id }) => id);
}
