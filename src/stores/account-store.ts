import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const accountStores: { hydrate(): Promise<void> | void; reset(): void }[] = [];

/**
 * Creates a persisted store that belongs to the signed-in account: it is restored at launch and reset when the
 * session ends. Raise `version` when the shape changes, and pass `migrate` unless the state can be downloaded again.
 */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
  {
    version = 1,
    migrate = () => initialState,
  }: { version?: number; migrate?: (state: unknown, version: number) => State } = {},
) {
  const store = create<State>()(
    persist(() => initialState, {
      name: `crewglow.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  accountStores.push({ hydrate: store.persist.rehydrate, reset: () => store.setState(initialState, true) });
  return store;
}

export async function hydrateAccountStores(): Promise<void> {
  await Promise.all(accountStores.map((store) => store.hydrate()));
}

export function resetAccountStores(): void {
  accountStores.forEach((store) => store.reset());
}
