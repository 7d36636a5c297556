import { useQueryClient } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';
import { accountKeys, storeAccount } from './account';
import { useAccount } from './queries';

/**
 * Applies an admin's change of role, kind or tags at launch and whenever the app returns to the foreground, and reports
 * a change of language at once.
 */
export function useProfileSync(): void {
  const queryClient = useQueryClient();
  const { data: user } = useAccount();
  useEffect(() => {
    if (user) {
      storeAccount(queryClient, user);
    }
  }, [queryClient, user]);

  useEffect(() => {
    const reportLanguage = () => void queryClient.invalidateQueries({ queryKey: accountKeys.all });
    i18next.on('languageChanged', reportLanguage);
    return () => i18next.off('languageChanged', reportLanguage);
  }, [queryClient]);
}
