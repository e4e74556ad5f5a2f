import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

/** Stands in for a screen whose `query` is pending, failed or found no row. */
export function FallbackScreen({
  title,
  query,
}: {
  readonly title: string;
  readonly query: UseQueryResult;
}): ReactNode {
  const { goBack } = useNavigation();
  return (
    <Screen title={title}>
      <QueryView query={query} skeletonHeight={400}>
        {() => (
          <EmptyState
            icon={SearchX}
            title={`${title} not found`}
            message="It was deleted, or it is stored on another device."
          >
            <Button label="Go back" onPress={goBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
