export const RIDE_TYPES = ['outdoor', 'indoor', 'spin'] as const;
export type RideType = (typeof RIDE_TYPES)[number];

export const RIDE_CHANNELS = [
  'latitudeDeg',
  'longitudeDeg',
  'altitudeM',
  'distanceM',
  'speedMs',
  'hr',
  'powerW',
  'cadenceRpm',
] as const;
export type RideChannel = (typeof RIDE_CHANNELS)[number];

/** The samples of a ride at 1 Hz, one column per channel. Paused seconds have no sample. */
export interface RideStreams {
  readonly startAtMs: number;
  /** Seconds from `startAtMs` to each sample, strictly ascending. A step above 1 is a pause. */
  readonly offsetsSec: Uint32Array;
  /** NaN marks a gap. A channel without any value is absent. `distanceM` is cumulative. */
  readonly channels: Partial<Record<RideChannel, Float64Array>>;
  /** The index of the first sample of each lap, ascending from 0. */
  readonly lapStartIndexes: readonly number[];
}
