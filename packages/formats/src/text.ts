/** Decodes UTF-8 and drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Stops at `maxCount` + 1, and allocates nothing, so it can check a limit before parsing. */
export function countOccurrences(text: string, searchText: string, maxCount: number): number {
  let count = 0;
  let offset = text.indexOf(searchText);
  for (; offset >= 0 && count <= maxCount; offset = text.indexOf(searchText, offset + 1)) count++;
  return count;
}
