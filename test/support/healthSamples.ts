import {
  createHealthSample,
  type HealthSample,
  WORKOUT_ACTIVITIES,
} from '@cycling/core/recovery/healthSample';
import { createRideStreams } from '@cycling/core/rides/samples';
import { MS_PER_MINUTE } from '@cycling/core/time/localDate';
import { connectHealthStore } from '@cycling/mobile/src/use-cases/health/healthConnection';
import type { RiderSession } from '@cycling/mobile/src/use-cases/riderSession';
import { saveRide } from '@cycling/mobile/src/use-cases/rides/saveRide';

/** Covers the synced year, also after a test has moved the clock. */
export const ALL_DATES = { fromDate: '2025-01-01', toDate: '2028-01-01' };
/** Noon in Berlin on the day before `TEST_NOW`. */
export const NOON_MS = Date.parse('2026-06-14T12:00+02:00');

export function createSample(
  type: HealthSample['type'],
  value: number,
  startAtMs: number,
  durationMs = 0,
  source = 'Watch',
): HealthSample {
  const id = `${type} ${startAtMs} ${source}`;
  return createHealthSample(type, {
    id,
    value,
    startAtMs,
    endAtMs: startAtMs + durationMs,
    source,
    utcOffsetMin: 120,
  });
}

export function createSeries(
  type: HealthSample['type'],
  value: number,
  sampleCount: number,
  stepMs: number,
  startAtMs = NOON_MS,
): HealthSample[] {
  return Array.from({ length: sampleCount }, (_, index) =>
    createSample(type, value, startAtMs + index * stepMs),
  );
}

/** An outdoor ride of 600 s from `NOON_MS`. */
export function createWorkout(): HealthSample {
  return createSample('workout', WORKOUT_ACTIVITIES.outdoorRide, NOON_MS, 10 * MS_PER_MINUTE);
}

/** The ride of `createWorkout` as the app records it, at 169 bpm. */
export function recordHrRide(session: RiderSession): ReturnType<typeof saveRide> {
  const streams = createRideStreams(
    Array.from({ length: 600 }, (_, index) => ({ atMs: NOON_MS + 1000 * index, hr: 169 })),
  );
  return saveRide(session, { source: 'recorded', type: 'outdoor', streams });
}

export async function connectAndSync(session: RiderSession): Promise<void> {
  await connectHealthStore(session);
  await session.healthSync.syncNow();
}
