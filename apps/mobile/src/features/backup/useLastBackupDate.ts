import { createInstantInZone } from '@cycling/core/time/instant';
import type { LocalDate } from '@cycling/core/time/localDate';
import { useSession } from '../../context/runtimeContext';
import { useSetting } from '../../context/useSetting';
import { LAST_BACKUP_SETTING } from '../../use-cases/backup/transfer';

/** Null when the rider has made no backup, and undefined while it loads. */
export function useLastBackupDate(): LocalDate | null | undefined {
  const { clock } = useSession().services;
  const [atMs] = useSetting(LAST_BACKUP_SETTING);
  return typeof atMs === 'number' ? createInstantInZone(atMs, clock).localDate : atMs;
}
