import type { RecordedSample } from '@cycling/core/recording/sample';

export const HR_ALERT_DELAY_SEC = 30;
/** Bridges dropouts, and the seconds that a watch has not delivered yet. */
const SEARCH_WINDOW_SEC = 2 * HR_ALERT_DELAY_SEC;

/** Up to `HR_ALERT_DELAY_SEC` values, newest first. */
export function listRecentHeartRates(samples: readonly RecordedSample[]): number[] {
  const windowStartMs = (samples.at(-1)?.atMs ?? 0) - SEARCH_WINDOW_SEC * 1000;
  return samples
    .slice(-SEARCH_WINDOW_SEC)
    .flatMap(({ atMs, hr }) => (hr !== null && atMs > windowStartMs ? hr : []))
    .slice(-HR_ALERT_DELAY_SEC)
    .reverse();
}
