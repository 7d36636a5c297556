import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import {
  confirmImport,
  discardImport,
  getImport,
  inviteImportedMembers,
  listImportRows,
  listImports,
  listMissingMembers,
  setDateOrder,
  type DateOrder,
  type ImportOutcome,
  type MemberImport,
} from '@/api/imports.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { memberKeys } from '@/features/members/queries';
import { tagKeys } from '@/features/tags/queries';

const PROGRESS_POLL_INTERVAL_MS = 1_000;

const importKeys = {
  list: ['imports', 'list'] as const,
  detail: (id: string) => ['imports', 'detail', id] as const,
  allRows: (id: string) => ['imports', 'rows', id] as const,
  rows: (id: string, outcome: ImportOutcome) => ['imports', 'rows', id, outcome] as const,
  missingMembers: (id: string) => ['imports', 'missingMembers', id] as const,
};

export function storeImport(queryClient: QueryClient, memberImport: MemberImport): void {
  queryClient.setQueryData(importKeys.detail(memberImport.id), memberImport);
  void queryClient.invalidateQueries({ queryKey: importKeys.list });
  void queryClient.resetQueries({ queryKey: importKeys.allRows(memberImport.id) });
}

function invalidateImportedData(queryClient: QueryClient): void {
  for (const queryKey of [importKeys.list, memberKeys.lists, memberKeys.counts, tagKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function useImports() {
  return usePagedQuery({ queryKey: importKeys.list, getPage: listImports });
}

/** Polls while the job runs, and reloads what the job changed once it has finished. */
export function useImport(id: string) {
  const queryClient = useQueryClient();
  const queryKey = importKeys.detail(id);
  return useQuery({
    queryKey,
    async queryFn() {
      const memberImport = await getImport(id);
      const wasApplying = queryClient.getQueryData<MemberImport>(queryKey)?.status === 'applying';
      if (wasApplying && memberImport.status === 'completed') {
        invalidateImportedData(queryClient);
      }
      return memberImport;
    },
    refetchInterval: ({ state }) => state.data?.status === 'applying' && PROGRESS_POLL_INTERVAL_MS,
  });
}

export function useImportRows(id: string, outcome: ImportOutcome) {
  return usePagedQuery({
    queryKey: importKeys.rows(id, outcome),
    getPage: (cursor) => listImportRows(id, outcome, cursor),
  });
}

export function useMissingMembers(id: string) {
  return usePagedQuery({
    queryKey: importKeys.missingMembers(id),
    getPage: (cursor) => listMissingMembers(id, cursor),
  });
}

/** A failed write reloads the import, which may have expired or been confirmed on another phone. */
function useImportMutation<Variables = void>(
  id: string,
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<MemberImport>,
) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    onSuccess: (memberImport) => storeImport(queryClient, memberImport),
    onError() {
      void queryClient.invalidateQueries({ queryKey: importKeys.detail(id) });
      void queryClient.invalidateQueries({ queryKey: importKeys.missingMembers(id) });
    },
  });
}

export function useSetDateOrder(id: string) {
  return useImportMutation(id, (dateOrder: DateOrder) => setDateOrder(id, dateOrder));
}

export function useConfirmImport(id: string) {
  return useImportMutation(id, (userIds: string[], idempotencyKey) =>
    confirmImport(id, userIds, idempotencyKey),
  );
}

export function useInviteImportedMembers(id: string) {
  return useImportMutation(id, () => inviteImportedMembers(id));
}

export function useDiscardImport(id: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => discardImport(id),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: importKeys.list }),
  });
}
