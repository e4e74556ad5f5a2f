import type { UseQueryResult } from '@tanstack/react-query';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

/** Stands in for a screen whose `query` is pending, failed or found no row. */
export function FallbackScreen({
  title,
  query,
}: {
  readonly title: string;
  readonly query: UseQueryResult;
}): ReactNode {
  return (
    <Screen title={title}>
      <QueryView query={query} skeletonHeight={320}>
        {() => (
          <EmptyState
            icon={Dumbbell}
            title={`${title} not found`}
            message="It may have been deleted. Go back to choose another."
          />
        )}
      </QueryView>
    </Screen>
  );
}
