import { requestApi } from './client';

const PAGE_SIZE = 20;

export function getFeedPage(cursor: string) {
  return requestApi('get', '/feed', { query: { cursor, limit: PAGE_SIZE } });
}
