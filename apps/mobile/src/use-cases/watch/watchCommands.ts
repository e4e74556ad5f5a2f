import { isEnding, isRunning, mergeCommands } from '@cycling/core/recording/rideCommands';
import type { RideUpload } from '@cycling/formats/watch/protocol';
import { findRide } from '../../storage/rides/rideRepository';
import type { Recorder } from '../recording/recorder';
import type { RecorderDependencies } from '../recording/rideInputs';
import type { RideJournal } from './rideJournal';

/** A watch ride of at most this age was started to join the phone's ride, and is not kept by itself. */
const MAX_JOIN_DELAY_MS = 15_000;

export interface WatchDependencies extends RecorderDependencies {
  readonly recorder: Recorder;
  readonly journal: RideJournal;
}

function recordCommands({ services, journal }: WatchDependencies, upload: RideUpload): void {
  const entry = journal.getEntry(upload.id);
  const endAtMs = entry.stage === 'open' ? Infinity : entry.commands.at(-1)!.atMs;
  const commands = mergeCommands(
    entry.commands,
    upload.commands.filter(({ atMs }) => atMs < endAtMs),
    services.clock.getNowMs(),
  );
  if (commands !== entry.commands) journal.updateEntry(upload.id, { commands });
}

/** Records a ride that began on the watch, unless it is over or the phone has a ride of its own. */
async function adoptRide(
  { store, services, recorder, journal }: WatchDependencies,
  { id, type, commands }: RideUpload,
): Promise<void> {
  // A crash right after saving leaves the entry of a stored ride open.
  const savedRide = await findRide(store, id);
  const lastCommand = journal.getEntry(id).commands.at(-1);
  const ageMs = services.clock.getNowMs() - commands[0]!.atMs;
  if (savedRide || isEnding(lastCommand)) journal.closeEntry(id, 'finish', savedRide?.id ?? null);
  else if (recorder.actor.getSnapshot().matches('active'))
    journal.closeEntry(id, ageMs <= MAX_JOIN_DELAY_MS ? 'discard' : 'finish', null);
  else if (isRunning(lastCommand) && recorder.getState().status === 'idle')
    await recorder.startRide({ id, type });
}

/** Makes the recorder follow the latest command of either device. An ending pauses it until `endRide`. */
export async function applyCommands(
  dependencies: WatchDependencies,
  upload: RideUpload,
): Promise<void> {
  const { recorder, journal } = dependencies;
  recordCommands(dependencies, upload);
  const { commands, stage } = journal.getEntry(upload.id);
  if (recorder.getState().ride?.id !== upload.id) {
    if (stage === 'open') await adoptRide(dependencies, upload);
  } else if (isRunning(commands.at(-1))) {
    recorder.resumeRide();
  } else {
    recorder.pauseRide();
  }
}

export async function endRide(
  { recorder, journal }: WatchDependencies,
  rideId: string,
): Promise<void> {
  const { ride, status, progress } = recorder.getState();
  const lastCommand = journal.getEntry(rideId).commands.at(-1);
  if (ride?.id !== rideId || status === 'finishing' || !isEnding(lastCommand)) return;
  // An empty recording cannot be saved; the watch's samples then make the ride.
  await (lastCommand?.action === 'finish' && progress.movingSec > 0
    ? recorder.finishRide()
    : recorder.discardRide());
}
