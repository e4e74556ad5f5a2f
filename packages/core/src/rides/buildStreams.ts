import type { TimeInterval } from '../time/intervals';
import { createChannels } from './channels';
import { deriveMotionChannels, normalizeDistance } from './motion';
import { assertSampleCount, createRideStreams, type RideRecord } from './samples';
import { RIDE_CHANNELS, type RideStreams } from './streams';

/** The longest time for which a record's values stand in for the following seconds. */
const MAX_HOLD_SEC = 30;
const MAX_HOLD_AT_1_HZ_SEC = 5;
const MIN_1_HZ_INTERVAL_SHARE = 0.9;

export interface RideRecording {
  /** In any order and at any rate. */
  readonly records: readonly RideRecord[];
  /** From a timer stop to the next start. Records at either bound are kept. */
  readonly pauses?: readonly TimeInterval[];
  readonly lapStartsAtMs?: readonly number[];
}

function floorToSecond(atMs: number): number {
  return Math.floor(atMs / 1000) * 1000;
}

/** Returns at most one record per whole second, ascending. A later value replaces an earlier one. */
function mergeRecordsBySecond(records: readonly RideRecord[]): RideRecord[] {
  const isSorted = records.every((record, index) => record.atMs >= (records[index - 1]?.atMs ?? 0));
  const sortedRecords = isSorted
    ? records
    : [...records].sort((first, second) => first.atMs - second.atMs);
  const mergedRecords: RideRecord[] = [];
  let previousRecord: RideRecord | undefined;
  for (const record of sortedRecords) {
    const atMs = floorToSecond(record.atMs);
    if (previousRecord?.atMs === atMs) {
      previousRecord = { ...mergedRecords.pop()! };
      for (const channel of RIDE_CHANNELS) {
        if (Number.isFinite(record[channel])) previousRecord[channel] = record[channel];
      }
    } else {
      previousRecord = atMs === record.atMs ? record : { ...record, atMs };
    }
    mergedRecords.push(previousRecord);
  }
  return mergedRecords;
}

function getMaxHoldMs(records: readonly RideRecord[]): number {
  let oneSecondCount = 0;
  for (let index = 1; index < records.length; index++) {
    if (records[index]!.atMs - records[index - 1]!.atMs === 1000) oneSecondCount++;
  }
  const is1Hz = oneSecondCount > MIN_1_HZ_INTERVAL_SHARE * (records.length - 1);
  return (is1Hz ? MAX_HOLD_AT_1_HZ_SEC : MAX_HOLD_SEC) * 1000;
}

/** Repeats each record until the next record or pause, and drops those inside a pause. */
function holdRecords(records: RideRecord[], pauses: readonly TimeInterval[]): RideRecord[] {
  const maxHoldMs = getMaxHoldMs(records);
  const sortedPauses = pauses
    .map((pause) => ({ ...pause, endAtMs: floorToSecond(pause.endAtMs) }))
    .sort((first, second) => first.startAtMs - second.startAtMs);
  const samples: RideRecord[] = [];
  let pauseIndex = 0;
  for (let index = 0; index < records.length; index++) {
    const record = records[index]!;
    while ((sortedPauses[pauseIndex]?.endAtMs ?? Infinity) <= record.atMs) pauseIndex++;
    const pauseAtMs = sortedPauses[pauseIndex]?.startAtMs ?? Infinity;
    if (record.atMs > pauseAtMs) continue;
    samples.push(record);
    const holdMs = Math.min(records[index + 1]?.atMs ?? Infinity, pauseAtMs) - record.atMs;
    if (holdMs <= 1000 || holdMs > maxHoldMs) continue;
    assertSampleCount(samples.length);
    for (let delayMs = 1000; delayMs < holdMs; delayMs += 1000) {
      samples.push({ ...record, atMs: record.atMs + delayMs });
    }
  }
  return samples;
}

/** Resamples the records of a ride file to 1 Hz. A gap that is too long to hold is a pause. */
export function buildRideStreams(recording: RideRecording): RideStreams {
  const { records, pauses = [], lapStartsAtMs = [] } = recording;
  const samples = holdRecords(mergeRecordsBySecond(records), pauses);
  const streams = createRideStreams(samples, lapStartsAtMs.map(floorToSecond));
  const channels = createChannels((channel) => {
    const recordedValues = streams.channels[channel];
    const values =
      recordedValues && channel === 'distanceM'
        ? normalizeDistance(recordedValues, streams.offsetsSec)
        : recordedValues;
    const isCoordinate = channel === 'latitudeDeg' || channel === 'longitudeDeg';
    // Devices write zeros throughout for a sensor that they do not have.
    return isCoordinate || values?.some(Boolean) ? values : undefined;
  });
  return deriveMotionChannels({ ...streams, channels });
}

/**
 * Builds the streams of a workout whose channels were sampled independently, as in a health store.
 * Each second of `interval` outside a pause gets a sample, and each value holds for up to 30 s.
 */
export function buildWorkoutStreams(interval: TimeInterval, recording: RideRecording): RideStreams {
  const startAtMs = floorToSecond(interval.startAtMs);
  const sampleCount = Math.max(0, Math.round((interval.endAtMs - interval.startAtMs) / 1000));
  assertSampleCount(sampleCount);
  const samples = Array.from({ length: sampleCount }, (_, index): RideRecord => ({
    atMs: startAtMs + index * 1000,
  }));
  const descendingRecords = mergeRecordsBySecond(recording.records).reverse();
  for (const channel of RIDE_CHANNELS) {
    let nextIndex = sampleCount;
    for (const record of descendingRecords) {
      if (!Number.isFinite(record[channel])) continue;
      const recordIndex = (record.atMs - startAtMs) / 1000;
      const endIndex = Math.min(nextIndex, recordIndex + MAX_HOLD_SEC);
      for (let index = Math.max(0, recordIndex); index < endIndex; index++) {
        samples[index]![channel] = record[channel];
      }
      nextIndex = Math.min(nextIndex, recordIndex);
    }
  }
  return buildRideStreams({ ...recording, records: samples });
}
