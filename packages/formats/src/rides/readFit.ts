import type { RideRecord } from '@cycling/core/rides/samples';
import type { TimeInterval } from '@cycling/core/time/intervals';
import { getFitSportName } from 'fit-file-parser/profile';

import {
  ACTIVITY_FIELD,
  ALTITUDE_OFFSET_M,
  ALTITUDE_SCALE,
  DISTANCE_SCALE,
  EVENT_FIELD,
  EVENT_TYPE,
  FILE_ID_FIELD,
  FILE_TYPE,
  FIT_EPOCH_MS,
  MESSAGE,
  RECORD_FIELD,
  SEMICIRCLES_PER_DEGREE,
  SESSION_FIELD,
  SPEED_SCALE,
  SPORT,
  SPORT_FIELD,
  SUB_SPORT,
  SUMMARY_FIELD,
  TIMER_EVENT,
  TIMESTAMP_FIELD,
} from '../fit/profile';
import { scanFitMessages } from '../fit/scanMessages';
import { createOtherSport, type Sport } from './sport';
import { appendTrack, appendWithinLimit, createRouteError, createTrack, type Track } from './track';

/** A lower timestamp counts seconds since the device was switched on, and gives no date. */
const MIN_ABSOLUTE_TIMESTAMP = 0x10000000;
const MAX_UTC_OFFSET_MIN = 14 * 60;
const STOP_EVENT_TYPES = [
  EVENT_TYPE.stop,
  EVENT_TYPE.stopAll,
  EVENT_TYPE.stopDisable,
  EVENT_TYPE.stopDisableAll,
];

interface TimerEvent {
  readonly atMs: number;
  readonly isStop: boolean;
}

/** One sport of the file, which lasts until the next leg starts. */
interface Leg {
  readonly startAtMs: number;
  readonly sport: Sport | null;
}

function toTimeMs(timestamp: number): number {
  return timestamp >= MIN_ABSOLUTE_TIMESTAMP ? FIT_EPOCH_MS + timestamp * 1000 : NaN;
}

function toSport(sport: number, subSport: number): Sport | null {
  // Gym bikes report these sub-sports under the sport "fitness equipment".
  if (subSport === SUB_SPORT.spin) return { isCycling: true, rideType: 'spin' };
  if (subSport === SUB_SPORT.indoorCycling) return { isCycling: true, rideType: 'indoor' };
  if ([NaN, SPORT.generic, SPORT.multisport, SPORT.all].includes(sport)) return null;
  if (sport !== SPORT.cycling && sport !== SPORT.eBiking) {
    return createOtherSport(getFitSportName(sport) ?? `number ${sport}`);
  }
  if (subSport === SUB_SPORT.virtualActivity) return { isCycling: true, rideType: 'indoor' };
  return { isCycling: true, rideType: subSport === SUB_SPORT.road ? 'outdoor' : null };
}

function toRecord(values: Float64Array): RideRecord {
  const field = RECORD_FIELD;
  const enhancedAltitude = values[field.enhancedAltitude]!;
  const enhancedSpeed = values[field.enhancedSpeed]!;
  const altitude = enhancedAltitude >= 0 ? enhancedAltitude : values[field.altitude]!;
  return {
    atMs: toTimeMs(values[TIMESTAMP_FIELD]!),
    latitudeDeg: values[field.latitude]! / SEMICIRCLES_PER_DEGREE,
    longitudeDeg: values[field.longitude]! / SEMICIRCLES_PER_DEGREE,
    altitudeM: altitude / ALTITUDE_SCALE - ALTITUDE_OFFSET_M,
    distanceM: values[field.distance]! / DISTANCE_SCALE,
    speedMs: (enhancedSpeed >= 0 ? enhancedSpeed : values[field.speed]!) / SPEED_SCALE,
    hr: values[field.heartRate],
    powerW: values[field.power],
    cadenceRpm: values[field.cadence],
  };
}

/** Null for 0 too: devices that know no time zone write UTC as the local time. */
function toUtcOffsetMin(offsetSec: number): number | null {
  const offsetMin = Math.round(offsetSec / 900) * 15;
  return offsetMin !== 0 && Math.abs(offsetMin) <= MAX_UTC_OFFSET_MIN ? offsetMin : null;
}

function findPauses(events: TimerEvent[], records: readonly RideRecord[]): TimeInterval[] {
  const pauses: TimeInterval[] = [];
  let stoppedAtMs: number | null = null;
  for (const { atMs, isStop } of events.sort((first, second) => first.atMs - second.atMs)) {
    if (isStop) {
      stoppedAtMs ??= atMs;
    } else if (stoppedAtMs !== null) {
      pauses.push({ startAtMs: stoppedAtMs, endAtMs: atMs });
      stoppedAtMs = null;
    }
  }
  // If most records follow the last stop, its start event was lost and the ride did not end there.
  const medianAtMs = records[records.length >> 1]?.atMs ?? 0;
  if (stoppedAtMs !== null && stoppedAtMs >= medianAtMs)
    pauses.push({ startAtMs: stoppedAtMs, endAtMs: Infinity });
  return pauses;
}

export function readFitTracks(bytes: Uint8Array): Track[] {
  const records: RideRecord[] = [];
  const timerEvents: TimerEvent[] = [];
  const lapStartsAtMs: number[] = [];
  const sessionLegs: Leg[] = [];
  const sportLegs: Leg[] = [];
  let utcOffsetMin: number | null = null;

  const isComplete = scanFitMessages(bytes, {
    [MESSAGE.fileId]: {
      fieldNumbers: [FILE_ID_FIELD.type],
      handleMessage: (values) => {
        if (values[FILE_ID_FIELD.type] === FILE_TYPE.course) throw createRouteError();
      },
    },
    [MESSAGE.record]: {
      fieldNumbers: Object.values(RECORD_FIELD),
      handleMessage: (values) => appendWithinLimit(records, toRecord(values)),
    },
    [MESSAGE.event]: {
      fieldNumbers: Object.values(EVENT_FIELD),
      handleMessage: (values) => {
        const atMs = toTimeMs(values[TIMESTAMP_FIELD]!);
        if (values[EVENT_FIELD.event] !== TIMER_EVENT || Number.isNaN(atMs)) return;
        const eventType = values[EVENT_FIELD.eventType]!;
        const isStop = STOP_EVENT_TYPES.includes(eventType);
        if (isStop || eventType === EVENT_TYPE.start)
          appendWithinLimit(timerEvents, { atMs, isStop });
      },
    },
    [MESSAGE.lap]: {
      fieldNumbers: [SUMMARY_FIELD.startTime],
      handleMessage: (values) =>
        appendWithinLimit(lapStartsAtMs, toTimeMs(values[SUMMARY_FIELD.startTime]!)),
    },
    [MESSAGE.session]: {
      fieldNumbers: [SUMMARY_FIELD.startTime, SESSION_FIELD.sport, SESSION_FIELD.subSport],
      handleMessage: (values) =>
        appendTrack(sessionLegs, {
          startAtMs: toTimeMs(values[SUMMARY_FIELD.startTime]!) || 0,
          sport: toSport(values[SESSION_FIELD.sport]!, values[SESSION_FIELD.subSport]!),
        }),
    },
    [MESSAGE.sport]: {
      fieldNumbers: Object.values(SPORT_FIELD),
      handleMessage: (values) =>
        appendTrack(sportLegs, {
          startAtMs: (records.at(-1)?.atMs || 0) + 1,
          sport: toSport(values[SPORT_FIELD.sport]!, values[SPORT_FIELD.subSport]!),
        }),
    },
    [MESSAGE.activity]: {
      fieldNumbers: [ACTIVITY_FIELD.localTimestamp],
      handleMessage: (values) => {
        utcOffsetMin = toUtcOffsetMin(
          values[ACTIVITY_FIELD.localTimestamp]! - values[TIMESTAMP_FIELD]!,
        );
      },
    },
  });

  // A sport message opens each leg and a session message closes it, so a truncated file has more of the former.
  const hasAllSessions = sessionLegs.length >= (isComplete ? 1 : sportLegs.length);
  const legs = (hasAllSessions ? sessionLegs : sportLegs).sort(
    (first, second) => first.startAtMs - second.startAtMs,
  );
  const sports = legs.length > 0 ? legs.map(({ sport }) => sport) : [null];
  const tracks = sports.map((sport) => ({ ...createTrack(sport), utcOffsetMin }));
  const findTrack = (atMs: number): Track => {
    let legIndex = tracks.length - 1;
    while (legIndex > 0 && legs[legIndex]!.startAtMs > atMs) legIndex--;
    return tracks[legIndex]!;
  };
  const datedRecords = records.filter(({ atMs }) => atMs > 0);
  for (const record of datedRecords) findTrack(record.atMs).records.push(record);
  for (const pause of findPauses(timerEvents, datedRecords))
    findTrack(pause.startAtMs).pauses.push(pause);
  for (const atMs of lapStartsAtMs.filter(Boolean)) findTrack(atMs).lapStartsAtMs.push(atMs);
  return tracks;
}
