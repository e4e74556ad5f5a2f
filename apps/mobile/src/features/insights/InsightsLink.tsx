import { useNavigation } from '@react-navigation/native';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { ProBadge, usePaidFeature } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { loadVisibleMedications } from '../../use-cases/medication/visibility';
import { FuellingNotice } from './FuellingSection';

export function InsightsLink(): ReactNode {
  const { navigate } = useNavigation();
  const { data: medications } = useRiderQuery(loadVisibleMedications, []);
  const { isUnlocked, showUpgradeSheet } = usePaidFeature('insights');
  return (
    <Section title="Insights" gap="none" action={!isUnlocked && <ProBadge />}>
      {isUnlocked && <FuellingNotice />}
      <ListRow
        icon={ChartSpline}
        title="Losing weight or losing power?"
        subtitle={
          medications?.length
            ? 'With your dose week and fuelling'
            : 'Weight beside power, strength and fuelling'
        }
        onPress={isUnlocked ? () => navigate('Insights') : showUpgradeSheet}
      />
    </Section>
  );
}
