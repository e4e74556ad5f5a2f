import type { LocationSource } from '../services/location';
import type { PermissionStatus } from '../services/permission';
import { toLocationFix } from './locationFix';

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser prompts only for a position. The timeout starts after the rider has answered. */
function requestPermission(): Promise<PermissionStatus> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 1 },
    ),
  );
}

export function createLocationSource(): LocationSource {
  let watchId: number | null = null;

  function clearWatch(): void {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    getPermission,
    requestPermission,
    async startUpdates({ onFixes, onDenied }) {
      clearWatch();
      watchId = navigator.geolocation.watchPosition(
        (position) => onFixes([toLocationFix(position)]),
        (error) => error.code === error.PERMISSION_DENIED && onDenied(),
        { enableHighAccuracy: true },
      );
    },
    stopUpdates: async () => clearWatch(),
    registerBackgroundTask: null,
  };
}
