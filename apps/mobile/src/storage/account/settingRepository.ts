import type { Store } from '../store';

/** A small JSON value of the rider. It is backed up and deleted with the other records. */
export interface Setting<T> {
  readonly key: string;
  readonly defaultValue: T;
}

export async function readSetting<T>({ db, userId }: Store, setting: Setting<T>): Promise<T> {
  const row = await db
    .selectFrom('setting')
    .select('valueJson')
    .where('userId', '=', userId)
    .where('key', '=', setting.key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.valueJson) as T) : setting.defaultValue;
}

export async function writeSetting<T>(
  { db, userId }: Store,
  setting: Setting<T>,
  value: T,
): Promise<void> {
  await db
    .replaceInto('setting')
    .values({ userId, key: setting.key, valueJson: JSON.stringify(value) })
    .execute();
}
