import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useRef } from 'react';
import { isOffline } from '@/lib/network';
import { hideFailureToast, showToast } from '@/lib/toast';
import { getErrorMessage, isConnectionError } from './api-error';

export function showErrorToast(error: unknown): void {
  showToast(isConnectionError(error) ? 'offline' : 'error', getErrorMessage(error));
}

/** Shows "You're offline" and returns false when there is no connection. */
export function checkOnline(): boolean {
  if (isOffline()) {
    showToast('offline', t('errors.offline'));
  }
  return !isOffline();
}

interface ApiMutationOptions<Result, Variables, Snapshot> extends Omit<
  UseMutationOptions<Result, Error, Variables, Snapshot>,
  'mutationFn'
> {
  /** A create request passes `idempotencyKey` on. It stays the same while the same variables are retried. */
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Result>;
  /** Returns true for an error that the screen shows itself, which then gets no toast. */
  isErrorShownInline?: (error: Error) => boolean;
}

export interface SubmitCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  onError?: (error: Error) => void;
}

/**
 * The one way to write. `submitRequest` is refused offline, and shows a toast when the request fails. It is ignored while an
 * earlier call is in progress, unless the mutation has a `scope`, which queues the calls instead.
 */
export function useApiMutation<Result, Variables = void, Snapshot = unknown>({
  mutationFn,
  isErrorShownInline,
  ...options
}: ApiMutationOptions<Result, Variables, Snapshot>) {
  const idempotencyKeysByInput = useRef(new Map<string, string>());
  const isSubmitting = useRef(false);

  const mutation = useMutation({
    ...options,
    async mutationFn(variables) {
      const input = JSON.stringify([variables]);
      const idempotencyKey = idempotencyKeysByInput.current.get(input) ?? randomUUID();
      idempotencyKeysByInput.current.set(input, idempotencyKey);
      const result = await mutationFn(variables, idempotencyKey);
      idempotencyKeysByInput.current.delete(input);
      return result;
    },
    onError(error, ...details) {
      if (!isErrorShownInline?.(error)) {
        showErrorToast(error);
      }
      return options.onError?.(error, ...details);
    },
    onSettled(...details) {
      isSubmitting.current = false;
      return options.onSettled?.(...details);
    },
  });

  function submitRequest(variables: Variables, callbacks?: SubmitCallbacks<Result>): void {
    if ((options.scope || !isSubmitting.current) && checkOnline()) {
      isSubmitting.current = true;
      hideFailureToast();
      mutation.mutate(variables, callbacks);
    }
  }

  return {
    submitRequest,
    isPending: mutation.isPending,
    error: mutation.error,
    variables: mutation.variables,
  };
}
