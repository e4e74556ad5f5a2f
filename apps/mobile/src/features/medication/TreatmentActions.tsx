import type { Interruption, Medication } from '@cycling/core/medication/medication';
import { getMedicationStatus } from '@cycling/core/medication/schedule';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/runtimeContext';
import { useToday } from '../../context/useRider';
import { useRiderMutation } from '../../context/useRiderMutation';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/forms/DateField';
import { FormSheet } from '../../ui/forms/Form';
import { useZodForm } from '../../ui/forms/useZodForm';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { interruptMedication, resumeMedication } from '../../use-cases/medication/medications';

const VERBS = { paused: 'Pause', stopped: 'Stop' };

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

export function TreatmentActions({ medication }: { readonly medication: Medication }): ReactNode {
  const { navigate } = useNavigation();
  const status = getMedicationStatus(medication, useToday());
  const [kind, setKind] = useState<Interruption['kind'] | null>(null);
  const resumption = useRiderMutation(resumeMedication);
  const buttonProps = { fill: true, variant: 'secondary', size: 'small' } as const;
  return (
    <Row gap="sm">
      {medication.interruptions.at(-1)?.resumeDate === null ? (
        <Button
          {...buttonProps}
          label={status === 'active' ? 'Cancel stop' : 'Resume'}
          onPress={() => resumption.run(medication.id)}
        />
      ) : (
        <Button {...buttonProps} label="Pause" onPress={() => setKind('paused')} />
      )}
      {status !== 'stopped' && (
        <>
          <Button
            {...buttonProps}
            label="Switch"
            onPress={() => navigate('MedicationEditor', { replacedId: medication.id })}
          />
          <Button {...buttonProps} label="Stop" onPress={() => setKind('stopped')} />
        </>
      )}
      {kind && (
        <InterruptionSheet medication={medication} kind={kind} onClose={() => setKind(null)} />
      )}
    </Row>
  );
}
