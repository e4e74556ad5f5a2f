import type { RideType } from '@cycling/core/rides/streams';
import type { Workout, WorkoutStep } from '@cycling/core/workouts/workout';
import type { TestSession } from './testSession';

export const FLAT_ROAD_HEX = '11000000002833';

export function createTestWorkout(repeatCount: number, ...steps: WorkoutStep[]): Workout {
  return { id: 'test', name: 'Test workout', description: '', blocks: [{ repeatCount, steps }] };
}

/** Resolves once the sensors are connected and the trainer has its first target. */
export async function startTestWorkout(
  session: TestSession,
  workout: Workout,
  type: RideType = 'indoor',
): Promise<void> {
  await session.workoutRunner.startWorkout(workout, type);
  await new Promise((resolve) => setTimeout(resolve));
}
