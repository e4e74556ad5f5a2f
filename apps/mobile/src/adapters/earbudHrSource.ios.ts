import { createTaskQueue } from '@cycling/core/taskQueue';
import {
  AuthorizationStatus,
  authorizationStatusFor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import type { EarbudHrSource } from '../services/earbuds';
import { HEALTH_KIT_TYPES } from './health/healthKitQueries';
import { getNativeModule } from './nativeModules';

const MIN_IOS_VERSION = 26;

export function createEarbudHrSource(): EarbudHrSource | null {
  if (parseInt(String(Platform.Version), 10) < MIN_IOS_VERSION) return null;
  const enqueueTask = createTaskQueue();
  return {
    async requestAccess() {
      const [workoutType] = HEALTH_KIT_TYPES.workout;
      await requestAuthorization({
        toShare: [workoutType],
        toRead: [HEALTH_KIT_TYPES.heartRate[0]],
      });
      return authorizationStatusFor(workoutType) === AuthorizationStatus.sharingAuthorized;
    },
    startSession({ isIndoor, onMeasurement, onFailure }) {
      const nativeModule = getNativeModule('EarbudHeartRate');
      const subscriptions = [
        nativeModule.addListener('onMeasurement', onMeasurement),
        nativeModule.addListener('onFailure', onFailure),
      ];
      enqueueTask(() => nativeModule.startSession(isIndoor)).catch(onFailure);
      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        enqueueTask(() => nativeModule.stopSession()).catch(console.warn);
      };
    },
  };
}
