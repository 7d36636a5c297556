import { useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError, hasErrorCode, hasErrorStatus, isConnectionError } from '@/api/api-error';
import {
  createRedemption,
  createStoreItem,
  deleteStoreItem,
  getAdminStoreItem,
  getStoreItem,
  listAdminRedemptions,
  listAdminStoreItems,
  listRedemptions,
  listStoreItems,
  reviewRedemption,
  updateStoreItem,
  type QueueStatus,
} from '@/api/rewards.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { summaryKeys } from '@/features/shell/queries';

const rewardKeys = {
  all: ['rewards'] as const,
  items: (maxCost: number | undefined) => ['rewards', 'items', { maxCost }] as const,
  item: (id: string) => ['rewards', 'item', id] as const,
  redemptions: ['rewards', 'redemptions'] as const,
  adminItems: ['rewards', 'admin-items'] as const,
  adminItem: (id: string) => ['rewards', 'admin-item', id] as const,
  queue: (status: QueueStatus) => ['rewards', 'queue', status] as const,
};

/** Returns the function that reloads the stock, the redemptions, the balance and the pending count. */
function useReloadRewards() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [rewardKeys.all, summaryKeys.all].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
}

/** True when the write may have been committed although it failed. */
export function isOutcomeUnknown(error: Error): boolean {
  return isConnectionError(error) || (error instanceof ApiError && (error.status ?? 0) >= 500);
}

export function useStoreItems(maxCost: number | undefined) {
  return usePagedQuery({
    queryKey: rewardKeys.items(maxCost),
    getPage: (cursor) => listStoreItems(maxCost, cursor),
  });
}

export function useStoreItem(id: string) {
  return useQuery({ queryKey: rewardKeys.item(id), queryFn: () => getStoreItem(id), staleTime: 0 });
}

export function useRedemptions() {
  return usePagedQuery({ queryKey: rewardKeys.redemptions, getPage: listRedemptions, staleTime: 0 });
}

export function useCreateRedemption() {
  const reloadRewards = useReloadRewards();
  return useApiMutation({
    mutationFn: createRedemption,
    isErrorShownInline: (error) => hasErrorStatus(error, 409),
    // A 409 is explained with the current cost, stock and balance, so it waits for them.
    onSettled: (_redemption, error) => (hasErrorStatus(error, 409) ? reloadRewards() : void reloadRewards()),
  });
}

export function useAdminStoreItems() {
  return usePagedQuery({ queryKey: rewardKeys.adminItems, getPage: listAdminStoreItems });
}

/** Never served from the cache, because the editor starts from the first result. */
export function useAdminStoreItem(id: string) {
  return useQuery({ queryKey: rewardKeys.adminItem(id), queryFn: () => getAdminStoreItem(id), gcTime: 0 });
}

/** A save waits for the reload, so that the list behind the editor already shows it. */
export function useCreateStoreItem() {
  const reloadRewards = useReloadRewards();
  return useApiMutation({ mutationFn: createStoreItem, onSuccess: reloadRewards });
}

export function useUpdateStoreItem() {
  const reloadRewards = useReloadRewards();
  return useApiMutation({
    mutationFn: updateStoreItem,
    isErrorShownInline: (error) => hasErrorCode(error, 'stock_changed'),
    onSuccess: reloadRewards,
  });
}

export function useDeleteStoreItem() {
  const reloadRewards = useReloadRewards();
  return useApiMutation({ mutationFn: deleteStoreItem, onSettled: () => void reloadRewards() });
}

export function useRedemptionQueue(status: QueueStatus) {
  return usePagedQuery({
    queryKey: rewardKeys.queue(status),
    getPage: (cursor) => listAdminRedemptions(status, cursor),
    staleTime: 0,
  });
}

export function useReviewRedemption() {
  const reloadRewards = useReloadRewards();
  return useApiMutation({
    mutationFn: reviewRedemption,
    // Waiting keeps a handled request from being offered again.
    onSuccess: reloadRewards,
    onError: () => void reloadRewards(),
  });
}
