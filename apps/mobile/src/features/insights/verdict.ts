import {
  BEST_WINDOW_DAY_COUNT,
  type Direction,
  getDirection,
} from '@cycling/core/insights/indexedSeries';
import { fromEpochDay, toEpochDay } from '@cycling/core/time/localDate';
import { formatDate } from '../../ui/format/dates';
import { formatNumber } from '../../ui/format/numbers';
import type { WeightAndPower } from '../../use-cases/insights/weightAndPower';

const WEIGHT_PHRASES: Record<Direction, string> = {
  down: 'Weight down',
  steady: 'Weight steady',
  up: 'Weight up',
};
const POWER_PHRASES: Record<Direction, string> = {
  down: 'power down',
  steady: 'power holding',
  up: 'power up',
};

/** The answer in words. It states what changed, never why. */
export function createVerdict({ fromDate, series: { weight, power } }: WeightAndPower): {
  headline: string;
  detail: string;
} {
  if (power.status === 'empty')
    return {
      headline: 'No hard effort yet',
      detail:
        'Easy rides cannot show what your power is. To find out, set your FTP and ride 20 minutes hard with a power meter.',
    };
  if (power.status === 'stale') {
    return {
      headline: 'No recent hard effort',
      detail: `You have no 20-minute effort near your limit in the last ${BEST_WINDOW_DAY_COUNT} days, so your power is unknown, not lower.`,
    };
  }
  if (power.status === 'unconfirmed') {
    return {
      headline: 'Only one recent hard effort',
      detail:
        'It was below your starting power, but one ride cannot show a decline. That takes a second hard effort within four weeks.',
    };
  }
  const powerDirection = getDirection(power, 'performance');
  if (!powerDirection) {
    return {
      headline: 'Too early to say',
      detail:
        'It takes hard efforts around the start date, and two more at least four weeks later.',
    };
  }
  const weightDirection = getDirection(weight, 'weight');
  const { baseline, current } = power.values!;
  const caveat =
    powerDirection === 'down' ? ' Efforts that were not all-out would look the same.' : '';
  const comparison = `Your best 20 minutes of the last four weeks is ${formatNumber(current)}\u00a0W, against ${formatNumber(baseline)}\u00a0W`;
  const [baselineDay] = power.points[0]!;
  // A late baseline covers another period than the weight change, so the headline omits weight.
  if (baselineDay - toEpochDay(fromDate) > BEST_WINDOW_DAY_COUNT) {
    const baselineDate = formatDate(fromEpochDay(baselineDay));
    return {
      headline: `Since ${baselineDate}, ${POWER_PHRASES[powerDirection]}`,
      detail: `${comparison} then. Your power at the start date is unknown.${caveat}`,
    };
  }
  return {
    headline: `${weightDirection ? WEIGHT_PHRASES[weightDirection] : 'Weight unknown'}, ${POWER_PHRASES[powerDirection]}`,
    detail: `${comparison} at the start.${caveat}`,
  };
}
