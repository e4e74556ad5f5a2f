import { requireNativeModule } from 'expo';
import type { PeripheralState } from '../services/broadcast';
import type { HrMeasurement } from '../services/earbuds';
import type { WatchInstallation } from '../services/watch';

export interface NotificationContent {
  readonly title: string;
  readonly text: string;
  /** Opened by a tap. */
  readonly url: string;
  /** The instant from which the system counts the duration up. Null shows no timer. */
  readonly timerStartAtMs: number | null;
}

interface WatchRequestEvent {
  readonly requestId: string;
  readonly json: string;
}

/** The local Expo modules of apps/mobile/modules, by name. A test compares them with their sources. */
interface NativeModules {
  /** Android only. */
  AudioFocus: {
    requestFocus(): Promise<void>;
    abandonFocus(): Promise<void>;
  };
  /** iOS only. */
  BackupExclusion: {
    excludeDirectory(path: string): Promise<void>;
  };
  /** iOS only. */
  EarbudHeartRate: {
    startSession(isIndoor: boolean): Promise<void>;
    stopSession(): Promise<void>;
    addListener(
      event: 'onMeasurement',
      listener: (value: HrMeasurement) => void,
    ): { remove(): void };
    addListener(event: 'onFailure', listener: (error: unknown) => void): { remove(): void };
  };
  HrPeripheral: {
    startAdvertising(name: string): Promise<void>;
    notifySubscribers(bytes: Uint8Array): Promise<void>;
    stopAdvertising(): Promise<void>;
    addListener(
      event: 'onStateChange',
      listener: (state: PeripheralState) => void,
    ): { remove(): void };
  };
  /** Android only. */
  RideService: {
    /** Starts the foreground service unless it is running. */
    showNotification(content: NotificationContent, usesBluetooth: boolean): Promise<void>;
    stopService(): Promise<void>;
  };
  /** iOS only. */
  WatchLink: {
    getInstallation(): Promise<WatchInstallation>;
    sendReply(requestId: string, json: string): Promise<void>;
    publishContext(json: string): Promise<void>;
    addListener(
      event: 'onRequest',
      listener: (event: WatchRequestEvent) => void,
    ): { remove(): void };
  };
}

export function getNativeModule<Name extends keyof NativeModules>(name: Name): NativeModules[Name] {
  return requireNativeModule<NativeModules[Name]>(name);
}
