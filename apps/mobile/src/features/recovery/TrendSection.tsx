import { toEpochDay } from '@cycling/core/time/localDate';
import { type ReactNode, useState } from 'react';
import type { ChartMarker, ChartPoint } from '../../ui/chart/chartSpec';
import { QueryView } from '../../ui/QueryView';
import { RangeChoice } from '../../ui/RangeChoice';
import { Section } from '../../ui/Section';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';
import { useRecentDays } from './useRecentDays';

export interface TrendProps {
  /** Ascending, and possibly more than `dayCount`. */
  readonly days: readonly RecoveryDay[];
  readonly dayCount: number;
  readonly markers?: readonly ChartMarker[];
}

export function createPoints(
  { days, dayCount }: TrendProps,
  getValue: (day: RecoveryDay) => number | null,
): ChartPoint[] {
  return days.slice(-dayCount).map((day) => [toEpochDay(day.localDate), getValue(day)]);
}

export function listVisibleMarkers({ days, dayCount, markers = [] }: TrendProps): ChartMarker[] {
  return markers.filter(({ value }) => value > toEpochDay(days.at(-1)!.localDate) - dayCount);
}

/** A chart of the last 7, 30 or 90 days. */
export function TrendSection({
  title,
  children,
}: {
  readonly title: string;
  readonly children: (trend: TrendProps) => ReactNode;
}): ReactNode {
  const [dayCount, setDayCount] = useState<7 | 30 | 90>(30);
  return (
    <Section title={title}>
      <RangeChoice ranges={[7, 30, 90]} value={dayCount} onChange={setDayCount} />
      <QueryView query={useRecentDays(dayCount)} skeletonHeight={290}>
        {(days) => children({ days, dayCount })}
      </QueryView>
    </Section>
  );
}
