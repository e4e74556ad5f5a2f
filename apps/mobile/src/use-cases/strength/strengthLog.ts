import { createObservable, type Observable } from '@cycling/core/observable';
import type { RestPeriod, WorkoutDraft } from '@cycling/core/strength/draft';
import { createTaskQueue } from '@cycling/core/taskQueue';
import { findDraft, writeDraft } from '../../storage/strength/draftRepository';
import {
  listOutdatedWorkoutIds,
  listStrengthWorkouts,
  saveStrengthWorkouts,
} from '../../storage/strength/workoutRepository';
import { runTransaction, type Store } from '../../storage/store';
import { startBackgroundJob } from '../backgroundJob';
import type { RiderContext } from '../riderContext';

interface StrengthLogState {
  readonly draft: WorkoutDraft | null;
  /** True while the stored draft is behind `draft` because a write failed. */
  readonly hasSaveFailed: boolean;
}

/** Holds the workout in progress in memory, so that a tap shows at once, and stores every change. */
export interface StrengthLog extends Observable<StrengthLogState> {
  /** Resolves after the write. A failure sets `hasSaveFailed`, and the next call writes everything. */
  setDraft(draft: WorkoutDraft): Promise<void>;
  /** Runs `task` and deletes the draft in one transaction. The draft stays if that fails. */
  closeDraft(task?: (store: Store) => Promise<void>): Promise<void>;
  scheduleRestReminder(): Promise<void>;
  /** True once, if a workout was in progress at launch. */
  consumeInterruption(): boolean;
  stop(): Promise<void>;
}

function recalculateOutdatedWorkouts(store: Store): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const ids = await listOutdatedWorkoutIds(transaction);
    await saveStrengthWorkouts(transaction, await listStrengthWorkouts(transaction, ids));
  });
}

export async function startStrengthLog(context: RiderContext): Promise<StrengthLog> {
  const { store, services } = context;
  const state = createObservable<StrengthLogState>({
    draft: await findDraft(store),
    hasSaveFailed: false,
  });
  const bodyWeightJob = startBackgroundJob(context, { tables: ['weightEntry'] }, () =>
    recalculateOutdatedWorkouts(store),
  );
  const getDraft = (): WorkoutDraft | null => state.getSnapshot().draft;
  let wasInterrupted = getDraft() !== null;
  const enqueueWrite = createTaskQueue();

  async function replaceRestReminder(rest: RestPeriod | null | undefined): Promise<void> {
    const reminders = rest
      ? [{ atMs: rest.endAtMs, title: 'Rest is over', body: 'Time for your next set.' }]
      : [];
    await services.reminderScheduler?.replaceReminders('rest', reminders).catch(console.warn);
  }

  async function saveDraft(): Promise<void> {
    let hasSaveFailed = false;
    try {
      await writeDraft(store, getDraft());
    } catch (error) {
      console.warn(error);
      hasSaveFailed = true;
    }
    if (hasSaveFailed !== state.getSnapshot().hasSaveFailed)
      state.setValue({ draft: getDraft(), hasSaveFailed });
  }

  // A browser's timers, and reminders cancelled at sign-out, do not survive until the next launch.
  if (wasInterrupted) void replaceRestReminder(getDraft()?.rest);

  return {
    subscribe: state.subscribe,
    getSnapshot: state.getSnapshot,
    async setDraft(draft) {
      if (draft.rest !== (getDraft()?.rest ?? null)) void replaceRestReminder(draft.rest);
      state.setValue({ ...state.getSnapshot(), draft });
      await enqueueWrite(saveDraft);
    },
    async closeDraft(task) {
      await enqueueWrite(async () => {
        await runTransaction(store, async (transaction) => {
          await task?.(transaction);
          await writeDraft(transaction, null);
        });
        state.setValue({ draft: null, hasSaveFailed: false });
      });
      void replaceRestReminder(null);
    },
    scheduleRestReminder: () => replaceRestReminder(getDraft()?.rest),
    consumeInterruption() {
      const isResumable = wasInterrupted && getDraft() !== null;
      wasInterrupted = false;
      return isResumable;
    },
    async stop() {
      const pendingWrites = enqueueWrite(async () => {});
      await Promise.all([bodyWeightJob.stop(), pendingWrites, replaceRestReminder(null)]);
    },
  };
}
