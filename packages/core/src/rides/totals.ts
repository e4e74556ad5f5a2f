import { calculateAscentM } from './ascent';
import { calculateChannelStatistics, findLastValue } from './channels';
import { calculateNormalizedPower, createPowerSeries, MAX_VALID_POWER_W } from './power';
import { getLapRanges, type SampleRange } from './segments';
import { sliceRideStreams } from './slice';
import type { RideStreams } from './streams';

/** The figures of a ride or lap that need no threshold. Null where the channel is absent. */
export interface RideTotals {
  readonly movingSec: number;
  /** Pauses included. */
  readonly elapsedSec: number;
  readonly distanceM: number | null;
  readonly ascentM: number | null;
  readonly avgSpeedMs: number | null;
  readonly maxSpeedMs: number | null;
  readonly avgHr: number | null;
  readonly maxHr: number | null;
  readonly avgPowerW: number | null;
  readonly maxPowerW: number | null;
  readonly npW: number | null;
  readonly workKj: number | null;
  /** While pedalling: coasting seconds are omitted. */
  readonly avgCadenceRpm: number | null;
}

export interface LapMetrics extends RideTotals, SampleRange {}

export function calculateRideTotals({ offsetsSec, channels }: RideStreams): RideTotals {
  const movingSec = offsetsSec.length;
  const distanceM = channels.distanceM ? findLastValue(channels.distanceM) : null;
  const hr = calculateChannelStatistics(channels.hr);
  const power = calculateChannelStatistics(channels.powerW, MAX_VALID_POWER_W);
  return {
    movingSec,
    elapsedSec: (offsetsSec[movingSec - 1] ?? -1) + 1,
    distanceM,
    ascentM: channels.altitudeM ? calculateAscentM(channels.altitudeM, offsetsSec) : null,
    avgSpeedMs: distanceM === null ? null : distanceM / movingSec,
    maxSpeedMs: calculateChannelStatistics(channels.speedMs)?.max ?? null,
    avgHr: hr?.mean ?? null,
    maxHr: hr?.max ?? null,
    avgPowerW: power?.mean ?? null,
    maxPowerW: power?.max ?? null,
    npW: calculateNormalizedPower(createPowerSeries(channels.powerW)),
    workKj: power && power.sum / 1000,
    avgCadenceRpm: calculateChannelStatistics(channels.cadenceRpm?.filter(Boolean))?.mean ?? null,
  };
}

export function calculateLapMetrics(streams: RideStreams): LapMetrics[] {
  const streamsWithoutLaps = { ...streams, lapStartIndexes: [0] };
  return getLapRanges(streams).map((range) => ({
    ...range,
    ...calculateRideTotals(sliceRideStreams(streamsWithoutLaps, range)),
  }));
}
