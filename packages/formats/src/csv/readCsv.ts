import { UserFacingError } from '@cycling/core/errors';
import Papa from 'papaparse';

import { countOccurrences } from '../text';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 100;
const HEADER_SEARCH_CHARACTER_COUNT = 100_000;
/** A table is parsed whole. At these limits, its import fits a heap of 512 MB. */
const MAX_CHARACTER_COUNT = 25_000_000;
const MAX_ROW_COUNT = 200_000;
const MAX_CELL_COUNT = 5_000_000;

export interface CsvRow {
  /** From 1, as a spreadsheet numbers it. */
  readonly rowNumber: number;
  /** Trimmed. A row can be shorter or longer than the header. */
  readonly cells: readonly string[];
}

export interface CsvTable {
  /** In the form of `normalizeHeader`. */
  readonly headers: readonly string[];
  /** The non-empty rows above the header, such as a title or `#Units:kg`. */
  readonly preambleRows: readonly CsvRow[];
  /** The non-empty rows below the header. */
  readonly rows: readonly CsvRow[];
  readonly delimiter: string;
}

/** Lower case, with single spaces for underscores and before brackets: `Weight(KG)` is `weight (kg)`. */
export function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([]/g, ' (')
    .replace(/[\s_]+/g, ' ')
    .replace(/\( /g, '(')
    .replace(/ ?[)\]]/g, ')')
    .trim();
}

function assertCount(name: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new UserFacingError(
      `text must contain at most ${maxCount} ${name}`,
      'The table is too large to import. Split it into smaller files.',
    );
  }
}

function assertSeparatorCount(text: string, separator: string, maxCount: number): void {
  assertCount(JSON.stringify(separator), countOccurrences(text, separator, maxCount), maxCount);
}

function parseCells(text: string, delimiter: string, maxRowCount = 0): string[][] {
  // Papa Parse recognizes an opening quote only directly after the delimiter. An unbounded
  // repetition would overflow the stack on a cell of millions of quotes.
  const quotedCellPattern = new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*){0,9999}")`, 'g');
  const unpaddedText = text.includes(' "') ? text.replace(quotedCellPattern, '$1$2') : text;
  return Papa.parse<string[]>(unpaddedText, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    transform: (cell) => cell.trim(),
  }).data;
}

/** A spreadsheet that assumed another delimiter saves a whole line as one quoted cell. */
function unwrapQuotedLine(cells: string[], delimiter: string, minCellCount: number): string[] {
  if (!cells[0]?.includes(delimiter) || cells.slice(1).some(Boolean)) return cells;
  const innerCells = parseCells(cells[0], delimiter, 1)[0] ?? [];
  return innerCells.length >= minCellCount ? innerCells : cells;
}

/** A header that is one quoted cell keeps its own delimiter when a spreadsheet saves the rows with another. */
function findRowDelimiter(
  opening: string,
  headerDelimiter: string,
  headerIndex: number,
  columnCount: number,
): string {
  const parseOpening = (delimiter: string): string[][] =>
    parseCells(opening, delimiter, HEADER_SEARCH_ROW_COUNT);
  if (parseOpening(headerDelimiter)[headerIndex]!.slice(1).some(Boolean)) return headerDelimiter;
  const countFullRows = (delimiter: string): number =>
    parseOpening(delimiter).filter((cells) => cells.length === columnCount).length;
  return DELIMITERS.reduce(
    (best, delimiter) => (countFullRows(delimiter) > countFullRows(best) ? delimiter : best),
    headerDelimiter,
  );
}

function createRows(cellRows: string[][], firstRowNumber: number): CsvRow[] {
  return cellRows.flatMap((cells, index) => {
    const isContent = cells.some(Boolean) && !/^(```\w*|sep=.?)$/i.test(cells[0]!);
    return isContent ? [{ rowNumber: firstRowNumber + index, cells }] : [];
  });
}

/**
 * Reads the table whose header is the first row that `isHeader` accepts. The delimiter is the one
 * that splits that row into the most columns. Returns null when no row near the top is accepted.
 */
export function readCsvTable(
  csvText: string,
  isHeader: (headers: readonly string[]) => boolean,
): CsvTable | null {
  const normalizeLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');
  const opening = normalizeLineEnds(csvText.slice(0, HEADER_SEARCH_CHARACTER_COUNT));
  const [match] = DELIMITERS.flatMap((delimiter) => {
    const candidates = parseCells(opening, delimiter, HEADER_SEARCH_ROW_COUNT).map((cells) =>
      unwrapQuotedLine(cells, delimiter, 2).map(normalizeHeader),
    );
    const headerIndex = candidates.findIndex((headers) => headers.length > 1 && isHeader(headers));
    return headerIndex < 0 ? [] : [{ delimiter, headerIndex, headers: candidates[headerIndex]! }];
  }).sort((first, second) => second.headers.length - first.headers.length);
  if (!match) return null;

  const { headerIndex, headers } = match;
  const delimiter = findRowDelimiter(opening, match.delimiter, headerIndex, headers.length);
  assertCount('characters', csvText.length, MAX_CHARACTER_COUNT);
  assertSeparatorCount(csvText, '"', 2 * MAX_CELL_COUNT);
  assertSeparatorCount(csvText, '\n', MAX_ROW_COUNT);
  assertSeparatorCount(csvText, '\r', MAX_ROW_COUNT);
  assertSeparatorCount(csvText, delimiter, MAX_CELL_COUNT);
  const cellRows = parseCells(normalizeLineEnds(csvText), delimiter);
  const dataRows = cellRows
    .slice(headerIndex + 1)
    .map((cells) => unwrapQuotedLine(cells, delimiter, Math.max(3, headers.length)));
  return {
    headers,
    delimiter,
    preambleRows: createRows(cellRows.slice(0, headerIndex), 1),
    rows: createRows(dataRows, headerIndex + 2),
  };
}

/** One text per row: empty where the row is too short or `columnIndex` is −1. */
export function getColumnTexts(rows: readonly CsvRow[], columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? '');
}
