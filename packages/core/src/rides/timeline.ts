import { calculateChannelStatistics } from './channels';
import type { Position } from './geo';
import { MAX_VALID_POWER_W } from './power';
import { getSegmentRanges, type SampleRange } from './segments';
import type { RideChannel, RideStreams } from './streams';

// These bound what a screen draws, whatever the length of the ride.
const MAX_CHART_POINT_COUNT = 240;
const MAX_ROUTE_POINT_COUNT = 2000;
const MAX_ROUTE_SECTION_COUNT = 120;

/** A stretch of the route that is drawn in one colour. */
export interface RouteSection {
  readonly positions: readonly Position[];
  /** False at the start and after a pause. */
  readonly continuesPrevious: boolean;
  readonly speedMs: number | null;
  readonly hr: number | null;
}

/** Divides `range` where the sample index is a multiple of `length`. */
function splitRange({ startIndex, endIndex }: SampleRange, length: number): SampleRange[] {
  const ranges: SampleRange[] = [];
  for (let index = startIndex - (startIndex % length); index < endIndex; index += length) {
    ranges.push({
      startIndex: Math.max(startIndex, index),
      endIndex: Math.min(endIndex, index + length),
    });
  }
  return ranges;
}

function calculateChannelMean(
  streams: RideStreams,
  channel: RideChannel,
  range: SampleRange,
): number | null {
  const values = streams.channels[channel]?.subarray(range.startIndex, range.endIndex);
  const maxValidValue = channel === 'powerW' ? MAX_VALID_POWER_W : Infinity;
  return calculateChannelStatistics(values, maxValidValue)?.mean ?? null;
}

/** The means of equal parts of the ride. Empty where the channel is absent. */
export function downsampleChannel(
  streams: RideStreams,
  channel: RideChannel,
): [startIndex: number, mean: number | null][] {
  const endIndex = streams.channels[channel]?.length;
  if (!endIndex) return [];
  return splitRange({ startIndex: 0, endIndex }, Math.ceil(endIndex / MAX_CHART_POINT_COUNT)).map(
    (range) => [range.startIndex, calculateChannelMean(streams, channel, range)],
  );
}

export function getPosition({ channels }: RideStreams, index: number): Position | null {
  const latitudeDeg = channels.latitudeDeg?.[index] ?? NaN;
  return Number.isNaN(latitudeDeg) ? null : [latitudeDeg, channels.longitudeDeg![index]!];
}

/** No section spans a pause, so a ferry crossing is not drawn as ridden. */
export function createRouteSections(streams: RideStreams): RouteSection[] {
  if (!streams.channels.latitudeDeg) return [];
  const sampleCount = streams.offsetsSec.length;
  const stride = Math.ceil(sampleCount / MAX_ROUTE_POINT_COUNT);
  const sections: RouteSection[] = [];
  for (const segment of getSegmentRanges(streams)) {
    let previousEnd: Position | undefined;
    for (const range of splitRange(segment, Math.ceil(sampleCount / MAX_ROUTE_SECTION_COUNT))) {
      const indexes = [
        ...splitRange(range, stride).map(({ startIndex }) => startIndex),
        range.endIndex - 1,
      ];
      const positions = indexes
        .map((index) => getPosition(streams, index))
        .filter((position) => position !== null);
      if (positions.length === 0) continue;
      sections.push({
        positions: previousEnd ? [previousEnd, ...positions] : positions,
        continuesPrevious: previousEnd !== undefined,
        speedMs: calculateChannelMean(streams, 'speedMs', range),
        hr: calculateChannelMean(streams, 'hr', range),
      });
      previousEnd = positions.at(-1);
    }
  }
  return sections;
}
