import { linearRegression, mean, standardDeviation } from 'simple-statistics';
import type { DatedValue } from './datedValue';

export const MIN_STEADY_RIDE_SEC = 1800;
const MIN_REGRESSION_RIDE_COUNT = 8;
/** Below this spread of power, a fitted slope would be noise. */
const MIN_POWER_DEVIATION_W = 3;

export interface SteadyRide {
  readonly epochDay: number;
  readonly npW: number;
  readonly avgHr: number;
}

/**
 * `npW / avgHr`, adjusted to the rides' mean power. The raw ratio rises with power, so a fixed day for
 * recovery rides would otherwise look like a pattern.
 */
export function calculateWattsPerBeat(rides: readonly SteadyRide[]): DatedValue[] {
  const powersW = rides.map(({ npW }) => npW);
  const isAdjustable =
    rides.length >= MIN_REGRESSION_RIDE_COUNT &&
    standardDeviation(powersW) >= MIN_POWER_DEVIATION_W;
  const slope = isAdjustable
    ? linearRegression(rides.map(({ npW, avgHr }) => [npW, npW / avgHr])).m
    : 0;
  const meanPowerW = isAdjustable ? mean(powersW) : 0;
  return rides.map(({ epochDay, npW, avgHr }) => ({
    epochDay,
    value: npW / avgHr - slope * (npW - meanPowerW),
  }));
}
