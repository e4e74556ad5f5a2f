const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along a meridian. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** 144 km/h. A faster step is a positioning error. */
export const MAX_PLAUSIBLE_SPEED_MS = 40;

export type Position = readonly [latitudeDeg: number, longitudeDeg: number];

export function calculateHaversineM(
  fromLatitudeDeg: number,
  fromLongitudeDeg: number,
  toLatitudeDeg: number,
  toLongitudeDeg: number,
): number {
  const latitudeSine = Math.sin(((toLatitudeDeg - fromLatitudeDeg) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((toLongitudeDeg - fromLongitudeDeg) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(fromLatitudeDeg * RADIANS_PER_DEGREE) * Math.cos(toLatitudeDeg * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isPlausibleStep(stepM: number, elapsedSec: number): boolean {
  return stepM >= 0 && stepM <= MAX_PLAUSIBLE_SPEED_MS * elapsedSec;
}

/** Devices without a fix write 0, 0 or an out-of-range sentinel. False for NaN. */
export function isValidPosition(latitudeDeg: number, longitudeDeg: number): boolean {
  return (
    Math.abs(latitudeDeg) <= 90 &&
    Math.abs(longitudeDeg) <= 180 &&
    (latitudeDeg !== 0 || longitudeDeg !== 0)
  );
}
