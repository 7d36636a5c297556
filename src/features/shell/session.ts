import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { restoreRetainedDrafts, retainDrafts } from '@/features/courses/admin/draft/retained-drafts';
import { useServices, type Services } from '@/services/services';
import { hydrateAccountStores, resetAccountStores } from '@/stores/account-store';
import { setCurrentUser, useSessionStore, useUserStore, type User } from '@/stores/session-store';

export const TOKEN_KEY = 'crewglow.sessionToken';

/** Removes everything of the previous account from the phone. One failing step does not stop the others. */
async function eraseAccountData(services: Services, queryClient: QueryClient): Promise<void> {
  resetAccountStores();
  queryClient.clear();
  await Promise.allSettled([
    services.secureStorage.deleteItem(TOKEN_KEY),
    services.fileStore.deleteDirectory([]),
    services.reminders.cancelAll(),
    services.pushNotifications.reset(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

/** Restores the stored session and its offline data, without a request. */
export async function restoreSession({ secureStorage }: Services): Promise<void> {
  // An unreadable keystore, as after a restore to another phone, means signed out.
  const [token] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY).catch(() => null),
    hydrateAccountStores(),
  ]);
  // The iOS keychain outlives an uninstall. A token without its account is from an earlier installation.
  useSessionStore.setState({ token: useUserStore.getState().user ? token : null });
}

/** Erases the account's data whenever a session ends. Returns the function that stops watching. */
export function watchSessionEnd(services: Services, queryClient: QueryClient): () => void {
  return useSessionStore.subscribe(async ({ token, wasExpired }, previousState) => {
    if (previousState.token && !token) {
      // Unlike a sign-out, a 401 has no confirmation that warns of unsaved courses.
      if (wasExpired) {
        await retainDrafts(services.fileStore);
      }
      await eraseAccountData(services, queryClient);
    }
  });
}

export function useStartSession() {
  const services = useServices();
  const queryClient = useQueryClient();
  return async function startSession({ token, user }: { token: string; user: User }): Promise<void> {
    // The app may have been closed before the previous account's data was fully erased.
    await eraseAccountData(services, queryClient);
    await services.secureStorage.setItem(TOKEN_KEY, token);
    await restoreRetainedDrafts(services.fileStore, user);
    setCurrentUser(user);
    useSessionStore.setState({ token });
  };
}
