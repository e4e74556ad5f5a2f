import type { DateRange } from '@cycling/core/time/localDate';
import type { Store } from '../store';
import { selectRides } from './rideRepository';
import type { RideSummary } from './schema';

/** Each `calculationKey` in use, with the dates of its first and last ride. */
export function listCalculationRanges(
  store: Store,
): Promise<(DateRange & { calculationKey: string })[]> {
  return selectRides(store)
    .select(({ fn }) => [
      'calculationKey',
      fn.min('localDate').as('fromDate'),
      fn.max('localDate').as('toDate'),
    ])
    .groupBy('calculationKey')
    .orderBy('toDate', 'desc')
    .execute();
}

/** Newest first. */
export function listRidesByCalculation(
  store: Store,
  calculationKey: string,
): Promise<Pick<RideSummary, 'id' | 'localDate'>[]> {
  return selectRides(store)
    .select(['id', 'localDate'])
    .where('calculationKey', '=', calculationKey)
    .orderBy('localDate', 'desc')
    .execute();
}
