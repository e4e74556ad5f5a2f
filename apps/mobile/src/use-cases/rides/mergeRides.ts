import { isSameRide, mergeRideChannels } from '@cycling/core/rides/duplicates';
import { selectPrimaryRecording } from '@cycling/core/rides/primaryRecording';
import { getRecordedIntervals } from '@cycling/core/rides/segments';
import type { RideStreams } from '@cycling/core/rides/streams';
import { createInstant } from '@cycling/core/time/instant';
import type { TimeInterval } from '@cycling/core/time/intervals';
import { deleteRideRow, listOverlappingRides } from '../../storage/rides/rideRepository';
import type { RideAttributes, RideSource, RideSummary } from '../../storage/rides/schema';
import { findRideStreams } from '../../storage/rides/streamRepository';
import { listDeletedIntervals } from '../../storage/rides/tombstoneRepository';
import type { Store } from '../../storage/store';
import { createDefaultTitle } from './defaultTitle';
import { replaceStoredRide, type StoredRide } from './storedRide';

interface Recording {
  readonly ride: RideAttributes;
  readonly streams: RideStreams;
}

const OPTIONAL_ATTRIBUTES = ['rpe', 'loadOverride', 'hrRecovery', 'reportedDistanceM'] as const;

/** Of two complete recordings, the higher rank is kept. A health workout has no laps, and often no pauses. */
const SOURCE_RANKS: Record<RideSource, number> = { recorded: 2, import: 1, health: 0, manual: 0 };

function getSpan(intervals: readonly TimeInterval[]): TimeInterval {
  return { startAtMs: intervals[0]!.startAtMs, endAtMs: intervals.at(-1)!.endAtMs };
}

/** The stored rides that are the same ride as `streams`, longest first. */
export async function listDuplicates(store: Store, streams: RideStreams): Promise<StoredRide[]> {
  const intervals = getRecordedIntervals(streams);
  const duplicates: StoredRide[] = [];
  for (const ride of await listOverlappingRides(store, getSpan(intervals))) {
    const storedStreams = await findRideStreams(store, ride.id);
    if (storedStreams && isSameRide(intervals, getRecordedIntervals(storedStreams))) {
      duplicates.push({ ride, streams: storedStreams });
    }
  }
  return duplicates.sort((first, second) => second.ride.movingSec - first.ride.movingSec);
}

export async function matchesDeletedRide(store: Store, streams: RideStreams): Promise<boolean> {
  const intervals = getRecordedIntervals(streams);
  const deletedRides = await listDeletedIntervals(store, getSpan(intervals));
  return deletedRides.some((deletedIntervals) => isSameRide(intervals, deletedIntervals));
}

function hasDefaultTitle({ ride, streams }: Recording): boolean {
  const start = createInstant(streams.startAtMs, ride.utcOffsetMin);
  return ride.title === createDefaultTitle(ride.type, start);
}

/** Adds the channels and attributes that `target` lacks. Returns `target` itself if it gains none. */
function mergeRecordings(target: Recording, source: Recording): Recording {
  const streams = mergeRideChannels(target.streams, source.streams);
  let { ride } = target;
  // Editing a `manual` ride replaces its samples, so one that gains a channel must change source.
  if (ride.source === 'manual' && streams !== target.streams)
    ride = { ...ride, source: source.ride.source };
  for (const key of OPTIONAL_ATTRIBUTES) {
    if (key === 'reportedDistanceM' && streams.channels.distanceM) continue;
    if (ride[key] === null && source.ride[key] !== null)
      ride = { ...ride, [key]: source.ride[key] };
  }
  if (hasDefaultTitle(target) && !hasDefaultTitle(source) && ride.title !== source.ride.title) {
    ride = { ...ride, title: source.ride.title };
  }
  return ride === target.ride && streams === target.streams ? target : { ride, streams };
}

function isPrimaryRecording(incomingRecording: Recording, stored: StoredRide): boolean {
  if (incomingRecording.ride.isTrimmed) return true;
  const isPreferred =
    SOURCE_RANKS[incomingRecording.ride.source] > SOURCE_RANKS[stored.ride.source];
  const primaryStreams = isPreferred
    ? selectPrimaryRecording(incomingRecording.streams, stored.streams)
    : selectPrimaryRecording(stored.streams, incomingRecording.streams);
  return primaryStreams === incomingRecording.streams;
}

/** `stored` with the samples of `incomingRecording`, and all that the rider has entered for it. */
function replaceSamples(stored: RideSummary, { ride, streams }: Recording): Recording {
  const isTitleDefault = stored.title === createDefaultTitle(stored.type, stored);
  const start = createInstant(streams.startAtMs, stored.utcOffsetMin);
  const title = isTitleDefault ? createDefaultTitle(stored.type, start) : stored.title;
  const { source, isTrimmed } = ride;
  const { reportedDistanceM } = isTrimmed ? ride : stored;
  return { ride: { ...stored, title, source, isTrimmed, reportedDistanceM }, streams };
}

/** Keeps the samples of `target`. False when it gains nothing. */
export async function mergeIntoRide(
  transaction: Store,
  target: StoredRide,
  source: Recording,
): Promise<boolean> {
  const mergedRecording = mergeRecordings(target, source);
  if (mergedRecording !== target)
    await replaceStoredRide(transaction, mergedRecording.ride, mergedRecording.streams);
  return mergedRecording !== target;
}

/** Merges `incomingRecording` into the non-empty result of `listDuplicates`. False when nothing changed. */
export async function mergeIntoDuplicates(
  transaction: Store,
  incomingRecording: Recording,
  duplicates: readonly StoredRide[],
): Promise<boolean> {
  const longestDuplicate = duplicates[0]!;
  if (
    duplicates.every(({ ride }) => !ride.isTrimmed) &&
    isPrimaryRecording(incomingRecording, longestDuplicate)
  ) {
    const mergedRecording = duplicates.reduce(
      mergeRecordings,
      replaceSamples(longestDuplicate.ride, incomingRecording),
    );
    for (const { ride } of duplicates.slice(1)) await deleteRideRow(transaction, ride.id);
    await replaceStoredRide(transaction, mergedRecording.ride, mergedRecording.streams);
    return true;
  }
  let hasChanged = false;
  for (const duplicate of duplicates) {
    if (await mergeIntoRide(transaction, duplicate, incomingRecording)) hasChanged = true;
  }
  return hasChanged;
}
