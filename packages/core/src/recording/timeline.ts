import { calculateMean } from '../collections';
import { MAX_VALID_POWER_W } from '../rides/power';
import { MS_PER_HOUR } from '../time/localDate';
import { isAccurateFix, type LocationFix } from './gpsFilter';
import type { LiveRoute } from './liveRoute';
import { createReadingTable, type SensorMetric, type SensorReading } from './readings';
import { createRideTrack } from './rideTrack';
import { applyReading, createSample, EFFORT_METRICS, type RecordedSample } from './sample';
import type { LapProgress, SampleLog } from './sampleLog';

/** A longer time without any event, such as a laptop closed overnight, is a pause. */
const MAX_SUSPENSION_MS = 6 * MS_PER_HOUR;
/** A hidden browser tab still runs its timers once a minute, so a longer gap means that the device slept. */
const MAX_TIMER_DELAY_MS = 90_000;
const POWER_SMOOTHING_SEC = 3;

export interface RideProgress extends LapProgress {
  readonly movingSec: number;
  readonly isAutoPaused: boolean;
  /** Null until the ride has had a source of distance. */
  readonly distanceM: number | null;
  readonly ascentM: number | null;
  readonly speedMs: number | null;
  readonly hr: number | null;
  /** The mean of the last 3 s. */
  readonly powerW: number | null;
  readonly cadenceRpm: number | null;
  readonly hasCurrentPosition: boolean;
  readonly route: LiveRoute;
}

export type TimelineEvent = { readonly nowMs: number } & (
  | { readonly type: 'resume' }
  | { readonly type: 'pause' }
  | { readonly type: 'tick' }
  | { readonly type: 'readings'; readonly readings: readonly SensorReading[] }
  | { readonly type: 'fixes'; readonly fixes: readonly LocationFix[] }
  | { readonly type: 'lap'; readonly sampleIndex?: number }
);

/** Fills a log from timestamped events, however late they come. It is paused until the first `resume`. */
export interface RideTimeline {
  applyEvent(event: TimelineEvent): void;
  getProgress(): RideProgress;
}

function smoothPowerW(samples: readonly RecordedSample[], nowMs: number): number | null {
  const powersW = samples
    .slice(-POWER_SMOOTHING_SEC)
    .filter(({ atMs }) => nowMs - atMs < (POWER_SMOOTHING_SEC + 1) * 1000)
    .flatMap(({ powerW }) => (powerW === null || powerW > MAX_VALID_POWER_W ? [] : powerW));
  return calculateMean(powersW);
}

/** With `pausesOnSleep`, the device's sleep is a pause once a sensor has reported. */
export function createRideTimeline(
  log: SampleLog,
  hasAutoPause: boolean,
  pausesOnSleep = false,
): RideTimeline {
  const track = createRideTrack(log, hasAutoPause);
  const readingTable = createReadingTable();
  /** The ride's clock, which never runs backwards: the system clock plus `clockOffsetMs`. */
  let nowMs = (log.samples.at(-1)?.atMs ?? -Infinity) + 1000;
  let clockOffsetMs = 0;
  let maxSuspensionMs = MAX_SUSPENSION_MS;
  /** Null during a manual pause. */
  let openSecond: { atMs: number; startsSegment: boolean; fixes: LocationFix[] } | null = null;

  function startSegment(): void {
    openSecond = { atMs: Math.floor(nowMs / 1000) * 1000, startsSegment: true, fixes: [] };
  }

  function closeElapsedSeconds(): void {
    if (openSecond && nowMs - openSecond.atMs > maxSuspensionMs) startSegment();
    while (openSecond && openSecond.atMs + 1000 <= nowMs) {
      const endAtMs: number = openSecond.atMs + 1000;
      const sample = createSample(openSecond.atMs);
      for (const metric of EFFORT_METRICS) {
        const reading = readingTable.findReading(metric, endAtMs);
        if (reading) applyReading(sample, reading, [metric]);
      }
      const { speedMs = null, odometerM = null } =
        readingTable.findReading('speedMs', endAtMs) ?? {};
      track.addSecond({
        ...openSecond,
        sample,
        sensorSpeedMs: speedMs,
        odometerM,
        processedAtMs: nowMs,
      });
      openSecond = { atMs: endAtMs, startsSegment: false, fixes: [] };
    }
  }

  /** Moves a batch to the ride's clock. A source whose own clock is ahead is moved back to the present. */
  function alignBatch<T extends { readonly atMs: number }>(batch: readonly T[]): T[] {
    const sortedBatch = batch
      .filter(({ atMs }) => Number.isFinite(atMs))
      .sort((first, second) => first.atMs - second.atMs);
    const shiftMs = Math.min(clockOffsetMs, nowMs - (sortedBatch.at(-1)?.atMs ?? nowMs));
    return shiftMs === 0
      ? sortedBatch
      : sortedBatch.map((item) => ({ ...item, atMs: item.atMs + shiftMs }));
  }

  function addFixes(fixes: readonly LocationFix[]): void {
    const lateFixes: LocationFix[] = [];
    for (const fix of alignBatch(fixes.filter(isAccurateFix))) {
      // A fix on a boundary belongs to the second that ends there, if there is one.
      const isCurrent =
        openSecond &&
        (openSecond.startsSegment ? fix.atMs >= openSecond.atMs : fix.atMs > openSecond.atMs);
      (isCurrent ? openSecond!.fixes : lateFixes).push(fix);
    }
    track.addLateFixes(lateFixes);
  }

  const getCurrentValue = (metric: SensorMetric): number | null =>
    readingTable.findReading(metric, nowMs)?.[metric] ?? null;

  return {
    applyEvent(event) {
      clockOffsetMs = Math.max(clockOffsetMs, nowMs - event.nowMs);
      nowMs = event.nowMs + clockOffsetMs;
      closeElapsedSeconds();
      switch (event.type) {
        case 'resume':
          if (!openSecond) startSegment();
          break;
        case 'pause':
          openSecond = null;
          break;
        case 'readings':
          if (pausesOnSleep) maxSuspensionMs = MAX_TIMER_DELAY_MS;
          for (const reading of alignBatch(event.readings)) {
            readingTable.addReading(reading, nowMs);
            track.applyLateReading(reading);
          }
          break;
        case 'fixes':
          addFixes(event.fixes);
          break;
        case 'lap':
          log.startLap(event.sampleIndex);
      }
    },
    getProgress() {
      const { motion, route } = track;
      const isMotionCurrent = openSecond !== null && !openSecond.startsSegment;
      const powerW = getCurrentValue('powerW');
      return {
        ...log.getLapProgress(),
        movingSec: log.samples.length,
        isAutoPaused: isMotionCurrent && motion.isAutoPaused,
        distanceM: motion.distanceM,
        ascentM: motion.lastAltitudeM === null ? null : motion.ascent.ascentM,
        speedMs: isMotionCurrent ? motion.speedMs : getCurrentValue('speedMs'),
        hr: getCurrentValue('hr'),
        powerW: powerW === null ? null : (smoothPowerW(log.samples, nowMs) ?? powerW),
        cadenceRpm: getCurrentValue('cadenceRpm'),
        hasCurrentPosition: motion.position !== null,
        route,
      };
    },
  };
}
