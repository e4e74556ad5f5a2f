import { createInstant } from '@cycling/core/time/instant';
import { expect, test } from 'vitest';
import { formatRelativeDate, formatTime, formatTimeOfDay } from './dates';
import {
  formatDuration,
  formatDurationWords,
  formatNumber,
  formatSigned,
  formatTrimmed,
} from './numbers';
import { createUnitFormatters } from './units';

test('number formatters handle signs, rounding, grouping and missing values', () => {
  expect([
    formatNumber(-0.04, 1),
    formatNumber(-3),
    formatNumber(1200),
    formatNumber(12345.67, 1),
    formatNumber(NaN),
  ]).toEqual(['0.0', '−3', '1200', '12\u202F345.7', '–']);
  expect([formatSigned(4), formatSigned(0.2), formatSigned(null)]).toEqual(['+4', '0', '–']);
  expect([formatTrimmed(100, 2), formatTrimmed(2.5, 2), formatTrimmed(100, 0)]).toEqual([
    '100',
    '2.5',
    '100',
  ]);
});

test('duration formatters carry rounded seconds into minutes and hours', () => {
  expect([245, 3599.6].map(formatDuration)).toEqual(['4:05', '1:00:00']);
  expect([30, 3590, 26_400].map(formatDurationWords)).toEqual(['30 s', '1 h', '7 h 20 min']);
});

test('unit formatters round-trip a weight entered in pounds', () => {
  const { weight, speed, distance } = createUnitFormatters({
    distanceUnit: 'mi',
    weightUnit: 'lb',
  });
  expect(weight.format(weight.toSi(225))).toBe('225 lb');
  expect([speed.format(10), distance.format(null)]).toEqual(['22.4 mph', '–']);
});

test('date formatters use the stored UTC offset and name adjacent days', () => {
  expect(formatTime(createInstant(Date.parse('2026-06-08T01:00:00Z'), -420))).toBe(
    formatTimeOfDay(1080),
  );
  expect(formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
});
