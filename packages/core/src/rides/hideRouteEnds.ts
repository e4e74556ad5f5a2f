import { calculateHaversineM } from './geo';
import type { RideStreams } from './streams';

export const HIDDEN_DISTANCE_M = 500;

/**
 * Removes the positions before the ride first gets `HIDDEN_DISTANCE_M` from its start, and after it
 * is last that far from its end. The distance is a straight line, because GPS drift at a standstill
 * or a lap of the block would use up a distance along the route. Other channels stay whole.
 */
export function hideRouteEnds(streams: RideStreams): RideStreams {
  const { latitudeDeg, longitudeDeg, ...otherChannels } = streams.channels;
  if (!latitudeDeg || !longitudeDeg) return streams;

  const createDistanceTest = (originIndex: number) => (latitude: number, index: number) =>
    calculateHaversineM(
      latitudeDeg[originIndex]!,
      longitudeDeg[originIndex]!,
      latitude,
      longitudeDeg[index]!,
    ) >= HIDDEN_DISTANCE_M;
  const firstIndex = latitudeDeg.findIndex(
    createDistanceTest(latitudeDeg.findIndex(Number.isFinite)),
  );
  const lastIndex = latitudeDeg.findLastIndex(
    createDistanceTest(latitudeDeg.findLastIndex(Number.isFinite)),
  );
  if (firstIndex < 0 || lastIndex < firstIndex) return { ...streams, channels: otherChannels };

  const maskEnds = (values: Float64Array): Float64Array =>
    values
      .slice()
      .fill(NaN, 0, firstIndex)
      .fill(NaN, lastIndex + 1);
  return {
    ...streams,
    channels: {
      ...otherChannels,
      latitudeDeg: maskEnds(latitudeDeg),
      longitudeDeg: maskEnds(longitudeDeg),
    },
  };
}
