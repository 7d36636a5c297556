import { selectRequiredRow, selectRows, type Database } from '../../database/sql.ts';

export function getQuizTotals(database: Database, userId: string) {
  return selectRequiredRow<{ quizCount: number; averageQuizScore: number | null }>(
    database,
    `SELECT COUNT(*) AS quizCount, ROUND(AVG(best_score)) AS averageQuizScore
     FROM (SELECT MAX(score) AS best_score FROM quiz_attempts WHERE user_id = ? GROUP BY quiz_id) AS best_scores`,
    [userId],
  );
}

export function sumEarnedPointsByMonth(database: Database, userId: string, firstDate: string) {
  return selectRows<{ month: string; points: number }>(
    database,
    `SELECT DATE_FORMAT(local_date, '%Y-%m') AS month, SUM(amount) AS points FROM point_entries
     WHERE user_id = ? AND local_date >= ? AND reason NOT IN ('redemption', 'refund') GROUP BY month`,
    [userId, firstDate],
  );
}
