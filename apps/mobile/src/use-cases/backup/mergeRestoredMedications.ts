import {
  isSameTreatment,
  mergeTreatments,
  selectDuplicateDoses,
} from '@cycling/core/medication/duplicates';
import type { Dose } from '@cycling/core/medication/medication';
import type { BackupArchive } from '@cycling/formats/backup/backupArchive';
import type { TableDescription } from '../../storage/backup/tableCatalog';
import { reassignChildRows } from '../../storage/backup/tableRows';
import { deleteDoseRows, listDoses } from '../../storage/medication/doseRepository';
import {
  deleteMedicationRow,
  listMedications,
  type MedicationRow,
  parseMedicationRow,
  upsertMedication,
} from '../../storage/medication/medicationRepository';
import type { Store } from '../../storage/store';
import { readAllRows } from './readAllRows';

const ALL_DATES = { fromDate: '0000-01-01', toDate: '9999-12-31' };

/**
 * Gives a medication that was entered separately on this device the id of the backup's, so that
 * the backup's doses join it. Call it before any insert.
 */
export async function mergeRestoredMedications(
  store: Store,
  archive: BackupArchive,
  tables: readonly TableDescription[],
): Promise<void> {
  const backupRows = await readAllRows<MedicationRow>(archive, 'medication');
  const backupIds = new Set(backupRows.map(({ id }) => id));
  for (const row of backupRows) {
    const deviceMedications = await listMedications(store);
    if (deviceMedications.some(({ id }) => id === row.id)) continue;
    const backupMedication = parseMedicationRow(row);
    const duplicate = deviceMedications.find(
      (medication) =>
        !backupIds.has(medication.id) && isSameTreatment(medication, backupMedication),
    );
    if (!duplicate) continue;

    // The backup's doses take precedence: the device's may have been filled in from the schedule.
    const duplicateDoses = selectDuplicateDoses(
      await listDoses(store, duplicate.id, ALL_DATES),
      (await readAllRows<Dose>(archive, 'dose')).filter((dose) => dose.medicationId === row.id),
    );
    await deleteDoseRows(
      store,
      duplicateDoses.map(({ id }) => id),
    );
    await upsertMedication(store, { ...mergeTreatments(duplicate, backupMedication), id: row.id });
    await reassignChildRows(store, tables, 'medication', { fromId: duplicate.id, toId: row.id });
    await deleteMedicationRow(store, duplicate.id);
  }
}
