import { convertFromKg, convertToKg, type WeightUnit } from '../units';
import type { Equipment } from './exercise';
import { getSignedWeightKg } from './metrics';
import { selectWorkingSets, type StrengthSet, type TemplateItem } from './workout';

const DEFAULT_INCREMENT: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };
const INCREMENTS: Partial<Record<Equipment, typeof DEFAULT_INCREMENT>> = {
  dumbbell: { kg: 2, lb: 5 },
  kettlebell: { kg: 4, lb: 5 },
};

/**
 * One increment above the lightest of the `setCount` heaviest working sets, or null unless each of
 * them reached the top of `repRange`. Without a range, the first of them defines the target.
 */
export function suggestNextWeightKg(
  { exercise: { kind, equipment }, target }: TemplateItem,
  previousSets: readonly StrengthSet[],
  unit: WeightUnit,
): number | null {
  const heaviestSets = selectWorkingSets(previousSets)
    .sort((first, second) => getSignedWeightKg(kind, second) - getSignedWeightKg(kind, first))
    .slice(0, target.setCount);
  const baseSet = heaviestSets[target.setCount - 1];
  if (kind === 'timed' || !baseSet || (kind === 'assisted' && baseSet.weightKg === 0)) return null;
  const targetRepCount = target.repRange?.max ?? Math.max(1, heaviestSets[0]!.repCount);
  if (heaviestSets.some(({ repCount }) => repCount < targetRepCount)) return null;
  const increment = (INCREMENTS[equipment] ?? DEFAULT_INCREMENT)[unit];
  const weight =
    convertFromKg(baseSet.weightKg, unit) + (kind === 'assisted' ? -increment : increment);
  return convertToKg(Math.max(0, weight), unit);
}
