import type { RideFile } from '@cycling/formats/rides/encodeRideFile';
import type { RideExportFormat } from '@cycling/formats/rides/exportFormats';
import type { RiderContext } from '../riderContext';
import { applyRoutePrivacy } from '../uploads/routePrivacy';
import { getStoredRide } from './storedRide';

export async function createRideFile(
  { store }: RiderContext,
  rideId: string,
  format: RideExportFormat,
): Promise<RideFile> {
  const { encodeRideFile } = await import('@cycling/formats/fileCodecs');
  const { ride, streams } = await getStoredRide(store, rideId);
  return encodeRideFile({ ...ride, streams: await applyRoutePrivacy(store, streams) }, format);
}

/** Resolves to false when the rider cancels the share sheet. */
export async function exportRide(
  context: RiderContext,
  rideId: string,
  format: RideExportFormat,
): Promise<boolean> {
  return context.services.fileSharer.shareFile(await createRideFile(context, rideId, format));
}
