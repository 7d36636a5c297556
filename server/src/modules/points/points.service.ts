import type { ActorContext, Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { getLocalDate } from '../../lib/time.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { findUser, lockUsers } from '../members/members.repository.ts';
import { addPointEntry, getActorPointsChange } from './ledger.service.ts';
import {
  getPointEntry,
  lockPointRule,
  selectPointEntries,
  selectPointRules,
  selectPointRulesWithUsage,
  updatePointRuleRow,
  type PointEntryRow,
} from './points.repository.ts';
import type {
  CreatePointAdjustmentInput,
  MemberPointRule,
  PointAdjustment,
  PointEntry,
  PointRule,
} from './points.schemas.ts';

function presentPointEntry(row: PointEntryRow): PointEntry {
  return { ...row, isReversal: Boolean(row.isReversal) };
}

export async function listPointEntries(
  { database }: Context,
  userId: string,
  query: InstantPageQuery,
): Promise<Page<PointEntry>> {
  const rows = await selectPointEntries(database, userId, query);
  return mapPage(
    buildPage(rows, query.limit, (row) => [row.createdAt, row.id]),
    presentPointEntry,
  );
}

export async function listUserPointEntries(
  context: Context,
  userId: string,
  query: InstantPageQuery,
): Promise<Page<PointEntry>> {
  requireFound(await findUser(context.database, userId), 'user', userId);
  return listPointEntries(context, userId, query);
}

export async function listMemberPointRules({
  database,
  actor,
  now,
}: ActorContext): Promise<Page<MemberPointRule>> {
  const rows = await selectPointRulesWithUsage(database, actor.id, getLocalDate(now, actor.timeZone));
  const items = rows.map(({ todayAwardCount, ...rule }) => ({
    ...rule,
    // A cap that was lowered during the day can be below the count.
    remainingCount: rule.dailyCap === null ? null : Math.max(rule.dailyCap - todayAwardCount, 0),
  }));
  return { items, nextCursor: null };
}

export async function listPointRules({ database }: Context): Promise<Page<PointRule>> {
  return { items: await selectPointRules(database), nextCursor: null };
}

export async function updatePointRule(context: Context, rule: PointRule): Promise<PointRule> {
  const { amount, dailyCap } = await lockPointRule(context.database, rule.reason);
  if (rule.amount !== amount || rule.dailyCap !== dailyCap) {
    await updatePointRuleRow(context.database, rule);
    await recordAuditEvent(context, {
      action: 'point_rule_changed',
      ...rule,
      previousAmount: amount,
      previousDailyCap: dailyCap,
    });
  }
  return rule;
}

/** Adds or removes points with a note that the member sees. The balance may become negative. */
export async function adjustPoints(
  context: ActorContext,
  userId: string,
  { amount, note }: CreatePointAdjustmentInput,
): Promise<PointAdjustment> {
  const { database, actor } = context;
  await lockUsers(database, [actor.id, userId]);
  requireFound(await findUser(database, userId), 'user', userId);

  const id = createId();
  const { pointBalance } = await addPointEntry(context, {
    id,
    userId,
    reason: 'admin',
    refId: null,
    amount,
    description: note,
  });
  await recordAuditEvent(context, { action: 'balance_adjusted', memberId: userId, amount });
  return {
    ...presentPointEntry(await getPointEntry(database, id)),
    ...(await getActorPointsChange(context, { userId, amount })),
    memberPointBalance: pointBalance,
  };
}
