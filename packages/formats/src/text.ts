/** Decodes UTF-8 and drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Stops at `maxCount` + 1, and allocates nothing, so it can check a limit before parsing. */
export function countOccurrences(text: string, searchText: string, maxCount: number): number {
  let occurrenceCount = 0;
  let offset = text.indexOf(searchText);
  for (; offset >= 0 && occurrenceCount <= maxCount; offset = text.indexOf(searchText, offset + 1))
    occurrenceCount++;
  return occurrenceCount;
}

/** One line of at most `maxLength` code points. The copy releases a document that `text` is a slice of. */
export function normalizeText(text: string, maxLength: number): string {
  const line = text.replace(/[\s\0-\x1f]+/g, ' ').trim();
  return Array.from(line.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}
