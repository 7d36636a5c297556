import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/api-error';
import { createTag, deleteTag, listTags, updateTag, type TagInput } from '@/api/tags.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { getAllPages } from '@/api/use-paged-query';

export const tagKeys = { all: ['tags'] as const };

const tagsQuery = queryOptions({ queryKey: tagKeys.all, queryFn: () => getAllPages(listTags) });

/** Every tag of the company. For admins only: a member's own tags are in `useCurrentUser`. */
export function useTags() {
  return useQuery(tagsQuery);
}

/** Reloaded on each visit, since any editor can change whether content uses a tag. */
export function useTagUsage() {
  return useQuery({ ...tagsQuery, staleTime: 0 });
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
