import { createEmptyStreams } from '@cycling/core/rides/primaryRecording';
import { MS_PER_DAY } from '@cycling/core/time/localDate';
import { createTestSession } from '@cycling/test/support/testSession';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { getToday } from '../riderContext';
import { saveRide } from '../rides/saveRide';
import { loadMorningReading, takeMorningReading } from './morningReading';
import { loadRecoveryDays } from './recoveryDays';
import { deleteManualSleep, loadNight, saveManualSleep } from './sleep';

const SLEEP = {
  wakeDate: '2026-06-15',
  sleepMinuteOfDay: 23 * 60,
  wakeMinuteOfDay: 7 * 60,
  awakeMin: 0,
};

let session;
beforeEach(async () => void (session = await createTestSession()));
afterEach(() => session.stop());

async function runReading({ isSilent = () => false, signal = new AbortController().signal } = {}) {
  const { clock } = session.services;
  const result = takeMorningReading(session, { signal, onProgress() {} }).catch((error) => error);
  for (let second = 0; second < 60; second++) {
    const reading = { sourceId: 'strap', priority: 0, atMs: clock.getNowMs(), hr: 60 };
    if (!isSilent(second))
      session.sensors.addReadings([{ ...reading, rrIntervalsMs: [second % 2 ? 1020 : 980] }]);
    await clock.advance(1000);
  }
  return result;
}

const loadToday = async () => (await loadRecoveryDays(session, getToday(session), 1))[0];

test("seven mornings of readings and 6 h of sleep give recovery 75, less yesterday's form", async () => {
  const { clock } = session.services;
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    expect((await loadToday()).readiness).toBeNull();
    clock.jump(MS_PER_DAY);
    await runReading();
    await saveManualSleep(session, { ...SLEEP, wakeDate: getToday(session), awakeMin: 120 });
  }
  // TSB is load × (1/42 − 1/7), so a load of 252 gives −30.
  const streams = createEmptyStreams(clock.getNowMs() - MS_PER_DAY, 600);
  await saveRide(session, { source: 'manual', type: 'indoor', streams, loadOverride: 252 });
  expect(await loadToday()).toMatchObject({
    hrvMs: 40,
    restingHr: 60,
    recovery: { score: expect.closeTo(75) },
    readiness: expect.closeTo(65),
    strain: 0,
  });
});

test('takeMorningReading saves nothing after a 20 s dropout or a cancel', async () => {
  const error = await runReading({ isSilent: (second) => second >= 20 && second < 40 });
  expect(error.userMessage).toContain('signal was too poor');
  await runReading({ signal: AbortSignal.abort() });
  expect(await loadMorningReading(session)).toBeNull();
});

test('saveManualSleep counts elapsed time across a DST change, and a bedtime after midnight', async () => {
  await saveManualSleep(session, { ...SLEEP, wakeDate: '2026-03-29' });
  expect((await loadNight(session, '2026-03-29')).sleepMin).toBe(420);
  await saveManualSleep(session, { ...SLEEP, sleepMinuteOfDay: 30 });
  expect((await loadToday()).sleepMin).toBe(390);
  await deleteManualSleep(session, SLEEP.wakeDate);
  expect((await loadToday()).sleepMin).toBeNull();
});

test.each([
  [{ sleepMinuteOfDay: 11 * 60 }, 'sleepMin must be'],
  [{ awakeMin: 480 }, 'sleepMin must be'],
  [{ wakeMinuteOfDay: 10 * 60 }, 'in the future'],
])('saveManualSleep refuses %o', async (changes, expectedMessage) => {
  await expect(saveManualSleep(session, { ...SLEEP, ...changes })).rejects.toThrow(expectedMessage);
});
