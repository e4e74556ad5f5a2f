import {
  findRunPosition,
  getIntensityPercent,
  getRunTarget,
  type RunPosition,
  type RunStep,
  type WorkoutRun,
} from '@cycling/core/workouts/run';
import type { ResolvedTarget } from '@cycling/core/workouts/targets';
import type { StepMessage } from '@cycling/core/workouts/workout';

const MESSAGE_VISIBLE_SEC = 10;

/** A run at the second that is being ridden. */
export interface LiveWorkout extends RunPosition {
  readonly run: WorkoutRun;
  readonly elapsedSec: number;
  readonly isRunning: boolean;
  /** Null once the workout is complete. */
  readonly step: RunStep | null;
  readonly target: ResolvedTarget | null;
  readonly intensityPercent: number;
  readonly message: StepMessage | null;
}

export function createLiveWorkout(
  run: WorkoutRun,
  elapsedSec: number,
  isRunning: boolean,
): LiveWorkout {
  const position = findRunPosition(run, elapsedSec);
  const step = run.steps[position.stepIndex] ?? null;
  const message = step?.messages
    ?.filter(({ offsetSec }) => offsetSec <= position.stepElapsedSec)
    .at(-1);
  return {
    ...position,
    run,
    elapsedSec,
    isRunning,
    step,
    target: getRunTarget(run, elapsedSec),
    intensityPercent: getIntensityPercent(run, elapsedSec),
    message:
      message && position.stepElapsedSec < message.offsetSec + MESSAGE_VISIBLE_SEC ? message : null,
  };
}
