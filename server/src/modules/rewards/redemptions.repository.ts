import {
  buildCursorCondition,
  escapeValue,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
  type Database,
  type SqlBoolean,
} from '../../database/sql.ts';
import type { InstantPageQuery } from '../../http/pagination.ts';
import type { MediaRow } from '../media/media.repository.ts';
import { buildPersonColumn, type PersonRow } from '../members/person.ts';
import type { AdminRedemptionsQuery, RedemptionStatus } from './redemptions.schemas.ts';
import { STORE_ITEM_IMAGE } from './store-items.repository.ts';

export interface RedemptionRow {
  id: string;
  userId: string;
  itemId: string;
  itemName: string;
  itemImage: MediaRow | null;
  cost: number;
  status: RedemptionStatus;
  memberNote: string | null;
  createdAt: Date;
  closedAt: Date | null;
  /** In no defined order. `createdAt` is an ISO 8601 instant. */
  events: { status: RedemptionStatus; actorName: string; note: string | null; createdAt: string }[];
  member: PersonRow;
  memberEmail: string | null;
  memberPhone: string | null;
  isMemberActive: SqlBoolean;
}

const REDEMPTION_COLUMNS = `redemptions.id, redemptions.user_id AS userId, redemptions.item_id AS itemId,
  redemptions.item_name AS itemName, ${STORE_ITEM_IMAGE} AS itemImage, redemptions.cost, redemptions.status,
  redemptions.member_note AS memberNote, redemptions.created_at AS createdAt, redemptions.closed_at AS closedAt,
  (SELECT JSON_ARRAYAGG(JSON_OBJECT('status', events.status, 'actorName', actors.name, 'note', events.note,
                                    'createdAt', DATE_FORMAT(events.created_at, '%Y-%m-%dT%T.%fZ')))
   FROM redemption_events AS events JOIN users AS actors ON actors.id = events.actor_id
   WHERE events.redemption_id = redemptions.id) AS events,
  ${buildPersonColumn('members')} AS member, members.email AS memberEmail, members.phone AS memberPhone,
  members.is_active AS isMemberActive`;

// STRAIGHT_JOIN keeps `redemptions` first, so that its indexes give a page without a sort.
const SELECT_REDEMPTIONS = `SELECT STRAIGHT_JOIN ${REDEMPTION_COLUMNS} FROM redemptions
  JOIN store_items ON store_items.id = redemptions.item_id
  JOIN users AS members ON members.id = redemptions.user_id`;

function selectRedemptionPage(
  database: Database,
  condition: string,
  [sortColumn, direction]: [string, 'ASC' | 'DESC'],
  { cursor, limit }: InstantPageQuery,
): Promise<RedemptionRow[]> {
  return selectRows<RedemptionRow>(
    database,
    `${SELECT_REDEMPTIONS}
     WHERE ${condition} AND ${buildCursorCondition([sortColumn, 'redemptions.id'], direction, cursor)}
     ORDER BY ${sortColumn} ${direction}, redemptions.id ${direction} LIMIT ${limit + 1}`,
  );
}

export function selectUserRedemptions(database: Database, userId: string, query: InstantPageQuery) {
  const condition = `redemptions.user_id = ${escapeValue(userId)}`;
  return selectRedemptionPage(database, condition, ['redemptions.created_at', 'DESC'], query);
}

export function selectAdminRedemptions(database: Database, { status, ...query }: AdminRedemptionsQuery) {
  if (status === 'closed') {
    const condition = 'redemptions.closed_at IS NOT NULL';
    return selectRedemptionPage(database, condition, ['redemptions.closed_at', 'DESC'], query);
  }
  const condition = status ? `redemptions.status = ${escapeValue(status)}` : 'TRUE';
  return selectRedemptionPage(database, condition, ['redemptions.created_at', 'ASC'], query);
}

export function findRedemption(database: Database, id: string): Promise<RedemptionRow | undefined> {
  return selectRow<RedemptionRow>(database, `${SELECT_REDEMPTIONS} WHERE redemptions.id = ?`, [id]);
}

interface StatusChange {
  redemptionId: string;
  status: RedemptionStatus;
  actorId: string;
  note: string | null;
  createdAt: Date;
}

function insertEvent(database: Database, change: StatusChange): Promise<void> {
  return insertRow(database, 'redemption_events', {
    redemption_id: change.redemptionId,
    status: change.status,
    actor_id: change.actorId,
    note: change.note,
    created_at: change.createdAt,
  });
}

export async function insertPendingRedemption(
  database: Database,
  redemption: Pick<
    RedemptionRow,
    'id' | 'userId' | 'itemId' | 'itemName' | 'cost' | 'memberNote' | 'createdAt'
  >,
): Promise<void> {
  const { id, userId, createdAt } = redemption;
  await insertRow(database, 'redemptions', {
    id,
    user_id: userId,
    item_id: redemption.itemId,
    item_name: redemption.itemName,
    cost: redemption.cost,
    status: 'pending',
    member_note: redemption.memberNote,
    created_at: createdAt,
  });
  await insertEvent(database, {
    redemptionId: id,
    status: 'pending',
    actorId: userId,
    note: null,
    createdAt,
  });
}

export async function updateRedemptionStatus(database: Database, change: StatusChange): Promise<void> {
  const isClosed = change.status === 'delivered' || change.status === 'rejected';
  await updateRow(database, 'redemptions', change.redemptionId, {
    status: change.status,
    closed_at: isClosed ? change.createdAt : null,
  });
  await insertEvent(database, change);
}
