import type { TimeInterval } from '../time/intervals';
import type { RideStreams } from './streams';

/** `endIndex` is exclusive. */
export interface SampleRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

export function getSampleTimeMs({ startAtMs, offsetsSec }: RideStreams, index: number): number {
  return startAtMs + offsetsSec[index]! * 1000;
}

/** True when both samples exist and no pause lies between them. */
export function isContinuous(offsetsSec: Uint32Array, fromIndex: number, toIndex: number): boolean {
  return offsetsSec[toIndex]! - offsetsSec[fromIndex]! === toIndex - fromIndex;
}

export function getLapRanges({ lapStartIndexes, offsetsSec }: RideStreams): SampleRange[] {
  return lapStartIndexes.map((startIndex, lapIndex) => ({
    startIndex,
    endIndex: lapStartIndexes[lapIndex + 1] ?? offsetsSec.length,
  }));
}

/** The runs of samples between pauses, within `range` or the whole ride. */
export function getSegmentRanges({ offsetsSec }: RideStreams, range?: SampleRange): SampleRange[] {
  const segments: SampleRange[] = [];
  const endIndex = range?.endIndex ?? offsetsSec.length;
  let startIndex = range?.startIndex ?? 0;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    if (index === endIndex || offsetsSec[index]! - offsetsSec[index - 1]! > 1) {
      segments.push({ startIndex, endIndex: index });
      startIndex = index;
    }
  }
  return segments;
}

/** The time that each segment covers, ascending. `endAtMs` is exclusive. */
export function getRecordedIntervals(streams: RideStreams): TimeInterval[] {
  return getSegmentRanges(streams).map(({ startIndex, endIndex }) => ({
    startAtMs: getSampleTimeMs(streams, startIndex),
    endAtMs: getSampleTimeMs(streams, endIndex - 1) + 1000,
  }));
}
