import { sumDurationsMs, type TimeInterval } from '../time/intervals';
import { createChannels } from './channels';
import { normalizeDistance } from './motion';
import type { RideStreams } from './streams';

/**
 * True when two rides share more than half of the shorter one's recorded seconds.
 * Both arguments are ascending, as `getRecordedIntervals` returns them.
 */
export function isSameRide(
  firstIntervals: readonly TimeInterval[],
  secondIntervals: readonly TimeInterval[],
): boolean {
  let sharedMs = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstIntervals.length && secondIndex < secondIntervals.length) {
    const first = firstIntervals[firstIndex]!;
    const second = secondIntervals[secondIndex]!;
    const endAtMs = Math.min(first.endAtMs, second.endAtMs);
    sharedMs += Math.max(0, endAtMs - Math.max(first.startAtMs, second.startAtMs));
    if (first.endAtMs === endAtMs) firstIndex++;
    else secondIndex++;
  }
  return 2 * sharedMs > Math.min(sumDurationsMs(firstIntervals), sumDurationsMs(secondIntervals));
}

/** The values of one `source` channel at the sample times of `target`. */
function alignChannel(
  values: Float64Array,
  source: RideStreams,
  target: RideStreams,
): Float64Array {
  const shiftSec = Math.round((target.startAtMs - source.startAtMs) / 1000);
  let sourceIndex = 0;
  return Float64Array.from(target.offsetsSec, (targetOffsetSec) => {
    const offsetSec = targetOffsetSec + shiftSec;
    while ((source.offsetsSec[sourceIndex] ?? Infinity) < offsetSec) sourceIndex++;
    return source.offsetsSec[sourceIndex] === offsetSec ? values[sourceIndex]! : NaN;
  });
}

/** Adds the channels that `target` lacks from `source`. Returns `target` itself if it gains none. */
export function mergeRideChannels(target: RideStreams, source: RideStreams): RideStreams {
  const gainedChannels = createChannels((channel) => {
    const values = source.channels[channel];
    if (!values || target.channels[channel]) return undefined;
    const alignedValues = alignChannel(values, source, target);
    return channel === 'distanceM'
      ? normalizeDistance(alignedValues, target.offsetsSec)
      : alignedValues;
  });
  return Object.keys(gainedChannels).length === 0
    ? target
    : { ...target, channels: { ...target.channels, ...gainedChannels } };
}
