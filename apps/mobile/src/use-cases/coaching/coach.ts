import { createObservable, type Observable } from '@cycling/core/observable';
import type { RecordedSample } from '@cycling/core/recording/sample';
import { resolveThresholds } from '@cycling/core/rider/thresholds';
import { getHrZoneLowerBounds } from '@cycling/core/rider/zones';
import { type DistanceUnit, METERS_PER_DISTANCE_UNIT } from '@cycling/core/units';
import type { HapticPattern } from '../../services/coaching';
import { findRider } from '../../storage/account/profileRepository';
import { readSetting } from '../../storage/account/settingRepository';
import { startBackgroundJob } from '../backgroundJob';
import type { Recorder } from '../recording/recorder';
import { getToday, type RiderContext } from '../riderContext';
import type { LiveWorkout } from '../workouts/liveWorkout';
import type { WorkoutRunner } from '../workouts/workoutRunner';
import { COACHING_SETTING } from './coachingSetting';
import { createDistanceCue, createHrAlertCue, createIntervalCue } from './cueText';
import { HR_ALERT_DELAY_SEC, listRecentHeartRates } from './hrAlert';
import { createSpeechQueue, type CueKind } from './speechQueue';

export interface Coach {
  /** The zone that the heart rate is above, from the alert until it is back or unknown. */
  readonly exceededZoneIndex: Observable<number | null>;
  stop(): Promise<void>;
}

/** Start it after `workoutRunner`, so that an interval cue precedes the other cues of its second. */
export function startCoach(
  context: RiderContext,
  recorder: Recorder,
  workoutRunner: WorkoutRunner,
): Coach {
  const { store, services } = context;
  const exceededZoneIndex = createObservable<number | null>(null);
  let preferences = COACHING_SETTING.defaultValue;
  let distanceUnit: DistanceUnit = 'km';
  let hrLowerBounds: readonly number[] = [];
  let isHrAlertArmed = true;
  let lastInZoneAtMs = 0;
  let announcedWorkout: LiveWorkout | null = null;
  let announcedDistanceM = recorder.getState().progress.distanceM ?? 0;
  const speechQueue = createSpeechQueue(services, () => preferences.ducksMusic);

  function playCue(kind: CueKind, text: string, isSpoken: boolean, pattern?: HapticPattern): void {
    if (preferences.isVoiceEnabled && isSpoken) speechQueue.enqueueCue(kind, text);
    if (preferences.hasHaptics && pattern)
      services.haptics.playPattern(pattern).catch(console.warn);
  }

  function announceWorkout(live: LiveWorkout | null): void {
    if (!live?.isRunning) return;
    if (live.stepIndex !== announcedWorkout?.stepIndex)
      playCue('interval', createIntervalCue(live), preferences.speaksIntervals, 'notice');
    if (live.message && live.message !== announcedWorkout?.message)
      playCue('message', live.message.text, preferences.speaksIntervals);
    announcedWorkout = live;
  }

  function announceDistance(distanceM: number, movingSec: number): void {
    const unitLengthM = METERS_PER_DISTANCE_UNIT[distanceUnit];
    const unitCount = Math.floor(distanceM / unitLengthM);
    if (unitCount <= Math.floor(announcedDistanceM / unitLengthM)) return;
    announcedDistanceM = distanceM;
    playCue(
      'distance',
      createDistanceCue(unitCount, distanceUnit, movingSec),
      preferences.speaksDistance,
    );
  }

  /** `currentHr` keeps changing in a pause, which has no samples. */
  function checkHr(samples: readonly RecordedSample[], currentHr: number | null): void {
    const zoneIndex = preferences.hrAlertZoneIndex;
    if (zoneIndex === null) return exceededZoneIndex.setValue(null);
    const isAboveZone = (hr: number): boolean => hr >= hrLowerBounds[zoneIndex]!;
    const nowMs = services.clock.getNowMs();
    if (currentHr !== null && !isAboveZone(currentHr)) lastInZoneAtMs = nowMs;
    const heartRates = listRecentHeartRates(samples, nowMs, lastInZoneAtMs);
    const latestHr = currentHr ?? heartRates[0];
    if (latestHr === undefined) return exceededZoneIndex.setValue(null);
    const isDue =
      heartRates.length === HR_ALERT_DELAY_SEC && [latestHr, ...heartRates].every(isAboveZone);
    if (isDue && isHrAlertArmed)
      playCue('hr', createHrAlertCue(latestHr, zoneIndex), true, 'warning');
    isHrAlertArmed = !isAboveZone(latestHr) || (isHrAlertArmed && !isDue);
    exceededZoneIndex.setValue(isHrAlertArmed ? null : zoneIndex);
  }

  function resetCues(): void {
    speechQueue.clearCues();
    exceededZoneIndex.setValue(null);
    isHrAlertArmed = true;
    announcedWorkout = null;
    announcedDistanceM = 0;
  }

  const preferenceJob = startBackgroundJob(
    context,
    { tables: ['setting', 'profile', 'threshold'] },
    async () => {
      preferences = await readSetting(store, COACHING_SETTING);
      const rider = await findRider(store);
      if (!rider) return;
      distanceUnit = rider.distanceUnit;
      hrLowerBounds = getHrZoneLowerBounds(resolveThresholds(rider, getToday(context)));
    },
  );
  const subscriptions = [
    workoutRunner.liveWorkout.subscribe(announceWorkout),
    recorder.actor.subscribe(({ context: { recording, progress } }) => {
      if (!recording) return resetCues();
      announceDistance(progress.distanceM ?? 0, progress.movingSec);
      checkHr(recording.log.samples, progress.hr);
    }).unsubscribe,
  ];

  return {
    exceededZoneIndex,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      speechQueue.clearCues();
      return preferenceJob.stop();
    },
  };
}
