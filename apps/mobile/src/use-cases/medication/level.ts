import {
  calculateLevelCurve,
  calculateLevelMg,
  calculateSteadyState,
  type LevelPoint,
  NEGLIGIBLE_HALF_LIFE_COUNT,
  type SteadyState,
} from '@cycling/core/medication/level';
import type { Medication } from '@cycling/core/medication/medication';
import { getStepDoseMg } from '@cycling/core/medication/schedule';
import { type Instant, resolveWallClockTime } from '@cycling/core/time/instant';
import { addDays, MS_PER_DAY, MS_PER_MINUTE } from '@cycling/core/time/localDate';
import { listDoses } from '../../storage/medication/doseRepository';
import { getMedication } from '../../storage/medication/medicationRepository';
import { getCurrentInstant, type RiderContext } from '../riderContext';
import { listOpenDoses } from './openDoses';

export interface MedicationLevel extends SteadyState {
  readonly medication: Medication;
  readonly now: Instant;
  readonly levelMg: number;
  /** The dose of the current step, on which the steady state is calculated. */
  readonly stepDoseMg: number;
  readonly pastCurve: readonly LevelPoint[];
  /** Assumes that every open dose from today on is taken, and no missed one. */
  readonly scheduledCurve: readonly LevelPoint[];
}

export async function loadMedicationLevel(
  context: RiderContext,
  medicationId: string,
): Promise<MedicationLevel> {
  const { store, services } = context;
  const now = getCurrentInstant(context);
  const today = now.localDate;
  const medication = await getMedication(store, medicationId);
  const { halfLifeH, intervalDays, minuteOfDay } = medication;
  const pastDayCount = intervalDays < 7 ? 14 : 42;
  const futureDayCount = pastDayCount / 2;
  const toDate = addDays(today, futureDayCount);
  const fromDate = addDays(
    today,
    -pastDayCount - Math.ceil((NEGLIGIBLE_HALF_LIFE_COUNT * halfLifeH) / 24),
  );
  const doses = await listDoses(store, medicationId, { fromDate, toDate });
  const scheduledDoses = (await listOpenDoses(store, medication, toDate))
    .filter(({ scheduledDate }) => scheduledDate >= today)
    .map(({ scheduledDate, doseMg }) => {
      const { atMs } = resolveWallClockTime(
        { localDate: scheduledDate, minuteOfDay },
        services.clock,
      );
      return { atMs: Math.max(atMs, now.atMs + MS_PER_MINUTE), doseMg, status: 'taken' as const };
    });
  const stepDoseMg = getStepDoseMg(medication, today);
  return {
    ...calculateSteadyState(stepDoseMg, intervalDays, halfLifeH),
    medication,
    now,
    stepDoseMg,
    levelMg: calculateLevelMg(doses, halfLifeH, now.atMs),
    pastCurve: calculateLevelCurve(
      doses,
      halfLifeH,
      now.atMs - pastDayCount * MS_PER_DAY,
      now.atMs,
    ),
    scheduledCurve: calculateLevelCurve(
      [...doses, ...scheduledDoses],
      halfLifeH,
      now.atMs,
      now.atMs + futureDayCount * MS_PER_DAY,
    ),
  };
}
