import { UserFacingError } from '@cycling/core/errors';
import { buildRideStreams } from '@cycling/core/rides/buildStreams';
import { assertSampleCount } from '@cycling/core/rides/samples';
import type { RideStreams, RideType } from '@cycling/core/rides/streams';
import { MS_PER_HOUR } from '@cycling/core/time/localDate';

import { gunzipFile, isGzip } from '../archive/inflate';
import { isFit } from '../fit/scanMessages';
import { assertFileSize } from '../inputFile';
import { decodeText } from '../text';
import { readFitTracks } from './readFit';
import { readGpxTracks } from './readGpx';
import { readTcxTracks } from './readTcx';
import { createOtherSportError, type Sport } from './sport';
import { normalizeTitle } from './title';
import type { Track } from './track';

const FORMAT_DETECTION_BYTES = 16_384;
const ROOT_ELEMENT_PATTERN = /<(?:\w+:)?(gpx|TrainingCenterDatabase)[\s>/]/i;
/** Tracks of one file that lie further apart are separate rides. */
const MAX_TRACK_GAP_MS = 4 * MS_PER_HOUR;

export interface DecodedRide {
  readonly streams: RideStreams;
  readonly type: RideType;
  readonly title: string | null;
  /** Null when the file does not give its time zone. */
  readonly utcOffsetMin: number | null;
}

/** What an archive's index says about a file. It takes precedence, since riders correct it there. */
export interface RideLabels {
  readonly title?: string | null;
  readonly sport?: Sport | null;
}

function findTrackReader(bytes: Uint8Array): (() => Track[]) | null {
  if (isFit(bytes)) return () => readFitTracks(bytes);
  const rootName = ROOT_ELEMENT_PATTERN.exec(
    decodeText(bytes.subarray(0, FORMAT_DETECTION_BYTES)),
  )?.[1];
  if (!rootName) return null;
  return () =>
    (rootName.toLowerCase() === 'gpx' ? readGpxTracks : readTcxTracks)(decodeText(bytes));
}

/** Decides by content, because file names are often wrong. */
export function isRideFile(bytes: Uint8Array): boolean {
  return isGzip(bytes) || findTrackReader(bytes) !== null;
}

function selectCyclingTracks(tracks: readonly Track[], labels: RideLabels): Track[] {
  const recordedTracks = tracks.filter(({ records }) => records.length > 0);
  const otherSport = tracks.map(({ sport }) => sport).find((sport) => sport?.isCycling === false);
  const cyclingTracks = recordedTracks.filter(({ sport }) => sport?.isCycling ?? !otherSport);
  if (cyclingTracks.length > 0) return cyclingTracks;
  if (labels.sport?.isCycling && recordedTracks.length > 0) return recordedTracks;
  if (otherSport) throw createOtherSportError(otherSport.name);
  throw new UserFacingError('file has no dated records', 'The file holds no recorded ride data.');
}

function groupTracksByRide(tracks: Track[]): Track[][] {
  const groups: Track[][] = [];
  let endAtMs = -Infinity;
  for (const track of tracks.sort(
    (first, second) => first.records[0]!.atMs - second.records[0]!.atMs,
  )) {
    if (track.records[0]!.atMs - endAtMs > MAX_TRACK_GAP_MS) groups.push([]);
    groups.at(-1)!.push(track);
    endAtMs = Math.max(endAtMs, track.records.at(-1)!.atMs);
  }
  return groups;
}

function createRide(tracks: readonly Track[], labels: RideLabels): DecodedRide {
  const { sport, title, utcOffsetMin } = tracks[0]!;
  const trackGaps = tracks.slice(1).map(({ records }, index) => ({
    startAtMs: tracks[index]!.records.at(-1)!.atMs,
    endAtMs: records[0]!.atMs,
  }));
  const streams = buildRideStreams({
    records: tracks.length === 1 ? tracks[0]!.records : tracks.flatMap(({ records }) => records),
    pauses: [...trackGaps, ...tracks.flatMap(({ pauses }) => pauses)],
    lapStartsAtMs: tracks.flatMap(({ lapStartsAtMs }) => lapStartsAtMs),
  });
  const [namedType] = [labels.sport, sport].flatMap(
    (named) => (named?.isCycling && named.rideType) || [],
  );
  return {
    streams,
    type: namedType ?? (streams.channels.latitudeDeg ? 'outdoor' : 'indoor'),
    title: normalizeTitle(labels.title || title),
    utcOffsetMin,
  };
}

/**
 * The rides of a FIT, GPX or TCX file, which may be gzipped. Only a history export holds more than
 * one. Throws a `UserFacingError` that names the cause when the file holds none.
 */
export function decodeRideFile(
  bytes: Uint8Array,
  labels: RideLabels = {},
): [DecodedRide, ...DecodedRide[]] {
  assertFileSize(bytes.length);
  const readTracks = findTrackReader(isGzip(bytes) ? gunzipFile(bytes) : bytes);
  if (!readTracks) {
    throw new UserFacingError('bytes match no ride format', 'This is not a FIT, GPX or TCX file.');
  }
  let sampleCount = 0;
  const rides = groupTracksByRide(selectCyclingTracks(readTracks(), labels)).map((tracks) => {
    const ride = createRide(tracks, labels);
    assertSampleCount((sampleCount += ride.streams.offsetsSec.length));
    return ride;
  });
  return [rides[0]!, ...rides.slice(1)];
}
