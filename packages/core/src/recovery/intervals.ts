import type { TimeInterval } from '../rides/segments';

/** The union of `intervals`, ascending. Those at most `maxGapMs` apart are joined. */
export function mergeIntervals(intervals: readonly TimeInterval[], maxGapMs = 0): TimeInterval[] {
  const merged: { startAtMs: number; endAtMs: number }[] = [];
  const ascending = [...intervals].sort((first, second) => first.startAtMs - second.startAtMs);
  for (const { startAtMs, endAtMs } of ascending) {
    const last = merged.at(-1);
    if (last && startAtMs - last.endAtMs <= maxGapMs)
      last.endAtMs = Math.max(last.endAtMs, endAtMs);
    else merged.push({ startAtMs, endAtMs });
  }
  return merged;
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
