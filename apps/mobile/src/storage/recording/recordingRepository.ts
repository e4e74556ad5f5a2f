import type { RecordedSample } from '@cycling/core/recording/sample';
import { RIDE_CHANNELS, type RideType } from '@cycling/core/rides/streams';
import type { Setting } from '../account/settingRepository';
import { splitIntoBatches, type Store } from '../store';
import type { RecordingState, RideInProgress } from './schema';

export const AUTO_PAUSE_SETTING: Setting<boolean> = { key: 'hasAutoPause', defaultValue: true };
export const LAST_RIDE_TYPE_SETTING: Setting<RideType> = {
  key: 'lastRideType',
  defaultValue: 'outdoor',
};

export async function insertRecording({ db, userId }: Store, ride: RideInProgress): Promise<void> {
  await db
    .insertInto('recording')
    .values({ ...ride, userId, isPaused: 0, lapStartIndexesJson: '[0]' })
    .execute();
}

export async function findRecording({
  db,
  userId,
}: Store): Promise<(RideInProgress & RecordingState) | null> {
  return (
    (await db
      .selectFrom('recording')
      .selectAll()
      .where('userId', '=', userId)
      .executeTakeFirst()) ?? null
  );
}

export async function updateRecording({ db, userId }: Store, state: RecordingState): Promise<void> {
  await db.updateTable('recording').set(state).where('userId', '=', userId).execute();
}

export async function deleteRecording({ db, userId }: Store): Promise<void> {
  await db.deleteFrom('recording').where('userId', '=', userId).execute();
}

export function listRecordingSamples({ db, userId }: Store): Promise<RecordedSample[]> {
  return db
    .selectFrom('recordingSample')
    .select(['atMs', ...RIDE_CHANNELS, 'hrRank', 'powerRank', 'cadenceRank'])
    .where('userId', '=', userId)
    .orderBy('sampleIndex')
    .execute();
}

/** Replaces every stored sample from `startIndex` on with `samples`. Call it in a transaction. */
export async function replaceRecordingSamples(
  { db, userId }: Store,
  startIndex: number,
  samples: readonly RecordedSample[],
): Promise<void> {
  // Copied before the first await, because late events edit samples in place.
  const rows = samples.map((sample, index) => ({
    ...sample,
    userId,
    sampleIndex: startIndex + index,
  }));
  await db
    .deleteFrom('recordingSample')
    .where('userId', '=', userId)
    .where('sampleIndex', '>=', startIndex)
    .execute();
  for (const batch of splitIntoBatches(rows))
    await db.insertInto('recordingSample').values(batch).execute();
}
