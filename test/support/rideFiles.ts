import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { writeCsv } from '@cycling/formats/csv/writeCsv';
import { encodeRideFile } from '@cycling/formats/rides/encodeRideFile';
import type { RideExportFormat } from '@cycling/formats/rides/exportFormats';
import { createZipWriter } from '@cycling/formats/archive/writeZip';
import { gzipSync } from 'node:zlib';

import { createVariedStreams, TEST_RIDE_START_MS } from './rideStreams';

/** An outdoor ride that starts `dayIndex` days after `TEST_RIDE_START_MS`. */
export function createRideFileBytes(
  format: RideExportFormat,
  dayIndex: number,
  durationSec = 120,
): Buffer {
  const startAtMs = TEST_RIDE_START_MS + dayIndex * MS_PER_DAY;
  const streams = createVariedStreams(durationSec, { startAtMs, seed: dayIndex });
  return Buffer.from(
    encodeRideFile({ title: '', type: 'outdoor', utcOffsetMin: 60, streams }, format).content,
  );
}

export async function createZipBytes(
  contentsByPath: Record<string, Uint8Array | string>,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk), TEST_RIDE_START_MS);
  for (const [path, content] of Object.entries(contentsByPath))
    await zip.writeEntry(path, Buffer.from(content), 'deflate');
  await zip.writeDirectory();
  return Buffer.concat(chunks);
}

/** A Strava bulk export with three rides, and a row whose export failed. */
export function createStravaEntries(): Record<string, Uint8Array | string> {
  return {
    'activities/1.fit.gz': gzipSync(createRideFileBytes('fit', 1)),
    'activities/2.tcx.gz': gzipSync(`          ${createRideFileBytes('tcx', 2).toString()}`),
    'activities/3.gpx': createRideFileBytes('gpx', 3),
    'media/photo.jpg': 'not a ride',
    'activities.csv': writeCsv(
      ['Activity ID', 'Activity Name', 'Activity Type', 'Filename'],
      [
        [1, 'Col <b>du</b> "Galibier", 🚴', 'Ride', 'activities/1.fit.gz'],
        [2, 'Sweet spot', 'Virtual Ride', 'activities/2.tcx.gz'],
        [3, 'Commute', 'E-Bike Ride', 'activities/3.gpx'],
        [4, 'Lost ride', 'Ride', '#error#'],
      ],
    ),
  };
}
