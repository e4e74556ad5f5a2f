import { FTP_RANGE_W, MAX_HR_RANGE, RESTING_HR_RANGE } from '@cycling/core/limits';
import type { Sex, ThresholdKind } from '@cycling/core/rider/thresholds';
import { z } from 'zod';
import type { ChoiceOption } from '../../ui/Choice';
import type { Term } from '../../ui/Explained';
import { createNumberSchema, type NumberRule } from '../../ui/forms/numberSchema';
import { TERMS } from '../../ui/glossary';

interface ThresholdField extends NumberRule {
  readonly label: string;
  readonly symbol: string;
  readonly term: Term;
}

const HR_FIELD = { unit: 'bpm', symbol: 'bpm', isInteger: true };

export const THRESHOLD_FIELDS: Record<ThresholdKind, ThresholdField> = {
  ftpW: {
    ...FTP_RANGE_W,
    label: 'FTP',
    noun: 'an FTP',
    unit: 'watts',
    symbol: 'W',
    isInteger: true,
    term: TERMS.ftp,
  },
  maxHr: {
    ...HR_FIELD,
    ...MAX_HR_RANGE,
    label: 'Max heart rate',
    noun: 'a max heart rate',
    term: TERMS.maxHr,
  },
  restingHr: {
    ...HR_FIELD,
    ...RESTING_HR_RANGE,
    label: 'Resting heart rate',
    noun: 'a resting heart rate',
    term: TERMS.restingHr,
  },
  lthr: {
    ...HR_FIELD,
    min: RESTING_HR_RANGE.min,
    max: MAX_HR_RANGE.max,
    label: 'Threshold heart rate',
    noun: 'a threshold heart rate',
    term: TERMS.lthr,
  },
};

export const SEX_OPTIONS: ChoiceOption<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unspecified', label: 'Not given' },
];

export const SEX_HINT = 'Used only to weigh training load from heart rate.';

export function createPersonalFields(currentYear: number): {
  birthYear: z.ZodType<number, string>;
  sex: z.ZodType<Sex, Sex>;
} {
  return {
    birthYear: createNumberSchema({
      noun: 'a year',
      min: currentYear - 110,
      max: currentYear - 10,
      isInteger: true,
    }),
    sex: z.literal(SEX_OPTIONS.map(({ value }) => value)),
  };
}
