import {
  startWatchApp,
  WorkoutActivityType,
  WorkoutSessionLocationType,
} from '@kingstinct/react-native-healthkit';
import type { WatchLink } from '../services/watch';
import { getNativeModule } from './nativeModules';

export const watchLink: WatchLink = {
  getInstallation: () => getNativeModule('WatchLink').getInstallation(),
  onRequest(listener) {
    const nativeModule = getNativeModule('WatchLink');
    const subscription = nativeModule.addListener('onRequest', ({ requestId, json }) =>
      listener(json, (replyJson) => {
        nativeModule.sendReply(requestId, replyJson).catch(console.warn);
      }),
    );
    return () => subscription.remove();
  },
  publishContext(json) {
    getNativeModule('WatchLink').publishContext(json).catch(console.warn);
  },
  async launchWatchApp(isIndoor) {
    await startWatchApp({
      activityType: WorkoutActivityType.cycling,
      locationType: WorkoutSessionLocationType[isIndoor ? 'indoor' : 'outdoor'],
    });
  },
};
