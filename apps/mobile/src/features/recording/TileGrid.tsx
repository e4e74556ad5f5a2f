import type { ZoneKind } from '@cycling/core/rider/zones';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '../../ui/format/numbers';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { formatZone, ZONE_STYLES } from '../../ui/zones';
import type { AreaSize } from './FlexArea';

/** The advance of a tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.5;
const CAPTION_HEIGHT = 22;
const MIN_HEIGHT_FOR_ZONE_NAME = 110;
const LARGE_ROW_WEIGHT = 1.6;

export interface Tile {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly zoneKind?: ZoneKind;
  readonly zoneIndex?: number | null;
}

/** The width of `value` in digits. The minimum keeps the size steady from 99 to 100. */
function measureDigitCount(value: string): number {
  const separatorCount = value.replace(/\d/g, '').length;
  return Math.max(3, value.length - separatorCount / 2, separatorCount > 0 ? 3.5 : 0);
}

const MetricTile = memo(function MetricTile({
  label,
  value,
  unit,
  zoneKind,
  zoneIndex = null,
  width,
  height,
}: Tile & AreaSize): ReactNode {
  const { panel } = useColors();
  const zone =
    zoneKind && zoneIndex !== null
      ? { ...ZONE_STYLES[zoneKind][zoneIndex]!, code: formatZone(zoneIndex) }
      : null;
  const showsZoneName = zone !== null && height >= MIN_HEIGHT_FOR_ZONE_NAME;
  const valueHeight = height - CAPTION_HEIGHT * (showsZoneName ? 2 : 1) - SPACE.sm;
  const fontSize = Math.max(
    16,
    Math.floor(
      Math.min(
        valueHeight / 1.1,
        (width - 2 * SPACE.md) / (DIGIT_WIDTH_EM * measureDigitCount(value)),
      ),
    ),
  );
  const captionProps = {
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
        paddingVertical: SPACE.xs,
        overflow: 'hidden',
        borderRadius: RADIUS,
        backgroundColor: zone?.color ?? panel,
      }}
    >
      <Row justify="space-between" gap="xs" style={{ height: CAPTION_HEIGHT }}>
        <Text variant="label" {...captionProps}>
          {zone && !showsZoneName ? `${label} · ${zone.code}` : label}
        </Text>
        <Text variant="label" {...captionProps}>
          {unit}
        </Text>
      </Row>
      <Stack fill justify="center">
        <Text
          variant="numeralHuge"
          align="center"
          {...captionProps}
          color={zone || value === MISSING_VALUE ? captionProps.color : 'text'}
          style={{ flexShrink: 0, fontSize, lineHeight: fontSize * 1.1 }}
        >
          {value}
        </Text>
      </Stack>
      {showsZoneName && (
        <Text variant="heading" align="center" {...captionProps} style={{ flexShrink: 0 }}>
          {`${zone.code} ${zone.name}`}
        </Text>
      )}
    </View>
  );
});

/** The number of tiles in each row, and how many of the rows are large. */
function chooseRowLengths(tileCount: number, { width, height }: AreaSize): [number[], number] {
  if (tileCount <= 4) return [[2, tileCount - 2], 0];
  if (height > 1.4 * width) return [[1, 1, 2, tileCount - 4], 2];
  return [[2, 2, tileCount - 4], 1];
}

/** Fills `size` with `tiles`, each number as large as fits. Of more than four, the first two are larger. */
export function TileGrid({
  tiles,
  size,
}: {
  readonly tiles: readonly Tile[];
  readonly size: AreaSize;
}): ReactNode {
  const [rowLengths, largeRowCount] = chooseRowLengths(tiles.length, size);
  const totalWeight = rowLengths.length + largeRowCount * (LARGE_ROW_WEIGHT - 1);
  const rowHeight = (size.height - SPACE.xs * (rowLengths.length - 1)) / totalWeight;
  const remainingTiles = [...tiles];
  return (
    <Stack gap="xs">
      {rowLengths.map((rowLength, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {remainingTiles.splice(0, rowLength).map((tile) => (
            <MetricTile
              key={tile.label}
              {...tile}
              width={(size.width - SPACE.xs * (rowLength - 1)) / rowLength}
              height={rowHeight * (rowIndex < largeRowCount ? LARGE_ROW_WEIGHT : 1)}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
