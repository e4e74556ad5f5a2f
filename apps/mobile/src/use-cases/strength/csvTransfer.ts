import { UserFacingError } from '@cycling/core/errors';
import { normalizeName } from '@cycling/core/strength/exercise';
import { getWallClockTime, type Instant } from '@cycling/core/time/instant';
import { readWholeFile } from '@cycling/formats/inputFile';
import type {
  ImportedWorkout,
  SkippedRow,
  StrengthCsvOptions,
  StrengthCsvQuestion,
} from '@cycling/formats/strength/readStrengthCsv';
import { decodeText, encodeText } from '@cycling/formats/text';
import { runTransaction, type Store } from '../../storage/store';
import { listExercises } from '../../storage/strength/exerciseRepository';
import {
  listStrengthWorkouts,
  listWorkoutRows,
  saveStrengthWorkouts,
} from '../../storage/strength/workoutRepository';
import { getToday, type RiderContext } from '../riderContext';
import { assertNotAborted, type TransferOptions } from '../transferOptions';

const IMPORT_BATCH_SIZE = 50;

export interface StrengthFile {
  readonly name: string;
  readonly csvText: string;
}

export interface StrengthImportPreview {
  readonly status: 'parsed';
  /** Newest first. */
  readonly newWorkouts: readonly ImportedWorkout[];
  readonly duplicateCount: number;
  readonly skippedRows: readonly SkippedRow[];
}

/** By the wall clock and to the minute, because files state no time zone and spreadsheets drop seconds. */
function createImportKey(workout: Instant & { title: string }, hasStartTime: boolean): string {
  const minuteText = hasStartTime ? getWallClockTime(workout).minuteOfDay : '';
  return `${workout.localDate} ${normalizeName(workout.title)} ${minuteText}`;
}

/** Where either side has no start time, date and title alone identify a workout. */
async function selectNewWorkouts(
  store: Store,
  workouts: readonly ImportedWorkout[],
): Promise<ImportedWorkout[]> {
  const rows = await listWorkoutRows(store);
  const storedTimes = new Set(rows.map(({ atMs }) => Math.floor(atMs / 1000) * 1000));
  const storedKeys = new Set(
    rows.flatMap((row) => [createImportKey(row, true), row.importKey ?? '']),
  );
  const storedDateKeys = new Set(
    [...storedKeys].map((key) => key.slice(0, key.lastIndexOf(' ') + 1)),
  );
  return workouts.filter((workout) => {
    const dateKey = createImportKey(workout, false);
    return workout.hasStartTime
      ? !storedTimes.has(workout.atMs) &&
          !storedKeys.has(createImportKey(workout, true)) &&
          !storedKeys.has(dateKey)
      : !storedDateKeys.has(dateKey);
  });
}

/** Null when the rider cancels. */
export async function pickStrengthFile({ services }: RiderContext): Promise<StrengthFile | null> {
  const [file] = await services.filePicker.pickFiles({ multiple: false });
  return file ? { name: file.name, csvText: decodeText(await readWholeFile(file)) } : null;
}

export async function previewStrengthImport(
  { store, services }: RiderContext,
  csvText: string,
  options: StrengthCsvOptions,
): Promise<StrengthImportPreview | StrengthCsvQuestion> {
  const { readStrengthCsv } = await import('@cycling/formats/fileCodecs');
  const result = readStrengthCsv(csvText, services.clock, options);
  if (!result) {
    throw new UserFacingError(
      'csvText has no header with an exercise column',
      'This is not a CSV export of Strong or Hevy: it has no “Exercise Name” or “exercise_title” column.',
    );
  }
  if (result.status !== 'parsed') return result;
  const newWorkouts = await selectNewWorkouts(store, result.workouts);
  return {
    status: 'parsed',
    newWorkouts: newWorkouts.sort((first, second) => second.atMs - first.atMs),
    duplicateCount: result.workouts.length - newWorkouts.length,
    skippedRows: result.skippedRows,
  };
}

/** Stores all new `workouts` or, after a failure or an abort, none. Returns their count. */
export function importStrengthWorkouts(
  { store, services }: RiderContext,
  workouts: readonly ImportedWorkout[],
  { signal, onProgress }: TransferOptions = {},
): Promise<number> {
  return runTransaction(store, async (transaction) => {
    const exercises = await listExercises(transaction);
    const newWorkouts = (await selectNewWorkouts(transaction, workouts)).map((workout) => ({
      ...workout,
      id: services.generateId(),
      importKey: createImportKey(workout, workout.hasStartTime),
      entries: workout.entries.map((entry) => ({
        ...entry,
        exercise: exercises.get(entry.exercise.key) ?? entry.exercise,
      })),
    }));
    for (let index = 0; index < newWorkouts.length; index += IMPORT_BATCH_SIZE) {
      onProgress?.(index / newWorkouts.length);
      await saveStrengthWorkouts(transaction, newWorkouts.slice(index, index + IMPORT_BATCH_SIZE));
      assertNotAborted(signal);
    }
    return newWorkouts.length;
  });
}

export async function exportStrengthWorkouts(context: RiderContext): Promise<void> {
  const { store, services } = context;
  const workouts = await listStrengthWorkouts(
    store,
    (await listWorkoutRows(store)).map(({ id }) => id),
  );
  if (workouts.length === 0)
    throw new UserFacingError('workouts is empty', 'You have no gym workouts to export yet.');
  const { writeStrengthCsv } = await import('@cycling/formats/fileCodecs');
  await services.fileSharer.shareFile({
    name: `strength-${getToday(context)}.csv`,
    mimeType: 'text/csv',
    content: encodeText(writeStrengthCsv(workouts)),
  });
}
