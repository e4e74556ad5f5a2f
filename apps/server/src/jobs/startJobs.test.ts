import { createFakeUploader } from '@cycling/test/fakes/fakeUploader';
import { runMaintenanceStatement } from '@cycling/test/support/postgres';
import { signInAccount } from '@cycling/test/support/serverClient';
import { startTestServer } from '@cycling/test/support/testServer';
import { expect, onTestFinished, test, vi } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };

test('delivery resumes after PostgreSQL was unreachable during a job', async () => {
  const logLines = [];
  const uploader = createFakeUploader();
  const server = await startTestServer({
    logging: { level: 'error', stream: { write: (line) => logLines.push(line) } },
    uploaders: { strava: uploader },
  });
  onTestFinished(server.close);
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  const runStatement = (statement) => runMaintenanceStatement(server.databaseUrl, statement);
  vi.spyOn(uploader, 'uploadRide').mockImplementationOnce(async () => {
    await runStatement(`alter database ${databaseName} allow_connections false`);
    await runStatement(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}' and usename = user`,
    );
    return { type: 'unavailable' };
  });
  const account = await signInAccount(server.url);
  await account.connectPlatform('strava', account.userId);
  await account.putUpload('strava', 'ride');
  await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('running jobs failed');

  await runStatement(`alter database ${databaseName} allow_connections true`);
  await server.runSql(`update uploads set dispatched_at = now() - interval '16 s'`);
  await expect.poll(() => uploader.uploads, POLL_OPTIONS).toHaveLength(1);
});
