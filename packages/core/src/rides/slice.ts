import { createChannels, findLastValue, quantizeChannel } from './channels';
import { getSampleTimeMs, type SampleRange } from './segments';
import type { RideStreams } from './streams';

/** The samples of `range` as a ride of their own: time and distance start again at its beginning. */
export function sliceRideStreams(streams: RideStreams, range: SampleRange): RideStreams {
  const { startIndex, endIndex } = range;
  const { offsetsSec, channels, lapStartIndexes } = streams;
  if (!(startIndex >= 0 && startIndex < endIndex && endIndex <= offsetsSec.length)) {
    throw new RangeError(
      `range must be a non-empty part of 0..${offsetsSec.length}, received ${startIndex}..${endIndex}`,
    );
  }
  const firstOffsetSec = offsetsSec[startIndex]!;
  const innerLapIndexes = lapStartIndexes.filter((index) => index > startIndex && index < endIndex);
  return {
    startAtMs: getSampleTimeMs(streams, startIndex),
    offsetsSec: offsetsSec.subarray(startIndex, endIndex).map((offset) => offset - firstOffsetSec),
    channels: createChannels((channel) => {
      const values = channels[channel];
      if (!values || channel !== 'distanceM') return values?.slice(startIndex, endIndex);
      const distancesM = values.subarray(startIndex, endIndex);
      if (findLastValue(distancesM) === null) return undefined;
      const originM = findLastValue(values, startIndex) ?? 0;
      return quantizeChannel(
        channel,
        distancesM.map((distanceM) => distanceM - originM),
      );
    }),
    lapStartIndexes: [0, ...innerLapIndexes.map((index) => index - startIndex)],
  };
}
