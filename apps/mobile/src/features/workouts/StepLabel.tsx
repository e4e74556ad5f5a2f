import type { WorkoutStep } from '@cycling/core/workouts/workout';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentThresholds } from '../../context/useRider';
import { formatDuration } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE, useColors } from '../../ui/theme';
import { getTargetColor } from './profileShapes';
import { formatStepTarget } from './stepText';

export function StepLabel({ step }: { readonly step: WorkoutStep }): ReactNode {
  const colors = useColors();
  const thresholds = useCurrentThresholds();
  return (
    <Row align="stretch" gap="sm" style={{ paddingVertical: SPACE.xs }}>
      <View
        style={{
          width: 6,
          backgroundColor: getTargetColor(step.target, thresholds) ?? colors.hairline,
        }}
      />
      <Stack gap="none" fill>
        <Text variant="numeralSmall">{formatDuration(step.durationSec)}</Text>
        <Text variant="caption" color="muted">
          {formatStepTarget(step, thresholds)}
        </Text>
      </Stack>
    </Row>
  );
}
