import { SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import type { DistanceUnit } from '@cycling/core/units';
import { resolveTarget } from '@cycling/core/workouts/targets';
import type { LiveWorkout } from '../workouts/liveWorkout';

const UNIT_NAMES: Record<DistanceUnit, string> = { km: 'kilometre', mi: 'mile' };

function spellCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** In words, because speech engines read "3:00" as a time of day. */
function spellDuration(durationSec: number): string {
  const counts = {
    hour: Math.floor(durationSec / SECONDS_PER_HOUR),
    minute: Math.floor(durationSec / 60) % 60,
    second: durationSec % 60,
  };
  return Object.entries(counts)
    .flatMap(([noun, count]) => (count > 0 ? [spellCount(count, noun)] : []))
    .join(' ');
}

function describeTarget({ run, step, target, intensityPercent }: LiveWorkout): string {
  if (!step || !target) return 'of free riding';
  if (step.target.type === 'hrZone') return `in heart rate zone ${step.target.zoneIndex + 1}`;
  const endW = resolveTarget(step.target, 1, run.thresholds, intensityPercent)!.value;
  return endW === target.value ? `at ${endW} watts` : `from ${target.value} to ${endW} watts`;
}

export function createIntervalCue(live: LiveWorkout): string {
  const { step, stepElapsedSec } = live;
  if (!step) return 'Workout complete.';
  const cadence = step.cadenceRpm === undefined ? '' : `, cadence ${step.cadenceRpm}`;
  return `${spellDuration(step.adjustedSec - stepElapsedSec)} ${describeTarget(live)}${cadence}.`;
}

export function createDistanceCue(
  unitCount: number,
  unit: DistanceUnit,
  movingSec: number,
): string {
  return `${spellCount(unitCount, UNIT_NAMES[unit])} in ${spellDuration(movingSec)}.`;
}

export function createHrAlertCue(hr: number, zoneIndex: number): string {
  return `Heart rate ${Math.round(hr)}, above zone ${zoneIndex + 1}.`;
}
