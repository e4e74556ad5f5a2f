import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useToday } from '../context/useRider';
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
      <EmptyState
        icon={Bike}
        title="Record your first ride"
        message="Ride outdoors, on a trainer or in a spin class, and your training starts to take shape here."
      />
    </TabScreen>
  );
}
