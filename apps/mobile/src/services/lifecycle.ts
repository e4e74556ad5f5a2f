import type { Unsubscribe } from '@cycling/core/observable';

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
  /** Fires when the device regains a network connection. */
  onOnline(listener: () => void): Unsubscribe;
}
