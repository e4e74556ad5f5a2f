import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { RideContent } from './rideContent';

/** The widget extension evaluates this function's text, so it can use only its parameters and @expo/ui. */
export function RideActivityLayout(
  ride: RideContent,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const accentColor = '#FFD60A';
  const textColor = '#F5F5F0';
  const mutedColor = '#A9A9A1';
  const maxTimerMs = 100 * 3_600_000;

  const getTextStyle = (size: number, color: string): ReturnType<typeof font>[] => [
    font({ size, weight: 'bold' }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];

  const renderDuration = (size: number): ReactElement => {
    // Timer text takes all the width that it is offered.
    const modifiers = getTextStyle(size, accentColor).concat(
      multilineTextAlignment('trailing'),
      frame({ maxWidth: size * 4, alignment: 'trailing' }),
    );
    const startAtMs = ride.timerStartAtMs;
    if (startAtMs === undefined) return <Text modifiers={modifiers}>{ride.duration}</Text>;
    const timerInterval = { lower: new Date(startAtMs), upper: new Date(startAtMs + maxTimerMs) };
    return <Text timerInterval={timerInterval} countsDown={false} modifiers={modifiers} />;
  };

  const renderFigure = (value: string, unit: string): ReactElement => (
    <HStack alignment="firstTextBaseline" spacing={4}>
      <Text modifiers={getTextStyle(28, textColor)}>{value}</Text>
      <Text modifiers={getTextStyle(13, mutedColor)}>{unit}</Text>
    </HStack>
  );

  const icon = (
    <Image
      systemName={ride.timerStartAtMs === undefined ? 'pause.fill' : 'bicycle'}
      color={accentColor}
    />
  );
  const figures = (
    <HStack>
      {renderFigure(ride.distance.value, ride.distance.unit)}
      <Spacer />
      {renderFigure(environment.isStale ? '–' : ride.hr.value, ride.hr.unit)}
      <Spacer />
      {renderFigure(environment.isStale ? '–' : ride.power.value, ride.power.unit)}
    </HStack>
  );

  return {
    banner: (
      <VStack spacing={8} modifiers={[padding({ all: 16 }), activityBackgroundTint('#121212')]}>
        <HStack spacing={8}>
          {icon}
          <Text modifiers={getTextStyle(15, textColor)}>
            {environment.isStale ? 'Open the app to update' : ride.title}
          </Text>
          <Spacer />
          {renderDuration(28)}
        </HStack>
        {figures}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: renderDuration(14),
    minimal: icon,
    expandedLeading: icon,
    expandedTrailing: renderDuration(22),
    expandedBottom: figures,
  };
}
