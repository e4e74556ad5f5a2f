import { createObservable } from '@cycling/core/observable';
import type { Services } from '@cycling/mobile/src/services/services';
import { type ClockState, createFakeClock, type FakeClock } from '../fakes/clock';
import { createCoachingFakes, createFakeAudioDucker } from '../fakes/coaching';
import {
  createFakeFilePicker,
  createFakeFileSharer,
  createFakeLifecycle,
  createMemoryKeyValueStore,
  type FakeFilePicker,
  type FakeFileSharer,
  type FakeLifecycle,
} from '../fakes/deviceServices';
import { createFakeEntitlementSource } from '../fakes/entitlementSource';
import { createFakeLocationSource, type FakeLocationSource } from '../fakes/locationSource';
import { createFakeSensorSource, type FakeSensorSource } from '../fakes/sensorSource';
import { createFakeHealthSource } from '../fakes/healthSource';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '../fakes/reminderScheduler';
import { createFakePrinter, type FakePrinter } from '../fakes/printer';
import { createSqliteConnection } from './sqliteConnection';
import { TEST_NOW, TEST_TIME_ZONE } from './testRider';

/** fetch refuses port 9 without opening a socket, so the backend is unreachable unless msw answers. */
export const TEST_API_URL = 'http://127.0.0.1:9';

export interface TestServices extends Services {
  readonly clock: FakeClock;
  readonly filePicker: FakeFilePicker;
  readonly fileSharer: FakeFileSharer;
  readonly lifecycle: FakeLifecycle;
  readonly locationSource: FakeLocationSource;
  readonly sensorSource: FakeSensorSource;
  readonly reminderScheduler: FakeReminderScheduler;
  readonly printer: FakePrinter;
}

export interface TestServicesOptions extends Partial<TestServices> {
  /** ISO 8601. The clock stands still until the test moves it. */
  readonly now?: string;
  readonly timeZone?: string;
}

export function createTestServices({
  now = TEST_NOW,
  timeZone = TEST_TIME_ZONE,
  ...overrides
}: TestServicesOptions = {}): TestServices {
  const connection = createSqliteConnection();
  const clock =
    overrides.clock ??
    createFakeClock(
      createObservable<ClockState>({ realMs: 0, simulatedMs: Date.parse(now), speed: 0, timeZone }),
    );
  return {
    apiUrl: TEST_API_URL,
    audioDucker: createFakeAudioDucker(),
    authorizationBrowser: { returnUrl: TEST_API_URL, requestAuthorization: async () => null },
    clock,
    earbudHrSource: null,
    entitlementSource: createFakeEntitlementSource(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    generateId: () => crypto.randomUUID(),
    healthSource: createFakeHealthSource(),
    hrPeripheral: null,
    keepScreenAwake: () => () => {},
    lifecycle: createFakeLifecycle(),
    locationSource: createFakeLocationSource(),
    lockScreen: null,
    openDatabase: async () => connection,
    preferences: createMemoryKeyValueStore(),
    printer: createFakePrinter(),
    regionCode: 'DE',
    reminderScheduler: createFakeReminderScheduler(clock),
    secrets: createMemoryKeyValueStore(),
    sensorSource: createFakeSensorSource(),
    spotify: null,
    watchLink: null,
    widgetPublisher: null,
    ...createCoachingFakes(),
    ...overrides,
  };
}
