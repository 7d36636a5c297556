import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getFeedPage } from '@/api/feed.api';
import type { Page } from '@/api/types';
import { usePagedQuery, type PagedData } from '@/api/use-paged-query';
import { createAccountStore } from '@/stores/account-store';
import { feedKeys, type FeedItem } from './feed-cache';

const useFeedStore = createAccountStore<{ cachedPage?: { page: Page<FeedItem>; savedAt: number } }>(
  'feed',
  {},
);

/** The feed starts from the first page that was saved on the phone, and keeps that copy current. */
export function useFeed() {
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: feedKeys.all,
    getPage: getFeedPage,
    cachedPage: useFeedStore.getState().cachedPage,
  });

  useEffect(() => {
    const page = queryClient.getQueryData<PagedData<FeedItem>>(feedKeys.all)?.pages[0];
    if (page) {
      useFeedStore.setState({ cachedPage: { page, savedAt: query.dataUpdatedAt } });
    }
  }, [queryClient, query.data, query.dataUpdatedAt]);

  return query;
}
