import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useToday } from '../context/useRider';
import { FormSection } from '../features/load/FormSummary';
import { FtpSuggestionCard } from '../features/load/FtpSuggestionCard';
import { ThisWeekSection } from '../features/load/ThisWeekSection';
import { OpenDoseCards } from '../features/medication/OpenDoseCards';
import { LastRideSection } from '../features/rides/LastRideSection';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { formatDate } from '../ui/format/dates';
import { TabScreen } from '../ui/Screen';

export function TodayScreen(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <TabScreen
      title="Today"
      subtitle={formatDate(useToday(), 'full')}
      actions={<IconButton icon={Settings} label="Settings" onPress={() => navigate('Settings')} />}
    >
      <OpenDoseCards />
      <EmptyState
        icon={Bike}
        title="Record your first ride"
        message="Ride outdoors, on a trainer or in a spin class, and your training starts to take shape here."
      />
      <FtpSuggestionCard />
      <FormSection />
      <ThisWeekSection />
      <LastRideSection />
    </TabScreen>
  );
}
