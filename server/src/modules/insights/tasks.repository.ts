import { selectRequiredRow, type Database, type SqlBoolean } from '../../database/sql.ts';
import type { AdminTasks } from './insights.schemas.ts';

type TaskCountsRow = Omit<AdminTasks, 'setup' | 'mustReads' | 'reportedCommentCount'> &
  Record<keyof AdminTasks['setup'], SqlBoolean>;

export function getTaskCounts(database: Database): Promise<TaskCountsRow> {
  return selectRequiredRow<TaskCountsRow>(
    database,
    `SELECT COUNT(*) AS pendingRedemptionCount, MIN(created_at) AS oldestPendingRedemptionAt,
       (SELECT COUNT(*) FROM redemptions WHERE status = 'approved') AS approvedRedemptionCount,
       (SELECT COUNT(*) FROM store_items WHERE is_active AND stock = 0) AS outOfStockItemCount,
       (SELECT COUNT(*) FROM users WHERE is_active AND last_signed_in_at IS NULL) AS neverSignedInCount,
       EXISTS (SELECT 1 FROM tags) AS hasTags,
       (SELECT id FROM users LIMIT 1 OFFSET 1) IS NOT NULL AS hasInvitedMembers,
       EXISTS (SELECT 1 FROM content_items WHERE kind = 'post' AND published_at IS NOT NULL) AS hasPublishedPost
     FROM redemptions WHERE status = 'pending'`,
  );
}
