import type { QueryClient } from '@tanstack/react-query';
import { hasErrorStatus } from '@/api/api-error';
import { patchQueryData } from '@/api/patch-query-data';
import { getPost, type Post, type PostFilter } from '@/api/posts.api';
import { patchFeedItems, removeFeedItem } from '@/features/feed/feed-cache';

export const postKeys = {
  all: ['posts'] as const,
  detail: (id: string) => ['posts', 'detail', id] as const,
  allComments: ['posts', 'comments'] as const,
  comments: (id: string) => ['posts', 'comments', id] as const,
  like: (id: string) => ['posts', 'like', id] as const,
  adminList: (status: PostFilter | undefined) => ['posts', 'admin-list', status] as const,
  adminDetail: (id: string) => ['posts', 'admin-detail', id] as const,
};

/** Changes a post in the feed and on its own screen. */
export function patchPost(queryClient: QueryClient, id: string, changes: Partial<Post>): void {
  patchQueryData<Post>(queryClient, postKeys.detail(id), (post) => ({ ...post, ...changes }));
  patchFeedItems(queryClient, (items) =>
    items.map((item) => (item.kind === 'post' && item.id === id ? { ...item, ...changes } : item)),
  );
}

/** After a 404 or 409, the phone's copy of the post is out of date: replaces it, or drops it if the post is gone. */
export async function reloadOutdatedPost(
  queryClient: QueryClient,
  id: string,
  writeError: Error,
): Promise<void> {
  if (!hasErrorStatus(writeError, 404) && !hasErrorStatus(writeError, 409)) {
    return;
  }
  try {
    patchPost(queryClient, id, await getPost(id));
  } catch (error) {
    if (hasErrorStatus(error, 404)) {
      removeFeedItem(queryClient, id);
      await queryClient.invalidateQueries({ queryKey: postKeys.detail(id) });
    }
  }
}
