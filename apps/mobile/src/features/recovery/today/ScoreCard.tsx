import { REQUIRED_NIGHT_COUNT } from '@cycling/core/recovery/scores';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProBadge, usePaidFeature } from '../../../context/paidFeature';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Figure } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { SPACE, useColors } from '../../../ui/theme';
import { PAID_FEATURES } from '../../../use-cases/subscription/paidFeatures';
import { type MetricProps, MetricSparkline } from '../MetricRow';
import { getMetricValue, getNormalRange, METRICS } from '../metrics';
import { useMetricFormatter } from '../useMetricFormatter';

function NightCounter({ nightCount }: { readonly nightCount: number }): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden style={{ gap: 3, marginVertical: SPACE.xs }}>
      {Array.from({ length: REQUIRED_NIGHT_COUNT }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 8,
            backgroundColor: index < nightCount ? colors.green : colors.hairline,
          }}
        />
      ))}
    </Row>
  );
}

export function ScoreCard({
  metric,
  days,
}: MetricProps & { readonly metric: 'readiness' | 'recovery' }): ReactNode {
  const { navigate } = useNavigation();
  const { isUnlocked, showUpgradeSheet } = usePaidFeature(metric);
  const { formatValue, formatRange } = useMetricFormatter(metric);
  const today = days.at(-1)!;
  const score = getMetricValue(metric, today);
  const { nightCount } = today.recovery;
  const needsNights = nightCount < REQUIRED_NIGHT_COUNT;

  function getCaption(): string {
    if (needsNights)
      return `The score needs ${REQUIRED_NIGHT_COUNT} nights. You have ${nightCount}.`;
    if (!isUnlocked) return PAID_FEATURES[metric].benefit;
    if (score === null) return 'Not enough measurements for a score today.';
    const range = getNormalRange(metric, days);
    return range ? `Normal ${formatRange(range)}` : 'Out of 100';
  }

  return (
    <Card
      testID={`score-${metric}`}
      gap="xs"
      onPress={
        isUnlocked
          ? () => navigate(metric === 'readiness' ? 'Readiness' : 'Recovery')
          : showUpgradeSheet
      }
    >
      <Row justify="space-between" gap="xs">
        <Text variant="strong">{METRICS[metric].label}</Text>
        {isUnlocked ? <Icon icon={ChevronRight} color="muted" size={18} /> : <ProBadge />}
      </Row>
      {needsNights && <NightCounter nightCount={nightCount} />}
      {isUnlocked && score !== null && (
        <Row>
          <Figure size="large" value={formatValue(score)} />
          <Stack fill>
            <MetricSparkline metric={metric} days={days} />
          </Stack>
        </Row>
      )}
      <Text variant="caption" color="muted">
        {getCaption()}
      </Text>
    </Card>
  );
}
