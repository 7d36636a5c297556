import { requestApi } from './client';
import type { RequestBody, Schemas } from './types';

export type ExportSource = Schemas['ExportSource'];

export function createExport(body: RequestBody<'post', '/admin/exports'>) {
  return requestApi('post', '/admin/exports', { body });
}
