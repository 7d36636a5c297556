import { queryOptions, skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { hasErrorCode, hasErrorStatus } from '@/api/api-error';
import { patchQueryData } from '@/api/patch-query-data';
import {
  castVote,
  closePoll,
  createPoll,
  deletePoll,
  getAdminPoll,
  getPoll,
  listAdminPolls,
  updatePoll,
  type Poll,
  type PollFilter,
  type PollChanges,
} from '@/api/polls.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { usePagedQuery } from '@/api/use-paged-query';
import { feedKeys, removeFeedItem, replaceFeedItem } from '@/features/feed/feed-cache';
import { summaryKeys } from '@/features/shell/queries';
import { tagKeys } from '@/features/tags/queries';
import { showToast } from '@/lib/toast';
import { useHasPassed } from '@/lib/use-has-passed';

const pollKeys = {
  all: ['polls'] as const,
  detail: (id: string) => ['polls', 'detail', id] as const,
  admin: ['polls', 'admin'] as const,
  adminList: (status: PollFilter) => ['polls', 'admin', 'list', status] as const,
  adminDetail: (id: string | undefined) => ['polls', 'admin', 'detail', id] as const,
};

/** Loading a poll also updates its card in the feed. */
function createPollQuery(queryClient: QueryClient, id: string) {
  return queryOptions({
    queryKey: pollKeys.detail(id),
    staleTime: 0,
    async queryFn() {
      const poll = await getPoll(id);
      replaceFeedItem(queryClient, poll);
      return poll;
    },
  });
}

function reloadPoll(queryClient: QueryClient, id: string): Promise<void> {
  return queryClient.prefetchQuery(createPollQuery(queryClient, id));
}

export function usePoll(id: string) {
  return useQuery(createPollQuery(useQueryClient(), id));
}

/** Turns a card that is on screen at its closing time into the results. */
export function useReloadAtClosingTime({ id, closesAt, isClosed }: Poll): void {
  const queryClient = useQueryClient();
  const isOverdue = useHasPassed(closesAt) && !isClosed;
  useEffect(() => {
    if (isOverdue) {
      void reloadPoll(queryClient, id);
    }
  }, [isOverdue, queryClient, id]);
}

export function useCastVote(id: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (optionId: string) => castVote(id, optionId),
    onSuccess({ pointsDelta, pointBalance, ...poll }) {
      patchQueryData(queryClient, pollKeys.detail(id), () => poll);
      replaceFeedItem(queryClient, poll);
      void queryClient.invalidateQueries({ queryKey: pollKeys.admin });
    },
    async onError(error) {
      if (hasErrorStatus(error, 404)) {
        removeFeedItem(queryClient, id);
        await reloadPoll(queryClient, id);
      } else if (hasErrorStatus(error, 409) || hasErrorCode(error, 'unknown_option')) {
        // An earlier vote whose response was lost has changed the balance too.
        void queryClient.invalidateQueries({ queryKey: summaryKeys.all });
        await reloadPoll(queryClient, id);
      }
    },
  });
}

export function useAdminPolls(status: PollFilter) {
  return usePagedQuery({
    queryKey: pollKeys.adminList(status),
    getPage: (cursor) => listAdminPolls(status, cursor),
  });
}

/** Not cached, so that an editor never starts from old values. */
export function useAdminPoll(id: string | undefined) {
  return useQuery({
    queryKey: pollKeys.adminDetail(id),
    queryFn: id ? () => getAdminPoll(id) : skipToken,
    gcTime: 0,
  });
}

/**
 * Reloads the polls after a refusal too, since that means the phone's copy is out of date. Unlike a callback of
 * `submitRequest`, `onSuccess` also runs when a list has unmounted the calling card.
 */
function useAdminPollMutation<Result, Variables = void>(
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    onSuccess,
    onSettled() {
      for (const queryKey of [pollKeys.all, feedKeys.all, tagKeys.all]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useCreatePoll() {
  return useAdminPollMutation(createPoll);
}

export function useUpdatePoll() {
  return useAdminPollMutation(({ id, ...changes }: PollChanges & { id: string }) => updatePoll(id, changes));
}

export function useSetPollStatus(id: string) {
  return useAdminPollMutation(
    (status: 'published' | 'archived') => updatePoll(id, { status }),
    ({ status }) => showToast('success', t(status === 'archived' ? 'polls.archived' : 'polls.restored')),
  );
}

export function useClosePoll() {
  return useAdminPollMutation(closePoll, () => showToast('success', t('polls.closeDone')));
}

export function useDeletePoll() {
  return useAdminPollMutation(deletePoll, () => showToast('success', t('polls.deleted')));
}
