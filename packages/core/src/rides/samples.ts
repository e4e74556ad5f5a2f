import { UserFacingError } from '../errors';
import { MAX_RIDE_SAMPLE_COUNT, type ValueRange } from '../limits';
import { createChannels, quantizeChannel } from './channels';
import { isValidPosition, MAX_PLAUSIBLE_SPEED_MS } from './geo';
import type { RideChannel, RideStreams } from './streams';

/** The values at one instant. An absent, null or NaN value is a gap. */
export type RideRecord = { atMs: number } & Partial<Record<RideChannel, number | null>>;

/** A value outside its range is a device's "no data" sentinel or corrupt, and becomes a gap. */
const CHANNEL_RANGES: Record<RideChannel, ValueRange> = {
  latitudeDeg: { min: -90, max: 90 },
  longitudeDeg: { min: -180, max: 180 },
  altitudeM: { min: -499, max: 9000 },
  distanceM: { min: 0, max: MAX_PLAUSIBLE_SPEED_MS * MAX_RIDE_SAMPLE_COUNT },
  speedMs: { min: 0, max: MAX_PLAUSIBLE_SPEED_MS },
  hr: { min: 1, max: 254 },
  powerW: { min: 0, max: 65_534 },
  cadenceRpm: { min: 0, max: 254 },
};

export function assertSampleCount(sampleCount: number): void {
  if (sampleCount > MAX_RIDE_SAMPLE_COUNT) {
    throw new UserFacingError(
      `sampleCount must be at most ${MAX_RIDE_SAMPLE_COUNT}, received ${sampleCount}`,
      `The ride is longer than the limit of ${MAX_RIDE_SAMPLE_COUNT.toLocaleString('en-US')} samples.`,
    );
  }
}

function readChannel(samples: readonly RideRecord[], channel: RideChannel): Float64Array {
  const { min, max } = CHANNEL_RANGES[channel];
  const values = new Float64Array(samples.length);
  for (let index = 0; index < values.length; index++) {
    const value = samples[index]![channel] ?? NaN;
    values[index] = value >= min && value <= max ? value : NaN;
  }
  return quantizeChannel(channel, values);
}

function findLapStartIndexes(offsetsSec: Uint32Array, lapOffsetsSec: number[]): number[] {
  const lapStartIndexes = [0];
  let index = 0;
  for (const lapOffsetSec of lapOffsetsSec.sort((first, second) => first - second)) {
    while (index < offsetsSec.length && offsetsSec[index]! < lapOffsetSec) index++;
    if (index < offsetsSec.length && index > lapStartIndexes.at(-1)!) lapStartIndexes.push(index);
  }
  return lapStartIndexes;
}

/**
 * Transposes samples that are already at 1 Hz, such as the recorder's: one per second, in
 * ascending order, and none in a pause. Irregular records go through `buildRideStreams`.
 */
export function createRideStreams(
  samples: readonly RideRecord[],
  lapStartsAtMs: readonly number[] = [],
): RideStreams {
  const startAtMs = samples[0]?.atMs;
  if (startAtMs === undefined) {
    throw new UserFacingError('samples is empty', 'The ride holds no recorded data.');
  }
  assertSampleCount(samples.length);
  const toOffsetSec = (atMs: number): number => Math.round((atMs - startAtMs) / 1000);
  const offsetsSec = new Uint32Array(samples.length);
  const latitudeDeg = readChannel(samples, 'latitudeDeg');
  const longitudeDeg = readChannel(samples, 'longitudeDeg');
  for (let index = 0; index < samples.length; index++) {
    offsetsSec[index] = toOffsetSec(samples[index]!.atMs);
    if (!isValidPosition(latitudeDeg[index]!, longitudeDeg[index]!)) {
      latitudeDeg[index] = longitudeDeg[index] = NaN;
    }
  }
  const positions: RideStreams['channels'] = { latitudeDeg, longitudeDeg };
  return {
    startAtMs,
    offsetsSec,
    channels: createChannels((channel) => positions[channel] ?? readChannel(samples, channel)),
    lapStartIndexes: findLapStartIndexes(offsetsSec, lapStartsAtMs.map(toOffsetSec)),
  };
}
