import { isFinished } from '@cycling/core/recording/rideCommands';
import { applyWatchLog, createWatchStreams, type WatchLog } from '@cycling/core/recording/watchLog';
import { runTransaction, type Store } from '../../storage/store';
import type { RiderContext } from '../riderContext';
import { saveRide } from '../rides/saveRide';
import { findStoredRide, replaceStoredRide } from '../rides/storedRide';
import type { JournalEntry } from './rideJournal';

async function completeRide(transaction: Store, rideId: string, log: WatchLog): Promise<void> {
  const stored = await findStoredRide(transaction, rideId);
  if (!stored) return;
  const streams = applyWatchLog(stored.streams, log, stored.ride.isTrimmed === 1);
  if (streams !== stored.streams) await replaceStoredRide(transaction, stored.ride, streams);
}

/** Completes the ride that the phone saved, or saves the one that only the watch recorded. Idempotent. */
export function storeWatchLog(
  context: RiderContext,
  { rideId, savedRideId }: JournalEntry,
  log: WatchLog,
): Promise<void> {
  return runTransaction(context.store, async (transaction) => {
    if (savedRideId !== null) return completeRide(transaction, savedRideId, log);
    const streams = isFinished(log.commands) && createWatchStreams(log);
    if (!streams) return;
    const result = await saveRide(
      { ...context, store: transaction },
      { source: 'recorded', id: rideId, type: log.type, streams },
    );
    // The pauses of this log were not meant for a separate recording, so none counts as missed.
    const commands = log.commands.map((command) => ({ ...command, receivedAtMs: command.atMs }));
    if (result.status !== 'created')
      await completeRide(transaction, result.rideId!, { ...log, commands });
  });
}
