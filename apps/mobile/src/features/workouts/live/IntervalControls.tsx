import { RAMP_TEST_ID } from '@cycling/core/workouts/builtInWorkouts';
import { isRampStep } from '@cycling/core/workouts/rampTest';
import { INTENSITY_RANGE_PERCENT } from '@cycling/core/workouts/run';
import { hasPowerTargets } from '@cycling/core/workouts/workout';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { useSession } from '../../../context/runtimeContext';
import { useObservable } from '../../../context/useObservable';
import { Icon, type IconSource } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { RADIUS, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { LiveWorkout } from '../../../use-cases/workouts/liveWorkout';

const INTENSITY_STEP_PERCENT = 5;
const EXTENSION_SEC = 60;

interface ControlProps {
  readonly icon: IconSource;
  readonly label: string;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  /** Makes the control a switch. */
  readonly isChecked?: boolean;
}

function Control({ icon, label, onPress, isDisabled, isChecked }: ControlProps): ReactNode {
  const colors = useColors();
  const foreground = isChecked ? 'background' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        flex: 1,
        minHeight: 64,
        alignItems: 'center',
        borderRadius: RADIUS,
        backgroundColor: isChecked ? colors.text : colors.panel,
      }}
    >
      <Icon icon={icon} color={foreground} size={24} />
      <Text variant="label" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IntervalControls({ live }: { readonly live: LiveWorkout }): ReactNode {
  const { workoutRunner, sensors } = useSession();
  const hasTrainer = useObservable(sensors.trainer) !== null;
  const { run, stepIndex, intensityPercent, target } = live;
  const hasPowerTarget = target?.kind === 'power';
  const hasPowerSteps = hasPowerTargets({ blocks: [{ repeatCount: 1, steps: run.steps }] });
  const isAdjustable = run.workoutId !== RAMP_TEST_ID;
  return (
    <Row gap="xs">
      {isAdjustable && hasPowerSteps && (
        <>
          <Control
            icon={Minus}
            label="Easier"
            isDisabled={!hasPowerTarget || intensityPercent <= INTENSITY_RANGE_PERCENT.min}
            onPress={() => workoutRunner.changeIntensity(-INTENSITY_STEP_PERCENT)}
          />
          <Control
            icon={Plus}
            label="Harder"
            isDisabled={!hasPowerTarget || intensityPercent >= INTENSITY_RANGE_PERCENT.max}
            onPress={() => workoutRunner.changeIntensity(INTENSITY_STEP_PERCENT)}
          />
        </>
      )}
      {isAdjustable && (
        <Control
          icon={ClockPlus}
          label="+1 min"
          onPress={() => workoutRunner.extendStep(EXTENSION_SEC)}
        />
      )}
      <Control
        icon={SkipForward}
        label={isRampStep(run, stepIndex) ? 'End test' : 'Skip'}
        onPress={workoutRunner.skipStep}
      />
      {hasTrainer && hasPowerSteps && (
        <Control
          icon={run.isErgEnabled ? Zap : ZapOff}
          label="ERG"
          isChecked={run.isErgEnabled}
          onPress={() => workoutRunner.setErgEnabled(!run.isErgEnabled)}
        />
      )}
    </Row>
  );
}
