import { MAX_RIDE_SAMPLE_COUNT } from '@cycling/core/limits';
import { assertSampleCount, type RideRecord } from '@cycling/core/rides/samples';
import type { RideChannel } from '@cycling/core/rides/streams';

import { MS_PER_MINUTE } from '@cycling/core/time/localDate';
import { countOccurrences } from '../text';
import type { Sport } from './sport';
import { appendTrack, appendWithinLimit, createRouteError, createTrack, type Track } from './track';

const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,]\d+)? ?(?:Z|UTC|([+-])(0\d|1[0-4]):?([0-5]\d)?)?$/i;
/** Route planners fill the required time with a count from year 1 or 1970. */
const MIN_TIME_MS = Date.UTC(1990, 0);
const MAX_TIME_MS = Date.UTC(2100, 0);

interface ParsedTime {
  /** NaN for text that is no plausible time. */
  readonly atMs: number;
  readonly utcOffsetMin: number | null;
}

/** GPX and TCX times are UTC unless they give an offset. */
function parseTime(text: string): ParsedTime {
  let atMs: number;
  let utcOffsetMin = 0;
  if (UTC_TIME_PATTERN.test(text)) {
    atMs = Date.parse(text);
  } else {
    const [, date, time, sign, hours = 0, minutes = 0] = TIME_PATTERN.exec(text) ?? [];
    utcOffsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    atMs = date ? Date.parse(`${date}T${time}Z`) - utcOffsetMin * MS_PER_MINUTE : NaN;
  }
  return {
    atMs: atMs >= MIN_TIME_MS && atMs < MAX_TIME_MS ? atMs : NaN,
    utcOffsetMin: utcOffsetMin || null,
  };
}

/** Refuses an oversized document without scanning it. `startPoint` catches other spellings of the tag. */
export function assertPointCount(xml: string, pointTag: string): void {
  assertSampleCount(countOccurrences(xml, pointTag, MAX_RIDE_SAMPLE_COUNT));
}

/** Assembles tracks from the elements of a GPX or TCX document, in document order. */
export class TrackCollector {
  track = createTrack();
  /** Non-null between `startPoint` and `endPoint`. */
  private point: RideRecord | null = null;
  private readonly tracks: Track[] = [];
  private pointCount = 0;
  private isPaused = false;

  get isInPoint(): boolean {
    return this.point !== null;
  }

  startTrack(sport: Sport | null): void {
    this.track = createTrack(sport);
    appendTrack(this.tracks, this.track);
  }

  startLap(timeText: string): void {
    const { atMs } = parseTime(timeText.trim());
    if (atMs > 0) appendWithinLimit(this.track.lapStartsAtMs, atMs);
  }

  /** Makes the time from the previous point to the next one a pause. */
  markPause(): void {
    this.isPaused = true;
  }

  startPoint(): void {
    assertSampleCount(++this.pointCount);
    this.point = {
      atMs: NaN,
      latitudeDeg: NaN,
      longitudeDeg: NaN,
      altitudeM: NaN,
      distanceM: NaN,
      speedMs: NaN,
      hr: NaN,
      powerW: NaN,
      cadenceRpm: NaN,
    };
  }

  setTime(text: string): void {
    const { atMs, utcOffsetMin } = parseTime(text);
    if (this.point) this.point.atMs = atMs;
    this.track.utcOffsetMin ??= utcOffsetMin;
  }

  /** Apps that format numbers in the phone's locale write a decimal comma. */
  setValue(channel: RideChannel | undefined, text: string | undefined): void {
    if (this.point && channel && text) this.point[channel] = Number(text.replace(',', '.'));
  }

  endPoint(): void {
    const { point, track } = this;
    this.point = null;
    if (!point || Number.isNaN(point.atMs)) return;
    if (this.isPaused && track.records.length > 0) {
      track.pauses.push({ startAtMs: track.records.at(-1)!.atMs, endAtMs: point.atMs });
    }
    this.isPaused = false;
    track.records.push(point);
  }

  /** `hasRoute` tells that the document also holds a planned route. */
  getTracks(hasRoute: boolean): Track[] {
    const hasRecords = this.tracks.some(({ records }) => records.length > 0);
    if (!hasRecords && (hasRoute || this.pointCount > 0)) throw createRouteError();
    return this.tracks;
  }
}
