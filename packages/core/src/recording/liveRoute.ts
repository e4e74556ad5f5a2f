import simplify from 'simplify-js';

import { sumBy } from '../collections';
import { calculateHaversineM, type Position } from '../rides/geo';
import type { RecordedSample } from './sample';

const MAX_TAIL_POINT_COUNT = 60;
const MAX_HISTORY_POINT_COUNT = 1000;
const MAX_HISTORY_LINE_COUNT = 12;
/** About 2 m. */
const MIN_TOLERANCE_DEG = 0.00002;
/** A longer step, such as a ferry crossing during a pause, is left undrawn. */
const MAX_DRAWN_STEP_M = 250;

type RouteLine = readonly Position[];

/** The route for the live map. Its size is bounded, and most samples change only `tail`. */
export interface LiveRoute {
  readonly history: readonly RouteLine[];
  /** Ends at the rider. */
  readonly tail: RouteLine;
  readonly lastPointAtMs: number;
}

export const EMPTY_LIVE_ROUTE: LiveRoute = { history: [], tail: [], lastPointAtMs: -Infinity };

function simplifyLine(line: RouteLine, toleranceDeg: number): RouteLine {
  const points = line.map(([y, x]) => ({ x, y }));
  return simplify(points, toleranceDeg, true).map(({ x, y }) => [y, x]);
}

function moveTailToHistory({ history, tail }: LiveRoute): readonly RouteLine[] {
  const line = simplifyLine(tail, MIN_TOLERANCE_DEG);
  const lastLine = history.at(-1);
  let lines =
    lastLine && calculateHaversineM(...lastLine.at(-1)!, ...line[0]!) === 0
      ? [...history.slice(0, -1), lastLine.concat(line.slice(1))]
      : [...history, line].slice(-MAX_HISTORY_LINE_COUNT);
  const countPoints = (): number => sumBy(lines, ({ length }) => length);
  if (countPoints() <= MAX_HISTORY_POINT_COUNT) return lines;
  // Reducing well below the limit makes this pass rare.
  for (
    let toleranceDeg = 2 * MIN_TOLERANCE_DEG;
    countPoints() > 0.8 * MAX_HISTORY_POINT_COUNT;
    toleranceDeg *= 1.5
  ) {
    lines = lines.map((points) => simplifyLine(points, toleranceDeg));
  }
  return lines;
}

/** Ignores a sample that is not later than the route's end, or that has not moved. */
export function extendLiveRoute(
  route: LiveRoute,
  { atMs, latitudeDeg, longitudeDeg }: RecordedSample,
): LiveRoute {
  if (latitudeDeg === null || longitudeDeg === null || atMs <= route.lastPointAtMs) return route;
  const point: Position = [latitudeDeg, longitudeDeg];
  const lastPoint = route.tail.at(-1);
  if (!lastPoint) return { ...route, tail: [point], lastPointAtMs: atMs };
  const stepM = calculateHaversineM(...lastPoint, ...point);
  if (stepM === 0) return route;
  const isConnected = stepM <= MAX_DRAWN_STEP_M;
  if (isConnected && route.tail.length < MAX_TAIL_POINT_COUNT) {
    return { history: route.history, tail: [...route.tail, point], lastPointAtMs: atMs };
  }
  return {
    history: moveTailToHistory(route),
    tail: isConnected ? [lastPoint, point] : [point],
    lastPointAtMs: atMs,
  };
}
