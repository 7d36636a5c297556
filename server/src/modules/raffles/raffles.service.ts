import type { ActorContext, Context } from '../../context.ts';
import { ConflictError, requireFound } from '../../http/errors.ts';
import { buildPage, mapPage, type Page } from '../../http/pagination.ts';
import { lockUsers } from '../members/members.repository.ts';
import { awardActorPoints } from '../points/ledger.service.ts';
import { presentRaffle } from './raffles.presenter.ts';
import {
  findVisibleRaffle,
  getSortValues,
  insertEntry,
  lockRaffleRow,
  selectVisibleRaffles,
} from './raffles.repository.ts';
import type { EntryResult, Raffle, RafflesQuery } from './raffles.schemas.ts';

const ENDED_RAFFLE_CONFLICTS = {
  drawn: { code: 'raffle_drawn', userMessage: 'This raffle has already been drawn' },
  cancelled: { code: 'raffle_cancelled', userMessage: 'This raffle was cancelled' },
};

/** Locks the raffle, and refuses one that is drawn or cancelled. */
export async function lockOpenRaffle({ database }: Context, id: string): Promise<{ drawAt: Date }> {
  const { status, drawAt } = requireFound(await lockRaffleRow(database, id), 'raffle', id);
  if (status !== 'open') {
    throw new ConflictError({
      ...ENDED_RAFFLE_CONFLICTS[status],
      logMessage: `raffle ${id} has status ${status}, expected open`,
    });
  }
  return { drawAt };
}

export async function listRaffles(context: ActorContext, query: RafflesQuery): Promise<Page<Raffle>> {
  const rows = await selectVisibleRaffles(context.database, context.actor, query, context.now);
  const page = buildPage(rows, query.limit, (row) => getSortValues(query.phase, row));
  return mapPage(page, (row) => presentRaffle(context, row));
}

export async function getRaffle(context: ActorContext, id: string): Promise<Raffle> {
  const row = await findVisibleRaffle(context.database, context.actor, id, context.now);
  return presentRaffle(context, requireFound(row, 'raffle', id));
}

export async function enterRaffle(context: ActorContext, id: string): Promise<EntryResult> {
  const { database, actor, now } = context;
  await lockUsers(database, [actor.id]);
  const raffle = await getRaffle(context, id);
  if (raffle.isEntered) {
    throw new ConflictError({
      code: 'already_entered',
      userMessage: 'You have already entered this raffle',
      logMessage: `user ${actor.id} has already entered raffle ${id}`,
    });
  }

  const pointsChange = await awardActorPoints(context, {
    reason: 'raffle_entry',
    refId: id,
    description: raffle.title,
  });
  // The raffle's row is locked last because every entrant waits for it. A refusal below rolls the award back.
  const { drawAt } = await lockOpenRaffle(context, id);
  if (drawAt <= now) {
    throw new ConflictError({
      code: 'raffle_closed',
      userMessage: 'Entries for this raffle have closed',
      logMessage: `raffle ${id} stopped taking entries at drawAt ${drawAt.toISOString()}`,
    });
  }
  await insertEntry(database, id, actor.id, now);
  return { ...(await getRaffle(context, id)), ...pointsChange };
}
