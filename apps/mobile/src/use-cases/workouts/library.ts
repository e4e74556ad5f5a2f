import { UserFacingError } from '@cycling/core/errors';
import { findBuiltInWorkout } from '@cycling/core/workouts/builtInWorkouts';
import { assertValidBlocks, type Workout, type WorkoutPlan } from '@cycling/core/workouts/workout';
import type { InputFile } from '@cycling/formats/inputFile';
import {
  deleteWorkout,
  findWorkout,
  hasIdenticalWorkout,
  listWorkouts,
  upsertWorkout,
} from '../../storage/workouts/workoutRepository';
import type { RiderContext } from '../riderContext';

export interface WorkoutImportReport {
  readonly fileCount: number;
  readonly importedCount: number;
  readonly skippedFiles: readonly { readonly name: string; readonly cause: string }[];
}

export async function loadWorkout(
  { store }: RiderContext,
  id: string | null,
): Promise<Workout | null> {
  return id === null ? null : (findBuiltInWorkout(id) ?? findWorkout(store, id));
}

export function loadSavedWorkouts(
  { store }: RiderContext,
  searchText: string,
  maxCount: number,
): Promise<Workout[]> {
  return listWorkouts(store, searchText.trim(), maxCount);
}

/** Replaces the workout `id`, or adds one. Returns its id. */
export async function saveWorkout(
  { store, services }: RiderContext,
  plan: WorkoutPlan,
  id = services.generateId(),
): Promise<string> {
  assertValidBlocks(plan.blocks);
  await upsertWorkout(store, { ...plan, id });
  return id;
}

export function removeWorkout({ store }: RiderContext, id: string): Promise<void> {
  return deleteWorkout(store, id);
}

export async function importWorkouts(
  context: RiderContext,
  files: readonly InputFile[],
  options: {
    readonly signal?: AbortSignal;
    readonly onProgress?: (report: WorkoutImportReport) => void;
  } = {},
): Promise<WorkoutImportReport> {
  const { decodeWorkoutFile } = await import('@cycling/formats/fileCodecs');
  let report: WorkoutImportReport = { fileCount: files.length, importedCount: 0, skippedFiles: [] };
  const skipFile = ({ name }: InputFile, cause: string): void => {
    report = { ...report, skippedFiles: [...report.skippedFiles, { name, cause }] };
  };
  for (const file of files) {
    if (options.signal?.aborted) break;
    options.onProgress?.(report);
    try {
      const plan = await decodeWorkoutFile(file);
      if (await hasIdenticalWorkout(context.store, plan)) {
        skipFile(file, 'It is already in your library.');
      } else {
        await saveWorkout(context, plan);
        report = { ...report, importedCount: report.importedCount + 1 };
      }
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      skipFile(file, error.userMessage);
    }
  }
  return report;
}
