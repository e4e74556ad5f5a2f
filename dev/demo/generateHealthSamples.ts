import { sumBy } from '@cycling/core/collections';
import {
  createHealthSample,
  type HealthSample,
  type HealthSampleType,
  SLEEP_STAGES,
  type SleepStage,
  WORKOUT_ACTIVITIES,
} from '@cycling/core/recovery/healthSample';
import { resolveWallClockTime } from '@cycling/core/time/instant';
import {
  type LocalDate,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toEpochDay,
} from '@cycling/core/time/localDate';
import type { Clock } from '@cycling/mobile/src/services/clock';
import { createRandom, drawBetween, type Random } from './random';

const WEARABLE = 'Watch';
const MEALS = [
  { minuteOfDay: 460, share: 0.25 },
  { minuteOfDay: 760, share: 0.35 },
  { minuteOfDay: 1170, share: 0.4 },
];

export type DatedSample = HealthSample & { readonly utcOffsetMin: number };

interface DayOptions {
  readonly seed?: number;
  /** 0 is a normal day and 1 the day after a very hard one. */
  readonly fatigue?: number;
  /** 0 without medication and 1 on a high dose. */
  readonly doseEffect?: number;
  readonly hrIntervalMin?: number;
}

/** Deep sleep shrinks and REM grows with each cycle. */
function drawStages(random: Random, inBedMin: number): [SleepStage, number][] {
  const stages = [0, 1, 2, 3, 4].flatMap((cycleIndex): [SleepStage, number][] => [
    ['light', drawBetween(random, 20, 36)],
    ['deep', drawBetween(random, 28, 42) * 0.6 ** cycleIndex],
    ['light', drawBetween(random, 14, 28)],
    ['rem', drawBetween(random, 8, 16) + 5 * cycleIndex],
    [cycleIndex < 4 && random() < 0.6 ? 'awake' : 'light', drawBetween(random, 2, 9)],
  ]);
  const totalMin = sumBy(stages, ([, durationMin]) => durationMin);
  return stages.map(([stage, durationMin]) => [
    stage,
    Math.round((durationMin * inBedMin) / totalMin),
  ]);
}

/** What a watch and a food diary record from the night before `localDate` to its end, or to now. */
export function generateDaySamples(
  localDate: LocalDate,
  clock: Clock,
  { seed = 1, fatigue = 0, doseEffect = 0, hrIntervalMin = 10 }: DayOptions = {},
): DatedSample[] {
  const random = createRandom(seed * 100_003 + toEpochDay(localDate));
  const drawNoise = (amplitude: number): number => amplitude * (random() + random() - 1);
  const midnight = resolveWallClockTime({ localDate, minuteOfDay: 0 }, clock);
  const samples: DatedSample[] = [];

  function addSample(
    type: HealthSampleType,
    value: number,
    minuteOfDay: number,
    durationMin = 0,
  ): void {
    const startAtMs = midnight.atMs + Math.round(minuteOfDay * MS_PER_MINUTE);
    const sample = createHealthSample(type, {
      id: `${localDate}-${samples.length}`,
      value,
      startAtMs,
      endAtMs: startAtMs + durationMin * MS_PER_MINUTE,
      source: type.startsWith('dietary') ? 'Cronometer' : WEARABLE,
      utcOffsetMin: midnight.utcOffsetMin,
    });
    samples.push(sample as DatedSample);
  }

  const sleepMinute = Math.round(-65 + drawNoise(50) + (random() < 0.1 ? 80 : 0));
  let wakeMinute = sleepMinute;
  for (const [stage, durationMin] of drawStages(random, 400 + drawNoise(25) - sleepMinute)) {
    addSample('sleep', SLEEP_STAGES[stage], wakeMinute, durationMin);
    wakeMinute += durationMin;
  }
  const strain = fatigue + drawNoise(0.5);
  const restingHr = 48 + 3.5 * strain + 3.5 * doseEffect + drawNoise(1.5);
  addSample('restingHr', Math.round(restingHr), wakeMinute);
  addSample('hrvSdnn', 68 * Math.exp(-0.18 * strain - 0.12 * doseEffect + drawNoise(0.1)), 200);
  addSample('respiratoryRate', 14.2 + 0.4 * strain + drawNoise(0.6), 200);
  addSample('oxygenSaturation', 96.6 + drawNoise(1.4), 200);
  addSample(
    'wristTemperature',
    35.4 + 0.1 * strain + drawNoise(0.3),
    sleepMinute,
    wakeMinute - sleepMinute,
  );
  const awakeHr = restingHr + 20 + drawNoise(5);
  for (let minute = 0; minute < MINUTES_PER_DAY; minute += hrIntervalMin)
    addSample(
      'heartRate',
      Math.round(minute < wakeMinute ? restingHr + 4 + drawNoise(4) : awakeHr + drawNoise(9)),
      minute,
    );
  const intakeKcal = 2750 - 650 * doseEffect + drawNoise(400);
  for (const { minuteOfDay, share } of MEALS) {
    addSample('dietaryEnergy', Math.round(share * intakeKcal), minuteOfDay);
    addSample(
      'dietaryProtein',
      Math.round(share * intakeKcal * drawBetween(random, 0.04, 0.06)),
      minuteOfDay,
    );
  }
  const nowMs = clock.getNowMs();
  return samples.filter(({ endAtMs }) => endAtMs <= nowMs);
}

/** A ride as a watch with a power meter records it. */
export function generateWorkoutSamples(
  startAtMs: number,
  durationSec: number,
  powerW: number,
): HealthSample[] {
  const createSample = (
    type: HealthSampleType,
    value: number,
    offsetSec: number,
    lengthSec = 0,
  ): HealthSample =>
    createHealthSample(type, {
      id: `${type}-${startAtMs}-${offsetSec}`,
      value,
      startAtMs: startAtMs + offsetSec * 1000,
      endAtMs: startAtMs + (offsetSec + lengthSec) * 1000,
      source: WEARABLE,
      utcOffsetMin: null,
    });
  const offsetsSec = Array.from({ length: durationSec }, (_, offsetSec) => offsetSec);
  return [
    createSample('workout', WORKOUT_ACTIVITIES.outdoorRide, 0, durationSec),
    createSample('distance', 8 * durationSec, 0, durationSec),
    ...offsetsSec.map((offsetSec) => createSample('power', powerW, offsetSec)),
    ...offsetsSec
      .filter((offsetSec) => offsetSec % 5 === 0)
      .map((offsetSec) => createSample('heartRate', 150, offsetSec)),
  ];
}
