import {
  buildValueList,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
} from '../../database/sql.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { CreateUploadInput, FileKind, Media } from './media.schemas.ts';

export type MediaRow = Omit<Media, 'url'>;

/** The arguments of a JSON_OBJECT that selects a `MediaRow` from `files`. */
export const MEDIA_FIELDS = `'fileId', files.id, 'kind', files.kind, 'width', files.width, 'height', files.height,
  'blurhash', files.blurhash`;

/** Returns the expression that selects the `MediaRow` of the file in `fileIdColumn`, or NULL. */
export function buildMediaColumn(fileIdColumn: string): string {
  return `(SELECT JSON_OBJECT(${MEDIA_FIELDS}) FROM files WHERE files.id = ${fileIdColumn})`;
}

type FileStatus = 'pending' | 'ready' | 'deleting';

export interface FileRow extends MediaRow {
  uploaderId: string;
  status: FileStatus;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  posterFileId: string | null;
}

const FILE_COLUMNS = `files.id AS fileId, files.uploader_id AS uploaderId, files.status, files.kind,
  files.file_name AS fileName, files.mime_type AS mimeType, files.size_bytes AS sizeBytes,
  files.poster_file_id AS posterFileId, files.width, files.height, files.blurhash`;

const IS_ATTACHED_TO_CONTENT = 'EXISTS (SELECT 1 FROM content_files WHERE content_files.file_id = files.id)';

/** Holds for a file that every signed-in member may read. */
const IS_OPEN_TO_MEMBERS = `(EXISTS (SELECT 1 FROM users WHERE users.photo_file_id = files.id)
  OR EXISTS (SELECT 1 FROM store_items WHERE store_items.image_file_id = files.id))`;

export function insertPendingFile(
  database: Database,
  file: CreateUploadInput & { id: string; uploaderId: string; kind: FileKind; createdAt: Date },
): Promise<void> {
  return insertRow(database, 'files', {
    id: file.id,
    uploader_id: file.uploaderId,
    status: 'pending',
    kind: file.kind,
    file_name: file.fileName,
    mime_type: file.mimeType,
    size_bytes: file.sizeBytes,
    poster_file_id: file.posterFileId,
    created_at: file.createdAt,
  });
}

export function findFile(database: Database, id: string): Promise<FileRow | undefined> {
  return selectRow<FileRow>(database, `SELECT ${FILE_COLUMNS} FROM files WHERE id = ?`, [id]);
}

/** Returns the ready files among `ids`, and keeps the clean-up from removing them until the transaction ends. */
export function lockReadyFiles(database: Database, ids: string[]): Promise<FileRow[]> {
  return selectRows<FileRow>(
    database,
    `SELECT ${FILE_COLUMNS} FROM files WHERE id IN (${buildValueList(ids)}) AND status = 'ready' FOR SHARE`,
  );
}

export async function isFileReadableByMember(
  database: Database,
  userId: string,
  fileId: string,
): Promise<boolean> {
  const row = await selectRow(
    database,
    `SELECT 1 FROM files WHERE id = ? AND (
       EXISTS (SELECT 1 FROM content_files JOIN content_items ON content_items.id = content_files.content_id
               ${buildVisibilityJoin(userId)} WHERE content_files.file_id = files.id)
       OR ${IS_OPEN_TO_MEMBERS}
       OR (uploader_id = ? AND NOT ${IS_ATTACHED_TO_CONTENT}))`,
    [fileId, userId],
  );
  return row !== undefined;
}

export function lockFile(database: Database, id: string): Promise<FileRow | undefined> {
  return selectRow<FileRow>(database, `SELECT ${FILE_COLUMNS} FROM files WHERE id = ? FOR UPDATE`, [id]);
}

export function markFileReady(
  database: Database,
  file: MediaRow & { mimeType: string; sizeBytes: number },
): Promise<void> {
  return updateRow(database, 'files', file.fileId, {
    status: 'ready',
    kind: file.kind,
    mime_type: file.mimeType,
    size_bytes: file.sizeBytes,
    width: file.width,
    height: file.height,
    blurhash: file.blurhash,
  });
}

const IS_UNUSED = `NOT ${IS_ATTACHED_TO_CONTENT} AND NOT ${IS_OPEN_TO_MEMBERS}`;

export async function selectUnusedFileIds(
  database: Database,
  createdBefore: Date,
  limit: number,
): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT id FROM files WHERE created_at < ? AND ${IS_UNUSED} LIMIT ?`,
    [createdBefore, limit],
  );
  return rows.map((row) => row.id);
}

/** Marks the file for deletion unless it was attached in the meantime. Call it in a transaction. */
export async function markUnusedFileDeleting(database: Database, id: string): Promise<boolean> {
  // The lock is a statement of its own, so that the check below sees an attachment committed while it waited.
  await lockFile(database, id);
  const result = await executeStatement(
    database,
    `UPDATE files SET status = 'deleting' WHERE id = ? AND ${IS_UNUSED}`,
    [id],
  );
  return result.affectedRows === 1;
}

export async function deleteFileRow(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM files WHERE id = ?', [id]);
}
