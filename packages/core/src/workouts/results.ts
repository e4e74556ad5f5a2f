import { getSampleTimeMs, type SampleRange } from '../rides/segments';
import { sliceRideStreams } from '../rides/slice';
import type { RideStreams } from '../rides/streams';
import { calculateRideTotals } from '../rides/totals';
import { getRunTarget, type RunStep, type FinishedRun } from './run';
import { type Compliance, getCompliance, type ResolvedTarget } from './targets';

/** The range is empty for a step that was not ridden. */
export interface StepResult extends SampleRange {
  readonly stepIndex: number;
  readonly step: RunStep;
  /** At the middle of the ridden part, which is the mean of a ramp. */
  readonly target: ResolvedTarget | null;
  /** The mean heart rate for a heart rate target, else the mean power. */
  readonly actualValue: number | null;
  readonly compliance: Compliance | null;
}

function findStepBoundaries(
  { steps, boundariesAtMs }: FinishedRun,
  streams: RideStreams,
): number[] {
  const boundaries: number[] = [];
  let sampleIndex = streams.offsetsSec.length;
  for (let stepIndex = steps.length; stepIndex >= 0; stepIndex--) {
    // Stored sample times are rounded to whole seconds from the start of the ride.
    const earliestMs = (boundariesAtMs[stepIndex] ?? Infinity) - 500;
    while (sampleIndex > 0 && getSampleTimeMs(streams, sampleIndex - 1) > earliestMs) sampleIndex--;
    boundaries.push(sampleIndex);
  }
  return boundaries.reverse();
}

export function calculateStepResults(run: FinishedRun, streams: RideStreams): StepResult[] {
  const boundaries = findStepBoundaries(run, streams);
  const { hr, powerW } = streams.channels;
  const effortStreams = { ...streams, channels: { hr, powerW }, lapStartIndexes: [0] };
  let startSec = 0;
  return run.steps.map((step, stepIndex) => {
    const range = { startIndex: boundaries[stepIndex]!, endIndex: boundaries[stepIndex + 1]! };
    const riddenSec = Math.min(step.adjustedSec, range.endIndex - range.startIndex);
    const target = getRunTarget(run, startSec + Math.floor(riddenSec / 2));
    startSec += step.adjustedSec;
    const totals =
      riddenSec > 0 ? calculateRideTotals(sliceRideStreams(effortStreams, range)) : null;
    const actualValue = (target?.kind === 'hr' ? totals?.avgHr : totals?.avgPowerW) ?? null;
    const compliance =
      target && actualValue !== null ? getCompliance(Math.round(actualValue), target.range) : null;
    return { ...range, stepIndex, step, target, actualValue, compliance };
  });
}
