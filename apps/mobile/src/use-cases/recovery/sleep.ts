import { UserFacingError } from '@cycling/core/errors';
import { isInRange } from '@cycling/core/limits';
import { type Night } from '@cycling/core/recovery/sleep';
import { resolveWallClockTime } from '@cycling/core/time/instant';
import { sumMinutes } from '@cycling/core/time/intervals';
import { addDays, getTrailingRange, type LocalDate } from '@cycling/core/time/localDate';
import { findTrackedNight } from '../../storage/recovery/dailyMetricsRepository';
import {
  deleteManualEntry,
  listManualSleep,
  upsertManualSleep,
} from '../../storage/recovery/manualEntryRepository';
import type { ManualSleep } from '../../storage/recovery/schema';
import type { RiderContext } from '../riderContext';

const SLEEP_RANGE_MIN = { min: 30, max: 16 * 60 };
const PREFILL_DAY_COUNT = 14;

export interface SleepInput {
  readonly wakeDate: LocalDate;
  readonly sleepMinuteOfDay: number;
  readonly wakeMinuteOfDay: number;
  readonly awakeMin: number;
}

export interface ShownNight extends Night {
  readonly isManual: boolean;
}

export async function loadNight(
  { store }: RiderContext,
  wakeDate: LocalDate,
): Promise<ShownNight | null> {
  const [manualSleep] = await listManualSleep(store, getTrailingRange(wakeDate, 1));
  if (manualSleep) return { ...manualSleep, source: 'Entered by hand', stages: [], isManual: true };
  const night = await findTrackedNight(store, wakeDate);
  return night && { ...night, isManual: false };
}

/** The night to prefill the form with: that of `wakeDate`, else the last one entered by hand. */
export async function loadLikelySleep(
  context: RiderContext,
  wakeDate: LocalDate,
): Promise<ManualSleep | null> {
  const entries = await listManualSleep(
    context.store,
    getTrailingRange(wakeDate, PREFILL_DAY_COUNT),
  );
  return (await loadNight(context, wakeDate)) ?? entries.at(-1) ?? null;
}

/** Takes the place of a tracked night on the same date. */
export async function saveManualSleep(
  { store, services: { clock } }: RiderContext,
  input: SleepInput,
): Promise<void> {
  const { wakeDate, sleepMinuteOfDay, wakeMinuteOfDay, awakeMin } = input;
  const sleepDate = sleepMinuteOfDay < wakeMinuteOfDay ? wakeDate : addDays(wakeDate, -1);
  const start = resolveWallClockTime(
    { localDate: sleepDate, minuteOfDay: sleepMinuteOfDay },
    clock,
  );
  const end = resolveWallClockTime({ localDate: wakeDate, minuteOfDay: wakeMinuteOfDay }, clock);
  const interval = { startAtMs: start.atMs, endAtMs: end.atMs };
  const sleepMin = sumMinutes([interval]) - awakeMin;
  if (!isInRange(sleepMin, SLEEP_RANGE_MIN)) {
    throw new UserFacingError(
      `sleepMin must be between ${SLEEP_RANGE_MIN.min} and ${SLEEP_RANGE_MIN.max}, received ${sleepMin}`,
      'Check the times: they must give between 30 minutes and 16 hours of sleep.',
    );
  }
  if (end.atMs > clock.getNowMs())
    throw new UserFacingError(
      `endAtMs ${end.atMs} is in the future`,
      'That wake time is still to come.',
    );
  await upsertManualSleep(store, {
    ...interval,
    localDate: wakeDate,
    utcOffsetMin: end.utcOffsetMin,
    sleepMin,
  });
}

export function deleteManualSleep({ store }: RiderContext, wakeDate: LocalDate): Promise<void> {
  return deleteManualEntry(store, 'manualSleep', wakeDate);
}
