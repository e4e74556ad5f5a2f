import { UserFacingError } from '@cycling/core/errors';

import { getColumnTexts, normalizeHeader, readCsvTable } from '../csv/readCsv';

/** The headers of Strong on iOS and Android, of Hevy, and of this app's export. */
const HEADER_PATTERNS = {
  start: /^(date|start time)$/,
  end: /^end time$/,
  workoutNumber: /^workout #$/,
  title: /^(workout name|title)$/,
  workoutDuration: /^(workout )?duration( \(sec\))?$/,
  workoutNote: /^(workout notes|description)$/,
  exercise: /^exercise( name| title)?$/,
  exerciseNote: /^(exercise )?notes$/,
  kind: /^exercise type$/,
  muscleGroup: /^muscle group$/,
  equipment: /^equipment$/,
  setType: /^set (order|type)$/,
  weight: /^weight( \(?(kgs?|lbs?)\)?)?$/,
  weightUnit: /^(weight )?unit$/,
  reps: /^reps$/,
  seconds: /^(duration )?seconds$/,
  rpe: /^rpe$/,
};

export type StrengthColumn = keyof typeof HEADER_PATTERNS;

const REQUIRED_COLUMN_NAMES = [
  ['start', 'date'],
  ['exercise', 'exercise name'],
  ['weight', 'weight'],
  ['reps', 'reps'],
] as const;

export interface StrengthTable {
  readonly delimiter: string;
  readonly weightHeader: string;
  readonly rowNumbers: readonly number[];
  /** One text per row; all empty where the file lacks the column. */
  readonly columns: Readonly<Record<StrengthColumn, readonly string[]>>;
}

/** Null when `csvText` has no header with an exercise or reps column. */
export function readStrengthTable(csvText: string): StrengthTable | null {
  const findColumnIndex = (headers: readonly string[], column: StrengthColumn): number =>
    headers.findIndex((header) => HEADER_PATTERNS[column].test(header));
  const table = readCsvTable(
    csvText,
    (headers) =>
      (findColumnIndex(headers, 'exercise') >= 0 || findColumnIndex(headers, 'reps') >= 0) &&
      REQUIRED_COLUMN_NAMES.filter(([column]) => findColumnIndex(headers, column) >= 0).length > 1,
  );
  if (!table) return null;

  const { headers, delimiter } = table;
  for (const [column, name] of REQUIRED_COLUMN_NAMES) {
    if (findColumnIndex(headers, column) >= 0) continue;
    throw new UserFacingError(
      `headers must contain the ${column} column, received ${headers.join(', ')}`,
      `The file has no ${name} column. Export it again from Strong or Hevy.`,
    );
  }
  // Concatenated exports repeat the header.
  const repsIndex = findColumnIndex(headers, 'reps');
  const rows = table.rows.filter(({ cells }) => normalizeHeader(cells[repsIndex] ?? '') !== 'reps');
  const columns = Object.fromEntries(
    (Object.keys(HEADER_PATTERNS) as StrengthColumn[]).map((column) => [
      column,
      getColumnTexts(rows, findColumnIndex(headers, column)),
    ]),
  ) as Record<StrengthColumn, string[]>;
  return {
    delimiter,
    columns,
    weightHeader: headers[findColumnIndex(headers, 'weight')]!,
    rowNumbers: rows.map(({ rowNumber }) => rowNumber),
  };
}
