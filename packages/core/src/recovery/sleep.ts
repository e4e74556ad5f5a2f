import { groupBy } from '../collections';
import { createInstant, getWallClockTime } from '../time/instant';
import {
  isInInterval,
  mergeIntervals,
  subtractIntervals,
  sumMinutes,
  type TimeInterval,
} from '../time/intervals';
import { type LocalDate, MS_PER_HOUR } from '../time/localDate';
import { type Measurement, SLEEP_STAGES, type SleepStage } from './healthSample';

/** A longer time awake separates two sleeps. */
const MAX_AWAKE_GAP_MS = 3 * MS_PER_HOUR;
const MAX_NAP_MIN = 180;
const NAP_START_HOURS = { min: 9, max: 20 };

/** Where one source's stages overlap, the earlier one in this list counts. */
const STAGE_PRECEDENCE = ['deep', 'rem', 'light', 'asleep'] as const;

export interface StageInterval extends TimeInterval {
  readonly stage: Exclude<SleepStage, 'inBed'>;
}

export interface Night extends TimeInterval {
  /** The wake date. */
  readonly localDate: LocalDate;
  readonly utcOffsetMin: number;
  readonly source: string;
  readonly sleepMin: number;
  /** Ascending and disjoint. Empty for a night entered by hand. */
  readonly stages: readonly StageInterval[];
}

function resolveStages(interval: TimeInterval, samples: readonly Measurement[]): StageInterval[] {
  const stages: StageInterval[] = [];
  const addUncoveredParts = (stage: StageInterval['stage'], candidate: TimeInterval): void => {
    stages.push(...subtractIntervals(candidate, stages).map((part) => ({ ...part, stage })));
  };
  for (const stage of STAGE_PRECEDENCE) {
    const stageSamples = samples.filter(({ value }) => value === SLEEP_STAGES[stage]);
    for (const candidate of mergeIntervals(stageSamples)) addUncoveredParts(stage, candidate);
  }
  addUncoveredParts('awake', interval);
  return stages.sort((first, second) => first.startAtMs - second.startAtMs);
}

function createNight(interval: TimeInterval, sourceSamples: readonly Measurement[]): Night {
  const samples = sourceSamples.filter(({ startAtMs }) => isInInterval(startAtMs, interval));
  const { source, utcOffsetMin } = samples.find(({ endAtMs }) => endAtMs === interval.endAtMs)!;
  return {
    ...interval,
    localDate: createInstant(interval.endAtMs, utcOffsetMin).localDate,
    utcOffsetMin,
    source,
    sleepMin: sumMinutes(mergeIntervals(samples)),
    stages: resolveStages(interval, samples),
  };
}

function isNap({ startAtMs, utcOffsetMin, sleepMin }: Night): boolean {
  const startHour = getWallClockTime(createInstant(startAtMs, utcOffsetMin)).minuteOfDay / 60;
  return (
    sleepMin < MAX_NAP_MIN && startHour >= NAP_START_HOURS.min && startHour < NAP_START_HOURS.max
  );
}

/** For each wake date, the longest sleep that any one source recorded. */
export function selectNights(sleepSamples: readonly Measurement[]): Map<LocalDate, Night> {
  const asleepSamples = sleepSamples.filter(
    ({ value, startAtMs, endAtMs }) => value >= SLEEP_STAGES.asleep && endAtMs > startAtMs,
  );
  const nights = new Map<LocalDate, Night>();
  for (const samples of groupBy(asleepSamples, ({ source }) => source).values()) {
    for (const interval of mergeIntervals(samples, MAX_AWAKE_GAP_MS)) {
      const night = createNight(interval, samples);
      if (!isNap(night) && night.sleepMin > (nights.get(night.localDate)?.sleepMin ?? 0))
        nights.set(night.localDate, night);
    }
  }
  return nights;
}
