import type { RideStreams } from '@cycling/core/rides/streams';
// A static import: saving a ride must not depend on a chunk that the web build has yet to download.
import { decodeRideStreams, encodeRideStreams } from '@cycling/formats/rides/streamCodec';
import type { Store } from '../store';

export async function findRideStreams(
  { db, userId }: Store,
  rideId: string,
): Promise<RideStreams | null> {
  const row = await db
    .selectFrom('rideStreams')
    .select('data')
    .where('userId', '=', userId)
    .where('rideId', '=', rideId)
    .executeTakeFirst();
  return row ? decodeRideStreams(row.data) : null;
}

export async function saveRideStreams(
  { db, userId }: Store,
  rideId: string,
  streams: RideStreams,
): Promise<void> {
  await db
    .replaceInto('rideStreams')
    .values({ userId, rideId, data: encodeRideStreams(streams) })
    .execute();
}
