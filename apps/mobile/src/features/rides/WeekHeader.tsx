import { sumBy } from '@cycling/core/collections';
import { addDays, countDaysBetween, type LocalDate } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { useToday, useUnits } from '../../context/useRider';
import type { RideSummary } from '../../storage/rides/schema';
import { formatDate } from '../../ui/format/dates';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { formatRideFigures } from './RideRow';

export interface HistoryWeek {
  readonly weekStart: LocalDate;
  /** Empty while some are on a page that has not loaded. */
  readonly rides: readonly RideSummary[];
}

function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  const name = ['This week', 'Last week'][Math.floor(countDaysBetween(weekStart, today) / 7)];
  const endStyle = weekStart.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
  return (
    name ?? `${formatDate(weekStart, 'dayMonth')} – ${formatDate(addDays(weekStart, 6), endStyle)}`
  );
}

export function WeekHeader({ weekStart, rides }: HistoryWeek): ReactNode {
  const units = useUnits();
  const sumFigure = (figure: 'movingSec' | 'distanceM' | 'load'): number =>
    sumBy(rides, (ride) => ride[figure] ?? 0);
  const totals = {
    movingSec: sumFigure('movingSec'),
    distanceM: sumFigure('distanceM'),
    load: sumFigure('load'),
  };
  return (
    <Row
      wrap
      gap="none"
      justify="space-between"
      style={{
        columnGap: SPACE.sm,
        marginTop: SPACE.lg,
        paddingTop: SPACE.sm,
        paddingBottom: SPACE.xs,
        borderTopWidth: 2,
        borderColor: useColors().text,
      }}
    >
      <Text role="heading" aria-level={2} variant="heading">
        {formatWeek(weekStart, useToday())}
      </Text>
      {rides.length > 0 && (
        <Text variant="label" color="muted">
          {formatRideFigures(totals, units)}
        </Text>
      )}
    </Row>
  );
}
