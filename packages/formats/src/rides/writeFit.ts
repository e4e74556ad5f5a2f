import { getSampleTimeMs, getSegmentRanges } from '@cycling/core/rides/segments';
import type { RideChannel, RideStreams } from '@cycling/core/rides/streams';
import {
  calculateLapMetrics,
  calculateRideTotals,
  type LapMetrics,
} from '@cycling/core/rides/totals';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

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
  MESSAGE_INDEX_FIELD,
  RECORD_FIELD,
  SEMICIRCLES_PER_DEGREE,
  SESSION_FIELD,
  SPEED_SCALE,
  SPORT,
  SUB_SPORT,
  SUMMARY_FIELD,
  TIMER_EVENT,
  TIMESTAMP_FIELD,
} from '../fit/profile';
import type { ExportedRide } from './exportedRide';

const DEVELOPMENT_MANUFACTURER = 255;
const TIME_SCALE = 1000;

const ENUM = { baseType: FitBaseType.Enum, size: 1, invalidValue: 0xff };
const UINT8 = { baseType: FitBaseType.Uint8, size: 1, invalidValue: 0xff };
const UINT16 = { baseType: FitBaseType.Uint16, size: 2, invalidValue: 0xffff };
const UINT32 = { baseType: FitBaseType.Uint32, size: 4, invalidValue: 0xffffffff };
const SINT32 = { baseType: FitBaseType.Sint32, size: 4, invalidValue: 0x7fffffff };

type Field = readonly [fieldNumber: number, type: typeof ENUM, scaledValue: number | null];

/** The same totals have different field numbers in lap and session messages. */
const LAP_TOTAL_FIELD = {
  avgSpeed: 13,
  maxSpeed: 14,
  avgHr: 15,
  maxHr: 16,
  avgCadence: 17,
  avgPower: 19,
  maxPower: 20,
  ascent: 21,
  np: 33,
};
const SESSION_TOTAL_FIELD = {
  avgSpeed: 14,
  maxSpeed: 15,
  avgHr: 16,
  maxHr: 17,
  avgCadence: 18,
  avgPower: 20,
  maxPower: 21,
  ascent: 22,
  np: 34,
};

/** A gap, or a value too large for its type, is written as the type's invalid value. */
function toEncoderField([
  number,
  { baseType, size, invalidValue },
  scaledValue,
]: Field): FitEncoderField {
  const value = Math.round(scaledValue ?? NaN);
  return { number, baseType, size, value: value < invalidValue ? value : invalidValue };
}

function getTimestamp(streams: RideStreams, index: number): number {
  return Math.floor((getSampleTimeMs(streams, index) - FIT_EPOCH_MS) / 1000);
}

function getSubSport({ type, streams }: ExportedRide): number {
  if (type !== 'outdoor') return type === 'spin' ? SUB_SPORT.spin : SUB_SPORT.indoorCycling;
  // Readers take a generic ride without positions for a trainer ride.
  return streams.channels.latitudeDeg ? SUB_SPORT.generic : SUB_SPORT.road;
}

function createRecordFields(streams: RideStreams, index: number): Field[] {
  const fields: Field[] = [[TIMESTAMP_FIELD, UINT32, getTimestamp(streams, index)]];
  const addField = (
    channel: RideChannel,
    fieldNumber: number,
    type: Field[1],
    scale = 1,
    offset = 0,
  ): void => {
    const values = streams.channels[channel];
    if (values) fields.push([fieldNumber, type, (values[index]! + offset) * scale]);
  };
  addField('latitudeDeg', RECORD_FIELD.latitude, SINT32, SEMICIRCLES_PER_DEGREE);
  addField('longitudeDeg', RECORD_FIELD.longitude, SINT32, SEMICIRCLES_PER_DEGREE);
  addField('altitudeM', RECORD_FIELD.altitude, UINT16, ALTITUDE_SCALE, ALTITUDE_OFFSET_M);
  addField('distanceM', RECORD_FIELD.distance, UINT32, DISTANCE_SCALE);
  addField('speedMs', RECORD_FIELD.speed, UINT16, SPEED_SCALE);
  addField('hr', RECORD_FIELD.heartRate, UINT8);
  addField('powerW', RECORD_FIELD.power, UINT16);
  addField('cadenceRpm', RECORD_FIELD.cadence, UINT8);
  return fields;
}

function createTimerFields(timestamp: number, eventType: number): Field[] {
  return [
    [TIMESTAMP_FIELD, UINT32, timestamp],
    [EVENT_FIELD.event, ENUM, TIMER_EVENT],
    [EVENT_FIELD.eventType, ENUM, eventType],
  ];
}

function createSummaryFields(
  streams: RideStreams,
  totals: LapMetrics,
  field: typeof LAP_TOTAL_FIELD,
): Field[] {
  return [
    [TIMESTAMP_FIELD, UINT32, getTimestamp(streams, totals.endIndex - 1) + 1],
    [SUMMARY_FIELD.startTime, UINT32, getTimestamp(streams, totals.startIndex)],
    [SUMMARY_FIELD.elapsedTime, UINT32, totals.elapsedSec * TIME_SCALE],
    [SUMMARY_FIELD.timerTime, UINT32, totals.movingSec * TIME_SCALE],
    [SUMMARY_FIELD.distance, UINT32, (totals.distanceM ?? NaN) * DISTANCE_SCALE],
    [field.avgSpeed, UINT16, (totals.avgSpeedMs ?? NaN) * SPEED_SCALE],
    [field.maxSpeed, UINT16, (totals.maxSpeedMs ?? NaN) * SPEED_SCALE],
    [field.avgHr, UINT8, totals.avgHr],
    [field.maxHr, UINT8, totals.maxHr],
    [field.avgCadence, UINT8, totals.avgCadenceRpm],
    [field.avgPower, UINT16, totals.avgPowerW],
    [field.maxPower, UINT16, totals.maxPowerW],
    [field.ascent, UINT16, totals.ascentM],
    [field.np, UINT16, totals.npW],
  ];
}

export function writeFit(ride: ExportedRide): Uint8Array {
  const { streams, utcOffsetMin } = ride;
  const sampleCount = streams.offsetsSec.length;
  const encoder = new FitEncoder();
  const writeMessage = (messageNumber: number, fields: Field[]): void =>
    void encoder.writeMessage(
      messageNumber,
      fields.map(toEncoderField),
      Object.values(MESSAGE).indexOf(messageNumber),
    );

  writeMessage(MESSAGE.fileId, [
    [FILE_ID_FIELD.type, ENUM, FILE_TYPE.activity],
    [FILE_ID_FIELD.manufacturer, UINT16, DEVELOPMENT_MANUFACTURER],
    [FILE_ID_FIELD.product, UINT16, 0],
    [FILE_ID_FIELD.timeCreated, UINT32, getTimestamp(streams, 0)],
  ]);
  for (const { startIndex, endIndex } of getSegmentRanges(streams)) {
    writeMessage(
      MESSAGE.event,
      createTimerFields(getTimestamp(streams, startIndex), EVENT_TYPE.start),
    );
    for (let index = startIndex; index < endIndex; index++) {
      writeMessage(MESSAGE.record, createRecordFields(streams, index));
    }
    writeMessage(
      MESSAGE.event,
      createTimerFields(getTimestamp(streams, endIndex - 1) + 1, EVENT_TYPE.stopAll),
    );
  }
  const laps = calculateLapMetrics(streams);
  laps.forEach((lap, lapIndex) =>
    writeMessage(MESSAGE.lap, [
      [MESSAGE_INDEX_FIELD, UINT16, lapIndex],
      ...createSummaryFields(streams, lap, LAP_TOTAL_FIELD),
    ]),
  );
  const totals = { startIndex: 0, endIndex: sampleCount, ...calculateRideTotals(streams) };
  writeMessage(MESSAGE.session, [
    [MESSAGE_INDEX_FIELD, UINT16, 0],
    ...createSummaryFields(streams, totals, SESSION_TOTAL_FIELD),
    [SESSION_FIELD.sport, ENUM, SPORT.cycling],
    [SESSION_FIELD.subSport, ENUM, getSubSport(ride)],
    [SESSION_FIELD.firstLapIndex, UINT16, 0],
    [SESSION_FIELD.lapCount, UINT16, laps.length],
  ]);
  const endTimestamp = getTimestamp(streams, sampleCount - 1) + 1;
  writeMessage(MESSAGE.activity, [
    [TIMESTAMP_FIELD, UINT32, endTimestamp],
    [ACTIVITY_FIELD.timerTime, UINT32, sampleCount * TIME_SCALE],
    [ACTIVITY_FIELD.sessionCount, UINT16, 1],
    [ACTIVITY_FIELD.localTimestamp, UINT32, endTimestamp + utcOffsetMin * 60],
  ]);
  return encoder.close();
}
