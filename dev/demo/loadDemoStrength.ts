import { BUILT_IN_TEMPLATES } from '@cycling/core/strength/builtInTemplates';
import {
  getAmountField,
  type StrengthSet,
  type TemplateItem,
  type WorkoutEntry,
} from '@cycling/core/strength/workout';
import { resolveWallClockTime } from '@cycling/core/time/instant';
import { addDays, getWeekdayIndex } from '@cycling/core/time/localDate';
import { convertToKg } from '@cycling/core/units';
import type { ImportedWorkout } from '@cycling/formats/strength/readStrengthCsv';
import { getRider } from '@cycling/mobile/src/storage/account/profileRepository';
import { importStrengthWorkouts } from '@cycling/mobile/src/use-cases/strength/csvTransfer';
import type { RiderContext } from '@cycling/mobile/src/use-cases/riderContext';
import type { DemoPlan } from './demoPlan';
import { createRandom, drawBetween, type Random } from './random';

/** By weekday index: Monday and Thursday. */
const TEMPLATE_IDS: Partial<Record<number, string>> = { 0: 'off-season', 3: 'in-season' };
const FINAL_WEIGHTS_KG: Partial<Record<string, number>> = {
  'Squat (barbell)': 100,
  'Romanian deadlift (barbell)': 85,
  'Single-leg press': 90,
  'Bench press (barbell)': 70,
  'Trap bar deadlift': 125,
  'Bulgarian split squat': 35,
  'Pallof press': 20,
};
/** Repetitions climb through their range over one block, then the weight rises. */
const BLOCK_DAY_COUNT = 28;

function generateEntry(
  { exercise, target }: TemplateItem,
  ageDays: number,
  stepKg: number,
  random: Random,
): WorkoutEntry {
  const strengthFraction = 0.7 + 0.3 * 0.9 ** Math.floor(ageDays / BLOCK_DAY_COUNT);
  const blockFraction = Math.min(1, 1.25 - (ageDays % BLOCK_DAY_COUNT) / BLOCK_DAY_COUNT);
  const { min, max } = target.repRange!;
  const createSet = (loadFraction: number, amount: number, rpe: number | null): StrengthSet => ({
    isWarmUp: loadFraction < 1,
    weightKg:
      stepKg *
      Math.round(
        ((FINAL_WEIGHTS_KG[exercise.name] ?? 0) * strengthFraction * loadFraction) / stepKg,
      ),
    repCount: 0,
    durationSec: 0,
    [getAmountField(exercise)]: Math.round(amount),
    rpe,
  });
  const warmUpSets = exercise.equipment === 'barbell' ? [createSet(0.5, 8, null)] : [];
  const workingSets = Array.from({ length: target.setCount }, (_, setIndex) =>
    createSet(
      1,
      min + (max - min) * blockFraction - setIndex * drawBetween(random, 0, 0.2),
      7 + setIndex / 2,
    ),
  );
  return { exercise, target, note: '', sets: [...warmUpSets, ...workingSets] };
}

export async function loadDemoStrength(
  context: RiderContext,
  { seed, dayCount, range }: DemoPlan,
): Promise<void> {
  const random = createRandom(seed);
  const stepKg = (await getRider(context.store)).weightUnit === 'lb' ? convertToKg(5, 'lb') : 2.5;
  const workouts: ImportedWorkout[] = [];
  for (let ageDays = dayCount - 1; ageDays > 0; ageDays--) {
    const localDate = addDays(range.toDate, -ageDays);
    const templateId = TEMPLATE_IDS[getWeekdayIndex(localDate)];
    const template = BUILT_IN_TEMPLATES.find(({ id }) => id === templateId);
    if (!template) continue;
    workouts.push({
      ...resolveWallClockTime({ localDate, minuteOfDay: 12 * 60 + 15 }, context.services.clock),
      hasStartTime: true,
      title: template.name,
      note: '',
      durationSec: Math.round(drawBetween(random, 40, 55) * 60),
      entries: template.items.map((item) => generateEntry(item, ageDays, stepKg, random)),
    });
  }
  await importStrengthWorkouts(context, workouts);
}
