import { calculateDurationSec } from '@cycling/core/workouts/workout';
import { createMemoryFile } from '@cycling/formats/inputFile';
import { decodeWorkoutFile, isWorkoutFile } from '@cycling/formats/workouts/decodeWorkoutFile';

import type { Inspector } from './inspector';

export const inspectWorkout: Inspector = async (file) => {
  if (!isWorkoutFile(file.bytes)) return null;
  const { name, blocks } = await decodeWorkoutFile(createMemoryFile(file.name, file.bytes));
  return { recordType: 'workout', name, durationSec: calculateDurationSec(blocks) };
};
