import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import type { AreaSize } from './FlexArea';
import { MetricTile, type Tile } from './MetricTile';

const LARGE_ROW_WEIGHT = 1.6;
const MIN_HEIGHT_FOR_THREE_ROWS = 180;

interface GridLayout {
  /** The tile counts of the leading rows. The last row takes the remaining tiles. */
  readonly rowLengths: readonly number[];
  readonly largeRowCount: number;
}

function chooseLayout(tiles: readonly Tile[], { width, height }: AreaSize): GridLayout {
  if (tiles.length <= 3) return { rowLengths: [1], largeRowCount: 1 };
  if (tiles.length === 4) return { rowLengths: [2], largeRowCount: 0 };
  if (height < MIN_HEIGHT_FOR_THREE_ROWS) return { rowLengths: [3], largeRowCount: 0 };
  if (tiles[1]!.hasSource === false) return { rowLengths: [1, 2], largeRowCount: 1 };
  if (height > 1.4 * width) return { rowLengths: [1, 1, 2], largeRowCount: 2 };
  return { rowLengths: [2, 2], largeRowCount: 1 };
}

/** Fills `size` with `tiles`, the leading ones largest. Those without a source come last. */
export function TileGrid({
  tiles,
  size,
}: {
  readonly tiles: readonly Tile[];
  readonly size: AreaSize;
}): ReactNode {
  const remainingTiles = [...tiles].sort(
    (first, second) => Number(first.hasSource === false) - Number(second.hasSource === false),
  );
  const { rowLengths, largeRowCount } = chooseLayout(remainingTiles, size);
  const rows = [...rowLengths, tiles.length]
    .map((rowLength) => remainingTiles.splice(0, rowLength))
    .filter((row) => row.length > 0);
  const totalWeight = rows.length + largeRowCount * (LARGE_ROW_WEIGHT - 1);
  const rowHeight = (size.height - SPACE.xs * (rows.length - 1)) / totalWeight;
  return (
    <Stack gap="xs">
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {row.map((tile) => (
            <MetricTile
              key={tile.label}
              {...tile}
              width={(size.width - SPACE.xs * (row.length - 1)) / row.length}
              height={rowHeight * (rowIndex < largeRowCount ? LARGE_ROW_WEIGHT : 1)}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
