import type { WeightUnit } from '@cycling/core/units';

/** The unit that a header or cell names. Null when it names none, or both. */
export function findWeightUnit(cell: string): WeightUnit | null {
  const text = cell.normalize('NFKC');
  const isKg = /kgs?\b|\bkilo|кг/i.test(text);
  const isLb = /lbs?\b|\bpound/i.test(text);
  return isKg === isLb ? null : isKg ? 'kg' : 'lb';
}
