import { create } from 'zustand';

/** The crewglow:// link to open next. It waits here while nobody is signed in. */
export const useLinkStore = create<{ pendingUrl: string | null }>(() => ({ pendingUrl: null }));

export function queueDeepLink(url: string): void {
  useLinkStore.setState({ pendingUrl: url });
}
