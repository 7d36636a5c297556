import {
  executeStatement,
  insertRows,
  selectRequiredRow,
  selectRow,
  selectRows,
  type Database,
} from '../../database/sql.ts';
import type { ActivityCounts, MustReadCounts, TagReachCounts } from './counts.repository.ts';
import type { AdminTasks, DailyTotals, TagReachTotals } from './insights.schemas.ts';

export interface PeriodTotals extends ActivityCounts {
  dayCount: number;
  tags: TagReachCounts[];
}

export async function replacePeriodTotals(
  database: Database,
  periods: PeriodTotals[],
  now: Date,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM activity_totals');
  await executeStatement(database, 'DELETE FROM tag_reach_totals');
  const activityRows = periods.map((period) => ({
    day_count: period.dayCount,
    member_count: period.memberCount,
    active_member_count: period.activeMemberCount,
    computed_at: now,
  }));
  const tagRows = periods.flatMap(({ dayCount, tags }) =>
    tags.map((tag) => ({
      day_count: dayCount,
      tag_id: tag.tagId,
      member_count: tag.memberCount,
      reached_member_count: tag.reachedMemberCount,
    })),
  );
  await insertRows(database, 'activity_totals', activityRows);
  await insertRows(database, 'tag_reach_totals', tagRows);
}

export async function replaceDailyTotals(database: Database, days: DailyTotals[]): Promise<void> {
  await executeStatement(database, 'DELETE FROM daily_totals WHERE date IN (?)', [
    days.map((day) => day.date),
  ]);
  const rows = days.map((day) => ({
    date: day.date,
    active_member_count: day.activeMemberCount,
    issued_points: day.issuedPoints,
    spent_points: day.spentPoints,
    certificate_count: day.certificateCount,
  }));
  await insertRows(database, 'daily_totals', rows);
}

export async function replaceMustReadTotals(database: Database, mustReads: MustReadCounts[]): Promise<void> {
  await executeStatement(database, 'DELETE FROM must_read_totals');
  const rows = mustReads.map((post) => ({ post_id: post.postId, unconfirmed_count: post.unconfirmedCount }));
  await insertRows(database, 'must_read_totals', rows);
}

export async function findLastTotalsDate(database: Database, today: string): Promise<string | null> {
  const { date } = await selectRequiredRow<{ date: string | null }>(
    database,
    'SELECT MAX(date) AS date FROM daily_totals WHERE date <= ?',
    [today],
  );
  return date;
}

export function selectDailyTotals(database: Database, dates: string[]): Promise<DailyTotals[]> {
  return selectRows<DailyTotals>(
    database,
    `SELECT date, active_member_count AS activeMemberCount, issued_points AS issuedPoints,
       spent_points AS spentPoints, certificate_count AS certificateCount
     FROM daily_totals WHERE date IN (?)`,
    [dates],
  );
}

export function findActivityTotals(database: Database, dayCount: number) {
  return selectRow<ActivityCounts & { computedAt: Date }>(
    database,
    `SELECT member_count AS memberCount, active_member_count AS activeMemberCount, computed_at AS computedAt
     FROM activity_totals WHERE day_count = ?`,
    [dayCount],
  );
}

export function selectTagReachTotals(database: Database, dayCount: number): Promise<TagReachTotals[]> {
  return selectRows<TagReachTotals>(
    database,
    `SELECT tags.id, tags.name, tags.dimension, member_count AS memberCount,
       reached_member_count AS reachedMemberCount
     FROM tag_reach_totals JOIN tags ON tags.id = tag_id WHERE day_count = ? ORDER BY tags.name, tags.id`,
    [dayCount],
  );
}

export function selectMustReadTotals(
  database: Database,
  postCount: number,
): Promise<AdminTasks['mustReads']> {
  return selectRows(
    database,
    `SELECT STRAIGHT_JOIN post_id AS postId, content_items.title, unconfirmed_count AS unconfirmedCount
     FROM must_read_totals
     JOIN content_items ON content_items.id = post_id AND content_items.status = 'published'
     JOIN posts ON posts.id = post_id AND posts.is_must_read
     ORDER BY content_items.published_at DESC, post_id DESC LIMIT ?`,
    [postCount],
  );
}
