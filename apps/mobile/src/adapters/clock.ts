import type { Clock } from '../services/clock';

/** setTimeout fires at once for a delay that overflows a signed 32-bit integer. */
export const MAX_TIMEOUT_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMin: (atMs) => 0 - new Date(atMs).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, Math.min(delayMs, MAX_TIMEOUT_MS));
    return () => clearTimeout(timeoutId);
  },
};
