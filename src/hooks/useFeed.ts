import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import {
  FEED_PAGE_SIZE,
  listFeedPage,
  type FeedCursor,
  type FeedFilter,
} from '../repositories/feedRepository';
import { useWorkspace } from '../store/contexts';

export function useFeed(filter: FeedFilter) {
  const { database, workspace } = useWorkspace();
  return useInfiniteQuery({
    queryKey: [workspace.id, 'feed', filter],
    queryFn: ({ pageParam }) => listFeedPage(database, workspace.id, filter, pageParam),
    initialPageParam: null as FeedCursor | null,
    getNextPageParam: page => {
      const lastItem = page[FEED_PAGE_SIZE - 1];
      return lastItem && { at: lastItem.at, id: lastItem.id };
    },
    select: data => data.pages.flat(),
    placeholderData: keepPreviousData,
    meta: { tables: ['entries', 'comments', 'activities', 'tasks'] },
    staleTime: Infinity,
    gcTime: 0,
  });
}
