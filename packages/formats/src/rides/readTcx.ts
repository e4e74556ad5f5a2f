import type { RideChannel } from '@cycling/core/rides/streams';

import { parseAttributes, scanXml } from '../xml/scanXml';
import { parseSport } from './sport';
import type { Track } from './track';
import { assertPointCount, TrackCollector } from './trackCollector';

const CHANNELS_BY_ELEMENT = new Map<string, RideChannel>([
  ['latitudedegrees', 'latitudeDeg'],
  ['longitudedegrees', 'longitudeDeg'],
  ['altitudemeters', 'altitudeM'],
  ['distancemeters', 'distanceM'],
  ['speed', 'speedMs'],
  ['heartratebpm', 'hr'],
  ['cadence', 'cadenceRpm'],
  ['watts', 'powerW'],
]);

export function readTcxTracks(xml: string): Track[] {
  assertPointCount(xml, '<Trackpoint');
  const collector = new TrackCollector();
  let isInActivity = false;
  let hasCourse = false;
  let lapTimerSec = NaN;
  let lapPointCount = 0;

  scanXml(xml, {
    openElement: (name, attributeText) => {
      if (name === 'activity') {
        isInActivity = true;
        collector.startTrack(parseSport(parseAttributes(attributeText).sport ?? ''));
      } else if (!isInActivity) {
        hasCourse ||= name === 'course';
      } else if (name === 'trackpoint') {
        lapPointCount++;
        collector.startPoint();
      } else if (name === 'track') {
        // Devices start another Track within a lap when the timer restarts.
        if (lapPointCount > 0) collector.markPause();
      } else if (name === 'lap') {
        // The previous lap has a point for each second of its timer, so any time after it is a pause.
        if (lapPointCount === lapTimerSec) collector.markPause();
        lapPointCount = 0;
        collector.startLap(parseAttributes(attributeText).starttime ?? '');
      }
    },
    closeElement: (name, text, parentName) => {
      if (collector.isInPoint) {
        if (name === 'trackpoint') collector.endPoint();
        else if (name === 'time') collector.setTime(text);
        else
          collector.setValue(CHANNELS_BY_ELEMENT.get(name === 'value' ? parentName : name), text);
      } else if (name === 'totaltimeseconds') {
        lapTimerSec = Number(text);
      } else if (name === 'notes' && parentName === 'activity') {
        collector.track.title = text;
      } else if (name === 'activity') {
        isInActivity = false;
      }
    },
  });
  return collector.getTracks(hasCourse);
}
