import { randomInt } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { defineJobType } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { recordAuditEvent } from '../audit/audit.service.ts';
import { getContentLabel } from '../audit/content-events.service.ts';
import { queueNotification } from '../notifications/notification-events.ts';
import {
  lockRaffleRow,
  markRaffleCancelled,
  markRaffleDrawn,
  selectActiveEntrantIds,
} from './raffles.repository.ts';

export const drawRaffleJobType = defineJobType('draw_raffle', z.object({ raffleId: idSchema }));

/** Ends an open raffle whose row the caller has locked. Without an entry of an active user it is cancelled. */
export async function drawWinner(context: Context, raffleId: string): Promise<void> {
  const { database, now } = context;
  const entrantIds = await selectActiveEntrantIds(database, raffleId);
  const winnerId = entrantIds.length > 0 ? entrantIds[randomInt(entrantIds.length)] : undefined;
  await recordAuditEvent(context, {
    action: 'raffle_drawn',
    memberId: winnerId,
    title: await getContentLabel(context, raffleId),
    entryCount: entrantIds.length,
  });
  if (winnerId === undefined) {
    await markRaffleCancelled(database, raffleId, 'no_entries', now);
    return;
  }

  await markRaffleDrawn(database, raffleId, winnerId, now);
  await queueNotification(context, { kind: 'raffle_win', contentId: raffleId, userId: winnerId });
}

/** Does nothing for a raffle that was deleted, ended or postponed after its job was queued. */
export async function drawRaffleIfDue(context: Context, raffleId: string): Promise<void> {
  const raffle = await lockRaffleRow(context.database, raffleId);
  if (raffle?.status === 'open' && raffle.drawAt <= context.now) {
    await drawWinner(context, raffleId);
  }
}
