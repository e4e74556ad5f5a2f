import {
  getHrZoneIndex,
  getHrZoneLowerBounds,
  getPowerZoneIndex,
  type HrZoneThresholds,
  ZONE_COUNTS,
} from '../rider/zones';
import { MAX_VALID_POWER_W } from './power';

export function countPowerZoneSeconds(powersW: Float64Array, ftpW: number): number[] {
  const zoneSeconds = new Array<number>(ZONE_COUNTS.power).fill(0);
  for (let index = 0; index < powersW.length; index++) {
    const powerW = powersW[index]!;
    if (powerW <= MAX_VALID_POWER_W) zoneSeconds[getPowerZoneIndex(powerW, ftpW)]!++;
  }
  return zoneSeconds;
}

export function countHrZoneSeconds(
  heartRates: Float64Array,
  thresholds: HrZoneThresholds,
): number[] {
  const lowerBounds = getHrZoneLowerBounds(thresholds);
  const zoneSeconds = new Array<number>(ZONE_COUNTS.hr).fill(0);
  for (let index = 0; index < heartRates.length; index++) {
    const hr = heartRates[index]!;
    if (hr > 0) zoneSeconds[getHrZoneIndex(hr, lowerBounds)]!++;
  }
  return zoneSeconds;
}
