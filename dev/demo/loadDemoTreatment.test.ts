import { loadDoseAgendas } from '@cycling/mobile/src/use-cases/medication/openDoses';
import { loadReport } from '@cycling/mobile/src/use-cases/medication/report';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { loadDemoTreatment } from './loadDemoTreatment';

test('the demo rider has 26 weeks of treatment without a missed dose, however often it is loaded', async () => {
  const session = await createTestSession();
  const plan = { seed: 1, dayCount: 365, range: { fromDate: '2025-06-16', toDate: '2026-06-15' } };
  await loadDemoTreatment(session, plan);
  await loadDemoTreatment(session, plan);
  const { steps, total } = await loadReport(session);
  expect(steps.map(({ takenCount, skippedCount }) => takenCount + skippedCount)).toEqual([
    4, 6, 8, 8,
  ]);
  expect(total.changeKg).toBeLessThan(-7);
  expect(await loadDoseAgendas(session)).toMatchObject([{ missedDoses: [] }]);
});
