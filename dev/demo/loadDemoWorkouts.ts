import { createPowerStep } from '@cycling/core/workouts/builtInWorkouts';
import {
  createSingleBlock,
  type WorkoutPlan,
  type WorkoutStep,
} from '@cycling/core/workouts/workout';
import type { RiderContext } from '@cycling/mobile/src/use-cases/riderContext';
import { saveWorkout } from '@cycling/mobile/src/use-cases/workouts/library';

function createPlan(
  name: string,
  description: string,
  repeatCount: number,
  ...steps: WorkoutStep[]
): WorkoutPlan {
  const warmUp = createSingleBlock(createPowerStep(12, 45, 75));
  return {
    name,
    description,
    blocks: [warmUp, { repeatCount, steps }, createSingleBlock(createPowerStep(6, 48))],
  };
}

const PLANS = [
  createPlan(
    'Ridge road repeats',
    'The local climb, indoors, in a heavy gear.',
    4,
    { ...createPowerStep(7, 92, 106), cadenceRpm: 70 },
    createPowerStep(4, 50),
  ),
  createPlan(
    'Town sign sprints',
    '',
    6,
    createPowerStep(1, 100),
    createPowerStep(0.25, 190),
    createPowerStep(3.75, 55),
  ),
];

export async function loadDemoWorkouts(context: RiderContext): Promise<void> {
  for (const [index, plan] of PLANS.entries()) await saveWorkout(context, plan, `demo-${index}`);
}
