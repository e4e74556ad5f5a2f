import type {
  Equipment,
  Exercise,
  ExerciseKind,
  MuscleGroup,
} from '@cycling/core/strength/exercise';
import type { ExerciseTarget, StrengthSet } from '@cycling/core/strength/workout';
import type { ChoiceOption } from '../../ui/Choice';
import type { Term } from '../../ui/Explained';
import { formatCount, formatDuration, type Quantity } from '../../ui/format/numbers';
import type { UnitFormatter } from '../../ui/format/units';

/** Small plates weigh 1.25 kg. */
export const WEIGHT_DIGITS = 2;

export const MUSCLE_GROUP_LABELS: Record<MuscleGroup, string> = {
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  core: 'Core',
  back: 'Back',
  chest: 'Chest',
  shoulders: 'Shoulders',
  arms: 'Arms',
  fullBody: 'Full body',
  other: 'Other',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  machine: 'Machine',
  cable: 'Cable',
  band: 'Band',
  none: 'No equipment',
  other: 'Other equipment',
};

export const KIND_LABELS: Record<ExerciseKind, string> = {
  weighted: 'Weighted',
  bodyWeight: 'Body weight',
  assisted: 'Assisted',
  timed: 'Timed',
};

export const WEIGHT_SIGNS: Record<ExerciseKind, string> = {
  weighted: '',
  bodyWeight: '+',
  assisted: '−',
  timed: '+',
};

export const VOLUME_TERM: Term = {
  name: 'Volume',
  explanation:
    'Weight times reps, added up over your working sets. Warm-ups are left out, and body-weight exercises include your own weight.',
};

export function createOptions<T extends string>(labels: Record<T, string>): ChoiceOption<T>[] {
  return (Object.keys(labels) as T[]).map((value) => ({ value, label: labels[value] }));
}

export function describeExercise({ muscleGroup, equipment, kind }: Exercise): string {
  return `${MUSCLE_GROUP_LABELS[muscleGroup]} · ${kind === 'weighted' ? EQUIPMENT_LABELS[equipment] : KIND_LABELS[kind]}`;
}

/** "100 kg × 5", "+10 kg × 0:45", "8 reps" or "1:00". */
export function formatSet(
  kind: ExerciseKind,
  { weightKg, repCount, durationSec }: StrengthSet,
  weight: UnitFormatter,
): string {
  const isTimed = durationSec > 0 && (kind === 'timed' || repCount === 0);
  if (weightKg === 0) return isTimed ? formatDuration(durationSec) : formatCount(repCount, 'rep');
  return `${WEIGHT_SIGNS[kind]}${weight.format(weightKg, WEIGHT_DIGITS)} × ${isTimed ? formatDuration(durationSec) : repCount}`;
}

export function getScoreName(kind: ExerciseKind): string {
  return kind === 'timed' ? 'Longest set' : 'Estimated 1RM';
}

export function getScoreQuantity(
  kind: ExerciseKind,
  score: number,
  weight: UnitFormatter,
): Quantity {
  if (kind === 'timed') return { value: formatDuration(score), unit: 'min' };
  return weight.getQuantity(score, weight.unit === 'lb' ? 0 : 1);
}

/** "3 × 5–8 · 2:00 rest". */
export function formatTarget(
  kind: ExerciseKind,
  { setCount, repRange, restSec }: ExerciseTarget,
): string {
  const restText = restSec > 0 ? `${formatDuration(restSec)} rest` : 'No rest timer';
  if (!repRange) return restText;
  const rangeText = [...new Set([repRange.min, repRange.max])].join('–');
  return `${setCount} × ${rangeText}${kind === 'timed' ? ' s' : ''} · ${restText}`;
}

/** Warm-up and working sets are each numbered from 1. */
export function getSetNumber(
  sets: readonly Pick<StrengthSet, 'isWarmUp'>[],
  setIndex: number,
): number {
  return sets.slice(0, setIndex + 1).filter(({ isWarmUp }) => isWarmUp === sets[setIndex]!.isWarmUp)
    .length;
}
