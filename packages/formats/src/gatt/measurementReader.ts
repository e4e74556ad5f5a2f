import type { SensorValues } from '@cycling/core/recording/readings';
import { MAX_PLAUSIBLE_SPEED_MS } from '@cycling/core/rides/geo';

import {
  CSC_MEASUREMENT,
  CYCLING_POWER_MEASUREMENT,
  type GattCharacteristic,
  HEART_RATE_MEASUREMENT,
  INDOOR_BIKE_DATA,
  TICKS_PER_SEC,
} from './characteristics';
import { decodePacket, type PacketValues } from './fields';
import { decodeHeartRateMeasurement } from './heartRate';
import { CSC_LAYOUT, CYCLING_POWER_LAYOUT, INDOOR_BIKE_LAYOUT } from './layouts';
import { createRevolutionTracker } from './revolutionTracker';

const MAX_CADENCE_RPM = 250;
/** 255 is a common "no value" sentinel. */
const MAX_HEART_RATE_BPM = 254;

/** Throws a `UserFacingError` for a malformed packet. */
type MeasurementReader = (bytes: Uint8Array, receivedAtMs: number) => SensorValues;

function filterHeartRate(heartRateBpm: number): number | null {
  return heartRateBpm > 0 && heartRateBpm <= MAX_HEART_RATE_BPM ? heartRateBpm : null;
}

function readHeartRate(bytes: Uint8Array): SensorValues {
  const { heartRateBpm, contactDetected, rrIntervalTicks } = decodeHeartRateMeasurement(bytes);
  if (contactDetected === false) return { hr: null };
  return {
    hr: filterHeartRate(heartRateBpm),
    rrIntervalsMs: rrIntervalTicks?.map((ticks) => (ticks * 1000) / TICKS_PER_SEC),
  };
}

function readIndoorBikeData(bytes: Uint8Array): SensorValues {
  const { speedKmh, cadenceRpm, powerW, heartRateBpm } = decodePacket(INDOOR_BIKE_LAYOUT, bytes);
  const values: SensorValues = {};
  if (speedKmh !== undefined)
    values.speedMs = speedKmh / 3.6 <= MAX_PLAUSIBLE_SPEED_MS ? speedKmh / 3.6 : null;
  if (cadenceRpm !== undefined)
    values.cadenceRpm = cadenceRpm <= MAX_CADENCE_RPM ? cadenceRpm : null;
  if (powerW !== undefined) values.powerW = Math.max(0, powerW);
  if (heartRateBpm !== undefined) values.hr = filterHeartRate(heartRateBpm);
  return values;
}

function createRevolutionReader(
  decodeBytes: (bytes: Uint8Array) => PacketValues<typeof CYCLING_POWER_LAYOUT>,
  wheelTicksPerSec: number,
  wheelCircumferenceM: number,
): MeasurementReader {
  const trackCrank = createRevolutionTracker({
    countModulus: 2 ** 16,
    ticksPerSec: TICKS_PER_SEC,
    maxRatePerSec: MAX_CADENCE_RPM / 60,
  });
  const trackWheel = createRevolutionTracker({
    countModulus: 2 ** 32,
    ticksPerSec: wheelTicksPerSec,
    maxRatePerSec: MAX_PLAUSIBLE_SPEED_MS / wheelCircumferenceM,
  });
  return (bytes, receivedAtMs) => {
    const { powerW, crankRevolutions, crankEventTicks, wheelRevolutions, wheelEventTicks } =
      decodeBytes(bytes);
    const values: SensorValues = {};
    // Back-pedalling gives negative power.
    if (powerW !== undefined) values.powerW = Math.max(0, powerW);
    if (crankRevolutions !== undefined) {
      const crank = trackCrank({
        count: crankRevolutions,
        eventTicks: crankEventTicks!,
        receivedAtMs,
      });
      values.cadenceRpm = crank.ratePerSec && crank.ratePerSec * 60;
    }
    if (wheelRevolutions !== undefined) {
      const wheel = trackWheel({
        count: wheelRevolutions,
        eventTicks: wheelEventTicks!,
        receivedAtMs,
      });
      values.speedMs = wheel.ratePerSec && wheel.ratePerSec * wheelCircumferenceM;
      values.odometerM = wheel.totalCount * wheelCircumferenceM;
    }
    return values;
  };
}

/** Turns the notifications of one characteristic into values. Create one for each connection. */
export function createMeasurementReader(
  { uuid }: GattCharacteristic,
  wheelCircumferenceM: number,
): MeasurementReader {
  switch (uuid) {
    case HEART_RATE_MEASUREMENT.uuid:
      return readHeartRate;
    case INDOOR_BIKE_DATA.uuid:
      return readIndoorBikeData;
    case CYCLING_POWER_MEASUREMENT.uuid:
      return createRevolutionReader(
        (bytes) => decodePacket(CYCLING_POWER_LAYOUT, bytes),
        2 * TICKS_PER_SEC,
        wheelCircumferenceM,
      );
    case CSC_MEASUREMENT.uuid:
      return createRevolutionReader(
        (bytes) => decodePacket(CSC_LAYOUT, bytes),
        TICKS_PER_SEC,
        wheelCircumferenceM,
      );
    default:
      throw new RangeError(
        `uuid must name a measurement characteristic, received 0x${uuid.toString(16)}`,
      );
  }
}
