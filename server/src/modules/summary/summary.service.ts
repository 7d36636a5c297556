import type { ActorContext } from '../../context.ts';
import { getAccount } from '../points/ledger.service.ts';
import type { Summary } from './summary.schemas.ts';

export async function getSummary(context: ActorContext): Promise<Summary> {
  const { pointBalance } = await getAccount(context, context.actor.id);
  return { pointBalance, openRaffleCount: 0, unreadNotificationCount: 0, pendingRedemptionCount: 0 };
}
