import { MIN_BASELINE_VALUE_COUNT } from '@cycling/core/recovery/baseline';
import {
  calculateFormPenalty,
  type RecoveryComponent,
  SLEEP_TARGET_MIN,
} from '@cycling/core/recovery/scores';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatDurationWords, formatNumber } from '../../ui/format/numbers';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Figure } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';
import { ConnectHealthButton } from './health/ConnectHealthButton';
import { MorningReadingButton } from './ManualEntryButtons';
import { METRICS } from './metrics';
import { describeFormPenalty, describeRecovery, getEffect } from './scoreText';
import { useMetricFormatter } from './useMetricFormatter';

function ComponentRow({ component }: { readonly component: RecoveryComponent }): ReactNode {
  const { input, value, normalRange, score, weight } = component;
  const { navigate } = useNavigation();
  const colors = useColors();
  const { unit, formatValue, formatRange, getPosition } = useMetricFormatter(input);
  const { label } = METRICS[input];

  function describeValue(): string {
    if (value === null) return 'Not measured today.';
    if (input === 'sleepMin')
      return `${formatDurationWords(value * 60)}, against a target of ${formatDurationWords(SLEEP_TARGET_MIN * 60)}.`;
    const quantity = `${formatValue(value)} ${unit}`;
    return normalRange
      ? `${quantity}, ${getPosition(value, normalRange)} your normal ${formatRange(normalRange)}.`
      : `${quantity}. It counts after ${MIN_BASELINE_VALUE_COUNT} earlier values from this source.`;
  }

  return (
    <ListRow
      title={label}
      subtitle={describeValue()}
      onPress={() =>
        input === 'sleepMin' ? navigate('Sleep') : navigate('Vital', { vital: input })
      }
      trailing={
        score !== null && (
          <Stack gap="xs" style={{ minWidth: 64 }}>
            <Figure
              size="small"
              value={formatNumber(score * weight)}
              unit={`of ${formatNumber(100 * weight)}`}
            />
            <ProgressBar
              label={`${label} score`}
              fraction={score / 100}
              height={6}
              color={getEffect(component) === 'lowers' ? colors.orange : colors.green}
            />
          </Stack>
        )
      }
    />
  );
}

export function ScoreComponents({
  day,
  includesForm,
}: {
  readonly day: RecoveryDay;
  readonly includesForm: boolean;
}): ReactNode {
  const { recovery, previousTraining } = day;
  const tsb = previousTraining?.tsb ?? null;
  const missingComponent = recovery.components.find(({ score }) => score === null);
  return (
    <Section title="What moved it">
      <Text>{describeRecovery(recovery)}</Text>
      {recovery.score !== null && missingComponent && (
        <Text>
          {METRICS[missingComponent.input].label} is missing, so the other two count for more.
        </Text>
      )}
      <Stack gap="none">
        {recovery.components.map((component) => (
          <ComponentRow
            key={component.input}
            component={recovery.score === null ? { ...component, score: null } : component}
          />
        ))}
        {includesForm && (
          <ListRow
            title="Training fatigue"
            subtitle={describeFormPenalty(tsb)}
            value={formatNumber(-calculateFormPenalty(tsb))}
          />
        )}
      </Stack>
      {recovery.score === null && <ConnectHealthButton />}
      {day.hrvMs === null && <MorningReadingButton />}
      <Text variant="caption" color="muted">
        A guide for training, not a medical measure. If you feel unwell, rest.
      </Text>
    </Section>
  );
}
