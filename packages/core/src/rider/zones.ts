import { getEffectiveLthr, type HrThresholds, type HrZoneMethod } from './thresholds';

export type ZoneKind = 'power' | 'hr';

/** The whole watts or beats per minute of one zone, inclusive. `max` is null in the top zone. */
export interface ZoneRange {
  readonly min: number;
  readonly max: number | null;
}

export type HrZoneThresholds = HrThresholds & { readonly hrZoneMethod: HrZoneMethod };

export const ZONE_COUNTS: Record<ZoneKind, number> = { power: 7, hr: 5 };

/** Inclusive upper bounds of Z1–Z6, in percent of FTP. */
export const POWER_ZONE_UPPER_PERCENTS: readonly number[] = [55, 75, 90, 105, 120, 150];

/** Inclusive lower bounds of Z2–Z5, in percent. */
const HR_ZONE_LOWER_PERCENTS: Record<HrZoneMethod, readonly number[]> = {
  max: [60, 70, 80, 90],
  reserve: [60, 70, 80, 90],
  lthr: [81, 90, 94, 100],
};

/** Zero-based. Compares products, because 110 / 200 * 100 exceeds 55 in floating point. */
export function getPowerZoneIndex(powerW: number, ftpW: number): number {
  let zoneIndex = 0;
  while (zoneIndex < 6 && powerW * 100 > POWER_ZONE_UPPER_PERCENTS[zoneIndex]! * ftpW) zoneIndex++;
  return zoneIndex;
}

/** The lowest whole heart rate of each of Z2–Z5. */
export function getHrZoneLowerBounds(thresholds: HrZoneThresholds): number[] {
  const { hrZoneMethod, maxHr, restingHr } = thresholds;
  const baseHr = hrZoneMethod === 'reserve' ? restingHr : 0;
  const referenceHr = hrZoneMethod === 'lthr' ? getEffectiveLthr(thresholds) : maxHr;
  return HR_ZONE_LOWER_PERCENTS[hrZoneMethod].map(
    (percent) => baseHr + Math.ceil((percent * (referenceHr - baseHr)) / 100),
  );
}

/** Zero-based. `lowerBounds` comes from `getHrZoneLowerBounds`. */
export function getHrZoneIndex(hr: number, lowerBounds: readonly number[]): number {
  let zoneIndex = 0;
  while (zoneIndex < lowerBounds.length && hr >= lowerBounds[zoneIndex]!) zoneIndex++;
  return zoneIndex;
}

function createZoneRanges(lowerBounds: readonly number[]): ZoneRange[] {
  return [0, ...lowerBounds].map((min, zoneIndex) => {
    const nextMin = lowerBounds[zoneIndex];
    return { min, max: nextMin === undefined ? null : nextMin - 1 };
  });
}

export function getHrZoneRanges(thresholds: HrZoneThresholds): ZoneRange[] {
  return createZoneRanges(getHrZoneLowerBounds(thresholds));
}

export function getPowerZoneRanges(ftpW: number): ZoneRange[] {
  return createZoneRanges(
    POWER_ZONE_UPPER_PERCENTS.map((percent) => Math.floor((percent * ftpW) / 100) + 1),
  );
}
