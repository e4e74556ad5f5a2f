import type { DosePeriod } from '@cycling/core/medication/timeline';
import { toEpochDay } from '@cycling/core/time/localDate';
import type { Colors } from '../theme';
import type { ChartBand } from './chartSpec';

/** A narrower band has no room for its label on a phone. */
const MIN_LABEL_FRACTION = 0.14;

/** Shades each dose step from `fromDay` to `toDay`, darker for a higher dose of the same medication. */
export function createDoseBands(
  periods: readonly DosePeriod[],
  fromDay: number,
  toDay: number,
  colors: Colors,
): ChartBand[] {
  return periods.map(({ medicationId, doseMg, fromDate, toDate }) => {
    const dosesMg = new Set(
      periods.filter((other) => other.medicationId === medicationId).map((other) => other.doseMg),
    );
    const rank = [...dosesMg].filter((otherMg) => otherMg <= doseMg).length;
    const from = Math.max(fromDay, toEpochDay(fromDate));
    const to = Math.min(toDay, toEpochDay(toDate) + 1);
    return {
      axis: 'x',
      from,
      to,
      color: colors.accent,
      opacity: (0.18 * rank) / Math.max(2, dosesMg.size),
      label: to - from >= MIN_LABEL_FRACTION * (toDay - fromDay) ? String(doseMg) : '',
    };
  });
}
