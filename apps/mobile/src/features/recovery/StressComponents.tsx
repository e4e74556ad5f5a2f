import { REQUIRED_STRESS_DAY_COUNT } from '@cycling/core/recovery/scores';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatNumber } from '../../ui/format/numbers';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { RecoveryDay } from '../../use-cases/recovery/recoveryDays';
import { ConnectHealthButton } from './health/ConnectHealthButton';
import { MetricRow } from './MetricRow';

function describeStress({ awakeHr, stress, previousDays }: RecoveryDay): string {
  const previousRates = previousDays.flatMap((day) => day.awakeHr ?? []);
  if (previousRates.length < REQUIRED_STRESS_DAY_COUNT)
    return `Stress needs ${REQUIRED_STRESS_DAY_COUNT} earlier days of all-day heart rate from a watch, ring or band. You have ${previousRates.length}.`;
  if (awakeHr === null || stress === null)
    return 'Your wearable has not sent enough daytime heart rate yet today.';
  const lowerHrDayCount = previousRates.filter((rate) => rate < awakeHr).length;
  return `Outside sleep and exercise your heart has averaged ${formatNumber(awakeHr)} bpm today, higher than on ${lowerHrDayCount} of your last ${previousRates.length} measured days. Work, heat, caffeine, illness and hard training all raise it.`;
}

export function StressComponents({ days }: { readonly days: readonly RecoveryDay[] }): ReactNode {
  const { navigate } = useNavigation();
  const today = days.at(-1)!;
  return (
    <Section title="What moved it">
      <Text>{describeStress(today)}</Text>
      <MetricRow
        metric="awakeHr"
        days={days}
        onPress={() => navigate('Vital', { vital: 'awakeHr' })}
      />
      {today.stress === null && <ConnectHealthButton />}
    </Section>
  );
}
