import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listSearchResults, searchContent, type SearchKind } from '@/api/search.api';
import { usePagedQuery } from '@/api/use-paged-query';

const searchKeys = {
  groups: (text: string) => ['search', 'groups', text] as const,
  results: (text: string, kind: SearchKind) => ['search', 'results', kind, text] as const,
};

/** The results of the previous text stay on screen until those of `text` arrive. */
export function useSearchGroups(text: string) {
  return useQuery({
    queryKey: searchKeys.groups(text),
    queryFn: () => searchContent(text),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useSearchResults(text: string, kind: SearchKind) {
  return usePagedQuery({
    queryKey: searchKeys.results(text, kind),
    getPage: (cursor) => listSearchResults(text, kind, cursor),
    staleTime: 0,
  });
}
