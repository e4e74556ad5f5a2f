import { createTaskQueue } from '@cycling/core/taskQueue';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import type { LocationListener, LocationSource } from '../services/location';
import type { PermissionStatus } from '../services/permission';
import { toLocationFix } from './locationFix';

const TASK_NAME = 'ride-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: 1000,
  // Auto-pause needs fixes while the rider stands still, and iOS never resumes paused updates by itself.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, the while-in-use permission is enough on Android.
  foregroundService: {
    notificationTitle: 'Recording your ride',
    notificationBody: 'Open the app to pause or finish.',
    killServiceOnDestroy: false,
  },
};

function toPermissionStatus({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createLocationSource(): LocationSource {
  const enqueueTask = createTaskQueue();
  let listener: LocationListener | null = null;
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),
    startUpdates(value) {
      listener = value;
      return enqueueTask(async () => {
        // Android refuses to start the service from the background, where a relaunch finds updates running.
        if (
          AppState.currentState !== 'active' &&
          (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
        )
          return;
        if (!(await Location.hasServicesEnabledAsync()))
          throw new Error('Location services are disabled');
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
      });
    },
    stopUpdates() {
      listener = null;
      return enqueueTask(async () => {
        if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
          await Location.stopLocationUpdatesAsync(TASK_NAME);
      });
    },
    registerBackgroundTask(onRelaunch) {
      defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
        if (!listener) await onRelaunch();
        if (!error) listener?.onFixes(data.locations.map(toLocationFix));
        else if (!(await Location.getForegroundPermissionsAsync()).granted) listener?.onDenied();
      });
    },
  };
}
