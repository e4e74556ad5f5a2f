import type { RideStreams } from '@cycling/core/rides/streams';

export const RIDE_EXPORT_FORMATS = ['gpx', 'tcx', 'fit', 'csv'] as const;
export type RideExportFormat = (typeof RIDE_EXPORT_FORMATS)[number];

/** Why `format` cannot hold the ride, in the rider's words; null when it can. */
export function getExportRestriction(
  format: RideExportFormat,
  { channels }: RideStreams,
): string | null {
  return format === 'gpx' && !channels.latitudeDeg
    ? 'GPX needs a route, and this ride has no GPS positions.'
    : null;
}
