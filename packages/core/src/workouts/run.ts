import { clamp, type ValueRange } from '../limits';
import type { RiderThresholds } from '../rider/thresholds';
import { getStepFraction, type ResolvedTarget, resolveTarget } from './targets';
import { type WorkoutStep, expandSteps, type Workout } from './workout';

export const INTENSITY_RANGE_PERCENT: ValueRange = { min: 50, max: 150 };

export interface RunStep extends WorkoutStep {
  /** `durationSec` after skipping and extending. */
  readonly adjustedSec: number;
}

/** One ride's copy of a workout. Its clock is the ride's sample count, which stops in a pause. */
export interface WorkoutRun {
  readonly workoutId: string;
  readonly name: string;
  readonly thresholds: RiderThresholds;
  readonly steps: readonly RunStep[];
  readonly intensityChanges: readonly { readonly sampleIndex: number; readonly percent: number }[];
  readonly isErgEnabled: boolean;
}

export interface FinishedRun extends WorkoutRun {
  /**
   * Times survive trimming and merging; indexes do not. A boundary that was not reached is at the
   * end of the recording.
   */
  readonly boundariesAtMs: readonly number[];
}

export interface RunPosition {
  /** `steps.length` once the workout is complete. */
  readonly stepIndex: number;
  readonly stepElapsedSec: number;
}

export function createWorkoutRun(
  { id, name, blocks }: Workout,
  thresholds: RiderThresholds,
  isErgEnabled: boolean,
): WorkoutRun {
  const steps = expandSteps(blocks).map((step) => ({ ...step, adjustedSec: step.durationSec }));
  return {
    workoutId: id,
    name,
    thresholds,
    steps,
    intensityChanges: [],
    isErgEnabled,
  };
}

export function findRunPosition({ steps }: WorkoutRun, sampleIndex: number): RunPosition {
  let stepIndex = 0;
  let stepElapsedSec = sampleIndex;
  while (stepElapsedSec >= (steps[stepIndex]?.adjustedSec ?? Infinity))
    stepElapsedSec -= steps[stepIndex++]!.adjustedSec;
  return { stepIndex, stepElapsedSec };
}

export function getIntensityPercent({ intensityChanges }: WorkoutRun, sampleIndex: number): number {
  return (
    intensityChanges.filter((change) => change.sampleIndex <= sampleIndex).at(-1)?.percent ?? 100
  );
}

export function getRunTarget(run: WorkoutRun, sampleIndex: number): ResolvedTarget | null {
  const { stepIndex, stepElapsedSec } = findRunPosition(run, sampleIndex);
  const step = run.steps[stepIndex];
  if (!step) return null;
  const fraction = getStepFraction(step, stepElapsedSec);
  return resolveTarget(
    step.target,
    fraction,
    run.thresholds,
    getIntensityPercent(run, sampleIndex),
  );
}

export function changeIntensity(
  run: WorkoutRun,
  sampleIndex: number,
  changePercent: number,
): WorkoutRun {
  const { min, max } = INTENSITY_RANGE_PERCENT;
  const percent = clamp(getIntensityPercent(run, sampleIndex) + changePercent, min, max);
  const earlierChanges = run.intensityChanges.filter((change) => change.sampleIndex < sampleIndex);
  return { ...run, intensityChanges: [...earlierChanges, { sampleIndex, percent }] };
}

export function extendStep(run: WorkoutRun, sampleIndex: number, extensionSec: number): WorkoutRun {
  const { stepIndex } = findRunPosition(run, sampleIndex);
  const steps = run.steps.map((step, index) =>
    index === stepIndex ? { ...step, adjustedSec: step.adjustedSec + extensionSec } : step,
  );
  return { ...run, steps };
}

/** Makes `sampleIndex` the first sample of a later step. */
export function skipToStep(
  run: WorkoutRun,
  sampleIndex: number,
  nextStepIndex: number,
): WorkoutRun {
  const { stepIndex, stepElapsedSec } = findRunPosition(run, sampleIndex);
  const steps = run.steps.map((step, index) =>
    index < stepIndex || index >= nextStepIndex
      ? step
      : { ...step, adjustedSec: index === stepIndex ? stepElapsedSec : 0 },
  );
  return { ...run, steps };
}

/** The index of each step's first sample, then that of the first sample after the workout. */
export function listStepBoundaries({ steps }: WorkoutRun): number[] {
  let sampleIndex = 0;
  return [0, ...steps.map(({ adjustedSec }) => (sampleIndex += adjustedSec))];
}

export function finishRun(run: WorkoutRun, sampleTimesMs: readonly number[]): FinishedRun {
  const endAtMs = (sampleTimesMs.at(-1) ?? 0) + 1000;
  return {
    ...run,
    boundariesAtMs: listStepBoundaries(run).map((index) => sampleTimesMs[index] ?? endAtMs),
  };
}
