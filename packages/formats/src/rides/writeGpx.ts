import { getSegmentRanges } from '@cycling/core/rides/segments';
import type { RideStreams } from '@cycling/core/rides/streams';

import { escapeXml } from '../xml/escapeXml';
import {
  type ExportedRide,
  formatNumberElement,
  formatSampleTime,
  wrapMarkup,
} from './exportedRide';

const ROOT_ATTRIBUTES = [
  'version="1.1"',
  'creator="Cycling Training Tracker"',
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"',
  'xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1"',
  'xmlns:gpxdata="http://www.cluetrust.com/XML/GPXDATA/1/0"',
].join(' ');

const SPORT_NAMES = { outdoor: 'cycling', indoor: 'indoor_cycling', spin: 'spinning' };

function formatExtensions({ channels }: RideStreams, index: number): string {
  const sensorMarkup =
    formatNumberElement('gpxtpx:hr', channels.hr?.[index]) +
    formatNumberElement('gpxtpx:cad', channels.cadenceRpm?.[index]);
  return wrapMarkup(
    'extensions',
    wrapMarkup('gpxtpx:TrackPointExtension', sensorMarkup) +
      formatNumberElement('gpxpx:PowerInWatts', channels.powerW?.[index]) +
      formatNumberElement('gpxdata:distance', channels.distanceM?.[index]) +
      formatNumberElement('gpxdata:speed', channels.speedMs?.[index]),
  );
}

/**
 * The ride must have positions. GPX has no point without one, so a sample in a GPS gap repeats the
 * last known position and keeps its time and sensor values.
 */
export function writeGpx({ title, type, streams }: ExportedRide): string {
  const latitudesDeg = streams.channels.latitudeDeg!;
  const longitudesDeg = streams.channels.longitudeDeg!;
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx ${ROOT_ATTRIBUTES}>`,
    `<metadata><time>${formatSampleTime(streams, 0)}</time></metadata>`,
    `<trk><name>${escapeXml(title)}</name><type>${SPORT_NAMES[type]}</type>`,
  ];
  let positionIndex = latitudesDeg.findIndex(Number.isFinite);
  for (const { startIndex, endIndex } of getSegmentRanges(streams)) {
    lines.push('<trkseg>');
    for (let index = startIndex; index < endIndex; index++) {
      if (!Number.isNaN(latitudesDeg[index])) positionIndex = index;
      const latitude = latitudesDeg[positionIndex]!.toFixed(7);
      // The schema's range of longitudes excludes +180.
      const longitude = longitudesDeg[positionIndex]!.toFixed(7).replace(/^180/, '-180');
      const altitude = formatNumberElement('ele', streams.channels.altitudeM?.[index]);
      const time = `<time>${formatSampleTime(streams, index)}</time>`;
      lines.push(
        `<trkpt lat="${latitude}" lon="${longitude}">${altitude}${time}${formatExtensions(streams, index)}</trkpt>`,
      );
    }
    lines.push('</trkseg>');
  }
  const laps = streams.lapStartIndexes.map((index) =>
    wrapMarkup('gpxdata:lap', wrapMarkup('gpxdata:startTime', formatSampleTime(streams, index))),
  );
  lines.push(
    '</trk>',
    `${laps.length > 1 ? wrapMarkup('extensions', laps.join('')) : ''}</gpx>`,
    '',
  );
  return lines.join('\n');
}
