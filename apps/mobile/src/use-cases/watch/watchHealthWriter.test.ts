import { createWatchTest } from '@cycling/test/support/testWatch';
import { expect, test, vi } from 'vitest';
import { disconnectHealthStore } from '../health/healthConnection';

async function recordPhoneRideAndWatchRide({ services, recorder, watch, advanceSeconds }) {
  services.healthSource.updateState({ wasRequested: true });
  await recorder.startRide({ type: 'indoor' });
  await advanceSeconds(5);
  await recorder.finishRide();
  watch.startRide('spin');
  await advanceSeconds(5);
  watch.addCommand('finish');
  await advanceSeconds(3);
}

test('without a health connection, only the ride of the watch is written, and no sample is read', async () => {
  const session = await createWatchTest({ enablesWatch: false });
  const { healthSource } = session.services;
  const readSamples = vi.spyOn(healthSource, 'readSamples');
  await recordPhoneRideAndWatchRide(session);

  const [, { ride }] = await session.listRides();
  expect(healthSource.writtenRides.getSnapshot()).toMatchObject([{ id: ride.id }]);
  expect(readSamples).not.toHaveBeenCalled();
});

test('after disconnectHealthStore, no ride is written', async () => {
  const session = await createWatchTest({ enablesWatch: false });
  await disconnectHealthStore(session);
  await recordPhoneRideAndWatchRide(session);

  expect(await session.listRides()).toHaveLength(2);
  expect(session.services.healthSource.writtenRides.getSnapshot()).toEqual([]);
});
