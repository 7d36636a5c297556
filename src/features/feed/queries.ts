import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getFeedPage } from '@/api/feed.api';
import type { Summary } from '@/api/summary.api';
import type { Page } from '@/api/types';
import { usePagedQuery, type PagedData } from '@/api/use-paged-query';
import { useSummary } from '@/features/shell/queries';
import { createAccountStore } from '@/stores/account-store';
import { feedKeys, type FeedItem } from './feed-cache';

interface FeedState {
  cachedPage?: { page: Page<FeedItem>; savedAt: number };
  cachedSummary?: Summary;
}

const useFeedStore = createAccountStore<FeedState>('feed', {});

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

function removeExpiredPins(summary: Summary): Summary {
  const pinnedPosts = summary.pinnedPosts.filter(({ pinnedUntil }) => Date.parse(pinnedUntil) > Date.now());
  return { ...summary, pinnedPosts };
}

/** The summary behind the shortcuts and pins. Until it has loaded, `summary` is the copy saved on the phone. */
export function useFeedSummary() {
  const summaryQuery = useSummary();
  const { cachedSummary } = useFeedStore.getState();

  useEffect(() => {
    if (summaryQuery.data) {
      useFeedStore.setState({ cachedSummary: summaryQuery.data });
    }
  }, [summaryQuery.data]);

  return { summaryQuery, summary: summaryQuery.data ?? (cachedSummary && removeExpiredPins(cachedSummary)) };
}
