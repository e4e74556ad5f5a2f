import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { useColors } from '../theme';
import {
  type MapPoint,
  MARKER_RADIUS,
  ROUTE_WIDTH,
  type RouteMapProps,
  type RouteSegment,
} from './routeMapProps';

interface RouteOutlineProps extends RouteMapProps {
  readonly width: number;
  readonly height: number;
  readonly strokeWidth?: number;
}

/** An equirectangular projection that centres the route in the box. */
function createProjection(
  segments: readonly RouteSegment[],
  width: number,
  height: number,
): (point: MapPoint) => [number, number] {
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const { points } of segments) {
    for (const [latitude, longitude] of points) {
      south = Math.min(south, latitude);
      north = Math.max(north, latitude);
      west = Math.min(west, longitude);
      east = Math.max(east, longitude);
    }
  }
  const longitudeScale = Math.cos((((south + north) / 2) * Math.PI) / 180);
  const pixelsPerDegree =
    0.8 / Math.max(((east - west) * longitudeScale) / width, (north - south) / height, 1e-7);
  return ([latitude, longitude]) => [
    width / 2 + (longitude - (west + east) / 2) * longitudeScale * pixelsPerDegree,
    height / 2 - (latitude - (south + north) / 2) * pixelsPerDegree,
  ];
}

/** A route on a plain background: a thumbnail, or the map where there are no tiles. */
export function RouteOutline({
  segments,
  marker,
  width,
  height,
  strokeWidth = ROUTE_WIDTH,
}: RouteOutlineProps): ReactNode {
  const colors = useColors();
  const projectPoint = useMemo(
    () => createProjection(segments, width, height),
    [segments, width, height],
  );
  const lines = useMemo(
    () =>
      segments.map(({ points, color }, index) => (
        <Polyline
          key={index}
          points={points.map(projectPoint).join(' ')}
          fill="none"
          stroke={color ?? colors.text}
        />
      )),
    [segments, projectPoint, colors],
  );
  const [markerX, markerY] =
    marker && segments.length > 0 ? projectPoint(marker) : [width / 2, height / 2];
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <G strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          {lines}
        </G>
        {marker && (
          <Circle
            cx={markerX}
            cy={markerY}
            r={MARKER_RADIUS}
            fill={colors.accent}
            stroke={colors.onAccent}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  );
}
