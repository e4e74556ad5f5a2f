import { expect, test } from 'vitest';
import { calculateWattsPerBeat } from './wattsPerBeat';

test('calculateWattsPerBeat removes the effect of power and keeps that of a raised heart rate', () => {
  const rides = [100, 150, 100, 150, 100, 150, 100, 150, 125].map((npW, epochDay) => ({
    epochDay,
    npW,
    avgHr: 60 + npW / 2 + (npW === 125 ? 12 : 0),
  }));
  const values = calculateWattsPerBeat(rides).map(({ value }) => value);
  expect(values[0]).toBeCloseTo(values[1]);
  expect(values[8]).toBeLessThan(0.93 * values[0]);
});
