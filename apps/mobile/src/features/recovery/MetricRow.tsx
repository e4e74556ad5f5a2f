import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sparkline } from '../../ui/chart/Sparkline';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Figure } from '../../ui/Stat';
import { useColors } from '../../ui/theme';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';
import { getMetricValue, getNormalRange, type Metric, METRICS } from './metrics';
import { useMetricFormatter } from './useMetricFormatter';

export const SPARKLINE_DAY_COUNT = 14;

export interface MetricProps {
  readonly metric: Metric;
  /** Ascending. The last one is shown. */
  readonly days: readonly RecoveryDay[];
}

export function MetricSparkline({ metric, days }: MetricProps): ReactNode {
  const color = useColors()[METRICS[metric].color];
  const values = days.slice(-SPARKLINE_DAY_COUNT).map((day) => getMetricValue(metric, day));
  return (
    <Sparkline
      values={values.some(Boolean) ? values : []}
      normalRange={getNormalRange(metric, days)}
      color={color}
    />
  );
}

interface MetricRowProps extends MetricProps {
  /** Replaces the normal range. */
  readonly caption?: string;
  readonly onPress: () => void;
}

/** The day's value, its last two weeks and the rider's normal range. */
export function MetricRow({ metric, days, caption, onPress }: MetricRowProps): ReactNode {
  const { unit, formatValue, formatRange, getPosition } = useMetricFormatter(metric);
  const value = getMetricValue(metric, days.at(-1)!);
  const range = getNormalRange(metric, days);
  const position = value !== null && range && !caption ? getPosition(value, range) : 'within';
  // Without its unit, a range of sleep reads as two times of day.
  const unitSuffix = metric === 'sleepMin' ? `\u00A0${unit}` : '';
  const rangeCaption = range ? `Normal ${formatRange(range)}${unitSuffix}` : 'No normal range yet';
  return (
    <ListRow
      testID={`metric-${metric}`}
      title={METRICS[metric].label}
      subtitle={caption ?? (value === null ? 'Not measured' : rangeCaption)}
      onPress={onPress}
      trailing={
        <>
          <View style={{ width: '22%' }}>
            <MetricSparkline metric={metric} days={days} />
          </View>
          <Row gap="none" justify="flex-end" style={{ minWidth: 84 }}>
            {position !== 'within' && (
              <View role="img" aria-label={`${position} normal`}>
                <Icon icon={position === 'above' ? ArrowUp : ArrowDown} size={16} />
              </View>
            )}
            <Figure value={formatValue(value)} unit={unit} />
          </Row>
        </>
      }
    />
  );
}
