import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useRiderMutation } from '../../context/useRiderMutation';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { exportStrengthWorkouts } from '../../use-cases/strength/csvTransfer';
import { TemplateSection } from './TemplateSection';
import { WeeklyVolume } from './WeeklyVolume';

export function GymHome(): ReactNode {
  const { navigate } = useNavigation();
  const csvExport = useRiderMutation(exportStrengthWorkouts);
  return (
    <>
      <TemplateSection />
      <WeeklyVolume />
      <Section title="Your log" gap="none">
        <ListRow
          icon={Trophy}
          title="Exercises and records"
          onPress={() => navigate('Exercises')}
        />
        <ListRow
          icon={CalendarPlus}
          title="Log a past workout"
          onPress={() => navigate('PastStrengthWorkout')}
        />
        <ListRow
          icon={FileDown}
          title="Import from Strong or Hevy"
          onPress={() => navigate('StrengthImport')}
        />
        <ListRow icon={Share} title="Export as CSV" onPress={csvExport.run} />
      </Section>
    </>
  );
}
