import { UserFacingError } from '@cycling/core/errors';
import { isInRange, WEIGHT_RANGE_KG } from '@cycling/core/limits';
import type { WallClockTime } from '@cycling/core/time/instant';
import { runTransaction } from '../../storage/store';
import type { WeightEntry } from '../../storage/weight/schema';
import {
  deleteWeightEntries,
  listWeightEntries,
  saveWeightEntry,
  saveWeightTombstones,
} from '../../storage/weight/weightRepository';
import { resolveEntryTime } from '../entryTime';
import type { RiderContext } from '../riderContext';

/** Adds a weight, or replaces `editedEntry`. */
export async function saveWeight(
  context: RiderContext,
  { weightKg, ...time }: WallClockTime & { readonly weightKg: number },
  editedEntry?: WeightEntry,
): Promise<void> {
  const { min, max } = WEIGHT_RANGE_KG;
  if (!isInRange(weightKg, WEIGHT_RANGE_KG)) {
    throw new UserFacingError(
      `weightKg must be between ${min} and ${max}, received ${weightKg}`,
      `Enter a weight between ${min} and ${max} kg.`,
    );
  }
  await saveWeightEntry(context.store, {
    ...resolveEntryTime(context, time, editedEntry),
    id: editedEntry?.id ?? context.services.generateId(),
    weightKg,
    source: 'manual',
  });
}

export function deleteWeight({ store }: RiderContext, { id, source }: WeightEntry): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await deleteWeightEntries(transaction, [id], source);
    await saveWeightTombstones(transaction, [id]);
  });
}

/** Newest first. */
export function loadWeightEntries({ store }: RiderContext, limit: number): Promise<WeightEntry[]> {
  return listWeightEntries(store, { limit });
}
