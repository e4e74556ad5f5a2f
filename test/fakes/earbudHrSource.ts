import type { EarbudHrSource, EarbudSessionOptions } from '@cycling/mobile/src/services/earbuds';
import type { StartWatchSensors } from './watch';

const MEASUREMENT_INTERVAL_MS = 5000;

export interface FakeEarbudHrSource extends EarbudHrSource {
  isAccessGranted: boolean;
  session: EarbudSessionOptions | null;
}

export function createFakeEarbudHrSource(startSensors: StartWatchSensors): FakeEarbudHrSource {
  const source: FakeEarbudHrSource = {
    isAccessGranted: true,
    session: null,
    requestAccess: async () => source.isAccessGranted,
    startSession(options) {
      source.session = options;
      const stopSensors = startSensors(({ atMs, hr }) => {
        if (hr && atMs % MEASUREMENT_INTERVAL_MS === 0) options.onMeasurement({ atMs, hr });
      });
      return () => {
        source.session = null;
        stopSensors();
      };
    },
  };
  return source;
}
