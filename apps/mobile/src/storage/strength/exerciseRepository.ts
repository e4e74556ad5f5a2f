import { EXERCISE_CATALOGUE } from '@cycling/core/strength/catalogue';
import type { Exercise } from '@cycling/core/strength/exercise';
import { splitIntoBatches, type Store } from '../store';

export const EXERCISE_COLUMNS = ['key', 'name', 'kind', 'muscleGroup', 'equipment'] as const;

export interface ListedExercise extends Exercise {
  /** Null if it was never logged. */
  readonly lastLoggedAtMs: number | null;
}

/** The catalogue and the rider's own exercises, by key. */
export async function listExercises({ db, userId }: Store): Promise<Map<string, ListedExercise>> {
  const storedExercises = await db
    .selectFrom('strengthExercise')
    .select(EXERCISE_COLUMNS)
    .select(({ selectFrom }) =>
      selectFrom('strengthEntry')
        .select(({ fn }) => fn.max('atMs').as('atMs'))
        .where('strengthEntry.userId', '=', userId)
        .whereRef('exerciseKey', '=', 'key')
        .as('lastLoggedAtMs'),
    )
    .where('userId', '=', userId)
    .execute();
  const builtInExercises = [...EXERCISE_CATALOGUE.values()].map((exercise) => ({
    ...exercise,
    lastLoggedAtMs: null,
  }));
  return new Map(
    [...builtInExercises, ...storedExercises].map((exercise) => [exercise.key, exercise]),
  );
}

/** Keeps a stored exercise of the same key. */
export async function insertExercises(
  { db, userId }: Store,
  exercises: readonly Exercise[],
): Promise<void> {
  const rows = new Map(
    exercises.map(({ key, name, kind, muscleGroup, equipment }) => [
      key,
      { userId, key, name, kind, muscleGroup, equipment },
    ]),
  );
  for (const batch of splitIntoBatches([...rows.values()])) {
    await db
      .insertInto('strengthExercise')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function deleteExercise({ db, userId }: Store, key: string): Promise<void> {
  await db
    .deleteFrom('strengthExercise')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();
}
