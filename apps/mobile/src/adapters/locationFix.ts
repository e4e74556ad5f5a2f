import type { LocationFix } from '@cycling/core/recording/gpsFilter';
import type { LocationObject } from 'expo-location';

/** An unknown altitude has a negative accuracy on iOS. On Android, both values are 0. */
function getAltitudeM({ altitude, altitudeAccuracy }: LocationObject['coords']): number | null {
  const isUnknown = (altitudeAccuracy ?? 0) < 0 || (altitude === 0 && !altitudeAccuracy);
  return isUnknown ? null : altitude;
}

/** expo-location's objects have the shape of a browser's `GeolocationPosition`. */
export function toLocationFix({ timestamp, coords }: LocationObject): LocationFix {
  return {
    atMs: timestamp,
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    altitudeM: getAltitudeM(coords),
    accuracyM: coords.accuracy,
    speedMs: coords.speed,
  };
}
