import type { RideStreams, RideType } from '@cycling/core/rides/streams';
import { createInstant } from '@cycling/core/time/instant';
import type { RideAttributes, RideSource } from '../../storage/rides/schema';
import { hasExternalId, saveExternalId } from '../../storage/rides/tombstoneRepository';
import { runTransaction, type Store } from '../../storage/store';
import type { RiderContext } from '../riderContext';
import { enqueueAutomaticUploads } from '../uploads/uploads';
import { createDefaultTitle } from './defaultTitle';
import {
  listDuplicates,
  matchesDeletedRide,
  mergeIntoDuplicates,
  mergeIntoRide,
} from './mergeRides';
import { createStoredRide, type StoredRide } from './storedRide';

export interface RideInput {
  readonly source: RideSource;
  readonly type: RideType;
  readonly streams: RideStreams;
  /** The id of a created ride. A duplicate keeps the id of the stored ride. */
  readonly id?: string;
  /** Default: by type and time of day. */
  readonly title?: string | null;
  /** Default: the offset of the device's time zone at the ride's start. */
  readonly utcOffsetMin?: number | null;
  /** The workout's id in the health store. */
  readonly externalId?: string;
  readonly rpe?: number | null;
  readonly loadOverride?: number | null;
  readonly hrRecovery?: number | null;
  /** Used only where `streams` give no distance. */
  readonly reportedDistanceM?: number | null;
}

/** `deleted`: a health-store workout that is a ride which the rider has deleted. */
type SaveRideResult =
  | { readonly status: 'created' | 'merged' | 'unchanged'; readonly rideId: string }
  | { readonly status: 'deleted'; readonly rideId: null };

function createAttributes({ services }: RiderContext, input: RideInput): RideAttributes {
  const { startAtMs } = input.streams;
  const utcOffsetMin = Math.round(input.utcOffsetMin ?? services.clock.getUtcOffsetMin(startAtMs));
  return {
    id: input.id ?? services.generateId(),
    type: input.type,
    title: input.title || createDefaultTitle(input.type, createInstant(startAtMs, utcOffsetMin)),
    source: input.source,
    utcOffsetMin,
    rpe: input.rpe ?? null,
    loadOverride: input.loadOverride ?? null,
    hrRecovery: input.hrRecovery ?? null,
    reportedDistanceM: input.reportedDistanceM ?? null,
    isTrimmed: 0,
  };
}

async function wasDeleted(store: Store, input: RideInput): Promise<boolean> {
  if (input.source !== 'health') return false;
  if (input.externalId && (await hasExternalId(store, input.externalId))) return true;
  return matchesDeletedRide(store, input.streams);
}

async function createOrMergeRide(
  transaction: Store,
  ride: RideAttributes,
  input: RideInput,
  duplicates: readonly StoredRide[],
): Promise<SaveRideResult> {
  const { streams } = input;
  if (duplicates[0]) {
    const hasChanged = await mergeIntoDuplicates(transaction, { ride, streams }, duplicates);
    return { status: hasChanged ? 'merged' : 'unchanged', rideId: duplicates[0].ride.id };
  }
  if (await wasDeleted(transaction, input)) return { status: 'deleted', rideId: null };
  await createStoredRide(transaction, ride, streams);
  return { status: 'created', rideId: ride.id };
}

/**
 * Stores a ride of any source atomically, or merges it into the stored ride that it duplicates.
 * To join a transaction, pass `{ ...context, store: transaction }`.
 */
export function saveRide(context: RiderContext, input: RideInput): Promise<SaveRideResult> {
  return runTransaction(context.store, async (transaction) => {
    const duplicates = await listDuplicates(transaction, input.streams);
    const ride = createAttributes(context, input);
    const result = await createOrMergeRide(transaction, ride, input, duplicates);
    if (input.externalId) await saveExternalId(transaction, input.externalId);
    // A later recording of the same ride, such as the watch's, must not undo a cancellation.
    const isFirstRecording =
      input.source === 'recorded' && duplicates[0]?.ride.source !== 'recorded';
    if (isFirstRecording && result.rideId)
      await enqueueAutomaticUploads(transaction, result.rideId);
    return result;
  });
}

/** Adds health-store channels to the rides that `streams` duplicate. Never creates a ride. */
export function addRideChannels({ store }: RiderContext, streams: RideStreams): Promise<void> {
  return runTransaction(store, async (transaction) => {
    for (const duplicate of await listDuplicates(transaction, streams)) {
      await mergeIntoRide(transaction, duplicate, {
        ride: { ...duplicate.ride, source: 'health' },
        streams,
      });
    }
  });
}
