import type { FileTransfer, LocalFile, TransferOptions } from '@/services/file-transfer';
import { BULK_TIMEOUT_MS, requestApi } from './client';
import { sendFile } from './media.api';
import type { Schemas } from './types';

export type MemberImport = Schemas['MemberImport'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportRow = Schemas['ImportRow'];
export type ImportOutcome = Schemas['ImportOutcome'];
export type MissingMember = Schemas['MissingMember'];
export type DateOrder = NonNullable<ImportPreview['dateOrder']>;

export async function uploadImport(
  fileTransfer: FileTransfer,
  { uri, fileName, sizeBytes }: LocalFile,
  options: TransferOptions,
): Promise<MemberImport> {
  const { uploadUrl } = await requestApi('post', '/admin/imports', { body: { fileName, sizeBytes } });
  return JSON.parse(await sendFile(fileTransfer, uri, uploadUrl, options));
}

export function listImports(cursor: string) {
  return requestApi('get', '/admin/imports', { query: { cursor } });
}

export function getImport(id: string) {
  return requestApi('get', '/admin/imports/{id}', { params: { id } });
}

export function setDateOrder(id: string, dateOrder: DateOrder) {
  return requestApi('patch', '/admin/imports/{id}', {
    params: { id },
    body: { dateOrder },
    timeoutMs: BULK_TIMEOUT_MS,
  });
}

export function discardImport(id: string) {
  return requestApi('delete', '/admin/imports/{id}', { params: { id }, timeoutMs: BULK_TIMEOUT_MS });
}

export function listImportRows(id: string, outcome: ImportOutcome, cursor: string) {
  return requestApi('get', '/admin/imports/{id}/rows', { params: { id }, query: { outcome, cursor } });
}

export function listMissingMembers(id: string, cursor: string) {
  return requestApi('get', '/admin/imports/{id}/missing-members', { params: { id }, query: { cursor } });
}

export function confirmImport(id: string, deactivateUserIds: string[], idempotencyKey: string) {
  return requestApi('post', '/admin/imports/{id}/confirm', {
    params: { id },
    body: { deactivateUserIds },
    idempotencyKey,
    timeoutMs: BULK_TIMEOUT_MS,
  });
}

export function inviteImportedMembers(id: string) {
  return requestApi('post', '/admin/imports/{id}/invite', { params: { id }, timeoutMs: BULK_TIMEOUT_MS });
}
