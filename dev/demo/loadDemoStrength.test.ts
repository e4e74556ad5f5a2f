import { getTrailingRange } from '@cycling/core/time/localDate';
import { getToday } from '@cycling/mobile/src/use-cases/riderContext';
import { loadWeeklyVolume } from '@cycling/mobile/src/use-cases/strength/progress';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { loadDemoStrength } from './loadDemoStrength';

test('the demo rider does both templates once in each full week, however often it is loaded', async () => {
  const session = await createTestSession();
  const plan = { seed: 1, dayCount: 90, range: getTrailingRange(getToday(session), 90) };
  await loadDemoStrength(session, plan);
  await loadDemoStrength(session, plan);
  const weeks = (await loadWeeklyVolume(session)).slice(0, -1);
  expect(weeks.map(({ workingSetCount }) => workingSetCount)).toEqual(Array(11).fill(15 + 9));
});
