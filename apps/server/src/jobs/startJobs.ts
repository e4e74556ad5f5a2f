import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, makeWorkerUtils, run, type Runner } from 'graphile-worker';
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

function startRunner(context: ServerContext): Promise<Runner> {
  const workerOptions = {
    pgPool: context.pool,
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
  return run({
    ...workerOptions,
    concurrency: JOB_CONCURRENCY,
    crontab: HOURLY_PURGE,
    noHandleSignals: true,
    // A batch that cannot be stored stops the runner. Unbatched, it is an unhandled rejection.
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
}

function waitForInterval(signal: AbortSignal): Promise<void> {
  return sleep(DISPATCH_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
}

/** Ends when `signal` aborts, or when the runner stops itself after an outage of PostgreSQL. */
async function runJobs(context: ServerContext, signal: AbortSignal): Promise<void> {
  const runner = await startRunner(context);
  let isRunning = true;
  runner.events.once('stop', () => (isRunning = false));
  const completion = Promise.allSettled([runner.promise]);
  while (isRunning && !signal.aborted) {
    await dispatchUploads(context).catch((err: unknown) =>
      context.logger.error({ err }, 'dispatching uploads failed'),
    );
    await waitForInterval(signal);
  }
  if (isRunning) await runner.stop();
  await completion;
}

async function superviseJobs(context: ServerContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runJobs(context, signal).catch((err: unknown) =>
      context.logger.error({ err }, 'running jobs failed'),
    );
    await waitForInterval(signal);
  }
}

/** Returns a function that stops taking jobs and waits for the running ones. */
export function startJobs(context: ServerContext): () => Promise<void> {
  const abortController = new AbortController();
  const completion = superviseJobs(context, abortController.signal);
  return () => {
    abortController.abort();
    return completion;
  };
}
