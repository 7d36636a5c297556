import { useMutationState, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { hasErrorCode, hasErrorStatus } from '@/api/api-error';
import { patchQueryData } from '@/api/patch-query-data';
import {
  createComment,
  deleteComment,
  getPost,
  likePost,
  listComments,
  unlikePost,
  type Comment,
  type Post,
} from '@/api/posts.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery, type PagedData, type PagedQuery } from '@/api/use-paged-query';
import { feedKeys, findFeedItem, removeFeedItem, replaceFeedItem } from '@/features/feed/feed-cache';
import { patchPost, postKeys, reloadOutdatedPost } from './post-cache';

const EARNED_POINTS_DURATION_MS = 2_500;

/** Starts from the feed's copy, which also serves offline, and passes what it loads back to the feed. */
export function usePost(id: string) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: postKeys.detail(id),
    queryFn: () => getPost(id),
    initialData() {
      const item = findFeedItem(queryClient, id);
      return item?.kind === 'post' ? item : undefined;
    },
    initialDataUpdatedAt: queryClient.getQueryState(feedKeys.all)?.dataUpdatedAt,
    refetchOnMount: 'always',
    // A copy kept from an earlier visit could be older than the feed's.
    gcTime: 0,
  });

  const { data: post, error, isFetchedAfterMount } = query;
  useEffect(() => {
    if (hasErrorStatus(error, 404)) {
      removeFeedItem(queryClient, id);
    } else if (post && !error && isFetchedAfterMount) {
      replaceFeedItem(queryClient, post);
    }
  }, [queryClient, id, post, error, isFetchedAfterMount]);

  return query;
}

/**
 * The like state shown is that of the last request still pending, so a tap shows at once and a failure rolls back by
 * itself. Requests for one post are sent one after another. The calling component must be keyed by the post's id.
 */
export function useLike(post: Post) {
  const queryClient = useQueryClient();
  const mutationKey = postKeys.like(post.id);
  const [earnedPoints, setEarnedPoints] = useState(0);

  const mutation = useApiMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    meta: { isPointsToastHidden: true },
    mutationFn: (shouldLike: boolean) => (shouldLike ? likePost(post.id) : unlikePost(post.id)),
    onSuccess({ isLiked, likeCount, pointsDelta }) {
      patchPost(queryClient, post.id, { isLiked, likeCount });
      setEarnedPoints(Math.max(pointsDelta, 0));
    },
    onError: (error) => reloadOutdatedPost(queryClient, post.id, error),
  });

  useEffect(() => {
    if (earnedPoints > 0) {
      const timeoutId = setTimeout(() => setEarnedPoints(0), EARNED_POINTS_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [earnedPoints]);

  const pendingStates = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables === true,
  });
  const isLiked = pendingStates.at(-1) ?? post.isLiked;

  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    earnedPoints,
    toggleLike: () => mutation.submitRequest(!isLiked),
  };
}

/** A new comment is added to the last loaded page, so a later page can hold it again, after older ones. */
function sortUniqueComments(comments: Comment[]): Comment[] {
  const uniqueComments = [...new Map(comments.map((comment) => [comment.id, comment])).values()];
  return uniqueComments.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function useComments(postId: string): PagedQuery<Comment> {
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: postKeys.comments(postId),
    getPage: (cursor) => listComments(postId, cursor),
  });
  // The next visit reloads the list, since it may come from the notification of a new comment.
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({ queryKey: postKeys.comments(postId), refetchType: 'none' }),
    [queryClient, postId],
  );
  const data = useMemo(() => query.data && sortUniqueComments(query.data), [query.data]);
  return { ...query, data };
}

function patchComments(
  queryClient: QueryClient,
  postId: string,
  patchItems: (comments: Comment[], isLastPage: boolean) => Comment[],
): void {
  patchQueryData<PagedData<Comment>>(queryClient, postKeys.comments(postId), (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: patchItems(page.items, page === data.pages.at(-1)) })),
  }));
}

export function useCreateComment(postId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (text: string, idempotencyKey) => createComment(postId, text, idempotencyKey),
    isErrorShownInline: (error) => hasErrorCode(error, 'comments_disabled'),
    onSuccess(comment) {
      patchPost(queryClient, postId, { commentCount: comment.commentCount });
      patchComments(queryClient, postId, (comments, isLastPage) =>
        isLastPage ? [...comments, comment] : comments,
      );
      // A list that failed to load has no page to add the comment to.
      void queryClient.invalidateQueries({
        queryKey: postKeys.comments(postId),
        predicate: ({ state }) => state.data === undefined,
      });
    },
    onError: (error) => reloadOutdatedPost(queryClient, postId, error),
  });
}

export function useDeleteComment({ id, postId }: Comment) {
  const queryClient = useQueryClient();

  function removeFromList() {
    patchComments(queryClient, postId, (comments) => comments.filter((comment) => comment.id !== id));
  }

  return useApiMutation({
    mutationFn: () => deleteComment(id),
    onSuccess({ commentCount }) {
      patchPost(queryClient, postId, { commentCount });
      removeFromList();
    },
    onError(error) {
      if (hasErrorStatus(error, 404)) {
        removeFromList();
      }
      return reloadOutdatedPost(queryClient, postId, error);
    },
  });
}
