import { type ReactNode, useState } from 'react';
import { Button } from '../ui/Button';
import { Stack } from '../ui/layout';
import { QueryView } from '../ui/QueryView';
import type { UseCase } from './riderQueries';
import { useRiderQuery } from './useRiderQuery';

const PAGE_ROW_COUNT = 50;

interface PagedRowsProps<Args extends unknown[], Item> {
  /** Takes the number of rows to load as its last argument. */
  readonly load: UseCase<[...Args, number], Item[]>;
  readonly args: [...Args];
  readonly initialRowCount: number;
  readonly renderRow: (item: Item) => ReactNode;
  readonly emptyState: ReactNode;
}

/** The first rows of a log inside a scrolling screen, with a button that loads more. */
export function PagedRows<Args extends unknown[], Item>({
  load,
  args,
  initialRowCount,
  renderRow,
  emptyState,
}: PagedRowsProps<Args, Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const query = useRiderQuery(load, [...args, rowCount + 1], { keepsPreviousData: true });
  return (
    <QueryView query={query}>
      {(items) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <Stack gap="none">
            {items.slice(0, rowCount).map(renderRow)}
            {items.length > rowCount && (
              <Button
                variant="quiet"
                label="Show earlier"
                onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
              />
            )}
          </Stack>
        )
      }
    </QueryView>
  );
}
