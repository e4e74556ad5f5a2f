import { addDays } from '@cycling/core/time/localDate';
import { omitDuplicateWeights } from '@cycling/core/weight/duplicates';
import type { Store } from '../../storage/store';
import type { WeightEntry } from '../../storage/weight/schema';
import { listWeightEntries, saveWeightEntries } from '../../storage/weight/weightRepository';

/** Saves and returns those of `entries` that are no duplicates. Call it inside a transaction. */
export async function mergeWeights(
  store: Store,
  entries: readonly WeightEntry[],
): Promise<WeightEntry[]> {
  if (entries.length === 0) return [];
  const dates = entries.map(({ localDate }) => localDate).sort();
  const range = { fromDate: addDays(dates[0]!, -1), toDate: addDays(dates.at(-1)!, 1) };
  const newEntries = omitDuplicateWeights(entries, await listWeightEntries(store, { range }));
  await saveWeightEntries(store, newEntries);
  return newEntries;
}
