import type { ValueRange } from '../limits';
import type { MeasuredLoad } from '../rides/metrics';
import { SECONDS_PER_HOUR } from '../time/localDate';

export const RPE_RANGE: ValueRange = { min: 1, max: 10 };
export const LOAD_OVERRIDE_RANGE: ValueRange = { min: 0, max: 2000 };

/** One hour at this perceived effort has the load of one hour at FTP. */
const THRESHOLD_RPE = 8;

export type LoadSource = 'override' | MeasuredLoad['source'] | 'rpe';

/** Both are null for a ride without an override, power, heart rate or perceived effort. */
export interface RideLoad {
  readonly load: number | null;
  readonly loadSource: LoadSource | null;
}

export interface RideLoadInputs {
  readonly movingSec: number;
  readonly loadOverride: number | null;
  readonly measuredLoad: number | null;
  readonly measuredLoadSource: MeasuredLoad['source'] | null;
  /** Rating of perceived exertion. */
  readonly rpe: number | null;
}

export function resolveRideLoad(inputs: RideLoadInputs): RideLoad {
  const { movingSec, loadOverride, measuredLoad, measuredLoadSource, rpe } = inputs;
  if (loadOverride !== null) return { load: loadOverride, loadSource: 'override' };
  if (measuredLoad !== null) return { load: measuredLoad, loadSource: measuredLoadSource };
  if (rpe === null) return { load: null, loadSource: null };
  return {
    load: (100 * movingSec * rpe ** 2) / (SECONDS_PER_HOUR * THRESHOLD_RPE ** 2),
    loadSource: 'rpe',
  };
}
