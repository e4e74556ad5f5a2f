import { sumBy } from '../collections';
import { UserFacingError } from '../errors';
import { isInRange, MAX_WORKOUT_STEP_COUNT, type ValueRange } from '../limits';
import { ZONE_COUNTS } from '../rider/zones';
import { MAX_VALID_POWER_W } from '../rides/power';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../time/localDate';

/** `start` and `end` are in percent of FTP or in watts, by `type`. They differ in a ramp. */
export interface PowerTarget {
  readonly type: 'pctFtp' | 'watts';
  readonly start: number;
  readonly end: number;
}

interface ZoneTarget {
  readonly type: 'powerZone' | 'hrZone';
  readonly zoneIndex: number;
}

export type StepTarget = PowerTarget | ZoneTarget | { readonly type: 'free' };

/** Coaching text, shown and spoken `offsetSec` into its step. */
export interface StepMessage {
  readonly offsetSec: number;
  readonly text: string;
}

export interface WorkoutStep {
  readonly durationSec: number;
  readonly target: StepTarget;
  readonly cadenceRpm?: number;
  readonly messages?: readonly StepMessage[];
}

/** A single step is a block with one step and a `repeatCount` of 1. */
export interface WorkoutBlock {
  readonly repeatCount: number;
  readonly steps: readonly WorkoutStep[];
}

export interface WorkoutPlan {
  readonly name: string;
  readonly description: string;
  readonly blocks: readonly WorkoutBlock[];
}

export interface Workout extends WorkoutPlan {
  readonly id: string;
}

export const MAX_WORKOUT_NAME_LENGTH = 100;
export const MAX_WORKOUT_DESCRIPTION_LENGTH = 2000;
export const MAX_WORKOUT_DURATION_SEC = SECONDS_PER_DAY;
export const CADENCE_RANGE_RPM: ValueRange = { min: 30, max: 200 };
export const POWER_TARGET_RANGES: Record<PowerTarget['type'], ValueRange> = {
  pctFtp: { min: 0, max: 1000 },
  watts: { min: 0, max: MAX_VALID_POWER_W },
};

export function createSingleBlock(step: WorkoutStep): WorkoutBlock {
  return { repeatCount: 1, steps: [step] };
}

export function expandSteps(blocks: readonly WorkoutBlock[]): WorkoutStep[] {
  return blocks.flatMap(({ repeatCount, steps }) =>
    Array.from({ length: repeatCount }, () => steps).flat(),
  );
}

function sumOverSteps(
  blocks: readonly WorkoutBlock[],
  getValue: (step: WorkoutStep) => number,
): number {
  return sumBy(blocks, ({ repeatCount, steps }) => repeatCount * sumBy(steps, getValue));
}

export function calculateDurationSec(blocks: readonly WorkoutBlock[]): number {
  return sumOverSteps(blocks, ({ durationSec }) => durationSec);
}

export function hasTargetType(
  blocks: readonly WorkoutBlock[],
  ...types: StepTarget['type'][]
): boolean {
  return blocks.some(({ steps }) => steps.some(({ target }) => types.includes(target.type)));
}

export function requiresFtp({ blocks }: Pick<WorkoutPlan, 'blocks'>): boolean {
  return hasTargetType(blocks, 'pctFtp', 'powerZone');
}

export function hasPowerTargets(plan: Pick<WorkoutPlan, 'blocks'>): boolean {
  return requiresFtp(plan) || hasTargetType(plan.blocks, 'watts');
}

export function assertStepCount(stepCount: number): void {
  if (stepCount > MAX_WORKOUT_STEP_COUNT) {
    throw new UserFacingError(
      `stepCount must be at most ${MAX_WORKOUT_STEP_COUNT}, received ${stepCount}`,
      `The workout has more than the limit of ${MAX_WORKOUT_STEP_COUNT.toLocaleString('en-US')} steps, counting repeats.`,
    );
  }
}

function assertStep({ durationSec, target, cadenceRpm }: WorkoutStep, stepIndex: number): void {
  const assertValue = (name: string, value: number, range: ValueRange, unit: string): void => {
    if (isInRange(value, range)) return;
    throw new UserFacingError(
      `${name} of step ${stepIndex} must be between ${range.min} and ${range.max}, received ${value}`,
      `Step ${stepIndex + 1} has a ${name} of ${value}${unit}. It must be between ${range.min} and ${range.max}${unit}.`,
    );
  };
  assertValue('duration', durationSec, { min: 1, max: MAX_WORKOUT_DURATION_SEC }, ' seconds');
  if (cadenceRpm !== undefined) assertValue('cadence', cadenceRpm, CADENCE_RANGE_RPM, ' rpm');
  if ('zoneIndex' in target) {
    const zoneCount = ZONE_COUNTS[target.type === 'hrZone' ? 'hr' : 'power'];
    assertValue('zone', target.zoneIndex + 1, { min: 1, max: zoneCount }, '');
  } else if ('start' in target) {
    const unit = target.type === 'watts' ? ' watts' : '% of FTP';
    for (const value of [target.start, target.end])
      assertValue('target', value, POWER_TARGET_RANGES[target.type], unit);
  }
}

/** Does not expand `blocks`, so a huge `repeatCount` allocates nothing. */
export function assertValidBlocks(blocks: readonly WorkoutBlock[]): void {
  const stepCount = sumOverSteps(blocks, () => 1);
  if (stepCount === 0) throw new UserFacingError('stepCount is 0', 'The workout has no steps.');
  assertStepCount(stepCount);
  blocks.flatMap(({ steps }) => steps).forEach(assertStep);
  const durationSec = calculateDurationSec(blocks);
  if (durationSec > MAX_WORKOUT_DURATION_SEC) {
    throw new UserFacingError(
      `durationSec must be at most ${MAX_WORKOUT_DURATION_SEC}, received ${durationSec}`,
      `The workout is longer than the limit of ${MAX_WORKOUT_DURATION_SEC / SECONDS_PER_HOUR} hours.`,
    );
  }
}
