import {
  type CheckIn,
  mapSymptoms,
  SEVERITY_NAMES,
  SYMPTOM_NAMES,
  SYMPTOMS,
} from '@cycling/core/medication/symptoms';
import type { LocalDate } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { Choice } from '../../ui/Choice';
import { DeleteButton } from '../../ui/DeleteButton';
import { formatRelativeDate } from '../../ui/format/dates';
import { FormSheet } from '../../ui/forms/Form';
import { TextField } from '../../ui/forms/TextField';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { deleteCheckIn, saveCheckIn } from '../../use-cases/medication/checkIns';

const SEVERITY_OPTIONS = SEVERITY_NAMES.map((_, value) => ({ value, label: String(value) }));
const SEVERITY_KEY = SEVERITY_NAMES.map(
  (name, severity) => `${severity} ${name.toLowerCase()}`,
).join(' · ');
const MAX_NOTE_LENGTH = 1000;

const checkInSchema = z.object({
  ...mapSymptoms(() => z.int().min(0).max(3)),
  note: z.string().trim(),
});

export function createEmptyCheckIn(localDate: LocalDate): CheckIn {
  return { ...mapSymptoms(() => 0), note: '', localDate };
}

interface CheckInSheetProps {
  readonly localDate: LocalDate;
  /** Absent for a new check-in. */
  readonly checkIn?: CheckIn;
  readonly onClose: () => void;
}

export function CheckInSheet({ localDate, checkIn, onClose }: CheckInSheetProps): ReactNode {
  const session = useSession();
  const today = useToday();
  const form = useZodForm({
    schema: checkInSchema,
    defaultValues: checkIn ?? createEmptyCheckIn(localDate),
    onSubmit: (values) => saveCheckIn(session, { ...values, localDate }).then(onClose),
  });
  const severities = useWatch({ control: form.control });
  return (
    <FormSheet
      form={form}
      title={`Check-in: ${formatRelativeDate(localDate, today)}`}
      onClose={onClose}
    >
      <Stack gap="xs">
        <Text variant="caption" color="muted" align="right">
          {SEVERITY_KEY}
        </Text>
        {SYMPTOMS.map((symptom) => (
          <Row key={symptom}>
            <Text variant="strong" style={{ flex: 1 }}>
              {SYMPTOM_NAMES[symptom]}
            </Text>
            <View style={{ width: 212 }}>
              <Choice
                label={SYMPTOM_NAMES[symptom]}
                options={SEVERITY_OPTIONS}
                value={severities[symptom] ?? 0}
                onChange={(severity) => form.setValue(symptom, severity, { shouldDirty: true })}
              />
            </View>
          </Row>
        ))}
      </Stack>
      <TextField form={form} name="note" label="Note" multiline maxLength={MAX_NOTE_LENGTH} />
      {checkIn && (
        <DeleteButton
          label="Delete this check-in"
          message="It no longer counts in your patterns or report."
          onConfirm={() => deleteCheckIn(session, localDate).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
