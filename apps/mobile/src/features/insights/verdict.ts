import {
  BEST_WINDOW_DAY_COUNT,
  type Direction,
  getDirection,
} from '@cycling/core/insights/indexedSeries';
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
export function createVerdict({ weight, power }: WeightAndPower['series']): {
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
  return {
    headline: `${weightDirection ? WEIGHT_PHRASES[weightDirection] : 'Weight unknown'}, ${POWER_PHRASES[powerDirection]}`,
    detail: `Your best 20 minutes of the last four weeks is ${formatNumber(current)} W, against ${formatNumber(baseline)} W at the start.${caveat}`,
  };
}
