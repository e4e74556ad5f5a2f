import { sumBy } from '../collections';
import { clamp } from '../limits';
import { getSampleTimeMs, type SampleRange } from '../rides/segments';
import { sliceRideStreams } from '../rides/slice';
import type { RideStreams } from '../rides/streams';
import { calculateRideTotals } from '../rides/totals';
import { getRunTarget, type RunStep, type FinishedRun, type WorkoutRun } from './run';
import { type Compliance, getCompliance, type ResolvedTarget } from './targets';

type MeanTarget = Omit<ResolvedTarget, 'zoneIndex'>;

/** The range is empty for a step that was not ridden. */
export interface StepResult extends SampleRange {
  readonly stepIndex: number;
  readonly step: RunStep;
  /** The mean over the ridden part. */
  readonly target: MeanTarget | null;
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
    const earliestMs = boundariesAtMs[stepIndex]! - 500;
    while (sampleIndex > 0 && getSampleTimeMs(streams, sampleIndex - 1) > earliestMs) sampleIndex--;
    boundaries.push(sampleIndex);
  }
  return boundaries.reverse();
}

/**
 * The range is part of one step, in seconds of the run. The target is linear between the changes of
 * intensity and `rampEndIndex`, so the two ends of each segment give its mean.
 */
function calculateMeanTarget(
  run: WorkoutRun,
  { startIndex, endIndex }: SampleRange,
  rampEndIndex: number,
): MeanTarget | null {
  const firstTarget = getRunTarget(run, startIndex);
  if (!firstTarget || endIndex === startIndex) return null;
  const segmentStarts = [
    ...new Set([
      startIndex,
      rampEndIndex,
      ...run.intensityChanges.map(({ sampleIndex }) => sampleIndex),
    ]),
  ]
    .filter((index) => index >= startIndex && index < endIndex)
    .sort((first, second) => first - second);
  const weightedTargets = segmentStarts.flatMap((segmentStart, segmentIndex) => {
    const segmentEnd = segmentStarts[segmentIndex + 1] ?? endIndex;
    const weight = (segmentEnd - segmentStart) / (endIndex - startIndex) / 2;
    return [segmentStart, segmentEnd - 1].map((index) => ({
      ...getRunTarget(run, index)!,
      weight,
    }));
  });
  const calculateWeightedMean = (getValue: (target: ResolvedTarget) => number): number =>
    Math.round(sumBy(weightedTargets, (target) => target.weight * getValue(target)));
  return {
    kind: firstTarget.kind,
    value: calculateWeightedMean(({ value }) => value),
    range: {
      min: calculateWeightedMean(({ range }) => range.min),
      max: calculateWeightedMean(({ range }) => range.max),
    },
  };
}

export function calculateStepResults(run: FinishedRun, streams: RideStreams): StepResult[] {
  const boundaries = findStepBoundaries(run, streams);
  const { hr, powerW } = streams.channels;
  const effortStreams = { ...streams, channels: { hr, powerW }, lapStartIndexes: [0] };
  let startSec = 0;
  return run.steps.map((step, stepIndex) => {
    const range = { startIndex: boundaries[stepIndex]!, endIndex: boundaries[stepIndex + 1]! };
    const riddenSec = Math.min(step.adjustedSec, range.endIndex - range.startIndex);
    const trimmedMs = streams.startAtMs - run.boundariesAtMs[stepIndex]!;
    const startIndex =
      startSec + clamp(Math.round(trimmedMs / 1000), 0, step.adjustedSec - riddenSec);
    const target = calculateMeanTarget(
      run,
      { startIndex, endIndex: startIndex + riddenSec },
      startSec + step.durationSec,
    );
    startSec += step.adjustedSec;
    const totals =
      riddenSec > 0 ? calculateRideTotals(sliceRideStreams(effortStreams, range)) : null;
    const actualValue = (target?.kind === 'hr' ? totals?.avgHr : totals?.avgPowerW) ?? null;
    const compliance =
      target && actualValue !== null ? getCompliance(Math.round(actualValue), target.range) : null;
    return { ...range, stepIndex, step, target, actualValue, compliance };
  });
}
