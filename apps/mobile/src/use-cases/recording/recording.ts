import {
  createSampleLog,
  type RecordedSamples,
  type SampleLog,
} from '@cycling/core/recording/sampleLog';
import { removeStartOutliers } from '@cycling/core/recording/startOutliers';
import { createRideTimeline, type RideTimeline } from '@cycling/core/recording/timeline';
import { createRideStreams } from '@cycling/core/rides/samples';
import type { RideType } from '@cycling/core/rides/streams';
import { readSetting, writeSetting } from '../../storage/account/settingRepository';
import {
  AUTO_PAUSE_SETTING,
  deleteRecording,
  findRecording,
  insertRecording,
  LAST_RIDE_TYPE_SETTING,
  listRecordingSamples,
} from '../../storage/recording/recordingRepository';
import type { RideInProgress } from '../../storage/recording/schema';
import { runTransaction } from '../../storage/store';
import { getCurrentInstant, type RiderContext } from '../riderContext';
import { saveRide } from '../rides/saveRide';
import { createRecordingWriter, type RecordingWriter } from './recordingWriter';

export interface RideOptions {
  readonly type: RideType;
  /** For a caller that stores records under the ride's id before it starts. */
  readonly id?: string;
  readonly title?: string | null;
}

export interface Recording {
  readonly ride: RideInProgress;
  readonly log: SampleLog;
  readonly timeline: RideTimeline;
  readonly writer: RecordingWriter;
}

function openRecording(
  { store, services }: RiderContext,
  ride: RideInProgress,
  restored?: RecordedSamples,
): Recording {
  // Outdoors, a sleeping browser is a phone in the pocket of a rider who carries on.
  const pausesOnSleep = ride.type !== 'outdoor' && !services.lifecycle.hasBackgroundDelivery;
  const log = createSampleLog(restored);
  return {
    ride,
    log,
    timeline: createRideTimeline(log, ride.hasAutoPause === 1, pausesOnSleep),
    writer: createRecordingWriter(store, log),
  };
}

export async function createRecording(
  context: RiderContext,
  { type, id, title }: RideOptions,
): Promise<Recording> {
  const hasAutoPause = type === 'outdoor' && (await readSetting(context.store, AUTO_PAUSE_SETTING));
  const ride: RideInProgress = {
    id: id ?? context.services.generateId(),
    type,
    title: title ?? null,
    utcOffsetMin: Math.round(getCurrentInstant(context).utcOffsetMin),
    hasAutoPause: hasAutoPause ? 1 : 0,
  };
  await runTransaction(context.store, async (transaction) => {
    await insertRecording(transaction, ride);
    await writeSetting(transaction, LAST_RIDE_TYPE_SETTING, type);
  });
  return openRecording(context, ride);
}

/** The recording that a crash or a sign-out left unfinished. */
export async function restoreRecording(context: RiderContext): Promise<Recording | null> {
  const { store } = context;
  const ride = await findRecording(store);
  if (!ride) return null;
  return openRecording(context, ride, {
    samples: await listRecordingSamples(store),
    lapStartIndexes: JSON.parse(ride.lapStartIndexesJson) as number[],
  });
}

/**
 * Turns the recording into a ride, atomically and from memory, so samples that could not be written
 * are included. Resolves to the ride's id, which is another one if it duplicates a stored ride.
 */
export function saveRecording(context: RiderContext, { ride, log }: Recording): Promise<string> {
  return runTransaction(context.store, async (transaction) => {
    const { id, type, title, utcOffsetMin } = ride;
    const streams = createRideStreams(
      removeStartOutliers(log.samples),
      log.lapStartIndexes.flatMap((index) => log.samples[index]?.atMs ?? []),
    );
    // Deleting first frees the pages that the ride needs on a full disk.
    await deleteRecording(transaction);
    const { rideId } = await saveRide(
      { ...context, store: transaction },
      { source: 'recorded', id, type, title, utcOffsetMin, streams },
    );
    return rideId!;
  });
}
