import type { Actor } from '../../context.ts';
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
import { buildVisibleEntryTables, EVERYONE_AUDIENCE_KEY } from '../content/audience-entries.repository.ts';
import {
  buildContentFilesColumn,
  CONTENT_COLUMNS,
  lockContentRows,
  type ContentFileRows,
  type ContentRow,
} from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { FileDirectoriesQuery, FileDirectory, FileItemKind, FileItemsQuery } from './files.schemas.ts';

const PREVIEW_FILE_COUNT = 3;

/** What a statement may return: the items that one user may see, or all items for the admin area. */
export type FileScope = Actor | 'all';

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

/** `source` has or joins `file_items`. */
function buildFileItemSelect(scope: FileScope, maxFileCount?: number, source = 'file_items'): string {
  return `SELECT STRAIGHT_JOIN ${CONTENT_COLUMNS}, ${buildContentFilesColumn(maxFileCount)} AS files, file_items.kind,
      directory_name AS directoryName, file_name AS fileName, mime_type AS mimeType, file_count AS fileCount,
      size_bytes AS sizeBytes, file_items.uploaded_at AS uploadedAt
    FROM ${source} JOIN content_items ON content_items.id = file_items.id
    ${scope === 'all' ? '' : buildVisibilityJoin(scope.id)}`;
}

function buildFilterCondition({ directoryName, kind, cursor }: FileItemsQuery, idColumn: string): string {
  return `${directoryName ? `directory_name = ${escapeValue(directoryName)}` : 'TRUE'}
    AND ${kind ? `kind = ${escapeValue(kind)}` : 'TRUE'}
    AND ${buildCursorCondition(['uploaded_at', idColumn], 'DESC', cursor)}`;
}

function getEntryIndexName({ directoryName, kind }: FileItemsQuery): string {
  if (directoryName) {
    return 'file_entries_directory';
  }
  return kind ? 'file_entries_kind' : 'PRIMARY';
}

/** Selects `id` and `uploaded_at` of a page. For a member it merges one short index range per tag. */
function buildPageSelect(scope: FileScope, query: FileItemsQuery): string {
  const pageOrder = `uploaded_at DESC, id DESC LIMIT ${query.limit + 1}`;
  if (scope === 'all') {
    return `SELECT id, uploaded_at FROM file_items WHERE ${buildFilterCondition(query, 'id')} ORDER BY ${pageOrder}`;
  }
  // LATERAL plans the range once, where a UNION would plan it for each of up to 50 tags. Without the forced index and
  // audience_key in its ORDER BY, MySQL sorts the whole range.
  return `SELECT DISTINCT id, uploaded_at
    FROM (SELECT tag_id AS audience_key FROM user_tags WHERE user_id = ${escapeValue(scope.id)}
          UNION ALL SELECT '${EVERYONE_AUDIENCE_KEY}') AS audience_keys,
      LATERAL (SELECT content_id AS id, uploaded_at FROM file_entries FORCE INDEX (${getEntryIndexName(query)})
               WHERE audience_key = audience_keys.audience_key AND ${buildFilterCondition(query, 'content_id')}
                 AND ${scope.kind === 'partner' ? 'NOT is_employees_only' : 'TRUE'}
               ORDER BY audience_key DESC, ${pageOrder}) AS entries
    ORDER BY ${pageOrder}`;
}

export function selectFileItems(
  database: Database,
  scope: FileScope,
  query: FileItemsQuery,
): Promise<FileItemRow[]> {
  const source = `(${buildPageSelect(scope, query)}) AS page JOIN file_items ON file_items.id = page.id`;
  return selectRows<FileItemRow>(
    database,
    `${buildFileItemSelect(scope, PREVIEW_FILE_COUNT, source)} ORDER BY page.uploaded_at DESC, page.id DESC`,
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

/** Selects `directory_name` and `item_count` of groups that hold each item in `scope` once. */
function buildItemGroupSelect(scope: FileScope): string {
  // Items with the same tags have one row per tag, and DISTINCT keeps one of those that the member holds.
  return scope === 'all'
    ? 'SELECT directory_name, 1 AS item_count FROM file_items'
    : `SELECT DISTINCT directory_name, tags_hash, is_employees_only, item_count
       FROM ${buildVisibleEntryTables('file_directory_counts', scope)}`;
}

export function selectFileDirectories(
  database: Database,
  scope: FileScope,
  { cursor, limit }: FileDirectoriesQuery,
): Promise<FileDirectory[]> {
  return selectRows<FileDirectory>(
    database,
    `SELECT directory_name AS name, SUM(item_count) AS itemCount FROM (${buildItemGroupSelect(scope)}) AS item_groups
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

async function selectDirectoryItemIds(database: Database, names: string[]): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    'SELECT id FROM file_items WHERE directory_name IN (?)',
    [names],
  );
  return rows.map((row) => row.id);
}

/** Takes the lock with which an edit of each item starts. Returns the ids of the items that have not moved meanwhile. */
export async function lockDirectoryItems(database: Database, names: string[]): Promise<string[]> {
  const lockedIds = new Set(await selectDirectoryItemIds(database, names));
  await lockContentRows(database, [...lockedIds]);
  return (await selectDirectoryItemIds(database, names)).filter((id) => lockedIds.has(id));
}

export async function updateDirectoryName(database: Database, ids: string[], name: string): Promise<void> {
  await executeStatement(
    database,
    `UPDATE file_items SET directory_name = ${escapeValue(name)} WHERE id IN (${buildValueList(ids)})`,
  );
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
