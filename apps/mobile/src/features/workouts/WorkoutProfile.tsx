import type { WorkoutStep } from '@cycling/core/workouts/workout';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useCurrentThresholds } from '../../context/useRider';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { createProfileShapes } from './profileShapes';

interface WorkoutProfileProps {
  readonly steps: readonly WorkoutStep[];
  readonly height: number;
  readonly hasFtpLine?: boolean;
}

const FTP_LABEL_WIDTH = 28;

/** Hidden from screen readers: the steps are always available as text too. */
export const WorkoutProfile = memo(function WorkoutProfile({
  steps,
  height,
  hasFtpLine,
}: WorkoutProfileProps): ReactNode {
  const colors = useColors();
  const { durationSec, topPercent, pathsByColor } = createProfileShapes(
    steps,
    useCurrentThresholds(),
  );
  const ftpLineY = (height * 100) / topPercent;
  return (
    <View aria-hidden style={{ height, paddingLeft: hasFtpLine ? FTP_LABEL_WIDTH : 0 }}>
      {hasFtpLine && (
        <>
          <Text
            variant="label"
            color="muted"
            style={{ position: 'absolute', left: 0, bottom: ftpLineY - 8 }}
          >
            FTP
          </Text>
          <View
            style={{
              position: 'absolute',
              left: FTP_LABEL_WIDTH,
              right: 0,
              bottom: ftpLineY,
              height: 1,
              backgroundColor: colors.outline,
            }}
          />
        </>
      )}
      <Svg
        width="100%"
        height={height}
        viewBox={`0 ${-topPercent} ${Math.max(1, durationSec)} ${topPercent}`}
        preserveAspectRatio="none"
      >
        {[...pathsByColor].map(([color, path]) => (
          <Path key={color} d={path} fill={color ?? colors.hairline} />
        ))}
      </Svg>
    </View>
  );
});
