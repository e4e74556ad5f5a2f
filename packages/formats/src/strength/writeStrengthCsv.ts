import type { StrengthWorkout } from '@cycling/core/strength/workout';

import { formatIsoTime } from '../csv/isoTime';
import { writeCsv } from '../csv/writeCsv';

const HEADERS = [
  'title',
  'start_time',
  'end_time',
  'description',
  'exercise_title',
  'exercise_notes',
  'set_index',
  'set_type',
  'weight_kg',
  'reps',
  'duration_seconds',
  'rpe',
  'exercise_type',
  'muscle_group',
  'equipment',
];

/** One row per set, under Hevy's column names where it has them. */
export function writeStrengthCsv(workouts: readonly StrengthWorkout[]): string {
  const rows = workouts.flatMap(({ title, atMs, utcOffsetMin, durationSec, note, entries }) => {
    const times = [atMs, atMs + durationSec * 1000].map((timeMs) =>
      formatIsoTime({ atMs: timeMs, utcOffsetMin }),
    );
    return entries.flatMap(({ exercise, note: exerciseNote, sets }) =>
      sets.map((set, setIndex) => [
        title,
        ...times,
        note,
        exercise.name,
        exerciseNote,
        setIndex,
        set.isWarmUp ? 'warmup' : 'normal',
        set.weightKg,
        set.repCount || null,
        set.durationSec || null,
        set.rpe,
        exercise.kind,
        exercise.muscleGroup,
        exercise.equipment,
      ]),
    );
  });
  return writeCsv(HEADERS, rows);
}
