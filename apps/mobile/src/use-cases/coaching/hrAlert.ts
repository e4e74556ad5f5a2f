import type { RecordedSample } from '@cycling/core/recording/sample';

export const HR_ALERT_DELAY_SEC = 30;
/** Bridges dropouts, and the seconds that a watch has not delivered yet. */
const SEARCH_WINDOW_SEC = 2 * HR_ALERT_DELAY_SEC;

/** Up to `HR_ALERT_DELAY_SEC` values, newest first, none of them from before `earliestMs`. */
export function listRecentHeartRates(
  samples: readonly RecordedSample[],
  nowMs: number,
  earliestMs: number,
): number[] {
  const windowStartMs = Math.max(earliestMs, nowMs - SEARCH_WINDOW_SEC * 1000);
  return samples
    .slice(-SEARCH_WINDOW_SEC)
    .flatMap(({ atMs, hr }) => (hr !== null && atMs >= windowStartMs ? hr : []))
    .slice(-HR_ALERT_DELAY_SEC)
    .reverse();
}
