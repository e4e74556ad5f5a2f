import { isInRange, WEIGHT_RANGE_KG } from '@cycling/core/limits';
import { addDays, fromEpochDay, MS_PER_DAY } from '@cycling/core/time/localDate';
import { omitDuplicateWeights, type WeightReading } from '@cycling/core/weight/duplicates';
import { runTransaction, type Store } from '../../storage/store';
import {
  deleteWeightEntries,
  findWeightsById,
  listWeightEntries,
  saveWeightTombstones,
} from '../../storage/weight/weightRepository';
import { mergeWeights } from './mergeWeights';

export interface HealthWeight extends WeightReading {
  /** The sample's id in the health store. */
  readonly id: string;
}

/** Leaves the entries that the rider has edited. */
export function removeHealthWeights(store: Store, sampleIds: readonly string[]): Promise<void> {
  return deleteWeightEntries(store, sampleIds, 'health');
}

/**
 * The entries that the store no longer holds. `samples` are all that it returned before `endAtMs`,
 * ascending. Entries older than the first are not listed, because a history limit may hide their samples.
 */
export async function listMissingHealthWeightIds(
  store: Store,
  samples: readonly HealthWeight[],
  endAtMs: number,
): Promise<string[]> {
  const [firstSample] = samples;
  if (!firstSample) return [];
  const range = {
    fromDate: addDays(firstSample.localDate, -1),
    toDate: fromEpochDay(Math.ceil(endAtMs / MS_PER_DAY)),
  };
  const sampleIds = new Set(samples.map(({ id }) => id));
  return (
    (await listWeightEntries(store, { range }))
      .filter(
        ({ id, source, atMs }) =>
          source === 'health' && atMs >= firstSample.atMs && atMs < endAtMs && !sampleIds.has(id),
      )
      // Another phone's store holds the same readings under other ids.
      .filter((entry) => omitDuplicateWeights([entry], samples).length > 0)
      .map(({ id }) => id)
  );
}

/**
 * Stores new and changed samples. It ignores duplicates, weights outside the input limits, and
 * samples whose entry the rider has edited or deleted.
 */
export function mergeHealthWeights(store: Store, samples: readonly HealthWeight[]): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const storedEntries = await findWeightsById(
      transaction,
      samples.map(({ id }) => id),
    );
    const changedSamples = samples.filter(({ id, atMs, weightKg }) => {
      if (!isInRange(weightKg, WEIGHT_RANGE_KG)) return false;
      const entry = storedEntries.get(id);
      if (entry === undefined) return true;
      return entry?.source === 'health' && (entry.atMs !== atMs || entry.weightKg !== weightKg);
    });
    const changedIds = changedSamples.map(({ id }) => id);
    await removeHealthWeights(
      transaction,
      changedIds.filter((id) => storedEntries.has(id)),
    );
    const savedEntries = await mergeWeights(
      transaction,
      changedSamples.map(({ id, atMs, utcOffsetMin, localDate, weightKg }) => ({
        id,
        atMs,
        utcOffsetMin,
        localDate,
        weightKg,
        source: 'health',
      })),
    );
    const savedIds = new Set(savedEntries.map(({ id }) => id));
    await saveWeightTombstones(
      transaction,
      changedIds.filter((id) => !savedIds.has(id)),
    );
  });
}
