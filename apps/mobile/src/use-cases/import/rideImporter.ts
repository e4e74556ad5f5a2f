import { createObservable, type Observable } from '@cycling/core/observable';
import type { RiderContext } from '../riderContext';
import { EMPTY_IMPORT_REPORT, type ImportReport, importRides } from './importRides';

export interface ImportState {
  readonly isRunning: boolean;
  readonly report: ImportReport;
}

/** Runs one import at a time, which continues while the rider uses other screens. */
export interface RideImporter {
  /** Null until the first import of the session. */
  readonly state: Observable<ImportState | null>;
  pickAndImportFiles(): Promise<void>;
  /** Cancels after the current file. The rides saved so far stay. */
  stop(): Promise<void>;
}

export function createRideImporter(context: RiderContext): RideImporter {
  const state = createObservable<ImportState | null>(null);
  let abortController = new AbortController();
  let lastRun: Promise<unknown> = Promise.resolve();
  return {
    state,
    async pickAndImportFiles() {
      const files = await context.services.filePicker.pickFiles({ multiple: true });
      if (files.length === 0 || state.getSnapshot()?.isRunning) return;
      const onProgress = (report: ImportReport): void =>
        state.setValue({ isRunning: true, report });
      onProgress(EMPTY_IMPORT_REPORT);
      abortController = new AbortController();
      const run = importRides(context, files, { signal: abortController.signal, onProgress });
      lastRun = run.then(
        (report) => state.setValue({ isRunning: false, report }),
        () => state.setValue(null),
      );
      await run;
    },
    async stop() {
      abortController.abort();
      await lastRun;
    },
  };
}
