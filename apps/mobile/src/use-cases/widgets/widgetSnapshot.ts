import { resolveWallClockTime } from '@cycling/core/time/instant';
import {
  addDays,
  getWeekdayIndex,
  getWeekStart,
  type LocalDate,
} from '@cycling/core/time/localDate';
import type { WidgetSnapshot } from '../../services/widgets';
import { findFirstRideDate } from '../../storage/rides/rideRepository';
import { loadTrainingDays } from '../load/trainingLoad';
import { loadRecoveryDays } from '../recovery/recoveryDays';
import { getToday, type RiderContext } from '../riderContext';

/** After a longer time without opening the app, rides recorded elsewhere are probably missing. */
const SNAPSHOT_DAY_COUNT = 7;

export async function loadWidgetSnapshot(
  context: RiderContext,
  includesReadiness: boolean,
): Promise<WidgetSnapshot> {
  const today = getToday(context);
  const toDate = addDays(today, SNAPSHOT_DAY_COUNT - 1);
  const [trainingDays, firstRideDate, recoveryDays] = await Promise.all([
    loadTrainingDays(context, { fromDate: getWeekStart(today), toDate }),
    findFirstRideDate(context.store),
    includesReadiness ? loadRecoveryDays(context, today, 1) : Promise.resolve([]),
  ]);
  const readiness = recoveryDays[0]?.readiness ?? null;
  const getStartAtMs = (localDate: LocalDate): number =>
    resolveWallClockTime({ localDate, minuteOfDay: 0 }, context.services.clock).atMs;

  let weekLoad = 0;
  const days = trainingDays.map(({ localDate, load, tsb }) => {
    weekLoad = (getWeekdayIndex(localDate) === 0 ? 0 : weekLoad) + load;
    return {
      startAtMs: getStartAtMs(localDate),
      form: firstRideDate === null ? null : Math.round(tsb),
      weekLoad: Math.round(weekLoad),
      readiness: localDate === today && readiness !== null ? Math.round(readiness) : null,
    };
  });
  return { days: days.slice(-SNAPSHOT_DAY_COUNT), expiresAtMs: getStartAtMs(addDays(toDate, 1)) };
}
