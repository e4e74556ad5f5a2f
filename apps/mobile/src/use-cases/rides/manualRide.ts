import { UserFacingError } from '@cycling/core/errors';
import { createEmptyStreams } from '@cycling/core/rides/primaryRecording';
import type { RideStreams } from '@cycling/core/rides/streams';
import {
  type Instant,
  resolveWallClockTime,
  type TimeZone,
  type WallClockTime,
} from '@cycling/core/time/instant';
import { runTransaction } from '../../storage/store';
import type { RiderContext } from '../riderContext';
import { createDefaultTitle } from './defaultTitle';
import type { RideEdits } from './editRide';
import { listDuplicates } from './mergeRides';
import { saveRide } from './saveRide';
import { getStoredRide, replaceStoredRide } from './storedRide';

export interface ManualRide extends RideEdits, WallClockTime {
  readonly durationSec: number;
  readonly reportedDistanceM: number | null;
}

/** Refuses a ride in the future, and a duplicate, since merging would discard what was typed. */
async function resolveManualRide(
  { store, services }: RiderContext,
  rideId: string,
  input: ManualRide,
  timeZone: TimeZone,
): Promise<{ start: Instant; streams: RideStreams }> {
  const start = resolveWallClockTime(input, timeZone);
  if (start.atMs > services.clock.getNowMs()) {
    throw new UserFacingError(
      `atMs must not be in the future, received ${start.atMs}`,
      'The start is in the future. Check the date and time.',
    );
  }
  const streams = createEmptyStreams(start.atMs, input.durationSec);
  const duplicate = (await listDuplicates(store, streams)).find(({ ride }) => ride.id !== rideId);
  if (duplicate) {
    throw new UserFacingError(
      `The ride at atMs ${start.atMs} duplicates rideId ${duplicate.ride.id}`,
      `“${duplicate.ride.title}” is already in your history at that time. Change the start, or edit that ride.`,
    );
  }
  return { start, streams };
}

/** Resolves to the id of the new ride. */
export function addManualRide(context: RiderContext, input: ManualRide): Promise<string> {
  const { clock, generateId } = context.services;
  return runTransaction(context.store, async (store) => {
    const id = generateId();
    const { streams } = await resolveManualRide({ ...context, store }, id, input, clock);
    await saveRide({ ...context, store }, { ...input, id, source: 'manual', streams });
    return id;
  });
}

/** A ride that stays on its date keeps its UTC offset, wherever it is edited. */
export function editManualRide(
  context: RiderContext,
  rideId: string,
  input: ManualRide,
): Promise<void> {
  const { localDate, minuteOfDay, durationSec, ...edits } = input;
  return runTransaction(context.store, async (store) => {
    const { ride } = await getStoredRide(store, rideId);
    const timeZone =
      localDate === ride.localDate
        ? { getUtcOffsetMin: () => ride.utcOffsetMin }
        : context.services.clock;
    const { start, streams } = await resolveManualRide(
      { ...context, store },
      rideId,
      input,
      timeZone,
    );
    const title = edits.title || createDefaultTitle(edits.type, start);
    await replaceStoredRide(store, { ...ride, ...edits, ...start, title }, streams);
  });
}
