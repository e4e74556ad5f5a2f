import type { DateRange, LocalDate } from '@cycling/core/time/localDate';
import type { SelectQueryBuilder } from 'kysely';
import type { Store } from '../store';
import type { StrengthTables } from './schema';

type EntryQuery = SelectQueryBuilder<
  StrengthTables,
  'strengthWorkout' | 'strengthEntry' | 'strengthExercise',
  object
>;

/** SQLite keeps the order of a cross join, so the date index bounds the rows that are read. */
function selectEntriesInRange({ db, userId }: Store, { fromDate, toDate }: DateRange): EntryQuery {
  return (db as unknown as import('kysely').Kysely<StrengthTables>)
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
