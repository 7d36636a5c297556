import { create } from 'zustand';

const NO_IDS: string[] = [];

/** The ids of the members to deactivate, by import id. The preview and the list of missing members share them. */
const useTickedMembersStore = create<Record<string, string[]>>(() => ({}));

export function useTickedMemberIds(importId: string): string[] {
  return useTickedMembersStore((state) => state[importId] ?? NO_IDS);
}

export function setTickedMemberIds(importId: string, userIds: string[]): void {
  useTickedMembersStore.setState({ [importId]: userIds });
}
