import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FuelStats, useFuelDays } from './FuelStats';

/** Today's intake beside ride energy, for a rider who has logged a meal lately. */
export function FuelCard(): ReactNode {
  const { navigate } = useNavigation();
  const days = useFuelDays().data;
  if (!days?.some(({ dietaryEnergyKcal }) => dietaryEnergyKcal !== null)) return null;
  return (
    <Card testID="fuel" onPress={() => navigate('Fuel')}>
      <Row justify="space-between">
        <Text variant="strong">Fuel</Text>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Row>
      <FuelStats day={days.at(-1)!} />
    </Card>
  );
}
