import { AppRegistry, PermissionsAndroid } from 'react-native';
import type { LockScreen, OngoingActivity } from '../../services/lockScreen';
import { formatQuantity, MISSING_VALUE } from '../../ui/format/numbers';
import { getNativeModule, type NotificationContent } from '../nativeModules';
import { createRideContent, LIVE_RIDE_URL } from './rideContent';

/** RideService.kt starts the task of this name. */
const TASK_NAME = 'ride-service';

const FIXED_CONTENTS = {
  hrRecovery: {
    title: 'Ride saved',
    text: 'Keep your sensor on for a minute to measure heart rate recovery.',
    url: 'cyclingtracker://',
  },
  broadcast: {
    title: 'Broadcasting your heart rate',
    text: 'Open the app to stop.',
    url: 'cyclingtracker://broadcast',
  },
};

function createNotificationContent(activity: OngoingActivity): NotificationContent {
  if (!('movingSec' in activity))
    return { ...FIXED_CONTENTS[activity.status], timerStartAtMs: null };
  const {
    title,
    duration,
    timerStartAtMs = null,
    distance,
    hr,
    power,
  } = createRideContent(activity);
  const figures = [distance, hr, power]
    .map(formatQuantity)
    .filter((text) => text !== MISSING_VALUE);
  const text = (timerStartAtMs === null ? [duration, ...figures] : figures).join(' · ');
  return { title, text, url: LIVE_RIDE_URL, timerStartAtMs };
}

export function createLockScreen(): LockScreen | null {
  const taskResolvers: (() => void)[] = [];
  let isActive = false;

  /** React Native runs timers behind a paused activity only while a headless task is pending. */
  async function waitUntilEnded(): Promise<void> {
    if (isActive) await new Promise<void>((resolve) => taskResolvers.push(resolve));
  }

  return {
    // Android drops updates of a notification that come several times a second.
    updateIntervalMs: 2000,
    async showActivity(activity) {
      isActive = true;
      // From Android 14, the connectedDevice type throws a SecurityException without this permission.
      const usesBluetooth = await PermissionsAndroid.check(
        PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
      );
      await getNativeModule('RideService').showNotification(
        createNotificationContent(activity),
        usesBluetooth,
      );
    },
    async endActivity() {
      isActive = false;
      taskResolvers.splice(0).forEach((resolve) => resolve());
      await getNativeModule('RideService').stopService();
    },
    registerBackgroundTask: () => AppRegistry.registerHeadlessTask(TASK_NAME, () => waitUntilEnded),
  };
}
