import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, useColors } from './theme';

const PROFILE_PATH =
  'M0 41V35L38 33 62 35 92 27 104 29 128 34 166 33 196 22 206 24 224 13 246 27 270 31 292 25 306 26 344 6 352 9 368 0 384 12 400 16V41Z';

/** The silhouette of a mountain stage: the app's one ornament. */
export function StageProfile({
  height,
  color,
}: {
  readonly height: number;
  readonly color: ColorName;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={{ height, marginBottom: -1, alignSelf: 'stretch', pointerEvents: 'none' }}
    >
      <Svg width="100%" height={height} viewBox="0 0 400 40" preserveAspectRatio="none">
        <Path d={PROFILE_PATH} fill={useColors()[color]} />
      </Svg>
    </View>
  );
}
