import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Services } from '../services/services';
import { authorizationBrowser } from './authorizationBrowser';
import { audioDucker } from './audioDucker';
import { systemClock } from './clock';
import { haptics, speech } from './coaching';
import { openDatabase } from './database';
import { createEarbudHrSource } from './earbudHrSource';
import { createEntitlementSource } from './entitlementSource';
import { filePicker, fileSharer } from './files';
import { createHealthSource } from './healthSource';
import { createHrPeripheral } from './hrPeripheral';
import { keepScreenAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { createLocationSource } from './locationSource';
import { createLockScreen } from './lock-screen/lockScreen';
import { createReminderScheduler } from './reminderScheduler';
import { printer } from './printer';
import { secrets } from './secrets';
import { createSensorSource } from './sensorSource';
import { createSpotifyGateway } from './spotifyGateway';
import { watchLink } from './watchLink';
import { createWidgetPublisher } from './widgets/widgetPublisher';

/** The real implementation of every service on this platform. None starts work until it is called. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    authorizationBrowser,
    audioDucker,
    clock: systemClock,
    earbudHrSource: createEarbudHrSource(),
    entitlementSource: createEntitlementSource(),
    filePicker,
    fileSharer,
    generateId: randomUUID,
    haptics,
    healthSource: createHealthSource(),
    hrPeripheral: createHrPeripheral(),
    keepScreenAwake,
    lifecycle,
    locationSource: createLocationSource(),
    lockScreen: createLockScreen(),
    openDatabase,
    preferences: AsyncStorage,
    printer,
    regionCode: getLocales()[0].regionCode,
    reminderScheduler: createReminderScheduler(),
    secrets,
    sensorSource: createSensorSource(AsyncStorage),
    speech,
    spotify: createSpotifyGateway(),
    watchLink,
    widgetPublisher: createWidgetPublisher(),
  };
}
