import {
  startWatchApp,
  WorkoutActivityType,
  WorkoutSessionLocationType,
} from '@kingstinct/react-native-healthkit';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WatchLink } from '../services/watch';

/** Each payload is `{ json }`, because a property list cannot hold null. */
export const watchLink: WatchLink = {
  async getInstallation() {
    if (!(await getIsPaired())) return 'unpaired';
    return (await getIsWatchAppInstalled()) ? 'installed' : 'notInstalled';
  },
  onRequest: (listener) =>
    watchEvents.on('message', (payload, sendPayload) => {
      if (typeof payload.json === 'string' && sendPayload)
        listener(payload.json, (json) => sendPayload({ json }));
    }),
  publishContext: (json) => updateApplicationContext({ json }),
  async launchWatchApp(isIndoor) {
    await startWatchApp({
      activityType: WorkoutActivityType.cycling,
      locationType: WorkoutSessionLocationType[isIndoor ? 'indoor' : 'outdoor'],
    });
  },
};
