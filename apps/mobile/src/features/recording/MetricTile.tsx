import type { ZoneKind } from '@cycling/core/rider/zones';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { formatZone, ZONE_STYLES } from '../../ui/zones';
import type { AreaSize } from './FlexArea';

/** The advance of a tabular digit with some margin, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.54;
const MIN_FONT_SIZE = 16;
const CAPTION_HEIGHT = 22;
const MIN_HEIGHT_FOR_ZONE_NAME = 110;
const MIN_WIDTH_FOR_UNIT = 100;
const MIN_SIDE_FOR_LARGE_LABEL = 150;

export interface Tile {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly zoneKind?: ZoneKind;
  readonly zoneIndex?: number | null;
  /** False where no sensor measures the metric. */
  readonly hasSource?: boolean;
}

/** The minimum digit counts keep the size steady from 99 to 100, and from 9.9 to 10.0. */
function fitFontSize(value: string, { width, height }: AreaSize): number {
  const separatorCount = value.replace(/\d/g, '').length;
  const digitCount = Math.max(value.length - separatorCount / 2, separatorCount > 0 ? 3.5 : 3);
  return Math.max(
    MIN_FONT_SIZE,
    Math.floor(Math.min(height / 1.1, width / (DIGIT_WIDTH_EM * digitCount))),
  );
}

export const MetricTile = memo(function MetricTile({
  label,
  value,
  unit,
  zoneKind,
  zoneIndex = null,
  hasSource = true,
  width,
  height,
}: Tile & AreaSize): ReactNode {
  const { panel } = useColors();
  const zone =
    zoneKind && zoneIndex !== null
      ? { ...ZONE_STYLES[zoneKind][zoneIndex]!, code: formatZone(zoneIndex) }
      : null;
  const showsZoneName = zone !== null && height >= MIN_HEIGHT_FOR_ZONE_NAME;
  const fontSize = fitFontSize(value, {
    width: width - 2 * SPACE.sm,
    height: height - CAPTION_HEIGHT * (showsZoneName ? 2 : 1) - SPACE.xs,
  });
  const labelVariant = Math.min(width, height) >= MIN_SIDE_FOR_LARGE_LABEL ? 'strong' : 'label';
  const textProps = {
    color: zone ? 'onAccent' : 'muted',
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;
  return (
    <View
      accessible
      testID={`stat-${label}`}
      style={{
        width,
        height,
        paddingHorizontal: SPACE.sm,
        paddingVertical: SPACE.xs / 2,
        overflow: 'hidden',
        borderRadius: RADIUS,
        backgroundColor: zone?.color ?? panel,
      }}
    >
      <Row justify="space-between" gap="xs" style={{ height: CAPTION_HEIGHT }}>
        <Text variant={labelVariant} {...textProps}>
          {zone && !showsZoneName ? `${zone.code} · ${label}` : label}
        </Text>
        <Text variant={labelVariant} {...textProps}>
          {hasSource && width >= MIN_WIDTH_FOR_UNIT && unit}
        </Text>
      </Row>
      <Stack fill justify="center">
        {hasSource ? (
          <Text
            variant="numeralHuge"
            align="center"
            {...textProps}
            color={zone || value === MISSING_VALUE ? textProps.color : 'text'}
            style={{ flexShrink: 0, fontSize, lineHeight: fontSize * 1.1 }}
          >
            {value}
          </Text>
        ) : (
          <Text align="center" {...textProps}>
            No sensor
          </Text>
        )}
      </Stack>
      {showsZoneName && (
        <Text variant="heading" align="center" {...textProps} style={{ flexShrink: 0 }}>
          {`${zone.code} ${zone.name}`}
        </Text>
      )}
    </View>
  );
});
