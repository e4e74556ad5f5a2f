import { parseDecimal } from '@cycling/core/decimal';
import { findExceededLabelDoseMg } from '@cycling/core/medication/doseWarnings';
import { addDays, getWeekdayIndex } from '@cycling/core/time/localDate';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { DateField, TimeField } from '../../ui/forms/DateField';
import { FieldFrame } from '../../ui/forms/Field';
import { NumberField } from '../../ui/forms/TextField';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { describeWarning, formatWeekday } from './labels';
import type { PrescriptionForm } from './prescriptionForm';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
/** Only the starting position of the date picker. The dose is never prefilled. */
const DEFAULT_STEP_DAY_COUNT = 28;

export function ScheduleFields({ form }: { readonly form: PrescriptionForm }): ReactNode {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const [name, productForm, steps, intervalText, weekdayIndex] = useWatch({
    control,
    name: ['name', 'form', 'steps', 'intervalDays', 'weekdayIndex'],
  });
  const largestDoseMg = Math.max(...steps.map(({ doseMg }) => parseDecimal(doseMg) ?? 0));
  const referenceMg = findExceededLabelDoseMg({ name, form: productForm }, largestDoseMg);
  return (
    <Section title="Prescribed schedule" gap="lg">
      <Text variant="caption" color="muted">
        Enter the steps that your prescriber gave you, past ones too. The app never suggests a dose.
      </Text>
      {fields.map(({ id }, index) => (
        <Row key={id} gap="sm" align="flex-start">
          <View style={{ flex: 3 }}>
            <DateField
              form={form}
              name={`steps.${index}.fromDate`}
              label={`Step ${index + 1} from`}
            />
          </View>
          <View style={{ flex: 2 }}>
            <NumberField
              form={form}
              name={`steps.${index}.doseMg`}
              label={`Step ${index + 1} dose`}
              unit="mg"
            />
          </View>
          {fields.length > 1 && (
            <View style={{ marginTop: SPACE.xl }}>
              <IconButton
                icon={X}
                label={`Remove step ${index + 1}`}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </Row>
      ))}
      {referenceMg !== null && (
        <Banner
          tone="warning"
          message={`${describeWarning({ kind: 'aboveLabel', referenceMg }, largestDoseMg)} Check it against your prescription.`}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        icon={Plus}
        label="Add a step"
        onPress={() =>
          append({ fromDate: addDays(steps.at(-1)!.fromDate, DEFAULT_STEP_DAY_COUNT), doseMg: '' })
        }
      />
      {(parseDecimal(intervalText) ?? 7) % 7 === 0 && (
        <FieldFrame label="Dose day">
          <Choice
            label="Dose day"
            options={WEEKDAY_INDEXES.map((value) => ({ value, label: formatWeekday(value) }))}
            value={weekdayIndex ?? getWeekdayIndex(steps[0]!.fromDate)}
            onChange={(value) => form.setValue('weekdayIndex', value, { shouldDirty: true })}
          />
        </FieldFrame>
      )}
      <TimeField
        form={form}
        name="minuteOfDay"
        label="Dose time"
        hint="After travel, open the app to move reminders to the local time."
      />
    </Section>
  );
}
