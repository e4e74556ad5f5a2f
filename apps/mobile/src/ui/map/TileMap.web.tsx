import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useColors } from '../theme';
import {
  type MapPoint,
  MARKER_RADIUS,
  ROUTE_CASING_WIDTH,
  ROUTE_WIDTH,
  type RouteMapProps,
  type RouteSegment,
} from './routeMapProps';
import './tiles.css';

const TILE_URL =
  process.env.EXPO_PUBLIC_MAP_TILE_URL ?? 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
const ATTRIBUTION =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a> contributors';
const FOLLOW_ZOOM = 15;

function toLatLng([latitude, longitude]: MapPoint): Leaflet.LatLngTuple {
  return [latitude, longitude];
}

function RouteLine({ map, points, color }: RouteSegment & { readonly map: Leaflet.Map }): null {
  const { accent, onAccent } = useColors();
  useEffect(() => {
    const latLngs = points.map(toLatLng);
    const casing = Leaflet.polyline(latLngs, {
      color: onAccent,
      weight: ROUTE_CASING_WIDTH,
      interactive: false,
    })
      .addTo(map)
      .bringToBack();
    const line = Leaflet.polyline(latLngs, {
      color: color ?? accent,
      weight: ROUTE_WIDTH,
      interactive: false,
    }).addTo(map);
    return () => [casing, line].forEach((layer) => layer.remove());
  }, [map, points, color, accent, onAccent]);
  return null;
}

export default function TileMap({ segments, marker, followsMarker }: RouteMapProps): ReactNode {
  const { accent, onAccent } = useColors();
  const [map, setMap] = useState<Leaflet.Map | null>(null);

  const attachMap = useCallback(
    (element: HTMLDivElement) => {
      const leafletMap = Leaflet.map(element, {
        scrollWheelZoom: false,
        zoomSnap: 0.25,
        zoomAnimation: false,
        zoomControl: false,
      }).setView([0, 0], 1);
      leafletMap.attributionControl.setPrefix(false);
      if (!followsMarker) Leaflet.control.zoom({ position: 'topright' }).addTo(leafletMap);
      if (TILE_URL)
        Leaflet.tileLayer(TILE_URL, {
          attribution: ATTRIBUTION,
          referrerPolicy: 'strict-origin',
        }).addTo(leafletMap);
      const resizeObserver = new ResizeObserver(
        () => element.clientWidth > 0 && leafletMap.invalidateSize(),
      );
      resizeObserver.observe(element);
      setMap(leafletMap);
      return () => {
        resizeObserver.disconnect();
        leafletMap.remove();
      };
    },
    [followsMarker],
  );

  useEffect(() => {
    if (!map || followsMarker || segments.length === 0) return;
    const bounds = Leaflet.latLngBounds(segments.flatMap(({ points }) => points.map(toLatLng)));
    const fitRoute = (): void =>
      void map.fitBounds(bounds, { padding: [20, 20], maxZoom: 17, animate: false });
    fitRoute();
    map.on('resize', fitRoute);
    return () => void map.off('resize', fitRoute);
  }, [map, followsMarker, segments]);

  useEffect(() => {
    if (!map || !marker) return;
    if (followsMarker) map.setView(toLatLng(marker), FOLLOW_ZOOM, { animate: false });
    const dot = Leaflet.circleMarker(toLatLng(marker), {
      pane: 'markerPane',
      radius: MARKER_RADIUS,
      color: onAccent,
      fillColor: accent,
      fillOpacity: 1,
      interactive: false,
      className: 'route-marker',
    }).addTo(map);
    return () => void dot.remove();
  }, [map, marker, followsMarker, accent, onAccent]);

  return (
    <>
      <div ref={attachMap} className="route-map" />
      {map && segments.map((segment, index) => <RouteLine key={index} map={map} {...segment} />)}
    </>
  );
}
