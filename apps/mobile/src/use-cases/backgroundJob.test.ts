import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { changeProfile } from './account/profile';
import { startBackgroundJob } from './backgroundJob';

test('startBackgroundJob coalesces triggers during a run into one more, and none after stop', async () => {
  const session = await createTestSession();
  let finishFirstRun;
  const task = vi
    .fn(async () => {})
    .mockImplementationOnce(() => new Promise((resolve) => (finishFirstRun = resolve)));
  const job = startBackgroundJob(session, { tables: ['profile'] }, task);
  await changeProfile(session, { birthYear: 1980 });
  await changeProfile(session, { birthYear: 1981 });
  expect(task).toHaveBeenCalledTimes(1);
  finishFirstRun();
  await vi.waitFor(() => expect(task).toHaveBeenCalledTimes(2));
  await job.stop();
  await job.run();
  expect(task).toHaveBeenCalledTimes(2);
});
