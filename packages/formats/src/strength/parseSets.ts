import { isInRange } from '@cycling/core/limits';
import {
  DURATION_RANGE_SEC,
  REP_COUNT_RANGE,
  SET_RPE_RANGE,
  SET_WEIGHT_RANGE_KG,
  type StrengthSet,
} from '@cycling/core/strength/workout';
import { convertToKg, type WeightUnit } from '@cycling/core/units';

import { parseNumberColumn, splitUnit } from '../csv/numberColumn';
import { findWeightUnit } from '../csv/weightUnit';
import type { StrengthColumn, StrengthTable } from './strengthTable';

const ABSENT_VALUE_PATTERN = /^(|[-–—]|n\/?a|null|none|nan)$/i;
const WARM_UP_PATTERN = /^(w|warm[ _-]?up)$/i;

type ParsedSet = StrengthSet | { readonly cause: string };

/** True for text such as "n/a", which a spreadsheet or a person writes where there is no value. */
export function isPlaceholder(text: string): boolean {
  return text !== '' && ABSENT_VALUE_PATTERN.test(text);
}

/** 0 for an absent value and NaN for an unreadable one. */
function parseAmounts(texts: readonly string[], delimiter: string): number[] {
  return parseNumberColumn(texts, delimiter).map(
    (value, index) => value ?? (ABSENT_VALUE_PATTERN.test(texts[index]!) ? 0 : NaN),
  );
}

/** One result per row. Null when a weight states no unit and `defaultUnit` is undefined. */
export function parseSets(
  { columns, delimiter, weightHeader }: StrengthTable,
  defaultUnit: WeightUnit | undefined,
): ParsedSet[] | null {
  const weightCells = columns.weight.map(splitUnit);
  const weights = parseAmounts(
    weightCells.map(({ numberText }) => numberText),
    delimiter,
  );
  const unitTexts = weightCells.map(
    ({ unit }, index) => unit || columns.weightUnit[index]!.replace(ABSENT_VALUE_PATTERN, ''),
  );
  const columnUnit = findWeightUnit(weightHeader) ?? defaultUnit;
  // A row without an exercise, such as a total, is left out whatever its unit.
  const lacksUnit = weights.some(
    (weight, index) => weight > 0 && !unitTexts[index] && columns.exercise[index],
  );
  if (!columnUnit && lacksUnit) return null;

  const repCounts = parseAmounts(columns.reps, delimiter);
  const durationsSec = parseAmounts(columns.seconds, delimiter);
  const rpes = parseAmounts(columns.rpe, delimiter);
  return weights.map((weight, index) => {
    const rejectCell = (column: StrengthColumn, expectedText: string): ParsedSet => ({
      cause: `“${columns[column][index]}” is not ${expectedText}.`,
    });
    const unit = unitTexts[index] ? findWeightUnit(unitTexts[index]) : columnUnit;
    if (weight > 0 && !unit) return { cause: `The unit “${unitTexts[index]}” is not kg or lb.` };
    const set = {
      isWarmUp: WARM_UP_PATTERN.test(columns.setType[index]!),
      weightKg: convertToKg(weight, unit ?? 'kg'),
      repCount: repCounts[index]!,
      durationSec: durationsSec[index]!,
      rpe: rpes[index] === 0 ? null : rpes[index]!,
    };
    if (!isInRange(set.weightKg, SET_WEIGHT_RANGE_KG))
      return rejectCell('weight', `a weight from 0 to ${SET_WEIGHT_RANGE_KG.max} kg`);
    if (
      set.repCount !== 0 &&
      !(Number.isInteger(set.repCount) && isInRange(set.repCount, REP_COUNT_RANGE))
    )
      return rejectCell('reps', `a whole number of reps up to ${REP_COUNT_RANGE.max}`);
    if (set.durationSec !== 0 && !isInRange(set.durationSec, DURATION_RANGE_SEC))
      return rejectCell('seconds', 'a time in seconds of up to a day');
    if (set.rpe !== null && !isInRange(set.rpe, SET_RPE_RANGE))
      return rejectCell('rpe', 'an RPE from 1 to 10');
    return set.repCount + set.durationSec > 0
      ? set
      : { cause: 'The set has neither reps nor a time.' };
  });
}
