import { buildValueList, escapeValue, selectRow, type Database } from '../../database/sql.ts';
import type { Audience, ContentKind } from './content.schemas.ts';

/** SQL expressions that describe an audience. `tagIds` is a subquery or a value list. */
interface AudienceExpressions {
  isEmployeesOnly: string;
  isTargeted: string;
  tagIds: string;
}

/** Returns the condition under which the `users` row aliased as `viewer` belongs to an audience. */
export function buildAudienceCondition({ isEmployeesOnly, isTargeted, tagIds }: AudienceExpressions): string {
  return `(viewer.is_active
    AND (viewer.kind = 'employee' OR NOT ${isEmployeesOnly})
    AND (NOT ${isTargeted}
      OR EXISTS (SELECT 1 FROM user_tags AS viewer_tags
                 WHERE viewer_tags.user_id = viewer.id AND viewer_tags.tag_id IN (${tagIds}))))`;
}

/**
 * Returns the same condition for a statement that counts many rows by `userIdColumn`. MySQL reads each subquery once
 * into a hash table, which is several times faster than looking up every user and their tags.
 */
export function buildAudienceSetCondition(
  userIdColumn: string,
  { tagIds, isEmployeesOnly }: Audience,
): string {
  const isEligible = buildAudienceCondition({
    isEmployeesOnly: escapeValue(isEmployeesOnly),
    isTargeted: 'FALSE',
    tagIds: 'NULL',
  });
  const hasTag = `${userIdColumn} IN (SELECT user_id FROM user_tags AS holders WHERE tag_id IN (${buildValueList(tagIds)}))`;
  return `${userIdColumn} NOT IN (SELECT /*+ SEMIJOIN(MATERIALIZATION) */ id FROM users AS viewer WHERE NOT ${isEligible})
    AND ${tagIds.length > 0 ? hasTag : 'TRUE'}`;
}

/** Holds when `viewer` (a `users` row) is in the audience of `content_items`, whatever the item's status. */
export const IS_IN_AUDIENCE = buildAudienceCondition({
  isEmployeesOnly: 'content_items.is_employees_only',
  isTargeted: 'content_items.is_targeted',
  tagIds: 'SELECT tag_id FROM content_tags WHERE content_tags.content_id = content_items.id',
});

/** The visibility predicate: holds when `viewer` (a `users` row) may see `content_items`. */
export const IS_VISIBLE = `(content_items.status = 'published' AND ${IS_IN_AUDIENCE})`;

/** Returns the join that limits a statement on `content_items` to what one user may see. */
export function buildVisibilityJoin(userId: string): string {
  return `JOIN users AS viewer ON viewer.id = ${escapeValue(userId)} AND ${IS_VISIBLE}`;
}

export function findVisibleContent(database: Database, userId: string, kind: ContentKind, id: string) {
  return selectRow<{ title: string | null }>(
    database,
    `SELECT content_items.title FROM content_items ${buildVisibilityJoin(userId)}
     WHERE content_items.id = ? AND content_items.kind = ?`,
    [id, kind],
  );
}
