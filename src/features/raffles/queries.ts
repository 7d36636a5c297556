import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { hasErrorStatus } from '@/api/api-error';
import { patchQueryData } from '@/api/patch-query-data';
import {
  cancelRaffle,
  createRaffle,
  deleteRaffle,
  drawRaffle,
  enterRaffle,
  getAdminRaffle,
  getRaffle,
  listAdminRaffles,
  listRaffles,
  updateRaffle,
  type AdminRaffle,
  type Raffle,
  type RaffleInput,
  type RafflePhase,
} from '@/api/raffles.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { mapPagedItems, usePagedQuery, type PagedData } from '@/api/use-paged-query';
import { summaryKeys } from '@/features/shell/queries';
import { tagKeys } from '@/features/tags/queries';
import { showToast } from '@/lib/toast';
import { useHasPassed } from '@/lib/use-has-passed';

const DRAW_POLLING_INTERVAL_MS = 4_000;

const raffleKeys = {
  all: ['raffles'] as const,
  list: (phase: RafflePhase) => ['raffles', 'list', phase] as const,
  detail: (id: string) => ['raffles', 'detail', id] as const,
  admin: ['raffles', 'admin'] as const,
  adminList: (phase: RafflePhase) => ['raffles', 'admin', 'list', phase] as const,
  adminDetail: (id: string | undefined) => ['raffles', 'admin', 'detail', id] as const,
};

export function useRaffles(phase: RafflePhase) {
  return usePagedQuery({ queryKey: raffleKeys.list(phase), getPage: (cursor) => listRaffles(phase, cursor) });
}

/** Always reloaded, since a notification of a win opens it. */
export function useRaffle(id: string) {
  return useQuery({ queryKey: raffleKeys.detail(id), queryFn: () => getRaffle(id), staleTime: 0 });
}

/** Returns true between a raffle's draw time and the arrival of its result, and reloads the raffles meanwhile. */
export function useIsDrawing({ status, drawAt }: Pick<Raffle, 'status' | 'drawAt'>): boolean {
  const queryClient = useQueryClient();
  const isDrawing = useHasPassed(drawAt) && status === 'open';
  useEffect(() => {
    if (isDrawing) {
      const intervalId = setInterval(
        () => queryClient.invalidateQueries({ queryKey: raffleKeys.all }, { cancelRefetch: false }),
        DRAW_POLLING_INTERVAL_MS,
      );
      return () => clearInterval(intervalId);
    }
  }, [isDrawing, queryClient]);
  return isDrawing;
}

export function useEnterRaffle(id: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => enterRaffle(id),
    onSuccess({ pointsDelta, pointBalance, ...raffle }) {
      patchQueryData(queryClient, raffleKeys.detail(id), () => raffle);
      // This entry may have reached the daily cap, which changes what the other raffles offer.
      patchQueryData<PagedData<Raffle>>(queryClient, raffleKeys.list('open'), (data) =>
        mapPagedItems(data, (item) =>
          item.id === id ? raffle : { ...item, entryPoints: raffle.entryPoints },
        ),
      );
      void queryClient.invalidateQueries({ queryKey: raffleKeys.admin });
    },
    async onError(error) {
      if (hasErrorStatus(error, 409) || hasErrorStatus(error, 404)) {
        // An earlier entry whose response was lost has changed the balance too.
        void queryClient.invalidateQueries({ queryKey: summaryKeys.all });
        await queryClient.invalidateQueries({ queryKey: raffleKeys.all });
      }
    },
  });
}

export function useAdminRaffles(phase: RafflePhase) {
  return usePagedQuery({
    queryKey: raffleKeys.adminList(phase),
    getPage: (cursor) => listAdminRaffles(phase, cursor),
  });
}

/** Not cached, so that an editor never starts from old values. */
export function useAdminRaffle(id: string | undefined) {
  return useQuery({
    queryKey: raffleKeys.adminDetail(id),
    queryFn: id ? () => getAdminRaffle(id) : skipToken,
    gcTime: 0,
  });
}

/**
 * Reloads the raffles after a refusal too, since that means the phone's copy is out of date. Unlike a callback of
 * `submitRequest`, `onSuccess` also runs when a list has unmounted the calling card.
 */
function useAdminRaffleMutation<Result, Variables>(
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    onSuccess,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: raffleKeys.all });
      void queryClient.invalidateQueries({ queryKey: tagKeys.all });
    },
  });
}

export function useSaveRaffle(
  id: string | undefined,
  getChangedFields: (input: RaffleInput) => Partial<RaffleInput>,
) {
  return useAdminRaffleMutation((input: RaffleInput, idempotencyKey) =>
    id ? updateRaffle(id, getChangedFields(input)) : createRaffle(input, idempotencyKey),
  );
}

export function useDrawRaffle(onDrawn: (raffle: AdminRaffle) => void) {
  return useAdminRaffleMutation(drawRaffle, onDrawn);
}

export function useCancelRaffle() {
  return useAdminRaffleMutation(cancelRaffle, () => showToast('success', t('raffles.cancelled')));
}

export function useDeleteRaffle() {
  return useAdminRaffleMutation(deleteRaffle, () => showToast('success', t('raffles.deleted')));
}
