import { createObservable, type Observable } from '@cycling/core/observable';
import type { Store } from '../../storage/store';
import { listServerUploads, listUploads } from '../../storage/uploads/uploadRepository';
import { ApiError } from '../apiClient';
import { type BackgroundJob, startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';
import { syncUploads } from './syncUploads';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

export interface UploadQueue extends BackgroundJob {
  /** The result of the last synchronization; null before the first has ended. */
  readonly lastSync: Observable<{ readonly error: unknown } | null>;
}

/** Identifies the unfinished work, to tell progress from a repeat. Empty when there is none. */
async function describeOpenWork(store: Store): Promise<string> {
  const queuedUploads = (await listUploads(store)).filter(({ status }) => status === 'queued');
  return [...queuedUploads, ...(await listServerUploads(store))]
    .map((upload) => JSON.stringify(upload))
    .join();
}

/** Synchronizes on each trigger, and with a doubling delay while an upload is unfinished. */
export function startUploadQueue(context: RiderContext): UploadQueue {
  const lastSync = createObservable<{ error: unknown } | null>(null);
  let cancelTimer: (() => void) | undefined;
  let previousWork = '';
  let delayMs = INITIAL_DELAY_MS;

  const triggers = { tables: ['upload'], onForeground: true, onOnline: true } as const;
  const job = startBackgroundJob(context, triggers, async (signal) => {
    cancelTimer?.();
    const error = await syncUploads(context, signal).catch((failure: unknown) => failure);
    if (error && !(error instanceof ApiError)) console.error(error);
    lastSync.setValue({ error });

    const openWork = await describeOpenWork(context.store);
    delayMs = openWork === previousWork ? Math.min(delayMs * 2, MAX_DELAY_MS) : INITIAL_DELAY_MS;
    previousWork = openWork;
    if (openWork) cancelTimer = context.services.clock.startTimer(job.run, delayMs);
  });

  return {
    lastSync,
    run: job.run,
    async stop() {
      await job.stop();
      cancelTimer?.();
    },
  };
}
