import { mergeRideChannels } from '@cycling/core/rides/duplicates';
import type { RideStreams } from '@cycling/core/rides/streams';
import { listStoreChannels, saveStoreChannel } from '../../storage/recovery/syncStateRepository';
import { runTransaction, type Store } from '../../storage/store';
import type { RiderContext } from '../riderContext';
import { listDuplicates, mergeIntoRide } from '../rides/mergeRides';
import type { StoredRide } from '../rides/storedRide';

function countValues(values: Float64Array | undefined): number {
  return values?.reduce((count, value) => (Number.isNaN(value) ? count : count + 1), 0) ?? 0;
}

/** Returns the ride's channels that were not replaced. */
async function replacePartialChannels(
  transaction: Store,
  { ride, streams: storedStreams }: StoredRide,
  streams: RideStreams,
): Promise<RideStreams['channels']> {
  const channels = { ...storedStreams.channels };
  const partialChannels = (await listStoreChannels(transaction, ride.id)).filter(
    ({ channel, valueCount }) =>
      // Another count means that a trim or another recording has changed the channel since.
      countValues(channels[channel]) === valueCount &&
      countValues(
        mergeRideChannels({ ...storedStreams, channels: {} }, streams).channels[channel],
      ) > valueCount,
  );
  for (const { channel } of partialChannels) delete channels[channel];
  if (partialChannels.length > 0)
    await mergeIntoRide(
      transaction,
      { ride, streams: { ...storedStreams, channels } },
      { ride, streams },
    );
  return channels;
}

/**
 * A watch delivers a ride's samples to the store in several batches, and a merge only adds the channels
 * that a ride lacks. So this records the channels that `saveStreams` takes from `streams`, and replaces
 * those that an earlier call recorded when `streams` now covers more of the ride.
 */
export function trackStoreChannels<Result>(
  context: RiderContext,
  streams: RideStreams,
  saveStreams: (transactionContext: RiderContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.store, async (transaction) => {
    const keptChannels = new Map<string, RideStreams['channels']>();
    for (const duplicate of await listDuplicates(transaction, streams))
      keptChannels.set(
        duplicate.ride.id,
        await replacePartialChannels(transaction, duplicate, streams),
      );
    const result = await saveStreams({ ...context, store: transaction });
    for (const { ride, streams: savedStreams } of await listDuplicates(transaction, streams)) {
      for (const channel of ['hr', 'powerW'] as const) {
        if (!streams.channels[channel] || keptChannels.get(ride.id)?.[channel]) continue;
        const valueCount = countValues(savedStreams.channels[channel]);
        await saveStoreChannel(transaction, ride.id, { channel, valueCount });
      }
    }
    return result;
  });
}
