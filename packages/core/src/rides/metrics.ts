import type { RiderThresholds } from '../rider/thresholds';
import { deriveMotionChannels } from './motion';
import {
  type BestEffort,
  calculateTss,
  createPowerSeries,
  findBestEfforts,
  MAX_VALID_POWER_W,
} from './power';
import { createRouteThumbnail, type RouteThumbnail } from './routeThumbnail';
import type { RideStreams } from './streams';
import {
  calculateLapMetrics,
  calculateRideTotals,
  type LapMetrics,
  type RideTotals,
} from './totals';
import { calculateTrimp, scaleTrimp } from './trimp';
import { countHrZoneSeconds, countPowerZoneSeconds } from './zoneSeconds';

/** Increment it when a formula changes: stored summaries of another version are recalculated. */
export const RIDE_FORMULA_VERSION = 1;

export interface MeasuredLoad {
  /** On the scale of TSS. */
  readonly load: number;
  /** `mixed` is TSS plus the scaled TRIMP of the seconds that have heart rate but no power. */
  readonly source: 'power' | 'hr' | 'mixed';
}

/** Plain JSON data. A figure is null where its channel or threshold is absent. */
export interface RideMetrics extends RideTotals {
  readonly formulaVersion: number;
  readonly intensityFactor: number | null;
  readonly tss: number | null;
  /** Banister's TRIMP, unscaled. */
  readonly trimp: number | null;
  readonly measuredLoad: MeasuredLoad | null;
  readonly powerZoneSeconds: readonly number[] | null;
  readonly hrZoneSeconds: readonly number[] | null;
  readonly bestEfforts: readonly BestEffort[];
  /** At least one. */
  readonly laps: readonly LapMetrics[];
  readonly routeThumbnail: RouteThumbnail | null;
}

function calculateMeasuredLoad(
  { hr, powerW }: RideStreams['channels'],
  { tss, trimp }: Pick<RideMetrics, 'tss' | 'trimp'>,
  thresholds: RiderThresholds,
): MeasuredLoad | null {
  if (tss === null || !powerW) {
    return trimp === null ? null : { load: scaleTrimp(trimp, thresholds), source: 'hr' };
  }
  const hrWithoutPower = hr?.map((value, index) =>
    powerW[index]! <= MAX_VALID_POWER_W ? NaN : value,
  );
  const hrLoad = hrWithoutPower
    ? scaleTrimp(calculateTrimp(hrWithoutPower, thresholds), thresholds)
    : 0;
  return { load: tss + hrLoad, source: hrLoad > 0 ? 'mixed' : 'power' };
}

/** Every metric of a recorded, imported or synced ride. `thresholds` are those of its date. */
export function calculateRideMetrics(
  rideStreams: RideStreams,
  thresholds: RiderThresholds,
): RideMetrics {
  const streams = deriveMotionChannels(rideStreams);
  const { hr, powerW } = streams.channels;
  const { ftpW } = thresholds;
  const totals = calculateRideTotals(streams);
  const { npW } = totals;
  const powerSeries = createPowerSeries(powerW);
  const hasIntensity = npW !== null && ftpW !== null;
  const tss = hasIntensity ? calculateTss(powerSeries.sampleIndexes.length, npW, ftpW) : null;
  const trimp = hr ? calculateTrimp(hr, thresholds) : null;
  return {
    ...totals,
    formulaVersion: RIDE_FORMULA_VERSION,
    intensityFactor: hasIntensity ? npW / ftpW : null,
    tss,
    trimp,
    measuredLoad: calculateMeasuredLoad(streams.channels, { tss, trimp }, thresholds),
    powerZoneSeconds: powerW && ftpW !== null ? countPowerZoneSeconds(powerW, ftpW) : null,
    hrZoneSeconds: hr ? countHrZoneSeconds(hr, thresholds) : null,
    bestEfforts: findBestEfforts(powerSeries, streams.offsetsSec),
    laps:
      streams.lapStartIndexes.length > 1
        ? calculateLapMetrics(streams)
        : [{ startIndex: 0, endIndex: totals.movingSec, ...totals }],
    routeThumbnail: createRouteThumbnail(streams),
  };
}
