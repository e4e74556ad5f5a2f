import type { ValueRange } from '@cycling/core/limits';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { useColors } from '../theme';

const DOT_RADIUS = 3.5;

interface SparklineProps {
  /** Evenly spaced, oldest first. */
  readonly values: readonly (number | null)[];
  /** Shaded behind the line. */
  readonly normalRange?: ValueRange | null;
  readonly color?: string;
  readonly height?: number;
}

/** A decorative trend without axes. The figure beside it carries the meaning. */
export function Sparkline({ values, normalRange, color, height = 36 }: SparklineProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const extent = [
    ...values.filter((value) => value !== null),
    ...(normalRange ? [normalRange.min, normalRange.max] : []),
  ];
  const min = Math.min(...extent);
  const span = Math.max(...extent) - min;
  const getY = (value: number): number =>
    height - DOT_RADIUS - (span > 0 ? (value - min) / span : 0.5) * (height - 2 * DOT_RADIUS);
  const stepX = (width - 2 * DOT_RADIUS) / Math.max(1, values.length - 1);
  const points = values.flatMap((value, index) =>
    value === null ? [] : [[DOT_RADIUS + index * stepX, getY(value)] as const],
  );
  const lastPoint = points.at(-1);
  const stroke = color ?? colors.text;
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {normalRange && (
            <Rect
              x={0}
              y={getY(normalRange.max)}
              width={width}
              height={getY(normalRange.min) - getY(normalRange.max)}
              fill={colors.muted}
              opacity={0.16}
            />
          )}
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={stroke}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={DOT_RADIUS} fill={stroke} />
        </Svg>
      )}
    </View>
  );
}
