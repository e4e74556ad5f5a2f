import type { LocationFix } from '@cycling/core/recording/gpsFilter';
import { METERS_PER_DEGREE } from '@cycling/core/rides/geo';

/** An accurate fix `northM` north of a fixed origin. */
export function createFix(
  atMs: number,
  northM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    atMs,
    latitudeDeg: 48 + northM / METERS_PER_DEGREE,
    longitudeDeg: 11,
    altitudeM: 500,
    accuracyM: 5,
    speedMs: 8,
    ...overrides,
  };
}
