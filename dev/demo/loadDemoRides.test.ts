import { getTrailingRange } from '@cycling/core/time/localDate';
import { listRides } from '@cycling/mobile/src/storage/rides/rideRepository';
import { loadCurrentForm } from '@cycling/mobile/src/use-cases/load/trainingLoad';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { loadDemoRides } from './loadDemoRides';

test('loadDemoRides saves rideCount plausible rides, and a second call changes none', async () => {
  const session = await createTestSession();
  const plan = { seed: 7, dayCount: 43, range: getTrailingRange('2026-06-15', 43) };
  await loadDemoRides(session, plan, 28);
  const rides = await listRides(session.store, plan.range);
  expect(rides).toHaveLength(28);
  for (const ride of rides.filter(({ type }) => type === 'outdoor')) {
    expect(ride.avgSpeedMs * 3.6).toSatisfy((speedKmh) => speedKmh > 15 && speedKmh < 36);
    expect(ride.intensityFactor).toSatisfy((factor) => factor > 0.45 && factor < 1);
  }
  expect((await loadCurrentForm(session)).today.ctl).toSatisfy((ctl) => ctl > 25 && ctl < 70);

  await loadDemoRides(session, plan, 28);
  expect(await listRides(session.store, plan.range)).toEqual(rides);
});
