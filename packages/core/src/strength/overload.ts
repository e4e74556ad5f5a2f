import { convertFromKg, convertToKg, type WeightUnit } from '../units';
import type { Equipment } from './exercise';
import { getSignedWeightKg } from './metrics';
import { selectWorkingSets, type StrengthSet, type TemplateItem } from './workout';

/** A single set cannot miss a target that it defines. */
const MIN_UNPLANNED_SET_COUNT = 2;
const DEFAULT_INCREMENT: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };
const INCREMENTS: Partial<Record<Equipment, typeof DEFAULT_INCREMENT>> = {
  dumbbell: { kg: 2, lb: 5 },
  kettlebell: { kg: 4, lb: 5 },
};

export interface WeightSuggestion {
  readonly fromWeightKg: number;
  readonly toWeightKg: number;
}

/**
 * Hardest first: the `setCount` hardest working sets, or none if there are fewer. Without a
 * `repRange`, `setCount` is only a default, so they are all the sets at the hardest weight.
 */
function selectTargetSets(
  { exercise: { kind }, target }: TemplateItem,
  sets: readonly StrengthSet[],
): StrengthSet[] {
  const sortedSets = selectWorkingSets(sets).sort(
    (first, second) => getSignedWeightKg(kind, second) - getSignedWeightKg(kind, first),
  );
  const targetSets = target.repRange
    ? sortedSets.slice(0, target.setCount)
    : sortedSets.filter(({ weightKg }) => weightKg === sortedSets[0]!.weightKg);
  const minSetCount = target.repRange ? target.setCount : MIN_UNPLANNED_SET_COUNT;
  return targetSets.length >= minSetCount ? targetSets : [];
}

/**
 * One increment above the easiest target set, or null unless each target set reached the top of
 * `repRange`. Without a range, the first of them defines the target.
 */
export function suggestNextWeight(
  item: TemplateItem,
  previousSets: readonly StrengthSet[],
  unit: WeightUnit,
): WeightSuggestion | null {
  const { kind, equipment } = item.exercise;
  const targetSets = selectTargetSets(item, previousSets);
  const baseSet = targetSets.at(-1);
  if (kind === 'timed' || !baseSet || (kind === 'assisted' && baseSet.weightKg === 0)) return null;
  const targetRepCount = item.target.repRange?.max ?? Math.max(1, targetSets[0]!.repCount);
  if (targetSets.some(({ repCount }) => repCount < targetRepCount)) return null;
  const increment = (INCREMENTS[equipment] ?? DEFAULT_INCREMENT)[unit];
  const weight =
    convertFromKg(baseSet.weightKg, unit) + (kind === 'assisted' ? -increment : increment);
  return { fromWeightKg: baseSet.weightKg, toWeightKg: convertToKg(Math.max(0, weight), unit) };
}
