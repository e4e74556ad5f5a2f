import type { LocalDate } from '@cycling/core/time/localDate';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from './format/dates';
import { Text } from './Text';
import { useColors } from './theme';

interface RoadMarkerProps {
  readonly width: number;
  readonly capLabel?: string;
  readonly children: ReactNode;
}

/** A roadside kilometre marker with a yellow cap. */
export function RoadMarker({ width, capLabel, children }: RoadMarkerProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width,
        overflow: 'hidden',
        borderWidth: 2,
        borderColor: colors.text,
        borderTopLeftRadius: width / 2,
        borderTopRightRadius: width / 2,
      }}
    >
      <View
        style={{ height: width * 0.44, justifyContent: 'flex-end', backgroundColor: colors.accent }}
      >
        <Text
          variant="heading"
          color="onAccent"
          align="center"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: 12, lineHeight: 15 }}
        >
          {capLabel}
        </Text>
      </View>
      <View style={{ height: width * 0.68, alignItems: 'center', justifyContent: 'center' }}>
        {children}
      </View>
    </View>
  );
}

/** Leads a dated list row. */
export function DateMarker({ localDate }: { readonly localDate: LocalDate }): ReactNode {
  return (
    <RoadMarker width={42} capLabel={formatDate(localDate, 'month')}>
      <Text variant="numeralSmall" allowFontScaling={false}>
        {Number(localDate.slice(8))}
      </Text>
    </RoadMarker>
  );
}
