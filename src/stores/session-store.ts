import { create } from 'zustand';
import type { Schemas } from '@/api/types';
import { createAccountStore } from './account-store';

export type User = Schemas['User'];

interface SessionState {
  /** Held in memory here. Its only copy at rest is in the phone's secure storage. */
  token: string | null;
  /** Whether the server, and not the member, ended the previous session. */
  wasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, wasExpired: false }));

export const useUserStore = createAccountStore<{ user: User | null }>('user', { user: null });

export function clearSession(): void {
  useSessionStore.setState({ token: null, wasExpired: false });
}

/** Clears a session whose token the server has refused. */
export function expireSession(): void {
  useSessionStore.setState({ token: null, wasExpired: true });
}

/** Stores the signed-in member's account as the server last returned it. */
export function setCurrentUser(user: User): void {
  useUserStore.setState({ user });
}
