import type { RideChannel } from '@cycling/core/rides/streams';

import { parseAttributes, scanXml } from '../xml/scanXml';
import { parseSport } from './sport';
import type { Track } from './track';
import { assertPointCount, TrackCollector } from './trackCollector';

/** The elements of GPX itself and of the Garmin, Cluetrust and Strava extensions. */
const CHANNELS_BY_ELEMENT = new Map<string, RideChannel>([
  ['ele', 'altitudeM'],
  ['distance', 'distanceM'],
  ['speed', 'speedMs'],
  ['hr', 'hr'],
  ['heartrate', 'hr'],
  ['cad', 'cadenceRpm'],
  ['cadence', 'cadenceRpm'],
  ['power', 'powerW'],
  ['powerinwatts', 'powerW'],
  ['watts', 'powerW'],
]);

/** Older Strava exports give the sport as a number. */
const STRAVA_SPORT_NAMES = new Map([
  ['1', 'ride'],
  ['2', 'alpine skiing'],
  ['3', 'backcountry skiing'],
  ['4', 'hiking'],
  ['5', 'ice skating'],
  ['6', 'inline skating'],
  ['7', 'nordic skiing'],
  ['9', 'running'],
  ['10', 'walking'],
  ['16', 'swimming'],
  ['17', 'virtual ride'],
]);

export function readGpxTracks(xml: string): Track[] {
  assertPointCount(xml, '<trkpt');
  const collector = new TrackCollector();
  let documentTitle: string | null = null;
  let isFromStrava = false;
  let hasRoute = false;

  scanXml(xml, {
    openElement: (name, attributeText) => {
      if (name === 'trkpt') {
        const { lat, lon } = parseAttributes(attributeText);
        collector.startPoint();
        collector.setValue('latitudeDeg', lat);
        collector.setValue('longitudeDeg', lon);
      } else if (name === 'trkseg') {
        collector.markPause();
      } else if (name === 'trk') {
        collector.startTrack(null);
        collector.track.title = documentTitle;
      } else if (name === 'rte') {
        hasRoute = true;
      } else if (name === 'gpx') {
        isFromStrava = /strava/i.test(parseAttributes(attributeText).creator ?? '');
      }
    },
    closeElement: (name, text, parentName) => {
      if (collector.isInPoint) {
        if (name === 'trkpt') collector.endPoint();
        else if (name === 'time' && parentName === 'trkpt') collector.setTime(text);
        else collector.setValue(CHANNELS_BY_ELEMENT.get(name), text);
      } else if (name === 'name' && text) {
        if (parentName === 'metadata') documentTitle = text;
        if (parentName === 'trk') collector.track.title = text;
      } else if (name === 'type' && parentName === 'trk') {
        collector.track.sport = parseSport((isFromStrava && STRAVA_SPORT_NAMES.get(text)) || text);
      } else if (name === 'starttime' && parentName === 'lap') {
        collector.startLap(text);
      }
    },
  });
  return collector.getTracks(hasRoute);
}
