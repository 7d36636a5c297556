import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  adjustPoints,
  listMemberPointRules,
  listPointEntries,
  listPointRules,
  listUserPointEntries,
  updatePointRule,
  type PointAdjustmentInput,
} from '@/api/points.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { memberKeys } from '@/features/members/queries';
import { useSummary } from '@/features/shell/queries';
import { POINTS_QUERY_KEY } from '@/features/shell/query-client';
import { useCurrentUser } from '@/stores/current-user';

const pointKeys = {
  all: POINTS_QUERY_KEY,
  entries: [...POINTS_QUERY_KEY, 'entries'] as const,
  userEntries: (userId: string) => [...POINTS_QUERY_KEY, 'user-entries', userId] as const,
  memberRules: [...POINTS_QUERY_KEY, 'member-rules'] as const,
  rules: [...POINTS_QUERY_KEY, 'rules'] as const,
};

/** Until the summary has loaded, the balance is the one stored with the account. */
export function usePointBalance(): number {
  const user = useCurrentUser();
  return useSummary().data?.pointBalance ?? user.pointBalance;
}

/** Reloaded on each visit, because refunds and adjustments add entries without a write by this member. */
export function usePointEntries() {
  return usePagedQuery({ queryKey: pointKeys.entries, getPage: listPointEntries, staleTime: 0 });
}

export function useUserPointEntries(userId: string) {
  return usePagedQuery({
    queryKey: pointKeys.userEntries(userId),
    getPage: (cursor) => listUserPointEntries(userId, cursor),
    staleTime: 0,
  });
}

export function useMemberPointRules() {
  return useQuery({ queryKey: pointKeys.memberRules, queryFn: listMemberPointRules });
}

export function usePointRules() {
  return useQuery({ queryKey: pointKeys.rules, queryFn: listPointRules });
}

export function useUpdatePointRule() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updatePointRule,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: pointKeys.all }),
  });
}

export function useAdjustPoints(userId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (input: PointAdjustmentInput, idempotencyKey) => adjustPoints(userId, input, idempotencyKey),
    meta: { isPointsToastHidden: true },
    // Also after a failure: the history then shows whether a request that timed out was applied.
    onSettled() {
      for (const queryKey of [memberKeys.detail(userId), pointKeys.userEntries(userId)]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
