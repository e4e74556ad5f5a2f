import { UserFacingError } from '@cycling/core/errors';
import { createInstant } from '@cycling/core/time/instant';

import { createFileName } from '../fileName';
import { encodeText } from '../text';
import type { ExportedRide } from './exportedRide';
import { getExportRestriction, type RideExportFormat } from './exportFormats';
import { writeFit } from './writeFit';
import { writeGpx } from './writeGpx';
import { writeRideCsv } from './writeRideCsv';
import { writeTcx } from './writeTcx';

const WRITERS = {
  gpx: { mimeType: 'application/gpx+xml', writeRide: writeGpx },
  tcx: { mimeType: 'application/vnd.garmin.tcx+xml', writeRide: writeTcx },
  fit: { mimeType: 'application/vnd.ant.fit', writeRide: writeFit },
  csv: { mimeType: 'text/csv', writeRide: writeRideCsv },
};

export interface RideFile {
  readonly name: string;
  readonly mimeType: string;
  readonly content: Uint8Array;
}

/** Equal rides give identical bytes, which platforms rely on to detect a repeated upload. */
export function encodeRideFile(ride: ExportedRide, format: RideExportFormat): RideFile {
  const restriction = getExportRestriction(format, ride.streams);
  if (restriction)
    throw new UserFacingError(`format ${format} cannot represent the ride`, restriction);
  const { mimeType, writeRide } = WRITERS[format];
  const content = writeRide(ride);
  const { localDate } = createInstant(ride.streams.startAtMs, ride.utcOffsetMin);
  return {
    name: createFileName(`${localDate} ${ride.title}`, format),
    mimeType,
    content: typeof content === 'string' ? encodeText(content) : content,
  };
}
