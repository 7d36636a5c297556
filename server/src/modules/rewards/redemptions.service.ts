import type { ActorContext } from '../../context.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { buildPage, mapPage, type InstantPageQuery, type Page } from '../../http/pagination.ts';
import { createId } from '../../lib/ids.ts';
import { lockUsers } from '../members/members.repository.ts';
import { addPointEntry, getAccount } from '../points/ledger.service.ts';
import { presentRedemption } from './redemptions.presenter.ts';
import { findRedemption, insertPendingRedemption, selectUserRedemptions } from './redemptions.repository.ts';
import type { CreateRedemptionInput, Redemption, RedemptionResult } from './redemptions.schemas.ts';
import { changeStock, lockStoreItem } from './store-items.repository.ts';
import type { StoreItem } from './store-items.schemas.ts';
import { getStoreItem } from './store-items.service.ts';

export async function listRedemptions(
  context: ActorContext,
  query: InstantPageQuery,
): Promise<Page<Redemption>> {
  const rows = await selectUserRedemptions(context.database, context.actor.id, query);
  return mapPage(
    buildPage(rows, query.limit, (row) => [row.createdAt, row.id]),
    (row) => presentRedemption(context, row),
  );
}

export async function getRedemption(context: ActorContext, id: string): Promise<Redemption> {
  const row = await findRedemption(context.database, id);
  if (row?.userId !== context.actor.id) {
    throw new NotFoundError('redemption', id);
  }
  return presentRedemption(context, row);
}

function assertRedeemable({ id, stock, cost }: StoreItem, expectedCost: number, pointBalance: number): void {
  if (stock === 0) {
    throw new ConflictError({
      code: 'out_of_stock',
      userMessage: 'Out of stock',
      logMessage: `store item ${id} has stock 0`,
    });
  }
  if (cost !== expectedCost) {
    throw new ConflictError({
      code: 'cost_changed',
      userMessage: 'The cost of this reward has changed',
      logMessage: `store item ${id} has cost ${cost}, expected ${expectedCost}`,
    });
  }
  if (pointBalance < cost) {
    throw new ConflictError({
      code: 'insufficient_points',
      userMessage: "You don't have enough points",
      logMessage: `pointBalance ${pointBalance} is below cost ${cost} of store item ${id}`,
    });
  }
}

export async function createRedemption(
  context: ActorContext,
  { itemId, expectedCost, memberNote = null }: CreateRedemptionInput,
): Promise<RedemptionResult> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  await lockStoreItem(database, itemId);
  const item = await getStoreItem(context, itemId);
  const { pointBalance } = await getAccount(context, actor.id);
  assertRedeemable(item, expectedCost, pointBalance);

  const id = createId();
  await changeStock(database, itemId, -1);
  await insertPendingRedemption(database, {
    id,
    userId: actor.id,
    itemId,
    itemName: item.name,
    cost: item.cost,
    memberNote,
    createdAt: now,
  });
  const pointsChange = await addPointEntry(context, {
    userId: actor.id,
    reason: 'redemption',
    refId: id,
    amount: -item.cost,
    description: item.name,
  });
  return { ...(await getRedemption(context, id)), ...pointsChange };
}
