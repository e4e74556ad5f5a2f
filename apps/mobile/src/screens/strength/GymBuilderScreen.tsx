import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PaidGate, usePaidFeature } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import { FallbackScreen } from '../../features/strength/FallbackScreen';
import { TemplateBuilder } from '../../features/strength/TemplateBuilder';
import { Screen } from '../../ui/Screen';
import { loadTemplates } from '../../use-cases/strength/templates';

export function GymBuilderScreen({
  route,
}: StaticScreenProps<{ templateId: string } | undefined>): ReactNode {
  const { isUnlocked } = usePaidFeature('gymBuilder');
  const query = useRiderQuery(loadTemplates, []);
  if (!isUnlocked)
    return (
      <Screen title="Gym builder">
        <PaidGate feature="gymBuilder">{null}</PaidGate>
      </Screen>
    );
  if (!query.data) return <FallbackScreen title="Gym builder" query={query} />;
  return (
    <TemplateBuilder template={query.data.find(({ id }) => id === route.params?.templateId)} />
  );
}
