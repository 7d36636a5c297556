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
  uploadImport,
  type DateOrder,
  type ImportOutcome,
  type MemberImport,
} from '@/api/imports.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { invalidateMembers } from '@/features/members/queries';
import type { LocalFile, TransferOptions } from '@/services/file-transfer';
import { useServices } from '@/services/services';

const PROGRESS_POLL_INTERVAL_MS = 1_000;

const importKeys = {
  list: ['imports', 'list'] as const,
  detail: (id: string) => ['imports', 'detail', id] as const,
  allRows: (id: string) => ['imports', 'rows', id] as const,
  rows: (id: string, outcome: ImportOutcome) => ['imports', 'rows', id, outcome] as const,
  missingMembers: (id: string) => ['imports', 'missingMembers', id] as const,
};

function storeImport(queryClient: QueryClient, memberImport: MemberImport): void {
  queryClient.setQueryData(importKeys.detail(memberImport.id), memberImport);
  void queryClient.invalidateQueries({ queryKey: importKeys.list });
  void queryClient.resetQueries({ queryKey: importKeys.allRows(memberImport.id) });
}

/** Reloaded on each visit, since a job changes an import's status. */
export function useImports() {
  return usePagedQuery({ queryKey: importKeys.list, getPage: listImports, staleTime: 0 });
}

/** Polls while the job runs, and reloads what the job changed once it has finished. */
export function useImport(id: string) {
  const queryClient = useQueryClient();
  const queryKey = importKeys.detail(id);
  return useQuery({
    queryKey,
    async queryFn() {
      const memberImport = await getImport(id);
      const previousStatus = queryClient.getQueryData<MemberImport>(queryKey)?.status;
      if (memberImport.status === 'completed' && previousStatus !== 'completed') {
        invalidateMembers(queryClient);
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

export function useUploadImport() {
  const queryClient = useQueryClient();
  const { fileTransfer } = useServices();
  return useApiMutation({
    mutationFn: ({ file, ...options }: TransferOptions & { file: LocalFile }) =>
      uploadImport(fileTransfer, file, options),
    isErrorShownInline: () => true,
    onSuccess: (memberImport) => storeImport(queryClient, memberImport),
    // The server completes the preview of a file that it has received, also when the response is lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: importKeys.list }),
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
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: importKeys.list }),
    onError: () => void queryClient.invalidateQueries({ queryKey: importKeys.detail(id) }),
  });
}
