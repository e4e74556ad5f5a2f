import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePaidFeature } from '../../context/paidFeature';
import { useRiderQuery } from '../../context/useRiderQuery';
import { TemplateBuilder } from '../../features/strength/TemplateBuilder';
import { LockedScreen } from '../../features/subscription/LockedScreen';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { loadTemplates } from '../../use-cases/strength/templates';

export function GymBuilderScreen({
  route,
}: StaticScreenProps<{ templateId: string } | undefined>): ReactNode {
  const { isUnlocked } = usePaidFeature('gymBuilder');
  const query = useRiderQuery(loadTemplates, []);
  if (!isUnlocked) return <LockedScreen feature="gymBuilder" />;
  if (!query.data) return <FallbackScreen title="Gym builder" query={query} />;
  return (
    <TemplateBuilder template={query.data.find(({ id }) => id === route.params?.templateId)} />
  );
}
