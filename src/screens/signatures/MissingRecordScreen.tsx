import type { UseQueryResult } from '@tanstack/react-query';

import {
  ErrorState,
  Header,
  Screen,
  ScrollContent,
  SkeletonList,
  UnavailableScreen,
} from '../../components/ui';

/** Stands in for a screen while `query` loads, when it fails, and when it finds nothing usable. */
export function MissingRecordScreen({ title, query }: { title: string; query: UseQueryResult }) {
  if (query.isSuccess) {
    return <UnavailableScreen title={title} reason="notFound" />;
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <SkeletonList />
        )}
      </ScrollContent>
    </Screen>
  );
}
