export type MapPoint = readonly [latitudeDeg: number, longitudeDeg: number];

export interface RouteSegment {
  /** Keep the array's identity while it is unchanged, and the map does not redraw it. */
  readonly points: readonly MapPoint[];
  /** The accent by default. */
  readonly color?: string;
}

export interface RouteMapProps {
  readonly segments: readonly RouteSegment[];
  /** A dot: the rider, or the cursor of a chart. */
  readonly marker?: MapPoint | null;
  /** Keeps `marker` centred instead of fitting the whole route. */
  readonly followsMarker?: boolean;
}

export const ROUTE_WIDTH = 4;
/** A dark line under the route keeps every colour legible on any tile. */
export const ROUTE_CASING_WIDTH = 7;
export const MARKER_RADIUS = 8;
