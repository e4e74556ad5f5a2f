import { getSampleTimeMs } from './segments';
import type { RideStreams } from './streams';

/** Two devices on one ride start and stop a little apart; a larger difference is a partial recording. */
const MAX_MISSING_SHARE = 0.1;

/** A ride that has a start and a duration but no measurement, such as one entered by hand. */
export function createEmptyStreams(startAtMs: number, durationSec: number): RideStreams {
  const offsetsSec = new Uint32Array(durationSec).map((_, index) => index);
  return { startAtMs, offsetsSec, channels: {}, lapStartIndexes: [0] };
}

function hasChannels({ channels }: RideStreams): boolean {
  return Object.keys(channels).length > 0;
}

function countSamplesOutside(streams: RideStreams, other: RideStreams): number {
  const firstOffsetSec = (other.startAtMs - streams.startAtMs) / 1000;
  const lastOffsetSec =
    (getSampleTimeMs(other, other.offsetsSec.length - 1) - streams.startAtMs) / 1000;
  return streams.offsetsSec.filter((offset) => offset < firstOffsetSec || offset > lastOffsetSec)
    .length;
}

/**
 * Of two recordings of one ride, the one whose samples and laps are kept: `preferred`, unless it
 * measured nothing or covers only a part of `alternative`.
 */
export function selectPrimaryRecording(
  preferred: RideStreams,
  alternative: RideStreams,
): RideStreams {
  if (!hasChannels(alternative)) return preferred;
  if (!hasChannels(preferred)) return alternative;
  const missingSec =
    countSamplesOutside(alternative, preferred) - countSamplesOutside(preferred, alternative);
  return missingSec > MAX_MISSING_SHARE * preferred.offsetsSec.length ? alternative : preferred;
}
