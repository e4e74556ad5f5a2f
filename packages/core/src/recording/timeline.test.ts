import { createFix } from '@cycling/test/support/locationFixes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EMPTY_LIVE_ROUTE, extendLiveRoute } from './liveRoute';
import { createSampleLog } from './sampleLog';
import { createRideTimeline } from './timeline';

function recordEvents(events) {
  const log = createSampleLog();
  const timeline = createRideTimeline(log, true);
  for (const event of [{ type: 'resume', nowMs: 0 }, ...events]) timeline.applyEvent(event);
  return { samples: log.samples, progress: timeline.getProgress() };
}

const createReading = (atMs, values) => ({ sourceId: 'sensor', priority: 0, atMs, ...values });

test('late batches give the same samples and auto-pauses as prompt delivery', () => {
  const stretchArbitrary = fc.tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(0, 1.2, 8));
  fc.assert(
    fc.property(
      fc.array(stretchArbitrary, { minLength: 1 }),
      fc.integer({ min: 1, max: 1000 }),
      (stretches, phaseMs) => {
        let northM = 0;
        const fixes = stretches
          .flatMap(([durationSec, speedMs]) => Array(durationSec).fill(speedMs))
          .map((speedMs, index) =>
            createFix(index * 1000 + phaseMs, (northM += speedMs), { speedMs }),
          );
        const readings = fixes.map(({ atMs }, index) => createReading(atMs, { hr: 60 + index }));
        const nowMs = fixes.length * 1000;
        const promptEvents = fixes.flatMap((fix, index) => [
          { type: 'fixes', fixes: [fix], nowMs: fix.atMs },
          { type: 'readings', readings: [readings[index]], nowMs: fix.atMs },
        ]);
        const lateEvents = [
          { type: 'readings', readings: [...readings].reverse(), nowMs },
          { type: 'fixes', fixes: fixes.slice(0, 10), nowMs },
          { type: 'fixes', fixes: fixes.slice(8).reverse(), nowMs },
        ];
        expect(recordEvents(lateEvents).samples).toEqual(
          recordEvents([...promptEvents, { type: 'tick', nowMs }]).samples,
        );
      },
    ),
    { numRuns: 50 },
  );
});

test('progress.powerW is the mean of the last 3 s without implausible spikes', () => {
  const events = [100, 200, 3000, 300].map((powerW, index) => {
    const nowMs = (index + 1) * 1000;
    return { type: 'readings', readings: [createReading(nowMs, { powerW })], nowMs };
  });
  expect(recordEvents(events).progress).toMatchObject({ powerW: 250, lapAvgPowerW: 200 });
});

test('recording continues when the system clock is set back by an hour', () => {
  const events = Array.from({ length: 20 }, (_, index) => {
    const nowMs = (index + 1) * 1000 - (index < 10 ? 0 : 3600_000);
    return { type: 'fixes', fixes: [createFix(nowMs, index * 8)], nowMs };
  });
  expect(recordEvents(events).progress).toMatchObject({
    movingSec: 19,
    distanceM: expect.closeTo(160, 1),
  });
});

test('a night without any event is a pause', () => {
  const events = [10_000, 36_000_000, 36_005_000].map((nowMs) => ({ type: 'tick', nowMs }));
  expect(recordEvents(events).progress.movingSec).toBe(15);
});

test('the live route of a winding six-hour ride stays bounded, keeps its ends and breaks at a jump', () => {
  const samples = Array.from({ length: 21_600 }, (_, index) =>
    createFix(index * 1000, index * 8 + (index < 5000 ? 0 : 3000), {
      longitudeDeg: 11 + 0.002 * Math.sin(index / 30),
    }),
  );
  const { history, tail } = samples.reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);
  expect(history).toHaveLength(2);
  expect(history.flat().length + tail.length).toBeLessThanOrEqual(1060);
  expect([history[0][0][0], tail.at(-1)[0]]).toEqual([
    samples[0].latitudeDeg,
    samples.at(-1).latitudeDeg,
  ]);
});
