import type { Workout, WorkoutStep } from '@cycling/core/workouts/workout';

export const FLAT_ROAD_HEX = '11000000002833';

export function createTestWorkout(repeatCount: number, ...steps: WorkoutStep[]): Workout {
  return { id: 'test', name: 'Test workout', description: '', blocks: [{ repeatCount, steps }] };
}
