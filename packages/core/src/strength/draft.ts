import { UserFacingError } from '../errors';
import type { Instant } from '../time/instant';
import type { Exercise } from './exercise';
import type { WeightSuggestion } from './overload';
import {
  DEFAULT_TARGET,
  type ExerciseTarget,
  getAmountField,
  selectWorkingSets,
  type StrengthSet,
  type WorkoutEntry,
} from './workout';

type SetField = 'weightKg' | 'repCount' | 'durationSec';

/** A `SetField` is null while its input is missing or invalid. */
type SetValues = Omit<StrengthSet, SetField> & Readonly<Record<SetField, number | null>>;

export interface DraftSet extends SetValues {
  /** Unique within its entry. */
  readonly id: number;
  readonly isCompleted: boolean;
  readonly prefilledWeightKg: number | null;
  /** The `id` of the set that `weightKg` was copied from. */
  readonly weightSourceId: number | null;
}

export type DraftEntry = WorkoutEntry<DraftSet>;

/** Follows the set `setId` of the entry `exerciseKey`. */
export interface RestPeriod {
  readonly exerciseKey: string;
  readonly setId: number;
  readonly startAtMs: number;
  readonly endAtMs: number;
}

/** A workout in progress. */
export interface WorkoutDraft extends Instant {
  readonly id: string;
  readonly title: string;
  readonly entries: readonly DraftEntry[];
  readonly lastSetAtMs: number;
  /** The sum of the idle intervals between sets, which the duration excludes. */
  readonly idleDurationMs: number;
  readonly rest: RestPeriod | null;
}

function createDraftSet(values: SetValues, id: number): DraftSet {
  return {
    ...values,
    id,
    rpe: null,
    isCompleted: false,
    prefilledWeightKg: values.weightKg,
    weightSourceId: null,
  };
}

function createBlankSet(exercise: Exercise, target: ExerciseTarget): SetValues {
  return {
    isWarmUp: false,
    weightKg: exercise.kind === 'weighted' ? null : 0,
    repCount: 0,
    durationSec: 0,
    rpe: null,
    [getAmountField(exercise)]: target.repRange?.min ?? null,
  };
}

/** An import or a changed `kind` can leave an amount in the field for which the row has no input. */
function copyVisibleValues(exercise: Exercise, set: StrengthSet): SetValues {
  const amountField = getAmountField(exercise);
  return { ...set, repCount: 0, durationSec: 0, [amountField]: set[amountField] || null };
}

/** Repeats the sets of `previousEntry`; `templateTarget` overrides their count. */
export function createDraftEntry(
  exercise: Exercise,
  previousEntry: Pick<WorkoutEntry, 'sets' | 'target'> | null,
  templateTarget?: ExerciseTarget,
): DraftEntry {
  const target = templateTarget ?? previousEntry?.target ?? DEFAULT_TARGET;
  const previousSets = previousEntry?.sets.map((set) => copyVisibleValues(exercise, set)) ?? [];
  const workingSets = selectWorkingSets(previousSets);
  const setCount = templateTarget?.setCount ?? (workingSets.length || target.setCount);
  const sets = [
    ...previousSets.filter(({ isWarmUp }) => isWarmUp),
    ...Array.from(
      { length: setCount },
      (_, index) => workingSets[index] ?? workingSets.at(-1) ?? createBlankSet(exercise, target),
    ),
  ];
  return { exercise, target, note: '', sets: sets.map(createDraftSet) };
}

export function reopenEntry(entry: WorkoutEntry): DraftEntry {
  return {
    ...entry,
    sets: entry.sets.map((set, id) => ({ ...createDraftSet(set, id), ...set, isCompleted: true })),
  };
}

export function appendSet(entry: DraftEntry): DraftEntry {
  const values = entry.sets.at(-1) ?? createBlankSet(entry.exercise, entry.target);
  const id = Math.max(-1, ...entry.sets.map((set) => set.id)) + 1;
  return { ...entry, sets: [...entry.sets, createDraftSet({ ...values, isWarmUp: false }, id)] };
}

/** A corrected `weightKg` also reaches the open sets that copied it. */
export function updateSet(
  entry: DraftEntry,
  setId: number,
  changes: Partial<DraftSet>,
): DraftEntry {
  const { weightKg } = changes;
  const sets = entry.sets.map((set) => {
    if (weightKg === undefined) return set.id === setId ? { ...set, ...changes } : set;
    if (set.id === setId) return { ...set, ...changes, weightSourceId: null };
    const isCopy = set.weightSourceId === setId && !set.isCompleted;
    return isCopy ? { ...set, weightKg, prefilledWeightKg: weightKg } : set;
  });
  return { ...entry, sets };
}

export function removeSet(entry: DraftEntry, setId: number): DraftEntry {
  return { ...entry, sets: entry.sets.filter(({ id }) => id !== setId) };
}

/** Changes only the open working sets at `fromWeightKg`, so back-off sets keep their weight. */
export function applySuggestedWeight(
  entry: DraftEntry,
  { fromWeightKg, toWeightKg }: WeightSuggestion,
): DraftEntry {
  const sets = entry.sets.map((set) =>
    set.isCompleted || set.isWarmUp || set.weightKg !== fromWeightKg
      ? set
      : { ...set, weightKg: toWeightKg, prefilledWeightKg: toWeightKg },
  );
  return { ...entry, sets };
}

/** Later open sets take the values that they lack, and the weight if they shared the prefilled one. */
export function completeSet(entry: DraftEntry, setId: number): DraftEntry {
  const source = entry.sets.find(({ id }) => id === setId);
  if (!source) return entry;
  const sets = entry.sets.map((set) => {
    if (set === source) return { ...set, isCompleted: true, prefilledWeightKg: set.weightKg };
    if (set.id < setId || set.isCompleted || set.isWarmUp !== source.isWarmUp) return set;
    const followsWeight = set.weightKg === null || set.weightKg === source.prefilledWeightKg;
    return {
      ...set,
      ...(followsWeight && {
        weightKg: source.weightKg,
        prefilledWeightKg: source.weightKg,
        weightSourceId: setId,
      }),
      repCount: set.repCount ?? source.repCount,
      durationSec: set.durationSec ?? source.durationSec,
    };
  });
  return { ...entry, sets };
}

/** Null while a value is missing. */
export function toStrengthSet({
  isWarmUp,
  weightKg,
  repCount,
  durationSec,
  rpe,
}: DraftSet): StrengthSet | null {
  if (weightKg === null || repCount === null || durationSec === null) return null;
  return repCount + durationSec > 0 ? { isWarmUp, weightKg, repCount, durationSec, rpe } : null;
}

export function isSetBlank({ weightKg, repCount, durationSec }: DraftSet): boolean {
  return !weightKg && !repCount && !durationSec;
}

export function isSetLogged(set: DraftSet): boolean {
  return set.isCompleted && toStrengthSet(set) !== null;
}

export function hasLoggedSet({ entries }: WorkoutDraft): boolean {
  return entries.some(({ sets }) => sets.some(isSetLogged));
}

export function toLoggedEntry(entry: DraftEntry): WorkoutEntry {
  return { ...entry, sets: entry.sets.filter(isSetLogged).map((set) => toStrengthSet(set)!) };
}

/** The entries that have a completed set. Throws if there is none, or a completed set lacks a value. */
export function finalizeEntries(entries: readonly DraftEntry[]): WorkoutEntry[] {
  for (const { exercise, sets } of entries) {
    if (sets.some((set) => set.isCompleted && !isSetLogged(set))) {
      throw new UserFacingError(
        `A completed set of exerciseKey ${exercise.key} has a null value`,
        `A set of ${exercise.name} is missing a value. Fill it in or remove the set.`,
      );
    }
  }
  const loggedEntries = entries.map(toLoggedEntry).filter(({ sets }) => sets.length > 0);
  if (loggedEntries.length === 0)
    throw new UserFacingError(
      'entries must contain a completed set',
      'Log at least one set first.',
    );
  return loggedEntries;
}

/** Skips an exercise that `entries` already holds. */
export function appendEntries(
  entries: readonly DraftEntry[],
  newEntries: readonly DraftEntry[],
): DraftEntry[] {
  const keys = new Set(entries.map(({ exercise }) => exercise.key));
  return [...entries, ...newEntries.filter(({ exercise }) => !keys.has(exercise.key))];
}

export function updateEntry(
  entries: readonly DraftEntry[],
  exerciseKey: string,
  change: (entry: DraftEntry) => DraftEntry,
): DraftEntry[] {
  return entries.map((entry) => (entry.exercise.key === exerciseKey ? change(entry) : entry));
}

export function moveEntry(
  entries: readonly DraftEntry[],
  fromIndex: number,
  toIndex: number,
): DraftEntry[] {
  const movedEntries = [...entries];
  movedEntries.splice(toIndex, 0, ...movedEntries.splice(fromIndex, 1));
  return movedEntries;
}
