import type { ValueRange } from '../limits';
import type { Instant } from '../time/instant';
import { SECONDS_PER_DAY } from '../time/localDate';
import type { Exercise } from './exercise';

export const SET_WEIGHT_RANGE_KG: ValueRange = { min: 0, max: 1500 };
export const REP_COUNT_RANGE: ValueRange = { min: 1, max: 1000 };
export const DURATION_RANGE_SEC: ValueRange = { min: 1, max: SECONDS_PER_DAY };
export const SET_RPE_RANGE: ValueRange = { min: 1, max: 10 };

export interface StrengthSet {
  readonly isWarmUp: boolean;
  /** External weight: added for a body-weight exercise, the counterweight for an assisted one. */
  readonly weightKg: number;
  /** 0 in a timed set. */
  readonly repCount: number;
  /** 0 in a set of repetitions. */
  readonly durationSec: number;
  readonly rpe: number | null;
}

export interface ExerciseTarget {
  /** Working sets. */
  readonly setCount: number;
  /** In seconds for a timed exercise. */
  readonly repRange: ValueRange | null;
  /** 0 disables the rest timer. */
  readonly restSec: number;
}

export const DEFAULT_TARGET: ExerciseTarget = { setCount: 3, repRange: null, restSec: 90 };

export interface TemplateItem {
  readonly exercise: Exercise;
  readonly target: ExerciseTarget;
}

export interface StrengthTemplate {
  readonly id: string;
  readonly name: string;
  readonly items: readonly TemplateItem[];
}

export interface WorkoutEntry<SetType = StrengthSet> extends TemplateItem {
  readonly note: string;
  readonly sets: readonly SetType[];
}

export const DEFAULT_WORKOUT_TITLE = 'Gym workout';

export interface StrengthWorkout extends Instant {
  readonly id: string;
  readonly title: string;
  readonly note: string;
  readonly durationSec: number;
  /** An exercise has at most one entry. */
  readonly entries: readonly WorkoutEntry[];
}

export function selectWorkingSets<T extends Pick<StrengthSet, 'isWarmUp'>>(
  sets: readonly T[],
): T[] {
  return sets.filter(({ isWarmUp }) => !isWarmUp);
}

/** The field of a set that the `repRange` of `exercise` refers to. */
export function getAmountField({ kind }: Exercise): 'durationSec' | 'repCount' {
  return kind === 'timed' ? 'durationSec' : 'repCount';
}

/** Targets that repeat the working sets of `entries`. */
export function createTemplateItems(entries: readonly WorkoutEntry[]): TemplateItem[] {
  return entries.map(({ exercise, target, sets }) => {
    const amounts = selectWorkingSets(sets)
      .map((set) => set[getAmountField(exercise)])
      .filter((amount) => amount > 0);
    if (amounts.length === 0) return { exercise, target };
    const repRange = target.repRange ?? { min: Math.min(...amounts), max: Math.max(...amounts) };
    return { exercise, target: { ...target, setCount: amounts.length, repRange } };
  });
}
