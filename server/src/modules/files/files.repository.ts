import {
  buildCursorCondition,
  buildValueList,
  escapeValue,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
} from '../../database/sql.ts';
import {
  buildContentFilesColumn,
  CONTENT_COLUMNS,
  type ContentFileRows,
  type ContentRow,
} from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { FileDirectoriesQuery, FileDirectory, FileItemKind, FileItemsQuery } from './files.schemas.ts';

const PREVIEW_FILE_COUNT = 3;

/** What a statement may return: the items that one user may see, or all items for the admin area. */
export type FileScope = { viewerId: string } | 'all';

interface FileItemFields {
  kind: FileItemKind;
  directoryName: string;
  fileName: string;
  mimeType: string;
  fileCount: number;
  sizeBytes: number;
  uploadedAt: Date;
}

export interface FileItemRow extends ContentRow, FileItemFields {
  title: string;
  files: ContentFileRows;
}

function buildTables(scope: FileScope): string {
  // STRAIGHT_JOIN reads file_items in index order, so a page stops at its limit.
  return `file_items STRAIGHT_JOIN content_items ON content_items.id = file_items.id
    ${scope === 'all' ? '' : buildVisibilityJoin(scope.viewerId)}`;
}

function buildFileItemSelect(scope: FileScope, maxFileCount?: number): string {
  return `SELECT ${CONTENT_COLUMNS}, ${buildContentFilesColumn(maxFileCount)} AS files, file_items.kind,
      directory_name AS directoryName, file_name AS fileName, mime_type AS mimeType, file_count AS fileCount,
      size_bytes AS sizeBytes, uploaded_at AS uploadedAt
    FROM ${buildTables(scope)}`;
}

export function selectFileItems(
  database: Database,
  scope: FileScope,
  { directoryName, kind, cursor, limit }: FileItemsQuery,
): Promise<FileItemRow[]> {
  return selectRows<FileItemRow>(
    database,
    `${buildFileItemSelect(scope, PREVIEW_FILE_COUNT)}
     WHERE ${directoryName ? `directory_name = ${escapeValue(directoryName)}` : 'TRUE'}
       AND ${kind ? `file_items.kind = ${escapeValue(kind)}` : 'TRUE'}
       AND ${buildCursorCondition(['uploaded_at', 'file_items.id'], 'DESC', cursor)}
     ORDER BY uploaded_at DESC, file_items.id DESC LIMIT ${limit + 1}`,
  );
}

export function selectFileItemsByIds(
  database: Database,
  scope: FileScope,
  ids: string[],
): Promise<FileItemRow[]> {
  return selectRows<FileItemRow>(
    database,
    `${buildFileItemSelect(scope, PREVIEW_FILE_COUNT)} WHERE file_items.id IN (${buildValueList(ids)})`,
  );
}

export function findFileItem(
  database: Database,
  scope: FileScope,
  id: string,
): Promise<FileItemRow | undefined> {
  return selectRow<FileItemRow>(database, `${buildFileItemSelect(scope)} WHERE file_items.id = ?`, [id]);
}

export function selectFileDirectories(
  database: Database,
  scope: FileScope,
  { cursor, limit }: FileDirectoriesQuery,
): Promise<FileDirectory[]> {
  return selectRows<FileDirectory>(
    database,
    `SELECT directory_name AS name, COUNT(*) AS itemCount FROM ${buildTables(scope)}
     WHERE ${cursor ? `directory_name > ${escapeValue(cursor[0])}` : 'TRUE'}
     GROUP BY directory_name ORDER BY directory_name LIMIT ${limit + 1}`,
  );
}

/** Returns the stored spelling of a directory's name, which may differ from `name` in case. */
export async function findDirectoryName(database: Database, name: string): Promise<string | undefined> {
  const row = await selectRow<{ name: string }>(
    database,
    'SELECT directory_name AS name FROM file_items WHERE directory_name = ? LIMIT 1',
    [name],
  );
  return row?.name;
}

/** Gives `newName` to the items of both directories, so that a merged directory has one spelling. */
export async function updateDirectoryName(database: Database, name: string, newName: string): Promise<void> {
  await executeStatement(database, 'UPDATE file_items SET directory_name = ? WHERE directory_name IN (?)', [
    newName,
    [name, newName],
  ]);
}

function getColumnValues(fields: Partial<FileItemFields>) {
  return {
    kind: fields.kind,
    directory_name: fields.directoryName,
    file_name: fields.fileName,
    mime_type: fields.mimeType,
    file_count: fields.fileCount,
    size_bytes: fields.sizeBytes,
    uploaded_at: fields.uploadedAt,
  };
}

export function insertFileItem(database: Database, id: string, fields: FileItemFields): Promise<void> {
  return insertRow(database, 'file_items', { id, ...getColumnValues(fields) });
}

export function updateFileItemRow(
  database: Database,
  id: string,
  changes: Partial<FileItemFields>,
): Promise<void> {
  return updateRow(database, 'file_items', id, getColumnValues(changes));
}
