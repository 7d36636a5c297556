import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { hasErrorStatus } from '@/api/api-error';
import {
  blockCommentAuthor,
  listBlockedPeople,
  reportComment,
  unblockPerson,
  type ReportReason,
} from '@/api/moderation.api';
import type { Comment } from '@/api/posts.api';
import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { notificationKeys } from '@/features/notifications/queries';
import { postKeys } from '@/features/posts/post-cache';
import { showToast } from '@/lib/toast';

export const moderationKeys = {
  blockedPeople: ['moderation', 'blocked-people'] as const,
  queue: ['moderation', 'queue'] as const,
  comments: (postId: string) => ['moderation', 'comments', postId] as const,
  post: (id: string) => ['moderation', 'post', id] as const,
};

/** Resolves once the lists on screen have reloaded. */
function reloadBlockedContent(queryClient: QueryClient) {
  const queryKeys = [moderationKeys.blockedPeople, postKeys.allComments, notificationKeys.inbox];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

function reloadDeletedComment(queryClient: QueryClient, { postId }: Comment, error: Error): void {
  if (hasErrorStatus(error, 404)) {
    void queryClient.invalidateQueries({ queryKey: postKeys.comments(postId) });
    void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
  }
}

export function useReportComment(comment: Comment) {
  const queryClient = useQueryClient();
  return useApiMutation({
    // Both requests are idempotent, so a retry after a failed block does not report twice.
    async mutationFn({ reason, shouldBlock }: { reason: ReportReason; shouldBlock: boolean }) {
      await reportComment(comment.id, reason);
      if (shouldBlock) {
        await blockCommentAuthor(comment.id);
      }
    },
    onSuccess(_result, { shouldBlock }) {
      showToast('success', t('moderation.report.sent'));
      void queryClient.invalidateQueries({ queryKey: moderationKeys.queue });
      if (shouldBlock) {
        void reloadBlockedContent(queryClient);
      }
    },
    onError: (error) => reloadDeletedComment(queryClient, comment, error),
  });
}

export function useBlockCommentAuthor(comment: Comment) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => blockCommentAuthor(comment.id),
    onSuccess({ name }) {
      showToast('success', t('moderation.block.done', { name }));
      return reloadBlockedContent(queryClient);
    },
    onError: (error) => reloadDeletedComment(queryClient, comment, error),
  });
}

export function useBlockedPeople() {
  return usePagedQuery({ queryKey: moderationKeys.blockedPeople, getPage: listBlockedPeople });
}

export function useUnblockPerson({ id, name }: Schemas['Person']) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => unblockPerson(id),
    onSuccess() {
      showToast('success', t('moderation.blockedPeople.unblocked', { name }));
      return reloadBlockedContent(queryClient);
    },
  });
}
