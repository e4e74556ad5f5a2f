import { UserFacingError } from '@cycling/core/errors';

const DECIMAL_POINT_PATTERN = /^[+-]?(([1-9]\d{0,2}([, ']\d{3})+|\d+)(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const DECIMAL_COMMA_PATTERN = /^[+-]?(([1-9]\d{0,2}([. ']\d{3})+|\d+)(,\d*)?|,\d+)(e[+-]?\d+)?$/i;
const MAX_NUMBER_LENGTH = 40;

interface NumberReadings {
  readonly withPoint: number | null;
  readonly withComma: number | null;
}

function toFiniteNumber(text: string): number | null {
  const value = Number(text);
  return Number.isFinite(value) ? value : null;
}

function readNumber(cell: string): NumberReadings {
  const text =
    cell.length > MAX_NUMBER_LENGTH
      ? ''
      : cell.normalize('NFKC').replace('−', '-').replace(/’/g, "'").trim();
  return {
    withPoint: DECIMAL_POINT_PATTERN.test(text) ? toFiniteNumber(text.replace(/[, ']/g, '')) : null,
    withComma: DECIMAL_COMMA_PATTERN.test(text)
      ? toFiniteNumber(text.replace(/[. ']/g, '').replace(',', '.'))
      : null,
  };
}

/**
 * Parses a column with a decimal point or comma, digit groups or exponents. An empty or
 * non-numeric text gives null. The column's other values decide what "1,234" means; without any,
 * a comma as the table's `delimiter` implies a decimal point for "1.234". Otherwise it throws.
 */
export function parseNumberColumn(texts: readonly string[], delimiter: string): (number | null)[] {
  const readings = texts.map(readNumber);
  const usesPoint = readings.some(
    ({ withPoint, withComma }) => withPoint !== null && withComma === null,
  );
  const usesComma = readings.some(
    ({ withPoint, withComma }) => withComma !== null && withPoint === null,
  );
  return readings.map(({ withPoint, withComma }, index) => {
    if (withPoint === null || withComma === null || withPoint === withComma) {
      return withPoint ?? withComma;
    }
    if (usesPoint !== usesComma) return usesPoint ? withPoint : withComma;
    const text = texts[index]!;
    if (delimiter === ',' && text.includes('.')) return withPoint;
    throw new UserFacingError(
      `texts[${index}] has an ambiguous decimal separator: ${text}`,
      `The number “${text}” could mean ${withPoint} or ${withComma}. Save the file with two decimal places and no thousands separators, then import it again.`,
    );
  });
}

/** Splits "80.5 KG" into "80.5" and "kg". `unit` is empty when the text ends in none. */
export function splitUnit(text: string): { numberText: string; unit: string } {
  const match = /\d\s?([a-z%]{1,10})\.?$/i.exec(text);
  return match
    ? { numberText: text.slice(0, match.index + 1), unit: match[1]!.toLowerCase() }
    : { numberText: text, unit: '' };
}
