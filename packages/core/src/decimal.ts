const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const DIGIT_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Parses a number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** True for text such as "1,000", whose comma may be a decimal or a thousands separator. */
export function isAmbiguousDecimal(text: string): boolean {
  return DIGIT_GROUP_PATTERN.test(text.trim());
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}
