import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useToday } from '../context/useRider';
import { FormSection } from '../features/load/FormSummary';
import { FtpSuggestionCard } from '../features/load/FtpSuggestionCard';
import { ThisWeekSection } from '../features/load/ThisWeekSection';
import { OpenDoseCards } from '../features/medication/OpenDoseCards';
import { FuelCard } from '../features/nutrition/FuelCard';
import { DailyGuidance, DailyVitals } from '../features/recovery/today/TodaySections';
import { LastRideSection } from '../features/rides/LastRideSection';
import { StartRideButton } from '../features/recording/StartRideButton';
import { StartStrengthButton } from '../features/strength/StartStrengthButton';
import { IconButton } from '../ui/Button';
import { formatDate } from '../ui/format/dates';
import { Row } from '../ui/layout';
import { TabScreen } from '../ui/Screen';

export function TodayScreen(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <TabScreen
      title="Today"
      subtitle={formatDate(useToday(), 'full')}
      footer={
        <Row gap="sm">
          <StartRideButton fill />
          <StartStrengthButton isCompact />
        </Row>
      }
      actions={<IconButton icon={Settings} label="Settings" onPress={() => navigate('Settings')} />}
    >
      <DailyGuidance />
      <OpenDoseCards />
      <DailyVitals>
        <FuelCard />
      </DailyVitals>
      <FtpSuggestionCard />
      <FormSection />
      <ThisWeekSection />
      <LastRideSection />
    </TabScreen>
  );
}
