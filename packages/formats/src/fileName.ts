/** At 4 bytes a character, this stays below the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
const UNSAFE_CHARACTERS_PATTERN =
  /[\0-\x2f:-@[-^`{-\xa0\u200e\u200f\u2028-\u202e\u2066-\u2069\ud800-\udfff]+/gu;

/** Replaces ASCII punctuation, spaces and control characters, so the rider's text is never a path. */
export function createFileName(text: string, extension: string): string {
  const characters = Array.from(text.replace(UNSAFE_CHARACTERS_PATTERN, '-'));
  const stem = characters.slice(0, MAX_STEM_LENGTH).join('').replace(/^-|-$/g, '');
  return `${stem || 'export'}.${extension}`;
}
