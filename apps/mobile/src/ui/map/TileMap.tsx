import Constants from 'expo-constants';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';
import { useColors } from '../theme';
import {
  type MapPoint,
  MARKER_RADIUS,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  type RouteMapProps,
} from './routeMapProps';
import { RouteOutline } from './RouteOutline';

const FOLLOW_SPAN_DEG = 0.008;
const EDGE_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

function toLatLng([latitude, longitude]: MapPoint): LatLng {
  return { latitude, longitude };
}

const RouteLine = memo(function RouteLine({
  points,
  color,
  width,
}: {
  points: readonly MapPoint[];
  color: string;
  width: number;
}) {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={ROUTE_CASING_WIDTH - width}
    />
  );
});

function PlatformMap({ segments, marker, followsMarker }: RouteMapProps): ReactNode {
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || followsMarker || segments.length === 0) return;
    const coordinates = segments.flatMap(({ points }) => points.map(toLatLng));
    mapRef.current?.fitToCoordinates(coordinates, { edgePadding: EDGE_PADDING, animated: false });
  }, [isReady, followsMarker, segments]);

  useEffect(() => {
    if (!isReady || !followsMarker || !marker) return;
    mapRef.current?.animateToRegion({
      ...toLatLng(marker),
      latitudeDelta: FOLLOW_SPAN_DEG,
      longitudeDelta: FOLLOW_SPAN_DEG,
    });
  }, [isReady, followsMarker, marker]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      onMapReady={() => setIsReady(true)}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {segments.map(({ points }, index) => (
        <RouteLine
          key={`casing-${index}`}
          points={points}
          color={colors.onAccent}
          width={ROUTE_CASING_WIDTH}
        />
      ))}
      {segments.map(({ points, color = colors.accent }, index) => (
        <RouteLine key={`line-${index}`} points={points} color={color} width={ROUTE_WIDTH} />
      ))}
      {marker && (
        <Marker coordinate={toLatLng(marker)} anchor={{ x: 0.5, y: 0.5 }}>
          <View
            style={{
              padding: MARKER_RADIUS - 2,
              borderRadius: MARKER_RADIUS + 1,
              borderWidth: 3,
              borderColor: colors.onAccent,
              backgroundColor: colors.accent,
            }}
          />
        </Marker>
      )}
    </MapView>
  );
}

export default function TileMap(props: RouteMapProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  // Google Maps crashes the app when the build has no API key.
  const hasTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {layout &&
        (hasTiles ? (
          <PlatformMap {...props} />
        ) : (
          <RouteOutline {...props} width={layout.width} height={layout.height} />
        ))}
    </View>
  );
}
