import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { loadCurrentRider, saveThreshold } from './profile';

test('saveThreshold rolls back a value that breaks restingHr < lthr < maxHr on any date', async () => {
  const session = await createTestSession();
  const expectedRider = await loadCurrentRider(session);
  const entry = { kind: 'maxHr', effectiveDate: '2020-01-01', value: 160, source: 'manual' };
  await expect(saveThreshold(session, entry)).rejects.toThrow(
    'on 2020-01-01, received 50, 169, 160',
  );
  expect(await loadCurrentRider(session)).toEqual(expectedRider);
});
