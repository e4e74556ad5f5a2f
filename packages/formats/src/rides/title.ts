import { normalizeText } from '../text';

export const MAX_TITLE_LENGTH = 100;

export function normalizeTitle(title: string | null | undefined): string | null {
  return normalizeText(title ?? '', MAX_TITLE_LENGTH) || null;
}
