import { MutationCache, QueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { t } from 'i18next';
import { ApiError } from '@/api/api-error';
import type { Summary } from '@/api/summary.api';
import { showToast } from '@/lib/toast';
import { summaryKeys } from './queries';

const STALE_TIME_MS = 30_000;

/** Every query key of point history, rules and performance starts with this, and is reloaded when points change. */
export const POINTS_QUERY_KEY = ['points'] as const;

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPointsToastHidden` is for a write whose screen shows the earned points itself. */
    mutationMeta: { isPointsToastHidden?: boolean };
  }
}

function isPointsChange(result: unknown): result is { pointsDelta: number; pointBalance: number } {
  return typeof result === 'object' && result !== null && 'pointsDelta' in result && 'pointBalance' in result;
}

/** One retry covers a dropped connection or a restarting server. Other errors would only repeat. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < 1 && error instanceof ApiError && (error.code === 'network' || (error.status ?? 0) > 500)
  );
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // By default an offline request would wait unseen. Failing at once lets the screen say so.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess(result, _variables, _snapshot, mutation) {
        if (!isPointsChange(result)) {
          void queryClient.invalidateQueries({ queryKey: summaryKeys.all });
          return;
        }
        queryClient.setQueryData<Summary>(
          summaryKeys.all,
          (summary) => summary && { ...summary, pointBalance: result.pointBalance },
        );
        void queryClient.invalidateQueries({ queryKey: POINTS_QUERY_KEY });
        if (result.pointsDelta > 0) {
          void impactAsync(ImpactFeedbackStyle.Light);
          if (!mutation.meta?.isPointsToastHidden) {
            showToast('points', t('common.pointsEarned', { count: result.pointsDelta }));
          }
        }
      },
    }),
  });
  return queryClient;
}
