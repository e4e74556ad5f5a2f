import type { RiderThresholds } from '@cycling/core/rider/thresholds';
import { METERS_PER_DEGREE } from '@cycling/core/rides/geo';
import { createRideStreams, type RideRecord } from '@cycling/core/rides/samples';
import type { RideStreams } from '@cycling/core/rides/streams';

export const TEST_RIDE_START_MS = Date.UTC(2026, 0, 10, 9);

export const TEST_THRESHOLDS: RiderThresholds = {
  ftpW: 200,
  maxHr: 190,
  restingHr: 50,
  lthr: 169,
  sex: 'male',
  hrZoneMethod: 'max',
};

const ROUTE_RADIUS_M = 3000;
const ORIGIN = { latitudeDeg: 47, longitudeDeg: 8 };

/** A constant, or a function of the second within the block. Null is a gap. */
type BlockValue = number | ((second: number) => number | null);

export interface RideBlock {
  readonly durationSec: number;
  readonly pauseBeforeSec?: number;
  readonly startsLap?: boolean;
  readonly powerW?: BlockValue;
  readonly hr?: BlockValue;
  readonly cadenceRpm?: BlockValue;
  /** Also advances the distance and, with `hasRoute`, the position. */
  readonly speedMs?: BlockValue;
  readonly altitudeM?: BlockValue;
}

export interface TestRideOptions {
  readonly startAtMs?: number;
  readonly hasRoute?: boolean;
}

function getRoutePosition(distanceM: number): typeof ORIGIN {
  const angle = distanceM / ROUTE_RADIUS_M;
  const radiusDeg = ROUTE_RADIUS_M / METERS_PER_DEGREE;
  const longitudeScale = Math.cos((ORIGIN.latitudeDeg * Math.PI) / 180);
  return {
    latitudeDeg: ORIGIN.latitudeDeg + radiusDeg * Math.sin(angle),
    longitudeDeg: ORIGIN.longitudeDeg + (radiusDeg * (1 - Math.cos(angle))) / longitudeScale,
  };
}

/** A ride of consecutive blocks: `createTestStreams([{ durationSec: 3600, powerW: 200 }])`. */
export function createTestStreams(
  blocks: readonly RideBlock[],
  { startAtMs = TEST_RIDE_START_MS, hasRoute = false }: TestRideOptions = {},
): RideStreams {
  const samples: RideRecord[] = [];
  const lapStartsAtMs: number[] = [];
  let atMs = startAtMs;
  let distanceM = 0;
  for (const block of blocks) {
    atMs += (block.pauseBeforeSec ?? 0) * 1000;
    if (block.startsLap) lapStartsAtMs.push(atMs);
    for (let second = 0; second < block.durationSec; second++, atMs += 1000) {
      const speedMs = resolveValue(block.speedMs, second);
      distanceM += speedMs ?? 0;
      samples.push({
        atMs,
        speedMs,
        distanceM: speedMs === null ? null : distanceM,
        powerW: resolveValue(block.powerW, second),
        hr: resolveValue(block.hr, second),
        cadenceRpm: resolveValue(block.cadenceRpm, second),
        altitudeM: resolveValue(block.altitudeM, second),
        ...(hasRoute && getRoutePosition(distanceM)),
      });
    }
  }
  return createRideStreams(samples, lapStartsAtMs);
}

function resolveValue(value: BlockValue | undefined, second: number): number | null {
  return typeof value === 'function' ? value(second) : (value ?? null);
}

/** A rolling outdoor ride with every channel. Equal arguments give equal streams. */
export function createVariedStreams(
  durationSec: number,
  { seed = 1, ...options }: TestRideOptions & { readonly seed?: number } = {},
): RideStreams {
  const createWave =
    (mean: number, amplitude: number, jitter: number) =>
    (second: number): number =>
      mean + amplitude * Math.sin(second / 97 + seed) + jitter * Math.sin(second * second + seed);
  const block: RideBlock = {
    durationSec,
    powerW: createWave(180, 70, 25),
    hr: createWave(142, 20, 1),
    cadenceRpm: createWave(86, -6, 2),
    speedMs: createWave(8, -2.5, 0.1),
    altitudeM: createWave(420, 25, 0.2),
  };
  return createTestStreams([block], { hasRoute: true, ...options });
}
