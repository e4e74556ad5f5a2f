import { countDaysBetween } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { useToday } from '../../context/useRider';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { formatRelativeDate } from '../../ui/format/dates';
import { formatCount } from '../../ui/format/numbers';
import { Skeleton } from '../../ui/QueryView';
import { Stat } from '../../ui/Stat';
import { useLastBackupDate } from './useLastBackupDate';

const STALE_BACKUP_DAY_COUNT = 30;

export function BackupStatus(): ReactNode {
  const today = useToday();
  const backupDate = useLastBackupDate();
  if (backupDate === undefined) return <Skeleton height={110} />;
  const ageDays = backupDate ? countDaysBetween(backupDate, today) : 0;
  return (
    <Card>
      <Stat
        label="Last backup"
        size="large"
        value={backupDate ? formatRelativeDate(backupDate, today) : 'Never'}
      />
      {!backupDate && <Badge tone="warning" label="Your records have no copy" />}
      {ageDays > STALE_BACKUP_DAY_COUNT && (
        <Badge tone="warning" label={`${formatCount(ageDays, 'day')} ago`} />
      )}
    </Card>
  );
}
