import { getSampleTimeMs } from '@cycling/core/rides/segments';
import { writeSetting } from '@cycling/mobile/src/storage/account/settingRepository';
import { startTicker } from '@cycling/mobile/src/use-cases/recording/rideInputs';
import { getStoredRide, type StoredRide } from '@cycling/mobile/src/use-cases/rides/storedRide';
import { USES_WATCH } from '@cycling/mobile/src/use-cases/watch/watchContext';
import { createFakeHrPeripheral } from '../fakes/hrPeripheral';
import { createFakeWatch, type FakeWatch } from '../fakes/watch';
import { createFakeWidgetPublisher } from '../fakes/widgetPublisher';
import { createTestServices, type TestServicesOptions } from './testServices';
import { createTestSession, type TestSession } from './testSession';

interface WatchTest extends Omit<TestSession, 'watch'> {
  readonly watch: FakeWatch;
  /** Pass them to `createTestSession` for a relaunch. */
  readonly options: TestServicesOptions;
  advanceSeconds(durationSec: number, watchSpeedMs?: number): Promise<void>;
  listRides(): Promise<StoredRide[]>;
}

/** Differs in each second, so that a misplaced sample shows. */
function calculateEffort(atMs: number): Record<'hr' | 'powerW' | 'cadenceRpm', number> {
  const atSec = atMs / 1000;
  return { hr: 110 + (atSec % 61), powerW: 100 + (atSec % 211), cadenceRpm: 70 + (atSec % 31) };
}

/** The indexes of the samples that differ from what the watch measured in their second. */
export function listWrongSampleIndexes({ streams }: StoredRide): number[] {
  const { hr, powerW, cadenceRpm } = streams.channels;
  return [...streams.offsetsSec.keys()].filter((index) => {
    const expected = calculateEffort(getSampleTimeMs(streams, index) + 1000);
    return (
      hr?.[index] !== expected.hr ||
      powerW?.[index] !== expected.powerW ||
      cadenceRpm?.[index] !== expected.cadenceRpm
    );
  });
}

export async function createWatchTest({ enablesWatch = true } = {}): Promise<WatchTest> {
  const services = createTestServices({ hrPeripheral: createFakeHrPeripheral() });
  const { clock } = services;
  let speedMs = 0;
  let distanceM = 0;
  const watch = createFakeWatch(clock, (onSample) =>
    startTicker(clock, () => {
      const atMs = clock.getNowMs();
      onSample({ atMs, ...calculateEffort(atMs), distanceM: (distanceM += speedMs) });
    }),
  );
  const options = { ...services, watchLink: watch, widgetPublisher: createFakeWidgetPublisher() };
  const session = await createTestSession(options);
  if (enablesWatch) await writeSetting(session.store, USES_WATCH, true);
  const flushPromises = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));
  await flushPromises();
  return {
    ...session,
    watch,
    options,
    async advanceSeconds(durationSec, watchSpeedMs = 0) {
      speedMs = watchSpeedMs;
      await flushPromises();
      for (let second = 0; second < durationSec; second++) {
        await clock.advance(1000);
        await flushPromises();
      }
    },
    async listRides() {
      const rows = await session.store.db
        .selectFrom('ride')
        .select(['id', 'userId'])
        .orderBy('atMs')
        .execute();
      return Promise.all(
        rows.map(({ id, userId }) => getStoredRide({ ...session.store, userId }, id)),
      );
    },
  };
}
