import { UserFacingError } from '@cycling/core/errors';
import { MAX_ARCHIVE_ENTRY_COUNT } from '@cycling/core/limits';
import { isPlausibleStep } from '@cycling/core/rides/geo';
import { assertSampleCount } from '@cycling/core/rides/samples';
import type { RideType } from '@cycling/core/rides/streams';

import { parseDateColumn, resolveDateTime } from '../csv/dateColumn';
import { parseNumberColumn } from '../csv/numberColumn';
import { type CsvTable, getColumnTexts, readCsvTable } from '../csv/readCsv';
import { createOtherSport, parseSport, type Sport } from './sport';
import { normalizeTitle } from './title';

/** Strava translates the headers and sports into the account's language, but keeps the order. */
const TRANSLATED_COLUMN_INDEXES = { name: 2, type: 3 };
const UTC = { getUtcOffsetMin: (): number => 0 };

/** One row of the `activities.csv` in a Strava bulk export. */
export interface StravaActivity {
  readonly rowNumber: number;
  readonly title: string | null;
  readonly sport: Sport | null;
  /** Relative to the index. Empty for an activity that was entered by hand. */
  readonly filePath: string;
  readonly startAtMs: number | null;
  readonly movingSec: number | null;
  readonly distanceM: number | null;
  /** From 1 to 10. */
  readonly rpe: number | null;
}

/** A ride that was entered by hand, so it has totals but no samples. */
export interface ManualActivity extends Pick<StravaActivity, 'title' | 'distanceM' | 'rpe'> {
  readonly type: RideType;
  readonly startAtMs: number;
  readonly movingSec: number;
}

/** The first exports had headers without the word "activity". */
function findColumn({ headers }: CsvTable, name: string): number {
  return headers.findIndex((header) => header === `activity ${name}` || header === name);
}

function findFileColumnByValues({ rows }: CsvTable): number {
  const isFilePath = (cell: string): boolean => /^activities\/\d+\./.test(cell);
  return rows.find(({ cells }) => cells.some(isFilePath))?.cells.findIndex(isFilePath) ?? -1;
}

/** Null when `csvText` is some other table. */
export function readStravaIndex(csvText: string): StravaActivity[] | null {
  const table =
    readCsvTable(csvText, (headers) => headers.includes('filename')) ??
    readCsvTable(csvText, (headers) => headers.length > 10);
  if (!table) return null;
  const isEnglish = table.headers.includes('filename');
  const fileColumn = isEnglish ? findColumn(table, 'filename') : findFileColumnByValues(table);
  if (fileColumn < 0) return null;

  const { rows, headers, delimiter } = table;
  if (rows.length > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new UserFacingError(
      `rows.length must be at most ${MAX_ARCHIVE_ENTRY_COUNT}, received ${rows.length}`,
      'The index lists more activities than an archive may hold.',
    );
  }
  const getTexts = (name: 'name' | 'type'): string[] =>
    getColumnTexts(rows, isEnglish ? findColumn(table, name) : TRANSLATED_COLUMN_INDEXES[name]);
  const getNumbers = (columnIndex: number): (number | null)[] =>
    parseNumberColumn(getColumnTexts(rows, isEnglish ? columnIndex : -1), delimiter);
  const titles = getTexts('name');
  const sportNames = getTexts('type');
  const dates = parseDateColumn(getColumnTexts(rows, findColumn(table, 'date')));
  const movingSeconds = getNumbers(findColumn(table, 'moving time'));
  const elapsedSeconds = getNumbers(findColumn(table, 'elapsed time'));
  // One Distance column is in the account's kilometres or miles, so the larger is the one in metres.
  const firstDistances = getNumbers(headers.indexOf('distance'));
  const secondDistances = getNumbers(headers.indexOf('distance', headers.indexOf('distance') + 1));
  const exertions = getNumbers(findColumn(table, 'perceived exertion'));

  return rows.map(({ rowNumber, cells }, index) => {
    const sportName = sportNames[index]!;
    const date = dates.status === 'parsed' ? dates.values[index] : null;
    const secondDistance = secondDistances[index];
    const rpe = Math.round(exertions[index] ?? 0);
    return {
      rowNumber,
      title: normalizeTitle(titles[index]),
      sport: parseSport(sportName) ?? (isEnglish && sportName ? createOtherSport(sportName) : null),
      filePath: cells[fileColumn] ?? '',
      startAtMs: date ? resolveDateTime(date, UTC).atMs : null,
      movingSec: movingSeconds[index] || elapsedSeconds[index] || null,
      distanceM: secondDistance ? Math.max(secondDistance, firstDistances[index] ?? 0) : null,
      rpe: rpe >= 1 && rpe <= 10 ? rpe : null,
    };
  });
}

export function toManualActivity(activity: StravaActivity): ManualActivity {
  const { rowNumber, title, sport, startAtMs, distanceM, rpe } = activity;
  const movingSec = Math.round(activity.movingSec ?? 0);
  if (!sport?.isCycling || startAtMs === null || movingSec < 1) {
    throw new UserFacingError(
      `row ${rowNumber} has no filePath, and lacks sport, startAtMs or movingSec`,
      'It has no ride file, and its sport, date or duration cannot be read. Add it by hand.',
    );
  }
  assertSampleCount(movingSec);
  return {
    title,
    type: sport.rideType ?? 'outdoor',
    startAtMs,
    movingSec,
    distanceM: isPlausibleStep(distanceM ?? 0, movingSec) ? distanceM : null,
    rpe,
  };
}
