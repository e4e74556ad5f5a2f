import { UserFacingError } from '@cycling/core/errors';
import { assertSampleCount, type RideRecord } from '@cycling/core/rides/samples';

import type { TimeInterval } from '@cycling/core/time/intervals';
import type { Sport } from './sport';

/** One activity of a file: a FIT session, a GPX track or a TCX activity. */
export interface Track {
  /** Null when the file names none. */
  sport: Sport | null;
  title: string | null;
  utcOffsetMin: number | null;
  readonly records: RideRecord[];
  readonly pauses: TimeInterval[];
  readonly lapStartsAtMs: number[];
}

export function createTrack(sport: Sport | null = null): Track {
  return { sport, title: null, utcOffsetMin: null, records: [], pauses: [], lapStartsAtMs: [] };
}

const MAX_TRACK_COUNT = 2000;

export function appendTrack<T>(tracks: T[], track: T): void {
  if (tracks.push(track) > MAX_TRACK_COUNT) {
    throw new UserFacingError(
      `trackCount must be at most ${MAX_TRACK_COUNT}`,
      `The file holds more than the limit of ${MAX_TRACK_COUNT.toLocaleString('en-US')} activities.`,
    );
  }
}

/** Appends a record, lap or event. No valid ride has more of them than the sample limit. */
export function appendWithinLimit<T>(items: T[], item: T): void {
  assertSampleCount(items.push(item));
}

export function createRouteError(): UserFacingError {
  return new UserFacingError(
    'file is a course or has no timestamps',
    'This is a planned route without recorded timestamps, not a ride.',
  );
}
