import { UserFacingError } from '@cycling/core/errors';

import { parseDateColumn } from '../csv/dateColumn';
import {
  type CsvRow,
  type CsvTable,
  getColumnTexts,
  normalizeHeader,
  readCsvTable,
} from '../csv/readCsv';

/** Column indexes; −1 where there is none. */
export interface WeightColumns {
  readonly date: number;
  readonly time: number;
  readonly weight: number;
}

export interface WeightTable extends CsvTable {
  readonly detectedColumns: WeightColumns;
}

const MAX_ROW_COUNT = 50_000;
const DATE_HEADER_PATTERN =
  /^#?((measure(ment)?|record(ed)?|start) ?)?(date|datum|fecha|data|dato|päivämäärä|дата|日期|日付)(\W*(and )?time)?( \(.*\))?$/;
const TIME_HEADER_PATTERN =
  /^#?((measure(ment)? )?time(stamp| of measurement)?|(measured|recorded) at|(uhr)?zeit|heure|h?ora|tijd|tid|время|时间)( \(.*\))?$/;
const WEIGHT_HEADER_PATTERN =
  /^((body ?|scale |körper)?(weight|gewicht)|body ?mass|poids|peso|v[ie]kt|vægt|paino|waga|вес|体重)( \(.*\)| ?(in )?(kgs?|lbs?|kilograms|pounds))?$/;
const STRENGTH_HEADER_PATTERN = /^(reps|repetitions|exercise( name| title)?)$/;
const PERSON_HEADER_PATTERN = /^(user( ?name| ?id)?|name|person|profile|family members?)$/;

function detectColumns(headers: readonly string[]): WeightColumns {
  const [date, time, weight] = [
    DATE_HEADER_PATTERN,
    TIME_HEADER_PATTERN,
    WEIGHT_HEADER_PATTERN,
  ].map((pattern) => headers.findIndex((header) => pattern.test(header))) as [
    number,
    number,
    number,
  ];
  const dateOrDay = date < 0 && time < 0 ? headers.indexOf('day') : date;
  return dateOrDay < 0 ? { date: time, time: -1, weight } : { date: dateOrDay, time, weight };
}

export function hasRequiredColumns({ date, weight }: WeightColumns): boolean {
  return date >= 0 && weight >= 0;
}

/** The non-empty cells of a row without any digit; 0 for other rows. */
function countLabels({ cells }: CsvRow): number {
  return cells.some((cell) => /\d/.test(cell)) ? 0 : cells.filter(Boolean).length;
}

/** Fitbit puts further tables, each with a title and a header, below the weights. */
function omitOtherTables({ headers, rows }: CsvTable, columns: WeightColumns): CsvRow[] {
  const ownRows: CsvRow[] = [];
  let isOwnTable = true;
  for (const [index, row] of rows.entries()) {
    const followsTitle = index > 1 && countLabels(rows[index - 1]!) === 1;
    const repeatsDateHeader = (): boolean =>
      normalizeHeader(row.cells[columns.date] ?? '') === headers[columns.date];
    if (countLabels(row) < 2 || !(followsTitle || repeatsDateHeader())) {
      if (isOwnTable) ownRows.push(row);
      continue;
    }
    if (isOwnTable && followsTitle) ownRows.pop();
    isOwnTable = normalizeHeader(row.cells[columns.weight] ?? '') === headers[columns.weight];
    if (!isOwnTable && hasRequiredColumns(detectColumns(row.cells.map(normalizeHeader)))) {
      throw new UserFacingError(
        `rowNumber ${row.rowNumber} is a weight header that differs from the first`,
        `Row ${row.rowNumber} starts a second weight table with other columns. Save each table as its own file.`,
      );
    }
  }
  return ownRows;
}

/** A table whose header is unknown or absent, for the rider to pick its columns. */
function readUnknownTable(csvText: string): WeightTable | null {
  const table = readCsvTable(csvText, (headers) => headers.filter(Boolean).length > 1);
  if (!table) return null;
  const firstCells = parseDateColumn(table.headers);
  if (firstCells.status === 'parsed' && !firstCells.values.some(Boolean)) {
    return { ...table, detectedColumns: detectColumns(table.headers) };
  }
  const rowNumber = (table.preambleRows.at(-1)?.rowNumber ?? 0) + 1;
  return {
    ...table,
    headers: table.headers.map((_, index) => `column ${index + 1}`),
    rows: [{ rowNumber, cells: table.headers }, ...table.rows],
    detectedColumns: { date: -1, time: -1, weight: -1 },
  };
}

function assertBodyWeightTable({ headers, rows }: CsvTable): void {
  if (headers.some((header) => STRENGTH_HEADER_PATTERN.test(header))) {
    throw new UserFacingError(
      'headers name exercises or repetitions',
      'This file is a strength log: its weights are lifts, not body weights.',
    );
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new UserFacingError(
      `rows.length must be at most ${MAX_ROW_COUNT}, received ${rows.length}`,
      `The file has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
    );
  }
  const personIndex = headers.findIndex((header) => PERSON_HEADER_PATTERN.test(header));
  const personCount = new Set(
    getColumnTexts(rows, personIndex)
      .filter(Boolean)
      .map((name) => name.toLowerCase()),
  ).size;
  if (personCount > 1) {
    throw new UserFacingError(
      `column ${personIndex} must name one person, received ${personCount}`,
      `The column “${headers[personIndex]}” names ${personCount} people. Delete the rows that are not yours, then import the file again.`,
    );
  }
}

/** Null when `csvText` is no table. */
export function readWeightTable(csvText: string): WeightTable | null {
  const knownTable = readCsvTable(csvText, (headers) => hasRequiredColumns(detectColumns(headers)));
  const detectedColumns = detectColumns(knownTable?.headers ?? []);
  const table = knownTable
    ? { ...knownTable, detectedColumns, rows: omitOtherTables(knownTable, detectedColumns) }
    : readUnknownTable(csvText);
  if (table) assertBodyWeightTable(table);
  return table;
}
