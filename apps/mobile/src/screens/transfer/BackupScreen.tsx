import type { ReactNode } from 'react';
import { useRecorderState } from '../../context/useRecorderState';
import { BackupButton } from '../../features/backup/BackupButton';
import { BackupStatus } from '../../features/backup/BackupStatus';
import { RestoreRow } from '../../features/backup/RestoreRow';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { RIDE_IN_PROGRESS_MESSAGE } from '../../use-cases/backup/transfer';

export function BackupScreen(): ReactNode {
  const isRecording = useRecorderState(({ status }) => status !== 'idle');
  return (
    <Screen title="Backup and restore" footer={<BackupButton isDisabled={isRecording} />}>
      <BackupStatus />
      <Section title="Backup">
        <Text>
          Your records live only on this device. They are not on our server, or in your phone's own
          cloud backup.
        </Text>
        <Text>
          A backup is one file with all of them: rides, workouts, recovery, weight, medication and
          settings.
        </Text>
      </Section>
      <Section title="Restore" gap="none">
        {isRecording ? (
          <Banner message={RIDE_IN_PROGRESS_MESSAGE} />
        ) : (
          <RestoreRow subtitle="Adds the records that this device lacks" />
        )}
      </Section>
    </Screen>
  );
}
