import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { Row, Stack } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import type { MetricProps } from './MetricRow';
import { getMetricValue, getNormalRange, METRICS } from './metrics';
import { useMetricFormatter } from './useMetricFormatter';

const POSITION_LABELS = { below: 'Below normal', within: 'Within normal', above: 'Above normal' };

/** Opens a detail screen: today's value beside the normal range, and what the figure means. */
export function MetricHeadline({ metric, days }: MetricProps): ReactNode {
  const { unit, formatValue, formatRange, getPosition } = useMetricFormatter(metric);
  const value = getMetricValue(metric, days.at(-1)!);
  const range = getNormalRange(metric, days);
  return (
    <Stack gap="sm">
      <Row justify="space-between" align="flex-start">
        <Stat label="Today" size="large" value={formatValue(value)} unit={unit || '/ 100'} />
        {range && (
          <Stack gap="xs">
            <Stat
              label={metric === 'strain' ? 'On training days' : 'Your normal'}
              value={formatRange(range)}
              unit={unit}
            />
            {value !== null && metric !== 'strain' && (
              <Badge label={POSITION_LABELS[getPosition(value, range)]} />
            )}
          </Stack>
        )}
      </Row>
      <Text color="muted">{METRICS[metric].explanation}</Text>
    </Stack>
  );
}
