import {
  isEnding,
  isRunning,
  type ReceivedCommand,
  type RideAction,
} from '@cycling/core/recording/rideCommands';
import { readSetting, type Setting, writeSetting } from '../../storage/account/settingRepository';
import type { Store } from '../../storage/store';
import type { Recorder } from '../recording/recorder';
import type { RiderContext } from '../riderContext';

const MAX_ENTRY_COUNT = 20;

export interface JournalEntry {
  readonly rideId: string;
  readonly commands: readonly ReceivedCommand[];
  /** `closed`: the phone will not record it again. `stored`: it also has all that the watch recorded. */
  readonly stage: 'open' | 'closed' | 'stored';
  /** Set if the phone saved a recording of it. */
  readonly savedRideId: string | null;
}

const JOURNAL_SETTING: Setting<readonly JournalEntry[]> = {
  key: 'watchRideJournal',
  defaultValue: [],
};

/** The recent rides whose samples the watch has delivered in full. */
export async function listWatchRideIds(store: Store): Promise<string[]> {
  return (await readSetting(store, JOURNAL_SETTING))
    .filter(({ stage }) => stage === 'stored')
    .map(({ rideId, savedRideId }) => savedRideId ?? rideId);
}

/** The commands of recent rides. It is stored, so that a watch that returns later learns how its ride ended. */
export interface RideJournal {
  getEntry(rideId: string): JournalEntry;
  updateEntry(rideId: string, changes: Partial<JournalEntry>): void;
  closeEntry(rideId: string, action: 'finish' | 'discard', savedRideId: string | null): void;
  stop(): Promise<void>;
}

export async function startRideJournal(
  { store, services }: RiderContext,
  recorder: Recorder,
): Promise<RideJournal> {
  let entries = await readSetting(store, JOURNAL_SETTING);
  let lastWrite = Promise.resolve();

  function getEntry(rideId: string): JournalEntry {
    return (
      entries.find((entry) => entry.rideId === rideId) ?? {
        rideId,
        commands: [],
        stage: 'open',
        savedRideId: null,
      }
    );
  }

  function updateEntry(rideId: string, changes: Partial<JournalEntry>): void {
    const otherEntries = entries.filter((entry) => entry.rideId !== rideId);
    entries = [{ ...getEntry(rideId), ...changes }, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
    lastWrite = lastWrite
      .then(() => writeSetting(store, JOURNAL_SETTING, entries))
      .catch(console.warn);
  }

  function addCommand(rideId: string, action: RideAction): void {
    const { commands } = getEntry(rideId);
    const atMs = Math.max(Math.floor(services.clock.getNowMs()), (commands.at(-1)?.atMs ?? 0) + 1);
    updateEntry(rideId, { commands: [...commands, { action, atMs, receivedAtMs: atMs }] });
  }

  function closeEntry(rideId: string, action: RideAction, savedRideId: string | null): void {
    if (!isEnding(getEntry(rideId).commands.at(-1))) addCommand(rideId, action);
    updateEntry(rideId, { stage: 'closed', savedRideId });
  }

  function recordStatus(isRecording: boolean): void {
    const { ride, status } = recorder.getState();
    if (!ride || status === 'interrupted') return;
    const lastCommand = getEntry(ride.id).commands.at(-1);
    if (isRecording === isRunning(lastCommand)) return;
    if (isRecording) addCommand(ride.id, lastCommand ? 'resume' : 'start');
    else addCommand(ride.id, 'pause');
  }

  const subscriptions = [
    recorder.actor.subscribe(() =>
      recordStatus(['recording', 'autoPaused'].includes(recorder.getState().status)),
    ).unsubscribe,
    recorder.onEvent((event) => {
      if (event.type === 'finished') closeEntry(event.rideId, 'finish', event.savedRideId);
      if (event.type === 'discarded') closeEntry(event.rideId, 'discard', null);
    }),
  ];

  return {
    getEntry,
    updateEntry,
    closeEntry,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // The recorder pauses when it stops, which is later.
      recordStatus(false);
      return lastWrite;
    },
  };
}
