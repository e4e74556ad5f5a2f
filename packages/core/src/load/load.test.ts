import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, getTrailingRange } from '../time/localDate';
import { estimateVo2Max } from './estimates';
import { resolveRideLoad } from './rideLoad';
import { calculateTrainingDays, LOAD_LOOKBACK_DAY_COUNT } from './trainingDays';
import { assessTrainingStatus } from './trainingStatus';

const TODAY = '2026-06-15';

/** `loads` end today. */
function calculateDays(loads, weeklyHours = null) {
  return calculateTrainingDays(
    loads.map((load, index) => ({ localDate: addDays(TODAY, index + 1 - loads.length), load })),
    getTrailingRange(TODAY, 90),
    weeklyHours && { weeklyHours, localDate: addDays(TODAY, -loads.length) },
  );
}

function repeatLoad(load, dayCount) {
  return new Array(dayCount).fill(load);
}

test.each([
  [{ loadOverride: 0, measuredLoad: 80, rpe: 4 }, 0, 'override'],
  [{ loadOverride: null, measuredLoad: 80, rpe: 4 }, 80, 'hr'],
  [{ loadOverride: null, measuredLoad: null, rpe: 4 }, 50, 'rpe'],
  [{ loadOverride: null, measuredLoad: null, rpe: null }, null, null],
])('resolveRideLoad of 2 h with %o is %s from %s', (inputs, load, loadSource) => {
  expect(resolveRideLoad({ movingSec: 7200, measuredLoadSource: 'hr', ...inputs })).toEqual({
    load,
    loadSource,
  });
});

describe('calculateTrainingDays', () => {
  test('moves CTL by 1/42 and ATL by 1/7 a day, on rest days too', () => {
    const [rideDay, restDay] = calculateDays([84, 0]).slice(-2);
    expect(rideDay).toEqual({ localDate: '2026-06-14', load: 84, ctl: 2, atl: 12, tsb: -10 });
    expect(restDay.ctl).toBeCloseTo(1.9524, 4);
    expect(restDay.atl).toBeCloseTo(10.2857, 4);
  });

  test('seeds both at weeklyHours × 50 / 7 on the day before the first ride', () => {
    expect(calculateDays([92], 7).slice(-3)).toMatchObject([
      { ctl: 0, atl: 0 },
      { ctl: 50, atl: 50 },
      { ctl: 51, atl: 56 },
    ]);
  });

  test('load before LOAD_LOOKBACK_DAY_COUNT changes CTL by under 0.005', () => {
    const loadsArbitrary = fc.array(fc.nat(500), { minLength: 900, maxLength: 900 });
    fc.assert(
      fc.property(loadsArbitrary, (loads) => {
        const boundedCtl = calculateDays(loads.slice(-LOAD_LOOKBACK_DAY_COUNT)).at(-1).ctl;
        expect(boundedCtl).toBeCloseTo(calculateDays(loads).at(-1).ctl, 2);
      }),
      { numRuns: 10 },
    );
  });
});

test.each([
  ['48 steady days', repeatLoad(60, 48), null, 'baseline'],
  ['49 steady days', repeatLoad(60, 49), null, 'productive'],
  ['one usual day after a seed', [50], 7, 'productive'],
  ['ATL 90 and CTL 50', [378], 5.88, 'overreaching'],
  ['a week off', [...repeatLoad(60, 200), ...repeatLoad(0, 7)], null, 'detraining'],
  ['a week off after a seed', [50, ...repeatLoad(0, 7)], 7, 'detraining'],
  ['no load within the lookback', repeatLoad(0, 700), null, 'detraining'],
  ['a week of tapering', [...repeatLoad(60, 200), ...repeatLoad(35, 7)], null, 'peaking'],
])('assessTrainingStatus after %s', (_, loads, weeklyHours, expectedStatus) => {
  const history = { historyDayCount: loads.length, isSeeded: weeklyHours !== null };
  expect(assessTrainingStatus(calculateDays(loads, weeklyHours), history).status).toBe(
    expectedStatus,
  );
});

test('estimateVo2Max uses the 7-day mean of measured restingHr, else the profile', () => {
  const entries = [
    { kind: 'maxHr', value: 190, effectiveDate: TODAY },
    { kind: 'restingHr', value: 60, effectiveDate: TODAY },
  ];
  const readings = new Map([
    ['2026-06-08', 90],
    ['2026-06-09', 48],
    ['2026-06-10', null],
    [TODAY, 52],
  ]);
  expect(estimateVo2Max({ entries }, readings, TODAY).vo2Max).toBeCloseTo(58.14);
  expect(estimateVo2Max({ entries }, readings, '2026-06-22')).toMatchObject({
    vo2Max: 48.45,
    isMeasured: false,
  });
});
