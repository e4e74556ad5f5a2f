import { FTP_RANGE_W, isInRange } from '../limits';
import { createPowerSeries, findBestEfforts } from '../rides/power';
import { sliceRideStreams } from '../rides/slice';
import type { RideStreams } from '../rides/streams';
import { RAMP_TEST_ID } from './builtInWorkouts';
import type { StepResult } from './results';
import { findRunPosition, getRunTarget, skipToStep, type WorkoutRun } from './run';

const FAILURE_DURATION_SEC = 15;
const FAILURE_FRACTION_OF_TARGET = 0.8;
const FTP_FRACTION_OF_BEST_MINUTE = 0.75;
/** A shorter ramp was abandoned, not ridden to exhaustion. */
const MIN_RAMP_SEC = 300;
const SKIP_DEBOUNCE_SEC = 2;

/** True between the warm-up and the cool-down of the ramp test. */
export function isRampStep({ workoutId, steps }: WorkoutRun, stepIndex: number): boolean {
  return workoutId === RAMP_TEST_ID && stepIndex > 0 && stepIndex < steps.length - 1;
}

/**
 * Skips the warm-up, the whole ramp or the cool-down. It does nothing just after the ramp or the
 * cool-down began, where a double tap would end the test.
 */
export function skipRampTestPhase(run: WorkoutRun, sampleIndex: number): WorkoutRun {
  const { stepIndex, stepElapsedSec } = findRunPosition(run, sampleIndex);
  const coolDownIndex = run.steps.length - 1;
  if ([1, coolDownIndex].includes(stepIndex) && stepElapsedSec < SKIP_DEBOUNCE_SEC) return run;
  return skipToStep(run, sampleIndex, isRampStep(run, stepIndex) ? coolDownIndex : stepIndex + 1);
}

/** A sensor dropout is no failure. */
export function hasFailedRamp(
  run: WorkoutRun,
  samples: readonly { readonly powerW: number | null }[],
): boolean {
  if (!isRampStep(run, findRunPosition(run, samples.length).stepIndex)) return false;
  if (samples.length < run.steps[0]!.adjustedSec + MIN_RAMP_SEC) return false;
  const minPowerW = FAILURE_FRACTION_OF_TARGET * getRunTarget(run, samples.length)!.value;
  return samples
    .slice(-FAILURE_DURATION_SEC)
    .every(({ powerW }) => powerW !== null && powerW < minPowerW);
}

export function calculateRampTestFtp(
  run: WorkoutRun,
  results: readonly StepResult[],
  streams: RideStreams,
): number | null {
  const rampResults = results.filter(({ stepIndex }) => isRampStep(run, stepIndex));
  const startIndex = rampResults[0]?.startIndex ?? 0;
  const endIndex = rampResults.at(-1)?.endIndex ?? 0;
  if (endIndex - startIndex < MIN_RAMP_SEC) return null;
  const { channels, offsetsSec } = sliceRideStreams(streams, { startIndex, endIndex });
  const bestMinute = findBestEfforts(createPowerSeries(channels.powerW), offsetsSec).find(
    ({ durationSec }) => durationSec === 60,
  );
  const ftpW = Math.round((bestMinute?.powerW ?? 0) * FTP_FRACTION_OF_BEST_MINUTE);
  return isInRange(ftpW, FTP_RANGE_W) ? ftpW : null;
}
