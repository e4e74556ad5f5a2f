import { expect, test } from 'vitest';
import { resolveThresholds } from './thresholds';

const history = {
  birthYear: 1986,
  sex: 'female',
  hrZoneMethod: 'max',
  entries: [
    { kind: 'ftpW', effectiveDate: '2026-01-01', value: 200, source: 'manual' },
    { kind: 'ftpW', effectiveDate: '2026-03-01', value: 250, source: 'manual' },
  ],
};

test.each([
  ['2020-05-05', 200],
  ['2026-02-28', 200],
  ['2026-03-01', 250],
])('resolveThresholds on %s returns ftpW %d', (localDate, expectedFtpW) => {
  expect(resolveThresholds(history, localDate).ftpW).toBe(expectedFtpW);
});

test('resolveThresholds estimates maxHr from birthYear when no entry exists', () => {
  expect(resolveThresholds(history, '2026-06-01')).toMatchObject({ maxHr: 180, lthr: null });
});
