import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useSession } from '../../context/runtimeContext';
import { useObservable } from '../../context/useObservable';
import { LiveLog } from '../../features/strength/LiveLog';
import { StartStrengthButton } from '../../features/strength/StartStrengthButton';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function StrengthLogScreen(): ReactNode {
  const { draft, hasSaveFailed } = useObservable(useSession().strengthLog);
  if (draft) return <LiveLog draft={draft} hasSaveFailed={hasSaveFailed} />;
  return (
    <Screen title="Gym workout">
      <EmptyState
        icon={Dumbbell}
        title="No workout in progress"
        message="Start one from a template, or add exercises as you go."
      >
        <StartStrengthButton />
      </EmptyState>
    </Screen>
  );
}
