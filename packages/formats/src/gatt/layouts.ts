import type { PacketLayout } from './fields';

/** 0x2A63. `wheelEventTicks` is in 1/2048 s. */
export const CYCLING_POWER_LAYOUT = {
  flagByteCount: 2,
  fields: [
    { name: 'powerW', byteCount: 2, isSigned: true },
    { name: 'balancePercent', flagBit: 0, byteCount: 1, stepsPerUnit: 2 },
    { name: 'accumulatedTorqueNm', flagBit: 2, byteCount: 2, stepsPerUnit: 32 },
    { name: 'wheelRevolutions', flagBit: 4, byteCount: 4 },
    { name: 'wheelEventTicks', flagBit: 4, byteCount: 2 },
    { name: 'crankRevolutions', flagBit: 5, byteCount: 2 },
    { name: 'crankEventTicks', flagBit: 5, byteCount: 2 },
    { name: 'maxForceN', flagBit: 6, byteCount: 2, isSigned: true },
    { name: 'minForceN', flagBit: 6, byteCount: 2, isSigned: true },
    { name: 'maxTorqueNm', flagBit: 7, byteCount: 2, stepsPerUnit: 32, isSigned: true },
    { name: 'minTorqueNm', flagBit: 7, byteCount: 2, stepsPerUnit: 32, isSigned: true },
    // Two 12-bit angles in degrees: the maximum in the low bits, the minimum in the high bits.
    { name: 'packedExtremeAngles', flagBit: 8, byteCount: 3 },
    { name: 'topDeadSpotDeg', flagBit: 9, byteCount: 2 },
    { name: 'bottomDeadSpotDeg', flagBit: 10, byteCount: 2 },
    { name: 'energyKj', flagBit: 11, byteCount: 2 },
  ],
} as const satisfies PacketLayout<string>;

/** 0x2A5B. */
export const CSC_LAYOUT = {
  flagByteCount: 1,
  fields: [
    { name: 'wheelRevolutions', flagBit: 0, byteCount: 4 },
    { name: 'wheelEventTicks', flagBit: 0, byteCount: 2 },
    { name: 'crankRevolutions', flagBit: 1, byteCount: 2 },
    { name: 'crankEventTicks', flagBit: 1, byteCount: 2 },
  ],
} as const satisfies PacketLayout<string>;

/** 0x2AD2. Bit 0 is "More Data": speed is present when it is clear. */
export const INDOOR_BIKE_LAYOUT = {
  flagByteCount: 2,
  invertedFlags: 1,
  fields: [
    { name: 'speedKmh', flagBit: 0, byteCount: 2, stepsPerUnit: 100 },
    { name: 'averageSpeedKmh', flagBit: 1, byteCount: 2, stepsPerUnit: 100 },
    { name: 'cadenceRpm', flagBit: 2, byteCount: 2, stepsPerUnit: 2 },
    { name: 'averageCadenceRpm', flagBit: 3, byteCount: 2, stepsPerUnit: 2 },
    { name: 'distanceM', flagBit: 4, byteCount: 3 },
    { name: 'resistanceLevel', flagBit: 5, byteCount: 2, isSigned: true },
    { name: 'powerW', flagBit: 6, byteCount: 2, isSigned: true },
    { name: 'averagePowerW', flagBit: 7, byteCount: 2, isSigned: true },
    { name: 'energyKcal', flagBit: 8, byteCount: 2, hasUnavailableMarker: true },
    { name: 'energyKcalPerHour', flagBit: 8, byteCount: 2, hasUnavailableMarker: true },
    { name: 'energyKcalPerMinute', flagBit: 8, byteCount: 1, hasUnavailableMarker: true },
    { name: 'heartRateBpm', flagBit: 9, byteCount: 1 },
    { name: 'metabolicEquivalent', flagBit: 10, byteCount: 1, stepsPerUnit: 10 },
    { name: 'elapsedSec', flagBit: 11, byteCount: 2 },
    { name: 'remainingSec', flagBit: 12, byteCount: 2 },
  ],
} as const satisfies PacketLayout<string>;
