import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumMinutes } from '../time/intervals';
import { applyMorningReading } from './dailyMetrics';
import { SLEEP_STAGES } from './healthSample';
import { selectNights } from './sleep';
import { summarizeDays } from './summarizeDays';

const DATE = '2026-06-15';
const { asleep, inBed } = SLEEP_STAGES;

/** Hours count from midnight of DATE in Los Angeles. */
function createMeasurement(value, startHour, endHour = startHour, source = 'Watch') {
  const [startAtMs, endAtMs] = [startHour, endHour].map(
    (hour) => Date.parse(`${DATE}T00:00-07:00`) + hour * 3_600_000,
  );
  return { value, startAtMs, endAtMs, source, utcOffsetMin: -420 };
}

const summarizeDate = (measurements, exercise = []) =>
  summarizeDays({ fromDate: DATE, toDate: DATE }, measurements, exercise)[0]?.metrics;

test('a watch, a ring and a phone give the 420 min of the longest source', () => {
  const sleep = [
    createMeasurement(asleep, -1, 6),
    createMeasurement(asleep, -0.5, 6.25, 'Ring'),
    createMeasurement(inBed, -1.5, 7, 'Phone'),
  ];
  expect(summarizeDate({ sleep }).sleepMin).toBe(420);
});

test('an interrupted night gives 450 min on the wake date only', () => {
  const nights = selectNights([
    createMeasurement(asleep, -1, 2),
    createMeasurement(asleep, 2.5, 7),
  ]);
  expect([...nights]).toMatchObject([[DATE, { sleepMin: 450 }]]);
});

test('a nap is no night and does not lengthen one', () => {
  const nap = createMeasurement(asleep, 14, 15);
  expect(summarizeDate({ sleep: [nap] })).toBeUndefined();
  expect(summarizeDate({ sleep: [nap, createMeasurement(asleep, -1, 6)] }).sleepMin).toBe(420);
});

test('the stages of any overlapping samples partition the night and sum to sleepMin', () => {
  const sampleArbitrary = fc
    .tuple(fc.nat(5), fc.integer({ min: -8, max: 28 }), fc.nat(12))
    .map(([stage, start, length]) => createMeasurement(stage, start / 4, (start + length) / 4));
  fc.assert(
    fc.property(fc.array(sampleArbitrary), (samples) => {
      for (const night of selectNights(samples).values()) {
        expect(sumMinutes(night.stages)).toBe(sumMinutes([night]));
        expect(sumMinutes(night.stages.filter(({ stage }) => stage !== 'awake'))).toBe(
          night.sleepMin,
        );
      }
    }),
  );
});

test("HRV is the mean of the sleep tracker's overnight samples", () => {
  const metrics = summarizeDate({
    sleep: [createMeasurement(asleep, -1, 6)],
    hrvSdnn: [
      ...[
        [50, -0.5],
        [70, 4],
        [20, 9],
        [20, -5],
      ].map((fields) => createMeasurement(...fields)),
      ...[1, 2, 3].map((hour) => createMeasurement(30, hour, hour, 'Ring')),
    ],
  });
  expect(metrics).toMatchObject({ hrvMs: 60, hrvMethod: 'sdnn', hrvSource: 'Watch' });
  expect(applyMorningReading(metrics, { rmssdMs: 38, restingHr: 52 })).toMatchObject({
    hrvMs: 60,
    restingHr: 52,
  });
});

test('awakeHr omits sleep, exercise and the 30 min after it', () => {
  const heartRate = [
    [50, 3],
    [150, 12.5],
    [95, 13.25],
    ...[7, 8, 9, 10, 11, 14].map((hour) => [70, hour]),
  ];
  const metrics = summarizeDate(
    {
      sleep: [createMeasurement(asleep, -1, 6)],
      heartRate: heartRate.map((fields) => createMeasurement(...fields)),
    },
    [createMeasurement(0, 12, 13)],
  );
  expect(metrics).toMatchObject({ awakeHr: 70, sleepingHr: 50 });
});
