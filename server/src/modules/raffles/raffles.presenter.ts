import type { ActorContext, Context } from '../../context.ts';
import { translateStoredText } from '../../i18n/stored-texts.ts';
import {
  presentAdminAudience,
  presentContentFiles,
  presentMemberAudience,
} from '../content/content.presenter.ts';
import { presentName, presentPerson } from '../members/person.ts';
import type { AdminRaffleRow, MemberRaffleRow, RaffleRow } from './raffles.repository.ts';
import type { AdminRaffle, Raffle } from './raffles.schemas.ts';

function presentSharedFields(context: Context, { raffleStatus, files, rules, winner }: RaffleRow) {
  const [image = null] = presentContentFiles(context, files);
  return {
    status: raffleStatus,
    rules: translateStoredText(context, 'defaultRaffleRules', rules),
    image,
    imageUrl: image?.url ?? null,
    winner: winner && presentPerson(context, winner),
    winnerId: winner?.id ?? null,
    winnerName: winner && presentName(context, winner.name),
  };
}

export function presentRaffle(context: ActorContext, row: MemberRaffleRow): Raffle {
  return {
    ...row,
    ...presentSharedFields(context, row),
    ...presentMemberAudience(context.actor, row),
    isEntered: Boolean(row.isEntered),
    isWinner: row.winner?.id === context.actor.id,
  };
}

export function presentAdminRaffle(context: Context, row: AdminRaffleRow): AdminRaffle {
  return { ...row, ...presentSharedFields(context, row), ...presentAdminAudience(row) };
}
