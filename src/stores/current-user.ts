import { createContext, use } from 'react';
import type { User } from './session-store';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in member. Only the sign-in screen is mounted without one. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}
