import { create } from 'zustand';
import type { Schemas } from '@/api/types';
import { createAccountStore } from './account-store';

export type User = Schemas['User'];

/** The token is held in memory here. Its only copy at rest is in the phone's secure storage. */
export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

export const useUserStore = createAccountStore<{ user: User | null }>('user', { user: null });

export function clearSession(): void {
  useSessionStore.setState({ token: null });
}

/** Stores the signed-in member's account as the server last returned it. */
export function setCurrentUser(user: User): void {
  useUserStore.setState({ user });
}
