import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { FONTS, SPACE } from '../../ui/theme';
import type { WidgetFigure } from './widgetFigures';

const EMPTY_TEXT = 'Open the app to see your training.';

function renderLayout(
  figures: readonly WidgetFigure[],
  color: HexColor,
  backgroundColor: HexColor,
): ReactElement {
  const labelStyle = { color, fontFamily: FONTS.strong, fontSize: 13 };
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={
        figures.map(({ label, value }) => `${label} ${value}`).join(', ') || EMPTY_TEXT
      }
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACE.md,
        borderRadius: SPACE.lg,
        backgroundColor,
      }}
    >
      {figures.length === 0 ? (
        <TextWidget text={EMPTY_TEXT} style={labelStyle} />
      ) : (
        figures.map(({ label, value }) => (
          <FlexWidget key={label} style={{ flex: 1, alignItems: 'center' }}>
            <TextWidget text={label} maxLines={1} style={labelStyle} />
            <TextWidget
              text={value}
              maxLines={1}
              style={{ color, fontFamily: FONTS.condensed, fontSize: 34 }}
            />
          </FlexWidget>
        ))
      )}
    </FlexWidget>
  );
}

export function renderAndroidWidget(figures: readonly WidgetFigure[]): WidgetRepresentation {
  return {
    light: renderLayout(figures, '#121212', '#FFD60A'),
    dark: renderLayout(figures, '#FFD60A', '#24241F'),
  };
}
