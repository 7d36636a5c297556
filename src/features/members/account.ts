import type { QueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { getAccount, updateProfile } from '@/api/members.api';
import { getLanguage } from '@/i18n/i18n';
import { getLocale } from '@/lib/format';
import { setCurrentUser, useUserStore, type User } from '@/stores/session-store';

export const accountKeys = { all: ['account'] as const };

function getViewKey({ tagIds, kind, language }: User): string {
  return JSON.stringify([tagIds, kind, language]);
}

/** Stores the signed-in member's account. When their tags, kind or language have changed, so has what they see. */
export function storeAccount(queryClient: QueryClient, user: User): void {
  const previousUser = useUserStore.getState().user;
  setCurrentUser(user);
  if (previousUser && getViewKey(previousUser) !== getViewKey(user)) {
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== accountKeys.all[0] });
  }
}

/** Stores the result of a write. A read that started before it would bring back the previous account. */
export async function storeSavedAccount(queryClient: QueryClient, user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: accountKeys.all });
  queryClient.setQueryData(accountKeys.all, user);
  storeAccount(queryClient, user);
}

/** Loads the account, and reports the time zone, locale and language when the server has others. */
export async function syncAccount(): Promise<User> {
  const user = await getAccount();
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const locale = getLocale();
  const language = getLanguage();
  if (timeZone === user.timeZone && locale === user.locale && language === user.language) {
    return user;
  }
  // A failed report is repeated at the next sync.
  return updateProfile({ timeZone, locale, language }).catch(() => user);
}
