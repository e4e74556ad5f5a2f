import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSetting } from '../context/useSetting';
import { InsightsLink } from '../features/insights/InsightsLink';
import { MedicationSection } from '../features/medication/MedicationSection';
import { OpenDoseCards } from '../features/medication/OpenDoseCards';
import { AddWeightButton } from '../features/weight/AddWeight';
import { WeightSection } from '../features/weight/WeightSection';
import { TabScreen } from '../ui/Screen';
import { SHOWS_MEDICATION } from '../use-cases/medication/visibility';

export function BodyScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [showsMedication] = useSetting(SHOWS_MEDICATION);
  return (
    <TabScreen
      title="Body"
      subtitle={showsMedication ? 'Weight and medication' : 'Weight and power'}
      footer={<AddWeightButton />}
    >
      <OpenDoseCards />
      <WeightSection onOpenLog={() => navigate('WeightLog')} />
      <MedicationSection />
      <InsightsLink />
    </TabScreen>
  );
}
