import { createFakeEarbudHrSource } from '@cycling/test/fakes/earbudHrSource';
import { startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { setEarbudHrEnabled } from './earbudHr';

async function startEarbudRide() {
  const source = createFakeEarbudHrSource(() => () => {});
  const session = await createTestSession({ earbudHrSource: source });
  await setEarbudHrEnabled(session, true);
  const ride = await startTestRide(session, 'indoor');
  await vi.waitUntil(() => source.session);
  return { source, session, ride, clock: session.services.clock };
}

test('a measurement holds for 10 s, and the session ends after HR recovery', async () => {
  const { source, ride, clock } = await startEarbudRide();
  for (const [hr, durationSec] of [
    [120, 7],
    [130, 12],
    [140, 2],
  ]) {
    source.session.onMeasurement({ hr, atMs: clock.getNowMs() });
    await clock.advance(durationSec * 1000);
  }
  const { streams } = await ride.finishRide();
  expect([...streams.channels.hr]).toEqual([
    ...Array(7).fill(120),
    ...Array(10).fill(130),
    NaN,
    NaN,
    140,
    140,
  ]);
  expect(source.session).toMatchObject({ isIndoor: true });
  await clock.advance(60_000);
  expect(source.session).toBeNull();
});

test('a failed session is reported until restartSession', async () => {
  const { source, session } = await startEarbudRide();
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const failedSession = source.session;
  failedSession.onFailure(new Error('Another workout session started'));
  expect(session.earbuds.hasFailed.getSnapshot()).toBe(true);
  session.earbuds.restartSession();
  expect(session.earbuds.hasFailed.getSnapshot()).toBe(false);
  expect([failedSession, null]).not.toContain(source.session);
});

test('without access the setting stays off and no session starts', async () => {
  const source = createFakeEarbudHrSource(() => () => {});
  source.isAccessGranted = false;
  const session = await createTestSession({ earbudHrSource: source });
  await expect(setEarbudHrEnabled(session, true)).rejects.toThrow('requestAccess');
  await startTestRide(session, 'indoor');
  expect(source.session).toBeNull();
});
