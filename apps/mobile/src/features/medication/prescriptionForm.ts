import {
  DOSE_RANGE_MG,
  HALF_LIFE_RANGE_H,
  INTERVAL_RANGE_DAYS,
  type Prescription,
} from '@cycling/core/medication/medication';
import { getWeekdayIndex, type LocalDate } from '@cycling/core/time/localDate';
import { z } from 'zod';
import { createNumberSchema } from '../../ui/forms/numberSchema';
import type { ZodForm } from '../../ui/forms/useZodForm';

export const doseSchema = createNumberSchema({ ...DOSE_RANGE_MG, noun: 'a dose', unit: 'mg' });

export const prescriptionSchema = z
  .object({
    name: z.string().trim().min(1, 'Choose a product or enter a name.'),
    form: z.literal(['injection', 'oral']),
    intervalDays: createNumberSchema({
      ...INTERVAL_RANGE_DAYS,
      noun: 'an interval',
      unit: 'days',
      isInteger: true,
    }),
    halfLifeH: createNumberSchema({ ...HALF_LIFE_RANGE_H, noun: 'a half-life', unit: 'hours' }),
    /** Null until the rider picks one: it then follows the start date. */
    weekdayIndex: z.number().nullable(),
    minuteOfDay: z.number(),
    steps: z
      .array(z.object({ fromDate: z.iso.date(), doseMg: doseSchema }))
      .superRefine((steps, context) => {
        for (const [index, { fromDate }] of steps.entries()) {
          if (index === 0 || fromDate > steps[index - 1]!.fromDate) continue;
          context.addIssue({
            code: 'custom',
            path: [index, 'fromDate'],
            message: 'Choose a date after the step above.',
          });
        }
      }),
  })
  .transform((values): Prescription => ({
    ...values,
    weekdayIndex:
      values.intervalDays % 7 === 0
        ? (values.weekdayIndex ?? getWeekdayIndex(values.steps[0]!.fromDate))
        : null,
  }));

type PrescriptionValues = z.input<typeof prescriptionSchema>;

export type PrescriptionForm = ZodForm<PrescriptionValues, Prescription>;

export function createPrescriptionValues(
  prescription: Prescription | undefined,
  today: LocalDate,
): PrescriptionValues {
  return {
    name: prescription?.name ?? '',
    form: prescription?.form ?? 'injection',
    intervalDays: String(prescription?.intervalDays ?? 7),
    halfLifeH: String(prescription?.halfLifeH ?? ''),
    weekdayIndex: prescription?.weekdayIndex ?? null,
    minuteOfDay: prescription?.minuteOfDay ?? 8 * 60,
    steps: prescription?.steps.map(({ fromDate, doseMg }) => ({
      fromDate,
      doseMg: String(doseMg),
    })) ?? [{ fromDate: today, doseMg: '' }],
  };
}
