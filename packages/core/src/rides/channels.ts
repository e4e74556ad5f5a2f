import { RIDE_CHANNELS, type RideChannel, type RideStreams } from './streams';

/** Steps per unit. Streams are built at this resolution, so storing them changes no value. */
export const CHANNEL_SCALES: Record<RideChannel, number> = {
  latitudeDeg: 1e7,
  longitudeDeg: 1e7,
  altitudeM: 10,
  distanceM: 100,
  speedMs: 1000,
  hr: 1,
  powerW: 1,
  cadenceRpm: 1,
};

/** Rounds `values` in place to the resolution of `channel`. */
export function quantizeChannel(channel: RideChannel, values: Float64Array): Float64Array {
  const scale = CHANNEL_SCALES[channel];
  for (let index = 0; index < values.length; index++) {
    // Adding 0 turns −0 into 0.
    values[index] = Math.round(values[index]! * scale) / scale + 0;
  }
  return values;
}

/** Collects the result of `getValues` for each channel, omitting those without any value. */
export function createChannels(
  getValues: (channel: RideChannel) => Float64Array | undefined,
): RideStreams['channels'] {
  const channels: RideStreams['channels'] = {};
  for (const channel of RIDE_CHANNELS) {
    const values = getValues(channel);
    if (values && findLastValue(values) !== null) channels[channel] = values;
  }
  return channels;
}

/** The last value before `endIndex` that is not a gap. */
export function findLastValue(values: Float64Array, endIndex = values.length): number | null {
  for (let index = endIndex - 1; index >= 0; index--) {
    if (!Number.isNaN(values[index])) return values[index]!;
  }
  return null;
}

export interface ChannelStatistics {
  readonly sum: number;
  readonly mean: number;
  readonly max: number;
}

/** Omits gaps and values above `maxValidValue`. Null when no value remains. */
export function calculateChannelStatistics(
  values: Float64Array | undefined,
  maxValidValue = Infinity,
): ChannelStatistics | null {
  if (!values) return null;
  let valueCount = 0;
  let sum = 0;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    if (!(value <= maxValidValue)) continue;
    valueCount++;
    sum += value;
    if (value > max) max = value;
  }
  return valueCount === 0 ? null : { sum, mean: sum / valueCount, max };
}
