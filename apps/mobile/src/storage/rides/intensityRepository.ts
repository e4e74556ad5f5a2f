import type { DateRange } from '@cycling/core/time/localDate';
import type { Store } from '../store';
import { selectRides } from './rideRepository';
import type { RideSummary } from './schema';

const INTENSITY_COLUMNS = [
  'id',
  'localDate',
  'movingSec',
  'ftpW',
  'npW',
  'avgHr',
  'rpe',
  'hrZoneSecondsJson',
] as const;

/** Oldest first. */
export function listRideIntensities(
  store: Store,
  range: DateRange,
): Promise<Pick<RideSummary, (typeof INTENSITY_COLUMNS)[number]>[]> {
  return selectRides(store, range).select(INTENSITY_COLUMNS).orderBy('localDate').execute();
}
