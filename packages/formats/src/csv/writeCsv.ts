import Papa from 'papaparse';

export type CsvValue = string | number | null;

// Papa Parse's default pattern misses a formula that spans several lines.
const FORMULA_PREFIX_PATTERN = /^'*[=+\-@\t\r]/;

/** RFC 4180 text. A string that a spreadsheet would evaluate gets a leading apostrophe. */
export function writeCsv(
  headers: readonly string[],
  rows: readonly (readonly CsvValue[])[],
): string {
  return `${Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PREFIX_PATTERN })}\r\n`;
}

/** Removes the apostrophe that `writeCsv` adds, for importers of the app's own exports. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX_PATTERN.test(cell) ? cell.slice(1) : cell;
}
