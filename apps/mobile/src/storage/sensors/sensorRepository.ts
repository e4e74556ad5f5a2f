import type { Setting } from '../account/settingRepository';
import type { Store } from '../store';
import type { SavedSensor } from './schema';

/** The default is that of a 700 × 25 tyre. */
export const WHEEL_CIRCUMFERENCE_SETTING: Setting<number> = {
  key: 'wheelCircumferenceM',
  defaultValue: 2.105,
};

export function listSensors({ db, userId }: Store): Promise<SavedSensor[]> {
  return db
    .selectFrom('sensor')
    .select(['id', 'name', 'kind', 'isEnabled', 'lastSeenAtMs'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
}

/** Adds `sensor`, or enables it if it is already saved. */
export async function saveSensor({ db, userId }: Store, sensor: SavedSensor): Promise<void> {
  await db
    .insertInto('sensor')
    .values({ ...sensor, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ isEnabled: 1 }))
    .execute();
}

export async function updateSensor(
  { db, userId }: Store,
  sensorId: string,
  changes: Partial<SavedSensor>,
): Promise<void> {
  await db
    .updateTable('sensor')
    .set(changes)
    .where('userId', '=', userId)
    .where('id', '=', sensorId)
    .execute();
}

export async function deleteSensor({ db, userId }: Store, sensorId: string): Promise<void> {
  await db.deleteFrom('sensor').where('userId', '=', userId).where('id', '=', sensorId).execute();
}
