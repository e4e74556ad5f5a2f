import { indexRollingBest, indexWeightTrend } from '@cycling/core/insights/indexedSeries';
import { toEpochDay } from '@cycling/core/time/localDate';
import { calculateWeightTrend } from '@cycling/core/weight/trend';
import { expect, test } from 'vitest';
import { formatDate } from '../../ui/format/dates';
import { createVerdict } from './verdict';

const FROM_DATE = '2026-01-01';
const START_DAY = toEpochDay(FROM_DATE);
const TODAY = START_DAY + 180;

test.each([
  [{ 0: 250, 175: 251 }, 'Weight down, power holding'],
  [{ 120: 250, 175: 251 }, `Since ${formatDate('2026-05-01')}, power holding`],
  [{ 0: 250, 60: 250, 90: 250, 175: 230 }, 'Only one recent hard effort'],
  [{ 0: 250, 170: 230, 175: 230 }, 'Weight down, power down'],
  [{ 0: 250, 100: 230 }, 'No recent hard effort'],
  [{ 175: 250 }, 'Too early to say'],
])('powerW by day %o gives the headline "%s"', (powersByDay, expectedHeadline) => {
  const trend = calculateWeightTrend([
    { epochDay: START_DAY, meanKg: 90 },
    { epochDay: TODAY, meanKg: 80 },
  ]);
  const efforts = Object.entries(powersByDay).map(([dayOffset, value]) => ({
    epochDay: START_DAY + Number(dayOffset),
    value,
  }));
  const series = {
    weight: indexWeightTrend(trend, START_DAY, TODAY),
    power: indexRollingBest([efforts], START_DAY, TODAY),
  };
  expect(createVerdict({ fromDate: FROM_DATE, series }).headline).toBe(expectedHeadline);
});
