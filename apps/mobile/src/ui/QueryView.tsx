import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from './Banner';
import { RADIUS, useColors } from './theme';

export function Skeleton({ height }: { readonly height: number }): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      style={{ height, borderRadius: RADIUS, backgroundColor: useColors().panel }}
    />
  );
}

interface QueryViewProps<T> {
  readonly query: UseQueryResult<T>;
  /** About the height of the loaded content, so that the screen does not jump. */
  readonly skeletonHeight?: number;
  readonly children: (data: T) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<T>({
  query,
  skeletonHeight = 120,
  children,
}: QueryViewProps<T>): ReactNode {
  if (query.isError) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  if (query.isPending) return <Skeleton height={skeletonHeight} />;
  return children(query.data);
}
