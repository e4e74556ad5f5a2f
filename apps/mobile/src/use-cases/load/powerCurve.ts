import { BEST_EFFORT_DURATIONS_SEC } from '@cycling/core/rides/power';
import { getTrailingRange, type LocalDate } from '@cycling/core/time/localDate';
import {
  listAllTimePowerCurve,
  listPowerCurve,
  type RideEffort,
} from '../../storage/rides/bestEffortRepository';
import { findWeightKg } from '../../storage/weight/weightRepository';
import { getToday, type RiderContext } from '../riderContext';
import { RECENT_EFFORT_DAY_COUNT } from '../rides/rideDetail';

interface CurvePoint extends RideEffort {
  /** With the weight on the ride's date; null without any weight. */
  readonly wattsPerKg: number | null;
}

export type PowerCurves = Record<'recent' | 'allTime', CurvePoint[]>;

export async function loadPowerCurves(context: RiderContext): Promise<PowerCurves> {
  const { store } = context;
  const recentEfforts = await listPowerCurve(
    store,
    getTrailingRange(getToday(context), RECENT_EFFORT_DAY_COUNT),
  );
  const allTimeEfforts = await listAllTimePowerCurve(store, BEST_EFFORT_DURATIONS_SEC);
  const weightsKg = new Map<LocalDate, number | null>();
  for (const { localDate } of [...recentEfforts, ...allTimeEfforts]) {
    if (!weightsKg.has(localDate)) weightsKg.set(localDate, await findWeightKg(store, localDate));
  }
  const createPoint = (effort: RideEffort): CurvePoint => {
    const weightKg = weightsKg.get(effort.localDate);
    return { ...effort, wattsPerKg: weightKg ? effort.powerW / weightKg : null };
  };
  return { recent: recentEfforts.map(createPoint), allTime: allTimeEfforts.map(createPoint) };
}
