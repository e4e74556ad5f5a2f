import {
  areHrThresholdsOrdered,
  type HrThresholds,
  type HrZoneMethod,
} from '@cycling/core/rider/thresholds';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createNumberSchema, createOptionalNumberSchema } from '../../ui/forms/numberSchema';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Grid, Stack } from '../../ui/layout';
import type { OnboardingInput } from '../../use-cases/account/profile';
import { OnboardingStep } from './OnboardingStep';
import { THRESHOLD_FIELDS } from './profileFields';
import { HrZonesSection } from './ZoneSections';

const hrSchema = z.object({
  maxHr: createNumberSchema(THRESHOLD_FIELDS.maxHr),
  restingHr: createNumberSchema(THRESHOLD_FIELDS.restingHr),
  lthr: createOptionalNumberSchema(THRESHOLD_FIELDS.lthr),
});

function checkOrder(thresholds: HrThresholds, context: z.RefinementCtx): void {
  if (areHrThresholdsOrdered(thresholds)) return;
  context.addIssue(
    thresholds.restingHr >= thresholds.maxHr
      ? { code: 'custom', path: ['restingHr'], message: 'Enter a value below your max heart rate.' }
      : {
          code: 'custom',
          path: ['lthr'],
          message: 'Enter a value between your resting and max heart rate.',
        },
  );
}

const previewSchema = hrSchema.superRefine(checkOrder);
const schema = hrSchema
  .extend({ ftpW: createOptionalNumberSchema(THRESHOLD_FIELDS.ftpW) })
  .superRefine(checkOrder);

const FIELD_HINTS = [
  ['maxHr', 'Suggested from your age.'],
  ['restingHr', 'Your pulse on waking.'],
  ['ftpW', 'Optional. The power you can hold for an hour.'],
  ['lthr', 'Optional. The pulse you can hold for an hour.'],
] as const;

export interface ThresholdValues extends Pick<OnboardingInput, 'thresholds' | 'ftpSource'> {
  readonly hrZoneMethod: HrZoneMethod;
}

/** Renders a control that reads an FTP from the health store. */
export type RenderFtpReader = (onFtpRead: (ftpW: number) => void) => ReactNode;

interface ThresholdsStepProps {
  readonly initialValues: ThresholdValues;
  readonly renderFtpReader?: RenderFtpReader;
  readonly onSubmit: (values: ThresholdValues) => void;
  /** `values` is null while a field is invalid. */
  readonly onBack: (values: ThresholdValues | null) => void;
}

export function ThresholdsStep({
  initialValues,
  renderFtpReader,
  onSubmit,
  onBack,
}: ThresholdsStepProps): ReactNode {
  const [hrZoneMethod, setHrZoneMethod] = useState(initialValues.hrZoneMethod);
  const [healthFtpW, setHealthFtpW] = useState(
    initialValues.ftpSource === 'health' ? initialValues.thresholds.ftpW : undefined,
  );
  const createValues = (thresholds: ThresholdValues['thresholds']): ThresholdValues => ({
    thresholds,
    hrZoneMethod,
    ftpSource: thresholds.ftpW === healthFtpW ? 'health' : 'manual',
  });
  const form = useZodForm({
    schema,
    defaultValues: Object.fromEntries(
      FIELD_HINTS.map(([kind]) => [kind, String(initialValues.thresholds[kind] ?? '')]),
    ),
    onSubmit: (thresholds) => onSubmit(createValues(thresholds)),
  });
  const preview = previewSchema.safeParse(useWatch({ control: form.control }));

  return (
    <OnboardingStep
      stepNumber={2}
      title="Your zones"
      mainAction={<SubmitButton form={form} label="Continue" />}
      onBack={() => {
        const thresholds = schema.safeParse(form.getValues()).data;
        onBack(thresholds ? createValues(thresholds) : null);
      }}
    >
      <Stack>
        <Grid columnCount={2} gap="lg">
          {FIELD_HINTS.map(([kind, hint]) => (
            <NumberField
              key={kind}
              form={form}
              name={kind}
              label={THRESHOLD_FIELDS[kind].label}
              unit={THRESHOLD_FIELDS[kind].symbol}
              hint={hint}
              inputMode="numeric"
            />
          ))}
        </Grid>
        {renderFtpReader?.((ftpW) => {
          setHealthFtpW(ftpW);
          form.setValue('ftpW', String(ftpW), { shouldValidate: true });
        })}
      </Stack>
      <HrZonesSection
        method={hrZoneMethod}
        thresholds={preview.data ?? null}
        onMethodChange={setHrZoneMethod}
      />
    </OnboardingStep>
  );
}
