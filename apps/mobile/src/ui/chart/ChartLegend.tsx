import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber, formatQuantity } from '../format/numbers';
import { Row } from '../layout';
import { Text } from '../Text';
import { SPACE } from '../theme';
import type { ChartSeries, ChartSpec } from './chartSpec';
import { findNearestPoint } from './scales';

function Swatch({
  series: { type, color, isDashed },
}: {
  readonly series: ChartSeries;
}): ReactNode {
  const shape =
    type === 'line'
      ? { width: isDashed ? 6 : 14, height: 3 }
      : { width: 9, height: 9, borderRadius: type === 'points' ? 5 : 0 };
  const mark = <View style={[shape, { backgroundColor: color }]} />;
  return (
    <Row style={{ gap: 2 }}>
      {mark}
      {isDashed && mark}
    </Row>
  );
}

/** Names each series, with its value at `cursorX` while there is a cursor. */
export function ChartLegend({
  spec,
  cursorX,
}: {
  readonly spec: ChartSpec;
  readonly cursorX: number | null;
}): ReactNode {
  function formatCursorValue({ points, usesRightAxis }: ChartSeries, x: number): string {
    const { unit, fractionDigits } = (usesRightAxis && spec.rightAxis) || spec.yAxis;
    const isCovered = points.length > 0 && x >= points[0]![0] && x <= points.at(-1)![0];
    return formatQuantity({
      value: formatNumber(isCovered ? findNearestPoint(points, x)?.[1] : null, fractionDigits),
      unit,
    });
  }

  return (
    <Row wrap aria-live="polite" style={{ columnGap: SPACE.lg, rowGap: 2 }}>
      {spec.series.map((series) => (
        <Row key={series.name} style={{ gap: 6, flexShrink: 1 }}>
          <Swatch series={series} />
          <Text variant="caption" color="muted">
            {series.name}
            {cursorX !== null && (
              <Text variant="label">{` ${formatCursorValue(series, cursorX)}`}</Text>
            )}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
