import { groupBy } from '@cycling/core/collections';
import { UserFacingError } from '@cycling/core/errors';
import { clamp } from '@cycling/core/limits';
import {
  EQUIPMENT_TYPES,
  type Exercise,
  EXERCISE_KINDS,
  MUSCLE_GROUPS,
  normalizeName,
} from '@cycling/core/strength/exercise';
import {
  DEFAULT_TARGET,
  DEFAULT_WORKOUT_TITLE,
  DURATION_RANGE_SEC,
  type StrengthSet,
  type StrengthWorkout,
} from '@cycling/core/strength/workout';
import type { TimeZone } from '@cycling/core/time/instant';
import { SECONDS_PER_HOUR } from '@cycling/core/time/localDate';
import type { WeightUnit } from '@cycling/core/units';

import {
  type DateColumn,
  type DateOrder,
  parseDateColumn,
  type ParsedDateTime,
  resolveDateTime,
} from '../csv/dateColumn';
import { unescapeFormula } from '../csv/writeCsv';
import { inferExercise } from './inferExercise';
import { isPlaceholder, parseSets } from './parseSets';
import { readStrengthTable, type StrengthColumn } from './strengthTable';

const MAX_WORKOUT_SET_COUNT = 1000;
/** Keeps a stored row within a page of a backup. */
const MAX_TEXT_LENGTH = 10_000;
/** Strong lists rest timers and notes as rows between the sets. */
const ANNOTATION_PATTERN = /^(rest timer|note)$/i;

export interface StrengthCsvOptions {
  /** Applies to the weights that state no unit. */
  readonly weightUnit?: WeightUnit;
  readonly dateOrder?: DateOrder;
}

export interface ImportedWorkout extends Omit<StrengthWorkout, 'id'> {
  readonly hasStartTime: boolean;
}

export interface SkippedRow {
  readonly rowNumber: number;
  readonly cause: string;
}

export type StrengthCsvQuestion =
  { readonly status: 'needsWeightUnit' } | Extract<DateColumn, { status: 'ambiguous' }>;

type StrengthCsv =
  | StrengthCsvQuestion
  | {
      readonly status: 'parsed';
      readonly workouts: ImportedWorkout[];
      readonly skippedRows: SkippedRow[];
    };

interface ParsedRow {
  readonly rowNumber: number;
  readonly start: ParsedDateTime;
  readonly end: ParsedDateTime | null;
  readonly exerciseKey: string;
  /** Null in an annotation row. */
  readonly set: StrengthSet | null;
  readonly getText: (column: StrengthColumn) => string;
}

function groupRows(rows: readonly ParsedRow[], getKey: (row: ParsedRow) => string): ParsedRow[][] {
  return [...groupBy(rows, getKey).values()].filter((group) => group.some(({ set }) => set));
}

function groupByExercise(rows: readonly ParsedRow[]): ParsedRow[][] {
  return groupRows(rows, ({ exerciseKey }) => exerciseKey);
}

function collectSets(rows: readonly ParsedRow[]): StrengthSet[] {
  return rows.flatMap(({ set }) => set ?? []);
}

function joinNotes(rows: readonly ParsedRow[], column: StrengthColumn): string {
  return [...new Set(rows.map(({ getText }) => getText(column)))]
    .filter(Boolean)
    .join('\n')
    .slice(0, MAX_TEXT_LENGTH);
}

/** Reads "1h 26m", "21min", "1:26:00" or a number of seconds. Other text gives 0. */
function parseDurationSec(cell: string): number {
  const text = cell
    .slice(0, 40)
    .toLowerCase()
    .replace(/(\d)[.,'\s](?=\d{3}\b)/g, '$1');
  const clockParts = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(text)?.slice(1);
  const [hours = 0, minutes = 0, seconds = 0] =
    clockParts ??
    [/(\d+) ?h/, /(\d+) ?m/, /(\d+)(?:[.,]\d+)? ?(?:s|$)/].map(
      (pattern) => pattern.exec(text)?.[1],
    );
  return Number(hours) * SECONDS_PER_HOUR + Number(minutes) * 60 + Number(seconds);
}

function createExerciseFromRows(rows: readonly ParsedRow[]): Exercise {
  const { getText } = rows[0]!;
  const findOption = <T extends string>(
    column: StrengthColumn,
    options: readonly T[],
  ): T | undefined =>
    options.find((option) => normalizeName(option) === normalizeName(getText(column)));
  return inferExercise(
    {
      name: getText('exercise'),
      kind: findOption('kind', EXERCISE_KINDS),
      muscleGroup: findOption('muscleGroup', MUSCLE_GROUPS),
      equipment: findOption('equipment', EQUIPMENT_TYPES),
    },
    collectSets(rows),
  );
}

function createWorkouts(
  allRows: readonly ParsedRow[],
  exercises: ReadonlyMap<string, Exercise>,
  timeZone: TimeZone,
): ImportedWorkout[] {
  const getWorkoutKey = ({ start, getText }: ParsedRow): string =>
    [
      start.localDate,
      start.secondOfDay || normalizeName(getText('title')),
      getText('workoutNumber'),
    ].join(' ');

  return groupRows(allRows, getWorkoutKey).map((rows) => {
    const { start, end, getText } = rows[0]!;
    const setCount = collectSets(rows).length;
    if (setCount > MAX_WORKOUT_SET_COUNT) {
      throw new UserFacingError(
        `setCount must be at most ${MAX_WORKOUT_SET_COUNT}, received ${setCount}`,
        `The workout of ${start.localDate} has more than the limit of ${MAX_WORKOUT_SET_COUNT} sets.`,
      );
    }
    const instant = resolveDateTime(start, timeZone);
    const durationSec = end
      ? (resolveDateTime(end, timeZone).atMs - instant.atMs) / 1000
      : parseDurationSec(getText('workoutDuration'));
    return {
      ...instant,
      hasStartTime: start.secondOfDay !== null,
      title: getText('title') || DEFAULT_WORKOUT_TITLE,
      note: joinNotes(rows, 'workoutNote'),
      durationSec: clamp(Math.round(durationSec), 0, DURATION_RANGE_SEC.max),
      entries: groupByExercise(rows).map((entryRows) => ({
        exercise: exercises.get(entryRows[0]!.exerciseKey)!,
        target: DEFAULT_TARGET,
        note: joinNotes(entryRows, 'exerciseNote'),
        sets: collectSets(entryRows),
      })),
    };
  });
}

/** Reads an export of Strong, Hevy or this app. Null when `csvText` is another kind of file. */
export function readStrengthCsv(
  csvText: string,
  timeZone: TimeZone,
  { weightUnit, dateOrder }: StrengthCsvOptions = {},
): StrengthCsv | null {
  const table = readStrengthTable(csvText);
  if (!table) return null;
  const { columns, rowNumbers } = table;
  const sets = parseSets(table, weightUnit);
  if (!sets) return { status: 'needsWeightUnit' };
  const dates = parseDateColumn([...columns.start, ...columns.end], dateOrder);
  if (dates.status === 'ambiguous') return dates;

  const skippedRows: SkippedRow[] = [];
  const rows = sets.flatMap((set, index): ParsedRow[] => {
    const rowNumber = rowNumbers[index]!;
    const skipRow = (cause: string): ParsedRow[] => {
      skippedRows.push({ rowNumber, cause });
      return [];
    };
    const getText = (column: StrengthColumn): string =>
      unescapeFormula(columns[column][index]!.slice(0, MAX_TEXT_LENGTH));
    const start = dates.values[index];
    const exerciseKey = normalizeName(getText('exercise'));
    if (!start)
      return skipRow(
        getText('start') ? `“${getText('start')}” is not a date.` : 'The date is missing.',
      );
    if (!exerciseKey) return skipRow('The exercise name is missing.');
    const end = dates.values[sets.length + index] ?? null;
    const row = { rowNumber, start, end, exerciseKey, getText };
    if (ANNOTATION_PATTERN.test(getText('setType'))) return [{ ...row, set: null }];
    return 'cause' in set ? skipRow(set.cause) : [{ ...row, set }];
  });

  const exercises = new Map(
    groupByExercise(rows).map((group) => [group[0]!.exerciseKey, createExerciseFromRows(group)]),
  );
  // A placeholder means no added weight, except in a weighted exercise, where the load is unknown.
  const validRows = rows.filter(({ rowNumber, set, exerciseKey, getText }) => {
    if (!set || !isPlaceholder(getText('weight'))) return true;
    const { kind, name } = exercises.get(exerciseKey)!;
    if (kind !== 'weighted') return true;
    skippedRows.push({ rowNumber, cause: `“${getText('weight')}” is not a weight for ${name}.` });
    return false;
  });
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);

  const workouts = createWorkouts(validRows, exercises, timeZone);
  if (workouts.length > 0) return { status: 'parsed', workouts, skippedRows };
  const detail = skippedRows[0] ? ` Row ${skippedRows[0].rowNumber}: ${skippedRows[0].cause}` : '';
  throw new UserFacingError(
    `csvText has no valid set in ${sets.length} rows`,
    `The file holds no sets that can be imported.${detail}`,
  );
}
