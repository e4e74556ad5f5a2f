import type { SampleLog } from '@cycling/core/recording/sampleLog';
import {
  replaceRecordingSamples,
  updateRecording,
} from '../../storage/recording/recordingRepository';
import { runTransaction, type Store } from '../../storage/store';

export interface RecordingWriter {
  /** True from a failed write until the next successful one. The log holds the samples meanwhile. */
  hasFailed(): boolean;
  setPaused(isPaused: boolean): void;
  /** Commits whatever has changed, and whatever an earlier write failed to commit. Never rejects. */
  flushChanges(): Promise<void>;
}

export function createRecordingWriter(store: Store, log: SampleLog): RecordingWriter {
  let hasFailed = false;
  let firstUnsavedIndex = Infinity;
  let isPaused = true;
  let savedState: { isPaused: boolean; lapStartIndexes: readonly number[] } | null = null;
  let lastWrite = Promise.resolve();
  let isQueued = false;

  async function writeChanges(): Promise<void> {
    isQueued = false;
    const state = { isPaused, lapStartIndexes: log.lapStartIndexes };
    const isStateSaved =
      savedState?.isPaused === isPaused && savedState.lapStartIndexes === log.lapStartIndexes;
    firstUnsavedIndex = Math.min(firstUnsavedIndex, log.takeFirstChangedIndex());
    if (isStateSaved && firstUnsavedIndex === Infinity) return;
    await runTransaction(store, async (transaction) => {
      // The log may have changed while the transaction waited for the connection.
      firstUnsavedIndex = Math.min(
        firstUnsavedIndex,
        log.takeFirstChangedIndex(),
        log.samples.length,
      );
      await replaceRecordingSamples(
        transaction,
        firstUnsavedIndex,
        log.samples.slice(firstUnsavedIndex),
      );
      if (isStateSaved) return;
      await updateRecording(transaction, {
        isPaused: state.isPaused ? 1 : 0,
        lapStartIndexesJson: JSON.stringify(state.lapStartIndexes),
      });
    });
    firstUnsavedIndex = Infinity;
    savedState = state;
    hasFailed = false;
  }

  return {
    hasFailed: () => hasFailed,
    setPaused: (value) => void (isPaused = value),
    flushChanges() {
      if (isQueued) return lastWrite;
      isQueued = true;
      lastWrite = lastWrite.then(writeChanges).catch((error: unknown) => {
        if (!hasFailed) console.warn(error);
        hasFailed = true;
      });
      return lastWrite;
    },
  };
}
