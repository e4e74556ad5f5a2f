import { UserFacingError } from '@cycling/core/errors';
import { clamp } from '@cycling/core/limits';
import {
  completeSet,
  createDraftEntry,
  type DraftEntry,
  finalizeEntries,
  hasLoggedSet,
  updateEntry,
  type WorkoutDraft,
} from '@cycling/core/strength/draft';
import { createExercise, type Exercise } from '@cycling/core/strength/exercise';
import {
  DEFAULT_WORKOUT_TITLE,
  DURATION_RANGE_SEC,
  type ExerciseTarget,
  type StrengthTemplate,
  type StrengthWorkout,
} from '@cycling/core/strength/workout';
import type { Instant } from '@cycling/core/time/instant';
import { MS_PER_HOUR } from '@cycling/core/time/localDate';
import { findExerciseBaseline } from '../../storage/strength/entryRepository';
import { saveStrengthWorkouts } from '../../storage/strength/workoutRepository';
import { getCurrentInstant, type RiderContext } from '../riderContext';
import type { RiderSession } from '../riderSession';

/** A longer interval without a set is not part of the workout. */
const IDLE_TIMEOUT_MS = MS_PER_HOUR;

/** Entries with the sets of the last time before `workout`. */
export function prefillEntries(
  { store }: RiderContext,
  workout: Pick<StrengthWorkout, 'id' | 'atMs'>,
  items: readonly { exercise: Exercise; target?: ExerciseTarget }[],
): Promise<DraftEntry[]> {
  return Promise.all(
    items.map(async ({ exercise, target }) => {
      const { previousEntry } = await findExerciseBaseline(store, exercise.key, workout);
      return createDraftEntry(createExercise(exercise), previousEntry, target);
    }),
  );
}

export async function startStrengthWorkout(
  session: RiderSession,
  template?: Omit<StrengthTemplate, 'id'>,
): Promise<void> {
  const workout = { ...getCurrentInstant(session), id: session.services.generateId() };
  const entries = await prefillEntries(session, workout, template?.items ?? []);
  if (session.strengthLog.getSnapshot().draft) {
    throw new UserFacingError(
      'draft must be null',
      'Finish or discard your current workout first.',
    );
  }
  await session.strengthLog.setDraft({
    ...workout,
    title: template?.name ?? DEFAULT_WORKOUT_TITLE,
    entries,
    lastSetAtMs: workout.atMs,
    idleDurationMs: 0,
    rest: null,
  });
}

/** Ignores input that arrives after the workout has ended. */
async function changeDraft(
  { strengthLog }: RiderSession,
  getChanges: (draft: WorkoutDraft) => Partial<WorkoutDraft>,
): Promise<void> {
  const { draft } = strengthLog.getSnapshot();
  if (draft) await strengthLog.setDraft({ ...draft, ...getChanges(draft) });
}

/** Also ends the rest if `change` reopens or removes the set that started it. */
export function changeDraftEntries(
  session: RiderSession,
  change: (entries: readonly DraftEntry[]) => readonly DraftEntry[],
): Promise<void> {
  return changeDraft(session, ({ entries: previousEntries, rest }) => {
    const entries = change(previousEntries);
    const restSet = entries
      .find(({ exercise }) => exercise.key === rest?.exerciseKey)
      ?.sets.find(({ id }) => id === rest?.setId);
    return { entries, rest: restSet?.isCompleted ? rest : null };
  });
}

/** The time since `lastSetAtMs` if it exceeds `IDLE_TIMEOUT_MS`, otherwise 0. */
function getIdleIntervalMs({ lastSetAtMs }: WorkoutDraft, nowMs: number): number {
  return nowMs - lastSetAtMs > IDLE_TIMEOUT_MS ? nowMs - lastSetAtMs : 0;
}

/** An idle interval before the first set moves the start to `now`, which may be on a later date. */
function excludeIdleInterval(draft: WorkoutDraft, now: Instant): Partial<WorkoutDraft> {
  const intervalMs = getIdleIntervalMs(draft, now.atMs);
  return intervalMs > 0 && !hasLoggedSet(draft)
    ? { ...now, idleDurationMs: 0 }
    : { idleDurationMs: draft.idleDurationMs + intervalMs };
}

/** Completes a set and starts its exercise's rest. */
export function logSet(
  session: RiderSession,
  { exercise, target }: DraftEntry,
  setId: number,
): Promise<void> {
  const now = getCurrentInstant(session);
  const nowMs = now.atMs;
  return changeDraft(session, (draft) => ({
    ...excludeIdleInterval(draft, now),
    entries: updateEntry(draft.entries, exercise.key, (entry) => completeSet(entry, setId)),
    lastSetAtMs: nowMs,
    rest:
      target.restSec > 0
        ? {
            exerciseKey: exercise.key,
            setId,
            startAtMs: nowMs,
            endAtMs: nowMs + target.restSec * 1000,
          }
        : null,
  }));
}

export function extendRest(session: RiderSession, extensionSec: number): Promise<void> {
  return changeDraft(session, ({ rest }) => ({
    rest: rest && { ...rest, endAtMs: rest.endAtMs + extensionSec * 1000 },
  }));
}

export function endRest(session: RiderSession): Promise<void> {
  return changeDraft(session, () => ({ rest: null }));
}

export async function canRequestRestReminders({ services }: RiderContext): Promise<boolean> {
  return (await services.reminderScheduler?.getPermission()) === 'undetermined';
}

export async function requestRestReminders({ services, strengthLog }: RiderSession): Promise<void> {
  await services.reminderScheduler?.requestPermission();
  await strengthLog.scheduleRestReminder();
}

/** Stores the completed sets as a workout, and returns its id. */
export async function finishStrengthWorkout(
  session: RiderSession,
  details: Pick<StrengthWorkout, 'title' | 'note'>,
): Promise<string> {
  const { draft } = session.strengthLog.getSnapshot();
  if (!draft) throw new UserFacingError('draft is null', 'This workout has already ended.');
  const nowMs = session.services.clock.getNowMs();
  const durationMs = nowMs - draft.atMs - draft.idleDurationMs - getIdleIntervalMs(draft, nowMs);
  const workout = {
    ...draft,
    ...details,
    durationSec: clamp(Math.round(durationMs / 1000), 0, DURATION_RANGE_SEC.max),
    entries: finalizeEntries(draft.entries),
  };
  await session.strengthLog.closeDraft((store) => saveStrengthWorkouts(store, [workout]));
  return workout.id;
}
