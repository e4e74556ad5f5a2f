import type { StrengthTemplate, TemplateItem } from '@cycling/core/strength/workout';
import type { Store } from '../store';

export async function listTemplates({ db, userId }: Store): Promise<StrengthTemplate[]> {
  const rows = await db
    .selectFrom('strengthTemplate')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('name', (order) => order.collate('nocase'))
    .execute();
  return rows.map(({ id, name, itemsJson }) => ({
    id,
    name,
    items: JSON.parse(itemsJson) as TemplateItem[],
  }));
}

export async function upsertTemplate(
  { db, userId }: Store,
  { id, name, items }: StrengthTemplate,
): Promise<void> {
  await db
    .replaceInto('strengthTemplate')
    .values({ userId, id, name, itemsJson: JSON.stringify(items) })
    .execute();
}

export async function deleteTemplate({ db, userId }: Store, id: string): Promise<void> {
  await db
    .deleteFrom('strengthTemplate')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}
