import { openBrowserAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { LIMITS } from '@/api/limits';
import { checkOnline } from '@/api/use-api-mutation';
import { showToast } from '@/lib/toast';

// A colon before a digit starts a port, as in example.com:8080.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
// Parentheses belong to the address only in pairs. Punctuation at the end belongs to the sentence.
const URL_IN_TEXT_PATTERN =
  /(https?:\/\/(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i;

/** Returns the http or https URL that an admin typed, with or without its scheme, or undefined for anything else. */
export function parseLinkUrl(input: string): string | undefined {
  const text = input.trim();
  const hasScheme = SCHEME_PATTERN.test(text);
  if (/\s/.test(text) || !(hasScheme || text.includes('.'))) {
    return undefined;
  }
  try {
    const { protocol, href } = new URL(hasScheme ? text : `https://${text}`);
    return /^https?:$/.test(protocol) && href.length <= LIMITS.urlLength ? href : undefined;
  } catch {
    return undefined;
  }
}

export function formatHostname(url: string): string {
  try {
    return new URL(url).hostname.replace(/^www\./, '');
  } catch {
    // The phone's URL parser refuses some international host names that the server accepts.
    return url;
  }
}

export function splitTextByUrls(text: string): { text: string; isUrl: boolean }[] {
  // With one capturing group, `split` returns the matches at the odd indexes.
  return text
    .split(URL_IN_TEXT_PATTERN)
    .map((part, index) => ({ text: part, isUrl: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}

export function openWebPage(url: string): void {
  if (checkOnline()) {
    openBrowserAsync(url).catch(() => showToast('error', t('posts.linkFailed')));
  }
}
