import type { DatedValue } from '@cycling/core/insights/datedValue';
import { classifyEffort, EFFORT_DURATION_SEC } from '@cycling/core/insights/hardEfforts';
import {
  calculateWattsPerBeat,
  MIN_STEADY_RIDE_SEC,
  type SteadyRide,
} from '@cycling/core/insights/wattsPerBeat';
import { type DateRange, toEpochDay } from '@cycling/core/time/localDate';
import { listBestEfforts } from '../../storage/rides/bestEffortRepository';
import { listRideIntensities } from '../../storage/rides/intensityRepository';
import type { Store } from '../../storage/store';

interface RideSamples {
  /** The best 20-minute power of each hard or maximal ride. */
  readonly hardEfforts: readonly DatedValue[];
  readonly maximalEfforts: readonly DatedValue[];
  /** From the easy rides. */
  readonly wattsPerBeat: readonly DatedValue[];
}

export async function readRideSamples(store: Store, range: DateRange): Promise<RideSamples> {
  const efforts = await listBestEfforts(store, EFFORT_DURATION_SEC, range);
  const powersByRideId = new Map(efforts.map(({ rideId, powerW }) => [rideId, powerW]));
  const hardEfforts: DatedValue[] = [];
  const maximalEfforts: DatedValue[] = [];
  const steadyRides: SteadyRide[] = [];
  for (const ride of await listRideIntensities(store, range)) {
    const { ftpW, rpe, npW, avgHr } = ride;
    const powerW = powersByRideId.get(ride.id);
    if (!powerW) continue;
    const epochDay = toEpochDay(ride.localDate);
    const hrZone5Sec: number = JSON.parse(ride.hrZoneSecondsJson ?? '[]')[4] ?? 0;
    const effortClass = classifyEffort({ powerW, ftpW, rpe, hrZone5Sec });
    if (effortClass === 'maximal') maximalEfforts.push({ epochDay, value: powerW });
    if (effortClass !== 'easy') hardEfforts.push({ epochDay, value: powerW });
    else if (npW && avgHr && ride.movingSec >= MIN_STEADY_RIDE_SEC)
      steadyRides.push({ epochDay, npW, avgHr });
  }
  return { hardEfforts, maximalEfforts, wattsPerBeat: calculateWattsPerBeat(steadyRides) };
}
