import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/api-error';
import { createTag, deleteTag, listTags, updateTag, type TagInput } from '@/api/tags.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { getAllPages, usePagedQuery } from '@/api/use-paged-query';

export const tagKeys = { all: ['tags'] as const };

// Tags are searched and grouped on the phone, so all of them form one page.
const tagsQuery = {
  queryKey: tagKeys.all,
  getPage: async () => ({ items: await getAllPages(listTags), nextCursor: null }),
};

/** Every tag of the company. For admins only: a member's own tags are in `useCurrentUser`. */
export function useTags() {
  return usePagedQuery(tagsQuery);
}

/** Reloaded on each visit, since any editor can change whether content uses a tag. */
export function useTagUsage() {
  return usePagedQuery({ ...tagsQuery, staleTime: 0 });
}

export function useSaveTag(id: string | undefined) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (input: TagInput, idempotencyKey) =>
      id ? updateTag(id, input) : createTag(input, idempotencyKey),
    isErrorShownInline: (error) => hasErrorCode(error, 'tag_exists'),
    // An existing tag's name also appears in accounts and on content.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: id ? undefined : tagKeys.all }),
  });
}

export function useDeleteTag() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: deleteTag,
    // The tag is also removed from every account that had it.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
