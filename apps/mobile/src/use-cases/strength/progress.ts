import { MUSCLE_GROUPS, type MuscleGroup } from '@cycling/core/strength/exercise';
import { findRepRecords, sumTotals, type WorkoutTotals } from '@cycling/core/strength/metrics';
import type { StrengthSet, StrengthWorkout } from '@cycling/core/strength/workout';
import { addDays, getWeekStart, type LocalDate } from '@cycling/core/time/localDate';
import {
  type DatedEntry,
  type ExerciseBaseline,
  findExerciseBaseline,
  listExerciseEntries,
} from '../../storage/strength/entryRepository';
import { type ListedExercise, listExercises } from '../../storage/strength/exerciseRepository';
import { listDailyMuscleGroupTotals } from '../../storage/strength/summaryRepository';
import { findWeightKg } from '../../storage/weight/weightRepository';
import { getToday, type RiderContext } from '../riderContext';

const VOLUME_WEEK_COUNT = 12;

export interface ExerciseProgress {
  readonly exercise: ListedExercise;
  /** Ascending by start. */
  readonly entries: readonly DatedEntry[];
  readonly repRecords: readonly (StrengthSet & { readonly localDate: LocalDate })[];
}

export interface VolumeWeek extends WorkoutTotals {
  readonly weekStart: LocalDate;
  /** Those with a working set, descending by their count. */
  readonly muscleGroups: readonly (WorkoutTotals & { readonly muscleGroup: MuscleGroup })[];
}

export function loadExerciseBaseline(
  { store }: RiderContext,
  exerciseKey: string,
  workout: Pick<StrengthWorkout, 'id' | 'atMs'>,
): Promise<ExerciseBaseline> {
  return findExerciseBaseline(store, exerciseKey, workout);
}

export function loadBodyWeightKg(
  { store }: RiderContext,
  localDate: LocalDate,
): Promise<number | null> {
  return findWeightKg(store, localDate);
}

export async function loadExerciseProgress(
  { store }: RiderContext,
  exerciseKey: string,
): Promise<ExerciseProgress | null> {
  const exercise = (await listExercises(store)).get(exerciseKey);
  if (!exercise) return null;
  const entries = await listExerciseEntries(store, exerciseKey);
  const datedSets = entries.flatMap(({ sets, localDate }) =>
    sets.map((set) => ({ ...set, localDate })),
  );
  return { exercise, entries, repRecords: findRepRecords(exercise.kind, datedSets) };
}

/** Ascending, ending with the current week. */
export async function loadWeeklyVolume(context: RiderContext): Promise<VolumeWeek[]> {
  const toDate = addDays(getWeekStart(getToday(context)), 6);
  const fromDate = addDays(toDate, 1 - 7 * VOLUME_WEEK_COUNT);
  const dailyTotals = await listDailyMuscleGroupTotals(context.store, { fromDate, toDate });
  return Array.from({ length: VOLUME_WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addDays(fromDate, 7 * weekIndex);
    const weekEnd = addDays(weekStart, 6);
    const rows = dailyTotals.filter(
      ({ localDate }) => localDate >= weekStart && localDate <= weekEnd,
    );
    const muscleGroups = MUSCLE_GROUPS.map((muscleGroup) => ({
      muscleGroup,
      ...sumTotals(rows.filter((row) => row.muscleGroup === muscleGroup)),
    }))
      .filter(({ workingSetCount }) => workingSetCount > 0)
      .sort((first, second) => second.workingSetCount - first.workingSetCount);
    return { weekStart, muscleGroups, ...sumTotals(rows) };
  });
}
