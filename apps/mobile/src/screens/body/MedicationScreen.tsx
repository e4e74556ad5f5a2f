import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useRiderQuery } from '../../context/useRiderQuery';
import { DoseLog, LogDoseButton } from '../../features/medication/DoseLog';
import { LevelSection } from '../../features/medication/LevelSection';
import { OpenDoseCards } from '../../features/medication/OpenDoseCards';
import { ScheduleSection } from '../../features/medication/ScheduleSection';
import { WeightByStepSection } from '../../features/weight/WeightByStepSection';
import { DeleteButton } from '../../ui/DeleteButton';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { Screen } from '../../ui/Screen';
import { deleteMedication, loadMedication } from '../../use-cases/medication/medications';
import { MedicationGate } from './MedicationGate';

function MedicationDetail({ medicationId }: { readonly medicationId: string }): ReactNode {
  const { goBack } = useNavigation();
  const session = useSession();
  const query = useRiderQuery(loadMedication, [medicationId]);
  const medication = query.data;
  if (!medication) return <FallbackScreen title="Medication" query={query} />;
  return (
    <Screen title={medication.name} footer={<LogDoseButton medication={medication} />}>
      <OpenDoseCards medicationId={medicationId} />
      <LevelSection medicationId={medicationId} />
      <ScheduleSection medication={medication} />
      <DoseLog medication={medication} />
      <WeightByStepSection medicationId={medicationId} />
      <DeleteButton
        label="Delete this medication"
        message="Its schedule and all its doses are deleted for good. To keep the history, stop it instead."
        onConfirm={() => deleteMedication(session, medicationId).then(goBack)}
      />
    </Screen>
  );
}

export function MedicationScreen({
  route,
}: StaticScreenProps<{ medicationId: string }>): ReactNode {
  return (
    <MedicationGate>
      <MedicationDetail medicationId={route.params.medicationId} />
    </MedicationGate>
  );
}
