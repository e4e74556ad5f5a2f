import { median } from 'simple-statistics';
import type { RideRecord } from '../rides/samples';
import { MS_PER_MINUTE } from '../time/localDate';
import type { HealthSample } from './healthSample';

const MAX_SAMPLING_INTERVAL_MS = 5 * MS_PER_MINUTE;

/**
 * One record for each second that one source's ascending `samples` cover. Many wearables share a value
 * only every minute or two, so a sample covers its source's usual interval; a longer gap stays a gap.
 */
export function createSampleRecords(
  channel: 'hr' | 'powerW',
  samples: readonly HealthSample[],
): RideRecord[] {
  const gapsMs = samples
    .slice(1)
    .map(({ startAtMs }, index) => startAtMs - samples[index]!.startAtMs);
  const intervalMs = gapsMs.length > 0 ? Math.min(median(gapsMs), MAX_SAMPLING_INTERVAL_MS) : 0;
  return samples.flatMap(({ startAtMs, endAtMs, value }, index) => {
    const durationMs = Math.max(
      endAtMs - startAtMs,
      Math.min(intervalMs, gapsMs[index] ?? Infinity),
    );
    return Array.from({ length: Math.max(1, Math.floor(durationMs / 1000)) }, (_, offsetSec) => ({
      atMs: startAtMs + offsetSec * 1000,
      [channel]: value,
    }));
  });
}
