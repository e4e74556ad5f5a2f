import { getSegmentRanges } from '@cycling/core/rides/segments';
import type { RideStreams } from '@cycling/core/rides/streams';
import { calculateLapMetrics, type LapMetrics } from '@cycling/core/rides/totals';

import { escapeXml } from '../xml/escapeXml';
import {
  type ExportedRide,
  formatNumberElement,
  formatSampleTime,
  wrapMarkup,
} from './exportedRide';

const ROOT_ATTRIBUTES = [
  'xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"',
  'xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2"',
].join(' ');

function formatHeartRate(name: string, hr: number | null | undefined): string {
  return wrapMarkup(name, formatNumberElement('Value', Math.round(hr ?? NaN)));
}

function formatTrackpoint(streams: RideStreams, index: number): string {
  const { latitudeDeg, longitudeDeg, altitudeM, distanceM, hr, cadenceRpm, speedMs, powerW } =
    streams.channels;
  const position =
    formatNumberElement('LatitudeDegrees', latitudeDeg?.[index]) +
    formatNumberElement('LongitudeDegrees', longitudeDeg?.[index]);
  const extension =
    formatNumberElement('ns3:Speed', speedMs?.[index]) +
    formatNumberElement('ns3:Watts', powerW?.[index]);
  return [
    `<Trackpoint><Time>${formatSampleTime(streams, index)}</Time>`,
    wrapMarkup('Position', position),
    formatNumberElement('AltitudeMeters', altitudeM?.[index]),
    formatNumberElement('DistanceMeters', distanceM?.[index]),
    formatHeartRate('HeartRateBpm', hr?.[index]),
    formatNumberElement('Cadence', cadenceRpm?.[index]),
    wrapMarkup('Extensions', wrapMarkup('ns3:TPX', extension)),
    '</Trackpoint>',
  ].join('');
}

function formatLap(streams: RideStreams, lap: LapMetrics): string {
  const lines = [
    `<Lap StartTime="${formatSampleTime(streams, lap.startIndex)}">`,
    formatNumberElement('TotalTimeSeconds', lap.movingSec),
    formatNumberElement('DistanceMeters', lap.distanceM ?? 0),
    formatNumberElement('MaximumSpeed', lap.maxSpeedMs),
    // A required uint16. At a gross efficiency of 24 %, 1 kJ of work costs 1 kcal.
    formatNumberElement('Calories', Math.min(0xffff, Math.round(lap.workKj ?? 0))),
    formatHeartRate('AverageHeartRateBpm', lap.avgHr),
    formatHeartRate('MaximumHeartRateBpm', lap.maxHr),
    '<Intensity>Active</Intensity><TriggerMethod>Manual</TriggerMethod>',
  ].filter(Boolean);
  for (const { startIndex, endIndex } of getSegmentRanges(streams, lap)) {
    lines.push('<Track>');
    for (let index = startIndex; index < endIndex; index++)
      lines.push(formatTrackpoint(streams, index));
    lines.push('</Track>');
  }
  return `${lines.join('\n')}\n</Lap>`;
}

export function writeTcx({ title, streams }: ExportedRide): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<TrainingCenterDatabase ${ROOT_ATTRIBUTES}>`,
    `<Activities><Activity Sport="Biking"><Id>${formatSampleTime(streams, 0)}</Id>`,
    ...calculateLapMetrics(streams).map((lap) => formatLap(streams, lap)),
    `<Notes>${escapeXml(title)}</Notes>`,
    '</Activity></Activities></TrainingCenterDatabase>',
    '',
  ].join('\n');
}
