import type { Unsubscribe } from '@cycling/core/observable';

export type WatchInstallation = 'unpaired' | 'notInstalled' | 'installed';

/** Carries the JSON messages of `@cycling/formats/watch/protocol`. */
export interface WatchLink {
  getInstallation(): Promise<WatchInstallation>;
  /** The watch repeats a request that gets no reply. */
  onRequest(listener: (json: string, sendReply: (json: string) => void) => void): Unsubscribe;
  /** The system delivers the latest context when it can, also to a watch app that is not running. */
  publishContext(json: string): void;
  /** Opens the watch app with its sensors running. */
  launchWatchApp(isIndoor: boolean): Promise<void>;
}
