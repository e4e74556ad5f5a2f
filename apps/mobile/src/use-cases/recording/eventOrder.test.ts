import { createFix } from '@cycling/test/support/locationFixes';
import { createTestSession } from '@cycling/test/support/testSession';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listRecordingSamples } from '../../storage/recording/recordingRepository';
import { findRide } from '../../storage/rides/rideRepository';

const delayMs = fc.oneof(fc.constant(0), fc.integer({ min: -2000, max: 20_000 }));
const eventArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('pauseRide', 'resumeRide', 'resumeRide', 'startLap') }),
  fc.record({ type: fc.constantFrom('advance', 'jump'), durationMs: fc.nat(8000) }),
  fc.record({
    type: fc.constant('fixes'),
    fixes: fc.array(
      fc.record({
        delayMs,
        northM: fc.nat(150),
        speedMs: fc.constantFrom(null, -1, 0, 0.5, 8, 90),
        accuracyM: fc.constantFrom(5, 5, 50),
      }),
    ),
  }),
  fc.record({
    type: fc.constant('readings'),
    readings: fc.array(
      fc.record({
        delayMs,
        priority: fc.nat(2),
        hr: fc.constantFrom(null, 120, 180),
        speedMs: fc.constantFrom(undefined, 0, 7),
        odometerM: fc.nat(300),
      }),
    ),
  }),
);

test('any order of events keeps the samples ordered, stored, announced once and out of manual pauses', async () => {
  const { recorder, sensors, store, services } = await createTestSession();
  const { clock, locationSource } = services;

  async function applyEvent({ type, durationMs, fixes, readings }) {
    const nowMs = clock.getNowMs();
    if (fixes)
      locationSource.emitFixes(
        fixes.map(({ delayMs: ageMs, northM, ...values }) =>
          createFix(nowMs - ageMs, northM, values),
        ),
      );
    else if (readings)
      sensors.addReadings(
        readings.map((reading) => ({
          ...reading,
          sourceId: 'sensor',
          atMs: nowMs - reading.delayMs,
        })),
      );
    else await (type in clock ? clock[type](durationMs) : recorder[type]());
  }

  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 20, maxLength: 60 }),
    async (events) => {
      const announcedIndexes = [];
      const unsubscribe = recorder.onEvent(
        (event) => event.type === 'sample' && announcedIndexes.push(event.sampleIndex),
      );
      await recorder.startRide({ type: 'outdoor' });
      await clock.advance(1000);
      const pauses = [];
      for (const event of events) {
        const wasPaused = recorder.getState().status === 'paused';
        const startAtMs = clock.getNowMs();
        await applyEvent(event);
        if (!wasPaused || event.type === 'resumeRide') continue;
        expect(recorder.getState().status).toBe('paused');
        pauses.push({ startAtMs, endAtMs: clock.getNowMs() });
      }
      unsubscribe();
      await new Promise(setImmediate);

      const samples = await listRecordingSamples(store);
      const { recording, progress } = recorder.actor.getSnapshot().context;
      const ride = await findRide(store, await recorder.finishRide());
      expect(samples).toEqual(recording.log.samples);
      const invalidSamples = samples.filter(({ atMs, distanceM, speedMs }, index) => {
        const previousSample = samples[index - 1] ?? { atMs: 0, distanceM: 0 };
        const isInPause = pauses.some(
          (pause) => atMs + 1000 > pause.startAtMs && atMs + 1000 <= pause.endAtMs,
        );
        return (
          isInPause ||
          atMs % 1000 !== 0 ||
          atMs <= previousSample.atMs ||
          distanceM < previousSample.distanceM ||
          speedMs < 0 ||
          speedMs > 40
        );
      });
      expect(invalidSamples).toEqual([]);
      expect(announcedIndexes).toEqual([
        ...Array(Math.max(samples.length, announcedIndexes.length)).keys(),
      ]);
      expect([ride.movingSec, progress.movingSec]).toEqual([samples.length, samples.length]);
      expect(ride.distanceM ?? 0).toBeCloseTo(progress.distanceM ?? 0, 1);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
