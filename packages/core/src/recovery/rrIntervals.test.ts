import { expect, test } from 'vitest';
import { analyzeRrIntervals } from './rrIntervals';

/** Successive intervals differ by 40 ms. */
const createIntervals = (count, meanMs = 1000) =>
  Array.from({ length: count }, (_, index) => meanMs + (index % 2 ? 20 : -20));

test.each([
  ['no artifact', []],
  ['a missed beat', [2000]],
  ['an ectopic beat', [600, 1400]],
  ['a beat that was detected twice', [280, 720]],
])('analyzeRrIntervals returns RMSSD 40 ms and 60 bpm with %s', (_, artifacts) => {
  const result = analyzeRrIntervals([...createIntervals(30), ...artifacts, ...createIntervals(28)]);
  expect(result.reading).toEqual({ rmssdMs: 40, restingHr: 60 });
});

test('analyzeRrIntervals takes no difference across a dropout', () => {
  const result = analyzeRrIntervals([...createIntervals(28), null, ...createIntervals(26, 1150)]);
  expect(result.reading.rmssdMs).toBe(40);
});

test('analyzeRrIntervals keeps the deep sinus arrhythmia of an athlete at 40 bpm', () => {
  const intervalsMs = Array.from(
    { length: 40 },
    (_, index) => 1500 + 200 * Math.sin((index * Math.PI) / 2),
  );
  expect(analyzeRrIntervals(intervalsMs).reading.rmssdMs).toBeCloseTo(200);
});

test.each([
  ['noIntervals', []],
  ['noIntervals', Array(60).fill(1000)],
  ['poorSignal', createIntervals(40)],
  ['poorSignal', createIntervals(66).map((intervalMs, index) => (index % 8 ? intervalMs : 400))],
  ['notAtRest', createIntervals(140, 430)],
])('analyzeRrIntervals refuses with cause %s (case %#)', (cause, intervalsMs) => {
  expect(analyzeRrIntervals(intervalsMs)).toEqual({ status: 'refused', cause });
});
