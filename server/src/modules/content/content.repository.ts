import {
  buildValueList,
  escapeValue,
  executeStatement,
  insertRow,
  insertRows,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import { MEDIA_FIELDS, type MediaRow } from '../media/media.repository.ts';
import type { ContentKind, ContentStatus, FeedStatusFilter } from './content.schemas.ts';

export interface ContentRow {
  id: string;
  title: string | null;
  status: ContentStatus;
  isEmployeesOnly: SqlBoolean;
  publishedAt: Date | null;
  createdAt: Date;
  tagIds: string[] | null;
}

/** Selects `isEmployeesOnly` and `tagIds` from `content_items`. */
export const AUDIENCE_COLUMNS = `content_items.is_employees_only AS isEmployeesOnly,
  IF(content_items.is_targeted,
    (SELECT JSON_ARRAYAGG(tag_id) FROM content_tags WHERE content_id = content_items.id), NULL) AS tagIds`;

/** Selects a `ContentRow` from `content_items`. */
export const CONTENT_COLUMNS = `content_items.id, content_items.title, content_items.status,
  content_items.published_at AS publishedAt, content_items.created_at AS createdAt, ${AUDIENCE_COLUMNS}`;

export interface ScheduleRow {
  scheduledAt: Date | null;
  shouldNotify: SqlBoolean;
}

/** Selects a `ScheduleRow` from `content_items`. */
export const SCHEDULE_COLUMNS =
  'content_items.scheduled_at AS scheduledAt, content_items.should_notify AS shouldNotify';

/** Returns the condition of an admin list's filter, in which scheduled items are not drafts. */
export function buildStatusCondition(filter: FeedStatusFilter | undefined): string {
  if (filter === 'scheduled') {
    return 'content_items.scheduled_at IS NOT NULL';
  }
  return filter
    ? `content_items.status = ${escapeValue(filter)} AND content_items.scheduled_at IS NULL`
    : 'TRUE';
}

/** JSON_ARRAYAGG has no defined order, so each element carries its `sortIndex`. */
export type ContentFileRows = (MediaRow & { sortIndex: number })[] | null;

/** Returns the expression that selects the `ContentFileRows` of `content_items`, optionally only the first ones. */
export function buildContentFilesColumn(maxCount?: number): string {
  return `(SELECT JSON_ARRAYAGG(JSON_OBJECT('sortIndex', content_files.sort_index, ${MEDIA_FIELDS}))
    FROM content_files JOIN files ON files.id = content_files.file_id
    WHERE content_files.content_id = content_items.id ${maxCount ? `AND content_files.sort_index < ${maxCount}` : ''})`;
}

interface ContentChanges {
  title?: string | null;
  status?: ContentStatus;
  isTargeted?: boolean;
  isEmployeesOnly?: boolean;
  publishedAt?: Date;
  scheduledAt: Date | null;
  shouldNotify?: boolean;
  updatedAt: Date;
}

export function insertDraftContent(
  database: Database,
  id: string,
  kind: ContentKind,
  authorId: string,
  now: Date,
): Promise<void> {
  return insertRow(database, 'content_items', {
    id,
    kind,
    author_id: authorId,
    status: 'draft',
    is_targeted: false,
    is_employees_only: false,
    created_at: now,
    updated_at: now,
  });
}

export function lockContentRow(database: Database, kind: ContentKind, id: string) {
  return selectRow<Pick<ContentRow, 'status' | 'publishedAt'> & ScheduleRow>(
    database,
    `SELECT status, published_at AS publishedAt, ${SCHEDULE_COLUMNS}
     FROM content_items WHERE id = ? AND kind = ? FOR UPDATE`,
    [id, kind],
  );
}

/** Locks the rows in id order. */
export async function lockContentRows(database: Database, ids: string[]): Promise<void> {
  await selectRows(
    database,
    `SELECT id FROM content_items FORCE INDEX (PRIMARY) WHERE id IN (${buildValueList(ids)}) ORDER BY id FOR UPDATE`,
  );
}

/** Keeps edits of the item out until the transaction ends, without blocking other members. */
export async function lockContentRowForShare(database: Database, id: string): Promise<void> {
  await selectRow(database, 'SELECT id FROM content_items WHERE id = ? FOR SHARE', [id]);
}

export function updateContentRow(database: Database, id: string, changes: ContentChanges): Promise<void> {
  return updateRow(database, 'content_items', id, {
    title: changes.title,
    status: changes.status,
    is_targeted: changes.isTargeted,
    is_employees_only: changes.isEmployeesOnly,
    published_at: changes.publishedAt,
    scheduled_at: changes.scheduledAt,
    should_notify: changes.shouldNotify,
    updated_at: changes.updatedAt,
  });
}

export async function replaceContentTags(database: Database, id: string, tagIds: string[]): Promise<void> {
  await executeStatement(database, 'DELETE FROM content_tags WHERE content_id = ?', [id]);
  await insertRows(
    database,
    'content_tags',
    tagIds.map((tagId) => ({ content_id: id, tag_id: tagId })),
  );
}

export async function replaceContentFiles(database: Database, id: string, fileIds: string[]): Promise<void> {
  await executeStatement(database, 'DELETE FROM content_files WHERE content_id = ?', [id]);
  const rows = fileIds.map((fileId, index) => ({ content_id: id, sort_index: index, file_id: fileId }));
  await insertRows(database, 'content_files', rows);
}

export async function deleteContentRow(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM content_items WHERE id = ?', [id]);
}
