import { requestApi } from './client';
import type { Schemas } from './types';

export type SearchKind = Schemas['SearchKind'];
export type SearchGroup = Schemas['SearchGroup'];
export type SearchResult = Schemas['SearchResult'];
export type TextSegment = Schemas['TextSegment'];

export function searchContent(text: string) {
  return requestApi('get', '/search', { query: { text } });
}

export function listSearchResults(text: string, kind: SearchKind, cursor: string) {
  return requestApi('get', '/search/results', { query: { text, kind, cursor } });
}
