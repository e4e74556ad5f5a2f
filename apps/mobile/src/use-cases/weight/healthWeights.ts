import { isInRange, WEIGHT_RANGE_KG } from '@cycling/core/limits';
import type { WeightReading } from '@cycling/core/weight/duplicates';
import { runTransaction, type Store } from '../../storage/store';
import {
  deleteWeightEntries,
  findWeightsById,
  saveWeightTombstones,
} from '../../storage/weight/weightRepository';
import { mergeWeights } from './mergeWeights';

interface HealthWeight extends WeightReading {
  /** The sample's id in the health store. */
  readonly id: string;
}

/** Leaves the entries that the rider has edited. */
export function removeHealthWeights(store: Store, sampleIds: readonly string[]): Promise<void> {
  return deleteWeightEntries(store, sampleIds, 'health');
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
