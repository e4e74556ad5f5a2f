import type { HealthSample, HealthSampleType } from '@cycling/core/recovery/healthSample';
import { createInstant, type TimeZone } from '@cycling/core/time/instant';
import type { TimeInterval } from '@cycling/core/time/intervals';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import type { HealthSource } from '../../services/health';
import type { RiderContext } from '../riderContext';
import type { HealthWeight } from '../weight/healthWeights';

export interface SyncContext extends RiderContext {
  readonly source: HealthSource;
  readonly readableTypes: readonly HealthSampleType[];
}

export function getUtcDay(atMs: number): number {
  return Math.floor(atMs / MS_PER_DAY);
}

export function createHealthWeight(
  { id, startAtMs, utcOffsetMin, value }: HealthSample,
  timeZone: TimeZone,
): HealthWeight {
  const instant = createInstant(startAtMs, utcOffsetMin ?? timeZone.getUtcOffsetMin(startAtMs));
  return { ...instant, id, weightKg: value };
}

/** Holds one page at a time. A type that may not be read has no samples. */
export async function forEachSample(
  { source, readableTypes }: SyncContext,
  type: HealthSampleType,
  interval: TimeInterval,
  handleSample: (sample: HealthSample) => void,
): Promise<void> {
  if (!readableTypes.includes(type)) return;
  let pageToken: string | null = null;
  do {
    const { samples, nextPageToken } = await source.readSamples(type, interval, pageToken);
    samples.forEach(handleSample);
    pageToken = nextPageToken;
  } while (pageToken !== null);
}

/** Ascending by start. */
export async function listSamples(
  context: SyncContext,
  type: HealthSampleType,
  interval: TimeInterval,
): Promise<HealthSample[]> {
  const samples: HealthSample[] = [];
  await forEachSample(context, type, interval, (sample) => samples.push(sample));
  return samples.sort((first, second) => first.startAtMs - second.startAtMs);
}
