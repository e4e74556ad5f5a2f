import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, makeWorkerUtils, run } from 'graphile-worker';
import { revokeGrant } from '../connections/connections';
import type { StoredCredentials } from '../connections/credentials';
import type { ServerContext } from '../context';
import { deliverUpload } from '../uploads/deliverUpload';
import { dispatchUploads } from '../uploads/dispatchUploads';
import { purgeExpiredRows } from './purgeExpiredRows';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      deliverUpload: { uploadId: string };
      revokeGrant: StoredCredentials;
    }
  }
}

/** Each job holds one of the pool's ten connections; the runner and the dispatcher need the rest. */
const JOB_CONCURRENCY = 6;
const DISPATCH_INTERVAL_MS = 500;
const HOURLY_PURGE = '17 * * * * purgeExpiredRows ?max=1';

/** graphile-worker reports every finished job at the level "info". */
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

async function runDispatcher(context: ServerContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await dispatchUploads(context).catch((err: unknown) =>
      context.logger.error({ err }, 'dispatching uploads failed'),
    );
    await sleep(DISPATCH_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops taking jobs and waits for the running ones. */
export async function startJobs(context: ServerContext): Promise<() => Promise<void>> {
  const workerOptions = {
    pgPool: context.pool,
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
  const runner = await run({
    ...workerOptions,
    concurrency: JOB_CONCURRENCY,
    crontab: HOURLY_PURGE,
    noHandleSignals: true,
    // Only batched results are retried. Otherwise a PostgreSQL restart is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      deliverUpload: ({ uploadId }) => deliverUpload(context, uploadId),
      revokeGrant: (stored) => revokeGrant(context, stored),
      async purgeExpiredRows() {
        await purgeExpiredRows(context.database);
        const workerUtils = await makeWorkerUtils(workerOptions);
        await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
        await workerUtils.release();
      },
    },
  });
  const abortController = new AbortController();
  // A runner that gives up must end the process, or the replica would look healthy and deliver nothing.
  void runner.promise.then(() => {
    if (!abortController.signal.aborted) throw new Error('the job runner stopped unexpectedly');
  });
  const dispatcher = runDispatcher(context, abortController.signal);
  return async () => {
    abortController.abort();
    await Promise.all([dispatcher, runner.stop()]);
  };
}
