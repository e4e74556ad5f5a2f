import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { MedicationEditor } from '../../features/medication/MedicationEditor';
import { FallbackScreen } from '../../ui/FallbackScreen';
import { loadMedication } from '../../use-cases/medication/medications';
import { MedicationGate } from './MedicationGate';

function StoredMedicationEditor({ medicationId }: { readonly medicationId: string }): ReactNode {
  const query = useRiderQuery(loadMedication, [medicationId]);
  if (!query.data) return <FallbackScreen title="Medication" query={query} />;
  return <MedicationEditor medication={query.data} />;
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
