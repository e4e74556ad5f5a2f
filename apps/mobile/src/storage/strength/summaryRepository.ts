import type { MuscleGroup } from '@cycling/core/strength/exercise';
import type { WorkoutTotals } from '@cycling/core/strength/metrics';
import type { StrengthWorkout } from '@cycling/core/strength/workout';
import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import type { SelectQueryBuilder } from 'kysely';
import type { DeviceDatabase } from '../schema';
import type { Store } from '../store';

type EntryQuery<Row = object> = SelectQueryBuilder<
  DeviceDatabase,
  'strengthWorkout' | 'strengthEntry' | 'strengthExercise',
  Row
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

function selectTotalsInRange(store: Store, range: DateRange): EntryQuery<WorkoutTotals> {
  return selectEntriesInRange(store, range).select(({ fn }) => [
    fn.sum<number>('workingSetCount').as('workingSetCount'),
    fn.sum<number>('volumeKg').as('volumeKg'),
  ]);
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
): Promise<
  { localDate: LocalDate; exerciseKey: string; exerciseName: string; oneRepMaxKg: number }[]
> {
  return selectEntriesInRange(store, range)
    .select(({ fn }) => [
      'localDate',
      'exerciseKey',
      'name as exerciseName',
      fn.max('bestScore').as('oneRepMaxKg'),
    ])
    .where('kind', '=', 'weighted')
    .groupBy(['localDate', 'exerciseKey'])
    .having(({ fn }) => fn.max('bestScore'), '>', 0)
    .orderBy('localDate')
    .execute();
}

export interface MuscleGroupTotals extends WorkoutTotals {
  readonly localDate: LocalDate;
  readonly muscleGroup: MuscleGroup;
}

export function listDailyMuscleGroupTotals(
  store: Store,
  range: DateRange,
): Promise<MuscleGroupTotals[]> {
  return selectTotalsInRange(store, range)
    .select(['localDate', 'muscleGroup'])
    .groupBy(['localDate', 'muscleGroup'])
    .execute();
}

export type StrengthWorkoutSummary = Omit<StrengthWorkout, 'entries' | 'note'> & WorkoutTotals;

/** The newest `limit` workouts in `range`, newest first. SQLite reads a negative limit as none. */
export function listStrengthSummaries(
  store: Store,
  range: DateRange,
  limit = -1,
): Promise<StrengthWorkoutSummary[]> {
  return selectTotalsInRange(store, range)
    .select(['id', 'title', 'strengthWorkout.atMs', 'utcOffsetMin', 'localDate', 'durationSec'])
    .groupBy(['localDate', 'strengthWorkout.atMs', 'id'])
    .orderBy('localDate', 'desc')
    .orderBy('strengthWorkout.atMs', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}
