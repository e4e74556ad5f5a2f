import type { Unsubscribe } from '@cycling/core/observable';

export interface AppLifecycle {
  /** False in a browser, where neither a sensor nor a watch delivers data to a suspended app. */
  readonly hasBackgroundDelivery: boolean;
  onForeground(listener: () => void): Unsubscribe;
  /** Fires when the device regains a network connection. */
  onOnline(listener: () => void): Unsubscribe;
}
