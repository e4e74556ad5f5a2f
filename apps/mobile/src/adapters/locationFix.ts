import type { LocationFix } from '@cycling/core/recording/gpsFilter';
import type { LocationObject } from 'expo-location';

/** expo-location's objects have the shape of a browser's `GeolocationPosition`. */
export function toLocationFix({ timestamp, coords }: LocationObject): LocationFix {
  return {
    atMs: timestamp,
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    // iOS marks an invalid altitude with a negative accuracy.
    altitudeM: (coords.altitudeAccuracy ?? 0) < 0 ? null : coords.altitude,
    accuracyM: coords.accuracy,
    speedMs: coords.speed,
  };
}
