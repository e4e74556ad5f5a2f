import { type DraftEntry, finalizeEntries, isSetBlank } from '@cycling/core/strength/draft';
import { findPersonalRecord, type PersonalRecord } from '@cycling/core/strength/metrics';
import { DEFAULT_WORKOUT_TITLE, type StrengthWorkout } from '@cycling/core/strength/workout';
import { createInstantInZone, type WallClockTime } from '@cycling/core/time/instant';
import { SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import { findExerciseBaseline } from '../../storage/strength/entryRepository';
import {
  deleteStrengthWorkouts,
  findStrengthWorkout,
  saveStrengthWorkouts,
  type StoredWorkout,
} from '../../storage/strength/workoutRepository';
import { resolveEntryTime } from '../entryTime';
import type { RiderContext } from '../riderContext';

export interface WorkoutDetail extends StoredWorkout {
  /** By entry index. */
  readonly records: readonly (PersonalRecord | null)[];
}

interface WorkoutEdit
  extends WallClockTime, Pick<StrengthWorkout, 'id' | 'title' | 'note' | 'durationSec'> {
  /** Every set counts as completed, except a new one that is blank. */
  readonly entries: readonly DraftEntry[];
}

export async function loadStrengthWorkout(
  { store }: RiderContext,
  id: string,
): Promise<WorkoutDetail | null> {
  const workout = await findStrengthWorkout(store, id);
  if (!workout) return null;
  const records = await Promise.all(
    workout.entries.map(async (entry) => {
      const { bestScore } = await findExerciseBaseline(store, entry.exercise.key, workout);
      return findPersonalRecord(entry, bestScore, workout.bodyWeightKg ?? 0);
    }),
  );
  return { ...workout, records };
}

/** The initial values of a workout that was not logged live: an hour that has just ended. */
export function createBlankWorkout({
  services: { clock, generateId },
}: RiderContext): StrengthWorkout {
  const durationSec = SECONDS_PER_HOUR;
  const start = createInstantInZone(clock.getNowMs() - durationSec * 1000, clock);
  return {
    ...start,
    id: generateId(),
    title: DEFAULT_WORKOUT_TITLE,
    note: '',
    durationSec,
    entries: [],
  };
}

/** Changes a finished workout, or adds one that was not logged live. */
export async function saveStrengthWorkout(context: RiderContext, edit: WorkoutEdit): Promise<void> {
  const { store } = context;
  const originalWorkout = await findStrengthWorkout(store, edit.id);
  const start = resolveEntryTime(context, edit, originalWorkout ?? undefined);
  const entries = finalizeEntries(
    edit.entries.map((entry) => ({
      ...entry,
      sets: entry.sets
        .filter((set) => set.isCompleted || !isSetBlank(set))
        .map((set) => ({ ...set, isCompleted: true })),
    })),
  );
  await saveStrengthWorkouts(store, [
    { ...edit, ...start, entries, importKey: originalWorkout?.importKey },
  ]);
}

export function removeStrengthWorkout({ store }: RiderContext, id: string): Promise<void> {
  return deleteStrengthWorkouts(store, [id]);
}
