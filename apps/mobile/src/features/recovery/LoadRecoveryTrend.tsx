import { type ReactNode, useMemo } from 'react';
import { Chart } from '../../ui/chart/Chart';
import type { ChartSpec } from '../../ui/chart/chartSpec';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { createPoints, listVisibleMarkers, type TrendProps, TrendSection } from './TrendSection';

function LoadRecoveryChart({ days, dayCount, markers }: TrendProps): ReactNode {
  const colors = useColors();
  const spec = useMemo((): ChartSpec => {
    const trend = { days, dayCount, markers };
    const loadPoints = createPoints(trend, ({ training }) => training.load);
    const recoveryPoints = createPoints(trend, ({ recovery }) => recovery.score);
    return {
      series: [
        {
          name: 'Ride load',
          type: 'bar',
          color: colors.outline,
          points: loadPoints,
          usesRightAxis: true,
        },
        { name: 'Recovery', type: 'line', color: colors.green, points: recoveryPoints },
      ],
      xAxis: { kind: 'date' },
      yAxis: { unit: '/ 100', includes: [0, 100] },
      // Headroom keeps the bars below the line.
      rightAxis: { unit: 'TSS', includes: loadPoints.map(([, load]) => 1.6 * load!) },
      markers: listVisibleMarkers(trend),
    };
  }, [days, dayCount, markers, colors]);
  return (
    <>
      <Chart label="Load against recovery" spec={spec} height={220} />
      <Text variant="caption" color="muted">
        Recovery often dips the morning after a big ride. If it stays down for several days, the
        load is more than you are absorbing.
      </Text>
    </>
  );
}

export function LoadRecoveryTrend({ markers }: Pick<TrendProps, 'markers'>): ReactNode {
  return (
    <TrendSection title="Load against recovery">
      {(trend) => <LoadRecoveryChart {...trend} markers={markers} />}
    </TrendSection>
  );
}
