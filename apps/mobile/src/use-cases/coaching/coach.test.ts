import { createPowerStep } from '@cycling/core/workouts/builtInWorkouts';
import { startTestRide } from '@cycling/test/support/testRide';
import { createTestSession } from '@cycling/test/support/testSession';
import { createTestWorkout, startTestWorkout } from '@cycling/test/support/testWorkout';
import { expect, test, vi } from 'vitest';
import { writeSetting } from '../../storage/account/settingRepository';
import { COACHING_SETTING } from './coachingSetting';

async function createFixture(preferences = {}, rider = {}) {
  const session = await createTestSession({ rider });
  const { clock, speech, haptics } = session.services;
  await writeSetting(session.store, COACHING_SETTING, {
    ...COACHING_SETTING.defaultValue,
    ...preferences,
  });
  async function rideSeconds(durationSec, values = {}) {
    for (let second = 0; second < durationSec; second++) {
      await clock.advance(500);
      session.sensors.addReadings([
        { sourceId: 'sensor', priority: 0, atMs: clock.getNowMs(), ...values },
      ]);
      await clock.advance(500);
    }
    return speech.spokenTexts.splice(0);
  }
  return { session, rideSeconds, playedPatterns: haptics.playedPatterns };
}

test.each([false, true])(
  'cues of one second are spoken in order and music is restored (speech fails: %s)',
  async (fails) => {
    const { session, rideSeconds } = await createFixture();
    const { speech, audioDucker } = session.services;
    await startTestWorkout(
      session,
      createTestWorkout(1, createPowerStep(100 / 60, 110), createPowerStep(1, 50)),
    );
    expect(await rideSeconds(99, { speedMs: 10 })).toEqual(['1 minute 40 seconds at 220 watts.']);

    const utterances = [];
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
    vi.spyOn(speech, 'speakText').mockImplementation(async (text) => {
      utterances.push({ text, isDucked: audioDucker.isDucked });
      if (fails) throw new Error('speech engine failed');
    });
    await rideSeconds(1, { speedMs: 10 });
    warn.mockRestore();
    expect(utterances).toEqual([
      { text: '1 minute at 100 watts.', isDucked: true },
      { text: '1 kilometre in 1 minute 40 seconds.', isDucked: true },
    ]);
    expect(audioDucker.isDucked).toBe(false);
  },
);

test('each kind of step, its messages and the end are announced once', async () => {
  const { session, rideSeconds, playedPatterns } = await createFixture();
  await startTestWorkout(
    session,
    createTestWorkout(
      1,
      {
        ...createPowerStep(0.25, 50, 75),
        cadenceRpm: 95,
        messages: [{ offsetSec: 2, text: 'Relax' }],
      },
      { durationSec: 5, target: { type: 'hrZone', zoneIndex: 2 } },
      { durationSec: 5, target: { type: 'free' } },
    ),
  );
  expect(await rideSeconds(40)).toEqual([
    '15 seconds from 100 to 150 watts, cadence 95.',
    'Relax',
    '5 seconds in heart rate zone 3.',
    '5 seconds of free riding.',
    'Workout complete.',
  ]);
  expect(playedPatterns).toEqual(Array(4).fill('notice'));
});

test('after a suspension every step is a lap, but only the current one is announced', async () => {
  const { session, rideSeconds } = await createFixture();
  await startTestWorkout(
    session,
    createTestWorkout(9, createPowerStep(1, 110), createPowerStep(1, 50)),
  );
  await rideSeconds(10);
  session.services.clock.jump(300_000);
  expect(await rideSeconds(1)).toEqual(['50 seconds at 100 watts.']);
  expect(session.recorder.getState().progress.lapNumber).toBe(6);
});

test('distance cues follow the unit, and start again with each ride', async () => {
  const { session, rideSeconds } = await createFixture({}, { distanceUnit: 'mi' });
  for (let rideIndex = 0; rideIndex < 2; rideIndex++) {
    const { finishRide } = await startTestRide(session, 'indoor');
    expect(await rideSeconds(120, { speedMs: 20 })).toEqual(['1 mile in 1 minute 21 seconds.']);
    await finishRide();
  }
});

test('the HR alert fires after 30 s above the zone, and re-arms only once HR is back', async () => {
  const { session, rideSeconds, playedPatterns } = await createFixture({ hrAlertZoneIndex: 2 });
  await startTestRide(session, 'indoor');
  const expectedCues = ['Heart rate 152, above zone 3.'];
  expect(await rideSeconds(29, { hr: 152 })).toEqual([]);
  expect(await rideSeconds(1, { hr: 152 })).toEqual(expectedCues);
  await rideSeconds(70, { hr: null });
  expect(await rideSeconds(60, { hr: 152 })).toEqual([]);
  await rideSeconds(1, { hr: 151 });
  expect(await rideSeconds(29, { hr: 152 })).toEqual([]);
  expect(await rideSeconds(1, { hr: 152 })).toEqual(expectedCues);
  expect(playedPatterns).toEqual(['warning', 'warning']);
});

test('the HR alert ends when HR recovers in a pause, and then takes another 30 s', async () => {
  const { session, rideSeconds } = await createFixture({ hrAlertZoneIndex: 2 });
  await startTestRide(session, 'indoor');
  await rideSeconds(30, { hr: 160 });
  expect(session.coach.exceededZoneIndex.getSnapshot()).toBe(2);
  session.recorder.pauseRide();
  await rideSeconds(10, { hr: 120 });
  expect(session.coach.exceededZoneIndex.getSnapshot()).toBeNull();
  session.recorder.resumeRide();
  expect(await rideSeconds(29, { hr: 160 })).toEqual([]);
  expect(await rideSeconds(1, { hr: 160 })).toHaveLength(1);
});

test('the HR alert is not shown once HR is unknown', async () => {
  const { session, rideSeconds } = await createFixture({ hrAlertZoneIndex: 2 });
  await startTestRide(session, 'indoor');
  expect(await rideSeconds(30, { hr: 160 })).toHaveLength(1);
  await rideSeconds(70, { hr: null });
  expect(session.coach.exceededZoneIndex.getSnapshot()).toBeNull();
});

test.each([
  [{ isVoiceEnabled: false }, [], 1],
  [{ speaksIntervals: false, hasHaptics: false }, ['1 kilometre in 50 seconds.'], 0],
  [{ speaksDistance: false }, ['5 minutes at 200 watts.'], 1],
])(
  'the preferences %j select the cues',
  async (preferences, expectedCues, expectedPatternCount) => {
    const { session, rideSeconds, playedPatterns } = await createFixture(preferences);
    await startTestWorkout(session, createTestWorkout(1, createPowerStep(5, 100)));
    expect(await rideSeconds(55, { speedMs: 20 })).toEqual(expectedCues);
    expect(playedPatterns).toHaveLength(expectedPatternCount);
  },
);
