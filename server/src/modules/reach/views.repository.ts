import { buildValueList, executeStatement, type Database } from '../../database/sql.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import type { PostViewsInput } from './reach.schemas.ts';

/** An opened post also counts as seen. Ids of hidden or missing posts are skipped. */
export async function upsertPostViews(
  database: Database,
  userId: string,
  { seenPostIds, openedPostIds }: PostViewsInput,
  now: Date,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO post_views (post_id, user_id, seen_at, opened_at)
     SELECT * FROM (
       SELECT content_items.id AS postId, viewer.id AS userId, ? AS seenAt,
         IF(content_items.id IN (${buildValueList(openedPostIds)}), ?, NULL) AS openedAt
       FROM content_items ${buildVisibilityJoin(userId)}
       WHERE content_items.kind = 'post' AND content_items.id IN (${buildValueList([...seenPostIds, ...openedPostIds])})
     ) AS reported
     ON DUPLICATE KEY UPDATE opened_at = COALESCE(opened_at, reported.openedAt)`,
    [now, now],
  );
}
