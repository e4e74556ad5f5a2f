import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useRiderQuery } from '../../context/useRiderQuery';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { loadMedicationVisibility } from '../../use-cases/medication/visibility';

/** Replaces a screen while medication is hidden, since a link or the browser's history still reaches it. */
export function MedicationGate({ children }: { readonly children: ReactNode }): ReactNode {
  const query = useRiderQuery(loadMedicationVisibility, []);
  if (query.data) return children;
  return (
    <Screen title="Medication">
      <QueryView query={query} skeletonHeight={400}>
        {() => (
          <EmptyState
            icon={EyeOff}
            title="Medication is hidden"
            message="You can show it again in Settings."
          />
        )}
      </QueryView>
    </Screen>
  );
}
