import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { onboardRider } from './rider';

const MAX_LOST_MS = 2000;
const RECORDING_DURATION_MS = 2000;

/** Half an hour whose last 30 s have sensor values, all committed. Returns the power of each sample. */
async function recordRide(page, clockSpeed) {
  await onboardRider(page);
  return page.evaluate(async (speed) => {
    const { clock, runtime, useCases } = simulator;
    const session = await runtime.getSession();
    clock.setSpeed(0);
    await useCases.pairSimulatedSensors(session, ['strap', 'powerMeter']);
    await session.recorder.startRide({ type: 'outdoor' });
    clock.jump(1770_000);
    await clock.advance(30_000);
    const { log, writer } = session.recorder.actor.getSnapshot().context.recording;
    await writer.flushChanges();
    clock.setSpeed(speed);
    return {
      clockOffsetMs: clock.getNowMs() - Date.now(),
      powersW: log.samples.map(({ powerW }) => powerW ?? NaN),
    };
  }, clockSpeed);
}

function readRideState(page) {
  return page.evaluate(async () => {
    const session = await simulator.runtime.getSession();
    const { db, userId } = session.store;
    return {
      status: session.recorder.getState().status,
      rides: await db.selectFrom('ride').selectAll().where('userId', '=', userId).execute(),
      powersW: (await simulator.useCases.loadLatestRideChannels(session))?.powerW,
    };
  });
}

function finishRide(page) {
  return page.evaluate(async () => (await simulator.runtime.getSession()).recorder.finishRide());
}

/** Asserts that the ride exists once, either interrupted or saved, and that it can be saved. */
async function recoverRide(page) {
  const { status, rides } = await readRideState(page);
  const wasSaved = rides.length > 0;
  assert.equal(status, wasSaved ? 'idle' : 'interrupted');
  if (!wasSaved) await finishRide(page);
  const saved = await readRideState(page);
  assert.equal(saved.rides.length, 1);
  return { wasSaved, ride: saved.rides[0], powersW: saved.powersW };
}

export const RIDE_SCENARIOS = [
  {
    name: 'recording',
    prepare: (page) => recordRide(page, 1),
    run: () => sleep(RECORDING_DURATION_MS),
    async verify(page, { kill, prepared }) {
      const { wasSaved, ride, powersW } = await recoverRide(page);
      const lostMs = kill.atMs + prepared.clockOffsetMs - ride.endAtMs;
      assert.ok(lostMs <= MAX_LOST_MS, `lostMs must be at most ${MAX_LOST_MS}, received ${lostMs}`);
      assert.equal(wasSaved, false);
      assert.equal(ride.movingSec, ride.elapsedSec);
      assert.deepEqual(powersW.slice(0, prepared.powersW.length), prepared.powersW);
      return `${Math.round(lostMs)} ms lost`;
    },
  },
  {
    name: 'finishing',
    prepare: (page) => recordRide(page, 0),
    run: finishRide,
    async verify(page, { kill, prepared }) {
      const { wasSaved, powersW } = await recoverRide(page);
      assert.ok(wasSaved || !kill.isComplete, 'finishRide resolved, but the ride is not saved');
      assert.deepEqual(powersW, prepared.powersW);
      return wasSaved ? 'saved' : 'still a recording';
    },
  },
];
