import { roundToDigits } from '@cycling/core/decimal';
import { isInRange, WEIGHT_RANGE_KG } from '@cycling/core/limits';
import type { TimeZone } from '@cycling/core/time/instant';
import type { LocalDate } from '@cycling/core/time/localDate';
import { convertFromKg, convertToKg, type WeightUnit } from '@cycling/core/units';
import type { WeightReading } from '@cycling/core/weight/duplicates';

import {
  type DateColumn,
  type DateOrder,
  parseDateColumn,
  type ParsedDateTime,
  resolveDateTime,
} from '../csv/dateColumn';
import { formatIsoTime } from '../csv/isoTime';
import { parseNumberColumn, splitUnit } from '../csv/numberColumn';
import { getColumnTexts } from '../csv/readCsv';
import { findWeightUnit } from '../csv/weightUnit';
import { writeCsv } from '../csv/writeCsv';
import { hasRequiredColumns, type WeightColumns, type WeightTable } from './weightTable';

export interface WeightCsvChoices {
  readonly columns?: WeightColumns;
  /** Replaces the unit of the header. A unit in the row itself always holds. */
  readonly weightUnit?: WeightUnit;
  /** Applies only where the dates leave the order open. */
  readonly dateOrder?: DateOrder;
}

export interface WeightCsvResult {
  readonly columns: WeightColumns;
  /** The first choice that is needed and missing. While there is one, no row is read. */
  readonly openQuestion: keyof WeightCsvChoices | null;
  /** Null where every row gives its own unit. */
  readonly unitQuestion: {
    readonly exampleText: string;
    readonly answer: WeightUnit | null;
  } | null;
  /** Null where the dates can be read in only one way. */
  readonly dateQuestion: Extract<DateColumn, { status: 'ambiguous' }> | null;
  /** Oldest first. */
  readonly readings: readonly WeightReading[];
  readonly skippedRows: readonly { readonly rowNumber: number; readonly cause: string }[];
}

interface WeightRow {
  readonly rowNumber: number;
  readonly dateText: string;
  readonly timeText: string;
  readonly numberText: string;
  readonly unitText: string;
}

/** A clock time, or a spreadsheet's fraction of a day. */
const TIME_ONLY_PATTERN = /^(\d{1,2}:\d{2}[\d:.]*\s?([ap]\.?\s?m\.?)?|0[.,]\d+)$/i;
const EMPTY_VALUE_PATTERN = /^([-–—]*|n\/?a|null|none)$/i;

/** Garmin Connect writes each date on a row of its own, above rows that hold only a time. */
function extractRows({ headers, rows }: WeightTable, columns: WeightColumns): WeightRow[] {
  const unitTexts = getColumnTexts(
    rows,
    headers.findIndex((header) => /^(weight )?units?$/.test(header)),
  );
  let headingDateText = '';
  return rows.map(({ rowNumber, cells }, index) => {
    const dateCell = cells[columns.date] ?? '';
    const isTimeOnly = TIME_ONLY_PATTERN.test(dateCell);
    if (!isTimeOnly) headingDateText = dateCell;
    const { numberText, unit } = splitUnit(cells[columns.weight] ?? '');
    return {
      rowNumber,
      dateText: headingDateText,
      timeText: isTimeOnly ? dateCell : (cells[columns.time] ?? ''),
      numberText: EMPTY_VALUE_PATTERN.test(numberText) ? '' : numberText,
      unitText: unit || unitTexts[index]!,
    };
  });
}

function getDateValues(column: DateColumn): (ParsedDateTime | null)[] {
  return column.status === 'parsed' ? column.values : [];
}

function parseTimes(rows: readonly WeightRow[]): (number | null)[] {
  // Any date serves as the carrier of the time; 36526 is 2000-01-01 as a spreadsheet serial.
  const texts = rows.map(({ timeText }) =>
    /^0[.,]/.test(timeText) ? `36526${timeText.slice(1)}` : `2000-01-01 ${timeText}`,
  );
  return getDateValues(parseDateColumn(texts, 'dayFirst')).map(
    (value) => value?.secondOfDay ?? null,
  );
}

function findStatedUnit(
  { headers, preambleRows }: WeightTable,
  columns: WeightColumns,
): WeightUnit | null {
  const unitLine = preambleRows
    .map(({ cells }) => cells.join(' '))
    .find((line) => /^#?\s*units?\b/i.test(line));
  return findWeightUnit(headers[columns.weight] ?? '') ?? findWeightUnit(unitLine ?? '');
}

/** A dated row without a weight is no error: trackers write one row for every day. */
export function decodeWeightTable(
  table: WeightTable,
  choices: WeightCsvChoices,
  timeZone: TimeZone,
  today: LocalDate,
): WeightCsvResult {
  const columns = choices.columns ?? table.detectedColumns;
  const rows = hasRequiredColumns(columns) ? extractRows(table, columns) : [];
  const dateTexts = rows.map(({ dateText }) => dateText);
  const dateColumn = parseDateColumn(dateTexts);
  const dateQuestion = dateColumn.status === 'ambiguous' ? dateColumn : null;
  const tableUnit = choices.weightUnit ?? findStatedUnit(table, columns);
  const unitlessRow = rows.find(
    ({ numberText, unitText }) => /^[\d.,]+$/.test(numberText) && !unitText,
  );
  const unitQuestion = unitlessRow
    ? { exampleText: unitlessRow.numberText, answer: tableUnit }
    : null;
  const readings: WeightReading[] = [];
  const skippedRows: { rowNumber: number; cause: string }[] = [];
  const result = { columns, unitQuestion, dateQuestion, readings, skippedRows };
  if (!hasRequiredColumns(columns)) return { ...result, openQuestion: 'columns' };
  if (unitQuestion && !tableUnit) return { ...result, openQuestion: 'weightUnit' };
  if (dateQuestion && !choices.dateOrder) return { ...result, openQuestion: 'dateOrder' };

  const dates = getDateValues(
    dateQuestion ? parseDateColumn(dateTexts, choices.dateOrder) : dateColumn,
  );
  const times = parseTimes(rows);
  const weights = parseNumberColumn(
    rows.map(({ numberText }) => numberText),
    table.delimiter,
  );

  /** Returns the cause as text where the row is unusable. */
  function decodeRow(
    { dateText, numberText, unitText }: WeightRow,
    index: number,
  ): WeightReading | string {
    const date = dates[index];
    const weight = weights[index] ?? null;
    const unit = unitText ? findWeightUnit(unitText) : tableUnit;
    if (!date) return dateText ? `“${dateText}” is not a date.` : 'It has no date.';
    if (weight === null) return `“${numberText}” is not a number.`;
    if (!unit) return `The unit “${unitText}” is neither kg nor lb.`;
    const weightKg = convertToKg(weight, unit);
    if (!isInRange(weightKg, WEIGHT_RANGE_KG)) {
      return `${weight} ${unit} is outside ${WEIGHT_RANGE_KG.min} to ${WEIGHT_RANGE_KG.max} kg.`;
    }
    const secondOfDay = date.secondOfDay || (times[index] ?? date.secondOfDay);
    const instant = resolveDateTime({ ...date, secondOfDay }, timeZone);
    return instant.localDate > today ? `“${dateText}” is in the future.` : { ...instant, weightKg };
  }

  for (const [index, row] of rows.entries()) {
    if (dates[index] && !row.numberText) continue;
    const decodedRow = decodeRow(row, index);
    if (typeof decodedRow === 'string')
      skippedRows.push({ rowNumber: row.rowNumber, cause: decodedRow });
    else readings.push(decodedRow);
  }
  readings.sort((first, second) => first.atMs - second.atMs);
  return { ...result, openQuestion: null };
}

export function encodeWeightCsv(readings: readonly WeightReading[], unit: WeightUnit): string {
  return writeCsv(
    ['Date', `Weight (${unit})`],
    readings.map((reading) => [
      formatIsoTime(reading),
      roundToDigits(convertFromKg(reading.weightKg, unit), 2),
    ]),
  );
}
