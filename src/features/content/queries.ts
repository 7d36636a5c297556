import { useQuery } from '@tanstack/react-query';
import { getAudienceSize, listAudienceMembers, type Audience } from '@/api/audience.api';
import { usePagedQuery } from '@/api/use-paged-query';

const audienceKeys = {
  size: ({ tagIds, isEmployeesOnly }: Audience) => ['audience', 'size', tagIds, isEmployeesOnly] as const,
  members: ({ tagIds, isEmployeesOnly }: Audience) =>
    ['audience', 'members', tagIds, isEmployeesOnly] as const,
};

export function useAudienceSize(audience: Audience) {
  return useQuery({
    queryKey: audienceKeys.size(audience),
    queryFn: () => getAudienceSize(audience),
    staleTime: 0,
  });
}

export function useAudienceMembers(audience: Audience) {
  return usePagedQuery({
    queryKey: audienceKeys.members(audience),
    getPage: (cursor) => listAudienceMembers(audience, cursor),
  });
}
