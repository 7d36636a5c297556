import { createAccountStore } from '@/stores/account-store';

const RECENT_SEARCH_COUNT = 6;

export const useRecentSearchStore = createAccountStore<{ texts: string[] }>('recentSearches', { texts: [] });

export function addRecentSearch(text: string): void {
  useRecentSearchStore.setState(({ texts }) => {
    const otherTexts = texts.filter((recentText) => recentText.toLowerCase() !== text.toLowerCase());
    return { texts: [text, ...otherTexts].slice(0, RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ texts: [] });
}
