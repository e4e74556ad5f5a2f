import { sumBy } from '../collections';
import type { ExerciseKind } from './exercise';
import { selectWorkingSets, type StrengthSet, type WorkoutEntry } from './workout';

/** A smaller gain is the rounding of a weight that was retyped in the other unit. */
const MIN_RECORD_GAIN = 0.05;

export interface EntrySummary {
  readonly workingSetCount: number;
  readonly volumeKg: number;
  readonly bestScore: number;
}

export interface PersonalRecord {
  readonly setIndex: number;
  readonly set: StrengthSet;
  readonly score: number;
  readonly previousScore: number;
}

export function usesBodyWeight(kind: ExerciseKind): boolean {
  return kind === 'bodyWeight' || kind === 'assisted';
}

/** Negative for assistance, so that a greater value is always harder. */
export function getSignedWeightKg(kind: ExerciseKind, { weightKg }: StrengthSet): number {
  return kind === 'assisted' ? -weightKg : weightKg;
}

function calculateLoadKg(kind: ExerciseKind, set: StrengthSet, bodyWeightKg: number): number {
  return Math.max(0, getSignedWeightKg(kind, set) + (usesBodyWeight(kind) ? bodyWeightKg : 0));
}

/** Epley's formula, except that a single repetition is the load itself. */
function estimateOneRepMaxKg(loadKg: number, repCount: number): number {
  return repCount <= 1 ? loadKg * repCount : loadKg * (1 + repCount / 30);
}

/** What records compare: the estimated 1RM in kg, or the duration in seconds if `kind` is timed. */
function calculateScore(kind: ExerciseKind, set: StrengthSet, bodyWeightKg: number): number {
  if (set.isWarmUp) return 0;
  if (kind === 'timed') return set.durationSec;
  return estimateOneRepMaxKg(calculateLoadKg(kind, set, bodyWeightKg), set.repCount);
}

export function summarizeEntry(
  { exercise: { kind }, sets }: WorkoutEntry,
  bodyWeightKg: number,
): EntrySummary {
  const workingSets = selectWorkingSets(sets);
  return {
    workingSetCount: workingSets.length,
    volumeKg: sumBy(workingSets, (set) => calculateLoadKg(kind, set, bodyWeightKg) * set.repCount),
    bestScore: Math.max(0, ...workingSets.map((set) => calculateScore(kind, set, bodyWeightKg))),
  };
}

export type WorkoutTotals = Omit<EntrySummary, 'bestScore'>;

export function sumTotals(totals: readonly WorkoutTotals[]): WorkoutTotals {
  return {
    workingSetCount: sumBy(totals, ({ workingSetCount }) => workingSetCount),
    volumeKg: sumBy(totals, ({ volumeKg }) => volumeKg),
  };
}

export function calculateTotals(
  entries: readonly WorkoutEntry[],
  bodyWeightKg: number,
): WorkoutTotals {
  return sumTotals(entries.map((entry) => summarizeEntry(entry, bodyWeightKg)));
}

/** The last set of `entry` that beats all earlier ones. `priorScore` is 0 for a new exercise. */
export function findPersonalRecord(
  { exercise, sets }: WorkoutEntry,
  priorScore: number,
  bodyWeightKg: number,
): PersonalRecord | null {
  let record: PersonalRecord | null = null;
  let previousScore = priorScore;
  for (const [setIndex, set] of sets.entries()) {
    const score = calculateScore(exercise.kind, set, bodyWeightKg);
    if (previousScore > 0 && score > previousScore + MIN_RECORD_GAIN)
      record = { setIndex, set, score, previousScore };
    previousScore = Math.max(previousScore, score);
  }
  return record;
}

/** For each repetition count, ascending, the first of the heaviest working sets. */
export function findRepRecords<T extends StrengthSet>(kind: ExerciseKind, sets: readonly T[]): T[] {
  const bestSets = new Map<number, T>();
  for (const set of selectWorkingSets(sets)) {
    const bestSet = bestSets.get(set.repCount);
    const isHeavier =
      !bestSet || getSignedWeightKg(kind, set) > getSignedWeightKg(kind, bestSet) + MIN_RECORD_GAIN;
    if (set.repCount > 0 && isHeavier) bestSets.set(set.repCount, set);
  }
  return [...bestSets.values()].sort((first, second) => first.repCount - second.repCount);
}
