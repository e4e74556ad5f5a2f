import type { DatedValue } from '@cycling/core/insights/datedValue';
import { EFFORT_DURATION_SEC, isHardEffort } from '@cycling/core/insights/hardEfforts';
import { type DateRange, toEpochDay } from '@cycling/core/time/localDate';
import { listBestEfforts } from '../../storage/rides/bestEffortRepository';
import { listRides } from '../../storage/rides/rideRepository';
import type { Store } from '../../storage/store';

const MIN_STEADY_RIDE_SEC = 1800;

interface RideSamples {
  /** The best 20-minute power of each hard ride. */
  readonly hardEfforts: DatedValue[];
  /** From the other rides only, because the ratio rises with intensity. */
  readonly wattsPerBeat: DatedValue[];
}

export async function readRideSamples(store: Store, range: DateRange): Promise<RideSamples> {
  const efforts = await listBestEfforts(store, EFFORT_DURATION_SEC, range);
  const powersByRideId = new Map(efforts.map(({ rideId, powerW }) => [rideId, powerW]));
  const samples: RideSamples = { hardEfforts: [], wattsPerBeat: [] };
  for (const ride of await listRides(store, range)) {
    const { ftpW, rpe, npW, avgHr } = ride;
    const powerW = powersByRideId.get(ride.id);
    if (!powerW) continue;
    const epochDay = toEpochDay(ride.localDate);
    const [, , , zone4Sec = 0, zone5Sec = 0]: number[] = JSON.parse(ride.hrZoneSecondsJson ?? '[]');
    if (isHardEffort({ powerW, ftpW, rpe, highHrSec: zone4Sec + zone5Sec })) {
      samples.hardEfforts.push({ epochDay, value: powerW });
    } else if (npW && avgHr && ride.movingSec >= MIN_STEADY_RIDE_SEC) {
      samples.wattsPerBeat.push({ epochDay, value: npW / avgHr });
    }
  }
  return samples;
}
