import type { TimeZone } from '@cycling/core/time/instant';

/** The only source of time for use cases, so that tests and the simulator can move it. */
export interface Clock extends TimeZone {
  /** Unix time. */
  getNowMs(): number;
  /** Calls `callback` once after at least `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
