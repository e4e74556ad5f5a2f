const CHARACTERS_BY_ENTITY: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};
const ENTITIES_BY_CHARACTER = Object.fromEntries(
  Object.entries(CHARACTERS_BY_ENTITY).map(([entity, character]) => [character, `&${entity};`]),
);
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const MAX_CODE_POINT = 0x10ffff;

/** For element text and attribute values. Drops the characters that XML 1.0 cannot represent. */
export function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replace(/[&<>"']/g, (character) => ENTITIES_BY_CHARACTER[character]!);
}

/** Resolves the predefined entities and character references. A DTD's entities stay as text. */
export function unescapeXml(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(
    /&(amp|lt|gt|quot|apos|#\d{1,7}|#x[\da-fA-F]{1,6});/g,
    (reference, name: string) => {
      if (!name.startsWith('#')) return CHARACTERS_BY_ENTITY[name]!;
      const codePoint = Number(`0${name.slice(1)}`);
      return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
    },
  );
}
