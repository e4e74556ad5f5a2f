import type { StrengthTemplate } from '@cycling/core/strength/workout';
import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { useSession } from '../../context/runtimeContext';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TemplateRows } from './TemplateRows';
import { useStartWorkout } from './useStartWorkout';

interface StartStrengthButtonProps {
  /** A short outlined button, for a row with the screen's main action. */
  readonly isCompact?: boolean;
}

/** Starts or resumes a workout. On the launch screen it also reopens an interrupted one. */
export function StartStrengthButton({ isCompact }: StartStrengthButtonProps): ReactNode {
  const navigation = useNavigation();
  const { strengthLog } = useSession();
  const hasDraft = useSyncExternalStore(
    strengthLog.subscribe,
    () => strengthLog.getSnapshot().draft !== null,
  );
  const startWorkout = useStartWorkout();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = hasDraft ? 'Resume gym workout' : 'Start gym workout';
  const shortLabel = hasDraft ? 'Resume' : 'Gym';

  useEffect(() => {
    if (strengthLog.consumeInterruption() && navigation.isFocused())
      navigation.navigate('StrengthLog');
  }, [strengthLog, navigation]);

  function selectTemplate(template?: StrengthTemplate): void {
    setIsChoosing(false);
    startWorkout(template);
  }

  return (
    <>
      <Button
        variant={isCompact ? 'secondary' : 'primary'}
        icon={Dumbbell}
        label={isCompact ? shortLabel : label}
        accessibleLabel={label}
        onPress={() => (hasDraft ? navigation.navigate('StrengthLog') : setIsChoosing(true))}
      />
      {isChoosing && (
        <Sheet
          title="Start gym workout"
          onClose={() => setIsChoosing(false)}
          footer={<Button icon={Plus} label="Empty workout" onPress={selectTemplate} />}
        >
          <TemplateRows onSelect={selectTemplate} />
        </Sheet>
      )}
    </>
  );
}
