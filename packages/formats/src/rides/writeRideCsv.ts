import { getLapRanges } from '@cycling/core/rides/segments';
import { RIDE_CHANNELS, type RideChannel } from '@cycling/core/rides/streams';

import { type CsvValue, writeCsv } from '../csv/writeCsv';
import { type ExportedRide, formatSampleTime } from './exportedRide';

const CHANNEL_HEADERS: Record<RideChannel, string> = {
  latitudeDeg: 'latitude_deg',
  longitudeDeg: 'longitude_deg',
  altitudeM: 'altitude_m',
  distanceM: 'distance_m',
  speedMs: 'speed_m_per_s',
  hr: 'heart_rate_bpm',
  powerW: 'power_w',
  cadenceRpm: 'cadence_rpm',
};

/** One row per sample. A gap is an empty cell. */
export function writeRideCsv({ streams }: ExportedRide): string {
  const rows: CsvValue[][] = [];
  getLapRanges(streams).forEach(({ startIndex, endIndex }, lapIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const values = RIDE_CHANNELS.map((channel) => {
        const value = streams.channels[channel]?.[index] ?? NaN;
        return Number.isNaN(value) ? null : value;
      });
      rows.push([
        formatSampleTime(streams, index),
        streams.offsetsSec[index]!,
        lapIndex + 1,
        ...values,
      ]);
    }
  });
  return writeCsv(
    ['time', 'elapsed_s', 'lap', ...RIDE_CHANNELS.map((channel) => CHANNEL_HEADERS[channel])],
    rows,
  );
}
