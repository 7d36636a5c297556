import { selectRequiredRow, type Database } from '../../database/sql.ts';

/** Returns the length of the moderation queue: a comment counts once, however many members reported it. */
export async function countReportedComments(database: Database): Promise<number> {
  const { commentCount } = await selectRequiredRow<{ commentCount: number }>(
    database,
    'SELECT COUNT(DISTINCT comment_id) AS commentCount FROM comment_reports WHERE is_dismissed = FALSE',
  );
  return commentCount;
}
