import { normalizeName } from '@cycling/core/strength/exercise';
import {
  DURATION_RANGE_SEC,
  REP_COUNT_RANGE,
  SET_WEIGHT_RANGE_KG,
} from '@cycling/core/strength/workout';
import { z } from 'zod';
import type { UnitFormatter } from '../../ui/format/units';
import { createNumberSchema, createOptionalNumberSchema } from '../../ui/forms/numberSchema';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export const NAME_SCHEMA = z
  .string()
  .trim()
  .refine((name) => normalizeName(name) !== '', 'Enter a name.');

export const AMOUNT_SCHEMAS = {
  repCount: createNumberSchema({ ...REP_COUNT_RANGE, noun: 'reps', isInteger: true }),
  durationSec: createNumberSchema({ ...DURATION_RANGE_SEC, noun: 'a time', unit: 'seconds' }),
};

/** From text in the rider's unit to kilograms. Empty text is 0 unless `isRequired`. */
export function createSetWeightSchema(
  weight: UnitFormatter,
  isRequired: boolean,
): z.ZodType<number, string> {
  const rule = {
    noun: 'a weight',
    unit: weight.unit,
    min: SET_WEIGHT_RANGE_KG.min,
    max: Math.floor(weight.fromSi(SET_WEIGHT_RANGE_KG.max)),
  };
  const schema: z.ZodType<number | null, string> = isRequired
    ? createNumberSchema(rule)
    : createOptionalNumberSchema(rule);
  return schema.transform((value) => weight.toSi(value ?? 0));
}
