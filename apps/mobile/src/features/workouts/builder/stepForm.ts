import {
  CADENCE_RANGE_RPM,
  MAX_WORKOUT_DURATION_SEC,
  POWER_TARGET_RANGES,
  type PowerTarget,
  type StepTarget,
  type WorkoutStep,
} from '@cycling/core/workouts/workout';
import { z } from 'zod';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  type NumberRule,
} from '../../../ui/forms/numberSchema';

/** Holds the fields of every target type, so that switching types loses no input. */
interface StepFormValues {
  minutes: string;
  seconds: string;
  cadenceRpm: string;
  target: {
    type: StepTarget['type'];
    start: string;
    end: string;
    powerZone: number;
    hrZone: number;
  };
}

const POWER_RULES: Record<PowerTarget['type'], NumberRule> = {
  pctFtp: { ...POWER_TARGET_RANGES.pctFtp, noun: 'a target', unit: '%' },
  watts: { ...POWER_TARGET_RANGES.watts, noun: 'a target', unit: 'watts' },
};
const DEFAULT_ZONE_INDEX = 1;

const TARGET_SCHEMA = z
  .custom<StepFormValues['target']>()
  .transform(({ type, ...values }, context): StepTarget => {
    if (type === 'free') return { type };
    if (type === 'powerZone' || type === 'hrZone') return { type, zoneIndex: values[type] };
    const rule = POWER_RULES[type];
    const { data, error } = z
      .object({ start: createNumberSchema(rule), end: createOptionalNumberSchema(rule) })
      .safeParse(values);
    if (data) return { type, start: data.start, end: data.end ?? data.start };
    for (const { path, message } of error.issues)
      context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  });

export const STEP_SCHEMA: z.ZodType<WorkoutStep, StepFormValues> = z
  .object({
    minutes: createOptionalNumberSchema({
      noun: 'minutes',
      min: 0,
      max: MAX_WORKOUT_DURATION_SEC / 60,
    }),
    seconds: createOptionalNumberSchema({ noun: 'seconds', min: 0, max: 3600, isInteger: true }),
    cadenceRpm: createOptionalNumberSchema({
      ...CADENCE_RANGE_RPM,
      noun: 'a cadence',
      unit: 'rpm',
      isInteger: true,
    }),
    target: TARGET_SCHEMA,
  })
  .transform(({ minutes, seconds, cadenceRpm, target }, context) => {
    const durationSec = Math.round((minutes ?? 0) * 60 + (seconds ?? 0));
    if (durationSec === 0)
      context.addIssue({ code: 'custom', path: ['minutes'], message: 'Enter a duration.' });
    return { durationSec, target, cadenceRpm: cadenceRpm ?? undefined };
  });

export function createStepFormValues({
  durationSec,
  target,
  cadenceRpm,
}: WorkoutStep): StepFormValues {
  const power = 'start' in target ? target : null;
  return {
    minutes: String(Math.floor(durationSec / 60)),
    seconds: String(durationSec % 60),
    cadenceRpm: String(cadenceRpm ?? ''),
    target: {
      type: target.type,
      start: String(power?.start ?? ''),
      end: power && power.end !== power.start ? String(power.end) : '',
      powerZone: target.type === 'powerZone' ? target.zoneIndex : DEFAULT_ZONE_INDEX,
      hrZone: target.type === 'hrZone' ? target.zoneIndex : DEFAULT_ZONE_INDEX,
    },
  };
}
