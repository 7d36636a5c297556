import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  createPost,
  deletePost,
  fetchLinkCard,
  getAdminPost,
  listAdminPosts,
  updatePost,
  type PostChanges,
  type PostFilter,
} from '@/api/posts.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { feedKeys } from '@/features/feed/feed-cache';
import { tagKeys } from '@/features/tags/queries';
import { formatDateTime } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { postKeys } from './post-cache';

export function useAdminPosts(status: PostFilter | undefined) {
  return usePagedQuery({
    queryKey: postKeys.adminList(status),
    getPage: (cursor) => listAdminPosts(status, cursor),
  });
}

/** Loaded once per visit, because the editor copies it into its form. */
export function useAdminPost(id: string) {
  return useQuery({
    queryKey: postKeys.adminDetail(id),
    queryFn: () => getAdminPost(id),
    staleTime: 'static',
    gcTime: 0,
  });
}

function reloadPostLists(queryClient: QueryClient): void {
  // A tag knows whether content uses it.
  for (const queryKey of [postKeys.all, feedKeys.all, tagKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Creates a post when `id` is undefined. */
export function useSavePost(id: string | undefined) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (changes: PostChanges, idempotencyKey) =>
      id
        ? updatePost(id, changes)
        : createPost({ type: 'text', status: 'draft', ...changes }, idempotencyKey),
    onSuccess({ schedule }, { status }) {
      showToast(
        'success',
        schedule && status
          ? t('reach.schedule.scheduledFor', { date: formatDateTime(schedule.publishAt) })
          : t(status ? `posts.admin.savedAs.${status}` : 'common.saved'),
      );
      reloadPostLists(queryClient);
    },
  });
}

export function useDeletePost() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: deletePost,
    onSuccess: () => showToast('success', t('posts.admin.deleted')),
    onSettled: () => reloadPostLists(queryClient),
  });
}

/** A failure shows no toast: the link is then added without a card. */
export function useFetchLinkCard() {
  return useApiMutation({ mutationFn: fetchLinkCard, isErrorShownInline: () => true });
}
