import { UserFacingError } from '@cycling/core/errors';
import {
  assertValidBlocks,
  MAX_WORKOUT_DESCRIPTION_LENGTH,
  MAX_WORKOUT_NAME_LENGTH,
  type WorkoutPlan,
} from '@cycling/core/workouts/workout';

import { type InputFile, readWholeFile } from '../inputFile';
import { decodeText, normalizeText } from '../text';
import { readCourse } from './readCourse';
import { readZwo } from './readZwo';

const MAX_WORKOUT_FILE_BYTES = 2_000_000;
const SIGNATURE_SEARCH_BYTES = 10_000;

function findWorkoutReader(bytes: Uint8Array): typeof readCourse | null {
  const leadingText = decodeText(bytes.subarray(0, SIGNATURE_SEARCH_BYTES));
  if (/<(\w+:)?workout_file\b/i.test(leadingText)) return readZwo;
  return /\[\s*course\s+(header|data)/i.test(leadingText) ? readCourse : null;
}

export function isWorkoutFile(bytes: Uint8Array): boolean {
  return findWorkoutReader(bytes) !== null;
}

function normalizeWorkoutName(name: string): string {
  return normalizeText(name.replace(/\.(zwo|erg|mrc)$/i, ''), MAX_WORKOUT_NAME_LENGTH);
}

export async function decodeWorkoutFile(file: InputFile): Promise<WorkoutPlan> {
  if (file.sizeBytes > MAX_WORKOUT_FILE_BYTES) {
    throw new UserFacingError(
      `sizeBytes must be at most ${MAX_WORKOUT_FILE_BYTES}, received ${file.sizeBytes}`,
      `The file is larger than the limit of ${MAX_WORKOUT_FILE_BYTES / 1e6} MB for a workout.`,
    );
  }
  const bytes = await readWholeFile(file);
  const readWorkout = findWorkoutReader(bytes);
  if (!readWorkout) {
    throw new UserFacingError(
      'file has no workout signature',
      'The file is not a ZWO, ERG or MRC workout.',
    );
  }
  const { name, description, blocks } = readWorkout(decodeText(bytes), file.name);
  assertValidBlocks(blocks);
  return {
    name: normalizeWorkoutName(name) || normalizeWorkoutName(file.name) || 'Imported workout',
    description: normalizeText(description, MAX_WORKOUT_DESCRIPTION_LENGTH),
    blocks,
  };
}
