import type { TableDescription } from '../../storage/backup/tableCatalog';
import { reassignChildRows } from '../../storage/backup/tableRows';
import type { TableName } from '../../storage/database';
import {
  deleteRideRow,
  listOverlappingRides,
  selectRides,
} from '../../storage/rides/rideRepository';
import type { RideSource } from '../../storage/rides/schema';
import type { Store } from '../../storage/store';
import { editRide } from '../rides/editRide';
import { listDuplicates, mergeIntoDuplicates } from '../rides/mergeRides';
import { getStoredRide } from '../rides/storedRide';

/** A merge recalculates these from the surviving samples. */
const DERIVED_TABLE: TableName = 'rideBestEffort';
/** The rider did not choose the `type` of these rides, whereas the backup's may be a correction. */
const INFERRED_TYPE_SOURCES: readonly RideSource[] = ['import', 'health'];

export function listRideSpans(
  store: Store,
): Promise<{ id: string; startAtMs: number; endAtMs: number }[]> {
  return selectRides(store).select(['id', 'atMs as startAtMs', 'endAtMs']).execute();
}

/** Merges each restored ride into the device's ride that it duplicates, and returns how many there were. */
export async function mergeRestoredRides(
  store: Store,
  tables: readonly TableDescription[],
  deviceRideIds: ReadonlySet<string>,
): Promise<number> {
  if (deviceRideIds.size === 0) return 0;
  const reassignedTables = tables.filter(({ name }) => name !== DERIVED_TABLE);
  let mergedCount = 0;
  for (const span of await listRideSpans(store)) {
    if (deviceRideIds.has(span.id)) continue;
    if (!(await listOverlappingRides(store, span)).some(({ id }) => deviceRideIds.has(id)))
      continue;
    const restoredRide = await getStoredRide(store, span.id);
    const duplicates = (await listDuplicates(store, restoredRide.streams)).filter(({ ride }) =>
      deviceRideIds.has(ride.id),
    );
    if (!duplicates[0]) continue;

    const deviceRide = duplicates[0].ride;
    await reassignChildRows(store, reassignedTables, 'ride', {
      fromId: span.id,
      toId: deviceRide.id,
    });
    await deleteRideRow(store, span.id);
    await mergeIntoDuplicates(store, restoredRide, duplicates);
    const { type } = restoredRide.ride;
    if (type !== deviceRide.type && INFERRED_TYPE_SOURCES.includes(deviceRide.source))
      await editRide({ store }, deviceRide.id, { type });
    mergedCount++;
  }
  return mergedCount;
}
