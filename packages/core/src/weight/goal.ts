import { clamp } from '../limits';
import { addDays, type LocalDate } from '../time/localDate';

export interface WeightGoal {
  readonly startKg: number;
  readonly targetKg: number;
}

export interface GoalProgress {
  /** From 0 to 1. */
  readonly fraction: number;
  /** 0 once the goal is reached. */
  readonly remainingKg: number;
  /** Null unless the current rate reaches the goal within two years. */
  readonly projectedDate: LocalDate | null;
}

const MAX_PROJECTION_DAY_COUNT = 730;

/** The share of the way from `startKg` to `targetKg` that `changeKg` covers. Negative for a change away from `targetKg`. */
export function calculateGoalShare({ startKg, targetKg }: WeightGoal, changeKg: number): number {
  return changeKg / (targetKg - startKg);
}

export function calculateGoalProgress(
  goal: WeightGoal,
  trendKg: number,
  kgPerWeek: number | null,
  today: LocalDate,
): GoalProgress {
  const fraction = clamp(calculateGoalShare(goal, trendKg - goal.startKg), 0, 1);
  if (fraction === 1) return { fraction, remainingKg: 0, projectedDate: null };
  const dayCount = kgPerWeek ? (7 * (goal.targetKg - trendKg)) / kgPerWeek : Infinity;
  const isProjectable = dayCount > 0 && dayCount <= MAX_PROJECTION_DAY_COUNT;
  return {
    fraction,
    remainingKg: Math.abs(goal.targetKg - trendKg),
    projectedDate: isProjectable ? addDays(today, Math.ceil(dayCount)) : null,
  };
}
