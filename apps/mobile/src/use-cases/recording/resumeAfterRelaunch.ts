import { MS_PER_MINUTE } from '@cycling/core/time/localDate';
import { findRecording } from '../../storage/recording/recordingRepository';
import type { RiderSession } from '../riderSession';

/** After a longer downtime the ride has probably ended, so the rider decides. */
const MAX_DOWNTIME_MS = 15 * MS_PER_MINUTE;

/** Continues an interrupted ride when the system relaunches the app in the background. */
export async function resumeAfterRelaunch({
  store,
  services,
  recorder,
}: RiderSession): Promise<void> {
  const storedRecording = await findRecording(store);
  if (recorder.getState().status !== 'interrupted' || storedRecording?.isPaused) return;
  const lastSample = recorder.actor.getSnapshot().context.recording?.log.samples.at(-1);
  if (lastSample && services.clock.getNowMs() - lastSample.atMs <= MAX_DOWNTIME_MS)
    recorder.resumeRide();
}
