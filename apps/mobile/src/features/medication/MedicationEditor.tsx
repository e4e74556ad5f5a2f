import type { Medication } from '@cycling/core/medication/medication';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Banner } from '../../ui/Banner';
import { FormScreen } from '../../ui/forms/Form';
import { useZodForm } from '../../ui/forms/useZodForm';
import { SwitchRow } from '../../ui/ListRow';
import { addMedication, updatePrescription } from '../../use-cases/medication/medications';
import { requestReminderPermission } from '../../use-cases/medication/reminderSettings';
import { createPrescriptionValues, prescriptionSchema } from './prescriptionForm';
import { ProductFields } from './ProductFields';
import { ScheduleFields } from './ScheduleFields';

interface MedicationEditorProps {
  /** Absent for a new medication. */
  readonly medication?: Medication;
  readonly replacedId?: string;
}

export function MedicationEditor({ medication, replacedId }: MedicationEditorProps): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const today = useToday();
  const [recordsPastDoses, setRecordsPastDoses] = useState(false);
  const permissionRequest = useRiderMutation(requestReminderPermission);
  const form = useZodForm({
    schema: prescriptionSchema,
    defaultValues: createPrescriptionValues(medication, today),
    onSubmit: async (prescription) => {
      if (medication)
        return updatePrescription(session, medication.id, prescription).then(navigation.goBack);
      const medicationId = await addMedication(session, prescription, {
        recordsPastDoses,
        replacedId,
      });
      permissionRequest.run();
      navigation.dispatch(StackActions.popTo('Medication', { medicationId }));
    },
  });
  const [firstStep] = useWatch({ control: form.control, name: 'steps' });
  return (
    <FormScreen
      form={form}
      title={`${medication ? 'Edit' : replacedId ? 'Switch' : 'Add'} medication`}
    >
      {replacedId !== undefined && (
        <Banner message="Your current medication stops on the day that this one starts. Its history stays, and doses are never converted between products." />
      )}
      <ProductFields form={form} showsPresets={!medication} />
      <ScheduleFields form={form} />
      {!medication && firstStep!.fromDate < today && (
        <SwitchRow
          title="I took the earlier doses as scheduled"
          subtitle="Adds them to your log and estimated level. Either way, none is flagged as missed."
          value={recordsPastDoses}
          onChange={setRecordsPastDoses}
        />
      )}
    </FormScreen>
  );
}
