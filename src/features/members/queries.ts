import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/api-error';
import {
  getMember,
  getMemberCounts,
  inviteMember,
  listMembers,
  resendInvitation,
  runBulkAction,
  updateMember,
  updateProfile,
  type MemberChanges,
  type MembersQuery,
} from '@/api/members.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { tagKeys } from '@/features/tags/queries';
import { useUserStore, type User } from '@/stores/session-store';
import { accountKeys, storeSavedAccount, syncAccount } from './account';

export const memberKeys = {
  lists: ['members', 'list'] as const,
  list: (query: MembersQuery) => ['members', 'list', query] as const,
  counts: ['members', 'counts'] as const,
  detail: (id: string) => ['members', 'detail', id] as const,
};

export function isDuplicateEmailError(error: Error): boolean {
  return hasErrorCode(error, 'email_exists');
}

/** For a write to many accounts, which can include the admin's own. */
export function invalidateMembers(queryClient: QueryClient): void {
  for (const queryKey of [memberKeys.lists, memberKeys.counts, tagKeys.all, accountKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Puts a member that a write returned wherever the app shows them. */
async function storeMember(queryClient: QueryClient, member: User): Promise<void> {
  queryClient.setQueryData(memberKeys.detail(member.id), member);
  if (member.id === useUserStore.getState().user?.id) {
    await storeSavedAccount(queryClient, member);
  }
  for (const queryKey of [memberKeys.lists, memberKeys.counts, tagKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** For reloading the account. Screens read it from `useCurrentUser`, which also works offline. */
export function useAccount() {
  return useQuery({ queryKey: accountKeys.all, queryFn: syncAccount });
}

export function useSaveProfile() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateProfile,
    async onSuccess(user) {
      await storeSavedAccount(queryClient, user);
      // The name, photo and birthday also appear in posts, comments and the calendar.
      void queryClient.invalidateQueries();
    },
  });
}

export function useMembers(query: MembersQuery) {
  return usePagedQuery({
    queryKey: memberKeys.list(query),
    getPage: (cursor) => listMembers({ ...query, cursor }),
  });
}

export function useMemberCounts() {
  return useQuery({ queryKey: memberKeys.counts, queryFn: getMemberCounts });
}

/** One member as admins see them. It is reloaded on each visit, since other features change the balance. */
export function useMember(id: string) {
  return useQuery({ queryKey: memberKeys.detail(id), queryFn: () => getMember(id), staleTime: 0 });
}

export function useInviteMember() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: inviteMember,
    isErrorShownInline: isDuplicateEmailError,
    onSuccess: (member) => storeMember(queryClient, member),
  });
}

export function useUpdateMember(id: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (changes: MemberChanges) => updateMember(id, changes),
    isErrorShownInline: isDuplicateEmailError,
    onSuccess: (member) => storeMember(queryClient, member),
  });
}

export function useBulkAction() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: runBulkAction,
    // A request that timed out may have been applied.
    onSettled: () => invalidateMembers(queryClient),
  });
}

export function useResendInvitation() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: resendInvitation,
    onSuccess: (member) => storeMember(queryClient, member),
    onError: (_error, id) => void queryClient.invalidateQueries({ queryKey: memberKeys.detail(id) }),
  });
}
