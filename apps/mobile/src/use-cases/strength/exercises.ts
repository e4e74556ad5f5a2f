import { UserFacingError } from '@cycling/core/errors';
import {
  createExercise,
  type Exercise,
  type ExerciseDefinition,
} from '@cycling/core/strength/exercise';
import type { TemplateItem } from '@cycling/core/strength/workout';
import { runTransaction, type Store } from '../../storage/store';
import { listExerciseEntries } from '../../storage/strength/entryRepository';
import {
  deleteExercise,
  insertExercises,
  type ListedExercise,
  listExercises,
} from '../../storage/strength/exerciseRepository';
import { listTemplates, upsertTemplate } from '../../storage/strength/templateRepository';
import {
  listStrengthWorkouts,
  saveStrengthWorkouts,
} from '../../storage/strength/workoutRepository';
import type { RiderContext } from '../riderContext';
import type { RiderSession } from '../riderSession';

/** The most recently logged first, then the others by name. */
export async function loadExercises({ store }: RiderContext): Promise<ListedExercise[]> {
  return [...(await listExercises(store)).values()].sort(
    (first, second) =>
      (second.lastLoggedAtMs ?? 0) - (first.lastLoggedAtMs ?? 0) ||
      (first.key < second.key ? -1 : 1),
  );
}

function containsExercise(items: readonly TemplateItem[], key: string): boolean {
  return items.some(({ exercise }) => exercise.key === key);
}

function assertNotInDraft({ strengthLog }: RiderSession, key: string): void {
  if (!containsExercise(strengthLog.getSnapshot().draft?.entries ?? [], key)) return;
  throw new UserFacingError(
    `key ${key} is in the draft`,
    'This exercise is in your current workout. Finish that first.',
  );
}

async function replaceExercise(
  store: Store,
  replacedKey: string,
  exercise: Exercise,
): Promise<void> {
  const replaceInItem = <T extends TemplateItem>(item: T): T =>
    item.exercise.key === replacedKey ? { ...item, exercise } : item;
  const entries = await listExerciseEntries(store, replacedKey);
  const workouts = await listStrengthWorkouts(
    store,
    entries.map(({ workoutId }) => workoutId),
  );
  await deleteExercise(store, replacedKey);
  await saveStrengthWorkouts(
    store,
    workouts.map((workout) => ({ ...workout, entries: workout.entries.map(replaceInItem) })),
  );
  for (const template of await listTemplates(store)) {
    if (containsExercise(template.items, replacedKey))
      await upsertTemplate(store, { ...template, items: template.items.map(replaceInItem) });
  }
}

/** Adds an exercise of the rider's own, or changes that of `replacedKey` in every workout and template. */
export async function saveExercise(
  session: RiderSession,
  definition: ExerciseDefinition,
  replacedKey?: string,
): Promise<Exercise> {
  const exercise = createExercise(definition);
  if (replacedKey !== undefined) assertNotInDraft(session, replacedKey);
  await runTransaction(session.store, async (store) => {
    const duplicate = (await listExercises(store)).get(exercise.key);
    if (duplicate && duplicate.key !== replacedKey) {
      throw new UserFacingError(
        `key ${exercise.key} already exists`,
        `“${duplicate.name}” is already in your exercises.`,
      );
    }
    if (replacedKey !== undefined) await replaceExercise(store, replacedKey, exercise);
    await insertExercises(store, [exercise]);
  });
  return exercise;
}

export async function removeExercise(session: RiderSession, key: string): Promise<void> {
  assertNotInDraft(session, key);
  await runTransaction(session.store, async (store) => {
    const isReferenced =
      (await listExerciseEntries(store, key)).length > 0 ||
      (await listTemplates(store)).some(({ items }) => containsExercise(items, key));
    if (isReferenced)
      throw new UserFacingError(
        `key ${key} is referenced`,
        'Remove this exercise from your workouts and templates first.',
      );
    await deleteExercise(store, key);
  });
}
