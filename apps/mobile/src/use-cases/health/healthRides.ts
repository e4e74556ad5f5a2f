import { groupBy, sumBy } from '@cycling/core/collections';
import { MAX_RIDE_SAMPLE_COUNT } from '@cycling/core/limits';
import { type HealthSample, WORKOUT_ACTIVITIES } from '@cycling/core/recovery/healthSample';
import { estimateRideEnergyKcal } from '@cycling/core/recovery/rideEnergy';
import { createSampleRecords } from '@cycling/core/recovery/sampleRecords';
import { buildWorkoutStreams } from '@cycling/core/rides/buildStreams';
import { isSameRide } from '@cycling/core/rides/duplicates';
import { getRecordedIntervals } from '@cycling/core/rides/segments';
import { isInInterval, subtractIntervals, type TimeInterval } from '@cycling/core/time/intervals';
import { getTrailingRange, MS_PER_DAY } from '@cycling/core/time/localDate';
import {
  listOutstandingRides,
  listStoreChannels,
  markRideSynced,
} from '../../storage/recovery/syncStateRepository';
import { listOverlappingRides } from '../../storage/rides/rideRepository';
import type { RideSummary } from '../../storage/rides/schema';
import { findRideStreams } from '../../storage/rides/streamRepository';
import { findWeightKg } from '../../storage/weight/weightRepository';
import { getToday } from '../riderContext';
import { addRideChannels, saveRide } from '../rides/saveRide';
import { listSamples, type SyncContext } from './readSamples';
import { trackStoreChannels } from './storeChannels';

const MIN_RIDE_DURATION_MS = 60_000;
const MAX_RIDE_DURATION_MS = MAX_RIDE_SAMPLE_COUNT * 1000;
const WRITE_BACK_DAY_COUNT = 30;

interface Workout extends TimeInterval {
  /** The intervals between its pauses, ascending. */
  readonly parts: readonly HealthSample[];
}

function hasRideDuration({ startAtMs, endAtMs }: TimeInterval): boolean {
  return endAtMs - startAtMs >= MIN_RIDE_DURATION_MS && endAtMs - startAtMs <= MAX_RIDE_DURATION_MS;
}

/** The cycling workouts that overlap `interval`. */
async function listWorkouts(context: SyncContext, interval: TimeInterval): Promise<Workout[]> {
  const samples = await listSamples(context, 'workout', {
    startAtMs: interval.startAtMs - MS_PER_DAY,
    endAtMs: interval.endAtMs + MS_PER_DAY,
  });
  const rideSamples = samples.filter(({ value }) => value !== WORKOUT_ACTIVITIES.other);
  return [...groupBy(rideSamples, ({ id }) => id).values()]
    .map((parts) => ({ parts, startAtMs: parts[0]!.startAtMs, endAtMs: parts.at(-1)!.endAtMs }))
    .filter(
      ({ startAtMs, endAtMs }) => startAtMs < interval.endAtMs && endAtMs > interval.startAtMs,
    );
}

/** The samples of `preferredSource`, else of the source that has most: two meters never agree. */
async function readOneSource(
  context: SyncContext,
  type: 'power' | 'heartRate' | 'distance',
  interval: TimeInterval,
  preferredSource = '',
): Promise<HealthSample[]> {
  const groups = groupBy(await listSamples(context, type, interval), ({ source }) => source);
  // Another source's distance during a ride is a step counter's.
  const alternatives = type === 'distance' ? [] : [...groups.values()];
  return (
    groups.get(preferredSource) ??
    alternatives.sort((first, second) => second.length - first.length)[0] ??
    []
  );
}

async function readDistanceM(context: SyncContext, workout: Workout): Promise<number | null> {
  const { source, totalDistanceM } = workout.parts[0]!;
  if (totalDistanceM) return totalDistanceM;
  const samples = await readOneSource(context, 'distance', workout, source);
  return sumBy(samples, ({ value }) => value) || null;
}

async function importWorkout(context: SyncContext, workout: Workout): Promise<void> {
  const { id, value, source, utcOffsetMin } = workout.parts[0]!;
  const records = [
    ...createSampleRecords('powerW', await readOneSource(context, 'power', workout, source)),
    ...createSampleRecords('hr', await readOneSource(context, 'heartRate', workout, source)),
  ];
  const reportedDistanceM = await readDistanceM(context, workout);
  // buildWorkoutStreams keeps a sample at a pause's first instant, which is paused time here.
  const pauses = subtractIntervals(workout, workout.parts).map((pause) => ({
    ...pause,
    startAtMs: pause.startAtMs - 1,
  }));
  const streams = buildWorkoutStreams(workout, { records, pauses });
  const { rideId } = await trackStoreChannels(context, streams, (transactionContext) =>
    saveRide(transactionContext, {
      source: 'health',
      type: value === WORKOUT_ACTIVITIES.indoorRide ? 'indoor' : 'outdoor',
      streams,
      externalId: id,
      utcOffsetMin,
      reportedDistanceM,
    }),
  );
  if (rideId) await markRideSynced(context.store, rideId, 0);
}

export async function importWorkouts(context: SyncContext, interval: TimeInterval): Promise<void> {
  for (const workout of await listWorkouts(context, interval))
    if (hasRideDuration(workout)) await importWorkout(context, workout);
}

/** Gives the rides that overlap `interval` and have no power of their own that of another device. */
export async function joinPower(context: SyncContext, interval: TimeInterval): Promise<void> {
  for (const { id, atMs, endAtMs, avgPowerW } of await listOverlappingRides(
    context.store,
    interval,
  )) {
    const span = { startAtMs: atMs, endAtMs };
    const needsPower =
      avgPowerW === null ||
      (await listStoreChannels(context.store, id)).some(({ channel }) => channel === 'powerW');
    const records =
      needsPower && hasRideDuration(span)
        ? createSampleRecords('powerW', await readOneSource(context, 'power', span))
        : [];
    if (records.length > 0) {
      const streams = buildWorkoutStreams(span, { records });
      await trackStoreChannels(context, streams, (transactionContext) =>
        addRideChannels(transactionContext, streams),
      );
    }
    if (isInInterval(atMs, interval)) await markRideSynced(context.store, id, 0);
  }
}

/** Neither library writes pauses, so a ride that is mostly paused is written with its moving time. */
function getWrittenInterval({ atMs, endAtMs, movingSec }: RideSummary): TimeInterval {
  const movingMs = movingSec * 1000;
  return { startAtMs: atMs, endAtMs: endAtMs - atMs > 2 * movingMs ? atMs + movingMs : endAtMs };
}

/** Skips a ride that another device has put in the store, where its energy would count twice. */
export async function writeRides(
  context: SyncContext,
  onlyRideIds?: readonly string[],
): Promise<void> {
  const { store, source } = context;
  const range = getTrailingRange(getToday(context), WRITE_BACK_DAY_COUNT);
  for (const ride of await listOutstandingRides(store, range, 'unwritten')) {
    const { id, title, type, distanceM } = ride;
    if (onlyRideIds && !onlyRideIds.includes(id)) continue;
    const span = { startAtMs: ride.atMs, endAtMs: ride.endAtMs };
    const energyKcal = estimateRideEnergyKcal(ride, await findWeightKg(store, ride.localDate));
    const streams = await findRideStreams(store, id);
    if (!streams) continue;
    const intervals = getRecordedIntervals(streams);
    const isInStore =
      (await listWorkouts(context, span)).some(({ parts }) => isSameRide(parts, intervals)) ||
      (await source.writeRide({
        ...getWrittenInterval(ride),
        id,
        title,
        isIndoor: type !== 'outdoor',
        distanceM,
        energyKcal,
      }));
    if (!isInStore) return;
    await markRideSynced(store, id, 1);
  }
}
