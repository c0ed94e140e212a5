import type { UseQueryResult } from '@tanstack/react-query';

import { ErrorState, Header, Screen, ScrollContent, UnavailableScreen } from '../ui';

/** Stands in for a screen whose record is loading, failed to load, or is missing. */
export function UnloadedScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult<unknown>;
}) {
  if (query.data === null) {
    return <UnavailableScreen title={title} reason="notFound" />;
  }
  // A local read takes a few milliseconds, so a skeleton would only flash.
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        {query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
      </ScrollContent>
    </Screen>
  );
}
