import type { ValueRange } from '../limits';
import type { RiderThresholds } from '../rider/thresholds';
import {
  getHrZoneRanges,
  getPowerZoneIndex,
  getPowerZoneRanges,
  type ZoneKind,
  type ZoneRange,
} from '../rider/zones';
import type { StepTarget, WorkoutStep } from './workout';

/** A step's target at one second, in watts or beats per minute. */
export interface ResolvedTarget {
  readonly kind: ZoneKind;
  /** What a trainer is set to, and what the load estimate assumes. */
  readonly value: number;
  /** The values that are on target. `max` is Infinity in a top zone. */
  readonly range: ValueRange;
  /** Null for watts without an FTP. */
  readonly zoneIndex: number | null;
}

export type Compliance = 'below' | 'within' | 'above';

/** The percent of FTP that stands for each power zone. */
const POWER_ZONE_TARGET_PERCENTS = [50, 65, 83, 98, 113, 135, 160];
const POWER_TOLERANCE_FRACTION = 0.05;
const MIN_POWER_TOLERANCE_W = 10;

function closeRange({ min, max }: ZoneRange, scale = 1): ValueRange {
  return { min: Math.round(min * scale), max: Math.round((max ?? Infinity) * scale) };
}

function resolveHrZone(zoneIndex: number, thresholds: RiderThresholds): ResolvedTarget {
  const range = closeRange(getHrZoneRanges(thresholds)[zoneIndex]!);
  // Z1 has no lower bound, but nobody pedals at their resting heart rate.
  const lowHr = zoneIndex === 0 ? (thresholds.restingHr + range.max) / 2 : range.min;
  const value = Math.round((lowHr + Math.min(range.max, thresholds.maxHr)) / 2);
  return { kind: 'hr', value, range, zoneIndex };
}

function resolvePower(powerW: number, ftpW: number | null): ResolvedTarget {
  const value = Math.round(powerW);
  const toleranceW = Math.max(MIN_POWER_TOLERANCE_W, Math.round(value * POWER_TOLERANCE_FRACTION));
  return {
    kind: 'power',
    value,
    range: { min: Math.max(0, value - toleranceW), max: value + toleranceW },
    zoneIndex: ftpW === null ? null : getPowerZoneIndex(Math.floor(powerW), ftpW),
  };
}

/**
 * The target at `fraction` (0–1) of a step. Null for a free step, and for a target relative to an
 * FTP that is not set. `intensityPercent` scales power only.
 */
export function resolveTarget(
  target: StepTarget,
  fraction: number,
  thresholds: RiderThresholds,
  intensityPercent = 100,
): ResolvedTarget | null {
  const { ftpW } = thresholds;
  if (target.type === 'free') return null;
  if (target.type === 'hrZone') return resolveHrZone(target.zoneIndex, thresholds);
  const level =
    'zoneIndex' in target
      ? POWER_ZONE_TARGET_PERCENTS[target.zoneIndex]!
      : target.start + (target.end - target.start) * fraction;
  if (target.type === 'watts') return resolvePower((level * intensityPercent) / 100, ftpW);
  if (ftpW === null) return null;
  const power = resolvePower((level * ftpW * intensityPercent) / 10_000, ftpW);
  if (!('zoneIndex' in target)) return power;
  const zoneRange = getPowerZoneRanges(ftpW)[target.zoneIndex]!;
  return { ...power, range: closeRange(zoneRange, intensityPercent / 100) };
}

/** A ramp reaches its end value in its last planned second, and holds it when extended. */
export function getStepFraction({ durationSec }: WorkoutStep, stepElapsedSec: number): number {
  return Math.min(1, stepElapsedSec / Math.max(1, durationSec - 1));
}

export function getCompliance(value: number, { min, max }: ValueRange): Compliance {
  return value < min ? 'below' : value > max ? 'above' : 'within';
}
