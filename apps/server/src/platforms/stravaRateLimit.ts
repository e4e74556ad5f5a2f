const QUARTER_HOUR_MS = 900_000;

/** The order of the values in each rate-limit header. Both windows are aligned to UTC. */
const WINDOW_DURATIONS_MS = [QUARTER_HOUR_MS, 86_400_000];

export const UPLOAD_LIMIT_HEADERS = ['x-ratelimit'];
export const POLL_LIMIT_HEADERS = ['x-ratelimit', 'x-readratelimit'];

/**
 * The end of the longest exhausted window, if any. A successful response can exhaust a window too:
 * pausing then avoids a 429, which would count against the daily limit.
 */
export function findPauseEndMs(
  { headers, status }: Response,
  headerPrefixes: string[],
  nowMs: number,
): number | undefined {
  const readCounts = (name: string): number[] => headers.get(name)?.split(',').map(Number) ?? [];
  const durationsMs = headerPrefixes.flatMap((prefix) => {
    const limits = readCounts(`${prefix}-limit`);
    const usages = readCounts(`${prefix}-usage`);
    return WINDOW_DURATIONS_MS.filter(
      (_durationMs, index) => (usages[index] ?? 0) >= (limits[index] ?? Infinity),
    );
  });
  if (status === 429) durationsMs.push(QUARTER_HOUR_MS);
  if (durationsMs.length === 0) return undefined;
  const durationMs = Math.max(...durationsMs);
  return (Math.floor(nowMs / durationMs) + 1) * durationMs;
}
