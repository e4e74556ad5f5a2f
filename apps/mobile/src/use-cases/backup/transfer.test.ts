import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { createPageCounter } from './transfer';

test('createPageCounter weighs one rideStreams row as 75 other rows', async () => {
  const onProgress = vi.fn();
  const rowCountsByTable = new Map(Object.entries({ rideBestEffort: 75, rideStreams: 1 }));
  const countPage = createPageCounter(await createTestSession(), rowCountsByTable, { onProgress });
  countPage('rideBestEffort', 75);
  countPage('rideStreams', 1);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
