import { sumValues } from '@cycling/core/collections';
import { UserFacingError } from '@cycling/core/errors';
import type { MorningReading } from '@cycling/core/recovery/dailyMetrics';
import {
  analyzeRrIntervals,
  READING_DURATION_MS,
  type ReadingFailure,
} from '@cycling/core/recovery/rrIntervals';
import type { Instant } from '@cycling/core/time/instant';
import { getTrailingRange } from '@cycling/core/time/localDate';
import {
  deleteManualEntry,
  listMorningReadings,
  upsertMorningReading,
} from '../../storage/recovery/manualEntryRepository';
import { getCurrentInstant, getToday, type RiderContext } from '../riderContext';
import type { RiderSession } from '../riderSession';

/** Straps notify once a second, so more time than this without beats to fill it means lost packets. */
const MAX_UNEXPLAINED_GAP_MS = 1500;
const TICK_MS = 1000;

const FAILURE_MESSAGES: Record<ReadingFailure, string> = {
  noIntervals:
    'This sensor did not send the time between beats. Use a chest strap: most armbands and watches cannot measure HRV this way.',
  poorSignal:
    'The signal was too poor to trust, so nothing was saved. Wet the strap, tighten it and keep still, then try again.',
  notAtRest:
    'Your heart rate was too high for a resting reading. Rest for a few minutes, then try again.',
};

export interface ReadingProgress {
  readonly remainingMs: number;
  /** Null marks a dropout. */
  readonly intervalsMs: readonly (number | null)[];
}

interface ReadingOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (progress: ReadingProgress) => void;
}

/** Collects from the first sensor that sends RR intervals. */
async function collectIntervals(
  { sensors, services: { clock } }: RiderSession,
  { signal, onProgress }: ReadingOptions,
): Promise<(number | null)[]> {
  const endAtMs = clock.getNowMs() + READING_DURATION_MS;
  const intervalsMs: (number | null)[] = [];
  let previousReading: { sourceId: string; atMs: number } | undefined;
  const unsubscribe = sensors.onReadings((readings) => {
    for (const { sourceId, atMs, rrIntervalsMs } of readings) {
      if (!rrIntervalsMs?.length || atMs > endAtMs) continue;
      if (previousReading && previousReading.sourceId !== sourceId) continue;
      const beatsMs = sumValues(rrIntervalsMs);
      if (previousReading && atMs - previousReading.atMs - beatsMs > MAX_UNEXPLAINED_GAP_MS)
        intervalsMs.push(null);
      intervalsMs.push(...rrIntervalsMs);
      previousReading = { sourceId, atMs };
    }
  });
  while (!signal.aborted && clock.getNowMs() < endAtMs) {
    onProgress({ remainingMs: endAtMs - clock.getNowMs(), intervalsMs: [...intervalsMs] });
    await new Promise<void>((resolve) => clock.startTimer(resolve, TICK_MS));
  }
  unsubscribe();
  return intervalsMs;
}

/** Measures for one minute and saves today's reading. The caller keeps the sensor connected. */
export async function takeMorningReading(
  session: RiderSession,
  options: ReadingOptions,
): Promise<void> {
  const intervalsMs = await collectIntervals(session, options);
  if (options.signal.aborted) return;
  const result = analyzeRrIntervals(intervalsMs);
  if (result.status === 'refused') {
    throw new UserFacingError(
      `${intervalsMs.length} RR intervals were refused with cause ${result.cause}`,
      FAILURE_MESSAGES[result.cause],
    );
  }
  await upsertMorningReading(session.store, { ...getCurrentInstant(session), ...result.reading });
}

export async function loadMorningReading(
  context: RiderContext,
): Promise<(MorningReading & Instant) | null> {
  const [reading] = await listMorningReadings(
    context.store,
    getTrailingRange(getToday(context), 1),
  );
  return reading ?? null;
}

export function deleteMorningReading(context: RiderContext): Promise<void> {
  return deleteManualEntry(context.store, 'morningReading', getToday(context));
}
