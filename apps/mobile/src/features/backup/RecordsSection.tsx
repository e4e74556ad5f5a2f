import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useToday } from '../../context/useRider';
import { formatRelativeDate } from '../../ui/format/dates';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useLastBackupDate } from './useLastBackupDate';

export function RecordsSection(): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const backupDate = useLastBackupDate();
  return (
    <Section title="Your records" gap="none">
      <Text variant="caption" color="muted">
        Your records live only on this device. A backup keeps them safe and takes them to a new one.
      </Text>
      <ListRow
        icon={Archive}
        title="Backup and restore"
        subtitle={
          backupDate === null
            ? 'No backup yet'
            : backupDate && `Last backup: ${formatRelativeDate(backupDate, today)}`
        }
        onPress={() => navigate('Backup')}
      />
      <ListRow
        icon={FileDown}
        title="Import rides"
        subtitle="Ride files or a Strava archive"
        onPress={() => navigate('ImportRides')}
      />
    </Section>
  );
}
