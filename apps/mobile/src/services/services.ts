import type { Unsubscribe } from '@cycling/core/observable';
import type { AuthorizationBrowser } from './authorization';
import type { HrPeripheral } from './broadcast';
import type { Clock } from './clock';
import type { AudioDucker, HapticOutput, SpeechOutput } from './coaching';
import type { SqlConnection } from './database';
import type { EarbudHrSource } from './earbuds';
import type { EntitlementSource } from './entitlement';
import type { FilePicker, FileSharer } from './files';
import type { HealthSource } from './health';
import type { KeyValueStore } from './keyValueStore';
import type { AppLifecycle } from './lifecycle';
import type { LocationSource } from './location';
import type { LockScreen } from './lockScreen';
import type { ReminderScheduler } from './reminders';
import type { Printer } from './printer';
import type { SensorSource } from './sensors';
import type { SpotifyGateway } from './spotify';
import type { WatchLink } from './watch';
import type { WidgetPublisher } from './widgets';

/** Everything that an entry hands to `createRuntime`. Null: the platform lacks the capability. */
export interface Services {
  readonly apiUrl: string;
  readonly authorizationBrowser: AuthorizationBrowser;
  readonly audioDucker: AudioDucker | null;
  readonly clock: Clock;
  readonly earbudHrSource: EarbudHrSource | null;
  readonly entitlementSource: EntitlementSource | null;
  readonly filePicker: FilePicker;
  readonly fileSharer: FileSharer;
  readonly generateId: () => string;
  readonly haptics: HapticOutput;
  readonly healthSource: HealthSource | null;
  readonly hrPeripheral: HrPeripheral | null;
  /** Keeps the screen on until the returned function is called. */
  readonly keepScreenAwake: () => Unsubscribe;
  readonly lifecycle: AppLifecycle;
  readonly locationSource: LocationSource;
  readonly lockScreen: LockScreen | null;
  readonly openDatabase: () => Promise<SqlConnection>;
  readonly preferences: KeyValueStore;
  readonly printer: Printer;
  /** ISO 3166-1 alpha-2. */
  readonly regionCode: string | null;
  readonly reminderScheduler: ReminderScheduler | null;
  readonly secrets: KeyValueStore;
  readonly sensorSource: SensorSource | null;
  readonly speech: SpeechOutput;
  readonly spotify: SpotifyGateway | null;
  readonly watchLink: WatchLink | null;
  readonly widgetPublisher: WidgetPublisher | null;
}
