import {
  buildCursorCondition,
  buildValueList,
  executeStatement,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { NamePageQuery } from '../../http/pagination.ts';
import type { Tag, UpdateTagInput } from './tags.schemas.ts';

export interface AdminTagRow extends Tag {
  memberCount: number;
  isUsedByContent: SqlBoolean;
}

const ADMIN_TAG_COLUMNS = `tags.id, tags.name, tags.dimension,
  (SELECT COUNT(*) FROM user_tags
   WHERE tag_id = tags.id AND user_id NOT IN (SELECT id FROM users WHERE is_active = FALSE)) AS memberCount,
  EXISTS (SELECT 1 FROM content_tags WHERE content_tags.tag_id = tags.id) AS isUsedByContent`;

export function selectAdminTags(
  database: Database,
  { cursor, limit }: NamePageQuery,
): Promise<AdminTagRow[]> {
  return selectRows<AdminTagRow>(
    database,
    `SELECT ${ADMIN_TAG_COLUMNS}
     FROM (SELECT * FROM tags WHERE ${buildCursorCondition(['name', 'id'], 'ASC', cursor)}
           ORDER BY name, id LIMIT ${limit + 1}) AS tags
     ORDER BY name, id`,
  );
}

export function findAdminTag(database: Database, id: string): Promise<AdminTagRow | undefined> {
  return selectRow<AdminTagRow>(database, `SELECT ${ADMIN_TAG_COLUMNS} FROM tags WHERE id = ?`, [id]);
}

/** Returns those of `ids` that exist, and keeps them from being deleted until the transaction ends. */
export async function lockExistingTagIds(database: Database, ids: string[]): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT id FROM tags WHERE id IN (${buildValueList(ids)}) FOR SHARE`,
  );
  return rows.map((row) => row.id);
}

export function insertTag(database: Database, { id, name, dimension }: Tag): Promise<void> {
  return insertRow(database, 'tags', { id, name, dimension });
}

export function updateTagRow(
  database: Database,
  id: string,
  { name, dimension }: UpdateTagInput,
): Promise<void> {
  return updateRow(database, 'tags', id, { name, dimension });
}

export async function deleteTagRow(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM tags WHERE id = ?', [id]);
}
