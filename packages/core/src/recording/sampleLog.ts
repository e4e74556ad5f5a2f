import { MAX_RIDE_SAMPLE_COUNT } from '../limits';
import { MAX_VALID_POWER_W } from '../rides/power';
import { isFresh, type SensorReading } from './readings';
import { applyReading, findSecondIndex, type RecordedSample } from './sample';

export interface LapProgress {
  /** From 1. */
  readonly lapNumber: number;
  readonly lapSec: number;
  readonly lapDistanceM: number | null;
  readonly lapAvgHr: number | null;
  readonly lapAvgPowerW: number | null;
}

export interface RecordedSamples {
  readonly samples: readonly RecordedSample[];
  /** Ascending from 0. A new array after each change. */
  readonly lapStartIndexes: readonly number[];
}

/** The samples of a ride in progress, with running sums for the current lap. */
export interface SampleLog extends RecordedSamples {
  appendSample(sample: RecordedSample): void;
  truncateSamples(sampleCount: number): void;
  applyLateReading(reading: SensorReading): void;
  /** Ignored unless `sampleIndex` lies after the start of the current lap. */
  startLap(sampleIndex?: number): void;
  getLapProgress(): LapProgress;
  /** The lowest index that has changed since the last call; Infinity if none has. */
  takeFirstChangedIndex(): number;
}

export function createSampleLog(
  restored: RecordedSamples = { samples: [], lapStartIndexes: [0] },
): SampleLog {
  const samples = [...restored.samples];
  let { lapStartIndexes } = restored;
  let firstChangedIndex = Infinity;
  const sums = { hr: { total: 0, count: 0 }, powerW: { total: 0, count: 0 } };

  const getLapStartIndex = (): number => lapStartIndexes.at(-1)!;

  function accumulateSample(sampleIndex: number, sign: 1 | -1): void {
    if (sampleIndex < getLapStartIndex()) return;
    for (const metric of ['hr', 'powerW'] as const) {
      const value = samples[sampleIndex]![metric];
      if (value === null || value > MAX_VALID_POWER_W) continue;
      sums[metric].total += sign * value;
      sums[metric].count += sign;
    }
  }

  function recalculateSums(): void {
    sums.hr = { total: 0, count: 0 };
    sums.powerW = { total: 0, count: 0 };
    for (let index = getLapStartIndex(); index < samples.length; index++)
      accumulateSample(index, 1);
  }

  function markChanged(sampleIndex: number): void {
    firstChangedIndex = Math.min(firstChangedIndex, sampleIndex);
  }

  recalculateSums();
  return {
    samples,
    get lapStartIndexes() {
      return lapStartIndexes;
    },
    appendSample(sample) {
      // A longer ride could not be saved at all.
      if (samples.length >= MAX_RIDE_SAMPLE_COUNT) return;
      const sampleIndex = samples.push(sample) - 1;
      accumulateSample(sampleIndex, 1);
      markChanged(sampleIndex);
    },
    truncateSamples(sampleCount) {
      while (samples.length > sampleCount) {
        accumulateSample(samples.length - 1, -1);
        samples.pop();
        markChanged(samples.length);
      }
    },
    applyLateReading(reading) {
      let index = findSecondIndex(samples, reading.atMs);
      for (
        ;
        index < samples.length && isFresh(reading.atMs, samples[index]!.atMs + 1000);
        index++
      ) {
        accumulateSample(index, -1);
        if (applyReading(samples[index]!, reading)) markChanged(index);
        accumulateSample(index, 1);
      }
    },
    startLap(sampleIndex = samples.length) {
      const startIndex = Math.min(sampleIndex, samples.length);
      if (startIndex <= getLapStartIndex()) return;
      lapStartIndexes = [...lapStartIndexes, startIndex];
      recalculateSums();
    },
    getLapProgress() {
      const startIndex = Math.min(getLapStartIndex(), samples.length);
      const distanceM = samples.at(-1)?.distanceM ?? null;
      return {
        lapNumber: lapStartIndexes.length,
        lapSec: samples.length - startIndex,
        lapDistanceM: distanceM && distanceM - (samples[startIndex - 1]?.distanceM ?? 0),
        lapAvgHr: sums.hr.count > 0 ? sums.hr.total / sums.hr.count : null,
        lapAvgPowerW: sums.powerW.count > 0 ? sums.powerW.total / sums.powerW.count : null,
      };
    },
    takeFirstChangedIndex() {
      const sampleIndex = firstChangedIndex;
      firstChangedIndex = Infinity;
      return sampleIndex;
    },
  };
}
