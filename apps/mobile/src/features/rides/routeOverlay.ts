import type { Position } from '@cycling/core/rides/geo';
import type { RouteSection } from '@cycling/core/rides/timeline';
import type { UnitFormatter } from '../../ui/format/units';
import type { RouteSegment } from '../../ui/map/routeMapProps';
import { ZONE_STYLES } from '../../ui/zones';

export type RouteOverlay = 'speedMs' | 'hr';

/** From the lowest class to the highest, for speed as for heart rate. */
export const OVERLAY_COLORS = ZONE_STYLES.hr.map(({ color }) => color);
const NO_VALUE_COLOR = '#FFFFFF';

/** Ascending whole numbers of the speed unit that divide the moving sections into five classes of similar size. */
export function getSpeedBoundsMs(
  sections: readonly RouteSection[],
  { fromSi, toSi }: Pick<UnitFormatter, 'fromSi' | 'toSi'>,
): number[] {
  const speeds = sections
    .map(({ speedMs }) => Math.floor(fromSi(speedMs ?? 0)))
    .filter((speed) => speed > 0)
    .sort((first, second) => first - second);
  let bound = 0;
  return OVERLAY_COLORS.slice(1).map((_, index) => {
    const quantile = speeds[Math.floor(((index + 1) * speeds.length) / OVERLAY_COLORS.length)];
    bound = Math.max(bound + 1, quantile ?? 0);
    return toSi(bound);
  });
}

/** Joins neighbouring sections of one class. `lowerBounds` start the second class to the fifth. */
export function colorRoute(
  sections: readonly RouteSection[],
  overlay: RouteOverlay,
  lowerBounds: readonly number[],
): RouteSegment[] {
  const segments: { color: string; points: Position[] }[] = [];
  for (const { positions, continuesPrevious, [overlay]: value } of sections) {
    const color =
      value === null
        ? NO_VALUE_COLOR
        : OVERLAY_COLORS[lowerBounds.filter((bound) => value >= bound).length]!;
    const previousSegment = segments.at(-1);
    if (continuesPrevious && previousSegment?.color === color)
      previousSegment.points.push(...positions.slice(1));
    else segments.push({ color, points: [...positions] });
  }
  return segments;
}
