import type { ActorContext } from '../../context.ts';
import { hasRole } from '../../http/authentication.ts';
import { countUnreadNotifications } from '../notifications/inbox.repository.ts';
import { getAccount } from '../points/ledger.service.ts';
import { countOpenRaffles } from '../raffles/raffles.repository.ts';
import { getFeedHighlights } from '../reach/highlights.repository.ts';
import { getAdminQueueCounts } from './summary.repository.ts';
import type { Summary } from './summary.schemas.ts';

export async function getSummary(context: ActorContext): Promise<Summary> {
  const { database, actor, now } = context;
  return {
    pointBalance: (await getAccount(context, actor.id)).pointBalance,
    openRaffleCount: await countOpenRaffles(database, actor.id, now),
    ...(await getFeedHighlights(database, actor.id, now)),
    unreadNotificationCount: await countUnreadNotifications(database, actor.id),
    ...(hasRole(actor, 'admin')
      ? await getAdminQueueCounts(database)
      : { pendingRedemptionCount: 0, reportedCommentCount: 0 }),
  };
}
