export type DistanceUnit = 'km' | 'mi';
export type WeightUnit = 'kg' | 'lb';

export interface Units {
  readonly distanceUnit: DistanceUnit;
  readonly weightUnit: WeightUnit;
}

export const METERS_PER_DISTANCE_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };
export const METERS_PER_FOOT = 0.3048;
const KG_PER_WEIGHT_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_WEIGHT_UNIT[unit];
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_WEIGHT_UNIT[unit];
}

/** `regionCode` is an ISO 3166-1 alpha-2 code. */
export function getDefaultUnits(regionCode: string | null): Units {
  const usesPounds = regionCode === 'US' || regionCode === 'LR' || regionCode === 'MM';
  return {
    distanceUnit: usesPounds || regionCode === 'GB' ? 'mi' : 'km',
    weightUnit: usesPounds ? 'lb' : 'kg',
  };
}
