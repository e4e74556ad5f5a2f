import { getTrailingRange } from '@cycling/core/time/localDate';
import { getToday } from '@cycling/mobile/src/use-cases/riderContext';
import type { RiderSession } from '@cycling/mobile/src/use-cases/riderSession';
import type { DemoPlan } from './demoPlan';
import { loadDemoNights } from './loadDemoNights';
import { loadDemoRides } from './loadDemoRides';
import { loadDemoStrength } from './loadDemoStrength';
import { loadDemoTreatment } from './loadDemoTreatment';
import { loadDemoWorkouts } from './loadDemoWorkouts';

interface DemoOptions {
  readonly seed?: number;
  readonly dayCount?: number;
  /** At most one a day. Default: two in three days. */
  readonly rideCount?: number;
  readonly onProgress?: (fraction: number) => void;
}

/** Gives an onboarded rider a history that ends today, through the real use cases. */
export async function loadDemoRider(
  session: RiderSession,
  {
    seed = 1,
    dayCount = 365,
    rideCount = Math.round((2 * dayCount) / 3),
    onProgress,
  }: DemoOptions = {},
): Promise<void> {
  const plan: DemoPlan = { seed, dayCount, range: getTrailingRange(getToday(session), dayCount) };
  await loadDemoTreatment(session, plan);
  await loadDemoWorkouts(session);
  await loadDemoRides(session, plan, rideCount, onProgress);
  await loadDemoNights(session, plan);
  await loadDemoStrength(session, plan);
}
