import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { MedicationEditor } from '../../features/medication/MedicationEditor';
import { ErrorBanner } from '../../ui/Banner';
import { Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { loadMedication } from '../../use-cases/medication/medications';
import { MedicationGate } from './MedicationGate';

function StoredMedicationEditor({ medicationId }: { readonly medicationId: string }): ReactNode {
  const { data: medication, error } = useRiderQuery(loadMedication, [medicationId]);
  if (medication) return <MedicationEditor medication={medication} />;
  return (
    <Screen title="Edit medication">
      {error ? <ErrorBanner error={error} /> : <Skeleton height={400} />}
    </Screen>
  );
}

/** Edits `medicationId`, switches from `replacedId`, or adds a medication. */
export function MedicationEditorScreen({
  route,
}: StaticScreenProps<{ medicationId?: string; replacedId?: string } | undefined>): ReactNode {
  const { medicationId, replacedId } = route.params ?? {};
  return (
    <MedicationGate>
      {medicationId ? (
        <StoredMedicationEditor medicationId={medicationId} />
      ) : (
        <MedicationEditor replacedId={replacedId} />
      )}
    </MedicationGate>
  );
}
