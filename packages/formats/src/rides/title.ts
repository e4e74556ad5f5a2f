export const MAX_TITLE_LENGTH = 100;

/** One line of at most 100 characters. The copy also releases the document that `title` is a slice of. */
export function normalizeTitle(title: string | null | undefined): string | null {
  const characters = Array.from(
    (title ?? '')
      .slice(0, 10 * MAX_TITLE_LENGTH)
      .replace(/[\s\0-\x1f]+/g, ' ')
      .trim(),
  );
  return characters.slice(0, MAX_TITLE_LENGTH).join('') || null;
}
