import { isAmbiguousDecimal, parseDecimal } from '@cycling/core/decimal';
import { isInRange, type ValueRange, WEIGHT_RANGE_KG } from '@cycling/core/limits';
import { convertFromKg, convertToKg, type WeightUnit } from '@cycling/core/units';
import { z } from 'zod';

export interface NumberRule extends ValueRange {
  /** With its article, as in "Enter an FTP between 50 and 600 watts." */
  readonly noun: string;
  readonly unit?: string;
  readonly isInteger?: boolean;
}

function parseNumberText(text: string, rule: NumberRule, context: z.RefinementCtx): number {
  const value = parseDecimal(text);
  if (isAmbiguousDecimal(text)) {
    context.addIssue(
      `Write ${text.replace(',', '')} or ${text.replace(',', '.')}, so that it is clear which you mean.`,
    );
  } else if (value === null || !isInRange(value, rule)) {
    context.addIssue(
      `Enter ${rule.noun} between ${rule.min} and ${rule.max}${rule.unit ? ` ${rule.unit}` : ''}.`,
    );
  } else if (rule.isInteger && !Number.isInteger(value)) {
    context.addIssue('Enter a whole number.');
  } else {
    return value;
  }
  return z.NEVER;
}

/** From the text of a `NumberField` to a number. Accepts a decimal comma. */
export function createNumberSchema(rule: NumberRule): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseNumberText(text, rule, context));
}

/** Like `createNumberSchema`; empty text is null. */
export function createOptionalNumberSchema(rule: NumberRule): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() ? parseNumberText(text, rule, context) : null));
}

/** From a body weight typed in `unit` to kilograms. */
export function createBodyWeightSchema(unit: WeightUnit): z.ZodType<number, string> {
  return createNumberSchema({
    noun: 'a weight',
    unit,
    min: Math.ceil(convertFromKg(WEIGHT_RANGE_KG.min, unit) * 10) / 10,
    max: Math.floor(convertFromKg(WEIGHT_RANGE_KG.max, unit) * 10) / 10,
  }).transform((weight) => convertToKg(weight, unit));
}
