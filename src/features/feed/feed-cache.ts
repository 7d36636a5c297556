import type { QueryClient } from '@tanstack/react-query';
import { patchQueryData } from '@/api/patch-query-data';
import type { Schemas } from '@/api/types';
import type { PagedData } from '@/api/use-paged-query';

export type FeedItem = Schemas['FeedItem'];

export const feedKeys = { all: ['feed'] as const };

/** Passes the items of each loaded page through `patchItems`. */
export function patchFeedItems(
  queryClient: QueryClient,
  patchItems: (items: FeedItem[]) => FeedItem[],
): void {
  patchQueryData<PagedData<FeedItem>>(queryClient, feedKeys.all, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: patchItems(page.items) })),
  }));
}

/** Replaces an item wherever the feed holds it. The other items keep their identity, so only its card renders again. */
export function replaceFeedItem(queryClient: QueryClient, newItem: FeedItem): void {
  patchFeedItems(queryClient, (items) => items.map((item) => (item.id === newItem.id ? newItem : item)));
}

export function removeFeedItem(queryClient: QueryClient, id: string): void {
  patchFeedItems(queryClient, (items) => items.filter((item) => item.id !== id));
}

export function findFeedItem(queryClient: QueryClient, id: string): FeedItem | undefined {
  const data = queryClient.getQueryData<PagedData<FeedItem>>(feedKeys.all);
  return data?.pages.flatMap((page) => page.items).find((item) => item.id === id);
}
