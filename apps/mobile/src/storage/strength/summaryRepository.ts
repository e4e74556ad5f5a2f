import type { MuscleGroup } from '@cycling/core/strength/exercise';
import type { WorkoutTotals } from '@cycling/core/strength/metrics';
import type { StrengthWorkout } from '@cycling/core/strength/workout';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import type { SelectQueryBuilder } from 'kysely';
import { type PageCursor, selectPage } from '../paging';
import type { DeviceDatabase } from '../schema';
import type { Store } from '../store';

type EntryQuery = SelectQueryBuilder<
  DeviceDatabase,
  'strengthWorkout' | 'strengthEntry' | 'strengthExercise',
  object
>;

/** SQLite keeps the order of a cross join, so the date index bounds the rows that are read. */
function selectEntriesInRange({ db, userId }: Store, { fromDate, toDate }: DateRange): EntryQuery {
  return db
    .selectFrom('strengthWorkout')
    .crossJoin('strengthEntry')
    .crossJoin('strengthExercise')
    .where('strengthWorkout.userId', '=', userId)
    .where('localDate', '>=', fromDate)
    .where('localDate', '<=', toDate)
    .where('strengthEntry.userId', '=', userId)
    .whereRef('workoutId', '=', 'id')
    .where('strengthExercise.userId', '=', userId)
    .whereRef('key', '=', 'exerciseKey');
}

/** Ascending by date. Days without a strength workout are absent. */
export function listDailyWorkingSetCounts(
  store: Store,
  range: DateRange,
): Promise<{ localDate: LocalDate; workingSetCount: number }[]> {
  return selectEntriesInRange(store, range)
    .select(({ fn }) => ['localDate', fn.sum<number>('workingSetCount').as('workingSetCount')])
    .groupBy('localDate')
    .orderBy('localDate')
    .execute();
}

/** The best estimated 1RM of each weighted exercise on each day, ascending by date. */
export function listDailyOneRepMaxes(
  store: Store,
  range: DateRange,
): Promise<{ localDate: LocalDate; exerciseKey: string; oneRepMaxKg: number }[]> {
  return selectEntriesInRange(store, range)
    .select(({ fn }) => ['localDate', 'exerciseKey', fn.max('bestScore').as('oneRepMaxKg')])
    .where('kind', '=', 'weighted')
    .groupBy(['localDate', 'exerciseKey'])
    .having(({ fn }) => fn.max('bestScore'), '>', 0)
    .orderBy('localDate')
    .execute();
}

interface MuscleGroupTotals extends WorkoutTotals {
  readonly localDate: LocalDate;
  readonly muscleGroup: MuscleGroup;
}

export function listDailyMuscleGroupTotals(
  store: Store,
  range: DateRange,
): Promise<MuscleGroupTotals[]> {
  return selectEntriesInRange(store, range)
    .select(({ fn }) => [
      'localDate',
      'muscleGroup',
      fn.sum<number>('workingSetCount').as('workingSetCount'),
      fn.sum<number>('volumeKg').as('volumeKg'),
    ])
    .groupBy(['localDate', 'muscleGroup'])
    .execute();
}

export interface StrengthWorkoutSummary extends Omit<StrengthWorkout, 'entries'>, WorkoutTotals {
  readonly type: 'strength';
}

export async function listStrengthPage(
  { db, userId }: Store,
  cursor: PageCursor | null,
): Promise<StrengthWorkoutSummary[]> {
  const query = db
    .selectFrom('strengthWorkout')
    .selectAll()
    .select(({ selectFrom }) =>
      (['workingSetCount', 'volumeKg'] as const).map((column) =>
        selectFrom('strengthEntry')
          .select(({ fn }) => fn.sum<number>(column).as('total'))
          .where('strengthEntry.userId', '=', userId)
          .whereRef('workoutId', '=', 'id')
          .$asScalar()
          .$notNull()
          .as(column),
      ),
    )
    .where('userId', '=', userId);
  return (await selectPage(query, cursor).execute()).map((row) => ({ ...row, type: 'strength' }));
}
