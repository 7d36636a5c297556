import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { dismissReports, listAdminComments, listReportedComments, removeComment } from '@/api/moderation.api';
import { getAdminPost, updatePost, type Comment } from '@/api/posts.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { patchPost, postKeys } from '@/features/posts/post-cache';
import { summaryKeys } from '@/features/shell/queries';
import { showToast } from '@/lib/toast';
import { moderationKeys } from './queries';

export function useReportedComments() {
  return usePagedQuery({ queryKey: moderationKeys.queue, getPage: listReportedComments, staleTime: 0 });
}

export function useAdminComments(postId: string) {
  return usePagedQuery({
    queryKey: moderationKeys.comments(postId),
    getPage: (cursor) => listAdminComments(postId, cursor),
    staleTime: 0,
  });
}

/** Unlike the editor's copy of a post, this one is reloaded after a change. */
export function useModeratedPost(id: string) {
  return useQuery({ queryKey: moderationKeys.post(id), queryFn: () => getAdminPost(id), gcTime: 0 });
}

/** It also runs after a failure, whose usual cause is that another admin was first. */
function reloadComments(queryClient: QueryClient, postId: string) {
  const queryKeys = [moderationKeys.queue, moderationKeys.comments(postId), postKeys.all, summaryKeys.all];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** The calling component must be keyed by the comment's id. */
export function useRemoveComment({ id, postId, author }: Comment) {
  const queryClient = useQueryClient();
  const mutation = useApiMutation({
    mutationFn: () => removeComment(id),
    onSuccess({ commentCount }) {
      showToast('success', t('moderation.removal.done'));
      patchPost(queryClient, postId, { commentCount });
    },
    onSettled: () => reloadComments(queryClient, postId),
  });

  async function confirmAndRemove() {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.removal.title'),
      message: t('moderation.removal.message', { name: author.name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.submitRequest();
    }
  }

  return { confirmAndRemove, isRemoving: mutation.isPending };
}

export function useDismissReports({ id, postId }: Comment) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => dismissReports(id),
    onSuccess: () => showToast('success', t('moderation.queue.dismissed')),
    onSettled: () => reloadComments(queryClient, postId),
  });
}

export function useSetCommentsEnabled(postId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (areCommentsEnabled: boolean) => updatePost(postId, { areCommentsEnabled }),
    onSuccess(post) {
      const { areCommentsEnabled } = post;
      showToast('success', t(`moderation.comments.${areCommentsEnabled ? 'turnedOn' : 'turnedOff'}`));
      queryClient.setQueryData(moderationKeys.post(postId), post);
      patchPost(queryClient, postId, { areCommentsEnabled });
    },
  });
}
