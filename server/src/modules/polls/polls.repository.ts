import type { Actor } from '../../context.ts';
import {
  buildCursorCondition,
  escapeValue,
  executeStatement,
  insertRow,
  insertRows,
  selectRow,
  selectRows,
  updateRow,
  type Database,
} from '../../database/sql.ts';
import { createId } from '../../lib/ids.ts';
import {
  buildStatusCondition,
  CONTENT_COLUMNS,
  SCHEDULE_COLUMNS,
  type ContentRow,
  type ScheduleRow,
} from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { buildNextAwardColumn } from '../points/next-award.repository.ts';
import type { AdminPollsQuery } from './polls.schemas.ts';

export interface PollRow extends ContentRow, ScheduleRow {
  title: string;
  closesAt: Date;
  /** JSON_ARRAYAGG has no defined order, so each element carries its `sortIndex`. */
  options: { id: string; sortIndex: number; label: string; votes: number }[];
}

/** One member's vote in a poll, and what their next vote earns. */
export interface PollStateRow {
  votedOptionId: string | null;
  votePoints: number;
}

/** Selects what a `PollRow` adds to a `ContentRow` and a `ScheduleRow`, from `polls`. */
export const POLL_COLUMNS = `polls.closes_at AS closesAt,
  (SELECT JSON_ARRAYAGG(JSON_OBJECT('id', id, 'sortIndex', sort_index, 'label', label, 'votes', vote_count))
   FROM poll_options WHERE poll_id = polls.id) AS options`;

/** Selects a `PollStateRow` for `content_items`. */
export function buildPollStateColumns(actor: Actor, now: Date): string {
  return `${buildNextAwardColumn(actor, 'poll', now)} AS votePoints,
    IF(content_items.kind = 'poll',
      (SELECT option_id FROM poll_votes WHERE poll_id = content_items.id AND user_id = ${escapeValue(actor.id)}), NULL) AS votedOptionId`;
}

// Starting from `polls`, MySQL would sort every poll instead of reading one page from the index of `content_items`.
const POLL_TABLES = 'content_items STRAIGHT_JOIN polls ON polls.id = content_items.id';

const ADMIN_POLL_SELECT = `SELECT ${CONTENT_COLUMNS}, ${SCHEDULE_COLUMNS}, ${POLL_COLUMNS} FROM ${POLL_TABLES}`;

export function findVisiblePoll(database: Database, actor: Actor, id: string, now: Date) {
  return selectRow<PollRow & PollStateRow>(
    database,
    `SELECT ${CONTENT_COLUMNS}, ${SCHEDULE_COLUMNS}, ${POLL_COLUMNS}, ${buildPollStateColumns(actor, now)}
     FROM ${POLL_TABLES} ${buildVisibilityJoin(actor.id)} WHERE content_items.id = ?`,
    [id],
  );
}

export function findPoll(database: Database, id: string): Promise<PollRow | undefined> {
  return selectRow<PollRow>(database, `${ADMIN_POLL_SELECT} WHERE content_items.id = ?`, [id]);
}

export function selectAdminPolls(
  database: Database,
  { status, cursor, limit }: AdminPollsQuery,
): Promise<PollRow[]> {
  return selectRows<PollRow>(
    database,
    `${ADMIN_POLL_SELECT}
     WHERE content_items.kind = 'poll' AND ${buildStatusCondition(status)}
       AND ${buildCursorCondition(['content_items.created_at', 'content_items.id'], 'DESC', cursor)}
     ORDER BY content_items.created_at DESC, content_items.id DESC LIMIT ${limit + 1}`,
  );
}

/** Serialises the votes of one poll with the edits of its options and closing time. */
export function lockPollRow(database: Database, id: string) {
  return selectRow<Pick<PollRow, 'closesAt'>>(
    database,
    'SELECT closes_at AS closesAt FROM polls WHERE id = ? FOR UPDATE',
    [id],
  );
}

export function insertPoll(database: Database, id: string, closesAt: Date): Promise<void> {
  return insertRow(database, 'polls', { id, closes_at: closesAt });
}

export function updateClosingTime(database: Database, id: string, closesAt: Date): Promise<void> {
  return updateRow(database, 'polls', id, { closes_at: closesAt });
}

export async function replacePollOptions(
  database: Database,
  pollId: string,
  labels: string[],
): Promise<void> {
  await executeStatement(database, 'DELETE FROM poll_options WHERE poll_id = ?', [pollId]);
  const rows = labels.map((label, index) => ({ poll_id: pollId, id: createId(), sort_index: index, label }));
  await insertRows(database, 'poll_options', rows);
}

/** Returns false when the poll has no such option. */
export async function incrementVoteCount(
  database: Database,
  pollId: string,
  optionId: string,
): Promise<boolean> {
  const result = await executeStatement(
    database,
    'UPDATE poll_options SET vote_count = vote_count + 1 WHERE poll_id = ? AND id = ?',
    [pollId, optionId],
  );
  return result.affectedRows === 1;
}

export function insertVote(
  database: Database,
  vote: { pollId: string; userId: string; optionId: string; createdAt: Date },
): Promise<void> {
  return insertRow(database, 'poll_votes', {
    poll_id: vote.pollId,
    user_id: vote.userId,
    option_id: vote.optionId,
    created_at: vote.createdAt,
  });
}
