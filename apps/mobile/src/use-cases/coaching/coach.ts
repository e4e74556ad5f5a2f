import { createObservable, type Observable } from '@cycling/core/observable';
import { resolveThresholds } from '@cycling/core/rider/thresholds';
import { getHrZoneLowerBounds } from '@cycling/core/rider/zones';
import { type DistanceUnit, METERS_PER_DISTANCE_UNIT } from '@cycling/core/units';
import type { HapticPattern } from '../../services/coaching';
import { findRider } from '../../storage/account/profileRepository';
import { readSetting } from '../../storage/account/settingRepository';
import { startBackgroundJob } from '../backgroundJob';
import type { Recorder } from '../recording/recorder';
import { getToday, type RiderContext } from '../riderContext';
import { isRecentSample, type LiveWorkout } from '../workouts/liveWorkout';
import type { WorkoutRunner } from '../workouts/workoutRunner';
import { COACHING_SETTING } from './coachingSetting';
import { createDistanceCue, createHrAlertCue, createIntervalCue } from './cueText';
import { createSpeechQueue, type CueKind } from './speechQueue';

export const HR_ALERT_DELAY_SEC = 30;

export interface Coach {
  /** The zone that the heart rate is above, from the alert until it is back. */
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
  let announcedWorkout: LiveWorkout | null = null;
  let announcedDistanceM = recorder.getState().progress.distanceM ?? 0;
  let aboveZoneSec = 0;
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

  function checkHr(hr: number, isRecent: boolean): void {
    const zoneIndex = preferences.hrAlertZoneIndex;
    if (zoneIndex === null || hr < (hrLowerBounds[zoneIndex] ?? Infinity)) {
      aboveZoneSec = 0;
      exceededZoneIndex.setValue(null);
    } else if (
      ++aboveZoneSec >= HR_ALERT_DELAY_SEC &&
      isRecent &&
      exceededZoneIndex.getSnapshot() === null
    ) {
      exceededZoneIndex.setValue(zoneIndex);
      playCue('hr', createHrAlertCue(hr, zoneIndex), true, 'warning');
    }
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
    recorder.onEvent((event) => {
      if (event.type === 'sample') {
        const { atMs, distanceM, hr } = event.sample;
        const isRecent = isRecentSample(atMs, services.clock);
        if (isRecent && distanceM !== null) announceDistance(distanceM, event.sampleIndex + 1);
        if (hr !== null) checkHr(hr, isRecent);
        return;
      }
      aboveZoneSec = 0;
      if (event.type !== 'finished' && event.type !== 'discarded') return;
      speechQueue.clearCues();
      exceededZoneIndex.setValue(null);
      announcedWorkout = null;
      announcedDistanceM = 0;
    }),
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
