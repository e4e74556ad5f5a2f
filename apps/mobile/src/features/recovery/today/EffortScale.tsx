import { type Effort, EFFORTS } from '@cycling/core/recovery/suggestion';
import type { ReactNode } from 'react';
import Svg, { Polygon } from 'react-native-svg';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { ZONE_STYLES } from '../../../ui/zones';

const HEIGHT = 52;
const STEP_WIDTH = 100;
const STEP_GAP = 4;
/** The height of the climb at the start of each step, and at the summit. */
const PROFILE_HEIGHTS = [6, 9, 17, 31, HEIGHT];

const EFFORT_STYLES: Record<Effort, { label: string; zoneIndex: number }> = {
  rest: { label: 'Rest', zoneIndex: 0 },
  easy: { label: 'Easy', zoneIndex: 1 },
  moderate: { label: 'Moderate', zoneIndex: 2 },
  hard: { label: 'Hard', zoneIndex: 4 },
};

/** The four efforts as the sectors of a climb, with today's in its zone's colour. */
export function EffortScale({ effort }: { readonly effort: Effort }): ReactNode {
  const colors = useColors();
  return (
    <Stack aria-hidden gap="xs" style={{ pointerEvents: 'none' }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${EFFORTS.length * STEP_WIDTH - STEP_GAP} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {EFFORTS.map((step, index) => {
          const left = index * STEP_WIDTH;
          const right = left + STEP_WIDTH - STEP_GAP;
          const [leftTop, rightTop] = PROFILE_HEIGHTS.slice(index).map((height) => HEIGHT - height);
          return (
            <Polygon
              key={step}
              points={`${left},${HEIGHT} ${left},${leftTop} ${right},${rightTop} ${right},${HEIGHT}`}
              fill={
                step === effort
                  ? ZONE_STYLES.power[EFFORT_STYLES[step].zoneIndex]!.color
                  : colors.hairline
              }
            />
          );
        })}
      </Svg>
      <Row gap="xs">
        {EFFORTS.map((step) => (
          <Text
            key={step}
            variant={step === effort ? 'label' : 'caption'}
            color={step === effort ? 'text' : 'muted'}
            align="center"
            style={{ flex: 1 }}
          >
            {EFFORT_STYLES[step].label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
