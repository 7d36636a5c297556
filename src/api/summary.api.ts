import { requestApi } from './client';
import type { Schemas } from './types';

export type Summary = Schemas['Summary'];

export function getSummary() {
  return requestApi('get', '/me/summary');
}
