import type { Interruption, Medication } from '@cycling/core/medication/medication';
import { findDoseChangeOnResume, getMedicationStatus } from '@cycling/core/medication/schedule';
import { formatDose } from '@cycling/core/medication/timeline';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { DateField } from '../../ui/forms/DateField';
import { FormSheet } from '../../ui/forms/Form';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { interruptMedication, resumeMedication } from '../../use-cases/medication/medications';

const VERBS = { paused: 'Pause', stopped: 'Stop' };
const BUTTON_PROPS = { fill: true, variant: 'secondary', size: 'small' } as const;

interface InterruptionSheetProps {
  readonly medication: Medication;
  readonly kind: Interruption['kind'];
  readonly onClose: () => void;
}

function InterruptionSheet({ medication, kind, onClose }: InterruptionSheetProps): ReactNode {
  const session = useSession();
  const today = useToday();
  const form = useZodForm({
    schema: z.object({ fromDate: z.iso.date() }),
    defaultValues: { fromDate: today },
    onSubmit: ({ fromDate }) =>
      interruptMedication(session, medication.id, kind, fromDate).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={`${VERBS[kind]} ${medication.name}`}
      submitLabel={VERBS[kind]}
      onClose={onClose}
    >
      <Text>
        No more doses are scheduled, and reminders end. Your history stays, and you can resume at
        any time.
      </Text>
      <DateField form={form} name="fromDate" label="From" maxDate={today} />
    </FormSheet>
  );
}

function ResumeButton({
  medication,
  label,
}: {
  readonly medication: Medication;
  readonly label: string;
}): ReactNode {
  const session = useSession();
  const today = useToday();
  const resumption = useRiderMutation(resumeMedication);
  const [doseChange, setDoseChange] = useState<ReturnType<typeof findDoseChangeOnResume>>(null);

  function requestResumption(): void {
    const change = findDoseChangeOnResume(medication, today);
    if (change) setDoseChange(change);
    else resumption.run(medication.id);
  }

  return (
    <>
      <Button {...BUTTON_PROPS} label={label} onPress={requestResumption} />
      {doseChange && (
        <ConfirmDialog
          title="Check your schedule"
          message={`Its steps kept their dates during the break: it was at ${formatDose(doseChange.previousMg)} and now lists ${formatDose(doseChange.nextMg)}. Ask your prescriber whether it still applies, and edit it if not.`}
          confirmLabel="It still applies"
          cancelLabel="Go back"
          onConfirm={() => resumeMedication(session, medication.id)}
          onClose={() => setDoseChange(null)}
        />
      )}
    </>
  );
}

export function TreatmentActions({ medication }: { readonly medication: Medication }): ReactNode {
  const { navigate } = useNavigation();
  const status = getMedicationStatus(medication, useToday());
  const [kind, setKind] = useState<Interruption['kind'] | null>(null);
  return (
    <Row gap="sm">
      {medication.interruptions.at(-1)?.resumeDate === null ? (
        <ResumeButton
          medication={medication}
          label={status === 'active' ? 'Cancel stop' : 'Resume'}
        />
      ) : (
        <Button {...BUTTON_PROPS} label="Pause" onPress={() => setKind('paused')} />
      )}
      {status !== 'stopped' && (
        <>
          <Button
            {...BUTTON_PROPS}
            label="Switch"
            onPress={() => navigate('MedicationEditor', { replacedId: medication.id })}
          />
          <Button {...BUTTON_PROPS} label="Stop" onPress={() => setKind('stopped')} />
        </>
      )}
      {kind && (
        <InterruptionSheet medication={medication} kind={kind} onClose={() => setKind(null)} />
      )}
    </Row>
  );
}
