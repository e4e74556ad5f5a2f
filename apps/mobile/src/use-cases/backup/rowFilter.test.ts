import { BUILT_IN_TEMPLATES } from '@cycling/core/strength/builtInTemplates';
import { createBackupBytes, restoreBytes } from '@cycling/test/support/testBackup';
import { createTestSession } from '@cycling/test/support/testSession';
import { expect, test } from 'vitest';
import { listTemplates } from '../../storage/strength/templateRepository';
import { saveTemplate } from '../strength/templates';

test('a restore skips a strength template only if its name and items equal a stored one', async () => {
  const { items } = BUILT_IN_TEMPLATES[0];
  const source = await createTestSession();
  await saveTemplate(source, { name: 'Legs', items }, 'identical');
  await saveTemplate(source, { name: 'Winter', items }, 'other-name');
  await saveTemplate(source, { name: 'Legs', items: items.slice(1) }, 'other-items');
  const session = await createTestSession();
  await saveTemplate(session, { name: 'Legs', items }, 'stored');

  await restoreBytes(session, await createBackupBytes(source));

  const templateIds = (await listTemplates(session.store)).map(({ id }) => id);
  expect(templateIds.sort()).toEqual(['other-items', 'other-name', 'stored']);
});
