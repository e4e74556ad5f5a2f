import { tzOffset } from '@date-fns/tz';
import { expect, test } from 'vitest';
import { createInstant, getWallClockTime, resolveWallClockTime } from './instant';
import { getWeekStart } from './localDate';

const newYork = { getUtcOffsetMin: (atMs) => tzOffset('America/New_York', new Date(atMs)) };

test.each([
  ['2026-03-05', 480, '2026-03-05T13:00:00.000Z'],
  ['2026-03-08', 480, '2026-03-08T12:00:00.000Z'],
  ['2026-03-08', 150, '2026-03-08T07:30:00.000Z'],
  ['2026-11-01', 90, '2026-11-01T05:30:00.000Z'],
])(
  'resolveWallClockTime maps %s minute %d in New York to %s',
  (localDate, minuteOfDay, expected) => {
    const { atMs } = resolveWallClockTime({ localDate, minuteOfDay }, newYork);
    expect(new Date(atMs).toISOString()).toBe(expected);
  },
);

test('createInstant keeps the local date, time and week of its UTC offset', () => {
  const instant = createInstant(Date.parse('2026-06-08T01:00:00Z'), -420);
  expect(getWallClockTime(instant)).toEqual({ localDate: '2026-06-07', minuteOfDay: 1080 });
  expect(getWeekStart(instant.localDate)).toBe('2026-06-01');
});
