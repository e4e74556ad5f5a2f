import type { FinishedRun, WorkoutRun } from '@cycling/core/workouts/run';
import type { Store } from '../store';

export interface RideRun {
  readonly rideId: string;
  readonly run: WorkoutRun;
}

export async function upsertRun(
  { db, userId }: Store,
  table: 'recordingWorkout' | 'rideWorkout',
  { rideId, run }: RideRun,
): Promise<void> {
  await db
    .replaceInto(table)
    .values({ userId, rideId, runJson: JSON.stringify(run) })
    .execute();
}

export async function listRecordingRuns({ db, userId }: Store): Promise<RideRun[]> {
  const rows = await db
    .selectFrom('recordingWorkout')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ rideId, runJson }) => ({ rideId, run: JSON.parse(runJson) as WorkoutRun }));
}

export async function deleteRecordingRun({ db, userId }: Store, rideId: string): Promise<void> {
  await db
    .deleteFrom('recordingWorkout')
    .where('userId', '=', userId)
    .where('rideId', '=', rideId)
    .execute();
}

export async function findRideRun(
  { db, userId }: Store,
  rideId: string,
): Promise<FinishedRun | null> {
  const row = await db
    .selectFrom('rideWorkout')
    .select('runJson')
    .where('userId', '=', userId)
    .where('rideId', '=', rideId)
    .executeTakeFirst();
  return row ? (JSON.parse(row.runJson) as FinishedRun) : null;
}
