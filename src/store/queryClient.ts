import { QueryClient } from '@tanstack/react-query';

import type { Database } from '../database/Database';

declare module '@tanstack/react-query' {
  interface Register {
    /** The SQLite tables that a query reads. A write to one of them runs the query again. */
    queryMeta: { tables: string[] };
  }
}

export function createQueryClient(): QueryClient {
  // The sync engine tracks connectivity, and local reads must never wait for a network.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function refreshQueriesOnWrite(queryClient: QueryClient, database: Database): () => void {
  return database.subscribe(async changedTables => {
    const filters: Parameters<QueryClient['cancelQueries']>[0] = {
      predicate: query => query.meta?.tables.some(table => changedTables.has(table)) ?? false,
    };
    // Invalidation alone would let a first read that began before the write keep its old rows.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  });
}
