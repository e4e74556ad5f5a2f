import type { ValueRange } from '@cycling/core/limits';
import type { RiderThresholds } from '@cycling/core/rider/thresholds';
import type { ZoneKind } from '@cycling/core/rider/zones';
import { resolveTarget } from '@cycling/core/workouts/targets';
import type { StepTarget, WorkoutStep } from '@cycling/core/workouts/workout';
import { joinDetails } from '../../ui/format/details';
import { formatZone } from '../../ui/zones';

export const TARGET_UNITS: Record<ZoneKind, string> = { power: 'W', hr: 'bpm' };

export function formatRange({ min, max }: ValueRange): string {
  return max === Infinity ? `${min}+` : min === 0 ? `<${max + 1}` : `${min}–${max}`;
}

function formatRamp(start: number, end: number): string {
  return [...new Set([start, end].map(Math.round))].join(' to ');
}

/** In watts or beats per minute. Null for a target relative to an FTP that is not set. */
export function formatAbsoluteTarget(
  target: StepTarget,
  thresholds: RiderThresholds,
  intensityPercent?: number,
): string | null {
  if (target.type === 'free') return 'Free ride';
  const [start, end] = [0, 1].map((fraction) =>
    resolveTarget(target, fraction, thresholds, intensityPercent),
  );
  if (!start || !end) return null;
  const value =
    'zoneIndex' in target ? formatRange(start.range) : formatRamp(start.value, end.value);
  return `${value}\u00A0${TARGET_UNITS[start.kind]}`;
}

export function formatCadence({ cadenceRpm }: WorkoutStep): string | null {
  return cadenceRpm === undefined ? null : `${cadenceRpm}\u00A0rpm`;
}

/** "110% · 220 W · 95 rpm", "Z2 · 114–132 bpm". */
export function formatStepTarget(step: WorkoutStep, thresholds: RiderThresholds): string {
  const { target } = step;
  return joinDetails(
    target.type === 'pctFtp' && `${formatRamp(target.start, target.end)}%`,
    'zoneIndex' in target && formatZone(target.zoneIndex),
    formatAbsoluteTarget(target, thresholds),
    formatCadence(step),
  );
}
