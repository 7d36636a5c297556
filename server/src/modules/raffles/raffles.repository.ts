import type { Actor } from '../../context.ts';
import {
  buildCursorCondition,
  executeStatement,
  insertRow,
  selectRequiredRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import {
  buildContentFilesColumn,
  CONTENT_COLUMNS,
  type ContentFileRows,
  type ContentRow,
} from '../content/content.repository.ts';
import { buildVisibilityJoin } from '../content/visibility.repository.ts';
import { buildPersonColumn, type PersonRow } from '../members/person.ts';
import { buildNextAwardColumn } from '../points/next-award.repository.ts';
import type { CancellationReason, RafflesQuery, RaffleStatus } from './raffles.schemas.ts';

interface RaffleFields {
  prize: string;
  rules: string;
  drawAt: Date;
}

export interface RaffleRow extends ContentRow, RaffleFields {
  title: string;
  raffleStatus: RaffleStatus;
  endedAt: Date | null;
  cancellationReason: CancellationReason | null;
  entryCount: number;
  winner: PersonRow | null;
  files: ContentFileRows;
}

export interface MemberRaffleRow extends RaffleRow {
  isEntered: SqlBoolean;
  entryPoints: number;
}

export interface AdminRaffleRow extends RaffleRow {
  winnerEmail: string | null;
  winnerPhone: string | null;
}

const RAFFLE_COLUMNS = `${CONTENT_COLUMNS}, ${buildContentFilesColumn()} AS files, raffles.prize, raffles.rules,
  raffles.draw_at AS drawAt, raffles.status AS raffleStatus, raffles.ended_at AS endedAt,
  raffles.cancellation_reason AS cancellationReason, raffles.entry_count AS entryCount,
  (SELECT ${buildPersonColumn('users')} FROM users WHERE users.id = raffles.winner_id) AS winner`;

const RAFFLE_TABLES = 'raffles JOIN content_items ON content_items.id = raffles.id';

const ADMIN_RAFFLE_SELECT = `SELECT ${RAFFLE_COLUMNS}, contact.email AS winnerEmail, contact.phone AS winnerPhone
  FROM ${RAFFLE_TABLES} LEFT JOIN users AS contact ON contact.id = raffles.winner_id`;

const LIST_PHASES = {
  all: { condition: 'TRUE', sortColumn: 'raffles.draw_at', direction: 'DESC' },
  open: { condition: "raffles.status = 'open'", sortColumn: 'raffles.draw_at', direction: 'ASC' },
  ended: { condition: 'raffles.ended_at IS NOT NULL', sortColumn: 'raffles.ended_at', direction: 'DESC' },
} as const;

/** Returns the values by which a list of `phase` orders `row`. */
export function getSortValues(phase: RafflesQuery['phase'], row: RaffleRow): unknown[] {
  return [phase === 'ended' ? row.endedAt : row.drawAt, row.id];
}

function buildPageClauses({ phase, cursor, limit }: RafflesQuery): string {
  const { condition, sortColumn, direction } = LIST_PHASES[phase];
  return `WHERE ${condition} AND ${buildCursorCondition([sortColumn, 'raffles.id'], direction, cursor)}
    ORDER BY ${sortColumn} ${direction}, raffles.id ${direction} LIMIT ${limit + 1}`;
}

function buildMemberRaffleSelect(actor: Actor, now: Date): string {
  return `SELECT ${RAFFLE_COLUMNS}, ${buildNextAwardColumn(actor, 'raffle_entry', now)} AS entryPoints,
      EXISTS (SELECT 1 FROM raffle_entries WHERE raffle_id = raffles.id AND user_id = viewer.id) AS isEntered
    FROM ${RAFFLE_TABLES} ${buildVisibilityJoin(actor.id)}`;
}

export function selectVisibleRaffles(
  database: Database,
  actor: Actor,
  query: RafflesQuery,
  now: Date,
): Promise<MemberRaffleRow[]> {
  return selectRows(database, `${buildMemberRaffleSelect(actor, now)} ${buildPageClauses(query)}`);
}

export function findVisibleRaffle(
  database: Database,
  actor: Actor,
  id: string,
  now: Date,
): Promise<MemberRaffleRow | undefined> {
  return selectRow(database, `${buildMemberRaffleSelect(actor, now)} WHERE raffles.id = ?`, [id]);
}

/** Counts the raffles that the user can see and that still take entries, whether or not the user has entered. */
export async function countOpenRaffles(database: Database, userId: string, now: Date): Promise<number> {
  const { raffleCount } = await selectRequiredRow<{ raffleCount: number }>(
    database,
    `SELECT COUNT(*) AS raffleCount FROM ${RAFFLE_TABLES} ${buildVisibilityJoin(userId)}
     WHERE raffles.status = 'open' AND raffles.draw_at > ?`,
    [now],
  );
  return raffleCount;
}

export function selectAdminRaffles(database: Database, query: RafflesQuery): Promise<AdminRaffleRow[]> {
  return selectRows(database, `${ADMIN_RAFFLE_SELECT} ${buildPageClauses(query)}`);
}

export function findAdminRaffle(database: Database, id: string): Promise<AdminRaffleRow | undefined> {
  return selectRow(database, `${ADMIN_RAFFLE_SELECT} WHERE raffles.id = ?`, [id]);
}

/** Serialises the entries, edits, draw and cancellation of one raffle. */
export function lockRaffleRow(database: Database, id: string) {
  return selectRow<{ status: RaffleStatus; drawAt: Date }>(
    database,
    'SELECT status, draw_at AS drawAt FROM raffles WHERE id = ? FOR UPDATE',
    [id],
  );
}

export function insertRaffle(
  database: Database,
  id: string,
  { prize, rules, drawAt }: RaffleFields,
): Promise<void> {
  return insertRow(database, 'raffles', { id, prize, rules, draw_at: drawAt });
}

export function updateRaffleRow(
  database: Database,
  id: string,
  { prize, rules, drawAt }: Partial<RaffleFields>,
): Promise<void> {
  return updateRow(database, 'raffles', id, { prize, rules, draw_at: drawAt });
}

export function markRaffleDrawn(database: Database, id: string, winnerId: string, now: Date): Promise<void> {
  return updateRow(database, 'raffles', id, { status: 'drawn', winner_id: winnerId, ended_at: now });
}

export function markRaffleCancelled(
  database: Database,
  id: string,
  reason: CancellationReason,
  now: Date,
): Promise<void> {
  return updateRow(database, 'raffles', id, {
    status: 'cancelled',
    cancellation_reason: reason,
    ended_at: now,
  });
}

export async function insertEntry(
  database: Database,
  raffleId: string,
  userId: string,
  now: Date,
): Promise<void> {
  await executeStatement(database, 'UPDATE raffles SET entry_count = entry_count + 1 WHERE id = ?', [
    raffleId,
  ]);
  await insertRow(database, 'raffle_entries', { raffle_id: raffleId, user_id: userId, created_at: now });
}

export async function selectActiveEntrantIds(database: Database, raffleId: string): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    database,
    `SELECT users.id FROM raffle_entries JOIN users ON users.id = raffle_entries.user_id
     WHERE raffle_entries.raffle_id = ? AND users.is_active`,
    [raffleId],
  );
  return rows.map((row) => row.id);
}
