import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetFigure } from './widgetFigures';

interface IosWidgetProps {
  /** Absent in the system's placeholder. */
  readonly figures?: readonly WidgetFigure[];
}

/** The widget extension evaluates this function's text, so it can use only its parameters and @expo/ui. */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const figures = props.figures || [];
  const isOnLockScreen = environment.widgetFamily === 'accessoryRectangular';
  // The lock screen turns brightness into opacity, so dark text would vanish there.
  const isDark = isOnLockScreen || environment.colorScheme === 'dark';

  const renderText = (text: string, size: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: size > 13 ? 'heavy' : 'semibold' }),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  const renderRow = (figure: WidgetFigure): ReactElement => (
    <HStack key={figure.label}>
      {renderText(figure.label, 13)}
      <Spacer />
      {renderText(figure.value, 16)}
    </HStack>
  );

  const renderHeadline = (figure: WidgetFigure): ReactElement => (
    <HStack key={figure.label}>
      <VStack alignment="leading" spacing={0}>
        {renderText(figure.label, 13)}
        {renderText(figure.value, 44)}
      </VStack>
      <Spacer />
    </HStack>
  );

  const renderFigures = (): ReactElement | ReactElement[] => {
    if (figures.length === 0)
      return (
        <Text modifiers={[font({ size: 14, weight: 'semibold' })]}>
          Open the app to see your training.
        </Text>
      );
    if (isOnLockScreen) return figures.map(renderRow);
    if (environment.widgetFamily === 'systemMedium')
      return <HStack>{figures.map(renderHeadline)}</HStack>;
    return figures.map((figure, index) =>
      index === 0 ? renderHeadline(figure) : renderRow(figure),
    );
  };

  return (
    <VStack
      alignment="leading"
      spacing={isOnLockScreen ? 0 : 4}
      modifiers={[
        foregroundStyle(isDark ? '#FFD60A' : '#121212'),
        containerBackground(isDark ? '#24241F' : '#FFD60A', 'widget'),
      ]}
    >
      {renderFigures()}
    </VStack>
  );
}
