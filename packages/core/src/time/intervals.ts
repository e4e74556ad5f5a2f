import { sumBy } from '../collections';
import { MS_PER_MINUTE } from './localDate';

export interface TimeInterval {
  readonly startAtMs: number;
  readonly endAtMs: number;
}

export function sumDurationsMs(intervals: readonly TimeInterval[]): number {
  return sumBy(intervals, ({ startAtMs, endAtMs }) => endAtMs - startAtMs);
}

export function sumMinutes(intervals: readonly TimeInterval[]): number {
  return sumDurationsMs(intervals) / MS_PER_MINUTE;
}

/** The union of `intervals`, ascending. Those at most `maxGapMs` apart are joined. */
export function mergeIntervals(intervals: readonly TimeInterval[], maxGapMs = 0): TimeInterval[] {
  const mergedIntervals: { startAtMs: number; endAtMs: number }[] = [];
  const sortedIntervals = [...intervals].sort(
    (first, second) => first.startAtMs - second.startAtMs,
  );
  for (const { startAtMs, endAtMs } of sortedIntervals) {
    const lastInterval = mergedIntervals.at(-1);
    if (lastInterval && startAtMs - lastInterval.endAtMs <= maxGapMs)
      lastInterval.endAtMs = Math.max(lastInterval.endAtMs, endAtMs);
    else mergedIntervals.push({ startAtMs, endAtMs });
  }
  return mergedIntervals;
}

/** The parts of `interval` that no exclusion covers, ascending. */
export function subtractIntervals(
  interval: TimeInterval,
  exclusions: readonly TimeInterval[],
): TimeInterval[] {
  const parts: TimeInterval[] = [];
  let { startAtMs } = interval;
  for (const exclusion of mergeIntervals(exclusions)) {
    parts.push({ startAtMs, endAtMs: Math.min(exclusion.startAtMs, interval.endAtMs) });
    startAtMs = Math.max(startAtMs, exclusion.endAtMs);
  }
  parts.push({ startAtMs, endAtMs: interval.endAtMs });
  return parts.filter((part) => part.endAtMs > part.startAtMs);
}

/** `endAtMs` is exclusive. */
export function isInInterval(atMs: number, { startAtMs, endAtMs }: TimeInterval): boolean {
  return atMs >= startAtMs && atMs < endAtMs;
}
