import type { TableName } from '../storage/database';
import type { RiderContext } from './riderContext';

export interface BackgroundJob {
  /** Resolves when a run that began after this call has ended. A failure is logged, never thrown. */
  run(): Promise<void>;
  /** Removes the triggers, aborts the task's signal and waits for the current run. */
  stop(): Promise<void>;
}

interface JobTriggers {
  readonly tables?: readonly TableName[];
  readonly onForeground?: boolean;
  readonly onOnline?: boolean;
}

/** Runs `task` now and on each trigger. Runs never overlap; triggers during one cause one more. */
export function startBackgroundJob(
  { onTablesChanged, services: { lifecycle } }: RiderContext,
  triggers: JobTriggers,
  task: (signal: AbortSignal) => Promise<void>,
): BackgroundJob {
  const abortController = new AbortController();
  let lastRun = Promise.resolve();
  let isQueued = false;

  function run(): Promise<void> {
    if (isQueued) return lastRun;
    isQueued = true;
    lastRun = lastRun
      .then(async () => {
        isQueued = false;
        if (!abortController.signal.aborted) await task(abortController.signal);
      })
      .catch(console.error);
    return lastRun;
  }

  const subscriptions = [
    onTablesChanged((changedTables) => {
      if (triggers.tables?.some((table) => changedTables.has(table))) void run();
    }),
    ...(triggers.onForeground ? [lifecycle.onForeground(run)] : []),
    ...(triggers.onOnline ? [lifecycle.onOnline(run)] : []),
  ];
  void run();

  return {
    run,
    stop() {
      abortController.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return lastRun;
    },
  };
}
