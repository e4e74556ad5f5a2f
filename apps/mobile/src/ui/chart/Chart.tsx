import { clamp } from '@cycling/core/limits';
import { type ReactNode, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { createLazyComponent } from '../createLazyComponent';
import { Stack } from '../layout';
import { Skeleton } from '../QueryView';
import { Text } from '../Text';
import { RADIUS, useColors } from '../theme';
import { ChartLegend } from './ChartLegend';
import { createChartOption, getPlotInsets } from './chartOption';
import type { ChartSpec } from './chartSpec';
import { createXScale, findNearestPoint, formatCursorX } from './scales';

const Plot = createLazyComponent(() => import('./Plot'));

const CURSOR_LABEL_WIDTH = 104;
const ACCESSIBLE_STEP_COUNT = 12;

interface ChartProps {
  /** Says what the chart shows, for screen readers. */
  readonly label: string;
  /** Memoize it: a new object redraws the plot. */
  readonly spec: ChartSpec;
  readonly height?: number;
  /** Set it to share one cursor between charts; otherwise the chart keeps its own. */
  readonly cursorX?: number | null;
  /** Receives the x of the data point nearest to the touch. */
  readonly onCursorChange?: (x: number) => void;
}

/** A plot with a legend. Touching or dragging moves a cursor, drawn above the plot without redrawing it. */
export function Chart({
  label,
  spec,
  height = 200,
  cursorX: controlledCursorX,
  onCursorChange,
}: ChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [ownCursorX, setOwnCursorX] = useState<number | null>(null);
  const option = useMemo(() => createChartOption(spec, colors), [spec, colors]);
  const { min, max } = useMemo(() => createXScale(spec), [spec]);
  const { left, right, top, bottom } = getPlotInsets(spec);
  const pixelsPerX = (width - left - right) / (max - min);
  const requestedCursorX = controlledCursorX === undefined ? ownCursorX : controlledCursorX;
  const cursorX =
    requestedCursorX !== null && requestedCursorX >= min && requestedCursorX <= max
      ? requestedCursorX
      : null;
  const cursorLeft = left + ((cursorX ?? min) - min) * pixelsPerX;

  function moveCursor(targetX: number): void {
    const [nearestX] = spec.series
      .flatMap(({ points }) => findNearestPoint(points, clamp(targetX, min, max))?.[0] ?? [])
      .sort((first, second) => Math.abs(first - targetX) - Math.abs(second - targetX));
    if (nearestX === undefined) return;
    setOwnCursorX(nearestX);
    onCursorChange?.(nearestX);
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    moveCursor(min + (nativeEvent.locationX - left) / pixelsPerX);
  }

  return (
    <Stack gap="xs" testID={`chart-${label}`}>
      <View
        style={{ height }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setWidth(Math.floor(layout.width))
        }
      >
        <View aria-hidden style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}>
          {width > 0 && (
            <Plot
              fallback={<Skeleton height={height} />}
              option={option}
              width={width}
              height={height}
            />
          )}
        </View>
        {cursorX !== null && width > 0 && (
          <>
            <View
              style={{
                position: 'absolute',
                top,
                bottom,
                left: cursorLeft - 1,
                width: 2,
                backgroundColor: colors.text,
              }}
            />
            <View
              style={{
                position: 'absolute',
                bottom: 2,
                left: clamp(cursorLeft - CURSOR_LABEL_WIDTH / 2, 0, width - CURSOR_LABEL_WIDTH),
                width: CURSOR_LABEL_WIDTH,
                paddingVertical: 2,
                borderRadius: RADIUS,
                backgroundColor: colors.text,
              }}
            >
              <Text
                variant="label"
                color="background"
                align="center"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {formatCursorX(spec.xAxis, cursorX)}
              </Text>
            </View>
          </>
        )}
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={[
            { name: 'later', label: 'Later value' },
            { name: 'earlier', label: 'Earlier value' },
          ]}
          onAccessibilityAction={({ nativeEvent }) => {
            const stepCount = clamp(
              (spec.series[0]?.points.length ?? 0) - 1,
              1,
              ACCESSIBLE_STEP_COUNT,
            );
            moveCursor(
              (cursorX ?? max) +
                ((nativeEvent.actionName === 'later' ? 1 : -1) * (max - min)) / stepCount,
            );
          }}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouch}
          onResponderMove={handleTouch}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <ChartLegend spec={spec} cursorX={cursorX} />
    </Stack>
  );
}
