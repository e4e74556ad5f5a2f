import type { RiderContext } from '@cycling/mobile/src/use-cases/riderContext';
import { type RideInput, saveRide } from '@cycling/mobile/src/use-cases/rides/saveRide';
import { createTestStreams, type RideBlock } from './rideStreams';

/** Imports a ride that starts at the ISO 8601 time `startAt`, and resolves to its id. */
export async function saveTestRide(
  context: RiderContext,
  startAt: string,
  blocks: readonly RideBlock[],
  input: Partial<RideInput> = {},
): Promise<string> {
  const streams = createTestStreams(blocks, { startAtMs: Date.parse(startAt) });
  const { rideId } = await saveRide(context, {
    source: 'import',
    type: 'indoor',
    streams,
    ...input,
  });
  return rideId!;
}
