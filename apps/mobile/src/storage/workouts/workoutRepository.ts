import type { Workout, WorkoutBlock } from '@cycling/core/workouts/workout';
import { sql } from 'kysely';
import type { Store } from '../store';
import type { WorkoutTables } from './schema';

function parseWorkout({ id, name, description, blocksJson }: WorkoutTables['workout']): Workout {
  return { id, name, description, blocks: JSON.parse(blocksJson) as WorkoutBlock[] };
}

export async function upsertWorkout({ db, userId }: Store, workout: Workout): Promise<void> {
  const { id, name, description, blocks } = workout;
  await db
    .replaceInto('workout')
    .values({ userId, id, name, description, blocksJson: JSON.stringify(blocks) })
    .execute();
}

export async function findWorkout({ db, userId }: Store, id: string): Promise<Workout | null> {
  const row = await db
    .selectFrom('workout')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? parseWorkout(row) : null;
}

export async function hasIdenticalWorkout(
  { db, userId }: Store,
  { name, blocks }: Pick<Workout, 'name' | 'blocks'>,
): Promise<boolean> {
  const row = await db
    .selectFrom('workout')
    .select('id')
    .where('userId', '=', userId)
    .where('name', '=', name)
    .where('blocksJson', '=', JSON.stringify(blocks))
    .executeTakeFirst();
  return row !== undefined;
}

/** By name. */
export async function listWorkouts(
  { db, userId }: Store,
  searchText: string,
  maxCount: number,
): Promise<Workout[]> {
  const rows = await db
    .selectFrom('workout')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<number>`instr(lower(name), lower(${searchText}))`, '>', 0)
    .orderBy('name')
    .limit(maxCount)
    .execute();
  return rows.map(parseWorkout);
}

export async function deleteWorkout({ db, userId }: Store, id: string): Promise<void> {
  await db.deleteFrom('workout').where('userId', '=', userId).where('id', '=', id).execute();
}
