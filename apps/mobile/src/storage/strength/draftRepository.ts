import type { WorkoutDraft } from '@cycling/core/strength/draft';
import type { Store } from '../store';
import { findStrengthWorkout } from './workoutRepository';

export async function findDraft(store: Store): Promise<WorkoutDraft | null> {
  const row = await store.db
    .selectFrom('strengthDraft')
    .select('draftJson')
    .where('userId', '=', store.userId)
    .executeTakeFirst();
  if (!row) return null;
  const draft = JSON.parse(row.draftJson) as WorkoutDraft;
  // A backup can restore the draft of a workout that has since been finished.
  return (await findStrengthWorkout(store, draft.id)) ? null : draft;
}

/** Null deletes the draft. */
export async function writeDraft({ db, userId }: Store, draft: WorkoutDraft | null): Promise<void> {
  if (draft)
    await db
      .replaceInto('strengthDraft')
      .values({ userId, draftJson: JSON.stringify(draft) })
      .execute();
  else await db.deleteFrom('strengthDraft').where('userId', '=', userId).execute();
}
