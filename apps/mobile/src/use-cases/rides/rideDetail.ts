import { deriveMotionChannels } from '@cycling/core/rides/motion';
import type { RideStreams } from '@cycling/core/rides/streams';
import { addDays, type DateRange } from '@cycling/core/time/localDate';
import {
  listAllTimePowerCurve,
  listPowerCurve,
  listRideEfforts,
  type RideEffort,
} from '../../storage/rides/bestEffortRepository';
import { findRide } from '../../storage/rides/rideRepository';
import { sumZoneSeconds, type ZoneSeconds } from '../../storage/rides/rideTotalsRepository';
import type { RideSummary } from '../../storage/rides/schema';
import { findRideStreams } from '../../storage/rides/streamRepository';
import { findWeightKg } from '../../storage/weight/weightRepository';
import type { RiderContext } from '../riderContext';

const COMPARISON_DAY_COUNTS = [7, 30, 90];
const LISTED_DURATIONS_SEC = [5, 30, 60, 300, 600, 1200, 3600, 7200];

export const RECENT_EFFORT_DAY_COUNT = 90;

export interface ZoneComparison extends ZoneSeconds {
  readonly dayCount: number;
}

export interface RankedEffort extends Pick<RideEffort, 'durationSec' | 'powerW'> {
  readonly wattsPerKg: number | null;
  /** The widest period before the ride whose best this effort beat, and by how much. */
  readonly record: { readonly period: 'allTime' | 'recent'; readonly gainW: number } | null;
}

export function loadRide({ store }: RiderContext, rideId: string): Promise<RideSummary | null> {
  return findRide(store, rideId);
}

export async function loadRideStreams(
  { store }: RiderContext,
  rideId: string,
): Promise<RideStreams | null> {
  const streams = await findRideStreams(store, rideId);
  return streams && deriveMotionChannels(streams);
}

function getPrecedingRange({ localDate }: RideSummary, dayCount: number): DateRange {
  return { fromDate: addDays(localDate, -dayCount), toDate: localDate };
}

/** The zone seconds of the rides in the 7, 30 and 90 days before this one. */
export async function loadZoneComparisons(
  { store }: RiderContext,
  rideId: string,
): Promise<ZoneComparison[]> {
  const ride = await findRide(store, rideId);
  if (!ride) return [];
  return Promise.all(
    COMPARISON_DAY_COUNTS.map(async (dayCount) => ({
      dayCount,
      ...(await sumZoneSeconds(store, getPrecedingRange(ride, dayCount), ride.atMs)),
    })),
  );
}

/** The first effort of a duration has nothing to beat, so it is no record. */
export async function loadRankedEfforts(
  { store }: RiderContext,
  rideId: string,
): Promise<RankedEffort[]> {
  const ride = await findRide(store, rideId);
  const efforts = await listRideEfforts(store, rideId, LISTED_DURATIONS_SEC);
  if (!ride || efforts.length === 0) return [];
  const weightKg = await findWeightKg(store, ride.localDate);
  const earlierCurves = {
    allTime: await listAllTimePowerCurve(store, LISTED_DURATIONS_SEC, ride.atMs),
    recent: await listPowerCurve(
      store,
      getPrecedingRange(ride, RECENT_EFFORT_DAY_COUNT),
      ride.atMs,
    ),
  };
  return efforts.map(({ durationSec, powerW }) => {
    const records = (['allTime', 'recent'] as const).map((period) => {
      const bestEffort = earlierCurves[period].find((effort) => effort.durationSec === durationSec);
      return { period, gainW: Math.round(powerW) - Math.round(bestEffort?.powerW ?? powerW) };
    });
    return {
      durationSec,
      powerW,
      wattsPerKg: weightKg && powerW / weightKg,
      record: records.find(({ gainW }) => gainW > 0) ?? null,
    };
  });
}
