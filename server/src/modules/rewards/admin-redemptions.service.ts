import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { lockUsers } from '../members/members.repository.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import { addPointEntry, getActorPointsChange } from '../points/ledger.service.ts';
import { presentAdminRedemption } from './redemptions.presenter.ts';
import { findRedemption, selectAdminRedemptions, updateRedemptionStatus } from './redemptions.repository.ts';
import type {
  AdminRedemption,
  AdminRedemptionsQuery,
  RejectionResult,
  ReviewRedemptionInput,
} from './redemptions.schemas.ts';
import { changeStock } from './store-items.repository.ts';

const PREVIOUS_STATUSES = { approved: 'pending', delivered: 'approved', rejected: 'pending' } as const;

export async function listAdminRedemptions(
  context: Context,
  query: AdminRedemptionsQuery,
): Promise<Page<AdminRedemption>> {
  const rows = await selectAdminRedemptions(context.database, query);
  return mapPage(
    buildPage(rows, query.limit, (row) => [query.status === 'closed' ? row.closedAt : row.createdAt, row.id]),
    (row) => presentAdminRedemption(context, row),
  );
}

export async function getAdminRedemption(context: Context, id: string): Promise<AdminRedemption> {
  const row = await findRedemption(context.database, id);
  return presentAdminRedemption(context, requireFound(row, 'redemption', id));
}

async function changeStatus(
  context: ActorContext,
  id: string,
  status: keyof typeof PREVIOUS_STATUSES,
  { note = null }: ReviewRedemptionInput,
): Promise<AdminRedemption> {
  const { database, actor, now } = context;
  const { userId, itemName } = await getAdminRedemption(context, id);
  // The member's lock serialises every change to their redemptions, so the status is read again under it.
  await lockUsers(database, [actor.id, userId]);
  const { status: currentStatus } = await getAdminRedemption(context, id);
  const expectedStatus = PREVIOUS_STATUSES[status];
  if (currentStatus !== expectedStatus) {
    throw new ConflictError({
      code: `redemption_not_${expectedStatus}`,
      userMessage: `This redemption is ${currentStatus === 'pending' ? 'not approved yet' : `already ${currentStatus}`}`,
      logMessage: `redemption ${id} has status ${currentStatus}, expected ${expectedStatus}`,
    });
  }

  await updateRedemptionStatus(database, {
    redemptionId: id,
    status,
    actorId: actor.id,
    note,
    createdAt: now,
  });
  await queueNotification(context, { kind: `redemption_${status}`, redemptionId: id, userId, itemName });
  return getAdminRedemption(context, id);
}

export function approveRedemption(context: ActorContext, id: string, input: ReviewRedemptionInput) {
  return changeStatus(context, id, 'approved', input);
}

export function deliverRedemption(context: ActorContext, id: string, input: ReviewRedemptionInput) {
  return changeStatus(context, id, 'delivered', input);
}

export async function rejectRedemption(
  context: ActorContext,
  id: string,
  input: ReviewRedemptionInput,
): Promise<RejectionResult> {
  const redemption = await changeStatus(context, id, 'rejected', input);

  // The refund uses redemptions.cost because store_items.cost may have changed since.
  const refund = { userId: redemption.userId, amount: redemption.cost };
  await addPointEntry(context, { ...refund, reason: 'refund', refId: id, description: redemption.itemName });
  await changeStock(context.database, redemption.itemId, 1);
  await recordAuditEvent(context, {
    action: 'redemption_rejected',
    memberId: redemption.userId,
    title: redemption.itemName,
    refundAmount: redemption.cost,
  });
  return { ...redemption, ...(await getActorPointsChange(context, refund)) };
}
