import { type CyclePattern, MIN_CYCLE_COUNT } from '@cycling/core/insights/cyclePatterns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Explained, type Term } from '../../ui/Explained';
import { formatCount, formatNumber } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { type ColorName, MIN_TARGET_SIZE, SPACE, useColors } from '../../ui/theme';

const PLOT_HEIGHT = 44;
/** The plot spans at least this many times the smallest reportable difference, so that noise looks flat. */
const MIN_SCALE_FACTOR = 4;

export interface StripStyle {
  readonly name: string;
  readonly unit: string;
  readonly fractionDigits: number;
  readonly color: ColorName;
  readonly sampleNoun: string;
  /** Says how to get data while there is none. */
  readonly emptyMessage: string;
  readonly term?: Term;
  /** Bars rise from zero. Otherwise they show the difference from the overall mean. */
  readonly startsAtZero?: boolean;
}

export function formatCycleDay(dayOffset: number): string {
  return dayOffset === 0 ? 'dose day' : `day ${dayOffset}`;
}

function describePattern(
  { effect, cycleCount }: CyclePattern<unknown>,
  { unit, fractionDigits }: StripStyle,
  finding = '',
): string {
  if (finding && !effect) return finding;
  if (cycleCount < MIN_CYCLE_COUNT)
    return `Too few to compare: needs ${MIN_CYCLE_COUNT} cycles with data on two days.`;
  if (!effect) return 'No day clearly stands out.';
  const { dayOffset, mean, otherMean } = effect;
  return `${mean > otherMean ? 'Higher' : 'Lower'} on ${formatCycleDay(dayOffset)}: ${formatNumber(mean, fractionDigits)} ${unit}, against ${formatNumber(otherMean, fractionDigits)} on other days. ${finding}`.trim();
}

interface CycleStripProps {
  readonly pattern: CyclePattern<unknown>;
  readonly stripStyle: StripStyle;
  /** Follows the sentence about an effect, and replaces the one about its absence. */
  readonly finding?: string;
}

/** One metric by day after the dose. Only a day that passed the test is coloured. */
export function CycleStrip({ pattern, stripStyle, finding }: CycleStripProps): ReactNode {
  const colors = useColors();
  const { days, effect, sampleCount, minDifference } = pattern;
  const { name, unit, fractionDigits, color, sampleNoun, term, startsAtZero } = stripStyle;
  const origin = startsAtZero ? 0 : (pattern.mean ?? 0);
  const deviations = days.map(({ mean }) => (mean ?? origin) - origin);
  const maxDeviation = Math.max(0, ...deviations);
  const span = maxDeviation - Math.min(0, ...deviations);
  const pixelsPerUnit = PLOT_HEIGHT / Math.max(span, MIN_SCALE_FACTOR * minDifference);
  const originTop = maxDeviation * pixelsPerUnit;
  return (
    <Stack
      gap="xs"
      testID={`cycle-${name}`}
      style={{ borderTopWidth: 1, borderColor: colors.hairline }}
    >
      <Row justify="space-between" style={{ minHeight: MIN_TARGET_SIZE }}>
        <Explained term={term}>
          <Text variant="strong">
            {name}
            <Text variant="caption" color="muted">{`  ${unit}`}</Text>
          </Text>
        </Explained>
        <Text variant="caption" color="muted" style={{ flexShrink: 0 }}>
          {formatCount(sampleCount, sampleNoun)}
        </Text>
      </Row>
      {sampleCount > 0 && (
        <Row gap="none" align="flex-start">
          {days.map(({ dayOffset, mean, sampleCount: daySampleCount }) => {
            const barHeight = deviations[dayOffset]! * pixelsPerUnit;
            const isEffect = effect?.dayOffset === dayOffset;
            const value = formatNumber(mean, fractionDigits);
            return (
              <Stack
                key={dayOffset}
                gap="none"
                fill
                accessible
                role="img"
                aria-label={`${formatCycleDay(dayOffset)}: ${value} ${unit} from ${formatCount(daySampleCount, sampleNoun)}`}
              >
                <View style={{ height: span * pixelsPerUnit + SPACE.xs }}>
                  <View
                    style={{
                      position: 'absolute',
                      top: originTop,
                      left: 0,
                      right: 0,
                      height: 1,
                      backgroundColor: colors.outline,
                    }}
                  />
                  <View
                    style={{
                      position: 'absolute',
                      left: 3,
                      right: 3,
                      top: barHeight > 0 ? originTop - barHeight : originTop + 1,
                      height: Math.abs(barHeight),
                      backgroundColor: isEffect ? colors[color] : colors.outline,
                      opacity: isEffect ? 1 : 0.4,
                    }}
                  />
                </View>
                <Text
                  variant={days.length > 7 ? 'label' : 'numeralSmall'}
                  color={isEffect ? 'text' : 'muted'}
                  align="center"
                  maxFontSizeMultiplier={1.2}
                >
                  {value}
                </Text>
                <Text
                  variant={isEffect ? 'label' : 'caption'}
                  color={isEffect ? 'text' : 'muted'}
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={{ fontSize: 12, lineHeight: 16 }}
                >
                  {days.length > 7 ? dayOffset : dayOffset === 0 ? 'Dose' : `Day ${dayOffset}`}
                </Text>
              </Stack>
            );
          })}
        </Row>
      )}
      <Text variant={effect ? 'label' : 'caption'} color={effect ? 'text' : 'muted'}>
        {sampleCount > 0 ? describePattern(pattern, stripStyle, finding) : stripStyle.emptyMessage}
      </Text>
    </Stack>
  );
}
