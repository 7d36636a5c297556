import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies a write's result to a query's data, if it has any, without making the rest count as freshly loaded. A read
 * in progress may predate the write, so `patch` is applied again to its result and must be idempotent.
 */
export function patchQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  patch: (data: Data) => Data | undefined,
): void {
  const query = queryClient.getQueryCache().find({ queryKey });

  function applyPatch() {
    queryClient.setQueryData<Data>(queryKey, (data) => data && patch(data), {
      updatedAt: query?.state.dataUpdatedAt,
    });
  }

  applyPatch();
  if (query?.state.fetchStatus === 'fetching') {
    // The query reports its own failure.
    query.promise?.then(applyPatch, () => undefined);
  }
}
