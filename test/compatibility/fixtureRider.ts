import { BUILT_IN_TEMPLATES } from '@cycling/core/strength/builtInTemplates';
import { createPowerStep } from '@cycling/core/workouts/builtInWorkouts';
import { saveMissedDoses } from '@cycling/mobile/src/storage/medication/doseRepository';
import { listMedications } from '@cycling/mobile/src/storage/medication/medicationRepository';
import { upsertMorningReading } from '@cycling/mobile/src/storage/recovery/manualEntryRepository';
import * as syncState from '@cycling/mobile/src/storage/recovery/syncStateRepository';
import { saveServerUpload, saveUpload } from '@cycling/mobile/src/storage/uploads/uploadRepository';
import { shareBackup } from '@cycling/mobile/src/use-cases/backup/shareBackup';
import { saveManualSleep } from '@cycling/mobile/src/use-cases/recovery/sleep';
import { getCurrentInstant } from '@cycling/mobile/src/use-cases/riderContext';
import { deleteRide } from '@cycling/mobile/src/use-cases/rides/editRide';
import { saveRide } from '@cycling/mobile/src/use-cases/rides/saveRide';
import { saveExercise } from '@cycling/mobile/src/use-cases/strength/exercises';
import { startStrengthWorkout } from '@cycling/mobile/src/use-cases/strength/liveWorkout';
import { saveTemplate } from '@cycling/mobile/src/use-cases/strength/templates';
import {
  deleteWeight,
  loadWeightEntries,
} from '@cycling/mobile/src/use-cases/weight/weightEntries';
import { loadDemoRider } from '../../dev/demo/loadDemoRider';
import { createRideSimulator } from '../../dev/simulator/rideSimulator';
import { pairSimulatedSensors } from '../../dev/simulator/simulatedSensors';
import { createVariedStreams } from '../support/rideStreams';
import { createTestWorkout, startTestWorkout } from '../support/testWorkout';

async function rideWorkout(session) {
  await startTestWorkout(session, createTestWorkout(2, createPowerStep(1, 90)));
  await session.services.clock.advance(90_000);
  await new Promise(setImmediate);
}

async function addManualRecords(session) {
  const { store } = session;
  await saveManualSleep(session, {
    wakeDate: '2026-06-01',
    sleepMinuteOfDay: 1380,
    wakeMinuteOfDay: 420,
    awakeMin: 20,
  });
  await upsertMorningReading(store, {
    ...getCurrentInstant(session),
    rmssdMs: 61.5,
    restingHr: 49,
  });
  await saveMissedDoses(store, (await listMedications(store))[0].id, ['2026-05-28']);
  await deleteWeight(session, (await loadWeightEntries(session, 2))[1]);
  const { rideId } = await saveRide(session, {
    source: 'health',
    externalId: 'deleted-workout',
    type: 'outdoor',
    streams: createVariedStreams(60),
  });
  await deleteRide(session, rideId);

  const [item] = BUILT_IN_TEMPLATES[0].items;
  const exercise = await saveExercise(session, { ...item.exercise, name: 'Pause squat' });
  const template = { name: 'Short leg day', items: [{ ...item, exercise }] };
  await saveTemplate(session, template);
  await startStrengthWorkout(session, template);
}

async function addSyncState({ store }, rideId) {
  await syncState.markRideSynced(store, rideId, 1);
  await syncState.saveStoreChannel(store, rideId, { channel: 'hr', valueCount: 90 });
  await syncState.saveReadWeightIds(store, ['health-weight']);
  await syncState.saveChangeToken(store, { installationId: 'phone', type: 'sleep', token: '1' });
  await syncState.addPendingDays(store, [{ epochDay: 20_619, type: 'sleep', cause: 1 }]);
  const key = { rideId, platform: 'strava' };
  await saveUpload(
    store,
    { ...key, status: 'pending', activityUrl: null, failureReason: null },
    true,
  );
  await saveServerUpload(store, key);
}

/** The demo rider, with a row in every table and a workout being ridden. Returns the rider's backup. */
export async function loadFixtureRider(session) {
  await loadDemoRider(session, { dayCount: 8, rideCount: 2 });
  createRideSimulator(session.services);
  await pairSimulatedSensors(session, ['strap', 'trainer']);
  await rideWorkout(session);
  const rideId = await session.recorder.finishRide();
  await session.services.clock.advance(120_000);
  await addManualRecords(session);
  await addSyncState(session, rideId);
  await shareBackup(session);
  await rideWorkout(session);
  return session.services.fileSharer.sharedFiles[0].bytes;
}
