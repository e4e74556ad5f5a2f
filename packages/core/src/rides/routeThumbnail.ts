import simplify from 'simplify-js';

import { roundToDigits } from '../decimal';
import { RADIANS_PER_DEGREE } from './geo';
import type { RideStreams } from './streams';

/** `[x, y]` points centred in a square from 0 to 100, north up, with `y` downward as in SVG. */
export type RouteThumbnail = readonly (readonly [number, number])[];

const THUMBNAIL_SIZE = 100;
const MAX_INPUT_POINT_COUNT = 500;
const SIMPLIFY_TOLERANCE = 0.8;

function projectRoute(
  latitudesDeg: Float64Array,
  longitudesDeg: Float64Array,
): { xs: number[]; ys: number[] } {
  const positionIndexes: number[] = [];
  for (let index = 0; index < latitudesDeg.length; index++) {
    if (!Number.isNaN(latitudesDeg[index])) positionIndexes.push(index);
  }
  const stride = Math.ceil(positionIndexes.length / MAX_INPUT_POINT_COUNT);
  const indexes = positionIndexes.filter(
    (_, rank) => rank % stride === 0 || rank === positionIndexes.length - 1,
  );
  const originIndex = indexes[0]!;
  const longitudeScale = Math.cos(latitudesDeg[originIndex]! * RADIANS_PER_DEGREE);
  // Longitudes are relative to the start, so that a route across the antimeridian stays whole.
  const getEastingDeg = (index: number): number =>
    ((longitudesDeg[index]! - longitudesDeg[originIndex]! + 540) % 360) - 180;
  return {
    xs: indexes.map((index) => getEastingDeg(index) * longitudeScale),
    ys: indexes.map((index) => -latitudesDeg[index]!),
  };
}

/** Null for a ride without two different positions. */
export function createRouteThumbnail({ channels }: RideStreams): RouteThumbnail | null {
  if (!channels.latitudeDeg || !channels.longitudeDeg) return null;
  const { xs, ys } = projectRoute(channels.latitudeDeg, channels.longitudeDeg);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const extent = Math.max(maxX - minX, maxY - minY);
  if (!(extent > 0)) return null;
  const points = xs.map((x, index) => ({
    x: THUMBNAIL_SIZE * (0.5 + (x - (minX + maxX) / 2) / extent),
    y: THUMBNAIL_SIZE * (0.5 + (ys[index]! - (minY + maxY) / 2) / extent),
  }));
  return simplify(points, SIMPLIFY_TOLERANCE).map(({ x, y }) => [
    Math.abs(roundToDigits(x, 1)),
    Math.abs(roundToDigits(y, 1)),
  ]);
}
