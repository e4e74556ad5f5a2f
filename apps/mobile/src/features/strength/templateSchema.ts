import type { Exercise } from '@cycling/core/strength/exercise';
import { DEFAULT_TARGET, getAmountField, type TemplateItem } from '@cycling/core/strength/workout';
import { z } from 'zod';
import { createNumberSchema } from '../../ui/forms/numberSchema';
import { AMOUNT_SCHEMAS, NAME_SCHEMA } from './fieldSchemas';

const DEFAULT_RANGES = { repCount: { min: 8, max: 12 }, durationSec: { min: 30, max: 60 } };

const ITEM_SCHEMA = z
  .object({
    exercise: z.custom<Exercise>(),
    setCount: createNumberSchema({ noun: 'sets', min: 1, max: 20, isInteger: true }),
    min: z.string(),
    max: z.string(),
    restSec: createNumberSchema({ noun: 'a rest', min: 0, max: 900, isInteger: true }),
  })
  .transform(({ exercise, setCount, restSec, ...boundTexts }, context): TemplateItem => {
    const parseBound = (bound: 'min' | 'max'): number => {
      const { data, error } = AMOUNT_SCHEMAS[getAmountField(exercise)].safeParse(boundTexts[bound]);
      if (error)
        context.addIssue({ code: 'custom', path: [bound], message: error.issues[0]?.message });
      return data ?? NaN;
    };
    const repRange = { min: parseBound('min'), max: parseBound('max') };
    if (repRange.max < repRange.min)
      context.addIssue({
        code: 'custom',
        path: ['max'],
        message: `Enter ${repRange.min} or more.`,
      });
    return { exercise, target: { setCount, repRange, restSec } };
  });

export const TEMPLATE_SCHEMA = z.object({ name: NAME_SCHEMA, items: z.array(ITEM_SCHEMA) });

export function createItemValues(
  exercise: Exercise,
  target = DEFAULT_TARGET,
): z.input<typeof ITEM_SCHEMA> {
  const { min, max } = target.repRange ?? DEFAULT_RANGES[getAmountField(exercise)];
  return {
    exercise,
    setCount: String(target.setCount),
    min: String(min),
    max: String(max),
    restSec: String(target.restSec),
  };
}
