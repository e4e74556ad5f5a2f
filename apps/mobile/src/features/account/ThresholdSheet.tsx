import type { ThresholdEntry, ThresholdKind } from '@cycling/core/rider/thresholds';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useCurrentThresholds, useToday } from '../../context/useRider';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { DateField } from '../../ui/forms/DateField';
import { FormSheet } from '../../ui/forms/Form';
import { createNumberSchema } from '../../ui/forms/numberSchema';
import { NumberField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { removeThreshold, saveThreshold } from '../../use-cases/account/profile';
import { THRESHOLD_FIELDS } from './profileFields';
import type { RenderFtpReader } from './ThresholdsStep';

interface ThresholdSheetProps {
  readonly kind: ThresholdKind;
  /** Absent for a new value. */
  readonly entry?: ThresholdEntry;
  readonly renderFtpReader?: RenderFtpReader;
  readonly onClose: () => void;
}

export function ThresholdSheet({
  kind,
  entry,
  renderFtpReader,
  onClose,
}: ThresholdSheetProps): ReactNode {
  const session = useSession();
  const today = useToday();
  const currentValue = useCurrentThresholds()[kind];
  const [isDeleting, setIsDeleting] = useState(false);
  const [healthValue, setHealthValue] = useState<number | null>(null);
  const field = THRESHOLD_FIELDS[kind];
  const form = useZodForm({
    schema: z.object({ value: createNumberSchema(field), effectiveDate: z.iso.date() }),
    defaultValues: {
      value: String(entry?.value ?? currentValue ?? ''),
      effectiveDate: entry?.effectiveDate ?? today,
    },
    onSubmit: async (values) => {
      const source =
        values.value === healthValue
          ? 'health'
          : values.value === entry?.value
            ? entry.source
            : 'manual';
      await saveThreshold(session, { ...values, kind, source }, entry);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={field.label} onClose={onClose}>
      <NumberField
        form={form}
        name="value"
        label={field.label}
        unit={field.symbol}
        hint={field.term.explanation}
        inputMode="numeric"
      />
      {kind === 'ftpW' &&
        renderFtpReader?.((ftpW) => {
          setHealthValue(ftpW);
          form.setValue('value', String(ftpW), { shouldDirty: true, shouldValidate: true });
        })}
      <DateField
        form={form}
        name="effectiveDate"
        label="In effect from"
        hint="Rides from this date on use the value. Earlier rides keep theirs."
        maxDate={today}
      />
      {entry && (
        <Button variant="danger" label="Delete this value" onPress={() => setIsDeleting(true)} />
      )}
      {entry && isDeleting && (
        <ConfirmDialog
          isDestructive
          title="Delete this value?"
          message="The zones and load of the rides that used it are calculated again."
          confirmLabel="Delete"
          onConfirm={() => removeThreshold(session, entry).then(onClose)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
