import type { QueryClient } from '@tanstack/react-query';
import type { Schemas } from '@/api/types';
import { mapPagedItems, type PagedData } from '@/api/use-paged-query';

export type FeedItem = Schemas['FeedItem'];

export const feedKeys = { all: ['feed'] as const };

/** Replaces an item wherever the feed holds it. The other items keep their identity, so only its card renders again. */
export function replaceFeedItem(queryClient: QueryClient, newItem: FeedItem): void {
  queryClient.setQueryData<PagedData<FeedItem>>(feedKeys.all, (data) =>
    mapPagedItems(data, (item) => (item.id === newItem.id ? newItem : item)),
  );
}
