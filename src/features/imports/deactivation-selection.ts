import { createAccountStore } from '@/stores/account-store';

const NO_IDS: string[] = [];

/** The ids of the members to deactivate, by import id. The preview and the list of missing members share them. */
const useSelectionStore = createAccountStore<Partial<Record<string, string[]>>>('import-deactivations', {});

export function useDeactivationIds(importId: string): string[] {
  return useSelectionStore((state) => state[importId] ?? NO_IDS);
}

export function setDeactivationIds(importId: string, userIds: string[]): void {
  // An undefined value is left out of the persisted state.
  useSelectionStore.setState({ [importId]: userIds.length > 0 ? userIds : undefined });
}
