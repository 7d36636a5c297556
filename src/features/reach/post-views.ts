import { useEffect } from 'react';
import { AppState } from 'react-native';
import { LIMITS } from '@/api/limits';
import { reportPostViews } from '@/api/reach.api';
import { isOffline } from '@/lib/network';
import { createAccountStore } from '@/stores/account-store';

const REPORT_INTERVAL_MS = 10_000;

type ViewKind = 'seen' | 'opened';

// Persisted, so that what was read offline is reported after the next launch.
const usePostViewStore = createAccountStore<{ pendingViews: Record<string, ViewKind> }>('post-views', {
  pendingViews: {},
});

/** Adds posts to the next batch. `opened` replaces `seen`, never the reverse. */
export function queuePostViews(postIds: string[], kind: ViewKind): void {
  const { pendingViews } = usePostViewStore.getState();
  const newViews = postIds
    .filter((id) => pendingViews[id] !== kind && pendingViews[id] !== 'opened')
    .map((id) => [id, kind] as const);
  if (newViews.length > 0) {
    usePostViewStore.setState({ pendingViews: { ...pendingViews, ...Object.fromEntries(newViews) } });
  }
}

/** Sends one batch. It is not a mutation, because it must neither show a toast nor reload the summary. */
export async function sendPostViews(): Promise<void> {
  const batch = new Map(
    Object.entries(usePostViewStore.getState().pendingViews).slice(0, LIMITS.lookupIdCount),
  );
  if (batch.size === 0 || isOffline()) {
    return;
  }
  const getPostIds = (kind: ViewKind) => [...batch.keys()].filter((id) => batch.get(id) === kind);
  try {
    await reportPostViews({ seenPostIds: getPostIds('seen'), openedPostIds: getPostIds('opened') });
  } catch {
    // The views stay pending and go with the next batch.
    return;
  }
  usePostViewStore.setState(({ pendingViews }) => ({
    pendingViews: Object.fromEntries(
      Object.entries(pendingViews).filter(([id, kind]) => batch.get(id) !== kind),
    ),
  }));
}

/** Reports pending views at intervals, and when the app leaves the foreground. */
export function usePostViewSync(): void {
  useEffect(() => {
    const intervalId = setInterval(() => void sendPostViews(), REPORT_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        void sendPostViews();
      }
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);
}

/** Counts a post as opened once its screen shows it. */
export function useOpenedPostView(postId: string | undefined): void {
  useEffect(() => {
    if (postId) {
      queuePostViews([postId], 'opened');
    }
  }, [postId]);
}
