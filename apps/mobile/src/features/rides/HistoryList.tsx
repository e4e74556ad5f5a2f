import { groupBy } from '@cycling/core/collections';
import { getWeekStart } from '@cycling/core/time/localDate';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createQueryOptions } from '../../context/riderQueries';
import { useSession } from '../../context/runtimeContext';
import { useFocusPredicate } from '../../context/useRiderQuery';
import type { PageCursor } from '../../storage/paging';
import { ErrorBanner } from '../../ui/Banner';
import { Stack } from '../../ui/layout';
import { Skeleton } from '../../ui/QueryView';
import { CONTENT_STYLE } from '../../ui/ScreenFrame';
import { SPACE } from '../../ui/theme';
import {
  type HistoryEntry,
  type HistoryFilter,
  type HistoryPage,
  loadHistoryPage,
} from '../../use-cases/rides/history';
import { FrozenWhileCovered } from './FrozenWhileCovered';
import { type HistoryWeek, WeekHeader } from './WeekHeader';

type HistoryItem = HistoryEntry | (HistoryWeek & { readonly type: 'week'; readonly id: string });

interface HistoryListProps {
  readonly filter: HistoryFilter;
  readonly renderEntry: (entry: HistoryEntry) => ReactNode;
  readonly emptyState: ReactNode;
}

function createItems({ pages }: { pages: HistoryPage[] }): HistoryItem[] {
  const entries = pages.flatMap((page) => page.entries);
  const nextCursor = pages.at(-1)?.nextCursor;
  const partialWeekStart = nextCursor && getWeekStart(nextCursor.localDate);
  return [...groupBy(entries, ({ localDate }) => getWeekStart(localDate))].flatMap(
    ([weekStart, weekEntries]): HistoryItem[] => {
      const rides =
        weekStart === partialWeekStart ? [] : weekEntries.filter((entry) => 'movingSec' in entry);
      return [{ type: 'week', id: weekStart, weekStart, rides }, ...weekEntries];
    },
  );
}

export function HistoryList({ filter, renderEntry, emptyState }: HistoryListProps): ReactNode {
  const session = useSession();
  const query = useInfiniteQuery({
    queryKey: createQueryOptions(session, loadHistoryPage, [filter, null]).queryKey,
    queryFn: ({ pageParam }) =>
      createQueryOptions(session, loadHistoryPage, [filter, pageParam]).queryFn(),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: createItems,
    enabled: useFocusPredicate(),
  });
  const footer = (
    <Stack style={[CONTENT_STYLE, { paddingVertical: SPACE.lg }]}>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      {query.isPending && <Skeleton height={320} />}
      {query.data?.length === 0 && emptyState}
    </Stack>
  );
  return (
    <FrozenWhileCovered>
      <FlashList
        key={filter}
        data={query.data}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <View style={CONTENT_STYLE}>
            {item.type === 'week' ? <WeekHeader {...item} /> : renderEntry(item)}
          </View>
        )}
        // Otherwise a ride added at the top would stay out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        ListFooterComponent={footer}
      />
    </FrozenWhileCovered>
  );
}
