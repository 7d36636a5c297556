import { selectRequiredRow, type Database } from '../../database/sql.ts';
import { REPORTED_COMMENT_COUNT } from '../moderation/reports.repository.ts';

export function getAdminQueueCounts(database: Database) {
  return selectRequiredRow<{ pendingRedemptionCount: number; reportedCommentCount: number }>(
    database,
    `SELECT (SELECT COUNT(*) FROM redemptions WHERE status = 'pending') AS pendingRedemptionCount,
       ${REPORTED_COMMENT_COUNT} AS reportedCommentCount`,
  );
}
