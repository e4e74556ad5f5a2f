import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useSetting } from '../../context/useSetting';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { USUAL_WEEKLY_HOURS } from '../../use-cases/load/trainingLoad';
import { UsualHoursSheet } from './UsualHoursSheet';

export function LoadBasisSection(): ReactNode {
  const { navigate } = useNavigation();
  const [weeklyHours = null] = useSetting(USUAL_WEEKLY_HOURS);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title="Behind the numbers" gap="none">
      <ListRow
        title="Usual weekly hours"
        subtitle="Sets your fitness before your first ride"
        value={weeklyHours ? `${weeklyHours} h` : undefined}
        onPress={() => setIsEditing(true)}
      />
      <ListRow
        title="Thresholds and zones"
        subtitle="Add past FTPs to score older rides fairly"
        onPress={() => navigate('Zones')}
      />
      {isEditing && (
        <UsualHoursSheet weeklyHours={weeklyHours} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
