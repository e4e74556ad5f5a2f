import type { EntrySummary } from '@cycling/core/strength/metrics';
import type { ExerciseTarget, StrengthSet, WorkoutEntry } from '@cycling/core/strength/workout';
import type { LocalDate } from '@cycling/core/time/localDate';
import { sql } from 'kysely';
import type { Store } from '../store';

type EntryContent = Pick<WorkoutEntry, 'target' | 'sets'>;

/** What the rider had done in an exercise before a workout. */
export interface ExerciseBaseline {
  readonly previousEntry: EntryContent | null;
  /** 0 without an earlier working set. */
  readonly bestScore: number;
}

export interface DatedEntry extends EntrySummary, EntryContent {
  readonly workoutId: string;
  readonly localDate: LocalDate;
}

export function parseEntryRow(row: { targetJson: string; setsJson: string }): EntryContent {
  return {
    target: JSON.parse(row.targetJson) as ExerciseTarget,
    sets: JSON.parse(row.setsJson) as StrengthSet[],
  };
}

export async function findExerciseBaseline(
  { db, userId }: Store,
  exerciseKey: string,
  workout: { readonly id: string; readonly atMs: number },
): Promise<ExerciseBaseline> {
  const query = db
    .selectFrom('strengthEntry')
    .where('userId', '=', userId)
    .where('exerciseKey', '=', exerciseKey)
    .where('workoutId', '!=', workout.id)
    .limit(1);
  const previousRow = await query
    .select(['targetJson', 'setsJson'])
    .where('atMs', '<=', workout.atMs)
    .orderBy('atMs', 'desc')
    .executeTakeFirst();
  // The unary plus keeps SQLite on the score index; the time index would sort the whole history.
  const bestRow = await query
    .select('bestScore')
    .where(sql<number>`+atMs`, '<=', workout.atMs)
    .orderBy('bestScore', 'desc')
    .executeTakeFirst();
  return {
    previousEntry: previousRow ? parseEntryRow(previousRow) : null,
    bestScore: bestRow?.bestScore ?? 0,
  };
}

/** Ascending by start. */
export async function listExerciseEntries(
  { db, userId }: Store,
  exerciseKey: string,
): Promise<DatedEntry[]> {
  const rows = await db
    .selectFrom('strengthEntry')
    .innerJoin('strengthWorkout', (join) =>
      join.on('strengthWorkout.userId', '=', userId).onRef('id', '=', 'workoutId'),
    )
    .select([
      'workoutId',
      'localDate',
      'workingSetCount',
      'volumeKg',
      'bestScore',
      'targetJson',
      'setsJson',
    ])
    .where('strengthEntry.userId', '=', userId)
    .where('exerciseKey', '=', exerciseKey)
    .orderBy('strengthEntry.atMs')
    .execute();
  return rows.map(({ targetJson, setsJson, ...summary }) => ({
    ...summary,
    ...parseEntryRow({ targetJson, setsJson }),
  }));
}
