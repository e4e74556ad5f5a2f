import { UserFacingError } from '@cycling/core/errors';
import { BUILT_IN_TEMPLATES } from '@cycling/core/strength/builtInTemplates';
import type { StrengthTemplate } from '@cycling/core/strength/workout';
import {
  deleteTemplate,
  listTemplates,
  upsertTemplate,
} from '../../storage/strength/templateRepository';
import type { RiderContext } from '../riderContext';

export interface ListedTemplate extends StrengthTemplate {
  readonly isBuiltIn: boolean;
}

/** The rider's own first. */
export async function loadTemplates({ store }: RiderContext): Promise<ListedTemplate[]> {
  return [...(await listTemplates(store)), ...BUILT_IN_TEMPLATES].map((template) => ({
    ...template,
    isBuiltIn: BUILT_IN_TEMPLATES.includes(template),
  }));
}

/** Adds a template, or replaces that of `id`. */
export async function saveTemplate(
  { store, services }: RiderContext,
  template: Omit<StrengthTemplate, 'id'>,
  id = services.generateId(),
): Promise<void> {
  if (template.items.length === 0)
    throw new UserFacingError('items is empty', 'Add at least one exercise.');
  await upsertTemplate(store, { ...template, id });
}

export function removeTemplate({ store }: RiderContext, id: string): Promise<void> {
  return deleteTemplate(store, id);
}
