import { UserFacingError } from '@cycling/core/errors';
import { resolveRideLoad } from '@cycling/core/load/rideLoad';
import { resolveThresholds, type RiderThresholds } from '@cycling/core/rider/thresholds';
import { calculateRideMetrics, RIDE_FORMULA_VERSION } from '@cycling/core/rides/metrics';
import type { BestEffort } from '@cycling/core/rides/power';
import type { RideStreams } from '@cycling/core/rides/streams';
import { createInstant } from '@cycling/core/time/instant';
import { getRider } from '../../storage/account/profileRepository';
import { deleteBestEfforts, insertBestEfforts } from '../../storage/rides/bestEffortRepository';
import { findRide, insertRide, updateRide } from '../../storage/rides/rideRepository';
import type { RideAttributes, RideSummary } from '../../storage/rides/schema';
import { findRideStreams, saveRideStreams } from '../../storage/rides/streamRepository';
import type { Store } from '../../storage/store';

export interface StoredRide {
  readonly ride: RideSummary;
  readonly streams: RideStreams;
}

export async function findStoredRide(store: Store, rideId: string): Promise<StoredRide | null> {
  const ride = await findRide(store, rideId);
  const streams = await findRideStreams(store, rideId);
  return ride && streams && { ride, streams };
}

export async function getStoredRide(store: Store, rideId: string): Promise<StoredRide> {
  const storedRide = await findStoredRide(store, rideId);
  if (storedRide) return storedRide;
  throw new UserFacingError(`rideId ${rideId} does not exist`, 'This ride has been deleted.');
}

export function createCalculationKey(thresholds: RiderThresholds): string {
  const { ftpW, maxHr, restingHr, lthr, sex, hrZoneMethod } = thresholds;
  return [RIDE_FORMULA_VERSION, ftpW, maxHr, restingHr, lthr, sex, hrZoneMethod].join();
}

async function summarizeRide(
  store: Store,
  attributes: RideAttributes,
  streams: RideStreams,
): Promise<{ summary: RideSummary; bestEfforts: readonly BestEffort[] }> {
  const start = createInstant(Math.round(streams.startAtMs), attributes.utcOffsetMin);
  const thresholds = resolveThresholds(await getRider(store), start.localDate);
  // Laps are calculated from the streams when a ride is opened.
  const {
    formulaVersion,
    laps,
    bestEfforts,
    measuredLoad,
    powerZoneSeconds,
    hrZoneSeconds,
    routeThumbnail,
    ...figures
  } = calculateRideMetrics({ ...streams, lapStartIndexes: [0] }, thresholds);
  const distanceM = figures.distanceM ?? attributes.reportedDistanceM;
  const ride = {
    ...attributes,
    ...start,
    ...figures,
    endAtMs: start.atMs + figures.elapsedSec * 1000,
    distanceM,
    avgSpeedMs: distanceM === null ? null : distanceM / figures.movingSec,
    ftpW: thresholds.ftpW,
    measuredLoad: measuredLoad?.load ?? null,
    measuredLoadSource: measuredLoad?.source ?? null,
    powerZoneSecondsJson: powerZoneSeconds && JSON.stringify(powerZoneSeconds),
    hrZoneSecondsJson: hrZoneSeconds && JSON.stringify(hrZoneSeconds),
    thumbnailPoints: routeThumbnail?.join(' ') ?? null,
    calculationKey: createCalculationKey(thresholds),
  };
  return { summary: { ...ride, ...resolveRideLoad(ride) }, bestEfforts };
}

export async function createStoredRide(
  transaction: Store,
  attributes: RideAttributes,
  streams: RideStreams,
): Promise<void> {
  const { summary, bestEfforts } = await summarizeRide(transaction, attributes, streams);
  await insertRide(transaction, summary);
  await saveRideStreams(transaction, summary.id, streams);
  await insertBestEfforts(transaction, summary.id, bestEfforts);
}

/** Writes `attributes` and everything derived from `streams`, but not `streams` themselves. */
export async function recalculateStoredRide(
  transaction: Store,
  attributes: RideAttributes,
  streams: RideStreams,
): Promise<void> {
  const { summary, bestEfforts } = await summarizeRide(transaction, attributes, streams);
  await updateRide(transaction, summary);
  await deleteBestEfforts(transaction, summary.id);
  await insertBestEfforts(transaction, summary.id, bestEfforts);
}

export async function replaceStoredRide(
  transaction: Store,
  attributes: RideAttributes,
  streams: RideStreams,
): Promise<void> {
  await saveRideStreams(transaction, attributes.id, streams);
  await recalculateStoredRide(transaction, attributes, streams);
}
