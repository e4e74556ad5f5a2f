import { expect, test } from 'vitest';
import { findDoseChangeOnResume } from './schedule';

const SCHEDULE = {
  intervalDays: 7,
  weekdayIndex: 0,
  steps: [
    { fromDate: '2026-06-15', doseMg: 0.25 },
    { fromDate: '2026-07-13', doseMg: 0.5 },
    { fromDate: '2026-08-10', doseMg: 1 },
  ],
};

test.each([
  ['2026-06-24', '2026-07-06', null],
  ['2026-06-24', '2026-07-07', { previousMg: 0.25, nextMg: 0.5 }],
  ['2026-07-13', '2026-09-01', { previousMg: 0.25, nextMg: 1 }],
  ['2026-07-10', '2026-07-10', null],
])('findDoseChangeOnResume for a pause from %s to %s returns %o', (fromDate, today, expected) => {
  const interruptions = [{ kind: 'paused', fromDate, resumeDate: null }];
  expect(findDoseChangeOnResume({ ...SCHEDULE, interruptions }, today)).toEqual(expected);
});
