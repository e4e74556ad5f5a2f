import { groupBy, sumBy } from '../collections';
import { createRideStreams, type RideRecord } from '../rides/samples';
import { getSampleTimeMs } from '../rides/segments';
import { RIDE_CHANNELS, type RideStreams, type RideType } from '../rides/streams';
import { isInInterval } from '../time/intervals';
import { isRunning, listMissedPauses, type ReceivedCommand } from './rideCommands';
import { EFFORT_METRICS, findSecondIndex } from './sample';
import { isShortRide } from './shortRide';

/** With less, a gap in an outdoor ride is an auto-pause. */
const MIN_GAP_DISTANCE_M = 200;

export interface WatchLog {
  readonly type: RideType;
  readonly commands: readonly ReceivedCommand[];
  /** Ascending, pauses included. `atMs` is the end of the second, and `distanceM` may restart. */
  readonly samples: readonly RideRecord[];
}

/** `atMs` is the start of the second, as in a ride. */
type WatchSecond = RideRecord & { readonly stepM: number };

function listMovingSeconds({ commands, samples }: WatchLog): WatchSecond[] {
  let commandIndex = -1;
  return samples.flatMap(({ distanceM, ...sample }, index) => {
    while ((commands[commandIndex + 1]?.atMs ?? Infinity) < sample.atMs) commandIndex++;
    if (!isRunning(commands[commandIndex])) return [];
    const previousDistanceM = index === 0 ? distanceM : samples[index - 1]!.distanceM;
    const stepM = Math.max(0, (distanceM ?? 0) - (previousDistanceM ?? 0));
    return { ...sample, atMs: sample.atMs - 1000, stepM };
  });
}

/** The seconds that only the watch recorded, because the phone was off, out of reach or left behind. */
export function listMissingSeconds(records: readonly RideRecord[], log: WatchLog): WatchSecond[] {
  const findNextIndex = ({ atMs }: RideRecord): number => findSecondIndex(records, atMs + 1000);
  const seconds = listMovingSeconds(log).filter(
    (second) => records[findNextIndex(second)]?.atMs !== second.atMs,
  );
  const progress = { movingSec: records.length, distanceM: records.at(-1)?.distanceM ?? null };
  if (log.type !== 'outdoor' || isShortRide(log.type, progress)) return seconds;
  return [...groupBy(seconds, findNextIndex).values()]
    .filter((gap) => sumBy(gap, ({ stepM }) => stepM) >= MIN_GAP_DISTANCE_M)
    .flat();
}

function listRecords(streams: RideStreams): RideRecord[] {
  return Array.from(streams.offsetsSec, (_, index) => {
    const record: RideRecord = { atMs: getSampleTimeMs(streams, index) };
    for (const channel of RIDE_CHANNELS) {
      const value = streams.channels[channel]?.[index] ?? NaN;
      if (!Number.isNaN(value)) record[channel] = value;
    }
    return record;
  });
}

/** Returns whether any of `records` changed. */
function fillEffortGaps(records: readonly RideRecord[], { samples }: WatchLog): boolean {
  const samplesByStartAtMs = new Map(samples.map((sample) => [sample.atMs - 1000, sample]));
  let hasChanged = false;
  for (const record of records) {
    for (const metric of EFFORT_METRICS) {
      const value = samplesByStartAtMs.get(record.atMs)?.[metric] ?? null;
      if (value === null || metric in record) continue;
      record[metric] = value;
      hasChanged = true;
    }
  }
  return hasChanged;
}

function insertSeconds(
  records: readonly RideRecord[],
  seconds: readonly WatchSecond[],
): RideRecord[] {
  const mergedRecords: (RideRecord & { stepM?: number })[] = [...records, ...seconds];
  let phoneDistanceM = 0;
  let watchDistanceM = 0;
  return mergedRecords
    .sort((first, second) => first.atMs - second.atMs)
    .map((record) => {
      phoneDistanceM = record.distanceM ?? phoneDistanceM;
      watchDistanceM += record.stepM ?? 0;
      return watchDistanceM === 0
        ? record
        : { ...record, distanceM: phoneDistanceM + watchDistanceM };
    });
}

/** Null if the watch recorded no moving second. */
export function createWatchStreams(log: WatchLog): RideStreams | null {
  const records = insertSeconds([], listMovingSeconds(log));
  return records.length === 0 ? null : createRideStreams(records);
}

/**
 * Gives the phone's recording the values that it lacks. Unless `isTrimmed`, it also gains the missing
 * seconds and loses those of missed pauses. Returns `streams` itself if nothing changes.
 */
export function applyWatchLog(
  streams: RideStreams,
  log: WatchLog,
  isTrimmed: boolean,
): RideStreams {
  const records = listRecords(streams);
  const hasNewValues = fillEffortGaps(records, log);
  const missingSeconds = isTrimmed ? [] : listMissingSeconds(records, log);
  const pauses = isTrimmed ? [] : listMissedPauses(log.commands);
  const keptRecords = records.filter(
    ({ atMs }) => !pauses.some((pause) => isInInterval(atMs, pause)),
  );
  const hasChanged =
    hasNewValues || missingSeconds.length > 0 || keptRecords.length < records.length;
  if (!hasChanged || keptRecords.length + missingSeconds.length === 0) return streams;
  return createRideStreams(
    insertSeconds(keptRecords, missingSeconds),
    streams.lapStartIndexes.slice(1).map((index) => getSampleTimeMs(streams, index)),
  );
}
