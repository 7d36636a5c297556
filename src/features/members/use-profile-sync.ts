import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { storeAccount } from './account';
import { useAccount } from './queries';

/** Applies an admin's change of role, kind or tags at launch and whenever the app returns to the foreground. */
export function useProfileSync(): void {
  const queryClient = useQueryClient();
  const { data: user } = useAccount();
  useEffect(() => {
    if (user) {
      storeAccount(queryClient, user);
    }
  }, [queryClient, user]);
}
