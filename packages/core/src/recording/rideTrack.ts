import { MS_PER_MINUTE } from '../time/localDate';
import type { LocationFix } from './gpsFilter';
import { EMPTY_LIVE_ROUTE, extendLiveRoute, type LiveRoute } from './liveRoute';
import {
  advanceAscent,
  advanceMotion,
  INITIAL_MOTION_STATE,
  type MotionInput,
  type MotionState,
} from './motionState';
import { READING_LIFETIME_MS, type SensorReading } from './readings';
import { applyReading, findSecondIndex, type RecordedSample } from './sample';
import type { SampleLog } from './sampleLog';

/** How long after a second was processed its fix may still arrive. */
const MAX_FIX_DELAY_MS = 15 * MS_PER_MINUTE;

interface TrackSecond extends MotionInput {
  /** Holds the sensor values; the track adds those of motion. */
  readonly sample: RecordedSample;
  readonly fixes: LocationFix[];
  readonly processedAtMs: number;
}

/** A second with the state before it, from which a late fix recalculates the track. */
interface Checkpoint extends TrackSecond {
  readonly previousMotion: MotionState;
  readonly previousSampleCount: number;
}

/** Turns seconds into samples, with distance, ascent and auto-pause. */
interface RideTrack {
  readonly motion: MotionState;
  readonly route: LiveRoute;
  addSecond(second: TrackSecond): void;
  /** `fixes` ascend. Those of no retained second, such as a cached fix or one in a pause, are dropped. */
  addLateFixes(fixes: readonly LocationFix[]): void;
  applyLateReading(reading: SensorReading): void;
}

function restoreMotion(samples: readonly RecordedSample[]): MotionState {
  const ascentFields = samples.reduce<Parameters<typeof advanceAscent>[0]>(
    (state, { atMs, altitudeM }, index) =>
      advanceAscent(state, altitudeM, samples[index - 1]?.atMs !== atMs - 1000),
    INITIAL_MOTION_STATE,
  );
  return { ...INITIAL_MOTION_STATE, ...ascentFields, distanceM: samples.at(-1)?.distanceM ?? null };
}

export function createRideTrack(log: SampleLog, hasAutoPause: boolean): RideTrack {
  /** The seconds from the latest fix on, auto-paused ones included. */
  const checkpoints: Checkpoint[] = [];
  let motion = restoreMotion(log.samples);
  let route = log.samples.reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);

  function addSecond(second: TrackSecond): void {
    if (second.fixes.length > 0) checkpoints.length = 0;
    while (checkpoints[0] && second.processedAtMs - checkpoints[0].processedAtMs > MAX_FIX_DELAY_MS)
      checkpoints.shift();
    checkpoints.push({
      ...second,
      previousMotion: motion,
      previousSampleCount: log.samples.length,
    });

    motion = advanceMotion(motion, second, hasAutoPause);
    if (!motion.isRecorded) return;
    const { sample } = second;
    sample.latitudeDeg = motion.position?.latitudeDeg ?? null;
    sample.longitudeDeg = motion.position?.longitudeDeg ?? null;
    sample.altitudeM = motion.position?.altitudeM ?? null;
    sample.speedMs = motion.speedMs;
    sample.distanceM = motion.distanceM;
    log.appendSample(sample);
    route = extendLiveRoute(route, sample);
  }

  return {
    get motion() {
      return motion;
    },
    get route() {
      return route;
    },
    addSecond,
    addLateFixes(fixes) {
      let firstIndex = checkpoints.length;
      for (const fix of fixes) {
        const index = findSecondIndex(checkpoints, fix.atMs);
        const checkpoint = checkpoints[index];
        if (!checkpoint || fix.atMs < checkpoint.atMs) continue;
        checkpoint.fixes.push(fix);
        firstIndex = Math.min(firstIndex, index);
      }
      const seconds = checkpoints.splice(firstIndex);
      if (!seconds[0]) return;
      motion = seconds[0].previousMotion;
      log.truncateSamples(seconds[0].previousSampleCount);
      seconds.forEach(addSecond);
    },
    applyLateReading(reading) {
      log.applyLateReading(reading);
      // An auto-paused second is not in the log, but late fixes may yet turn it into a sample.
      const index = findSecondIndex(checkpoints, reading.atMs);
      for (const { sample } of checkpoints.slice(index, index + READING_LIFETIME_MS / 1000))
        applyReading(sample, reading);
    },
  };
}
