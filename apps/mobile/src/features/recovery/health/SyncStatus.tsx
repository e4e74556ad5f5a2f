import type { ReactNode } from 'react';
import { useSession } from '../../../context/runtimeContext';
import { useObservable } from '../../../context/useObservable';
import { Banner } from '../../../ui/Banner';
import { formatPercent } from '../../../ui/format/numbers';
import { Stack } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';

const INTERRUPTION_MESSAGES = {
  locked:
    'Health data cannot be read while the phone is locked. The sync continues where it stopped.',
  failed: 'The sync of your health data did not finish. Nothing was lost.',
};

/** The progress of a long sync, or why the last one stopped. Otherwise nothing. */
export function SyncStatus(): ReactNode {
  const { healthSync } = useSession();
  const { status, progress } = useObservable(healthSync);
  if (status === 'locked' || status === 'failed') {
    return (
      <Banner
        tone="warning"
        message={INTERRUPTION_MESSAGES[status]}
        action={{ label: 'Try again', onPress: healthSync.syncNow }}
      />
    );
  }
  if (progress === null) return null;
  return (
    <Stack gap="xs">
      <Text variant="caption" color="muted">
        Reading your health data, newest first: {formatPercent(progress)}
      </Text>
      <ProgressBar label="Health data sync" fraction={progress} />
    </Stack>
  );
}
