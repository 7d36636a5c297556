import { useInfiniteQuery, useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from './types';

export type PagedData<Item> = InfiniteData<Page<Item>, string>;

export interface PagedQuery<Item> {
  /** The items of all loaded pages, or undefined before the first has arrived. */
  data: Item[] | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isStale: boolean;
  pageCount: number;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  isFetchingNextPage: boolean;
  loadNextPage(): void;
  /** Reloads the first page and drops the others. */
  refetch(): Promise<unknown>;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** The first page's cursor is the empty string. */
  getPage: (cursor: string) => Promise<Page<Item>>;
  enabled?: boolean;
  /** 0 reloads the list on each visit. */
  staleTime?: number;
  /** A first page from the offline cache. It is shown at once and always reloaded. */
  cachedPage?: { page: Page<Item>; savedAt: number };
}

export function usePagedQuery<Item>({
  queryKey,
  getPage,
  cachedPage,
  ...queryOptions
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    ...queryOptions,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    initialData: cachedPage && { pages: [cachedPage.page], pageParams: [''] },
    initialDataUpdatedAt: cachedPage?.savedAt,
    refetchOnMount: cachedPage ? 'always' : true,
    // Reloading a long list takes one request per page and moves rows under the reader.
    refetchOnWindowFocus: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  return {
    data: items,
    error: query.error,
    dataUpdatedAt: query.dataUpdatedAt,
    isStale: query.isStale,
    pageCount: query.data?.pages.length ?? 0,
    hasNextPage: query.hasNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage() {
      if (query.hasNextPage) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    refetch() {
      queryClient.setQueryData<PagedData<Item>>(
        queryKey,
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
        { updatedAt: query.dataUpdatedAt },
      );
      return query.refetch();
    },
  };
}

/** For `setQueryData`: returns paged data with each item passed through `mapItem`. */
export function mapPagedItems<Item>(
  data: PagedData<Item> | undefined,
  mapItem: (item: Item) => Item,
): PagedData<Item> | undefined {
  return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })) };
}

/** Loads every page of a list that is known to be short. */
export async function getAllPages<Item>(getPage: (cursor: string) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: Page<Item> = await getPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
