import { useQuery, useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { getAdminPost, type Post } from '@/api/posts.api';
import {
  confirmPost,
  getPostReach,
  listConfirmations,
  listMustReads,
  sendReminder,
  type ConfirmationFilter,
  type PostReach,
} from '@/api/reach.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { notificationKeys } from '@/features/notifications/queries';
import { patchPost, postKeys, reloadOutdatedPost } from '@/features/posts/post-cache';
import { showToast } from '@/lib/toast';

export interface ReachReport extends PostReach {
  post: Post;
}

// Under the posts' key, so that an admin's change to a post reloads them too.
const reachKeys = {
  all: [...postKeys.all, 'reach'] as const,
  mustReads: (count: number | undefined) => [...reachKeys.all, 'must-reads', count] as const,
  report: (postId: string) => [...reachKeys.all, 'report', postId] as const,
  confirmations: (postId: string, filter: ConfirmationFilter) =>
    [...reachKeys.all, 'confirmations', postId, filter] as const,
};

/** The key holds the summary's count, so that a cached list never disagrees with the shortcut that opens it. */
export function useMustReads(mustReadCount: number | undefined) {
  return usePagedQuery({ queryKey: reachKeys.mustReads(mustReadCount), getPage: listMustReads });
}

export function useConfirmPost(postId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (revision: number) => confirmPost(postId, revision),
    onSuccess({ mustRead }) {
      patchPost(queryClient, postId, { mustRead });
      AccessibilityInfo.announceForAccessibility(t('reach.mustRead.confirmedNotice'));
      void notificationAsync(NotificationFeedbackType.Success);
      void queryClient.invalidateQueries({ queryKey: reachKeys.all });
      void queryClient.invalidateQueries({ queryKey: notificationKeys.inbox });
    },
    onError: (error) => reloadOutdatedPost(queryClient, postId, error),
  });
}

/** Reloaded on each visit, like the names, so that the counts agree with the list beside them. */
export function useReachReport(postId: string) {
  return useQuery({
    queryKey: reachKeys.report(postId),
    staleTime: 0,
    async queryFn(): Promise<ReachReport> {
      const [post, reach] = await Promise.all([getAdminPost(postId), getPostReach(postId)]);
      return { ...reach, post };
    },
  });
}

export function useConfirmations(postId: string, filter: ConfirmationFilter) {
  return usePagedQuery({
    queryKey: reachKeys.confirmations(postId, filter),
    getPage: (cursor) => listConfirmations(postId, filter, cursor),
    staleTime: 0,
  });
}

export function useSendReminder(postId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => sendReminder(postId),
    onSuccess: () => showToast('success', t('reach.reminder.sent')),
    onSettled: () => queryClient.invalidateQueries({ queryKey: reachKeys.report(postId) }),
  });
}
