import { createInstantInZone } from '@cycling/core/time/instant';
import type { BackupArchive } from '@cycling/formats/backup/backupArchive';
import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import type { TableName } from '../../storage/database';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatDate, formatTime } from '../../ui/format/dates';
import { formatCount, formatNumber } from '../../ui/format/numbers';
import { Grid } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import {
  pickBackup,
  restoreBackup,
  type RestoreResult,
} from '../../use-cases/backup/restoreBackup';
import { TransferSheet } from './TransferSheet';

const COUNTED_TABLES: readonly [TableName, string][] = [
  ['ride', 'Rides'],
  ['strengthWorkout', 'Gym workouts'],
  ['weightEntry', 'Weights'],
  ['dose', 'Doses'],
];

function describeResult({ rideCount, otherRecordCount }: RestoreResult): string {
  if (rideCount + otherRecordCount === 0) return 'Every record of this backup was already here.';
  if (rideCount === 0) return `Restored ${formatCount(otherRecordCount, 'record')}.`;
  const others =
    otherRecordCount > 0 ? ` and ${formatCount(otherRecordCount, 'other record')}` : '';
  return `Restored ${formatCount(rideCount, 'ride')}${others}.`;
}

function RestoreSheet({
  archive,
  onClose,
}: {
  readonly archive: BackupArchive;
  readonly onClose: () => void;
}): ReactNode {
  const session = useSession();
  const showToast = useShowToast();
  const createdAt = createInstantInZone(archive.createdAtMs, session.services.clock);
  return (
    <TransferSheet
      title="Restore this backup?"
      confirmLabel="Restore"
      runTransfer={async (options) =>
        showToast({ message: describeResult(await restoreBackup(session, archive, options)) })
      }
      onClose={onClose}
    >
      <Text variant="strong">{`Made on ${formatDate(createdAt.localDate)} at ${formatTime(createdAt)}`}</Text>
      <Grid columnCount={2}>
        {COUNTED_TABLES.map(([tableName, label]) => (
          <Stat
            key={tableName}
            label={label}
            value={formatNumber(archive.rowCountsByTable.get(tableName) ?? 0)}
          />
        ))}
      </Grid>
      <Text>
        Its records are added to this account, including any that you have deleted since. Records
        that are already here stay.
      </Text>
    </TransferSheet>
  );
}

/** Works before onboarding too: the backup brings the profile. */
export function RestoreRow({ subtitle }: { readonly subtitle: string }): ReactNode {
  const session = useSession();
  const {
    mutate,
    data: archive,
    error,
    reset,
  } = useMutation({ mutationFn: () => pickBackup(session) });
  return (
    <>
      <ListRow
        icon={ArchiveRestore}
        title="Restore a backup"
        subtitle={subtitle}
        onPress={() => mutate()}
      />
      {archive && <RestoreSheet archive={archive} onClose={reset} />}
      {error && (
        <Sheet
          title="Cannot restore this file"
          onClose={reset}
          footer={<Button label="OK" onPress={reset} />}
        >
          <ErrorBanner error={error} />
        </Sheet>
      )}
    </>
  );
}
