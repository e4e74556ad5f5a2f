import { addHealthNights } from '@cycling/dev/demo/fillHealthStore';
import { createFakeWidgetPublisher } from '@cycling/test/fakes/widgetPublisher';
import { saveTestRide } from '@cycling/test/support/testRides';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test, vi } from 'vitest';
import { findWidgetDay } from '../../services/widgets';
import { connectHealthStore } from '../health/healthConnection';
import { loadRecoveryDays } from '../recovery/recoveryDays';
import { getToday } from '../riderContext';
import { loadWidgetSnapshot } from './widgetSnapshot';

const HOUR_AT_FTP = [{ durationSec: 3600, powerW: 200 }];

function waitForToday({ services: { clock, widgetPublisher } }, expectedDay) {
  return vi.waitFor(async () => {
    await clock.advance(2000);
    expect(widgetPublisher.snapshots.at(-1).days[0]).toMatchObject(expectedDay);
  }, 20_000);
}

test('the snapshot projects form, restarts the load on Monday and follows a clock change', async () => {
  const session = await createTestSession({ now: '2026-10-24T16:00:00Z' });
  await saveTestRide(session, '2026-10-24T08:00:00Z', HOUR_AT_FTP);
  const snapshot = await loadWidgetSnapshot(session, false);
  // Form after n days is 100/42 × (41/42)^n − 100/7 × (6/7)^n.
  expect(snapshot.days.slice(0, 3)).toEqual([
    { startAtMs: Date.parse('2026-10-24T00:00+02:00'), form: -12, weekLoad: 100, readiness: null },
    { startAtMs: Date.parse('2026-10-25T00:00+02:00'), form: -10, weekLoad: 100, readiness: null },
    { startAtMs: Date.parse('2026-10-26T00:00+01:00'), form: -8, weekLoad: 0, readiness: null },
  ]);
  expect(findWidgetDay(snapshot, Date.parse('2026-10-25T23:59+01:00'))).toBe(snapshot.days[1]);
  expect(findWidgetDay(snapshot, Date.parse('2026-10-30T23:59+01:00'))).toBe(snapshot.days[6]);
  expect(findWidgetDay(snapshot, Date.parse('2026-10-31T00:00+01:00'))).toBeNull();
});

test('a ride updates the widgets, an unchanged snapshot does not, and sign-out clears them', async () => {
  const widgetPublisher = createFakeWidgetPublisher();
  const session = await createTestSession({ widgetPublisher });
  await waitForToday(session, { form: null, weekLoad: 0 });
  await saveTestRide(session, '2026-06-15T05:00:00Z', HOUR_AT_FTP);
  await waitForToday(session, { form: -12, weekLoad: 100 });
  session.services.lifecycle.emitForeground();
  await session.runtime.signOut();
  expect(widgetPublisher.snapshots.slice(2)).toEqual([null]);
  expect(session.widgets.snapshot.getSnapshot()).toBeNull();
});

test('readiness is published for today only, and only while the rider is paid', async () => {
  const session = await createTestSession({ widgetPublisher: createFakeWidgetPublisher() });
  const { entitlementSource, widgetPublisher } = session.services;
  addHealthNights(session, 9, 240);
  await connectHealthStore(session);
  const readiness = await vi.waitUntil(
    async () => (await loadRecoveryDays(session, getToday(session), 1))[0].readiness,
    20_000,
  );

  entitlementSource.updateState({ status: 'active' });
  await waitForToday(session, { readiness: Math.round(readiness) });
  expect(widgetPublisher.snapshots.at(-1).days[1].readiness).toBeNull();
  entitlementSource.updateState({ status: 'free' });
  await waitForToday(session, { readiness: null });
});
